import { expect, test } from "vitest";

import { theNightBefore } from "./testing/theNightBefore";
import { ok } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";

const server = setUpServer();

const PLANNED = { flightNumber: "KE11", startLocal: "2027-03-04T23:50", endLocal: "2027-03-04T17:50" };
const REBOOKED = { flightNumber: "KE15", startLocal: "2027-03-05T09:30", endLocal: "2027-03-05T03:30" };
const CANCELLED = "Status (check with the airline): Cancelled";

/** Joon has been mailed about the event as it is given here. */
async function knowing(fields) {
  const t = await theNightBefore(server);
  await t.change(fields);
  let mailed = (await t.mailsAfter(10)).length;

  /** The lines between the event's title and its authors. */
  async function nextMail() {
    const mails = (await t.mailsAfter(10)).slice(mailed);
    mailed += mails.length;
    return mails.flatMap(({ text }) => text.split("\n\n")[1].split("\n").slice(1, -1));
  }
  const report = (status) => ok(t.owner.put(`${t.path}/flights`, { eventId: t.pickup.id, status }));
  const changeFor = (reason, set) => ok(t.edit(t.owner, t.pickup.id, set, { reason }));
  return { ...t, nextMail, report, changeFor };
}

const beforeTheFlight = () =>
  knowing({ type: "journey_flight", locationName: "ICN", endTimezone: "America/Los_Angeles", ...PLANNED });

test("a rebooked flight is mailed with its new number and the zone that it lands in, and not as cancelled", async () => {
  const t = await beforeTheFlight();
  await t.report("cancelled");
  await t.change(REBOOKED);
  await t.report("scheduled");
  expect(await t.nextMail()).toEqual([
    "Fri 5 Mar 09:30 KST · ICN",
    "Start: Thu 4 Mar 23:50 → Fri 5 Mar 09:30",
    "Arrives (PST): Thu 4 Mar 17:50 → Fri 5 Mar 03:30",
    "Flight: KE11 → KE15",
  ]);
  await t.change({ flightNumber: "OZ202" });
  expect(await t.nextMail()).toContain("Flight: KE15 → OZ202");
});

test("a flight is mailed as cancelled when its rebooking is undone, and to someone who is put on it", async () => {
  const t = await beforeTheFlight();
  await t.report("cancelled");
  await t.change(REBOOKED);
  await t.nextMail();
  await t.change(PLANNED);
  expect(await t.nextMail()).toContain(CANCELLED);
  await t.change({ connectedUserIds: [t.owner.id] });
  await t.nextMail();
  await t.change({ connectedUserIds: [] });
  expect(await t.nextMail()).toEqual(["Thu 4 Mar 23:50 KST · ICN", "You are now on this.", CANCELLED]);
});

test("a cancelled event that moves with its day is still called cancelled", async () => {
  const t = await knowing({ cancelled: true });
  await t.change({ startLocal: "2027-03-05T09:00" });
  expect((await t.nextMail()).slice(1)).toEqual(["Start: 08:00 → 09:00", "Status: Cancelled"]);
});

test("the reason for a cancellation is not given once that has been taken back", async () => {
  const t = await knowing({ type: "show" });
  await t.changeFor("The truck is late", { startLocal: "2027-03-05T09:00" });
  await t.changeFor("No show today", { cancelled: true });
  await t.change({ cancelled: false });
  expect((await t.nextMail()).slice(1)).toEqual(["Start: 08:00 → 09:00", "Reason: The truck is late"]);
});

test("a night that is added to the hotel that I am in is mailed", async () => {
  const t = await knowing({
    type: "hotel_checkin",
    startLocal: "2027-03-02T15:00",
    endLocal: "2027-03-04T19:00",
  });
  await t.change({ endLocal: "2027-03-05T06:00" });
  expect(await t.nextMail()).toContain("Check-out: Thu 4 Mar 19:00 → Fri 5 Mar 06:00");
});
