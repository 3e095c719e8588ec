import { firstStamps, isSame, mergeList, mergeUnits, type Stamped, stampOf, touchedUnits } from "./merge";
import { type Decision, type EditRequest, required } from "./request";
import { type PartyFields, partyFieldsInput } from "../inputs/party";
import { withMembers } from "../parties/moves";
import type { Party } from "../schemas/party";

export const PARTY_FIELDS = partyFieldsInput.keyof().options;

type PartyRequest = EditRequest<PartyFields> & { id: string; tourId: string; current: Stamped<Party> | null };

export function editParty(request: PartyRequest): Decision<Party> {
  const { id, tourId, current, edit } = request;
  const { set, base } = edit;
  const stamp = stampOf(request, edit);
  if (!current) {
    const record = { id, tourId, name: required(set, "name"), userIds: [...new Set(set.userIds)] };
    return { record, stamps: firstStamps(stamp), changed: true, conflicts: [] };
  }

  const { name, userIds } = current.record;
  const named = mergeUnits(touchedUnits<"name">([["name"]], set), {
    current: { name },
    seen: { name: base?.name ?? name },
    proposed: { name: set.name ?? name },
    stamps: current.stamps,
    stamp,
  });
  const seen = base?.userIds ?? userIds;
  const { list, stamps } = mergeList("userIds", {
    current: userIds,
    seen,
    proposed: set.userIds ?? seen,
    stamps: named.stamps,
    stamp,
  });
  const { readUpTo, ...move } = stamp;
  return {
    ...withMembers({ record: { ...current.record, ...named.fields }, stamps }, list, move),
    changed: named.fields.name !== name || !isSame(list, userIds),
    conflicts: named.conflicts,
  };
}
