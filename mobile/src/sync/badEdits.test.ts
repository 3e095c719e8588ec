import { aLeg } from "@lobbycall/domain/testing/records";
import { expect, test } from "vitest";

import { setUpCrew } from "./testing/crew";
import { answering, isEdit, launch, losingReplies, noSignal, working } from "./testing/phone";

const { onTour } = setUpCrew();

const failing = (status, code) => answering(status, { error: { code, message: "" } });
const INTERNAL = failing(500, "internal");
const isPoisoned = ({ data }) => data?.includes("Poison");

/** Fails the chosen requests. Each failure wakes the app, so that no test sits through its pauses. */
function breakRequests(app, isChosen, network = INTERNAL) {
  app.moveTo((request, send) => {
    if (!isChosen(request)) return send();
    setTimeout(() => app.setVisible(false), 5);
    return network(request, send);
  });
}

const titles = (edits) => edits.map(({ change }) => change.subject.title);

test.each([
  ["our server fails", INTERNAL],
  ["a proxy balks", answering(403, "<html>Blocked</html>")],
])(
  "an edit at which %s is set aside with its dependants, the rest leave, and Retry sends it",
  async (_, network) => {
    const { app, tour, editOn, addOn, feed } = await onTour();
    app.moveTo(noSignal);
    const legId = app.newId();
    await app.save(tour.id, [{ kind: "leg", id: legId, before: null, after: aLeg({ city: "Poison" }) }]);
    await editOn(app, { notes: "Gate 3" }, await addOn(app, { legId, title: "Van" }));
    await editOn(app, { notes: "Side door" });
    breakRequests(app, isPoisoned, network);
    await app.until(({ queue }) => queue.length === 0);
    expect(await feed()).toEqual(["Mina: null → Side door"]);
    expect(app.requests.filter(isPoisoned).length).toBe(5);

    const again = await app.relaunch();
    expect(titles(again.state().refused)).toEqual(["Poison", "Van", "Van"]);
    again.moveTo(working);
    await again.retryEdit(again.state().refused[2].id);
    await again.refresh();
    expect(await feed()).toEqual(["Mina: null → Side door", "Mina: null → Van", "Mina: null → Gate 3"]);
    expect(again.state().outbox).toEqual([]);
  },
);

test("no edit overtakes a failed one of the same detail, and no leg is deleted with an event that should have left it", async () => {
  const { app, tour, editOn } = await onTour();
  const busan = await tour.addLeg({ city: "Busan" });
  await app.refresh();
  app.moveTo(noSignal);
  await editOn(app, { notes: "Poison", legId: busan.id });
  await editOn(app, { notes: "Side door" });
  await editOn(app, { carrier: "KTX" });
  await app.save(tour.id, [{ kind: "leg", id: tour.legId, delete: true }]);
  breakRequests(app, ({ data }) => data?.includes(busan.id));
  await app.until(({ queue }) => queue.length === 0);
  expect((await tour.read()).events).toMatchObject([{ notes: null, carrier: "KTX" }]);

  app.moveTo(working);
  await app.retryEdit(app.state().refused[0].id);
  await app.refresh();
  expect(await tour.read()).toMatchObject({
    legs: [busan],
    events: [{ notes: "Side door", legId: busan.id }],
  });
});

test.each([
  ["the database is down", isEdit, failing(503, "unavailable")],
  ["a gateway finds no server", isEdit, answering(502, "")],
  ["every request fails", () => true, INTERNAL],
])("while %s, an edit waits without end", async (_, isChosen, network) => {
  const { app, editOn, feed } = await onTour();
  app.requests.length = 0;
  breakRequests(app, isChosen, network);
  await editOn(app, { notes: "Side door" });
  await expect.poll(() => app.requests.filter(isChosen).length).toBeGreaterThan(15);
  expect(app.state()).toMatchObject({ online: false, queue: [{}], refused: [] });
  app.moveTo(working);
  await app.refresh();
  expect(await feed()).toEqual(["Mina: null → Side door"]);
});

test("a tour that the server fails to read holds up no edit", async () => {
  const { app, tour, pickup, editOn, feed } = await onTour();
  breakRequests(app, ({ method, url }) => method === "get" && url === tour.path);
  await tour.edit(tour.owner, pickup.id, { locationName: "Lobby" });
  await app.refresh();
  await editOn(app, { notes: "Side door" });
  await app.until(({ queue }) => queue.length === 0);
  expect(await feed()).toContain("Mina: null → Side door");
});

test("a discarded edit is neither shown nor sent, in any tab, and takes along only what is lost without it", async () => {
  const { app, copyOn, editOn, addOn, feed } = await onTour();
  app.moveTo(noSignal);
  await editOn(app, { notes: "Gate 3" }, await addOn(app, { title: "Van" }));
  for (const notes of ["A", "B"]) await editOn(app, { notes });
  const other = await launch(app.phone);
  const [added, , first] = app.state().queue;
  for (const { id } of [added, first]) await app.discardEdit(id);
  await other.until(({ queue }) => queue.length === 1);
  expect(copyOn(other).events).toMatchObject([{ notes: "B" }]);

  other.kill();
  const again = await app.relaunch();
  again.moveTo(working);
  await again.refresh();
  expect([await feed(), again.state().outbox]).toEqual([["Mina: null → B"], []]);
});

test("an edit that had reached the server before it was discarded shows as the crew see it", async () => {
  const { app, eventOn, editOn } = await onTour();
  app.phone.network = losingReplies;
  await editOn(app, { notes: "Side door" });
  await app.until(({ online }) => !online);
  await app.discardEdit(app.state().queue[0].id);
  await app.refresh();
  expect([eventOn(app).notes, app.state().outbox]).toEqual(["Side door", []]);
});
