import { entitlementOf, NO_HOLDINGS } from "@lobbycall/domain/plans/grants";
import type { Session } from "@lobbycall/domain/schemas/user";

import type { SessionActions } from "./actions";
import type { Core } from "./core";
import { findLostAccount, keepToursAsLost } from "./lostAccount";
import type { SessionKeeper } from "./session";
import type { Backend } from "../../api/backend";

export function createSessionActions(core: Core, session: SessionKeeper): SessionActions {
  const { device, getState, update } = core;

  async function signIn(ask: (backend: Backend) => Promise<Session>): Promise<void> {
    const { backend, connection } = getState();
    const lost = await findLostAccount(core);
    const { token, user } = await ask(backend);
    // The code is used up, so nothing more may fail now. The real plan comes with the list of tours.
    const entitlement = entitlementOf(user.id, NO_HOLDINGS, device.now());
    const former = lost?.email === user.email && lost.userId !== user.id ? lost : undefined;
    if (former && session.open.replica) await keepToursAsLost(session.open.replica, former.backupAt);
    await session.begin({ serverUrl: connection.serverUrl, token, me: { user, entitlement } }, former);
  }

  /** A server that is for invited people makes an account for whoever has opened an invite's link. */
  const heldInvite = () => ({ inviteCode: getState().preferences.pendingInviteCode ?? undefined });

  const signOut = () => session.end(getState().connection);

  return {
    async chooseServer(serverUrl) {
      await device.createBackend({ serverUrl, token: null }).server.info();
      if (serverUrl === getState().connection.serverUrl) return;
      session.preferences.set("serverUrl", serverUrl);
      await (getState().me ? signOut() : session.load());
    },
    signInWithCode: (input) => signIn(({ auth }) => auth.signInWithCode({ ...input, ...heldInvite() })),
    signInWithApple: (input) => signIn(({ auth }) => auth.signInWithApple({ ...input, ...heldInvite() })),
    signOut,
    async deleteAccount() {
      await getState().backend.me.delete();
      await session.end();
    },
    async updateProfile(profile) {
      const me = await getState().backend.me.update(profile);
      if (profile.locale) session.preferences.set("unsentLocale", null);
      session.acceptMe(me);
      // An answer that is still on its way holds the old profile.
      void session.open.sync?.refresh();
    },
    browseSaved: (browsingSaved) => update({ browsingSaved }),
  };
}
