import { columnLabel, NOBODY_LABEL, TYPE_LABELS } from "./labels";
import { asOneName, createNameReader } from "./names";
import { pinsText } from "./pins";
import { promoterIdsOf } from "../crew/nobody";
import { compareEvents } from "../day/order";
import { shiftLocal, startDateOf } from "../editor/retime";
import { chosenFlags, isListedNightBefore } from "../edits/eventRules";
import { EVENT_FIELDS } from "../events/fields";
import { CANCELLED_LABELS } from "../events/labels";
import { isCancelled } from "../flights/status";
import { except, travellersOf } from "../parties/roster";
import { findCountry } from "../places/countries";
import type { KnownTour } from "../review/compare";
import type { TourEvent } from "../schemas/event";
import type { ColumnRole } from "../schemas/sheet";
import type { Locale } from "../schemas/user";
import { dateOf, timeOf } from "../time/dates";
import { endZone, startInstant } from "../time/eventTimes";
import { toInstant } from "../time/zones";

/** The export's columns in their order, each with its width in characters. The first is the date. */
export const EXPORTED_COLUMNS = {
  date: 12,
  startLocal: 9,
  endLocal: 7,
  title: 32,
  type: 10,
  city: 16,
  locationName: 30,
  address: 36,
  destinationName: 30,
  destinationAddress: 36,
  flightNumber: 9,
  carrier: 14,
  partyIds: 14,
  connectedUserIds: 20,
  without: 14,
  contactName: 16,
  contactPhone: 18,
  notes: 40,
  cancelled: 11,
  unconfirmedFields: 14,
  localAddress: 30,
  destinationLocalAddress: 30,
  region: 16,
  timezone: 20,
  endDate: 12,
  endTimezone: 20,
  pins: 16,
  id: 38,
} satisfies Partial<Record<ColumnRole, number>>;
type Exported = keyof typeof EXPORTED_COLUMNS;

/** Left out where the end is plainly that day's, so that a new date moves the whole event. */
function endDateOf(event: TourEvent): string | null {
  if (!event.endLocal) return null;
  const fitsDayBefore =
    toInstant(shiftLocal(event.endLocal, -1), endZone(event)) >= (startInstant(event) ?? Infinity);
  return fitsDayBefore || dateOf(event.endLocal) !== startDateOf(event) ? dateOf(event.endLocal) : null;
}

/** The name to write for each party's and person's id. Someone who shares a name goes by their email address. */
function namesIn(tour: KnownTour): Map<string, string> {
  const readNames = createNameReader(tour);
  const names = new Map(tour.parties.map(({ id, name }) => [id, asOneName(name)]));
  for (const { userId, displayName, email } of tour.members) {
    const { partyIds, connectedUserIds } = readNames(asOneName(displayName ?? ""));
    const name =
      partyIds.length === 0 && connectedUserIds.includes(userId) ? displayName : (email ?? displayName);
    if (name) names.set(userId, asOneName(name));
  }
  return names;
}

/** A tour as headings and a row for each event, in a form that `readSheet` reads back. */
export function exportRows(tour: KnownTour, locale: Locale): string[][] {
  const roles = Object.keys(EXPORTED_COLUMNS) as Exported[];
  const legs = new Map(tour.legs.map((leg) => [leg.id, leg]));
  const names = namesIn(tour);
  const listed = (ids: string[]) => ids.flatMap((id) => names.get(id) ?? []).join(", ");
  const promoterIds = promoterIdsOf(tour.members);
  const rows = [...tour.events].sort(compareEvents).map((event) => {
    const leg = legs.get(event.legId);
    const { parties, others, missing } = travellersOf(event, tour);
    // With neither a party nor a name, a row is everyone's.
    const needsName = parties.length === 0 && except(event.connectedUserIds, promoterIds).length > 0;
    const cells: Record<Exclude<Exported, "pins">, string | null | undefined> = {
      ...event,
      startLocal: event.startLocal && timeOf(event.startLocal) + (isListedNightBefore(event) ? " +1" : ""),
      endLocal: event.endLocal && timeOf(event.endLocal),
      endDate: endDateOf(event),
      type: TYPE_LABELS[event.type][locale],
      city: leg?.city,
      region: leg && findCountry(leg.countryCode)?.[locale],
      partyIds: listed(parties.map(({ id }) => id)),
      connectedUserIds: listed(others) || (needsName ? NOBODY_LABEL[locale] : null),
      without: listed(missing),
      cancelled: isCancelled(event) ? CANCELLED_LABELS[locale].cancelled : null,
      unconfirmedFields: chosenFlags(event.unconfirmedFields, [event])
        .map((flag) => EVENT_FIELDS[flag].label[locale])
        .join(", "),
    };
    return roles.map((role) => (role === "pins" ? pinsText(event, cells) : (cells[role] ?? "")));
  });
  return [roles.map((role) => columnLabel(role)[locale]), ...rows];
}
