import { lossesOf, stateOf } from "@lobbycall/domain/rollback/losses";
import assert from "node:assert/strict";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { checkFiles, type Fault, type SmallTour, smallTour } from "./fault";
import { startPhone } from "./phone";
import { canBeSentAgain, revisionsMending } from "../../mobile/src/sync/sendingAgain";
import { callsOnTour } from "../enterTour";
import { scratchFolder } from "../processes";
import { runCommand, startReleasedServer } from "../releasedServer";
import { preparedDataFolder } from "../serverProcess";

/** Uploads one document after another, and deletes the one before. Resolves to how many there were. */
async function churnUntil(isDone: () => boolean, tour: SmallTour): Promise<number> {
  let [last, count] = [await tour.uploadOne(), 1];
  for (; !isDone(); count++) {
    const next = await tour.uploadOne();
    await tour.owner.api.delete(`/documents/${last.id}`);
    last = await sleep(200, next);
  }
  return count;
}

export const restoredBackup: Fault = {
  name: "restored-backup",
  needs: [],
  async run() {
    const old = await startReleasedServer({}, ["--liftoff-only"]);
    const [mina, theo] = [await old.signUp("Mina"), await old.signUp("Theo")];
    const [tour, busy] = [await smallTour(mina), await smallTour(theo)];
    await tour.addMember(theo, "editor");
    const call = await tour.saveOne();
    const calendar = await mina.api.post<{ url: string }>("/me/calendar");
    const phone = await startPhone(old.url);
    await phone.signIn(mina.email, old.inbox);

    const file = path.join(scratchFolder(), "tours.tar.gz");
    let isBackedUp = false;
    const [uploads] = await Promise.all([
      churnUntil(() => isBackedUp, busy),
      runCommand(["backup", file], { DATA_DIR: old.dataDir }).finally(() => (isBackedUp = true)),
    ]);
    await tour.editEvent(call.id, { startLocal: "2027-03-05T06:30" });
    const added = await tour.saveOne();
    await mina.api.delete(`${tour.path}/members/${theo.id}`);
    const later = await smallTour(mina);
    await phone.refresh();
    await old.close();

    const settings = { DATA_DIR: await preparedDataFolder(), PORT: new URL(old.url).port };
    const printed = await runCommand(["restore", file, "--end-sessions"], settings);
    const server = await startReleasedServer(settings, ["--liftoff-only"]);
    assert.equal((await fetch(calendar.url)).status, 404);
    await phone.until("was signed out", ({ session }) => session === "expired");
    await phone.signIn(mina.email, server.inbox);
    await phone.refresh();

    const { rollbacks, copies, preferences } = phone.state();
    const [rollback, copy] = [rollbacks[tour.id], copies[tour.id]];
    assert.ok(
      rollback && copy && printed.includes(rollback.backupAt),
      "The phone was not told the backup's time.",
    );
    assert.ok(
      rollbacks[later.id] && preferences.lostTours.length === 0,
      "A later tour went without the reason.",
    );
    const losses = lossesOf(rollback, copy);
    assert.deepEqual(Object.fromEntries(losses.map((loss) => [loss.id, stateOf(loss)])), {
      [theo.id]: "back",
      [call.id]: "changed",
      [added.id]: "missing",
    });

    await phone.save(tour.id, revisionsMending(losses.filter(canBeSentAgain), rollback, copy));
    await phone.state().backend.members.remove(tour.id, theo.id);
    await phone.until("was put right", (state) => !state.rollbacks[tour.id]);
    const [first, second] = phone.state().copies[tour.id]?.changes ?? [];
    assert.ok(first && first.changedAt === second?.changedAt, "They were not sent as one batch.");

    const owner = await server.signUp(theo.name, { email: theo.email });
    await checkFiles(server, { ...callsOnTour(owner, busy.id), owner });
    phone.stop();
    await server.close();
    return (
      `a backup during ${uploads} uploads and deletions fails none, and has each document's file; after the restore ` +
      "a phone lists the moved call, the added event and the removed editor, and one batch puts the events right"
    );
  },
};
