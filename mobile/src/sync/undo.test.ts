import { cancellationOf } from "@lobbycall/domain/changes/earlier";
import { groupIntoFeed } from "@lobbycall/domain/changes/feed";
import { gistOf } from "@lobbycall/domain/changes/gist";
import { oppositeOf } from "@lobbycall/domain/changes/opposite";
import { changePeople, confirmAll, reviseEach } from "@lobbycall/domain/editor/manyEvents";
import { withAutomaticFlags } from "@lobbycall/domain/edits/eventRules";
import { moveByTime, moveToAnotherDay } from "@lobbycall/domain/moves/move";
import { eventsWithLeg } from "@lobbycall/domain/offers/legEvents";
import { withProposals } from "@lobbycall/domain/offers/plannedSave";
import { HOUR, MINUTE, shiftDate } from "@lobbycall/domain/time/dates";
import fc from "fast-check";
import { expect, test } from "vitest";

import { setUpCrew } from "./testing/crew";
import { noSignal, working } from "./testing/phone";
import { undoFromFeed } from "./undoFromFeed";

const { onTour } = setUpCrew();

const later = (event) => moveByTime(event, 45 * MINUTE).set;

async function nightOnTour() {
  const scene = await onTour({ title: "Van", address: "31 Sowol-ro", lat: 37.5563, lng: 126.9775 });
  const { app, tour, mina, copyOn } = scene;
  const doubted = { address: "424 Olympic-ro", unconfirmedFields: ["startLocal", "address", "title"] };
  await tour.addEvent({
    title: "Show",
    startLocal: "2027-03-05T23:30",
    endLocal: "2027-03-06T01:00",
    ...doubted,
  });
  await tour.addEvent({
    title: "Bus",
    date: "2027-03-05",
    startLocal: "2027-03-06T01:30",
    connectedUserIds: [mina.id],
  });
  await tour.addEvent({ title: "Call", startLocal: "2027-03-06T05:30", lat: 35.1, lng: 129.04 });
  await tour.addEvent({ title: "Hotel", type: "hotel_checkin", date: "2027-03-04", startLocal: null });
  await app.refresh();

  /** Of the newest save, or of one so many before it. */
  function oppositeOfCard(index = 0) {
    const copy = copyOn(app);
    const item = groupIntoFeed(copy.changes)[index];
    const byId = new Map(copy.events.map((event) => [event.id, event]));
    const opposite = oppositeOf(item, [...copy.changes, ...copy.earlierChanges], { ...copy, byId });
    return { ...opposite, undo: undoFromFeed(item.head, opposite, app.newId) };
  }
  const saveToAll = (change) => app.save(tour.id, reviseEach(copyOn(app).events, change)).then(app.refresh);
  return { ...scene, oppositeOfCard, saveToAll };
}

/** A restored event has a new id, so events go by their titles. */
function plan({ legs, events }) {
  const fields = events.map(({ id, updatedAt, updatedBy, ...event }) => ({
    ...event,
    connectedUserIds: event.connectedUserIds.toSorted(),
  }));
  return { legs, events: fields.sort((a, b) => a.title.localeCompare(b.title)) };
}

const CHANGES = [
  later,
  (event) => moveByTime(event, 6 * HOUR).set,
  (event) => moveByTime(event, -2 * HOUR).set,
  (event) => moveToAnotherDay(event, 2).set,
  confirmAll,
  () => ({ cancelled: true }),
  () => ({ address: "1 Stadium Way", lat: null, lng: null, notes: "Side door" }),
  () => ({ address: "31 Sowol-ro, Seoul" }),
  () => ({ lat: 1.5, lng: -2 }),
  (event) => {
    const emptied = { startLocal: null, address: null };
    return { ...emptied, unconfirmedFields: withAutomaticFlags(event.unconfirmedFields, emptied) };
  },
  (event, { members }) => changePeople(event, { way: "takeOff", userIds: [members[1].userId] }, members),
  (event, { members }) => changePeople(event, { way: "only", userIds: [] }, members),
];

test.each(["the toast", "the feed's card"])(
  "an undo from %s gives back exactly the tour before, after any batch",
  async (from) => {
    const { app, tour, copyOn, oppositeOfCard } = await nightOnTour();
    const original = plan(await tour.read());

    function revisionsFor(batch, copy) {
      if (Array.isArray(batch)) {
        return copy.events.flatMap((event, index) => {
          const step = batch[index];
          if (step === "delete") return { kind: "event", id: event.id, delete: true };
          if (step === "copy") return { kind: "event", id: app.newId(), before: null, after: event };
          return reviseEach([event], () => step(event, copy));
        });
      }
      const [before] = copy.legs;
      const after = {
        ...before,
        startDate: shiftDate(before.startDate, batch),
        endDate: shiftDate(before.endDate, batch + 1),
      };
      const save = { copy, events: [], leg: { kind: "leg" as const, id: before.id, before, after } };
      return [save.leg, ...withProposals(save, eventsWithLeg(save).proposals).events];
    }

    const mixed = fc.array(fc.constantFrom<unknown>(...CHANGES, "delete", "copy"), {
      minLength: 5,
      maxLength: 5,
    });
    const batches = [
      ...CHANGES.map((change) => Array(5).fill(change)),
      -2,
      7,
      ...fc.sample(mixed, { seed: 45, numRuns: 12 }),
    ];
    for (const batch of batches) {
      const undo = await app.save(tour.id, revisionsFor(batch, copyOn(app)));
      await app.refresh();
      expect(plan(copyOn(app))).not.toEqual(original);
      await app.undo(from === "the toast" ? undo : oppositeOfCard().undo);
      await app.refresh();
      expect([plan(await tour.read()), app.state().outbox]).toEqual([original, []]);
    }
  },
);

test("an undo from the feed skips what has been moved since, and not what has only got a note", async () => {
  const { app, tour, pickup, copyOn, editOn, saveToAll, oppositeOfCard } = await nightOnTour();
  const idOf = (title) => copyOn(app).events.find((event) => event.title === title).id;
  await saveToAll(later);
  await editOn(app, { startLocal: "2027-03-05T09:00" }, pickup.id);
  await app.refresh();
  await tour.edit(tour.owner, idOf("Show"), { endLocal: "2027-03-06T02:00" });
  await tour.edit(tour.owner, idOf("Call"), { notes: "Bring passports" });
  await app.refresh();
  app.moveTo(noSignal);
  await tour.edit(tour.owner, idOf("Bus"), { notes: "The driver knows" });

  const { count, skipped, undo } = oppositeOfCard(3);
  expect([count, skipped.toSorted()]).toEqual([2, ["Show", "Van"]]);
  await app.undo(undo);
  expect(oppositeOfCard(3).count).toBe(0);
  app.moveTo(working);
  await app.refresh();
  expect(
    plan(await tour.read()).events.map(({ title, startLocal }) => [title, startLocal?.slice(11)]),
  ).toEqual([
    ["Bus", "01:30"],
    ["Call", "05:30"],
    ["Hotel", undefined],
    ["Show", "00:15"],
    ["Van", "09:00"],
  ]);
  expect([copyOn(app).events.filter(({ notes }) => notes).length, app.state().refused]).toEqual([2, []]);
});

test("an undo from the feed puts back a party with the events that followed it", async () => {
  const { app, tour, mina, pickup, copyOn, oppositeOfCard } = await nightOnTour();
  const id = app.newId();
  await app.save(tour.id, [{ kind: "party", id, before: null, after: { name: "Band", userIds: [mina.id] } }]);
  await app.refresh();
  await tour.edit(tour.owner, pickup.id, { partyIds: [id] });
  await app.refresh();
  const original = await tour.read();
  const [before] = copyOn(app).parties;
  await app.save(tour.id, [{ kind: "party", id, before, after: { ...before, userIds: [tour.owner.id] } }]);
  await app.refresh();
  await app.undo(oppositeOfCard().undo);
  await app.refresh();
  const read = await tour.read();
  expect([plan(read), read.parties]).toEqual([plan(original), original.parties]);
});

/** What a spreadsheet saves: a party, a new leg and a longer, renamed one, with a new event and one that changes legs. */
async function afterASheet() {
  const scene = await nightOnTour();
  const { app, tour, mina, eventOn, copyOn } = scene;
  const original = await tour.read();
  const [partyId, legId, showId] = [app.newId(), app.newId(), app.newId()];
  const [seoul] = copyOn(app).legs;
  const busan = { ...seoul, city: "Busan", startDate: "2027-03-20", endDate: "2027-03-21" };
  const inBusan = { ...eventOn(app), legId, date: "2027-03-20", startLocal: "2027-03-20T09:00" };
  const show = { ...inBusan, title: "Gig", partyIds: [partyId], connectedUserIds: [mina.id] };
  await app.save(tour.id, [
    { kind: "party", id: partyId, before: null, after: { name: "Horns", userIds: [mina.id] } },
    { kind: "leg", id: seoul.id, before: seoul, after: { ...seoul, city: "Goyang", endDate: "2027-03-19" } },
    { kind: "leg", id: legId, before: null, after: busan },
    ...reviseEach([eventOn(app)], () => inBusan),
    { kind: "event", id: showId, before: null, after: show },
  ]);
  await app.refresh();
  return { ...scene, original, partyId, legId };
}
const outline = ({ legs, parties, events }) =>
  [...legs, ...parties, ...events].map((one) => one.city ?? one.name ?? one.title).sort();

test("an undo from the feed takes back the legs and parties that the save added or changed", async () => {
  const { app, tour, original, oppositeOfCard } = await afterASheet();
  await app.undo(oppositeOfCard().undo).then(app.refresh);
  const read = await tour.read();
  expect([plan(read), read.parties, app.state().outbox]).toEqual([plan(original), [], []]);
});

test("an undo from the feed keeps a leg or party that has been used or edited since", async () => {
  const { app, tour, legId, addOn, copyOn, oppositeOfCard } = await afterASheet();
  const [party] = copyOn(app).parties;
  await app.save(tour.id, [
    { kind: "party", id: party.id, before: party, after: { ...party, name: "Brass" } },
  ]);
  await addOn(app, { title: "Radio", legId, date: "2027-03-21", startLocal: "2027-03-21T10:00" });
  await addOn(app, { title: "TV", date: "2027-03-19", startLocal: "2027-03-19T10:00" });
  await app.refresh();
  expect(oppositeOfCard(2)).toMatchObject({ count: 2, legsAndParties: { count: 0, skipped: 3 } });
  await app.undo(oppositeOfCard(2).undo).then(app.refresh);
  expect(outline(await tour.read()).join()).toBe("Brass,Bus,Busan,Call,Goyang,Hotel,Radio,Show,TV,Van");
});

test("an undo deletes no event along with its new leg, if its old leg has gone meanwhile", async () => {
  const { app, tour, oppositeOfCard } = await afterASheet();
  const { undo } = oppositeOfCard();
  await tour.owner.delete(`${tour.path}/legs/${tour.legId}`);
  await app.refresh();
  expect(oppositeOfCard(1)).toMatchObject({ count: 1, skipped: ["Van"] });
  await app.undo(undo).then(app.refresh);
  await app.undoRest(app.state().refused[0].id).then(app.refresh);
  expect(outline(await tour.read())).toEqual(["Busan", "Van"]);
});

test("a promoter gets nothing of the legs and parties that an entry keeps for an undo", async () => {
  const { app, tour, pickup, eventOn, copyOn } = await onTour();
  const promoter = await tour.join("promoter");
  await tour.edit(tour.owner, pickup.id, { connectedUserIds: [promoter.id] }).then(app.refresh);
  await app.save(tour.id, [
    { kind: "party", id: app.newId(), before: null, after: { name: "Guest stars", userIds: [] } },
    { kind: "leg", id: app.newId(), before: null, after: { ...copyOn(app).legs[0], city: "Daegu" } },
    ...reviseEach([eventOn(app)], later),
  ]);
  await app.refresh();
  expect(JSON.stringify((await tour.read()).changes)).toMatch(/Daegu.*Guest stars/);
  expect(JSON.stringify(await tour.read(promoter))).not.toMatch(/Daegu|Guest stars/);
});

test("erasing an address erases the pin that was kept for an undo, and closes that undo", async () => {
  const { app, tour, pickup, editOn, oppositeOfCard } = await nightOnTour();
  await editOn(app, { address: "1 Stadium Way", lat: null, lng: null });
  await app.refresh();
  expect(JSON.stringify(await tour.read())).toContain("37.5563");
  await tour.owner.delete(`${tour.path}/events/${pickup.id}/history?field=address`);
  await app.refresh();
  expect(JSON.stringify(await tour.read())).not.toContain("37.5563");
  expect(oppositeOfCard(1).count).toBe(0);
});

test("a rebooking reads as a move, and undoing it brings back the cancellation with its reason", async () => {
  const { app, tour, copyOn } = await onTour({ title: "Van" });
  const save = (change, terms?) => app.save(tour.id, reviseEach(copyOn(app).events, change), terms);
  await save(() => ({ cancelled: true }), { reason: "Fog" }).then(app.refresh);
  const undo = await save((event) => ({ ...later(event), cancelled: false }));
  await app.refresh();
  const [van] = copyOn(app).events;
  expect(gistOf(groupIntoFeed(copyOn(app).changes)[0], new Map([[van.id, van]]))).toMatchObject({
    kind: "moved",
    shift: 45 * MINUTE,
  });
  await app.undo(undo).then(app.refresh);
  expect(cancellationOf(copyOn(app), van.id).reason).toBe("Fog");
});
