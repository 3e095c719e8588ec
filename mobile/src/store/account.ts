import type { Core } from "./core";
import type { DeviceStorage } from "../device/deviceTypes";
import { folderOf } from "../sync/stored";

/** One user on one server: whatever the device holds belongs to exactly one. */
export type Owner = { serverUrl: string; userId: string };

/** The store's means, for one owner. Once closed, work that was still under way changes and stores nothing. */
export type Account = Core & Owner & { storage: DeviceStorage; close(): void };

const accountsOf = ({ device }: Core) => folderOf(device.storage, "accounts");
const nameOf = ({ serverUrl, userId }: Owner) => `${userId}@${encodeURIComponent(serverUrl)}`;

export function openAccount(core: Core, owner: Owner): Account {
  let isOpen = true;
  return {
    ...core,
    ...owner,
    storage: folderOf(accountsOf(core), nameOf(owner)),
    update: (patch) => (isOpen ? core.update(patch) : undefined),
    inTurn: (task) => core.inTurn(async () => (isOpen ? task() : undefined)),
    close() {
      isOpen = false;
    },
  };
}

export const holdsAccounts = async (core: Core) => (await accountsOf(core).keys()).length > 0;

/** Removes what the device holds of everyone but `except`. */
export async function wipeAccounts(core: Core, except?: Owner): Promise<void> {
  const accounts = accountsOf(core);
  const doomedKeys = async () =>
    (await accounts.keys()).filter((key) => !except || !key.startsWith(`${nameOf(except)}/`));
  if (except && (await doomedKeys()).length === 0) return;
  await core.listeners.wipe.tell(null);
  await core.inTurn(async () => accounts.remove(await doomedKeys()));
}

/** Gives what the device holds of one owner to another. It needs little room, and can go on after being cut short. */
export function handOverAccount(core: Core, from: Owner, to: Owner): Promise<void> {
  const [source, target] = [folderOf(accountsOf(core), nameOf(from)), folderOf(accountsOf(core), nameOf(to))];
  return core.inTurn(async () => {
    for (const key of await source.keys()) {
      const [text] = await source.read([key]);
      if (text) await target.write([[key, text]]);
      await source.remove([key]);
    }
  });
}
