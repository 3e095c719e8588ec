import { restoreThatTook } from "@lobbycall/domain/rollback/rollback";

import type { Owner } from "./account";
import type { Core } from "./core";
import { readSecrets } from "./storedSession";
import type { Replica } from "../sync/exchange";

// An account that is newer than a restored backup is gone from the server, and signing in makes another.
// The device may then hold the only copy of that person's tours.

/** The account that this device holds, if a restore took it. */
export async function findLostAccount(
  core: Core,
): Promise<(Owner & { email: string; backupAt: string }) | null> {
  const { backend, connection } = core.getState();
  const { session } = await readSecrets(core);
  if (session?.serverUrl !== connection.serverUrl) return null;
  const { user } = session.me;
  const restore = restoreThatTook(await backend.server.info(), user.createdAt);
  if (!restore) return null;
  return { serverUrl: session.serverUrl, userId: user.id, email: user.email, backupAt: restore.backupAt };
}

/** Turns each tour, with its unsent edits, into the list of a tour that is missing from the server. */
export async function keepToursAsLost(
  { getState, rollbacks, copies }: Replica,
  backupAt: string,
): Promise<void> {
  for (const copy of Object.values(getState().copies)) await rollbacks.keep(copy, null, backupAt);
  await copies.setList([]);
}
