import { catchCalls } from "../support/calls";
import { enterPacificTour } from "../support/pacificTour";
import { button, expectSaved, picker, textbox } from "../support/planning";
import { expect, test } from "../support/screens";

test("a party from an event's people, on several events, and another's schedule", async ({
  people,
  shot,
  t,
  language,
}) => {
  test.slow();
  const [mina, joon, theo] = await Promise.all(
    ["Mina Seo", "Joon Bae", "Theo Park"].map((name) => people.create(name)),
  );
  const tour = await enterPacificTour(mina, language);
  const { say, pickup, flight } = tour;
  for (const person of [joon, theo]) await tour.addMember(person, "member");
  const [band, desk] = [say("Band", "밴드"), say("Group desk", "단체 카운터")];
  await tour.editEvent(flight.id, { contactName: desk, contactPhone: "+82 10-0000-0202" });

  const page = await people.signIn(mina, { now: "2027-03-05T06:48+09:00" });
  const choose = (role: "radio" | "checkbox", name: string) => page.getByRole(role, { name }).last().click();
  const press = (key: string, values?: Record<string, unknown>) =>
    button(page, t(key, values)).last().click();
  const calls = await catchCalls(page);
  await press("contacts.call.named", { name: desk });
  expect(await calls()).toEqual(["tel:+821000000202"]);
  await shot(page, "contact-line");

  await page.goto(`/tour/${tour.id}/edit-event/${pickup.id}`);
  await picker(page, t("editor.people.travellers.label")).click();
  for (const { name } of [joon, theo]) await choose("checkbox", name);
  await shot(page, "party-from-people");
  await press("parties.fromChosen");
  await textbox(page, t("fields.partyName")).fill(band);
  await press("common.save");
  await expect(page.getByRole("checkbox", { name: band })).toBeChecked();
  await shot(page, "party-made");
  await press("editor.saveChanges");
  await expectSaved(tour, { id: pickup.id, partyIds: [expect.any(String)] });

  await page.goto("/today");
  await press("selection.open");
  await choose("checkbox", flight.title);
  await press("selection.actions.people");
  await choose("radio", t("selection.people.only"));
  await choose("checkbox", band);
  await shot(page, "party-select");
  await press("selection.people.save", { count: 1 });
  await expectSaved(tour, { id: flight.id, partyIds: [expect.any(String)] });

  await page.getByTestId("tab-crew").click();
  await page.getByTestId("member-row").getByRole("button").first().click();
  await picker(page, t("parties.takeover.same.action")).click();
  await choose("radio", joon.name);
  await shot(page, "same-schedule");
  await press("parties.takeover.same.submit");
  await expect.poll(async () => (await tour.read()).parties[0].userIds).toContain(mina.id);
  await shot(page, "same-schedule-done");
});
