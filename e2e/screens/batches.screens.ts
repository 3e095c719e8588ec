import type { Page } from "@playwright/test";

import {
  AFTER_A_REST,
  dayRow,
  editFromToday,
  loseSignal,
  morningOnTour,
  syncBanner,
} from "../support/offline";
import { button, expectSaved } from "../support/planning";
import { expect, test } from "../support/screens";
import { untilOutboxIsEmpty } from "../support/stored";

const WORDS = {
  en: { reason: "The truck is stuck at the border", notes: "Side door, 25 passes", mine: "Bring passports" },
  ko: {
    reason: "장비 트럭이 국경에서 지연되고 있어요",
    notes: "옆문, 출입증 25장",
    mine: "여권 꼭 챙기세요",
  },
};

test("a batch in the feed, a delete that came too late, and restoring", async ({
  people,
  shot,
  t,
  language,
  allowProblem,
}) => {
  allowProblem(/409/);
  const { reason, notes, mine } = WORDS[language];
  const { tour, pickup, show, page } = await morningOnTour(people);
  const theo = await people.create("Theo Kim");
  await tour.addMember(theo, "editor");
  const findSignal = () => page.context().setOffline(false);

  await loseSignal(page);
  await editFromToday(page, t, pickup.title, {
    [t("fields.notes")]: mine,
    [t("fields.title")]: `${pickup.title}: ${mine}`,
  });
  await dayRow(page, show.title).click();
  await button(page, t("common.edit")).click();
  await button(page, t("editor.event.delete")).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("editor.event.delete") })
    .click();
  await expect(syncBanner(page)).toContainText(t("sync.waiting", { count: 2 }));
  await page.clock.fastForward("05:00");
  const edits = [
    {
      kind: "event",
      id: pickup.id,
      set: { startLocal: "2027-03-04T08:45", title: "Bus to the hall", notes },
    },
    { kind: "event", id: show.id, set: { startLocal: "2027-03-04T20:45" } },
  ];
  await theo.api.post(`${tour.path}/edits`, { editId: "slip", reason, edits });
  await findSignal();

  // The second tap of a double tap must not answer the second notice. The app's time stands still between the two.
  const keepTheirs = button(page, t("sync.conflict.keep.theirs"));
  await keepTheirs.click({ trial: true });
  await page.clock.pauseAt("2027-03-04T06:40+09:00");
  await keepTheirs.dblclick({ delay: 80 });
  await page.clock.resume();
  await expect(page.getByText(t("sync.conflict.more", { count: 1 }))).toHaveCount(0);
  await expect(page.getByTestId("conflict-yours")).toContainText(mine);
  await keepTheirs.click();

  const deleteAnyway = button(page, t("sync.outbox.deleteAnyway"));
  await expect(deleteAnyway).toBeEnabled();
  await expect(page.getByRole("dialog")).toContainText(/20:45.*Theo Kim/);
  await shot(page, "delete-overtaken");
  await deleteAnyway.click();
  await expect.poll(async () => (await tour.read()).changes[0].newValue).toBeNull();
  await untilOutboxIsEmpty(page);

  await page.goto(`/tour/${tour.id}/changes`);
  await expect(page.getByTestId("change-card").filter({ hasText: reason })).toHaveCount(1);
  // Theo's save is unseen, so it stands above the newer removal.
  const removal = page.getByTestId("change-card").nth(1);
  await expect(removal).toContainText(t("changes.removed"));
  await shot(page, "feed-batch");
  await removal.getByRole("button").first().click();
  await expect(button(page, t("changes.restore.button"))).toBeVisible();
  await shot(page, "event-restorable");
  await loseSignal(page);
  await button(page, t("changes.restore.button")).click();
  await expect(page.getByText(t("changes.restore.waiting"))).toBeVisible();
  await findSignal();
  await expect(button(page, t("common.edit"))).toBeVisible();
  await expectSaved(tour, { title: show.title, startLocal: "2027-03-04T20:45" });
});

/** Leaves an item in the stored outbox, as an earlier run of the app would have. */
function storeInOutbox(page: Page, item: { id: string }): Promise<unknown> {
  return page.evaluate(async (value) => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open("lobbycall"));
    const table = () => database.transaction("itinerary", "readwrite").objectStore("itinerary");
    const list = (await done(table().getAllKeys())).find((key) => key.endsWith("cache/list"));
    return done(
      table().put(JSON.stringify({ version: 2, value }), list.replace("cache/list", `outbox/${value.id}`)),
    );
  }, item);
}

test("a batch that waits, and its conflicts and refusals together", async ({ people, shot, t, language }) => {
  const { reason } = WORDS[language];
  const { tour, pickup, show, page } = await morningOnTour(people);
  const adding = (title, time) =>
    tour.addEvent({ legId: show.legId, type: "call_time", title, startLocal: `2027-03-04T${time}` });
  const day = [pickup, await adding("Load-in", "13:00"), await adding("Soundcheck", "16:00"), show];
  const edits = day.map(({ id, title, date, type, startLocal }) => {
    const set = { startLocal: startLocal.replace(/00$/, "45") };
    return { kind: "event", id, subject: { title, date, type }, isNew: false, set, base: { startLocal } };
  });
  await expect(dayRow(page, "Soundcheck")).toBeVisible();
  await page.route("**/api/**", (route) => route.abort("internetdisconnected"));
  const made = { id: "slip", tourId: tour.id, order: 1, madeAt: Date.parse("2027-03-04T06:00+09:00") };
  await storeInOutbox(page, { ...made, status: "waiting", change: { kind: "batch", edits, reason } });
  await page.reload();
  await expect(dayRow(page, "Soundcheck")).toContainText("16:45");
  await syncBanner(page).click();
  await expect(page.getByTestId("waiting-edit")).toHaveCount(1);
  await shot(page, "outbox-batch");

  await tour.editEvent(pickup.id, { startLocal: "2027-03-04T08:15" });
  await tour.removeEvent(day[1].id);
  await page.unrouteAll();
  const take = button(page, t("sync.conflict.takeTime", { time: "08:45" }));
  await expect(take).toBeEnabled(AFTER_A_REST);
  await expect(page.getByRole("dialog")).toContainText(t("errors.event_deleted"));
  await shot(page, "batch-outcome");
  await take.click();
  await button(page, t("sync.outcome.keep", { count: 1 })).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  for (const { id, set } of [edits[0], edits[2], edits[3]]) await expectSaved(tour, { id, ...set });
});
