import { expect, type Page } from "@playwright/test";

import { type Account, createApi, signIn } from "../../dev/api";
import type { Inbox } from "../../dev/inbox";

/** What a browser holds once this person has signed in, made through the API. Each call is a session of its own. */
export async function signedInStorage(serverUrl: string, inbox: Inbox, account: Account) {
  const { token } = await signIn(serverUrl, inbox, account);
  const me = await createApi(serverUrl, token).get("/me");
  const value = JSON.stringify({
    version: 1,
    value: { serverUrl, me, liveToken: token, token: null, signOuts: [] },
  });
  return {
    cookies: [],
    origins: [{ origin: serverUrl, localStorage: [{ name: "lobbycall.session", value }] }],
  };
}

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
