import type { Page } from "@playwright/test";

/** Stands in for the phone's dialler and messages, until the page is loaded again. Ask it for the links that it got. */
export async function catchCalls(page: Page): Promise<() => Promise<string[]>> {
  const caught = await page.evaluateHandle(() => {
    const links: string[] = [];
    window.open = (url) => {
      links.push(String(url));
      return window;
    };
    return links;
  });
  return () => caught.jsonValue();
}
