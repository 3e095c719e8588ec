import { NOBODY_ID, promoterIdsOf, settlePeople } from "../crew/nobody";
import { isSame, pick } from "../edits/merge";
import {
  type Attendance,
  crewIdsOf,
  except,
  peopleIn,
  regroup,
  type Roster,
  withParties,
} from "../parties/roster";
import type { DraftEvent } from "../schemas/import";
import type { Party } from "../schemas/party";

// Whom a row of a file puts on an event. It is everyone's only if the row names no one, or says so.

/** `travelling` are the parties as they are on the row's day. */
export type DayRoster = Roster & { travelling: Party[] };

/** A row's parties replace the event's. The people whom it names are added, and take nobody off. */
function withNamed(row: DraftEvent, event: Attendance, roster: DayRoster): Attendance {
  const named = row.partyIds.filter((id) => roster.parties.some((party) => party.id === id));
  const before = pick(event, ["partyIds", "connectedUserIds"]);
  if (row.corrected?.includes("connectedUserIds")) {
    const partyIds = row.corrected.includes("partyIds") || named.length > 0 ? named : event.partyIds;
    return { partyIds, connectedUserIds: row.connectedUserIds };
  }
  if (!row.row?.stated.includes("partyIds") && !row.corrected?.includes("partyIds")) return before;
  const people = except(row.connectedUserIds, [NOBODY_ID, ...peopleIn(named, roster.parties)]);
  const isEveryones = row.partyIds.length + row.connectedUserIds.length === 0;
  if (isEveryones)
    return {
      partyIds: [],
      connectedUserIds: except(event.connectedUserIds, [NOBODY_ID, ...crewIdsOf(roster.members)]),
    };

  const replaces = named.length > 0 && !row.row?.unknownNames.length;
  const partyIds = [
    ...new Set([...event.partyIds.filter((id) => !replaces || named.includes(id)), ...named]),
  ];
  const thatDay = { ...roster, parties: roster.travelling };
  const grouped = isSame(partyIds, event.partyIds) ? before : withParties(before, partyIds, thatDay);
  const coming = except(people, grouped.connectedUserIds);
  if (coming.length === 0) return grouped;
  return { partyIds, connectedUserIds: regroup(grouped, { coming, going: [] }, roster) };
}

/** An event's people, less the `absent`. An event for everyone gets all the others, and one with no one left is nobody's. */
export function peopleWithout(
  absent: string[],
  { partyIds, connectedUserIds }: Attendance,
  { members }: Roster,
): string[] {
  if (absent.length === 0) return connectedUserIds;
  const promoterIds = promoterIdsOf(members);
  const isEveryones = except(connectedUserIds, promoterIds).length === 0;
  const before = isEveryones ? [...connectedUserIds, ...crewIdsOf(members)] : connectedUserIds;
  return settlePeople({ before, after: except(before, absent), partyIds }, promoterIds);
}

/** `event` is null for a new one. */
export function attendanceOf(row: DraftEvent, event: Attendance | null, roster: DayRoster): Attendance {
  // The flight of someone who has yet to join, or has just left, must not become everyone's next journey.
  const before: Attendance = event ?? {
    partyIds: [],
    connectedUserIds: row.connectedUserIds.length > 0 ? [NOBODY_ID] : [],
  };
  const named = withNamed(row, before, roster);
  const leavesOut =
    row.row?.stated.includes("connectedUserIds") && !row.corrected?.includes("connectedUserIds");
  const absent = (leavesOut && row.row?.without?.userIds) || [];
  if (absent.length === 0) return named;

  // If an edit adds a party and lists none of its people, saving it puts them all on.
  const emptied = except(named.partyIds, before.partyIds).filter((id) => {
    const people = peopleIn([id], roster.travelling);
    return people.length > 0 && except(people, absent).length === 0;
  });
  return {
    partyIds: except(named.partyIds, emptied),
    connectedUserIds: peopleWithout(absent, named, roster),
  };
}
