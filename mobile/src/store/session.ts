import { pick } from "@lobbycall/domain/edits/merge";
import type { RefusalCode } from "@lobbycall/domain/refusal";
import type { Me } from "@lobbycall/domain/schemas/user";
import pLimit from "p-limit";

import { handOverAccount, holdsAccounts, openAccount, type Owner, wipeAccounts } from "./account";
import { type Core, NOBODY } from "./core";
import { createPreferenceKeeper } from "./preferenceKeeper";
import { DEFAULT_PREFERENCES, DEVICE_PREFERENCES } from "./preferences";
import { createSignOutSender } from "./signOuts";
import { changeSecrets, readSecrets, shortened, type StoredSession } from "./storedSession";
import type { Connection } from "../../api/http";
import { logged } from "../device/errorLog";
import { createCopies } from "../sync/copies";
import type { Replica } from "../sync/exchange";
import { createOutbox } from "../sync/outbox";
import { keepIfEqual } from "../sync/records";
import { createRollbacks } from "../sync/rollbacks";
import { startSync, type Sync } from "../sync/syncLoop";

export function openReplica(core: Core, owner: Owner): Replica {
  const account = openAccount(core, owner);
  const outbox = createOutbox(account);
  const rollbacks = createRollbacks(account);
  return { ...account, outbox, rollbacks, copies: createCopies(account, outbox, rollbacks) };
}

export type SessionKeeper = ReturnType<typeof createSessionKeeper>;

/** Decides whose data the device holds, and runs the sync while their token lasts. */
export function createSessionKeeper(core: Core) {
  const { device, getState, update } = core;
  const open: { replica: Replica | null; sync: Sync | null } = { replica: null, sync: null };
  const preferences = createPreferenceKeeper(core, () => open.replica);
  const oneAtATime = pLimit(1);
  let isRunning = false;
  /** The token of the session on show, also once that has ended. */
  let latestToken: string | undefined;
  const sendSignOuts = createSignOutSender(core, () => isRunning);

  /** Amends the stored session, unless another tab has ended or replaced it. */
  function amendStored(token: string | null, changes: Partial<StoredSession>): void {
    const amended = changeSecrets(core, ({ session }) =>
      session?.token === token ? { session: { ...session, ...changes } } : {},
    );
    // If that fails, the server says the same again after the next launch.
    amended.catch(logged("storing the session"));
  }

  function stopSync(): void {
    open.sync?.stop();
    open.sync = null;
  }

  function backendFor(connection: Connection, signal?: AbortSignal) {
    function onUnauthorized(reason: RefusalCode): void {
      if (reason === "account_deleted" && connection.token === latestToken)
        return void end().catch(logged("wiping a deleted account"));
      if (getState().connection.token !== connection.token) return;
      stopSync();
      update({ session: "expired", online: false, ...connectedTo({ ...connection, token: null }) });
      amendStored(connection.token, { token: null, endedToken: latestToken });
    }
    return device.createBackend({ ...connection, signal, onUnauthorized });
  }

  function connectedTo({ serverUrl, token }: Connection) {
    const connection = keepIfEqual(getState().connection, { serverUrl, token });
    return connection === getState().connection ? {} : { connection, backend: backendFor(connection) };
  }

  function acceptMe(told: Me): void {
    // Shortened like the stored user, or the two would differ at every launch and redraw the screens.
    const me = shortened(told);
    if (open.replica?.userId !== me.user.id) return;
    preferences.hearLocale(me.user.locale);
    if (keepIfEqual(getState().me, me) === getState().me) return;
    update({ me });
    amendStored(getState().connection.token, { me });
  }

  function showSignedOut(): void {
    stopSync();
    open.replica?.close();
    open.replica = null;
    latestToken = undefined;
    const kept = pick(getState().preferences, DEVICE_PREFERENCES);
    const connection = { serverUrl: kept.serverUrl ?? device.defaultServerUrl, token: null };
    update({ ...NOBODY, ...connectedTo(connection), preferences: { ...DEFAULT_PREFERENCES, ...kept } });
  }

  async function enter({ serverUrl, token, me, endedToken }: StoredSession): Promise<void> {
    const owner = { serverUrl, userId: me.user.id };
    const isOpen = open.replica?.userId === owner.userId && open.replica.serverUrl === serverUrl;
    if (!isOpen) showSignedOut();
    latestToken = token ?? endedToken;
    const replica = (open.replica ??= openReplica(core, owner));

    // In one turn the parts are read side by side. Whichever cannot be read, the others still open.
    async function loadParts(): Promise<void> {
      await Promise.all([
        isOpen || replica.copies.loadActive().catch(logged("reading the stored tours")),
        preferences.loadUsers(replica).catch(logged("reading the preferences")),
        replica.outbox.load().catch(logged("reading the outbox")),
        replica.rollbacks.load().catch(logged("reading the rollbacks")),
      ]);
    }
    await replica.inTurn(loadParts).then(replica.outbox.followClock).catch(logged("reading the account"));
    if (!isOpen || token !== getState().connection.token) {
      stopSync();
      const session = token ? "signedIn" : "expired";
      update({
        hydrated: true,
        session,
        browsingSaved: false,
        online: !!token,
        me,
        ...connectedTo({ serverUrl, token }),
      });
    }

    open.sync?.wake();
    const connect = (signal: AbortSignal) => backendFor({ serverUrl, token }, signal);
    if (token && isRunning) open.sync ??= startSync(replica, { connect, acceptMe });
    if (!isOpen) await replica.copies.loadArchived();
  }

  /** What needs a server though no sync runs: the sign-outs, and whether an ended session's account is gone. */
  async function followUpEndedSessions(): Promise<void> {
    const { session, connection } = getState();
    const token = session === "expired" && latestToken;
    const asking = token ? backendFor({ ...connection, token }).me.read() : undefined;
    await Promise.all([sendSignOuts(), asking?.catch(logged("asking after the account"))]);
    // The answer may have started a wipe.
    await oneAtATime(() => {});
  }

  const forgetStored = (signOut?: Connection) =>
    changeSecrets(core, ({ signOuts }) => ({
      session: null,
      signOuts: signOut?.token ? [...signOuts, pick(signOut, ["serverUrl", "token"])] : signOuts,
    }));

  /**
   * Wipes the device, and has the server end `signOut` as soon as it can be told. The token goes last: a wipe
   * that is cut short leaves someone signed in, who will sign out again.
   */
  function end(signOut?: Connection): Promise<void> {
    const wiped = oneAtATime(() => {
      showSignedOut();
      preferences.forgetUsersLocale();
      return wipeAccounts(core).finally(() => forgetStored(signOut));
    });
    return wiped.finally(() => sendSignOuts(signOut));
  }

  /** iOS keeps a deleted app's keychain. A session with no language and no account stored beside it is left over. */
  async function isNewInstall(): Promise<boolean> {
    if (!device.secret.outlivesApp || getState().preferences.locale) return false;
    return !(await holdsAccounts(core).catch(logged("looking for accounts", true)));
  }

  /** Takes up what is stored: on launch, and after another tab has written. */
  const load = () =>
    oneAtATime(async () => {
      await preferences.loadDevices().catch(logged("reading the preferences"));
      const { session: stored, hasOldToken } = await readSecrets(core);
      // Compared by address: after a restore, the same person can have a new id, and keeps their saved files.
      if (open.replica && getState().me?.user.email !== stored?.me.user.email)
        await core.listeners.wipe.tell(null);
      if (stored && !(await isNewInstall())) {
        await enter(stored);
        // Storing it again clears `token`, which stops the syncing of a tab that still runs release 1.0.
        if (hasOldToken) amendStored(stored.token, {});
        return;
      }
      if (stored) await forgetStored(stored).catch(logged("forgetting the session"));
      showSignedOut();
      update({ hydrated: true });
    });

  return {
    open,
    preferences,
    acceptMe,
    load,
    end,
    followUpEndedSessions,

    start(): () => void {
      isRunning = true;
      void load().then(followUpEndedSessions);
      return () => {
        isRunning = false;
        stopSync();
      };
    },

    /** With `former`, the new account takes over what the device holds of that one. */
    begin: (session: StoredSession, former?: Owner) =>
      oneAtATime(async () => {
        const owner = { serverUrl: session.serverUrl, userId: session.me.user.id };
        if (open.replica?.userId !== owner.userId || open.replica.serverUrl !== owner.serverUrl) {
          if (open.replica) preferences.forgetUsersLocale();
          showSignedOut();
        }
        if (former) await handOverAccount(core, former, owner);
        await wipeAccounts(core, owner);
        await changeSecrets(core, () => ({ session }));
        preferences.hearLocale(session.me.user.locale);
        await enter(session);
        device.tabs.announce();
      }),
  };
}
