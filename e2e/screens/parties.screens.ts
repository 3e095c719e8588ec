import { paper } from "../../dev/demo/papers";
import { dayRow } from "../support/offline";
import { enterPacificTour } from "../support/pacificTour";
import { button, expectSaved, picker, textbox } from "../support/planning";
import { expect, test } from "../support/screens";

test("parties and replacements", async ({ people, shot, t, language }) => {
  test.slow();
  const [mina, joon, theo, sora, sam] = await Promise.all(
    ["Mina Seo", "Joon Bae", "Theo Park", "Sora Kim", "Sam Ortiz"].map((name) => people.create(name)),
  );
  const tour = await enterPacificTour(mina, language);
  const { say, pickup, flight } = tour;
  for (const person of [joon, theo, sora, sam]) await tour.addMember(person, "member");
  const [aParty, bParty] = [say("A party", "A팀"), say("B party", "B팀")];
  const { id: partyId } = await tour.addParty(aParty, [mina, joon]);
  const gearVan = say("Gear van", "장비 차량");
  for (const [time, title] of [
    ["07:00", gearVan],
    ["09:00", say("Cargo check-in", "화물 위탁")],
  ]) {
    const connectedUserIds = [theo.id, sora.id];
    await tour.addEvent({
      legId: pickup.legId,
      type: "call_time",
      title,
      address: pickup.address,
      startLocal: `2027-03-05T${time}`,
      connectedUserIds,
    });
  }
  const pass = { fileName: "KE17 Theo Park.pdf", bytes: await paper("Boarding pass", []) };
  await tour.upload({ ...pass, eventId: flight.id, date: flight.date, kind: "ticket", forUserId: theo.id });

  const page = await people.signIn(mina, { now: "2027-03-05T06:48+09:00" });
  const choice = (role: "radio" | "checkbox", name: string) => page.getByRole(role, { name }).last();
  await page.getByTestId("tab-crew").click();
  await shot(page, "parties-offer");
  await page.getByText(t("parties.unnamed", { count: 2 })).click();
  await textbox(page, t("fields.partyName")).fill(bParty);
  await shot(page, "party-editor");
  await button(page, t("common.save")).click();
  await expect(page.getByTestId("party-row")).toHaveCount(2);

  await page.getByTestId("member-row").getByText(theo.name).click();
  await shot(page, "party-member");
  await button(page, t("crew.remove.action")).click();
  await expect(page.getByText(t("parties.vacancy.warning", { count: 2 }))).toBeVisible();
  await button(page, t("crew.remove.action")).last().click();
  await expect(button(page, t("parties.takeover.replace.submit"))).toBeVisible();
  await shot(page, "party-vacancy");
  await button(page, t("parties.takeover.replace.action")).click();
  await shot(page, "replace-who");
  await choice("radio", sam.name).click();
  await expect(page.getByRole("main").getByText(pass.fileName)).toBeVisible();
  await shot(page, "replace-what");
  await button(page, t("parties.takeover.replace.submit")).first().click();

  await button(page, t("crew.invite.action")).click();
  await choice("checkbox", bParty).click();
  await shot(page, "party-invite");

  await page.goto(`/tour/${tour.id}/edit-event/${pickup.id}`);
  await choice("checkbox", aParty).click();
  await picker(page, t("editor.people.travellers.label")).click();
  await choice("checkbox", joon.name).click();
  await button(page, t("common.done")).click();
  await expect(
    page.getByText(t("parties.row.without", { parties: aParty, names: joon.name })).filter({ visible: true }),
  ).toBeVisible();
  await shot(page, "party-event-editor");
  await page
    .getByRole("button", { name: t("common.save") })
    .last()
    .click();
  await expectSaved(tour, { id: pickup.id, partyIds: [partyId] });

  await page.goto("/");
  await choice("radio", t("parties.day.choose")).click();
  await choice("radio", bParty).click();
  await expect(dayRow(page, gearVan)).toContainText(bParty);
  await expect(dayRow(page, pickup.title)).toBeHidden();
  await dayRow(page, flight.title).first().scrollIntoViewIfNeeded();
  await shot(page, "party-day");
});
