import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { withPresentPeople } from "./connections";
import { eventEditBetween } from "./editBetween";
import { editEvent, requireMayEditEvent } from "./editEvent";
import { timeProblem, withAutomaticFlags } from "./eventRules";
import { pick } from "./merge";
import { EVENT_FIELD_NAMES } from "../events/fields";
import { eventFieldsInput } from "../inputs/event";
import { anEvent, LEG_ID, TOUR_ID, uuid } from "../testing/records";

const NOW = Date.parse("2027-03-04T12:00:00Z");
const pickup = anEvent({ startLocal: "2027-03-05T08:00", endLocal: "2027-03-05T09:00", address: "Gate 1" });
const stored = (record = pickup) => ({ record, stamps: {} });

function save(current, name, set, { base = undefined, minutesAgo = 0 } = {}) {
  return editEvent({
    id: pickup.id,
    tourId: TOUR_ID,
    current,
    edit: { editId: name, ageMs: minutesAgo * 60_000, set, base },
    author: { userId: name, sessionId: name, name },
    arrivedAt: NOW,
    changedAt: new Date(NOW).toISOString(),
    legTimezone: "Asia/Seoul",
  });
}

const create = (set) => save(null, "Mina", { legId: LEG_ID, type: "show", title: "Show", ...set });
const entriesOf = ({ entries }) => entries.map((entry) => [entry.field, entry.oldValue, entry.newValue]);
const refusal = (code, field) => expect.objectContaining({ code, field });

describe("a new event", () => {
  it("takes its leg's zone and its start's date, and is one entry", () => {
    const created = create({ startLocal: "2027-03-05T20:00" });
    expect(created.record).toMatchObject({ date: "2027-03-05", timezone: "Asia/Seoul", notes: null });
    expect(entriesOf(created)).toEqual([["event", null, "Show"]]);
  });

  it("is unconfirmed where its start or address is empty, whatever was sent", () => {
    const { record } = create({ date: "2027-03-05", unconfirmedFields: [] });
    expect(record.unconfirmedFields).toEqual(["startLocal", "address"]);
  });

  it.each([
    [{}, "required", "date"],
    [{ startLocal: "2027-03-28T02:30", timezone: "Europe/Berlin" }, "skipped_time", "startLocal"],
    [{ startLocal: "2027-03-05T06:00", date: "2027-03-04" }, "date_mismatch", "date"],
    [{ startLocal: "2027-03-05T20:00", endLocal: "2027-03-05T19:59" }, "end_before_start", "endLocal"],
    [{ date: "2027-03-05", endLocal: "2027-03-04T11:00" }, "end_before_start", "endLocal"],
    [{ date: "2027-03-05", lat: 37.5 }, "invalid_position", "lat"],
    [{ date: "2027-03-05", destinationLat: 0, destinationLng: 0 }, "invalid_position", "destinationLat"],
  ])("is refused for %j", (set, code, field) => {
    expect(() => create(set)).toThrow(refusal(code, field));
  });

  it("may land at an earlier local time than it left, but not at an earlier instant", () => {
    const flight = { startLocal: "2027-04-10T17:00", endTimezone: "America/Los_Angeles" };
    expect(create({ ...flight, endLocal: "2027-04-10T11:30" }).changed).toBe(true);
    expect(() => create({ ...flight, endLocal: "2027-04-10T00:30" })).toThrow(
      refusal("end_before_start", "endLocal"),
    );
  });
});

describe("a save", () => {
  it("writes no entry and keeps the record when nothing changed", () => {
    const saved = save(stored(), "Mina", { address: "Gate 1" });
    expect(saved).toMatchObject({ changed: false, entries: [] });
    expect(saved.record).toBe(pickup);
  });

  it("writes no entry for the date that follows a start", () => {
    const saved = save(stored({ ...pickup, endLocal: null }), "Mina", { startLocal: "2027-03-06T08:00" });
    expect(saved.record.date).toBe("2027-03-06");
    expect(entriesOf(saved)).toEqual([["startLocal", "2027-03-05T08:00", "2027-03-06T08:00"]]);
  });

  it("keeps a bus call on the night before until it moves past 06:00", () => {
    const bus = stored(anEvent({ startLocal: "2027-03-06T01:30", date: "2027-03-05" }));
    expect(save(bus, "Mina", { startLocal: "2027-03-06T02:00" }).record.date).toBe("2027-03-05");
    expect(save(bus, "Mina", { startLocal: "2027-03-06T06:00" }).record.date).toBe("2027-03-06");
  });

  it("clears the old pin with a new address, and writes one entry for a pin alone", () => {
    const pinned = save(stored(), "Mina", { lat: 51.5, lng: 0 });
    expect(entriesOf(pinned)).toEqual([["pin", null, "51.5,0"]]);
    const moved = save(pinned, "Mina", { address: "Gate 3" });
    expect(moved.record).toMatchObject({ lat: null, lng: null });
    expect(entriesOf(moved)).toEqual([["address", "Gate 1", "Gate 3"]]);
  });

  it("clears the flag of a field that it fills, unless it sends the flag too", () => {
    const open = stored(anEvent({ startLocal: "2027-03-05T08:00" }));
    const filled = save(open, "Mina", { address: "Gate 3" });
    expect(filled.record.unconfirmedFields).toEqual([]);
    expect(entriesOf(filled)).toEqual([["address", null, "Gate 3"]]);
    const doubted = save(open, "Mina", { address: "Gate 3", unconfirmedFields: ["address"] });
    expect(doubted.record.unconfirmedFields).toEqual(["address"]);
    const confirmed = save(doubted, "Mina", { unconfirmedFields: [] });
    expect(entriesOf(confirmed)).toEqual([["unconfirmedFields", '["address"]', "[]"]]);
  });

  it("keeps a flight number in capitals, however it was typed", () => {
    expect(eventFieldsInput.shape.flightNumber.parse(" ke 017")).toBe("KE 017");
  });

  it("drops a flight's status when it gets another number or start", () => {
    const flightStatus = { flightNumber: "KE17", date: "2027-03-05", status: "cancelled" };
    const flight = stored({ ...pickup, type: "journey_flight", flightNumber: "KE17", flightStatus });
    expect(save(flight, "Mina", { flightNumber: "ke 017" }).record.flightStatus).toBe(flightStatus);
    expect(save(flight, "Mina", { flightNumber: "KE11" }).record.flightStatus).toBeNull();
    expect(save(flight, "Mina", { startLocal: "2027-03-05T07:10" }).record.flightStatus).toBeNull();
  });

  it("by a promoter may change times and places, but no title or people, and adds no event", () => {
    expect(() => requireMayEditEvent("promoter", false, ["startLocal", "address", "notes"])).not.toThrow();
    expect(() => requireMayEditEvent("promoter", false, ["notes", "title"])).toThrow(
      refusal("forbidden", "title"),
    );
    expect(() => requireMayEditEvent("promoter", true, ["notes"])).toThrow(refusal("forbidden", undefined));
    expect(() => requireMayEditEvent("member", false, ["notes"])).toThrow(refusal("forbidden", undefined));
  });
});

describe("two people's edits", () => {
  const theo = (set) => save(stored(), "Theo", set, { base: pickup, minutesAgo: 30 });
  const mina = (current, set, minutesAgo) => save(current, "Mina", set, { base: pickup, minutesAgo });

  it("go to the one made later, whose author hears of the value that they had not seen", () => {
    const first = theo({ startLocal: "2027-03-05T08:15", address: "Gate 3" });
    const saved = mina(first, { startLocal: "2027-03-05T07:30", notes: "Bring passports" }, 25);
    expect(saved.record).toMatchObject({
      startLocal: "2027-03-05T07:30",
      address: "Gate 3",
      notes: "Bring passports",
    });
    expect(saved.conflicts).toMatchObject([
      {
        field: "startLocal",
        kept: "yours",
        yours: "2027-03-05T07:30",
        theirs: "2027-03-05T08:15",
        changedByName: "Theo",
      },
    ]);
  });

  it("go against the one made earlier, even when the later changed nothing", () => {
    const saved = mina(theo({ address: "Gate 1" }), { address: "Gate 2" }, 90);
    expect(saved).toMatchObject({
      changed: false,
      conflicts: [{ field: "address", kept: "theirs", theirs: "Gate 1" }],
    });
  });

  it("raise no notice when both chose the same", () => {
    expect(mina(theo({ notes: "Early" }), { notes: "Early" }, 90).conflicts).toEqual([]);
  });

  it("never set a session against itself", () => {
    const saved = mina(mina(stored(), { notes: "First" }, 1), { notes: "Second" }, 5);
    expect(saved).toMatchObject({ record: { notes: "Second" }, conflicts: [] });
  });

  it("keep one's new start and the other's new end", () => {
    const saved = mina(theo({ endLocal: "2027-03-05T10:00" }), { startLocal: "2027-03-05T07:30" }, 90);
    expect(saved).toMatchObject({
      record: { startLocal: "2027-03-05T07:30", endLocal: "2027-03-05T10:00" },
      conflicts: [],
    });
  });

  it("take all five time fields from the later when the mix would end before it starts", () => {
    const saved = mina(theo({ endLocal: "2027-03-05T08:15" }), { startLocal: "2027-03-05T08:30" }, 5);
    expect(saved.record).toMatchObject({ startLocal: "2027-03-05T08:30", endLocal: "2027-03-05T09:00" });
    expect(saved.conflicts).toHaveLength(1);
  });

  it("take all five time fields from the later when either moved the event to another day", () => {
    const moved = theo({ startLocal: "2027-03-06T08:00", endLocal: "2027-03-06T09:00" });
    expect(mina(moved, { startLocal: "2027-03-05T07:30" }, 5).record).toMatchObject({
      date: "2027-03-05",
      startLocal: "2027-03-05T07:30",
      endLocal: "2027-03-05T09:00",
    });
    expect(mina(moved, { startLocal: "2027-03-05T07:30" }, 90).record).toBe(moved.record);
  });

  it("never pair one's address with the other's pin", () => {
    const saved = mina(theo({ address: "Gate 3" }), { lat: 37.5, lng: 127 }, 5);
    expect(saved.record).toMatchObject({ address: "Gate 1", lat: 37.5 });
    expect(saved.conflicts[0].theirFields).toEqual({
      address: "Gate 3",
      localAddress: null,
      lat: null,
      lng: null,
    });
  });

  it("merge flags and people element by element, without a notice", () => {
    const first = theo({ unconfirmedFields: ["endLocal"], connectedUserIds: [uuid(7)] });
    const saved = mina(first, { unconfirmedFields: ["address"], connectedUserIds: [uuid(8)] }, 90);
    expect(saved.record).toMatchObject({
      unconfirmedFields: ["endLocal", "address"],
      connectedUserIds: [uuid(7), uuid(8)],
    });
    expect(saved.conflicts).toEqual([]);
  });
});

describe("the people of a queued edit", () => {
  const people = [
    { userId: "sora", role: "member", status: "active", formerIds: ["invited-sora"] },
    { userId: "invited-sora", role: "member", status: "removed" },
    { userId: "left", role: "member", status: "removed" },
    { userId: "dana", role: "promoter", status: "removed" },
  ];
  const connect = (ids) => withPresentPeople({ editId: "e", set: { connectedUserIds: ids } }, people, []).set;

  it("follow someone who has joined since, keep crew who left, and drop a promoter who left", () => {
    expect(connect(["invited-sora", "left", "dana"])).toEqual({ connectedUserIds: ["sora", "left"] });
  });

  it("cannot be strangers", () => {
    expect(() => connect(["stranger"])).toThrow(refusal("unknown_member", "connectedUserIds"));
  });
});

describe("for any versions of an event", () => {
  const version = fc
    .record(
      {
        start: fc.constantFrom(
          { date: "2027-03-05", startLocal: null },
          { date: "2027-03-05", startLocal: "2027-03-05T08:30" },
          { date: "2027-03-05", startLocal: "2027-03-06T01:30" },
          { date: "2027-03-06", startLocal: "2027-03-06T02:00" },
          { date: "2027-03-04", startLocal: "2027-03-04T23:00" },
        ),
        endLocal: fc.constantFrom(null, "2027-03-05T08:15", "2027-03-06T14:00"),
        address: fc.constantFrom(null, "Gate 2", "Gate 3"),
        pin: fc.constantFrom({ lat: null, lng: null }, { lat: 1, lng: 2 }, { lat: 1, lng: 3 }),
        notes: fc.constantFrom(null, "Early"),
        unconfirmedFields: fc.subarray(["startLocal", "address", "notes"]),
        connectedUserIds: fc.subarray([uuid(7)]),
      },
      { requiredKeys: [] },
    )
    .map(({ start, pin, ...rest }) => ({ ...pickup, ...start, ...pin, ...rest }))
    .map((event) => ({ ...event, unconfirmedFields: withAutomaticFlags(event.unconfirmedFields, event) }))
    .filter((event) => !timeProblem(event));

  function apply(current, name, before, after, minutesAgo) {
    const { set, base } = eventEditBetween(before, after);
    return save(current, name, set, { base, minutesAgo });
  }

  it("the edit between two turns the first into exactly the second", () => {
    const property = fc.property(version, version, (before, after) => {
      const { record } = apply(stored(before), "Mina", before, after, 0);
      expect(pick(record, EVENT_FIELD_NAMES)).toEqual(pick(after, EVENT_FIELD_NAMES));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it("two edits give the same valid values in whichever order they arrive", () => {
    const values = EVENT_FIELD_NAMES.filter((field) => field !== "unconfirmedFields");
    const property = fc.property(version, version, (theirs, mine) => {
      const theo = (current) => apply(current, "Theo", pickup, theirs, 30);
      const mina = (current) => apply(current, "Mina", pickup, mine, 5);
      const { record } = mina(theo(stored()));
      expect(timeProblem(record)).toBeNull();
      expect(pick(theo(mina(stored())).record, values)).toEqual(pick(record, values));
    });
    fc.assert(property, { seed: 2, numRuns: 1000 });
  });
});
