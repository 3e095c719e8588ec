import { LIMITS } from "@lobbycall/domain/limits";
import { expect, onTestFinished, test, vi } from "vitest";

import { theNightBefore } from "./testing/theNightBefore";
import { ok } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";

const server = setUpServer();

test("a moved pickup that I have not seen after 10 minutes is mailed once, and not to its author", async () => {
  const t = await theNightBefore(server);
  await t.change({ startLocal: "2027-03-05T07:30", notes: "Passports" });
  expect(await t.mailsAfter(9)).toEqual([]);
  const [mail] = await t.mailsAfter(1);
  expect(mail.subject).toBe("Schedule change: Hotel to arena");
  expect(mail.text).toContain(
    "Hotel to arena · Spring Tour\nFri 5 Mar 07:30 KST · Hotel lobby\nStart: 08:00 → 07:30\nChanged by Mina",
  );
  expect(await t.mailsAfter(10)).toEqual([mail]);
  expect(await t.mailsAfter(0, t.owner)).toEqual([]);
});

test("other urgent changes go in the same mail, in my language, each event as it stands now", async () => {
  const t = await theNightBefore(server);
  await ok(t.joon.patch("/me", { locale: "ko" }));
  await t.change({ startLocal: "2027-03-05T07:30" });
  await t.mailsAfter(8);
  await t.change({ startLocal: "2027-03-05T07:00" });
  await t.addEvent({ title: "사운드체크", date: "2027-03-05" });
  await t.mailsAfter(2);

  const mails = await t.mailsAfter(20);
  expect(mails.map(({ subject }) => subject)).toEqual(["일정 변경: Hotel to arena 외 1건"]);
  expect(mails[0].text).toContain("3월 5일 (금) 07:00 KST · Hotel lobby\n시작: 08:00 → 07:00");
  expect(mails[0].text).toContain("사운드체크 · Spring Tour\n3월 5일 (금) (미확정)\n일정이 추가됐어요.");
});

test.each([
  ["have seen it", (t) => t.joon.put(`${t.path}/changes/seen`, { changedAt: "2028-01-01T00:00:00Z" })],
  ["turned these mails off", (t) => t.joon.patch("/me", { urgentMailOn: false })],
  ["left the tour", (t) => t.joon.delete(`${t.path}/members/${t.joon.id}`)],
  ["became a promoter", (t) => t.owner.patch(`${t.path}/members/${t.joon.id}`, { role: "promoter" })],
])("nothing is mailed once I %s", async (_, act) => {
  const t = await theNightBefore(server);
  await t.change({ startLocal: "2027-03-05T07:30" });
  await ok(act(t));
  expect(await t.mailsAfter(10)).toEqual([]);
});

test("notes, someone else's event and an event next week are not urgent", async () => {
  const t = await theNightBefore(server);
  await t.change({ notes: "Passports" });
  await t.addEvent({ connectedUserIds: [t.owner.id] });
  await t.addEvent({ startLocal: "2027-03-12T08:00" });
  expect(await t.mailsAfter(10)).toEqual([]);
});

test.each([
  ["Start: Fri 5 Mar 08:00 → Fri 12 Mar 08:00", (t) => t.change({ startLocal: "2027-03-12T08:00" })],
  ["You are no longer on this.", (t) => t.change({ connectedUserIds: [t.owner.id] })],
  ["Removed from the schedule.", (t) => t.owner.delete(`${t.path}/legs/${t.legId}`)],
])("an event that leaves my next 24 hours is urgent too: %s", async (words, act) => {
  const t = await theNightBefore(server);
  await act(t);
  expect(await t.mailsAfter(10)).toMatchObject([{ text: expect.stringContaining(words) }]);
});

test("a delay from the operator's data is mailed with the new time in the flight's zone", async () => {
  const t = await theNightBefore(server);
  await t.change({ type: "journey_flight", flightNumber: "KE17" });
  const report = { flightNumber: "KE17", date: "2027-03-05", status: "scheduled" };
  await ok(server.admin.put("/admin/flights", report));
  expect(await t.mailsAfter(10)).toEqual([]);
  await ok(
    server.admin.put("/admin/flights", {
      ...report,
      status: "delayed",
      estDeparture: "2027-03-05T01:15:00Z",
    }),
  );
  expect((await t.mailsAfter(10))[0].text).toContain(
    "Status (check with the airline): On schedule → Delayed (10:15)",
  );
});

test("a promoter who is taken off an event is told so, and nothing of what it has become", async () => {
  const t = await theNightBefore(server, "promoter");
  await t.change({ address: "Not theirs yet" });
  expect(await t.mailsAfter(10)).toEqual([]);
  await t.change({ connectedUserIds: [t.joon.id] });
  expect((await t.mailsAfter(10))[0].text).toContain("You are now on this.");
  await t.change({ connectedUserIds: [], title: "Secret", address: "Secret" });
  const [, mail] = await t.mailsAfter(10);
  expect(mail.text).toContain("You are no longer on this.");
  expect(JSON.stringify(mail)).not.toContain("Secret");
});

test("a mail that the mail server did not take is tried again", async () => {
  const t = await theNightBefore(server);
  await t.change({ startLocal: "2027-03-05T07:30" });
  const outage = vi.spyOn(server.ctx.mailer, "send").mockRejectedValue(new Error("down"));
  expect(await t.mailsAfter(10)).toEqual([]);
  outage.mockRestore();
  expect(await t.mailsAfter(1)).toHaveLength(1);
});

test.each([false, true])(
  "a batch is one mail, whose reason a promoter gets only if told (%s)",
  async (tellPromoters) => {
    const t = await theNightBefore(server);
    const pia = await t.join("promoter");
    const show = await t.addEvent({ title: "Show", connectedUserIds: [pia.id] });
    await t.mailsAfter(10);
    const edits = [t.pickup, show].map(({ id }) => ({ kind: "event", id, set: { cancelled: true } }));
    await ok(t.owner.post(`${t.path}/edits`, { editId: "off", reason: "Typhoon", tellPromoters, edits }));

    const [, mail, ...others] = await t.mailsAfter(10);
    expect([mail.text.match(/Status: Going ahead → Cancelled\nReason: Typhoon/g).length, others]).toEqual([
      2,
      [],
    ]);
    const { text } = (await t.mailsAfter(0, pia)).at(-1);
    expect([text.includes("Cancelled"), text.includes("Typhoon")]).toEqual([true, tellPromoters]);
  },
);

test("a check-out without a time is mailed as its date", async () => {
  const t = await theNightBefore(server);
  await t.change({ type: "hotel_checkin", endLocal: "2027-03-07T23:59" });
  const [mail] = await t.mailsAfter(10);
  expect(mail.text).toContain("Check-out: – → Sun 7 Mar\n");
});

test.each([
  [1, true],
  [2, false],
])("a mail with room for %i of a save's two events says that there are more: %s", async (room, hasMore) => {
  const t = await theNightBefore(server);
  const limit = vi.spyOn(LIMITS, "urgentNoticesPerSave", "get").mockReturnValue(room as never);
  onTestFinished(() => limit.mockRestore());
  const edits = Object.entries({ Dinner: "18:00", Lunch: "12:00" }).map(([title, time]) => ({
    kind: "event",
    id: crypto.randomUUID(),
    set: { legId: t.legId, type: "call_time", title, startLocal: `2027-03-05T${time}` },
  }));
  await ok(t.owner.post(`${t.path}/edits`, { editId: "meals", edits }));
  const [{ text }] = await t.mailsAfter(10);
  const said = ["Lunch", "Dinner", "More has changed"].map((words) => text.includes(words));
  expect(said).toEqual([true, !hasMore, hasMore]);
});
