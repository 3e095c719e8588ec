import { bytesOf, HEIC, pdfOfSize, pdfSaying } from "@lobbycall/domain/documents/testing/files";
import { createHash } from "node:crypto";
import { expect, onTestFinished, test, vi } from "vitest";

import { statusOf } from "./filesState";
import { memoryFileStore } from "./memoryFileStore";
import { nameFor } from "./offlineFile";
import { keepPagePictures } from "./pagePictures";
import { createSavedFiles } from "./savedFiles";
import { aForm, uploaded } from "../../../../server/features/documents/testing/uploads";
import { ok } from "../../../../server/testing/client";
import { setUpCrew } from "../../sync/testing/crew";
import { answering, noSignal, working } from "../../sync/testing/phone";

const { onTour, appOf, endSession } = setUpCrew();

const sha256 = async (bytes) => createHash("sha256").update(bytes).digest("hex");
const forDownloads = (network) => (request, send) =>
  request.url.endsWith("/file") ? network(request, send) : send();

function filesOn(app, fileStore = memoryFileStore()) {
  const files = createSavedFiles({ app: app.store, fileStore, sha256 });
  const stopUpkeep = files.start();
  onTestFinished(stopUpkeep);
  return {
    ...files,
    stopUpkeep,
    fileStore,
    copies: async () => (await fileStore.list()).filter(({ name }) => !name.endsWith(".name")),
    status: (document) => statusOf(files.getState(), document),
    bytes: async ({ id }) => (await files.readSaved(id))?.bytes,
    catchUp: () => app.refresh().then(files.keepUp),
  };
}

async function withTicket(fields = {}) {
  const { tour, app, mina } = await onTour();
  const ticket = await uploaded(tour, { bytes: pdfSaying("34A"), ...fields });
  await app.refresh();
  return { tour, app, mina, ticket, files: filesOn(app) };
}

test("a saved file opens after a restart with no signal, and one that was only opened does not", async () => {
  const { tour, app, ticket, files } = await withTicket();
  const voucher = await uploaded(tour);
  await files.save([ticket]);
  expect(await files.fetch(voucher)).toMatchObject({ sha256: voucher.sha256 });

  app.moveTo(noSignal);
  const later = filesOn(await app.relaunch(), files.fileStore);
  await later.catchUp();
  expect([await later.bytes(ticket), await later.bytes(voucher)]).toEqual([pdfSaying("34A"), undefined]);
  await expect(later.fetch(voucher)).rejects.toMatchObject({ code: "offline" });
});

test("the files go with their account even before the upkeep has started", async () => {
  const { app, ticket } = await withTicket();
  const fileStore = memoryFileStore();
  await createSavedFiles({ app: app.store, fileStore, sha256 }).save([ticket]);
  expect(await fileStore.list()).not.toEqual([]);

  await app.store.actions.signOut();
  expect(await fileStore.list()).toEqual([]);
});

test("saving shows its progress, and says Saved only at the end", async () => {
  const { ticket, files } = await withTicket({ bytes: pdfOfSize(1_000_000) });
  const seen = [];
  files.subscribe(({ attempts }) => seen.push(attempts[ticket.id]?.fraction ?? files.status(ticket)));
  await files.save([ticket]);
  expect(seen.some((fraction) => fraction > 0 && fraction < 1)).toBe(true);
  expect(seen.indexOf("saved")).toBe(seen.length - 1);
});

test("a HEIC is saved with its preview, and without it is not saved", async () => {
  const { app, ticket, files } = await withTicket({ bytes: HEIC });
  await files.save([ticket]);
  expect(await files.readSaved(ticket.id)).toMatchObject({ mimeType: "image/jpeg" });

  await files.fileStore.remove((await files.copies())[1].name);
  expect(await filesOn(app, files.fileStore).bytes(ticket)).toBeUndefined();
  expect(await files.copies()).toEqual([]);
});

test.each([
  ["that is dropped", noSignal],
  ["that is cut off", answering(200, pdfSaying("34A").slice(0, -2))],
  ["that a hotel's login page answers", answering(200, bytesOf("<html>Sign in</html>"))],
])("a download %s is not saved, and is tried again by itself", async (_, network) => {
  const { app, ticket, files } = await withTicket();
  app.moveTo(forDownloads(network));
  await files.save([ticket]);
  expect([files.status(ticket), await files.copies()]).toEqual(["failed", []]);

  app.moveTo(working);
  await files.catchUp();
  await expect.poll(() => files.status(ticket)).toBe("saved");
});

test("a download that keeps breaking off is tried three times, not for ever", async () => {
  const { app, ticket, files } = await withTicket();
  app.moveTo(forDownloads(noSignal));
  await files.save([ticket]);
  for (let round = 0; round < 5; round++) await files.keepUp();
  expect(app.requests.filter(({ url }) => url.endsWith("/file"))).toHaveLength(3);
});

test("a full device says so, and shows no false Saved", async () => {
  const { ticket, files } = await withTicket();
  vi.spyOn(files.fileStore, "write").mockRejectedValue(new Error("No space left on device"));
  await files.save([ticket]);
  expect(files.getState().attempts[ticket.id]).toMatchObject({ failure: { code: "device_full" } });
  expect(files.status(ticket)).toBe("failed");
});

test.each(["cancelled", "wiped"])("a save that is %s at the last moment leaves nothing", async (how) => {
  const { ticket, files } = await withTicket();
  const { write } = files.fileStore;
  files.fileStore.write = async (...file) => {
    if (!file[0].endsWith(".name")) await (how === "wiped" ? files.wipe(null) : files.cancel(ticket));
    await write(...file);
  };
  await files.save([ticket]).then(files.keepUp);
  expect([files.status(ticket), await files.fileStore.list()]).toEqual(["unsaved", []]);
});

test("a copy that was damaged on the device no longer counts as saved", async () => {
  const { ticket, files } = await withTicket();
  await files.save([ticket]);
  await files.fileStore.write(files.getState().files[ticket.id].localUri, pdfSaying("35A"));
  expect([await files.bytes(ticket), files.status(ticket)]).toEqual([undefined, "unsaved"]);
});

test("the copy of a replaced document is outdated, still opens, and is fetched again", async () => {
  const { tour, app, ticket, files } = await withTicket();
  await files.save([ticket]);
  // Its timer could use up the three tries before downloads work again.
  files.stopUpkeep();
  app.moveTo(forDownloads(noSignal));
  const { document } = await ok(
    tour.owner.put(`/documents/${ticket.id}/file`, aForm({ bytes: pdfSaying("12C") })),
  );
  await files.catchUp();
  expect([files.status(document), await files.bytes(document)]).toEqual(["outdated", pdfSaying("34A")]);

  app.moveTo(working);
  await files.catchUp();
  await expect.poll(() => files.bytes(document)).toEqual(pdfSaying("12C"));
  await expect
    .poll(async () => (await files.fileStore.list()).map(({ name }) => name.includes(document.sha256)))
    .toEqual([true, true]);
});

test.each([
  ["the document is deleted", ({ tour, ticket }) => tour.owner.delete(`/documents/${ticket.id}`)],
  [
    "I may no longer see it",
    ({ tour, mina }) => tour.owner.patch(`${tour.path}/members/${mina.id}`, { role: "promoter" }),
  ],
  ["I am taken off the tour", ({ tour, mina }) => tour.owner.delete(`${tour.path}/members/${mina.id}`)],
  ["the tour is deleted", ({ tour }) => tour.owner.delete(tour.path)],
  ["I sign out", ({ app }) => app.signOut()],
])("a saved copy goes by itself when %s", async (_, happen) => {
  const scene = await withTicket();
  await scene.files.save([scene.ticket]);
  expect(await scene.files.copies()).toHaveLength(1);
  await happen(scene).then(scene.app.refresh);
  await expect.poll(scene.files.fileStore.list).toEqual([]);
});

test("saved files outlast a session that expired, and never pass to another user", async () => {
  const { tour, app, ticket, files } = await withTicket();
  await files.save([ticket]);
  await endSession(app).then(files.catchUp);
  expect([app.state().session, await files.bytes(ticket)]).toEqual(["expired", pdfSaying("34A")]);

  await filesOn(await appOf(tour.owner), files.fileStore).keepUp();
  expect(await files.fileStore.list()).toEqual([]);
});

test("once asked to, it keeps my next three days saved, but not a copy that I removed", async () => {
  const { tour, app, ticket, files } = await withTicket({ date: "2027-03-03" });
  await uploaded(tour, { date: "2027-03-04" });
  await uploaded(tour, { date: "2027-03-02", forUserId: tour.owner.id });
  await files.catchUp();
  expect(files.getState().files).toEqual({});

  app.setPreference("keepNextDaysSaved", true);
  await files.keepUp();
  expect(Object.keys(files.getState().files)).toEqual([ticket.id]);
  await files.remove(ticket).then(files.keepUp);
  expect(files.getState().files).toEqual({});
});

test("a save goes on after the app was closed during it", async () => {
  const { app, ticket, files } = await withTicket();
  let left;
  app.moveTo(
    forDownloads(async (...request) => {
      const { list, read } = files.fileStore;
      left ??= await Promise.all((await list()).map(async ({ name }) => [name, await read(name)]));
      return noSignal(...request);
    }),
  );
  await files.save([ticket]);
  app.moveTo(working);
  const later = filesOn(await app.relaunch(), memoryFileStore(Object.fromEntries(left)));
  await later.catchUp();
  await expect.poll(() => later.status(ticket)).toBe("saved");
});

test("updating goes on after one update was stopped, and meanwhile the old copy has its own name", async () => {
  const { tour, app, ticket, files } = await withTicket({ fileName: "옛날 34A.pdf" });
  const replace = async (seat) =>
    (
      await ok(
        tour.owner.put(`/documents/${ticket.id}/file`, aForm({ fileName: seat, bytes: pdfSaying(seat) })),
      )
    ).document;
  await files.save([ticket]);
  app.moveTo(noSignal);
  files.cancel(await replace("12C"));
  app.moveTo(working);
  await files.catchUp();
  const meanwhile = await files.readSaved(ticket.id);

  await replace("1A");
  await files.catchUp();
  await expect.poll(() => files.bytes(ticket)).toEqual(pdfSaying("1A"));
  expect(meanwhile).toMatchObject({ fileName: "옛날 34A.pdf", sha256: ticket.sha256 });
});

test("a copy as release 1.0 saved it opens, and gets a picture of my page that follows my name and goes with the file", async () => {
  const { tour, app, mina, ticket } = await withTicket();
  const files = filesOn(app, memoryFileStore({ [nameFor(mina.id, ticket, 1)]: pdfSaying("34A") }));
  const pdf = {
    pageCount: 2,
    texts: ["HAN/JIWOO", "BAK/MINAH"],
    takePicture: async (page) => bytesOf(`page ${page}`),
  };
  onTestFinished(keepPagePictures(app.store, files, async (_, work) => work(pdf)));
  const pictures = async () => (await files.copies()).filter(({ name }) => name.endsWith(".png"));
  const pictureIn = (saved) => saved.getState().files[ticket.id]?.picture;
  expect(await files.readSaved(ticket.id)).toMatchObject({ bytes: pdfSaying("34A"), fileName: null });
  await expect.poll(() => pictureIn(files)).toMatchObject({ page: 1, certainty: "none" });

  await ok(tour.owner.patch(`${tour.path}/members/${mina.id}`, { ticketName: "BAK MINAH" })).then(
    app.refresh,
  );
  await expect.poll(() => pictureIn(files)).toMatchObject({ page: 2, pageCount: 2, certainty: "found" });
  const restarted = createSavedFiles({ app: app.store, fileStore: files.fileStore, sha256 });
  await restarted.keepUp();
  expect([pictureIn(restarted), (await pictures()).length]).toEqual([pictureIn(files), 1]);

  const { document } = await ok(
    tour.owner.put(`/documents/${ticket.id}/file`, aForm({ bytes: pdfSaying("12C") })),
  );
  await files.catchUp();
  await expect.poll(pictures).toMatchObject([{ name: expect.stringContaining(document.sha256) }]);
  await files.remove(document);
  expect(await files.fileStore.list()).toEqual([]);
});
