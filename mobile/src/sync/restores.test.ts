import { lossesOf } from "@lobbycall/domain/rollback/losses";
import { HOUR } from "@lobbycall/domain/time/dates";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import { setUpCrew } from "./testing/crew";
import { isEdit, noSignal } from "./testing/phone";
import { listRestores } from "../../../server/platform/db/restores";
import { backUpRows } from "../../../server/testing/backUpRows";
import { ok } from "../../../server/testing/client";
import { planTour } from "../../../server/testing/tours";

const { server, appOf, signIn, onTour } = setUpCrew();

const EARLY = { startLocal: "2027-03-05T06:30" };

/** The server itself would list its restores only after a restart. */
async function toRestoredServer(request, send) {
  const response = await send();
  if (!request.url.endsWith("/server")) return response;
  return { ...response, data: { ...JSON.parse(response.data), restores: await listRestores(server.ctx.db) } };
}

test.each([
  ["lost it", true],
  ["has it", false],
])(
  "an edit that was answered just before the signal went stands once, if the restored server %s",
  async (_, isLost) => {
    const { app, editOn, eventOn, feed } = await onTour();
    const withoutIt = await backUpRows(server);
    app.phone.network = (request, send) => (isEdit(request) ? send() : noSignal(request, send));
    await editOn(app, EARLY);
    await app.until(({ outbox, online }) => outbox[0].status === "sent" && !online);
    const restore = isLost ? withoutIt : await backUpRows(server);
    await restore();

    app.phone.network = toRestoredServer;
    await app.until(({ outbox }) => outbox.length === 0);
    expect(eventOn(app)).toMatchObject(EARLY);
    expect(await feed()).toEqual([`Mina: 2027-03-05T08:00 → ${EARLY.startLocal}`]);
  },
);

test("an app that was updated since its last read lists what went back, and nothing that the older app left out", async () => {
  const { app, tour, pickup, copyOn } = await onTour({ carrier: "Seoul Vans" });
  await ok(tour.owner.put(`${tour.path}/parties/${randomUUID()}`, { editId: "band", set: { name: "Band" } }));
  const restore = await backUpRows(server);
  await ok(tour.edit(tour.owner, pickup.id, EARLY));
  await app.refresh();
  app.kill();
  // An app that knew neither an event's carrier nor parties.
  const { stored } = app.phone;
  const headKey = [...stored.keys()].find((key) => key.endsWith("/head"));
  const { vocabulary, ...head } = JSON.parse(stored.get(headKey)).value;
  head.pieces = head.pieces.filter(({ list }) => list !== "parties");
  for (const [key, text] of stored) stored.set(key, text.replace('"carrier":', '"unknown":'));
  stored.set(headKey, JSON.stringify({ version: 1, value: head }));
  await restore();

  const updated = await app.relaunch();
  await updated.refresh();
  const lists = Object.values(updated.state().rollbacks);
  expect(lists.flatMap((list) => lossesOf(list, copyOn(updated)))).toMatchObject([
    { held: EARLY, fields: ["startLocal"] },
  ]);
});

test.each(["tour", "account"])(
  "a phone that was away through two restores keeps its itinerary, when the first one took the %s",
  async (taken) => {
    const known = await server.signIn();
    const restore = await backUpRows(server);
    const tour = await planTour(server, taken === "tour" ? known : await server.signIn());
    await tour.addEvent(EARLY);
    const app = await appOf(tour.owner);
    app.moveTo(noSignal);
    await restore();
    server.clock.advance(HOUR);
    const restoreAgain = await backUpRows(server);
    await restoreAgain();

    app.moveTo(toRestoredServer);
    await app.refresh();
    await signIn(app, tour.owner);
    expect(app.state().rollbacks[tour.id]?.pairs.events).toMatchObject([{ held: EARLY }]);
  },
);
