import { compareText } from "@lobbycall/domain/day/order";
import { searchKey } from "@lobbycall/domain/places/searchKey";
import { type Member, roleSchema } from "@lobbycall/domain/schemas/member";

/** Me, then those who have joined by role and name, then those who are invited. */
export function inCrewOrder(members: Member[], myId?: string): Member[] {
  const keyOf = ({ userId, status, role, displayName, email }: Member) =>
    [
      Number(userId !== myId),
      Number(status === "invited"),
      roleSchema.options.indexOf(role),
      searchKey(displayName ?? email ?? ""),
    ].join();
  return members
    .map((member) => ({ member, key: keyOf(member) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ member }) => member);
}
