import type { Answer } from "../../tour/reading/answers";
import type { Waker } from "../../tour/waker";

export type Hold = { answer: Promise<Answer>; release(): void };

/** Reads until there is something for this reader, or the hold is released. Waiting costs no query. */
export function holdForNews(waker: Waker, tourId: string, read: (earlier?: Answer) => Promise<Answer>): Hold {
  let isStale = false;
  let isReleased = false;
  let resume = () => {};
  // Watching starts before the first read, so that no write can fall between the two.
  const unwatch = waker.watch(tourId, () => {
    isStale = true;
    resume();
  });

  async function wait(): Promise<Answer> {
    let answer = await read();
    while (!answer.hasNews && !isReleased) {
      if (!isStale) await new Promise<void>((resolve) => (resume = resolve));
      if (!isStale) break;
      isStale = false;
      answer = await read(answer);
    }
    return answer;
  }

  return {
    answer: wait().finally(unwatch),
    release() {
      isReleased = true;
      resume();
    },
  };
}
