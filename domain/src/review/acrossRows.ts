import { groupedBy } from "./grouped";
import { placeKey } from "./likeness";
import { NOBODY_ID } from "../crew/nobody";
import { isSamePlace } from "../editor/samePlace";
import { enteredAt, withPlace } from "../editor/usedBefore";
import { type End, END_FIELDS, ENDS } from "../handoff/place";
import type { EventFields } from "../inputs/event";
import { except } from "../parties/roster";
import type { TourEvent } from "../schemas/event";
import type { DraftEvent } from "../schemas/import";

// What the other rows of a file mean for one of them.

/** For a flight that lists its passengers: those whom the file has instead on another from that airport that day. */
export function findOnOtherFlights(rows: DraftEvent[]): (row: DraftEvent) => string[] {
  const keyOf = ({ date, locationName }: DraftEvent) => date + placeKey(locationName);
  const listsPassengers = ({ type, locationName, connectedUserIds, row }: DraftEvent) =>
    type === "journey_flight" && locationName && connectedUserIds.length && row?.stated.includes("partyIds");
  const departures = groupedBy(rows.filter(listsPassengers), keyOf);
  return (row) => {
    const others = (listsPassengers(row) && departures.get(keyOf(row))) || [];
    const flying = others.flatMap(({ cancelled, connectedUserIds }) => (cancelled ? [] : connectedUserIds));
    return row.row?.isExact ? [] : except(flying, [NOBODY_ID, ...row.connectedUserIds]);
  };
}

/** A new event gets the address that the reviewer kept where the file had the same outdated one. */
export function findKeptAddresses(rows: DraftEvent[], matches: Map<string, TourEvent>) {
  const keyOf = (event: EventFields, end: End) =>
    `${event[END_FIELDS[end].name]}\n${event[END_FIELDS[end].address]}`;
  const kept = new Map(
    rows.flatMap((row) =>
      ENDS.flatMap((end) => {
        const [event, { name, address }] = [matches.get(row.id), END_FIELDS[end]];
        const isKept = event && row.declined?.includes(address) && isSamePlace(row[name], event[name]);
        return isKept ? [[keyOf(row, end), enteredAt(end, event)] as const] : [];
      }),
    ),
  );
  return (added: EventFields): EventFields =>
    ENDS.reduce((event, end) => {
      const place = kept.get(keyOf(event, end));
      return place ? withPlace(event, end, place) : event;
    }, added);
}
