import { expect, type Page } from "@playwright/test";

/** Does a job, and expects a toast to follow. The page keeps watch, since a slow test can miss a toast's four seconds. */
export async function expectToast(page: Page, text: string, job: () => Promise<unknown>): Promise<void> {
  const said = await page.evaluateHandle(() => {
    const texts = new Set<string>();
    new MutationObserver(() => {
      for (const toast of document.querySelectorAll('[role="status"]'))
        if (toast.checkVisibility()) texts.add(toast.textContent);
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return texts;
  });
  await job();
  await expect.poll(() => said.evaluate((texts) => [...texts])).toContainEqual(expect.stringContaining(text));
}

/** Until the page is loaded again, no new toast disappears by itself, no new request times out and no poll is repeated. */
export function stopLongTimers(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (const name of ["setTimeout", "setInterval"]) {
      const set = window[name];
      window[name] = (run, ms, ...rest) => set(ms > 3000 ? () => {} : run, ms, ...rest);
    }
  });
}
