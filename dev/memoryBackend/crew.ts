import { requirePermission } from "@lobbycall/domain/access/permissions";
import { losesConnections, memberAsSeenBy } from "@lobbycall/domain/access/visibility";
import { requireMayEditDetails } from "@lobbycall/domain/crew/details";
import { requireMayRemove, requireRoleFits, ROLE_AFTER_HANDING_OVER } from "@lobbycall/domain/crew/members";
import { promoterIdsOf, withoutPerson } from "@lobbycall/domain/crew/nobody";
import { memberDetailsInput } from "@lobbycall/domain/inputs/member";
import { joinParties, leaveParties, type Newcomer, passParties } from "@lobbycall/domain/parties/crewChanges";
import { followMoves } from "@lobbycall/domain/parties/moves";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";
import { type Member, memberSchema, type Role } from "@lobbycall/domain/schemas/member";
import { nextCursor } from "@lobbycall/domain/tours/cursor";

import { claimTourSlot } from "./tours";
import {
  accessTo,
  beginWrite,
  type Caller,
  found,
  type HeldTour,
  nowIn,
  recordsOf,
  type World,
} from "./world";
import type { Backend } from "../../mobile/api/backend";

const momentOf = (world: World, tour: HeldTour) => ({
  now: world.now(),
  cursor: nextCursor(tour.cursor, world.now()),
});

export function connectToParties(world: World, tour: HeldTour, newcomer: Newcomer): void {
  const joined = joinParties([...tour.parties.values()], newcomer, { now: world.now(), cursor: tour.cursor });
  for (const party of joined) tour.parties.set(party.record.id, party);
  const moves = new Map(joined.map(({ record }) => [record.id, [newcomer.userId]]));
  const roster = {
    parties: recordsOf(tour.parties),
    legs: recordsOf(tour.legs),
    members: [...tour.members.values()],
  };
  for (const event of tour.events.values()) {
    const record = followMoves(event.record, moves, roster, world.now());
    if (record !== event.record) event.connectedAt[newcomer.userId] = tour.cursor;
    event.record = record;
  }
}

/** Gives a person's places on events and in parties to someone else, or to nobody. */
export function passConnections(world: World, tour: HeldTour, from: string, to?: string): void {
  const parties = [...tour.parties.values()];
  const changed = to ? passParties(parties, from, to) : leaveParties(parties, from, momentOf(world, tour));
  for (const party of changed) tour.parties.set(party.record.id, party);
  const promoterIds = promoterIdsOf([...tour.members.values()]);
  tour.members.get(from)?.deletedEvents.clear();
  for (const event of tour.events.values()) {
    const { [from]: since, ...others } = event.connectedAt;
    if (!since) continue;
    event.connectedAt = to ? { [to]: since, ...others } : others;
    const people = event.record.connectedUserIds;
    const passed = to
      ? people.map((id) => (id === from ? to : id))
      : withoutPerson(people, from, promoterIds);
    event.record = { ...event.record, connectedUserIds: [...new Set(passed)] };
  }
}

function memberOf(tour: HeldTour, userId: string) {
  const member = tour.members.get(userId);
  return found(member?.status !== "removed" && member);
}

export function setRole({ world }: Caller, tour: HeldTour, member: Member, role: Role): void {
  if (losesConnections(member.role, role)) {
    passConnections(world, tour, member.userId);
    memberOf(tour, member.userId).switchedAt = nowIn(world);
  }
  member.role = role;
}

export function dropInvitesOf(tour: HeldTour, userId: string): void {
  for (const [code, { inviteeId }] of tour.invites) if (inviteeId === userId) tour.invites.delete(code);
}

export function removeMember(caller: Caller, tour: HeldTour, userId: string): void {
  const member = memberOf(tour, userId);
  if (losesConnections(member.role, null)) passConnections(caller.world, tour, userId);
  member.status = "removed";
  member.removedAt = beginWrite(caller, tour).changedAt;
  tour.shares.delete(userId);
  dropInvitesOf(tour, userId);
}

export function crewResources(caller: Caller): Pick<Backend, "members"> {
  const { world } = caller;
  return {
    members: {
      async setRole(tourId, userId, role) {
        const { tour, viewer } = accessTo(caller, tourId);
        requirePermission(viewer.role, "manageCrew");
        const member = memberOf(tour, userId);
        if (member.role === role) return memberSchema.parse(member);
        requireRoleFits(member, role);
        if (role === "owner") {
          if (tour.record.status === "active") claimTourSlot(world, userId);
          tour.record = { ...tour.record, ownerId: userId };
          setRole(caller, tour, viewer, ROLE_AFTER_HANDING_OVER);
        }
        setRole(caller, tour, member, role);
        beginWrite(caller, tour);
        return memberSchema.parse(member);
      },
      async setDetails(tourId, userId, input) {
        const details = parseOrRefuse(memberDetailsInput.partial(), input);
        const { tour, viewer } = accessTo(caller, tourId);
        requireMayEditDetails(viewer, userId);
        const member = Object.assign(memberOf(tour, userId), details);
        beginWrite(caller, tour);
        return memberAsSeenBy(viewer, memberSchema.parse(member));
      },
      async remove(tourId, userId, { revokeLinks } = {}) {
        const { tour, viewer } = accessTo(caller, tourId);
        requireMayRemove(viewer, userId);
        memberOf(tour, userId).hasLeft = userId === viewer.userId;
        removeMember(caller, tour, userId);
        for (const [code, { madeBy }] of tour.invites)
          if (revokeLinks && madeBy === userId) tour.invites.delete(code);
      },
      async listFormer(tourId) {
        const { tour, viewer } = accessTo(caller, tourId);
        requirePermission(viewer.role, "plan");
        return [...tour.members.values()]
          .filter(({ status, userId }) => status === "removed" && world.accounts.has(userId))
          .map(({ userId, displayName }) => ({ userId, displayName }));
      },
      async listDepartures() {
        const mine = [...world.tours.values()].flatMap(
          ({ members }) => members.get(caller.author().userId) ?? [],
        );
        return mine
          .filter(({ status }) => status === "removed")
          .map(({ tourId, hasLeft = false }) => ({ tourId, hasLeft }));
      },
    },
  };
}
