import type { Core } from "./core";
import type { SessionKeeper } from "./session";
import { logged } from "../device/errorLog";
import { inPieces } from "../sync/inPieces";
import { folderOf } from "../sync/stored";
import type { KeptReviews } from "../types/keptReviews";

export function createKeptReviews({ device, listeners }: Core, { open }: SessionKeeper): KeptReviews {
  async function inTurn(task: (texts: ReturnType<typeof inPieces>) => Promise<void>): Promise<void> {
    const account = open.replica;
    if (!account) return;
    const [heads, pieces] = [folderOf(account.storage, "reviews"), folderOf(account.storage, "reviewPieces")];
    await account.inTurn(() => task(inPieces(heads, pieces, device.newId)));
  }

  const remove: KeptReviews["remove"] = (isMeant) =>
    inTurn(async (texts) => {
      const keys = (await texts.keys()).filter(isMeant);
      if (keys.length === 0) return;
      await texts.remove(keys);
      await texts.sweep();
    }).catch(logged("removing a review"));
  // Not awaited, so that wiping a tour does not wait for the storage.
  listeners.wipe.add((tourId) => void (tourId && remove((key) => key === `sheet/${tourId}`)));

  return {
    remove,
    write: (key, text) => inTurn((texts) => texts.write([[key, text]])),
    async read(key) {
      let found: (string | null)[] = [];
      await inTurn(async (texts) => void (found = await texts.read([key])));
      return found[0] ?? null;
    },
  };
}
