import { requireActive, requirePermission } from "@lobbycall/domain/access/permissions";
import { losesConnections } from "@lobbycall/domain/access/visibility";
import { detailsAfterJoining } from "@lobbycall/domain/crew/details";
import {
  INVITE_LIFE_MS,
  letsIn,
  mayInviteAs,
  requireMayInviteAs,
  requireMayJoinParties,
  requireRoomInCrew,
} from "@lobbycall/domain/crew/invites";
import { acceptInviteInput, inviteInput } from "@lobbycall/domain/inputs/member";
import { Refusal } from "@lobbycall/domain/refusal";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, type Role } from "@lobbycall/domain/schemas/member";
import { customAlphabet } from "nanoid";

import { connectToParties, dropInvitesOf, passConnections, removeMember, setRole } from "./crew";
import {
  accessTo,
  activeMember,
  addMember,
  beginWrite,
  type Caller,
  found,
  type HeldTour,
  recordsOf,
} from "./world";
import type { Backend } from "../../mobile/api/backend";
import { newId } from "../../mobile/src/device/newId";

const newCode = customAlphabet(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);

const memberWith = (tour: HeldTour, email: string | null) =>
  [...tour.members.values()].find((member) => member.email === email && member.status !== "removed");

export function inviteResource(caller: Caller): Backend["invites"] {
  const { world, author } = caller;
  const user = () => found(world.accounts.get(author().userId)).user;

  function admit(tour: HeldTour, role: Role) {
    const { id: userId, displayName, email } = user();
    const earlier = tour.members.get(userId);
    requireActive(tour.record.status);
    if (earlier && losesConnections(earlier.role, role)) passConnections(world, tour, userId);
    beginWrite(caller, tour);
    return addMember(tour, { userId, role, status: "active", displayName, email });
  }

  return {
    async list(tourId) {
      const { tour, viewer } = accessTo(caller, tourId);
      requirePermission(viewer.role, "invite");
      const open = [...tour.invites.values()].filter((invite) => letsIn(invite, null, world.now()));
      return open.filter(({ role }) => mayInviteAs(viewer.role, role));
    },

    async create(tourId, input) {
      const { tour, viewer } = accessTo(caller, tourId);
      const { role, email = null, partyIds = [] } = parseOrRefuse(inviteInput, input);
      requireMayInviteAs(viewer.role, role);
      requireActive(tour.record.status);
      requireMayJoinParties(role, partyIds, recordsOf(tour.parties));
      let invitee = memberWith(tour, email);
      if (invitee?.status === "active") throw new Refusal("already_member", { field: "email" });
      if (!invitee) requireRoomInCrew([...tour.members.values()]);
      if (email) {
        beginWrite(caller, tour);
        invitee ??= addMember(tour, { userId: newId(), role, status: "invited", displayName: null, email });
        setRole(caller, tour, invitee, role);
        dropInvitesOf(tour, invitee.userId);
        connectToParties(world, tour, { userId: invitee.userId, partyIds });
      }
      const inviteCode = newCode();
      const life = { madeAt: tour.cursor, expiresAt: new Date(world.now() + INVITE_LIFE_MS).toISOString() };
      tour.invites.set(inviteCode, {
        id: newId(),
        inviteCode,
        role,
        email,
        partyIds,
        madeBy: viewer.userId,
        inviteeId: invitee?.userId ?? null,
        ...life,
      });
      return inviteCode;
    },

    async revoke(tourId, id) {
      const { tour, viewer } = accessTo(caller, tourId);
      requirePermission(viewer.role, "invite");
      const invite = found([...tour.invites.values()].find((open) => open.id === id));
      requireMayInviteAs(viewer.role, invite.role);
      tour.invites.delete(invite.inviteCode);
      if (invite.inviteeId) removeMember(caller, tour, invite.inviteeId);
    },

    async accept(typed) {
      const { id: userId, email } = user();
      const { inviteCode } = parseOrRefuse(acceptInviteInput, { inviteCode: typed });
      const tour = [...world.tours.values()].find(({ invites }) => invites.has(inviteCode));
      const invite = tour?.invites.get(inviteCode);
      if (!tour || !invite || !letsIn(invite, tour.members.get(userId)?.removedAt ?? null, world.now())) {
        throw new Refusal("invalid_invite", { field: "inviteCode" });
      }
      const joined = { tourId: tour.record.id, wasMember: activeMember(tour, userId) !== undefined };
      if (joined.wasMember && invite.inviteeId && invite.email !== email) return joined;
      const named = memberWith(tour, invite.email ?? email);
      const invitee = named?.status === "invited" ? named : undefined;
      const isBack = tour.members.has(userId);
      const member = activeMember(tour, userId) ?? admit(tour, invitee?.role ?? invite.role);
      if (invitee && !losesConnections(invitee.role, member.role)) {
        passConnections(world, tour, invitee.userId, userId);
        member.formerIds.push(invitee.userId);
      }
      for (const document of tour.documents.values()) {
        if (document.record.forUserId === invitee?.userId)
          document.record = { ...document.record, forUserId: userId };
      }
      if (invitee) {
        Object.assign(member, detailsAfterJoining(member, invitee));
        removeMember(caller, tour, invitee.userId);
      }
      if (!joined.wasMember && member.role !== "promoter")
        connectToParties(world, tour, { userId, partyIds: invite.inviteeId ? [] : invite.partyIds, isBack });
      return joined;
    },
  };
}
