import ICAL from "ical.js";
import { randomUUID } from "node:crypto";
import { pino } from "pino";
import { expect, test } from "vitest";

import { createLog } from "../../platform/log";
import { ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { multiplyRows, planTour } from "../../testing/tours";

const logged = [];
const log = createLog("trace");
log[pino.symbols.streamSym] = { write: (line) => logged.push(line) };
const server = setUpServer({ loggerInstance: log });

async function linkOf(person) {
  const { url } = await ok(person.post("/me/calendar"));
  const path = url.replace(`${server.ctx.settings.publicUrl}/api/v1`, "");
  const text = async () => (await server.anonymous.get(path)).bytes.toString();
  async function events() {
    return new ICAL.Component(ICAL.parse(await text())).getAllSubcomponents("vevent").map((event) => {
      const values = event
        .getAllProperties()
        .map((property) => [property.name, String(property.getFirstValue())]);
      return Object.fromEntries(values);
    });
  }
  const titles = async () => (await events()).map(({ summary }) => summary).sort();
  return { path, text, events, titles, status: () => outcome(server.anonymous.get(path)) };
}

test("an event has the right instant at both ends, its address and a lasting id, and no notes, people or documents", async () => {
  const t = await planTour(server);
  const title = "인천 → LA; gate 3, \\ END:VEVENT 🎸 ".repeat(4).trim();
  const flight = await t.addEvent({
    type: "journey_flight",
    title,
    startLocal: "2027-03-14T20:00",
    // Los Angeles has moved its clocks that night.
    endLocal: "2027-03-14T15:00",
    endTimezone: "America/Los_Angeles",
    locationName: "Incheon",
    address: "272 Gonghang-ro\nJung-gu",
    destinationName: "LAX",
    notes: "Secret",
    contactName: "Secret",
    contactPhone: "+82 10 5555 0100",
    connectedUserIds: [t.owner.id],
  });
  await t.upload({ eventId: flight.id });
  const link = await linkOf(t.owner);
  const [first] = await link.events();
  expect(first).toMatchObject({
    summary: title,
    dtstart: "2027-03-14T11:00:00Z",
    dtend: "2027-03-14T22:00:00Z",
    location: "Incheon, 272 Gonghang-ro, Jung-gu",
    description: "Spring Tour\n20:00 KST → 15:00 PDT\nTo: LAX",
    status: "CONFIRMED",
  });
  expect(await link.text()).not.toMatch(/Secret|5555 ?0100|Mina|ticket\.pdf|ATTENDEE/);
  expect((await server.anonymous.get(link.path)).headers["content-type"]).toBe(
    "text/calendar; charset=utf-8",
  );

  server.clock.advance(1000);
  await ok(t.edit(t.owner, flight.id, { startLocal: "2027-03-14T21:00" }));
  const [second] = await link.events();
  expect(second).toMatchObject({ uid: first.uid, dtstart: "2027-03-14T12:00:00Z" });
  expect(Number(second.sequence)).toBeGreaterThan(Number(first.sequence));
});

test("each report on a flight makes a new version of it, and a delay moves it to its estimate", async () => {
  const t = await planTour(server);
  const { id } = await t.addEvent({ type: "journey_flight", title: "To Jeju", endLocal: "2027-03-05T09:00" });
  const link = await linkOf(t.owner);
  const versions = await link.events();
  for (const [status, estDeparture] of [["delayed", "2027-03-05T03:00:00Z"], ["cancelled"], ["unknown"]]) {
    server.clock.advance(1000);
    await ok(t.owner.put(`${t.path}/flights`, { eventId: id, status, estDeparture }));
    const [version] = await link.events();
    expect(Number(version.sequence)).toBeGreaterThan(Number(versions.at(-1).sequence));
    versions.push(version);
  }
  expect(versions.slice(1)).toMatchObject([
    { summary: "To Jeju (Delayed)", dtstart: "2027-03-05T03:00:00Z", dtend: "2027-03-05T04:00:00Z" },
    { summary: "To Jeju (Cancelled)", dtstart: "2027-03-04T23:00:00Z" },
    { summary: "To Jeju", dtstart: "2027-03-04T23:00:00Z" },
  ]);
});

test("cancelled and unconfirmed events say so in my language, and one without a time fills its day", async () => {
  const t = await planTour(server);
  await ok(t.owner.patch("/me", { locale: "ko" }));
  await t.addEvent({ title: "A", cancelled: true });
  await t.addEvent({ title: "B", unconfirmedFields: ["startLocal"] });
  await t.addEvent({ title: "C", date: "2027-03-06" });
  await t.addEvent({ title: "D", type: "journey_flight", flightNumber: "KE17" });
  await ok(
    t.owner.put(`${t.path}/flights`, { flightNumber: "KE17", date: "2027-03-05", status: "cancelled" }),
  );
  const events = await (await linkOf(t.owner)).events();
  expect(events.sort((a, b) => a.summary.localeCompare(b.summary))).toMatchObject([
    { summary: "A (취소됨)", status: "CANCELLED" },
    { summary: "B (미확정)", status: "TENTATIVE", description: expect.stringContaining("미확정: 시작") },
    { summary: "C (미확정)", dtstart: "2027-03-06", dtend: "2027-03-07" },
    { summary: "D (취소됨)", status: "CANCELLED" },
  ]);
});

test("the link has my events of all active tours, and follows my role and my removal at once", async () => {
  const t = await planTour(server);
  const joon = await t.join("member");
  const own = await planTour(server, joon);
  await own.addEvent({ title: "Own" });
  const everyones = await t.addEvent({ title: "Everyone" });
  await t.addEvent({ title: "Band", connectedUserIds: [joon.id] });
  await t.addEvent({ title: "Crew", connectedUserIds: [t.owner.id] });
  const link = await linkOf(joon);
  expect(await link.titles()).toEqual(["Band", "Everyone", "Own"]);

  await ok(joon.patch(own.path, { status: "archived" }));
  await ok(t.owner.patch(`${t.path}/members/${joon.id}`, { role: "promoter" }));
  expect(await link.titles()).toEqual([]);
  await ok(t.edit(t.owner, everyones.id, { connectedUserIds: [joon.id] }));
  expect(await link.titles()).toEqual(["Everyone"]);
  await ok(t.owner.delete(`${t.path}/members/${joon.id}`));
  expect(await link.titles()).toEqual([]);
});

test("a long tour arrives whole", async () => {
  const t = await planTour(server);
  await t.addEvent();
  await multiplyRows(server, "events", t.id, 60);
  const events = await (await linkOf(t.owner)).events();
  expect(new Set(events.map(({ uid }) => uid)).size).toBe(61);
});

test.each([
  ["a new link", (me) => me.post("/me/calendar"), true],
  ["turning it off", (me) => me.delete("/me/calendar"), false],
  ["signing out my other devices", (me) => me.delete("/auth/sessions"), false],
])("a link is off until I ask for it, and %s ends it", async (_, end, isOn) => {
  const me = await server.signIn();
  const hasLink = async () => (await ok(me.get("/me/calendar"))).createdAt !== null;
  expect(await hasLink()).toBe(false);
  const link = await linkOf(me);
  expect([await hasLink(), await link.status()]).toEqual([true, "200"]);
  await ok(end(me));
  expect([await hasLink(), await link.status()]).toEqual([isOn, "404 not_found"]);
});

test("the token is neither stored nor logged, opens no session, and goes with the account", async () => {
  const me = await server.signIn();
  const link = await linkOf(me);
  const token = link.path.split("/")[2];
  await link.text();
  await server.anonymous.get(`${link.path}/${randomUUID()}`);
  const { rows } = await server.ctx.db.$client.query("select * from calendar_links");
  expect(logged.join()).toContain("/calendars/:token/");
  expect(JSON.stringify([rows, logged])).not.toContain(token);
  expect(
    (await server.anonymous.send("GET", "/me", undefined, { authorization: `Bearer ${token}` })).status,
  ).toBe(401);
  await ok(me.delete("/me"));
  expect(await link.status()).toBe("404 not_found");
});
