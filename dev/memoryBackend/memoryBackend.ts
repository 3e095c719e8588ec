import { Refusal, type RefusalCode } from "@lobbycall/domain/refusal";

import { accountResources } from "./accounts";
import { crewResources } from "./crew";
import { documentResource } from "./documents";
import { itineraryResources } from "./edits";
import { flightResource } from "./flights";
import { inviteResource } from "./invites";
import { locationResource } from "./locations";
import { tourResources } from "./tours";
import type { World } from "./world";
import type { Backend, CreateBackend } from "../../mobile/api/backend";

const refusing = (code: RefusalCode) => () => Promise.reject(new Refusal(code));

/** It reads no files, and has no operator to grant anyone the plan that would. */
const IMPORTS: Backend["imports"] = {
  listOpen: async () => [],
  start: refusing("premium_required"),
  readSheet: refusing("reading_failed"),
  exportSheet: refusing("reading_failed"),
  readDocument: refusing("premium_required"),
  read: refusing("not_found"),
  retry: refusing("not_found"),
  saveAsTour: refusing("not_found"),
  discard: refusing("not_found"),
};

/** Stands in for the server with maps and the rules of `domain`. All the backends that it makes share one world. */
export function createMemoryServer(now: () => number): CreateBackend {
  const world: World = { now, accounts: new Map(), sessions: new Map(), tours: new Map() };

  return ({ token, onUnauthorized }) => {
    function author() {
      const account = world.accounts.get(world.sessions.get(token ?? "") ?? "");
      if (token && account)
        return { userId: account.user.id, sessionId: token, name: account.user.displayName };
      const reason = world.sessions.has(token ?? "") ? "account_deleted" : "unauthorized";
      if (token) onUnauthorized?.(reason);
      throw new Refusal(reason);
    }
    const caller = { world, token, author };
    return {
      ...accountResources(caller),
      ...tourResources(caller),
      ...itineraryResources(caller),
      ...crewResources(caller),
      invites: inviteResource(caller),
      locations: locationResource(caller),
      documents: documentResource(caller),
      flights: flightResource(caller),
      imports: IMPORTS,
    };
  };
}
