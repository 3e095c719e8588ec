import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { extract } from "tar";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";

import { restore } from "../../server/app/backup/restore";
import { readDataSettings } from "../../server/platform/settings";
import { checkFiles } from "../faults/fault";
import { scratchFolder } from "../processes";
import { startServerProcess } from "../serverProcess";

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

describe.each(readdirSync(import.meta.dirname).filter((name) => name.endsWith(".tar.br")))("%s", (sample) => {
  const folder = scratchFolder();
  beforeAll(() => extract({ file: path.join(import.meta.dirname, sample), cwd: folder }));

  async function expectTheTourIn(DATA_DIR) {
    const { name, email, tourPath, records } = JSON.parse(
      readFileSync(path.join(folder, "expected.json"), "utf8"),
    );
    const server = await startServerProcess({ settings: { DATA_DIR } });
    onTestFinished(server.close);
    const owner = await server.signUp(name, { email });
    const read = () => owner.api.get(tourPath);

    const copy = await read();
    for (const kind of Object.keys(records)) expect(byId(copy[kind])).toMatchObject(byId(records[kind]));
    await checkFiles(server, { owner, read });
    const saved = await owner.api.put(`${tourPath}/events/${copy.events[0].id}`, {
      editId: "later",
      set: { title: "Edited later" },
    });
    expect(saved).toMatchObject({ event: { title: "Edited later" }, conflicts: [] });
  }

  test("this release opens that release's data folder", () => expectTheTourIn(path.join(folder, "data")));

  test("this release restores that release's backup", async () => {
    const DATA_DIR = scratchFolder();
    await restore(readDataSettings({ DATA_DIR }), path.join(folder, "backup.tar.gz"));
    await expectTheTourIn(DATA_DIR);
  });
});
