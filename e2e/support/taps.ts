import type { Page } from "@playwright/test";

/** Does a job, and answers with the taps that reached the page meanwhile. Typing with `fill` is none. */
export async function countTaps(page: Page, job: () => Promise<unknown>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const counted = { taps: 0 };
    addEventListener("pointerdown", () => counted.taps++, { capture: true });
    return counted;
  });
  await job();
  return counter.evaluate(({ taps }) => taps);
}
