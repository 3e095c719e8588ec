import { AT_DAWN, callOfFive } from "../support/movedCall";
import { expect, test } from "../support/screens";
import { SHOW_DAY } from "../support/worldTour";

test("a moved call, on a crew member's phone and on the manager's", async ({ people, shot, t, language }) => {
  const { say, events, bandCall, ...tour } = await callOfFive(people, language);
  const [bus, dinner] = [events[1], events[7]];
  const notes = ["Ana 401", "Ben 402", "Cleo 403", "Dae 404", "Emre 405", "Finn 406", "Gil 407"].join("\n");
  await tour.editEvent(bandCall.id, { notes });
  for (const time of ["08:50", "08:30"]) await tour.editEvent(bus.id, { startLocal: `${SHOW_DAY}T${time}` });
  await tour.moveCall();
  await tour.editEvent(bandCall.id, { notes: notes.replace("407", "512") });

  const manager = await people.signIn(tour.manager, { now: AT_DAWN });
  await expect(manager.getByTestId("chase-line")).toBeVisible();
  await shot(manager, "chase-today");
  await manager.getByTestId("chase-line").click();
  await shot(manager, "chase-sheet");
  await manager.getByRole("button", { name: t("common.close") }).click();
  await manager.getByRole("button", { name: t("changes.title"), exact: true }).click();
  await shot(manager, "chase-feed");

  await tour.editEvent(dinner.id, { startLocal: "2027-03-06T17:00" });
  const page = await people.signIn(tour.five[0], { now: AT_DAWN });
  await expect(page.getByRole("button", { name: t("changes.gotIt") })).toBeInViewport();
  await shot(page, "chase-got-it");
  await page
    .getByRole("button", { name: say("Dinner", "저녁 식사") })
    .evaluate((row) => row.scrollIntoView({ block: "center" }));
  await shot(page, "chase-moved-away");
  await page.getByTestId("changes-badge").click();
  await shot(page, "chase-mine-first");
});
