import { requirePermission } from "@lobbycall/domain/access/permissions";
import { newestPage } from "@lobbycall/domain/changes/page";
import { afterSeeing } from "@lobbycall/domain/changes/seen";
import { firstStamps, stampOf } from "@lobbycall/domain/edits/merge";
import { changesQueryInput, sightingInput } from "@lobbycall/domain/inputs/change";
import { newTourInput } from "@lobbycall/domain/inputs/tour";
import { countedTours, requireTourSlot } from "@lobbycall/domain/plans/entitlement";
import { entitlementOf } from "@lobbycall/domain/plans/grants";
import { Refusal } from "@lobbycall/domain/refusal";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";

import { saveTour } from "./edits";
import { eraseHistory } from "./erase";
import { copyFor, entriesFor } from "./reading";
import {
  accessTo,
  activeMember,
  addMember,
  beginWrite,
  type Caller,
  found,
  type HeldTour,
  noRecords,
  nowIn,
  recordsOf,
  type World,
} from "./world";
import type { Backend } from "../../mobile/api/backend";
import { newId } from "../../mobile/src/device/newId";

export function claimTourSlot(world: World, userId: string): void {
  const entitlement = entitlementOf(userId, found(world.accounts.get(userId)).holdings, world.now());
  requireTourSlot(entitlement, countedTours(recordsOf(world.tours), userId), world.now());
}

export function tourResources(caller: Caller): Pick<Backend, "tours" | "changes"> {
  const { world, author } = caller;
  return {
    tours: {
      async list() {
        const { userId } = author();
        return [...world.tours.values()].flatMap((tour) => {
          const viewer = activeMember(tour, userId);
          return viewer ? { ...copyFor({ tour, viewer }).tour, cursor: tour.cursor } : [];
        });
      },
      async create(input) {
        const { id: userId, displayName, email } = found(world.accounts.get(author().userId)).user;
        const { id = newId(), ...fields } = parseOrRefuse(newTourInput, input);
        const first = world.tours.get(id);
        if (first?.record.ownerId === userId) return copyFor(accessTo(caller, id)).tour;
        if (first) throw new Refusal("invalid", { field: "id" });
        claimTourSlot(world, userId);
        const cursor = nowIn(world);
        const tour: HeldTour = {
          record: {
            ...fields,
            id,
            ownerId: userId,
            status: "active",
            createdAt: cursor,
            updatedAt: cursor,
          },
          stamps: firstStamps(stampOf({ author: author(), arrivedAt: world.now(), changedAt: cursor })),
          cursor,
          ...noRecords(),
          invites: new Map(),
          shares: new Map(),
          changes: [],
          deletedIds: new Set(),
          restorables: new Map(),
          toldToPromoters: new Set(),
          receipts: new Map(),
        };
        world.tours.set(tour.record.id, tour);
        const viewer = addMember(tour, { userId, role: "owner", status: "active", displayName, email });
        return copyFor({ tour, viewer }).tour;
      },
      read: async (tourId) => ({ ...copyFor(accessTo(caller, tourId)), full: true, removed: [] }),
      edit: async (tourId, edit) => saveTour(caller, tourId, edit),
      async setStatus(tourId, status) {
        const { tour, viewer } = accessTo(caller, tourId);
        requirePermission(viewer.role, "editTour");
        if (status !== tour.record.status) {
          if (status === "active") claimTourSlot(world, tour.record.ownerId);
          else tour.shares.clear();
          tour.record = { ...tour.record, status, updatedAt: beginWrite(caller, tour).changedAt };
        }
        return copyFor({ tour, viewer }).tour;
      },
      async delete(tourId) {
        requirePermission(accessTo(caller, tourId).viewer.role, "deleteTour");
        world.tours.delete(tourId);
      },
    },
    changes: {
      async list(tourId, query = {}) {
        const { since = "", before, eventId } = parseOrRefuse(changesQueryInput, query);
        const asked = entriesFor(accessTo(caller, tourId))
          .filter(({ changedAt }) => changedAt > since && (!before || changedAt < before))
          .filter((entry) => !eventId || entry.eventId === eventId);
        const changes = newestPage(asked);
        return { changes, more: changes.length < asked.length };
      },
      erase: async (tourId, eventId, input) => eraseHistory(caller, tourId, eventId, input),
      async markSeen(tourId, changedAt, eventIds) {
        const { tour, viewer } = accessTo(caller, tourId);
        const marks = afterSeeing(viewer, parseOrRefuse(sightingInput, { changedAt, eventIds }), tour.cursor);
        if (marks) beginWrite(caller, tour);
        Object.assign(viewer, marks);
      },
    },
  };
}
