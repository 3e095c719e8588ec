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

/** In version 1 the session was the whole value. */
const format = storedFormat<Secrets>(
  "session",
  z.object({
    session: connectionSchema.extend({ me: meSchema, endedToken: z.string().optional() }).nullable(),
    signOuts: z.array(connectionSchema),
  }),
  [(session) => ({ session, signOuts: [] })],
);

/** The keychain is for short texts, so it goes without the seen marks, which each tour's copy holds too. */
const shortened = (me: Me): Me => ({ ...me, user: { ...me.user, lastChangesSeenAt: {} } });

const encode = ({ session, signOuts }: Secrets) =>
  session || signOuts.length > 0
    ? format.encode({ session: session && { ...session, me: shortened(session.me) }, signOuts })
    : null;

const NONE: Secrets = { session: null, signOuts: [] };
const readText = ({ device }: Core) => device.secret.read().catch(logged("reading the session", null));

export const readSecrets = async (core: Core) => format.decode(await readText(core)) ?? NONE;

/** `change` gets what is stored at that moment, which another tab may have written. */
export function changeSecrets(core: Core, change: (stored: Secrets) => Partial<Secrets>): Promise<void> {
  const { secret, tabs } = core.device;
  return core.inTurn(async () => {
    const before = await readText(core);
    const stored = format.decode(before);
    const changes = change(stored ?? NONE);
    // The keychain may have failed just this once. Only signing in or out overwrites what could not be read.
    if (!stored && changes.session === undefined) return;
    const text = encode({ ...NONE, ...stored, ...changes });
    if (text && text === before) return;
    await (text ? secret.write(text) : secret.remove());
    tabs.announce();
  });
}
