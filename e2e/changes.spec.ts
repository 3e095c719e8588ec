import { enterPacificTour } from "./support/pacificTour";
import { expect, test } from "./support/test";

const now = "2027-03-05T06:48+09:00";

async function tourWithCrew(people) {
  const [mina, joon] = [await people.create("Mina Park"), await people.create("Joon Lee")];
  const tour = await enterPacificTour(mina);
  const show = await tour.inLosAngeles("show", "Night Ferry live", "2027-03-05T21:00");
  await tour.addMember(joon, "member");
  return { mina, joon, tour, show };
}

test("acceptance 5: a changed show time is a badge of 1, and the feed shows old → new and who", async ({
  people,
}) => {
  const { mina, joon, tour, show } = await tourWithCrew(people);
  const manager = await people.signIn(mina, { now, path: `/tour/${tour.id}/event/${show.id}` });
  await manager.getByRole("button", { name: "Edit", exact: true }).click();
  await manager.getByRole("textbox", { name: "Start time" }).click();
  await manager.keyboard.type("2030");
  await manager.getByRole("button", { name: "Save changes" }).click();
  await expect(manager.getByText("0 of 1 have seen this")).toBeVisible();

  const member = await people.signIn(joon, { now });
  await expect(member.getByTestId("changes-badge")).toHaveText("1");
  await member.getByTestId("changes-badge").click();
  await expect(member.getByText("1 new since you last looked")).toBeVisible();
  const entry = member.getByTestId("change-card").first();
  await expect(entry).toHaveText(/Night Ferry live.*Fri 5 Mar.*Mina Park.*21:00 → 20:30.*30 min earlier/);
  await expect(manager.getByText("0 of 1 have seen this")).toBeHidden();

  await entry.click();
  await expect(member.getByRole("heading", { name: "Night Ferry live" })).toBeVisible();
  await member.goto("/");
  await expect(member.getByTestId("day-row").filter({ hasText: "Night Ferry live" })).toContainText("20:30");
  await expect(member.getByTestId("changes-badge")).toBeHidden();
});

test("a moved pickup shows on an open phone at once, and a removed event leaves a note", async ({
  people,
}) => {
  const { joon, tour, show } = await tourWithCrew(people);
  const page = await people.signIn(joon, { now });
  await expect(page.getByTestId("next-journey")).toContainText("07:30");

  await tour.editEvent(tour.pickup.id, { startLocal: "2027-03-05T07:00" });
  await expect(page.getByTestId("next-journey")).toHaveText(/07:00.*was 07:30/);

  await tour.removeEvent(show.id);
  await expect(page.getByTestId("changes-badge")).toHaveText("2");
  await page.getByRole("button", { name: "Night Ferry live Removed" }).click();
  await expect(page.getByText("This event was removed from the itinerary.")).toBeVisible();
});

test("a moved pickup stays marked behind a full page of newer changes, and the feed goes on past that page", async ({
  people,
}) => {
  const { joon, tour, show } = await tourWithCrew(people);
  await tour.editEvent(tour.pickup.id, { startLocal: `${tour.pickup.date}T07:00` });
  for (let save = 0; save < 42; save++) {
    const text = `Take ${save}`;
    await tour.editEvent(show.id, {
      title: text,
      locationName: text,
      address: text,
      carrier: text,
      notes: text,
    });
  }
  const page = await people.signIn(joon, { now });
  await expect(page.getByTestId("next-journey")).toContainText("was 07:30");
  await page.getByTestId("changes-badge").click();
  await expect(page.getByText("211 new since you last looked")).toBeVisible();
  const lastCard = page.getByTestId("change-card").last();
  const readOn = () => lastCard.evaluate((card) => (card.scrollIntoView(), card.textContent));
  await expect.poll(readOn, { intervals: [100], timeout: 120_000 }).toContain("Van to Incheon Airport");
});

test("a save by someone else raises one notification, which opens its event and marks it seen", async ({
  people,
}) => {
  const { joon, tour } = await tourWithCrew(people);
  const page = await people.signIn(joon, { now, path: "/settings", permissions: ["notifications"] });
  await page.evaluate(() => {
    window.raised = [];
    window.Notification = new Proxy(Notification, {
      construct: (Real, args) => window.raised[window.raised.push(new Real(...args)) - 1],
    });
  });
  const toggle = page.getByRole("switch", { name: "On this device" });
  await toggle.click();
  await expect(toggle).toBeChecked();

  await tour.editEvent(tour.pickup.id, { startLocal: "2027-03-05T07:00", notes: "Passports" });
  await expect
    .poll(() => page.evaluate(() => window.raised.map(({ title, body }) => `${title}: ${body}`)))
    .toEqual([
      "Van to Incheon Airport: Fri 5 Mar · Start 07:30 → 07:00 (30 min earlier) · Notes Passports · Mina Park",
    ]);
  await page.evaluate(() => window.raised[0].dispatchEvent(new Event("click")));
  await expect(page.getByRole("heading", { name: "Van to Incheon Airport" })).toBeVisible();
  await expect.poll(async () => (await joon.api.get(tour.path)).unseenChanges).toBe(0);
});

test("a flight is unknown until an editor reports a delay, which the crew see on its row", async ({
  people,
}) => {
  const { mina, joon, tour } = await tourWithCrew(people);
  const manager = await people.signIn(mina, { now, path: `/tour/${tour.id}/event/${tour.flight.id}` });
  const status = manager.getByTestId("flight-status");
  await expect(status).toHaveText(/Unknown.*Check with the airline/);

  await manager.getByRole("button", { name: "Report status" }).click();
  await manager.getByRole("textbox", { name: "Estimated departure" }).fill("25:00");
  await manager.getByRole("button", { name: "Tell the crew" }).click();
  await expect(manager.getByRole("alert")).toContainText("Enter a time");
  await manager.getByRole("textbox", { name: "Estimated departure" }).fill("4:10 pm");
  await manager.getByRole("button", { name: "Tell the crew" }).click();
  await expect(status).toHaveText(/Delayed.*16:10 KST.*Mina Park.*Check with the airline/);

  const member = await people.signIn(joon, { now });
  await expect(member.getByTestId("day-row").filter({ hasText: "KE017" })).toContainText("Delayed to 16:10");
});
