import { paper } from "../../dev/demo/papers";
import { button, LAPTOP, planRow, textbox } from "../support/planning";
import { expect, test } from "../support/screens";
import { enterWorldTour } from "../support/worldTour";

test("the plan, on a phone and at a desk", async ({ people, shot, t, language }) => {
  const tour = await enterWorldTour(people, language);
  const { manager, say } = tour;
  const [, , flight, bus] = await tour.eventsOn("2027-03-07");
  await tour.editEvent(bus.id, { startLocal: "2027-03-07T13:30" });
  const pass = { fileName: "KE702.pdf", bytes: await paper("Boarding pass", []) };
  await tour.upload({
    ...pass,
    eventId: flight.id,
    date: flight.date,
    kind: "ticket",
    forUserId: manager.id,
  });

  const page = await people.signIn(manager, { now: "2027-03-05T12:48+09:00" });
  const phone = page.viewportSize();
  await page.getByRole("button", { name: t("today.openCalendar", { day: "" }) }).click();
  await expect(page.getByRole("button", { name: t("editor.calendar.kinds.show") })).toHaveCount(9);
  await shot(page, "calendar-kinds");
  await page.setViewportSize(LAPTOP);
  await shot(page, "desk-calendar");
  await button(page, t("common.close")).click();
  const card = await page.getByTestId("next-journey").first().boundingBox();
  const row = await page.getByTestId("day-row").first().boundingBox();
  expect(card.x + card.width).toBeLessThan(row.x);
  await shot(page, "desk-today");

  await page.goto(`/tour/${tour.id}`);
  const crewBus = planRow(page, say("Crew bus", "크루 버스"));
  await expect(crewBus).toBeVisible();
  await shot(page, "desk-plan");
  await crewBus.click();
  await shot(page, "desk-editor");
  await button(page, t("common.cancel")).click();

  await page.setViewportSize(phone);
  await shot(page, "plan-days");
  await page.getByRole("radio", { name: t("editor.toDo.title") }).click();
  await shot(page, "plan-to-do");
  await planRow(page, bus.title).scrollIntoViewIfNeeded();
  await expect(planRow(page, flight.title)).toContainText(t("editor.toDo.noTicket", { names: "" }));
  await shot(page, "plan-gaps");
  await page.getByRole("radio", { name: t("editor.plan.days") }).click();
  await page.getByRole("searchbox").fill("XYZ");
  await expect(page.getByText(t("editor.plan.noMatch.title"))).toBeVisible();
  await shot(page, "plan-no-match");
  await button(page, t("editor.plan.showAll")).click();
  // The leg's end is drawn once it is scrolled towards.
  const addCall = button(page, t("editor.leg.add.call_time"));
  await expect.poll(() => page.mouse.wheel(0, 300).then(() => addCall.count())).toBe(1);
  await addCall.click();
  await textbox(page, t("editor.when.plain.start")).fill("1800");
  await button(page, t("editor.leg.saveAndNext")).click();
  await expect(textbox(page, t("editor.when.plain.start"))).toHaveValue("");
  await shot(page, "editor-add-another");
});
