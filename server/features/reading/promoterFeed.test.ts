import { MINUTE } from "@lobbycall/domain/time/dates";
import { describe, expect, test } from "vitest";

import { ok } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { planTour } from "../../testing/tours";
import { urgentMailJob } from "../urgentMail/urgentMailJob";

const server = setUpServer();

/** The night before an 08:00 pickup, to which Pia, a promoter, is not connected yet. */
async function withPromoter() {
  server.clock.set("2027-03-04T23:10+09:00");
  const t = await planTour(server);
  const pia = await t.join("promoter", "Pia");
  const pickup = await t.addEvent({ title: "Van", locationName: "Hotel Namsan", address: "12 Toegye-ro" });
  const change = (set) => ok(t.edit(t.owner, pickup.id, set));
  async function feed() {
    const { changes, unseenChanges } = await t.read(pia);
    expect((await ok(pia.get(`${t.path}/changes`))).changes).toEqual(changes);
    return [
      unseenChanges,
      ...changes.map(({ field, oldValue, newValue }) => `${field} ${oldValue} ${newValue}`),
    ];
  }
  async function nextMail() {
    const first = server.mails.length;
    server.clock.advance(10 * MINUTE);
    await server.runJobs(urgentMailJob);
    return server.mails.slice(first).find(({ to }) => to === pia.email);
  }
  return {
    ...t,
    pia,
    pickup,
    change,
    feed,
    nextMail,
    connect: () => change({ connectedUserIds: [pia.id] }),
    takeOff: () => change({ connectedUserIds: [] }),
    delete: () => ok(t.owner.delete(`${t.path}/events/${pickup.id}`)),
  };
}

describe("a promoter's feed and badge", () => {
  test("say Added once when they are connected, and nothing of who else is", async () => {
    const t = await withPromoter();
    await t.change({ connectedUserIds: [t.pia.id], carrier: "Kim Bus" });
    await t.change({ connectedUserIds: [t.pia.id, t.owner.id] });
    expect(await t.feed()).toEqual([1, "event null Van"]);
  });

  test("say Removed when their event is deleted, and keep nothing else of it", async () => {
    const t = await withPromoter();
    await t.connect();
    await t.change({ notes: "Dock B" });
    await t.upload({ eventId: t.pickup.id });
    await t.delete();
    expect(await t.feed()).toEqual([1, "event Van null"]);
  });

  test("do not say Removed of an event that they travelled on as crew", async () => {
    const t = await withPromoter();
    const setRole = (role) => ok(t.owner.patch(`${t.path}/members/${t.pia.id}`, { role }));
    await setRole("member");
    await t.connect();
    await t.delete();
    await setRole("promoter");
    expect(await t.feed()).toEqual([0]);
  });

  test("name a file only while it is on their event", async () => {
    const t = await withPromoter();
    await t.connect();
    const path = `/documents/${(await t.upload({ eventId: t.pickup.id })).id}`;
    await ok(t.owner.patch(path, { eventId: null }));
    expect((await t.feed()).join()).not.toContain("ticket.pdf");
    const { cursor } = await t.read(t.pia);
    await ok(t.owner.patch(path, { eventId: t.pickup.id }));
    expect((await t.read(t.pia, cursor)).changes[0].newValue).toBe("ticket.pdf");
    await ok(t.owner.delete(path));
    expect(await t.feed()).toEqual([1, "event null Van"]);
  });
});

describe("a promoter's mail", () => {
  test.each(["takeOff", "delete"])("is not sent if %s follows their connection at once", async (end) => {
    const t = await withPromoter();
    await t.connect();
    await t[end]();
    expect(await t.nextMail()).toBeUndefined();
  });

  test.each([
    ["takeOff", "One of your events · Spring Tour\nYou are no longer on this."],
    ["delete", "Van · Spring Tour\nFri 5 Mar\n"],
  ])("tells of a later %s without the time or place", async (end, told) => {
    const t = await withPromoter();
    await t.connect();
    expect((await t.nextMail()).text).toContain("Hotel Namsan");
    await t.change({ startLocal: "2027-03-05T07:30" });
    await t[end]();
    const mail = await t.nextMail();
    expect(JSON.stringify(mail)).not.toMatch(/Namsan|Toegye|07:30|08:00/);
    expect(mail.text).toContain(told);
  });
});

test("a repeated batch does not show a promoter the values of an event that they have lost", async () => {
  const t = await withPromoter();
  await t.connect();
  const edits = [{ kind: "event", id: t.pickup.id, set: { address: "Gate 3" }, base: { address: null } }];
  const send = async () => JSON.stringify(await ok(t.pia.post(`${t.path}/edits`, { editId: "once", edits })));
  expect(await send()).toContain("Toegye");
  await t.takeOff();
  expect(await send()).not.toContain("Toegye");
});

test("an editId that a promoter uses again on another event shows nothing of the first", async () => {
  const t = await withPromoter();
  await t.connect();
  const show = await t.addEvent({ connectedUserIds: [t.pia.id] });
  const send = async ({ id }) =>
    JSON.stringify(
      await ok(t.edit(t.pia, id, { address: "Gate 3" }, { editId: "once", base: { address: null } })),
    );
  expect(await send(t.pickup)).toContain("Toegye");
  await t.takeOff();
  expect(await send(show)).not.toContain("Toegye");
});
