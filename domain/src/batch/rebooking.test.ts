import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { editOf, holdTour } from "./testing/holdTour";
import { at, call, flight, pickup, PROMOTER } from "../day/testing/tours";
import { moveByTime } from "../moves/move";
import { aMember } from "../testing/records";
import { HOUR, MINUTE } from "../time/dates";

const NOW = at("5 19:00 Seoul");
const minute = (count) => NOW + count * MINUTE;
const cursorAt = (count) => new Date(minute(count)).toISOString();

const planned = [
  call("call", "5 20:10 Seoul"),
  pickup("van", "5 20:25 Seoul", "5 21:25 Seoul"),
  flight("flight", "5 23:20 Seoul", "5 17:20 LA", { flightNumber: "KE11" }),
];
const movedBy = (shift) => planned.map((event) => ({ ...event, ...moveByTime(event, shift).set }));
const onKe15 = (events) => events.map((one) => (one.flightNumber ? { ...one, flightNumber: "KE15" } : one));
const editsBetween = (before, after) => before.map((event, index) => editOf(event, after[index]));
const nudged = (event) => moveByTime(event, 10 * MINUTE).set;
const timesOf = (events) => events.map(({ date, startLocal, endLocal }) => [date, startLocal, endLocal]);

describe("the undo of a rebooking", () => {
  const rebooked = onKe15(movedBy(12 * HOUR));
  const back = editsBetween(rebooked, planned);
  const UNDO = { cursor: cursorAt(0), ifUnchanged: true, isUndo: true };
  function afterRebooking() {
    const tour = holdTour({ events: planned });
    tour.send("Mina", minute(0), editsBetween(planned, rebooked));
    return tour;
  }

  test("goes back whole beside others' edits, and not at all if they changed the move's times", () => {
    const change = fc.constantFrom("nothing", "notes", "address", "title", "times");
    const holds = (changes) => {
      const tour = afterRebooking();
      const edits = rebooked.flatMap((event, index) => {
        const field = changes[index];
        return field === "nothing"
          ? []
          : editOf(event, field === "times" ? nudged(event) : { [field]: "New" });
      });
      tour.send("Theo", minute(1), edits);
      const before = tour.events();
      const results = tour.send("Mina", minute(2), back, UNDO);

      const isHeld = changes.includes("times");
      const texts = (events) => events.map(({ notes, address, title }) => [notes, address, title]);
      expect(timesOf(tour.events())).toEqual(timesOf(isHeld ? before : planned));
      expect(texts(tour.events())).toEqual(texts(before));
      const others = isHeld ? "held_back" : "ok";
      expect(results).toEqual(changes.map((one) => (one === "times" ? "changed_since" : others)));
    };
    fc.assert(fc.property(fc.tuple(change, change, change), holds), { seed: 540, numRuns: 60 });
  });

  test("is held back if the flight has been deleted, and its rest can be sent alone", () => {
    const tour = afterRebooking();
    tour.send("Theo", minute(1), [{ kind: "event", id: planned[2].id, delete: true }]);
    expect(tour.send("Mina", minute(2), back, UNDO).slice(0, 2)).toEqual(["held_back", "held_back"]);
    expect(tour.send("Mina", minute(3), back.slice(0, 2), UNDO)).toEqual(["ok", "ok"]);
  });
});

describe("times that someone typed without having heard of a move", () => {
  /** Theo's edit is made ten minutes after Mina's. */
  function outcomeOf(moved, index, order) {
    const tour = holdTour({ events: planned });
    const saves = {
      Mina: { madeAt: -20, edits: editsBetween(planned, moved) },
      Theo: { madeAt: -10, edits: [editOf(planned[index], nudged(planned[index]))] },
    };
    const results = order.map((name, turn) => {
      const { madeAt, edits } = saves[name];
      return tour.send(name, minute(turn), edits, { cursor: cursorAt(-60), ageMs: (turn - madeAt) * MINUTE });
    });
    return { tour, notices: results.flat().filter((result) => result !== "ok") };
  }

  test.each([
    ["another flight the next day", onKe15(movedBy(12 * HOUR))],
    ["another flight an hour earlier", onKe15(movedBy(-HOUR))],
    ["the same flight the next day", movedBy(24 * HOUR)],
  ])("give way to a rebooking on %s, with a notice, whichever arrives first", (_, moved) => {
    for (const index of planned.keys())
      for (const [kept, ...order] of [
        ["theirs", "Mina", "Theo"],
        ["yours", "Theo", "Mina"],
      ]) {
        const { tour, notices } = outcomeOf(moved, index, order);
        expect([timesOf(tour.events()), notices]).toEqual([timesOf(moved), [kept]]);
      }
  });

  test("give way also after the new call was corrected, and win once their author has heard", () => {
    const { tour } = outcomeOf(movedBy(12 * HOUR), 0, ["Mina"]);
    const nudge = (name, turn, seen, readUpTo) =>
      tour.send(name, minute(turn), [editOf(seen, nudged(seen))], { cursor: cursorAt(readUpTo) });
    nudge("Mina", 1, tour.events()[0], 0);
    expect(nudge("Theo", 2, planned[0], -60)).toEqual(["theirs"]);
    expect(nudge("Theo", 3, tour.events()[0], 2)).toEqual(["ok"]);
    expect(tour.events()[0].startLocal).toBe("2027-03-06T08:30");
  });

  test("win as the later edit if the flight was only moved by an hour", () => {
    const { tour, notices } = outcomeOf(movedBy(HOUR), 0, ["Mina", "Theo"]);
    expect([tour.events()[0].startLocal, notices]).toEqual(["2027-03-05T20:20", ["yours"]]);
  });
});

describe("a rebooking that does not stand", () => {
  const UNHEARD = { cursor: cursorAt(-60), ageMs: 20 * MINUTE };
  const onKe17 = movedBy(10 * HOUR).with(2, { ...movedBy(10 * HOUR)[2], flightNumber: "KE17" });

  test("leaves the call and the van that were entered one by one for a later rebooking", () => {
    const tour = holdTour({ events: planned });
    for (const edit of editsBetween(planned, onKe17)) tour.send("Theo", minute(-10), [edit]);
    const results = tour.send("Mina", minute(0), editsBetween(planned, onKe15(movedBy(14 * HOUR))), UNHEARD);
    expect([timesOf(tour.events()), results]).toEqual([timesOf(onKe17), Array(3).fill("theirs")]);
  });

  test.each([
    ["Mina", "Theo"],
    ["Theo", "Mina"],
  ])("gives no other number the old flight's next departure, if %s's save comes before %s's", (...order) => {
    const tour = holdTour({ events: planned });
    const saves = { Mina: [onKe15(movedBy(12 * HOUR)), 20], Theo: [movedBy(24 * HOUR), 10] };
    order.forEach((name, turn) => {
      const [moved, age] = saves[name];
      tour.send(name, minute(turn), editsBetween(planned, moved), { ...UNHEARD, ageMs: age * MINUTE });
    });
    expect([timesOf(tour.events()), tour.events()[2].flightNumber]).toEqual([timesOf(saves.Mina[0]), "KE15"]);
  });

  test("tells a promoter nothing of a flight that is not theirs", () => {
    const van = { ...planned[1], connectedUserIds: [PROMOTER] };
    const members = [aMember({ userId: PROMOTER, role: "promoter" })];
    const answers = [HOUR, 12 * HOUR].map((shift) => {
      const tour = holdTour({ members, events: [van, planned[2]] });
      tour.send("Mina", minute(-10), [editOf(van, nudged(van))]);
      const guess = { kind: "event", id: planned[2].id, set: moveByTime(planned[2], shift).set };
      return tour.send(PROMOTER, minute(0), [guess, editOf(van, moveByTime(van, HOUR).set)], UNHEARD);
    });
    expect(answers).toEqual(Array(2).fill(["not_found", "theirs"]));
  });
});
