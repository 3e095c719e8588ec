import { expect, test } from "vitest";

import { comparable, setUpCrew } from "./testing/crew";
import { answering, isEdit, noSignal, working } from "./testing/phone";

const { server, onTour } = setUpCrew();

/** The real server, with each answer's values replaced by the name of their field. */
const speaking = (values: Record<string, unknown>) => async (_, send) => {
  const response = await send();
  const replace = (field, value) => (field in values ? values[field] : value);
  return { ...response, data: response.data && JSON.stringify(JSON.parse(response.data), replace) };
};

test("types, states, roles and entries of a later server show plainly, and an edit leaves them as they are", async () => {
  const { app, tour, pickup, copyOn, editOn } = await onTour();
  app.moveTo(
    speaking({
      ...Object.fromEntries(
        ["type", "eventType", "status", "role", "kind", "plan"].map((key) => [key, "later"]),
      ),
      field: "gate",
      unconfirmedFields: ["gate", "notes"],
      extracted: { gate: "12", seat: "3A" },
    }),
  );
  await tour.edit(tour.owner, pickup.id, { startLocal: "2027-03-05T07:30" });
  await Promise.all([tour.upload(), tour.join("promoter")]);
  await app.refresh();

  expect(app.state()).toMatchObject({ online: true, needsUpdate: false });
  expect(copyOn(app)).toMatchObject({
    tour: { role: "member", status: "active" },
    events: [{ type: "other", startLocal: "2027-03-05T07:30", unconfirmedFields: ["notes"] }],
    documents: [{ kind: "other", extracted: { seat: "3A" } }],
    unseenChanges: 2,
  });
  await editOn(app, { notes: "Side door" });
  await app.refresh();
  expect((await tour.read()).events).toMatchObject([{ type: "pickup", notes: "Side door" }]);
});

test.each([
  ["an event", { timezone: 9 }],
  ["the list of tours", { tours: "none" }],
  ["anything", { "": { later: true } }],
])("if %s cannot be read, the app asks for an update, keeps its copy and still sends", async (_, values) => {
  const { app, tour, mina, pickup, copyOn, eventOn, editOn, feed } = await onTour();
  app.moveTo((request, send) => (request.url === "/server" ? working : speaking(values))(request, send));
  await tour.edit(tour.owner, pickup.id, { locationName: "Lobby" });
  await app.until(({ needsUpdate }) => needsUpdate);
  for (const notes of ["A", "B"]) await editOn(app, { notes });
  await app.refresh();

  expect(await feed()).toEqual(["Marcus: null → Lobby", "Mina: null → A", "Mina: A → B"]);
  expect(app.state()).toMatchObject({ online: true, needsUpdate: true, queue: [], refused: [] });
  expect(eventOn(app).notes).toBe("B");

  app.moveTo(working);
  await app.refresh();
  expect(app.state()).toMatchObject({ needsUpdate: false, outbox: [] });
  expect(comparable(copyOn(app))).toEqual(comparable(await tour.read(mina)));
});

test("a conflict is told even if the rest of the answer cannot be read", async () => {
  const { app, tour, pickup, editOn } = await onTour();
  app.moveTo(noSignal);
  await editOn(app, { notes: "Mine" });
  server.clock.advance(1000);
  await tour.edit(tour.owner, pickup.id, { notes: "Theirs" });
  app.moveTo(speaking({ timezone: 9 }));
  await app.refresh();
  expect(app.state().conflicts).toMatchObject([{ conflict: { yours: "Mine", theirs: "Theirs" } }]);
});

test("an edit that a later server refuses for a reason of its own is set aside", async () => {
  const { app, editOn } = await onTour();
  const refusing = answering(409, { error: { code: "day_locked", message: "The day is locked." } });
  app.moveTo((request, send) => (isEdit(request) ? refusing : working)(request, send));
  await editOn(app, { notes: "Side door" });
  await app.refresh();
  expect(app.state()).toMatchObject({ online: true, queue: [], refused: [{ reason: "invalid" }] });
});

test("what an earlier app left out of its copy is empty offline, and is fetched once there is signal", async () => {
  const { app, tour, mina, copyOn, eventOn } = await onTour({ carrier: "Seoul Vans" });
  await tour.upload();
  await app.refresh();
  app.kill();
  // An app that knew neither an event's carrier nor documents.
  const { stored } = app.phone;
  const headKey = [...stored.keys()].find((key) => key.endsWith("/head"));
  const { vocabulary, ...head } = JSON.parse(stored.get(headKey)).value;
  head.pieces = head.pieces.filter(({ list }) => list !== "documents");
  for (const piece of head.pieces) {
    const key = headKey.replace(/head$/, piece.key);
    stored.set(key, stored.get(key).replace('"carrier":"Seoul Vans",', ""));
    piece.length = stored.get(key).length;
  }
  stored.set(headKey, JSON.stringify({ version: 1, value: head }));

  app.phone.network = noSignal;
  const upgraded = await (await app.relaunch()).relaunch();
  expect([eventOn(upgraded).carrier, copyOn(upgraded).documents]).toEqual([null, []]);
  upgraded.moveTo(working);
  await upgraded.refresh();

  const again = await upgraded.relaunch();
  expect(comparable(copyOn(again))).toEqual(comparable(await tour.read(mina)));
  await again.refresh();
  expect(again.requests.filter(({ url, params }) => url === tour.path && !params.since)).toEqual([]);
});

test("an edit that a later app queued is told of, and stays until it is discarded", async () => {
  const { app, editOn } = await onTour();
  app.moveTo(noSignal);
  await editOn(app, { notes: "Side door" });
  const { stored } = app.phone;
  const key = [...stored.keys()].find((one) => one.includes("/outbox/"));
  stored.set(key, JSON.stringify({ ...JSON.parse(stored.get(key)), version: 99 }));

  const again = await app.relaunch();
  again.moveTo(working);
  await again.refresh();
  expect([again.state().unreadableEdits.length, stored.has(key)]).toEqual([1, true]);
  await again.discardUnreadableEdits();
  expect([again.state().unreadableEdits.length, stored.has(key)]).toEqual([0, false]);
});
