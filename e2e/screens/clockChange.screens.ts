import { randomUUID } from "node:crypto";

import { enterTour } from "../../dev/enterTour";
import { button, textbox } from "../support/planning";
import { expect, test } from "../support/screens";

test("a move on the night when the clocks go back, and an undo that takes a leg along", async ({
  people,
  shot,
  t,
}) => {
  const mina = await people.create("Mina");
  const tour = await enterTour(mina);
  const [legId, loadOutId, date] = [randomUUID(), randomUUID(), "2027-10-30"];
  const leg = {
    city: "Berlin",
    countryCode: "DE",
    timezone: "Europe/Berlin",
    startDate: date,
    endDate: date,
  };
  const at = (time: string, title: string, id = randomUUID()) => ({
    kind: "event",
    id,
    set: { legId, type: "call_time", title, date, startLocal: `2027-10-31T${time}` },
  });
  const edits = [
    { kind: "leg", id: legId, set: leg },
    at("00:30", "Load-out", loadOutId),
    at("02:30", "Bus call"),
  ];
  await mina.api.post(`${tour.path}/edits`, { editId: randomUUID(), edits });
  const page = await people.signIn(mina, {
    now: `${date}T20:00+02:00`,
    path: `/tour/${tour.id}/edit-event/${loadOutId}`,
  });
  const press = (key: string) => button(page, t(key)).last().click();
  const warning = page.getByText(t("offers.detour.startLocal", { title: "Bus call", time: "03:00 CET" }));

  await textbox(page, t("editor.when.plain.start")).fill("01:30");
  await press("editor.saveChanges");
  await expect(warning).toBeVisible();
  await expect(button(page, t("offers.saveEventOnly"))).toBeEnabled();
  await shot(page, "clock-change-offer");
  await press("common.close");
  await textbox(page, t("editor.when.plain.start")).fill("00:30");
  await page.goto("/");

  await press("selection.open");
  await press("selection.all");
  await press("selection.actions.move");
  await textbox(page, t("selection.move.minutes")).fill("45");
  await expect(warning).toBeVisible();
  await shot(page, "clock-change-select");

  await page.goto("/");
  await press("changes.title");
  await press("changes.undo.action");
  await expect(page.getByText(t("changes.undo.legsAndParties", { count: 1 }))).toBeVisible();
  await shot(page, "undo-with-leg");
  await press("changes.undo.action");
  await expect.poll(async () => (await tour.read()).legs).toEqual([]);
});
