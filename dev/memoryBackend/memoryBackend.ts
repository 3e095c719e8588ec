import { requireActive, requirePermission } from "@lobbycall/domain/access/permissions";
import { Refusal, type RefusalCode } from "@lobbycall/domain/refusal";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";
import { flightReportInput } from "@lobbycall/domain/schemas/flight";

import { accountResources } from "./accounts";
import { crewResources } from "./crew";
import { documentResource } from "./documents";
import { itineraryResources } from "./edits";
import { inviteResource } from "./invites";
import { locationResource } from "./locations";
import { tourResources } from "./tours";
import { accessTo, type Caller, nowIn, type World } from "./world";
import type { Backend, CreateBackend } from "../../mobile/api/backend";

const refusing = (code: RefusalCode) => () => Promise.reject(new Refusal(code));

/** It reads no files, and has no operator to grant anyone the plan that would. */
const IMPORTS: Backend["imports"] = {
  listOpen: async () => [],
  start: refusing("premium_required"),
  readDocument: refusing("premium_required"),
  read: refusing("not_found"),
  retry: refusing("not_found"),
  saveAsTour: refusing("not_found"),
  discard: refusing("not_found"),
};

/** It knows no flights: every status is "unknown", whatever was reported. */
function flightResource(caller: Caller): Backend["flights"] {
  return {
    async read(tourId, flight) {
      accessTo(caller, tourId);
      const unknown = parseOrRefuse(flightReportInput, { ...flight, status: "unknown" });
      return {
        ...unknown,
        estDeparture: null,
        fetchedAt: nowIn(caller.world),
        source: null,
        reportedByName: null,
      };
    },
    async report(tourId, report) {
      const { tour, viewer } = accessTo(caller, tourId);
      parseOrRefuse(flightReportInput, report);
      requirePermission(viewer.role, "plan");
      requireActive(tour.record.status);
    },
  };
}

/** Stands in for the server with maps and the rules of `domain`. All the backends that it makes share one world. */
export function createMemoryServer(now: () => number): CreateBackend {
  const world: World = { now, accounts: new Map(), sessions: new Map(), tours: new Map() };

  return ({ token, onUnauthorized }) => {
    function author() {
      const account = world.accounts.get(world.sessions.get(token ?? "") ?? "");
      if (token && account)
        return { userId: account.user.id, sessionId: token, name: account.user.displayName };
      if (token) onUnauthorized?.();
      throw new Refusal("unauthorized");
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
