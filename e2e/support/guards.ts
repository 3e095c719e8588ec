import type { BrowserContext, ConsoleMessage, Page } from "@playwright/test";

const catchingLinks = new WeakSet<BrowserContext>();

const leaves = (url: string, origin: string) => /^(http|ws)/.test(url) && new URL(url).origin !== origin;

/** Chromium itself logs each refusal and lost connection, which are answers that the app expects. */
function isExpected(message: ConsoleMessage): boolean {
  const isRefusal = /status of 4\d\d/.test(message.text()) && message.location().url.includes("/api/v1/");
  return isRefusal || /^Failed to load resource: net::ERR_/.test(message.text());
}

/** Reports every console error, uncaught exception and request that leaves our origin. */
export function watchForProblems(
  context: BrowserContext,
  origin: string,
  report: (problem: string) => void,
): void {
  context.on("console", (message) => {
    if (message.type() === "error" && !isExpected(message)) {
      report(`Console error: ${message.text()} (${message.location().url})`);
    }
  });
  context.on("weberror", (error) => report(`Uncaught: ${error.error().stack || error.error()}`));
  context.on("request", (request) => {
    const isCaught = request.isNavigationRequest() && catchingLinks.has(context);
    if (leaves(request.url(), origin) && !isCaught) report(`Request left our origin: ${request.url()}`);
  });
}

/** Answers the links that the page opens before they leave the machine. The list fills as they are opened. */
export async function catchLinks(page: Page): Promise<string[]> {
  const { origin } = new URL(page.url());
  const links: string[] = [];
  catchingLinks.add(page.context());
  await page.context().route(
    (url) => leaves(url.href, origin),
    (route) => {
      links.push(route.request().url());
      return route.fulfill({ contentType: "text/html", body: '<link rel="icon" href="data:,">' });
    },
  );
  return links;
}
