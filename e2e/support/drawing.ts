import type { Page } from "@playwright/test";

/** React draws what it has put off in task after task, and a task of the lowest priority comes after them all. */
export const untilDrawn = (page: Page): Promise<void> =>
  page.evaluate(() => scheduler.postTask(() => {}, { priority: "background" }));

/**
 * A list or a form follows a key a few frames later. Playwright is quicker than an eye, and would tap a row that is
 * about to go. It runs this handler before each action and each assertion on a locator, since the page is always there.
 * Use a page's locators one at a time: of two that start the handler together, Playwright lets only one go on.
 */
export function lookOnlyOnceDrawn(page: Page): Promise<void> {
  // A page that is left meanwhile has nothing more to draw.
  const wait = () => untilDrawn(page).catch(() => {});
  return page.addLocatorHandler(page.locator(":root"), wait, { noWaitAfter: true });
}
