import { type Me, meSchema } from "@lobbycall/domain/schemas/user";
import * as z from "zod";

import type { Core } from "./core";
import type { Connection } from "../../api/http";
import { logged } from "../device/errorLog";
import { storedFormat } from "../sync/stored";

/** A session that has ended has a null `token`. Its `endedToken` can still ask whether the account is there. */
export type StoredSession = Connection & { me: Me; endedToken?: string };

/** `signOuts` are the sessions that were left here, and that their servers have yet to end. */
type Secrets = { session: StoredSession | null; signOuts: Connection[] };

const connectionSchema = z.object({ serverUrl: z.string(), token: z.string().nullable() });

/**
 * A browser tab that still runs release 1.0 reads this too. Unless it finds version 1 with `serverUrl`, `me` and
 * `token`, it wipes the saved files. Given a token, it overwrites the stored tours with copies that lack
 * cancellations. So `token` is only read, and is written as null.
 */
const format = storedFormat(
  "session",
  z.object({
    serverUrl: z.string().optional(),
    me: meSchema.optional(),
    token: z.string().nullable(),
    liveToken: z.string().nullish(),
    endedToken: z.string().optional(),
    signOuts: z.array(connectionSchema).default([]),
  }),
);

/** The keychain is for short texts, so it goes without the seen marks, which each tour's copy holds too. */
export const shortened = (me: Me): Me => ({ ...me, user: { ...me.user, lastChangesSeenAt: {} } });

function encode({ session, signOuts }: Secrets): string | null {
  if (!session && signOuts.length === 0) return null;
  const ofSession = session && {
    serverUrl: session.serverUrl,
    me: shortened(session.me),
    liveToken: session.token,
    endedToken: session.endedToken,
  };
  return format.encode({ ...ofSession, token: null, signOuts });
}

/** `hasOldToken` is for a session as release 1.0 wrote it, with which a tab of that release still syncs. */
function decode(text: string | null): (Secrets & { hasOldToken: boolean }) | undefined {
  const stored = format.decode(text);
  if (!stored) return undefined;
  const { serverUrl, me, token, liveToken, endedToken, signOuts } = stored;
  const hasSession = me && serverUrl !== undefined;
  const session = hasSession ? { serverUrl, me, token: liveToken ?? token, endedToken } : null;
  return { session, signOuts, hasOldToken: token !== null };
}

const NONE = { session: null, signOuts: [], hasOldToken: false };
const readText = ({ device }: Core) => device.secret.read().catch(logged("reading the session", null));

export const readSecrets = async (core: Core) => decode(await readText(core)) ?? NONE;

/** `change` gets what is stored at that moment, which another tab may have written. */
export function changeSecrets(core: Core, change: (stored: Secrets) => Partial<Secrets>): Promise<void> {
  const { secret, tabs } = core.device;
  return core.inTurn(async () => {
    const before = await readText(core);
    const stored = decode(before);
    const changes = change(stored ?? NONE);
    // The keychain may have failed just this once. Only signing in or out overwrites what could not be read.
    if (!stored && changes.session === undefined) return;
    const text = encode({ ...NONE, ...stored, ...changes });
    if (text && text === before) return;
    await (text ? secret.write(text) : secret.remove());
    tabs.announce();
  });
}
