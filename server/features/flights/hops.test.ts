import { MINUTE } from "@lobbycall/domain/time/dates";
import { expect, test } from "vitest";

import { ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { planTour } from "../../testing/tours";
import { urgentMailJob } from "../urgentMail/urgentMailJob";

const server = setUpServer();
const date = "2027-03-05";
const instantAt = (time) => new Date(`${date}T${time}+09:00`).toISOString();
const delayedTo = (time) => ({ status: "delayed", estDeparture: instantAt(time) });

/** The operator's data is shared by all tours, so each test flies its own number. */
async function flying(flightNumber, times) {
  server.clock.set(instantAt("06:00"));
  const t = await planTour(server);
  const hops = [];
  const addHop = async (time) =>
    hops.push(await t.addEvent({ type: "journey_flight", flightNumber, startLocal: `${date}T${time}` }));
  for (const time of times) await addHop(time);
  const put = (by, path) => (news) => {
    server.clock.advance(MINUTE);
    return by.put(path, { flightNumber, date, ...news });
  };
  async function shown(field = "status") {
    const { events } = await t.read();
    return hops.map(({ id }) => events.find((event) => event.id === id).flightStatus?.[field] ?? null);
  }
  const [byEditor, byOperator] = [put(t.owner, `${t.path}/flights`), put(server.admin, "/admin/flights")];
  return { ...t, hops, addHop, shown, byEditor, byOperator };
}

test("a report is about one hop: every event with its number and planned start, also one added later", async () => {
  const t = await flying("KE11", ["08:00", "14:00", "14:00"]);
  await ok(t.byEditor({ ...delayedTo("16:00"), eventId: t.hops[1].id }));
  await t.addHop("14:00");
  expect(await t.shown()).toEqual([null, "delayed", "delayed", "delayed"]);

  const promoter = await t.join("promoter");
  await ok(t.edit(t.owner, t.hops[0].id, { connectedUserIds: [promoter.id] }));
  const askedBy = async (who) => (await ok(who.get(`/flights/KE11/${date}?tourId=${t.id}`))).flight.status;
  expect([await askedBy(t.owner), await askedBy(promoter)]).toEqual(["delayed", "unknown"]);
});

test("the operator can name a hop by its planned departure", async () => {
  const t = await flying("KE12", ["08:00", "14:00"]);
  await ok(t.byOperator({ status: "cancelled", plannedDeparture: `${date}T14:00:00+09:00` }));
  expect(await t.shown()).toEqual([null, "cancelled"]);
});

test("data that names no hop neither delays a later one to before its plan, nor lands it", async () => {
  const t = await flying("KE13", ["08:00", "14:00"]);
  await ok(t.byOperator(delayedTo("09:00")));
  expect(await t.shown()).toEqual(["delayed", null]);
  server.clock.set(instantAt("10:30"));
  for (const report of [t.byOperator, t.byEditor]) {
    await ok(report({ status: "landed" }));
    expect(await t.shown()).toEqual(["landed", null]);
  }
});

test.each([
  ["byOperator", "KE41"],
  ["byEditor", "KE42"],
])(
  "a report %s that names no hop goes by its time, and leaves the other hop as it was",
  async (by, number) => {
    const t = await flying(number, ["08:00", "10:00"]);
    const steps = [
      ["06:30", delayedTo("16:00"), [null, "delayed"]],
      ["06:40", { status: "unknown" }, [null, null]],
      ["07:00", { status: "delayed" }, ["delayed", null]],
      ["09:20", { status: "landed" }, ["landed", null]],
      ["09:30", delayedTo("12:00"), ["landed", "delayed"]],
      ["11:00", { status: "cancelled" }, ["landed", "cancelled"]],
    ];
    for (const [time, news, states] of steps) {
      server.clock.set(instantAt(time));
      await ok(t[by](news));
      expect([time, await t.shown()]).toEqual([time, states]);
    }
  },
);

test.each([
  ["on its event", "KE14", ["21:00"]],
  ["on the whole flight, as release 1.0 stored it", "KE15", []],
])(
  "a new start clears the tour's report %s, and the operator's data does not bring it back",
  async (_, number, times) => {
    const t = await flying(number, times);
    await ok(t.byOperator({ status: "scheduled" }));
    await ok(t.byEditor(delayedTo("23:30")));
    if (times.length === 0) await t.addHop("21:00");
    expect(await t.shown()).toEqual(["delayed"]);
    await ok(t.edit(t.owner, t.hops[0].id, { startLocal: `${date}T23:00` }));
    expect(await t.shown()).toEqual(["scheduled"]);
    await ok(t.byOperator({ status: "scheduled" }));
    expect(await t.shown()).toEqual(["scheduled"]);
  },
);

test("a delay before the plan is refused, and so is an event that is no flight of the tour", async () => {
  const t = await flying("KE16", ["21:00"]);
  const early = t.byEditor({ ...delayedTo("19:00"), eventId: t.hops[0].id });
  expect(await outcome(early)).toBe("400 estimate_before_start");
  const pickup = await t.addEvent({});
  expect(await outcome(t.byEditor({ status: "cancelled", eventId: pickup.id }))).toBe("400 unknown_event");
  expect(await t.shown()).toEqual([null]);
});

test.each([
  [null, ["cancelled", null]],
  ["CHARTER", ["cancelled", null]],
  ["KE705/JL5203", ["cancelled", "cancelled"]],
])("a planner can report on a flight whose number is %s", async (number, statuses) => {
  const t = await flying(number, ["21:00", "21:00"]);
  await ok(t.byEditor({ status: "cancelled", eventId: t.hops[0].id }));
  await ok(t.edit(t.owner, t.hops[0].id, { notes: "Rebooking" }));
  expect(await t.shown()).toEqual(statuses);
});

test.each([
  ["cancelled", "KE17", delayedTo("19:30"), "19:30"],
  ["departed", "KE18", delayedTo("19:30"), "17:55"],
  ["departed", "KE19", { status: "delayed" }, "17:55"],
])(
  "a late flight that is reported as %s at 17:55 keeps its last known time (%s)",
  async (status, number, delay, time) => {
    const t = await flying(number, ["17:00"]);
    await ok(t.byEditor(delay));
    server.clock.set(instantAt("17:54"));
    await ok(t.byEditor({ status }));
    await ok(t.byEditor({ status }));
    expect(await t.shown("estDeparture")).toEqual([instantAt(time)]);
  },
);

test("a flight that is cancelled after its planned time is mailed as urgent", async () => {
  const t = await flying("KE20", ["17:00"]);
  await ok(t.byEditor({ status: "delayed" }));
  const joon = await t.join("member", "Joon");
  server.clock.set(instantAt("17:45"));
  await ok(t.byEditor({ status: "cancelled" }));
  server.clock.advance(10 * MINUTE);
  await server.runJobs(urgentMailJob);
  expect(server.mails.findLast(({ to }) => to === joon.email)?.text).toContain("Delayed → Cancelled");
});
