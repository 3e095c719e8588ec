import type { Page } from "@playwright/test";

import { waitUntilInstalled } from "./support/app";
import { dayRow, loseSignal, syncBanner } from "./support/offline";
import { button, expectSaved, plannedTour, textbox } from "./support/planning";
import { untilOutboxIsEmpty } from "./support/stored";
import { countTaps } from "./support/taps";
import { expect, test } from "./support/test";
import { expectToast, stopLongTimers } from "./support/timers";
import { enterWorldTour, SHOW_DAY } from "./support/worldTour";

const now = `${SHOW_DAY}T07:00+09:00`;
const PLANNED = "08:15 08:30 09:00 13:45 14:00 15:00 16:30 17:00 18:00 19:00 21:15 22:00 23:30";
const SLIPPED = "08:15 08:30 09:00 13:45 14:00 15:45 17:15 17:45 18:45 19:45 22:00 22:45 00:15";

async function slip(page: Page) {
  await dayRow(page, "Soundcheck").tap();
  await button(page, "Edit").tap();
  await textbox(page, "Start time").tap();
  await textbox(page, "Start time").fill("1545");
  await button(page, "Save changes").tap();
  await expect(page.getByRole("dialog")).toContainText(
    /Move later events by 45 min too\?.*23:30 → 00:15 \+1/,
  );
  await button(page, "Add a reason").last().tap();
  await expect(textbox(page, "Reason (optional)")).toBeFocused();
  await textbox(page, "Reason (optional)").fill("The truck is late");
  await expectToast(page, "8 events 45 min later", () => button(page, "Save 8 events").tap());
}

async function cancelTheDay(page: Page) {
  await button(page, "Select").tap();
  await button(page, "Select all").tap();
  await button(page, "Cancel").tap();
  await textbox(page, "Reason (optional)").tap();
  await textbox(page, "Reason (optional)").fill("Typhoon");
  await button(page, "Cancel 13 events").tap();
  await expect(dayRow(page, "Reason: Typhoon")).toHaveCount(13);
  await expect(page).not.toHaveURL(/select/);
}

/** Every number of cancelled rows that the page ever shows. */
function watchCancelledRows(page: Page) {
  return page.evaluateHandle(() => {
    const counts = new Set<number>();
    new MutationObserver(() => {
      const rows = [...document.querySelectorAll('[data-testid="day-row"]')];
      counts.add(rows.filter((row) => row.textContent.includes("Cancelled")).length);
    }).observe(document.body, { subtree: true, childList: true });
    return counts;
  });
}

test("an afternoon slips and a day is cancelled in six taps each, online and offline, and the crew get each whole", async ({
  people,
}) => {
  test.slow();
  const tour = await enterWorldTour(people);
  const starts = async () =>
    (await tour.eventsOn(SHOW_DAY)).map(({ startLocal }) => startLocal.slice(11)).join(" ");
  const countCancelled = async () =>
    (await tour.eventsOn(SHOW_DAY)).filter(({ cancelled }) => cancelled).length;
  const page = await people.signIn(tour.manager, { now, serviceWorkers: "allow" });
  const minas = await people.signIn(tour.band[0], { now });
  await expect(dayRow(minas, "Soundcheck")).toBeVisible();
  const cancelledRows = await watchCancelledRows(minas);

  await test.step("online, undone from the toast and from the feed", async () => {
    await stopLongTimers(page);
    expect(await countTaps(page, () => cancelTheDay(page))).toBe(5);
    await button(page, "Undo").tap();
    await expect(minas.getByTestId("changes-badge")).toBeVisible();
    await expect(dayRow(page, "Cancelled")).toHaveCount(0);
    await untilOutboxIsEmpty(page);

    expect(await countTaps(page, () => slip(page))).toBe(6);
    await expect.poll(starts).toBe(SLIPPED);
    expect(await countCancelled()).toBe(0);
    await untilOutboxIsEmpty(page);
    await page.goto(`/tour/${tour.id}/changes`);
    await page
      .getByTestId("change-card")
      .filter({ hasText: "45 min later" })
      .getByRole("button", { name: "Undo" })
      .tap();
    await page.getByRole("dialog").getByRole("button", { name: "Undo" }).tap();
    await expect.poll(starts).toBe(PLANNED);
    await untilOutboxIsEmpty(page);
  });

  await test.step("offline, with a restart before the signal is back", async () => {
    await page.goto("/today");
    await expect(dayRow(page, "Soundcheck")).toContainText("15:00");
    await waitUntilInstalled(page);
    await expect(syncBanner(page)).toHaveCount(0);
    await loseSignal(page);
    expect(await countTaps(page, () => slip(page))).toBe(6);
    await button(page, "Back").tap();
    expect(await countTaps(page, () => cancelTheDay(page))).toBe(5);
    await page.reload();
    await expect(syncBanner(page)).toContainText("2 edits waiting");
    await expect(dayRow(page, "Night bus")).toContainText(/00:15.*Cancelled.*Typhoon/);
    expect(await starts()).toBe(PLANNED);
    await page.context().setOffline(false);
    await expect.poll(countCancelled).toBe(13);
    expect(await starts()).toBe(SLIPPED);
  });

  await expect(minas.getByTestId("card-banner")).toContainText(/Cancelled: Seoul show.*7 more.*Typhoon/);
  await expect(minas.getByTestId("next-journey")).toContainText("Bus to the airport");
  expect(await cancelledRows.evaluate((counts) => [...counts].filter((count) => count > 0))).toEqual([13]);
  await minas.getByTestId("changes-badge").tap();
  const card = minas.getByTestId("change-card").filter({ hasText: "8 events 45 min later" }).first();
  await expect(card).toContainText(/The truck is late.*Meet and greet.*Van to the hotel.*22:45.*Soundcheck/);
  await expect(card).not.toContainText(/Night bus|Undo/);
});

test("a tap on Move in the instant after a key moves by all that was typed", async ({ people }) => {
  const { tour, show, open } = await plannedTour(people);
  const page = await open();
  for (const name of ["Select events", "Select all", "Move"]) await button(page, name).tap();
  await textbox(page, "Minutes").fill("4");
  await expect(page.getByRole("dialog")).toContainText("20:04");
  await button(page, "Move 2 events").evaluate(async (move: HTMLElement) => {
    await document.execCommand("insertText", false, "5");
    move.click();
  });
  await expectSaved(tour, { id: show.id, startLocal: "2027-03-04T20:45" });
});
