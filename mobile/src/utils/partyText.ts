import { may } from "@lobbycall/domain/access/permissions";
import { NOBODY_ID, promoterIdsOf } from "@lobbycall/domain/crew/nobody";
import {
  type Attendance,
  crewIdsOf,
  except,
  inNameOrder,
  travellersOf,
} from "@lobbycall/domain/parties/roster";
import type { Member, Role } from "@lobbycall/domain/schemas/member";
import type { Party } from "@lobbycall/domain/schemas/party";

import type { Wording } from "./eventText";

const NAMED_TRAVELLERS = 3;

/** A tour's people as one of them knows them. With a null `userId`, nobody is called "You". */
export type KnownCrew = { members: Member[]; parties: Party[]; tour: { role: Role }; userId: string | null };

export const partyNames = (parties: Party[]): string =>
  inNameOrder(parties)
    .map(({ name }) => name)
    .join(", ");

/** "You, Mina, Theo +4" */
export function peopleText(
  { t, format }: Wording,
  { members, userId }: Pick<KnownCrew, "members" | "userId">,
  ids: string[],
): string {
  const nameOf = (id: string) =>
    id === NOBODY_ID ? t("crew.nobody.name") : format.person(members.find((member) => member.userId === id));
  const names = [...ids]
    .sort((a, b) => Number(b === userId) - Number(a === userId))
    .slice(0, NAMED_TRAVELLERS)
    .map((id) => (id === userId ? t("common.you") : nameOf(id)))
    .join(", ");
  const others = ids.length - NAMED_TRAVELLERS;
  return others > 0 ? t("today.row.andOthers", { names, others }) : names;
}

/** "B party", "B party +1" or "B party, without Mina". A promoter does not know who is in a party, and gets its name. */
export function partiesText(wording: Wording, crew: Omit<KnownCrew, "userId">, event: Attendance): string {
  if (event.partyIds.length === 0) return "";
  const { t } = wording;
  const { parties, others, missing } = travellersOf(event, crew);
  const named = partyNames(parties);
  if (!named || !may(crew.tour.role, "seeEverything")) return named;
  const text = others.length > 0 ? t("parties.row.plus", { parties: named, others: others.length }) : named;
  const names = peopleText(wording, { members: crew.members, userId: null }, missing);
  return names ? t("parties.row.without", { parties: text, names }) : text;
}

/** Whom to name as an event's travellers. Someone who has left the tour is named only on what is over. */
export function shownTravellers(
  { connectedUserIds }: Attendance,
  members: Member[],
  isPast: boolean,
): string[] {
  if (connectedUserIds.length === 0) return [];
  const all = except(connectedUserIds, promoterIdsOf(members));
  if (isPast || all.length === 0) return all;
  const crew = crewIdsOf(members);
  const present = all.filter((id) => crew.has(id));
  return present.length > 0 ? present : [NOBODY_ID];
}

/** Its parties, or else its people. Empty for an event that is everyone's. */
export function travellersText(wording: Wording, crew: KnownCrew, event: Attendance, isPast = false): string {
  return (
    partiesText(wording, crew, event) ||
    peopleText(wording, crew, shownTravellers(event, crew.members, isPast))
  );
}
