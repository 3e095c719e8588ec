import type { Page } from "@playwright/test";

import type { Translate } from "./language";
import { button, plannedTour, textbox } from "./planning";
import { expect, type People } from "./test";

export const syncBanner = (page: Page) => page.getByTestId("sync-banner").filter({ visible: true });
export const dayRow = (page: Page, title: string) => page.getByTestId("day-row").filter({ hasText: title });

/** Waits for the banner too, which pushes the screen down and would take a button from under a tap. */
export async function loseSignal(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await expect(syncBanner(page)).toBeVisible();
}

/** After requests that failed, a page can rest for 15 s before it tries again. */
export const AFTER_A_REST = { timeout: 60_000 };

/** A day with a pickup and a show, on the phone of Mina, an editor, at 06:12. */
export async function morningOnTour(people: People, serviceWorkers: "allow" | "block" = "block") {
  const { tour, seoul, show } = await plannedTour(people);
  const pickup = await tour.addEvent({
    legId: seoul.id,
    type: "pickup",
    title: "Van to the hall",
    startLocal: "2027-03-04T08:00",
    locationName: "Hotel Namsan",
    address: "31 Sowol-ro, Seoul",
  });
  const mina = await people.create("Mina Park");
  await tour.addMember(mina, "editor");
  const page = await people.signIn(mina, {
    now: "2027-03-04T06:12+09:00",
    timezoneId: "Asia/Seoul",
    serviceWorkers,
    path: "/today",
  });
  await expect(dayRow(page, pickup.title)).toBeVisible();
  return { tour, pickup, show, mina, page };
}

/** From Today and back to it, moving no other event. `typed` is by the label of each field. */
export async function editFromToday(page: Page, t: Translate, title: string, typed: Record<string, string>) {
  await dayRow(page, title).click();
  await button(page, t("common.edit")).click();
  for (const [label, text] of Object.entries(typed)) await textbox(page, label).fill(text);
  await button(page, t("editor.saveChanges")).click();
  const decline = button(page, t("offers.saveEventOnly"));
  await expect(decline.or(button(page, t("common.back")))).toBeVisible();
  if (await decline.isVisible()) await decline.click();
  await button(page, t("common.back")).click();
  await expect(dayRow(page, title)).toBeVisible();
}

/** Ends the page's session behind its back, as 90 days without use do. */
export async function endSession(page: Page): Promise<void> {
  const { serverUrl, liveToken } = await page.evaluate(
    () => JSON.parse(localStorage["lobbycall.session"]).value,
  );
  await fetch(`${serverUrl}/api/v1/auth/session`, {
    method: "DELETE",
    headers: { authorization: `Bearer ${liveToken}` },
  });
}
