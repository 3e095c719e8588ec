import { expect, type Page } from "@playwright/test";

import type { Inbox } from "../../dev/inbox";

/** From the welcome screen: asks for a code, reads it from the mail and types it. */
export async function enterMailedCode(page: Page, inbox: Inbox, email: string): Promise<void> {
  await page.getByTestId("sign-in-email").fill(email);
  await page.getByTestId("sign-in-send").click();
  await page.getByTestId("sign-in-code").fill(await inbox.takeCode(email));
}

/** Waits until the app could start with no network. The phone must have been opened with `serviceWorkers: "allow"`. */
export async function waitUntilInstalled(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe("activated");
}
