import { button, expectSaved, picker, plannedTour, textbox } from "../support/planning";
import { expect, test } from "../support/screens";

test("what the event editor asks, clears and leaves open", async ({ people, shot, t }) => {
  const { tour, show, hotel, open } = await plannedTour(people);
  const page = await open();
  const centre = (locator) => locator.evaluate((element) => element.scrollIntoView({ block: "center" }));

  await button(page, /^Opening night/).click();
  await textbox(page, t("editor.when.plain.start")).fill("2300");
  await textbox(page, t("editor.where.only.name")).fill("Starlight Mall");
  await centre(button(page, t("editor.where.clear")));
  await shot(page, "event-editor-similar-place", { typed: ["Starlight Mall"] });
  await button(page, t("editor.where.clear")).click();
  await expect(textbox(page, t("editor.where.only.address"))).toHaveValue("");
  await textbox(page, t("editor.where.only.name")).fill("올림픽홀");
  await button(page, t("editor.where.keep")).scrollIntoViewIfNeeded();
  await centre(textbox(page, t("editor.where.only.name")));
  await shot(page, "event-editor-other-place");
  await button(page, t("editor.saveChanges")).click();
  await expectSaved(tour, { id: show.id, endLocal: "2027-03-05T01:00", address: null });

  await button(page, /^Hotel check-in/).click();
  await picker(page, t("editor.when.stay.endDate")).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: / 5( March|일)/ })
    .click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await shot(page, "event-editor-check-out-date");
  await button(page, t("editor.saveChanges")).click();
  await expectSaved(tour, { id: hotel.id, title: hotel.title, unconfirmedFields: ["endLocal"] });

  await button(page, t("editor.leg.add.journey_flight")).click();
  await textbox(page, t("editor.where.start.name")).fill("서울");
  await textbox(page, t("editor.where.destination.name")).fill("사막 활주로");
  await textbox(page, t("editor.when.journey.start")).fill("1430");
  await textbox(page, t("editor.when.journey.end")).fill("0830");
  await centre(button(page, /^08:30 .*PST/));
  await shot(page, "event-editor-which-zone");
  await button(page, /^08:30 .*PST/).click();
  await button(page, t("editor.event.add")).click();
  await expectSaved(tour, { endLocal: "2027-03-03T08:30", endTimezone: "America/Los_Angeles" });

  await page.clock.setSystemTime("2027-03-05T09:00+09:00");
  await page.goto("/");
  await expect(page.getByTestId("day-row").filter({ hasText: "Hotel Namsan" })).toContainText(
    t("today.row.noTime"),
  );
  await shot(page, "today-check-out-date");
});
