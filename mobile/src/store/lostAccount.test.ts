import { pdfSaying } from "@lobbycall/domain/documents/testing/files";
import { lossesOf } from "@lobbycall/domain/rollback/losses";
import { HOUR } from "@lobbycall/domain/time/dates";
import { eq } from "drizzle-orm";
import { hash } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";

import { memoryFileStore } from "./files/memoryFileStore";
import { createSavedFiles } from "./files/savedFiles";
import { uploaded } from "../../../server/features/documents/testing/uploads";
import { users } from "../../../server/identity/tables";
import { ok } from "../../../server/testing/client";
import { tours } from "../../../server/tour/tables";
import { canBeSentAgain, revisionsMending } from "../sync/sendingAgain";
import { setUpCrew } from "../sync/testing/crew";
import { answering, noSignal } from "../sync/testing/phone";

const { server, appOf, signIn, onTour } = setUpCrew();

function passAnHour() {
  const time = new Date(server.clock.now() + HOUR / 2).toISOString();
  server.clock.advance(HOUR);
  return time;
}

/** The server itself would announce it only after a restart. */
async function reconnectAfterRestore(app, backupAt) {
  const info = {
    ...(await ok(server.anonymous.get("/server"))),
    restores: [{ backupAt, restoredAt: passAnHour() }],
  };
  app.moveTo((request, send) =>
    request.url.endsWith("/server") ? answering(200, info)(request, send) : send(),
  );
}

/** The phone of an owner whose account and tour a restore took, with a saved ticket and an unsent edit. */
async function afterLosingAccount() {
  const backupAt = passAnHour();
  const { tour, editOn, app: minas } = await onTour();
  minas.kill();
  const ticket = await uploaded(tour, { bytes: pdfSaying("34A") });
  const app = await appOf(tour.owner);
  const files = createSavedFiles({
    app: app.store,
    fileStore: memoryFileStore(),
    sha256: async (bytes) => hash("sha256", bytes),
  });
  onTestFinished(files.start());
  await files.save([ticket]);
  app.moveTo(noSignal);
  await editOn(app, { title: "Earlier van", connectedUserIds: [tour.owner.id] });

  const { db } = server.ctx;
  await db.delete(tours).where(eq(tours.id, tour.id));
  await db.delete(users).where(eq(users.id, tour.owner.id));
  await reconnectAfterRestore(app, backupAt);
  await app.until(({ session }) => session === "expired");
  const savedTicket = async () => (await files.keepUp(), (await files.readSaved(ticket.id))?.bytes);
  return { tour, app, savedTicket };
}

test("an owner whose account is newer than a restored backup signs in, and has the tour and its saved files still", async () => {
  const { tour, app, savedTicket } = await afterLosingAccount();
  await signIn(app, tour.owner);
  expect(await savedTicket()).toEqual(pdfSaying("34A"));

  const again = await app.relaunch();
  const rollback = again.state().rollbacks[tour.id];
  await again.createTour({
    id: tour.id,
    name: rollback.tour.name,
    defaultTimezone: rollback.tour.defaultTimezone,
  });
  const copy = again.state().copies[tour.id];
  await again.save(tour.id, revisionsMending(lossesOf(rollback).filter(canBeSentAgain), rollback, copy));
  await again.refresh();
  const { backend, me, rollbacks } = again.state();
  expect(me.user.id).not.toBe(tour.owner.id);
  expect((await backend.tours.read(tour.id, {})).events).toMatchObject([
    { title: "Earlier van", connectedUserIds: [me.user.id] },
  ]);
  expect(rollbacks[tour.id].pairs).toMatchObject({ events: [], documents: [{}] });
});

test("discarding the list takes its saved files along", async () => {
  const { tour, app, savedTicket } = await afterLosingAccount();
  await signIn(app, tour.owner);
  await app.dismissRollback(tour.id);
  expect(await savedTicket()).toBeUndefined();
});

test("someone else who signs in on that phone gets none of it", async () => {
  const { app, savedTicket } = await afterLosingAccount();
  await signIn(app, await server.signIn());
  expect([app.state().rollbacks, await savedTicket()]).toEqual([{}, undefined]);
  expect([...app.phone.stored.values()].join()).not.toContain("Earlier van");
});

test("someone who is removed again after a restore, and whose phone was away all along, keeps nothing of the tour", async () => {
  const { tour } = await onTour();
  const theo = await server.signIn("Theo");
  const { inviteCode } = await ok(
    tour.owner.post(`${tour.path}/invites`, { role: "member", email: theo.email }),
  );
  await ok(theo.post("/invites/accept", { inviteCode }));
  const backupAt = passAnHour();
  await tour.addEvent({ title: "Van to the new hotel" });
  const app = await appOf(theo);
  app.moveTo(noSignal);

  await ok(tour.owner.delete(`${tour.path}/members/${theo.id}`));
  await reconnectAfterRestore(app, backupAt);
  await app.refresh();
  expect([...app.phone.stored.values()].join()).not.toContain("Van to the new hotel");
  expect(app.state().preferences.lostTours).toMatchObject([{ id: tour.id }]);
});
