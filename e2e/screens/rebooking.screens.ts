import { button, expectSaved, picker } from "../support/planning";
import { expect, test } from "../support/screens";
import { untilOutboxIsEmpty } from "../support/stored";
import { enterWorldTour, SHOW_DAY } from "../support/worldTour";

test("a cancelled flight is rebooked for the next day, and a day is copied onto another", async ({
  people,
  shot,
  t,
  language,
}) => {
  const tour = await enterWorldTour(people, language);
  const [lobbyCall, , flight] = await tour.eventsOn("2027-03-04");
  const [crewCall, crewBus] = await tour.eventsOn(SHOW_DAY);
  await tour.editEvent(flight.id, { cancelled: true });
  await tour.editEvent(crewCall.id, { startLocal: "2027-03-06T08:15" });
  const page = await people.signIn(tour.manager, {
    now: `${SHOW_DAY}T07:00+09:00`,
    path: `/tour/${tour.id}/edit-event/${flight.id}`,
  });
  const press = (key: string, values?: Record<string, unknown>) =>
    button(page, t(key, values)).last().click();
  const sheet = page.getByRole("dialog");
  const pickDay = (day: number) =>
    sheet.getByRole("button", { name: new RegExp(`\\b${day} March|3월 ${day}일`) }).click();

  await picker(page, t("fields.date")).click();
  await pickDay(5);
  await press("editor.saveChanges");
  await expect(button(page, t("offers.saveEvents", { count: 4 }))).toBeEnabled();
  await shot(page, "rebooking", { typed: ["Incheon International Airport"] });
  await press("offers.saveEvents", { count: 4 });
  await expectSaved(tour, { id: flight.id, date: SHOW_DAY, cancelled: false });
  await expectSaved(tour, { id: lobbyCall.id, date: SHOW_DAY });
  await untilOutboxIsEmpty(page);

  const movedTo = t("changes.movedTo", { day: tour.say("Sat 6 Mar", "3월 6일 (토)") });
  const movedAway = button(page, `${crewCall.title} ${movedTo}`);
  await expect(movedAway).toBeAttached();
  await page.getByRole("radio", { name: t("today.mine") }).click();
  await expect(movedAway).toHaveCount(0);

  await press("selection.open");
  await page.getByRole("checkbox", { name: crewBus.title }).click();
  await press("selection.actions.copy");
  await pickDay(7);
  await expect(sheet).toContainText(tour.say("Bus to the airport", "공항행 버스"));
  await shot(page, "copy-overlap");
});
