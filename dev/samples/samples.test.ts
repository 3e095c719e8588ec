import { DAY } from "@lobbycall/domain/time/dates";
import axios from "axios";
import { cpSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { extract } from "tar";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";

import { sha256 } from "./samplePhone";
import { memoryFileStore } from "../../mobile/src/store/files/memoryFileStore";
import { createSavedFiles } from "../../mobile/src/store/files/savedFiles";
import { createHardware, launch, noSignal } from "../../mobile/src/sync/testing/phone";
import { restore } from "../../server/app/backup/restore";
import { readDataSettings } from "../../server/platform/settings";
import { ok } from "../../server/testing/client";
import { startTestServer } from "../../server/testing/testServer";
import { checkFiles } from "../faults/fault";
import { scratchFolder } from "../processes";
import { startServerProcess } from "../serverProcess";

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

function expectRecords(copy, records) {
  for (const kind of Object.keys(records)) expect(byId(copy[kind])).toMatchObject(byId(records[kind]));
}

function expectEdits(copy, { tour, edited, deleted }) {
  expect(copy.tour).toMatchObject(tour);
  expectRecords(copy, edited);
  expect(copy.events.filter(({ id }) => deleted.includes(id))).toEqual([]);
}

/** The phone knows its server by the port that it had when the sample was made. */
const leadingTo = (serverUrl) => (request, send) => {
  const { pathname, search } = new URL(axios.getUri(request));
  Object.assign(request, { baseURL: serverUrl, url: pathname + search, params: undefined });
  return send();
};

describe.each(readdirSync(import.meta.dirname).filter((name) => name.endsWith(".tar.br")))("%s", (sample) => {
  const folder = scratchFolder();
  const inSample = (name) => path.join(folder, name);
  const readJson = (name) => JSON.parse(readFileSync(inSample(name), "utf8"));
  beforeAll(() => extract({ file: path.join(import.meta.dirname, sample), cwd: folder }));

  describe.each([
    ["its data folder", (DATA_DIR) => cpSync(inSample("data"), DATA_DIR, { recursive: true })],
    ["its backup", (DATA_DIR) => restore(readDataSettings({ DATA_DIR }), inSample("backup.tar.gz"))],
  ])("%s", (_, fill) => {
    const [DATA_DIR, secondCopy] = [scratchFolder(), scratchFolder()];
    beforeAll(async () => {
      await fill(DATA_DIR);
      cpSync(DATA_DIR, secondCopy, { recursive: true });
    });

    test("opens whole in this release, and takes a new edit", async () => {
      const { name, email, tourPath, records } = readJson("expected.json");
      const server = await startServerProcess({ settings: { DATA_DIR } });
      onTestFinished(server.close);
      const owner = await server.signUp(name, { email });
      const read = () => owner.api.get(tourPath);

      const copy = await read();
      expectRecords(copy, records);
      await checkFiles(server, { owner, read });
      const saved = await owner.api.put(`${tourPath}/events/${copy.events[0].id}`, {
        editId: "later",
        set: { title: "Edited later" },
      });
      expect(saved).toMatchObject({ event: { title: "Edited later" }, conflicts: [] });
    });

    // A `database-` sample has no phone.
    if (!sample.startsWith("release-")) return;

    test("gets the queued edits of that release's phone, which opens whole with no signal", async () => {
      const { name, email, tourPath, records } = readJson("expected.json");
      const { storedAt, storage, secret, files, expected } = readJson("device.json");
      // By the real clock, the phone's session would one day have run out.
      const server = await startTestServer({ database: { dataDir: secondCopy, databaseUrl: null } });
      onTestFinished(server.stop);
      server.clock.set(new Date(storedAt + DAY).toISOString());

      const phone = {
        ...createHardware("", server.clock.now),
        stored: new Map(Object.entries(storage)),
        network: noSignal,
      };
      await phone.secret.write(secret);
      const fileStore = memoryFileStore();
      for (const [file, base64] of Object.entries(files))
        await fileStore.write(file, Buffer.from(base64, "base64"));
      const touched = [...expected.deleted, ...Object.keys(byId(Object.values(expected.edited).flat()))];
      const untouched = (kind) => records[kind].filter(({ id }) => !touched.includes(id));

      async function expectWhole(app) {
        expect(app.state()).toMatchObject({
          session: "signedIn",
          refused: [],
          conflicts: [],
          unreadableEdits: [],
        });
        const copy = app.state().copies[expected.tourId];
        expectEdits(copy, expected);
        expectRecords(copy, {
          legs: untouched("legs"),
          events: untouched("events"),
          documents: untouched("documents"),
        });
        const savedFiles = createSavedFiles({ app: app.store, fileStore, sha256 });
        await savedFiles.keepUp();
        expect(expected.saved).not.toEqual([]);
        for (const document of expected.saved)
          expect(await sha256((await savedFiles.readSaved(document.id)).bytes)).toBe(document.sha256);
      }

      const app = await launch(phone);
      expect(app.state().queue.map(({ id }) => id)).toEqual(expected.queue);
      await expectWhole(app);

      app.moveTo(leadingTo(await server.listen()));
      await app.refresh();
      expect(app.state()).toMatchObject({ online: true, queue: [] });
      await expectWhole(app);
      const onServer = await ok((await server.signIn(name, email)).get(tourPath));
      expectEdits(onServer, expected);
      expect(onServer.changes.map(({ reason }) => reason)).toEqual(expect.arrayContaining(expected.reasons));

      app.moveTo(noSignal);
      await expectWhole(await app.relaunch());
    });
  });
});
