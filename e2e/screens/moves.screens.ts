import { dayRow } from "../support/offline";
import { button, expectSaved, textbox } from "../support/planning";
import { expect, test } from "../support/screens";
import { untilOutboxIsEmpty } from "../support/stored";
import { enterWorldTour, SHOW_DAY } from "../support/worldTour";

test("moving the rest, selecting, cancelling and undoing", async ({ people, shot, t, language }) => {
  test.slow();
  const { say, ...tour } = await enterWorldTour(people, language);
  const [travelDay, showDay] = [await tour.eventsOn("2027-03-04"), await tour.eventsOn(SHOW_DAY)];
  const [flight, bus, soundcheck, show] = [travelDay[2], travelDay[3], showDay[5], showDay[9]];
  const dana = await people.create("Dana");
  await tour.addMember(dana, "promoter");
  await tour.editEvent(show.id, { connectedUserIds: [dana.id], unconfirmedFields: ["endLocal"] });
  const path = `/tour/${tour.id}`;
  const page = await people.signIn(tour.manager, {
    now: `${SHOW_DAY}T07:00+09:00`,
    path: `${path}/edit-event/${flight.id}`,
  });
  const sheet = page.getByRole("dialog");
  const press = (key: string, values?: Record<string, unknown>) =>
    button(page, t(key, values)).last().click();
  const tick = (name: string) => page.getByRole("checkbox", { name }).click();
  async function offer(name: string, key: string, count: number) {
    await press("editor.saveChanges");
    await expect(button(page, t(key, { count }))).toBeEnabled();
    await shot(page, name, { typed: ["Incheon International Airport"] });
    await press(key, { count });
  }

  await textbox(page, t("editor.when.journey.end")).fill("15:20");
  await offer("moves-missed", "offers.saveEvents", 2);
  await expectSaved(tour, { id: bus.id, startLocal: "2027-03-04T15:35" });

  await dayRow(page, soundcheck.title).click();
  await press("common.edit");
  await textbox(page, t("editor.when.plain.start")).fill("15:45");
  await press("offers.reason.add");
  await page.keyboard.insertText(t("offers.reason.example"));
  await shot(page, "moves-reason");
  await offer("moves-rest", "offers.saveEvents", 8);
  await expect(button(page, t("changes.undo.action"))).toBeVisible();
  await shot(page, "moves-toast");
  await press("common.back");

  await press("selection.open");
  await tick(show.title);
  await press("selection.following");
  await shot(page, "moves-select");
  await press("selection.actions.move");
  await sheet.getByRole("radio", { name: t("common.minutes", { minutes: 15 }) }).click();
  await shot(page, "moves-minutes");
  await press("selection.move.title", { count: 4 });
  await expectSaved(tour, { id: show.id, startLocal: `${SHOW_DAY}T20:00`, endLocal: `${SHOW_DAY}T22:00` });

  await press("selection.open");
  await tick(show.title);
  await press("selection.actions.people");
  await sheet.getByRole("radio", { name: t("selection.people.only") }).click();
  await tick("Marcus Bell");
  await shot(page, "moves-people");
  await press("selection.people.save", { count: 1 });
  await press("selection.open");
  await press("selection.all");
  await press("selection.actions.confirm");
  await press("selection.confirm.save", { count: 1 });
  await expectSaved(tour, {
    id: show.id,
    unconfirmedFields: [],
    connectedUserIds: [dana.id, tour.manager.id],
  });

  await press("selection.open");
  await press("selection.all");
  await press("selection.actions.cancel");
  await textbox(page, t("offers.reason.label")).fill(
    say("Typhoon warning: the arena is closed", "태풍 경보로 공연장이 폐쇄됐어요"),
  );
  await tick(t("offers.reason.tellPromoters"));
  await shot(page, "moves-cancel");
  await press("selection.cancel.save", { count: 13 });
  await expect
    .poll(async () => (await tour.read(dana)).changes[0])
    .toMatchObject({ field: "cancelled", reason: expect.any(String) });
  expect(JSON.stringify(await tour.read(dana))).not.toContain(t("offers.reason.example"));
  await untilOutboxIsEmpty(page);
  await page.goto("/today");
  await expect(page.getByTestId("card-banner")).toBeVisible();
  await shot(page, "moves-banner");
  await dayRow(page, show.title).click();
  await shot(page, "moves-cancelled-event");
  await press("selection.actions.reinstate");
  await press("selection.reinstate.save", { count: 1 });
  await expectSaved(tour, { id: show.id, cancelled: false });
  await untilOutboxIsEmpty(page);

  await page.goto(`${path}/changes`);
  await page
    .getByTestId("change-card")
    .filter({ hasText: t("offers.reason.example") })
    .scrollIntoViewIfNeeded();
  await shot(page, "moves-feed");

  await page.goto(`${path}/edit-leg/${show.legId}`);
  for (const day of [2, 4])
    await page.getByRole("button", { name: new RegExp(`\\b${day} March|3월 ${day}일`) }).click();
  await offer("moves-leg", "offers.saveLeg", 18);
  await expectSaved(tour, { id: show.id, startLocal: "2027-03-03T20:00" });
});
