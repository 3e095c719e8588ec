import { randomUUID } from "node:crypto";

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

  const edits = [
    [5, "15:45", "16:45"],
    [8, "18:45"],
    [9, "19:45", "21:45"],
    [10, "22:00"],
  ].map(([index, start, end]) => ({
    kind: "event",
    id: events[index].id,
    set: { startLocal: `${SHOW_DAY}T${start}`, endLocal: end && `${SHOW_DAY}T${end}` },
  }));
  await tour.manager.api.post(`${tour.path}/edits`, { editId: randomUUID(), edits });
  await tour.editEvent(events[2].id, { address: say("Dock 4, Stadium Way", "경기장로 4번 하역장") });
  await tour.manager.api.delete(`${tour.path}/events/${events[12].id}`);
  await manager.goto("/");
  await manager.getByTestId("chase-line").click();
  const bensRow = manager.getByTestId("not-seen-row").filter({ hasText: "Ben" });
  await expect(bensRow).toBeVisible();
  const ben = await people.signIn(tour.five[1], { now: AT_DAWN });
  await expect(ben.getByTestId("other-changes")).toContainText("21:15 → 22:00");
  const gotIt = ben.getByRole("button", { name: t("changes.gotIt") });
  await gotIt.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await shot(ben, "chase-other-changes");
  await gotIt.click();
  await expect(bensRow).toBeHidden();
});
