import type { InviteInput, MemberDetails } from "@lobbycall/domain/inputs/member";
import type { Invite, Member, Role } from "@lobbycall/domain/schemas/member";
import { useQueryClient } from "@tanstack/react-query";

import { useActions } from "../app/useActions";
import { useBackend } from "../app/useBackend";

/** Changes to a tour's crew. Each needs the server, and resolves once the screens show it. */
export function useCrewChanges(tourId: string) {
  const { invites, members } = useBackend();
  const { refresh } = useActions();
  const queries = useQueryClient();

  async function shown<T>(change: Promise<T>): Promise<T> {
    const result = await change;
    await refresh();
    await queries.invalidateQueries({ queryKey: ["invites", tourId] });
    return result;
  }

  return {
    invite: (input: InviteInput) => shown(invites.create(tourId, input)),
    revoke: ({ id }: Invite) => shown(invites.revoke(tourId, id)),
    setRole: ({ userId }: Member, role: Role) => shown(members.setRole(tourId, userId, role)),
    setDetails: ({ userId }: Member, details: Partial<MemberDetails>) =>
      shown(members.setDetails(tourId, userId, details)),
    remove: ({ userId }: Member, options: { revokeLinks: boolean }) =>
      shown(members.remove(tourId, userId, options)),
  };
}
