import { MINUTE } from "@lobbycall/domain/time/dates";
import { expect, test } from "vitest";

import { setUpCrew } from "./testing/crew";
import { noSignal, working } from "./testing/phone";
import { ok } from "../../../server/testing/client";

const { server, onTour } = setUpCrew();

const storedOn = (app) => [...app.phone.stored.values()].join();
async function reconnect(app) {
  app.moveTo(working);
  await app.refresh();
}

test("someone who is removed keeps only what they typed, and one notice until they are back", async () => {
  const { tour, mina, app, editOn } = await onTour({ address: "12 Toegye-ro", notes: "Room 1204" });
  app.moveTo(noSignal);
  await editOn(app, { address: "Gate 3", notes: "Side door" });
  await ok(tour.owner.delete(`${tour.path}/members/${mina.id}`));
  await reconnect(app);
  expect(storedOn(app)).not.toMatch(/Toegye|Room 1204|Hotel to arena/);

  const again = await app.relaunch();
  await again.refresh();
  expect(again.state().refused).toMatchObject([
    { change: { set: { address: "Gate 3", notes: "Side door" } } },
  ]);
  expect(again.state().preferences.lostTours).toEqual([{ id: tour.id, name: "Spring Tour" }]);
  await again.joinTour(await tour.invite("member"));
  expect(again.state().preferences.lostTours).toEqual([]);
  await again.leaveTour(tour.id);
  expect(again.state().preferences.lostTours).toEqual([]);
});

test("an erased value goes from a device's history and from its conflict notice", async () => {
  const { tour, pickup, app, editOn } = await onTour();
  app.moveTo(noSignal);
  await ok(tour.edit(tour.owner, pickup.id, { notes: "Passport M1234" }));
  server.clock.advance(MINUTE);
  await editOn(app, { notes: "Side door" });
  await reconnect(app);
  expect(app.state().conflicts).toMatchObject([{ conflict: { theirs: "Passport M1234" } }]);

  await ok(tour.owner.delete(`${tour.path}/events/${pickup.id}/history?field=notes`));
  await app.refresh();
  expect(storedOn(app)).not.toContain("M1234");
});

test("erasing costs nobody a text of theirs that lost to the erased value", async () => {
  const { tour, pickup, app, editOn } = await onTour();
  app.moveTo(noSignal);
  await editOn(app, { notes: "Side door" });
  server.clock.advance(MINUTE);
  await ok(tour.edit(tour.owner, pickup.id, { notes: "Passport M1234" }));
  await reconnect(app);

  await ok(tour.edit(tour.owner, pickup.id, { notes: "Bring passports" }));
  await ok(tour.owner.delete(`${tour.path}/events/${pickup.id}/history?field=notes`));
  await app.refresh();
  expect(storedOn(app)).not.toContain("M1234");
  expect(app.state().conflicts).toMatchObject([
    { conflict: { yours: "Side door", theirs: "Bring passports" } },
  ]);
});

test("someone who becomes a promoter keeps only what they typed of the events that are not theirs", async () => {
  const { tour, pickup, mina, app, editOn } = await onTour({ address: "12 Toegye-ro" });
  const makeHer = (role) => ok(tour.owner.patch(`${tour.path}/members/${mina.id}`, { role }));
  app.moveTo(noSignal);
  await ok(tour.edit(tour.owner, pickup.id, { notes: "Room 1204" }));
  server.clock.advance(MINUTE);
  await editOn(app, { notes: "Side door" });
  await reconnect(app);
  app.moveTo(noSignal);
  await editOn(app, { address: "Gate 3" });
  await makeHer("member");
  await reconnect(app);
  expect(app.state()).toMatchObject({ conflicts: [{}], refused: [{ reason: "forbidden" }] });

  await makeHer("promoter");
  await app.refresh();
  expect(storedOn(app)).not.toMatch(/Toegye|Room 1204|Hotel to arena/);
  expect(app.state().refused).toMatchObject([{ change: { set: { address: "Gate 3" } } }]);
});

test("a text that lost a conflict stays under Not saved when its event is not its author's to see any more", async () => {
  const { tour, pickup, mina, app, editOn } = await onTour();
  app.moveTo(noSignal);
  await editOn(app, { notes: "Side door", carrier: "Kim Bus" });
  server.clock.advance(MINUTE);
  await ok(tour.edit(tour.owner, pickup.id, { notes: "Room 1204" }));
  await reconnect(app);

  await ok(tour.owner.patch(`${tour.path}/members/${mina.id}`, { role: "promoter" }));
  await app.refresh();
  expect(storedOn(app)).not.toContain("Room 1204");
  expect(app.state().refused.map(({ change }) => change.set)).toEqual([{ notes: "Side door" }]);
});
