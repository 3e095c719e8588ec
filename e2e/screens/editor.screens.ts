import { button, picker, plannedTour, PLANNING_DAY, textbox } from "../support/planning";
import { expect, test } from "../support/screens";

test("a new tour and its first leg", async ({ people, shot, t, language }) => {
  const page = await people.signIn(await people.create("Marcus"), {
    now: PLANNING_DAY,
    path: "/tour",
    timezoneId: "Asia/Seoul",
  });
  const city = language === "ko" ? "포틀랜드" : "Portland";
  await button(page, t("editor.tour.create")).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await shot(page, "tour-new-error");

  await picker(page, t("editor.tour.zone")).click();
  await textbox(page, t("editor.zone.search")).fill(city);
  await expect(page.getByRole("radio").nth(1)).toBeVisible();
  await shot(page, "zone-search");
  await page.getByRole("radio").first().click();

  await textbox(page, t("fields.name")).fill(t("editor.tour.nameExample"));
  await button(page, t("editor.tour.create")).click();
  await expect(page.getByText(t("editor.tour.noLegs"))).toBeVisible();
  await shot(page, "tour-editor-empty");

  await button(page, t("editor.leg.new")).click();
  await textbox(page, t("fields.city")).fill(city);
  await expect(picker(page, `${city} ME`)).toBeVisible();
  await shot(page, "leg-editor-cities");
  await picker(page, `${city} OR`).click();
  await button(page, / 9( March|일)/).click();
  await button(page, / 16( March|일)/).click();
  await shot(page, "leg-editor");
});

test("the editors of a planned tour", async ({ people, shot, t }) => {
  const { tour, losAngeles, show, hotel, path, open } = await plannedTour(people);
  const [sora, theo, dana] = [
    await people.create("Sora Kim"),
    await people.create("Theo Lindqvist"),
    await people.create("Dana Okafor"),
  ];
  await tour.addMember(sora, "member");
  await tour.addMember(theo, "member");
  await tour.addMember(dana, "promoter");
  await tour.editEvent(show.id, {
    connectedUserIds: [sora.id, theo.id, dana.id],
    unconfirmedFields: ["endLocal"],
    notes: "Stage door is on the east side.\nCurfew 23:00.\nSettlement in the production office.",
  });
  const page = await open();
  await expect(button(page, t("editor.leg.add.show"))).toBeVisible();
  await shot(page, "tour-editor");

  await button(page, /^Opening night/).click();
  await textbox(page, t("editor.when.plain.start")).fill("1930");
  await shot(page, "event-editor");
  await button(page, t("editor.event.delete")).scrollIntoViewIfNeeded();
  await shot(page, "event-editor-foot");
  await picker(page, t("editor.people.travellers.label")).click();
  await shot(page, "event-editor-travellers");
  await button(page, t("common.done")).click();
  await button(page, t("editor.copy.event")).click();
  await expect(button(page, / 7( March|일)/)).toBeVisible();
  await shot(page, "copy-choose-day");
  await button(page, / 7( March|일)/).click();
  await shot(page, "copy-confirm");
  await button(page, t("common.close")).click();
  await button(page, t("common.cancel")).click();
  await shot(page, "event-editor-unsaved");
  await button(page, t("common.unsaved.confirm")).click();

  await button(page, t("editor.leg.add.pickup")).click();
  await shot(page, "event-editor-new-pickup");
  await textbox(page, t("editor.when.plain.start")).fill("0130");
  await textbox(page, t("editor.when.plain.end")).fill("25:00");
  await expect(page.getByRole("alert")).toBeVisible();
  await shot(page, "event-editor-night-and-error");
  await picker(page, t("fields.date")).click();
  await page.getByRole("dialog").getByRole("button", { name: /2027/ }).click();
  await shot(page, "calendar-year");

  await page.goto(`${path}/edit-event?legId=${losAngeles.id}&type=journey_flight`);
  const typed = [
    "Incheon International Airport",
    "Los Angeles International Airport",
    "South Korea",
    "United States",
  ];
  await textbox(page, t("editor.event.flightNumber")).fill("KE17");
  await button(page, /\(ICN\)$/).click();
  await shot(page, "event-editor-flight", { typed });
  await button(page, /\(LAX\)$/).click();
  await textbox(page, t("editor.when.journey.start")).fill("2030");
  await textbox(page, t("editor.when.journey.end")).fill("0030");
  await picker(page, t("editor.people.travellers.label")).scrollIntoViewIfNeeded();
  await shot(page, "event-editor-flight-times", { typed });

  await page.goto(`${path}/edit-event/${hotel.id}`);
  await textbox(page, t("editor.where.only.pin")).fill("https://www.google.com/maps/@37.53,127.1,14z");
  await button(page, t("editor.pin.remove")).scrollIntoViewIfNeeded();
  await shot(page, "event-editor-pin", { typed: ["https://www.google.com/maps"] });

  await page.goto(path);
  await button(page, t("editor.tour.more")).click();
  await shot(page, "tour-editor-menu");
  await picker(page, t("editor.tour.archive")).click();
  await expect(button(page, t("editor.tour.unarchive"))).toBeVisible();
  await shot(page, "tour-archived");
  await page.goto(`${path}/edit-event/${show.id}`);
  await expect(page.getByRole("heading", { name: t("editor.notEditable") })).toBeVisible();
  await shot(page, "event-editor-locked");
});
