import { type BrowserContext, expect, type Response } from "@playwright/test";

const firstAnswers = new WeakMap<BrowserContext, Map<string, Response>>();

export function noteAnswers(context: BrowserContext): void {
  const answers = new Map<string, Response>();
  firstAnswers.set(context, answers);
  context.on("requestfinished", (request) => {
    const { pathname } = new URL(request.url());
    const response = request.existingResponse();
    if (response?.ok() && !answers.has(pathname)) answers.set(pathname, response);
  });
}

/** A test that cut the network or changed the tour before this would race the phone's first read. */
export async function untilToursAreRead(context: BrowserContext): Promise<void> {
  async function answerTo(path: string) {
    const find = () => firstAnswers.get(context)?.get(`/api/v1${path}`);
    await expect
      .poll(() => Boolean(find()), { message: `GET ${path}`, intervals: [50], timeout: 60_000 })
      .toBe(true);
    return find();
  }
  const [list] = await Promise.all([answerTo("/tours"), answerTo("/me")]);
  for (const { id } of (await list?.json())?.tours ?? []) await answerTo(`/tours/${id}`);
}
