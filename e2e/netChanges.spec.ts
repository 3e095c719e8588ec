import { randomUUID } from "node:crypto";

import { loseSignal } from "./support/offline";
import { enterPacificTour } from "./support/pacificTour";
import { expect, test } from "./support/test";

const now = "2027-03-05T06:48+09:00";

const ROOMS = ["Ana 401", "Ben 402", "Cleo 403", "Dae 404", "Emre 405", "Finn 406", "Gil 407"].join("\n");

test("a time that went straight back, a moved event, one line of a note and an invitee read as things stand", async ({
  people,
}) => {
  const [mina, joon, pia] = await Promise.all(["Mina", "Joon", "Pia"].map((name) => people.create(name)));
  const tour = await enterPacificTour(mina);
  const radio = await tour.inSeoul("call_time", "Radio", "2027-03-05T10:00");
  await tour.editEvent(tour.flight.id, { notes: ROOMS });
  await tour.addMember(joon, "member");

  for (const time of ["17:30", "07:30"])
    await tour.editEvent(tour.pickup.id, { startLocal: `2027-03-05T${time}` });
  await tour.editEvent(radio.id, { startLocal: "2027-03-06T10:00" });
  await tour.editEvent(tour.flight.id, { notes: ROOMS.replace("407", "512") });
  const { inviteCode } = await mina.api.post(`${tour.path}/invites`, { role: "promoter", email: pia.email });
  const invitee = (await tour.read()).members.find(({ status }) => status === "invited");
  await tour.editEvent(radio.id, { connectedUserIds: [invitee.userId] });
  await pia.api.post("/invites/accept", { inviteCode });

  const page = await people.signIn(joon, { now });
  await expect.soft(page.getByTestId("next-journey")).toContainText("Back to 07:30");
  await expect.soft(page.getByText(/was 17:30|10 h earlier/)).toHaveCount(0);
  await expect.soft(page.getByRole("button", { name: "Radio Moved to Sat 6 Mar" })).toBeVisible();

  await page.getByTestId("changes-badge").click();
  const cardWith = (hasText: string) => page.getByTestId("change-card").filter({ hasText }).first();
  await expect.soft(cardWith("Put on")).toContainText(/Radio.*Put on\s*Pia/);
  await expect.soft(cardWith("Gil 512")).toContainText(/Notes\s*Gil 407\s*Gil 512\s*Read it all/);
  await cardWith("Gil 512").getByRole("button").first().click();
  await page.getByRole("button", { name: "Read it all", exact: true }).first().click();
  await expect(page.getByText(/Ana 401[^]*Gil 512/).filter({ visible: true })).toHaveCount(2);
});

test("offline, a Removed line behind 200 later changes opens what the device knows", async ({ people }) => {
  const mina = await people.create("Mina");
  const tour = await enterPacificTour(mina);
  await tour.removeEvent(tour.pickup.id);
  const set = { legId: tour.pickup.legId, type: "show", title: "Later", date: "2027-03-20" };
  const edits = Array.from({ length: 200 }, () => ({ kind: "event", id: randomUUID(), set }));
  await mina.api.post(`${tour.path}/edits`, { editId: randomUUID(), edits });

  const page = await people.signIn(mina, { now });
  await loseSignal(page);
  await page.getByRole("button", { name: `${tour.pickup.title} Removed` }).click();
  await expect(page.getByText("This event was removed from the itinerary.")).toBeVisible();
  await expect(page.getByText("Connect to see older changes.")).toBeVisible();
});
