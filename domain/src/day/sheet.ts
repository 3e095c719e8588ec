import { bedsOn } from "./beds";
import { dayOf, type DayRow } from "./day";
import { type Itinerary, itineraryOfParty } from "./itinerary";
import { compareText } from "./order";
import { collectPlaces, type SheetPlace, type Stop } from "./sheetPlaces";
import { citiesOf } from "./tourDates";
import { createVenueFilter, showAt } from "./venueCopy";
import { may } from "../access/permissions";
import type { End } from "../handoff/place";
import { crewIdsOf } from "../parties/roster";
import { isJourney, type TourEvent } from "../schemas/event";
import type { Member } from "../schemas/member";
import { shiftDate } from "../time/dates";

/** `whose` is "everyone", "mine" or a party's id. `ticked` are those of the `tickable` texts that the venue may read. */
export type DaySheetChoice = { whose: string; isForVenue: boolean; ticked?: string[] };

/** The title is empty where it would tell the venue too much. */
export type SheetEntry = Pick<DayRow, "kind" | "event"> & {
  time: Pick<DayRow, "local" | "zone"> | "underWay" | "untimed";
  from: Stop | null;
  to: Stop | null;
};

/** One day as it is printed, or sent as text. */
export type DaySheet = {
  date: string;
  cities: string[];
  places: SheetPlace[];
  entries: SheetEntry[];
  /** Those to ring, planners first. */
  crew: Member[];
  /** The party whose day this is, if its name may be printed. */
  partyName: string | null;
  /** What people typed that the venue reads only once it is ticked, on this day and those before it. */
  tickable: string[];
};

/** More would push the schedule off the page. */
const MOST_PHONES = 30;

export function daySheetsOf(
  itinerary: Itinerary,
  dates: string[],
  { whose, isForVenue, ticked = [] }: DaySheetChoice,
): DaySheet[] {
  const { members, userId, tour } = itinerary;
  const party = itinerary.parties.find(({ id }) => id === whose);
  const followed = party ? itineraryOfParty(itinerary, party) : itinerary;
  const isOnlyMine = whose === "mine" || !may(tour.role, "seeEverything");
  const peopleIds = isOnlyMine
    ? [userId]
    : [...crewIdsOf(members)].filter((id) => party?.userIds.includes(id) ?? true);
  const nights = isForVenue ? [] : [...new Set(dates.flatMap((date) => [shiftDate(date, -1), date]))];
  const beds = new Map(nights.map((night) => [night, bedsOn(itinerary, night, peopleIds)]));
  const venue = isForVenue ? createVenueFilter(itinerary, ticked) : null;
  const asTold = venue?.asTold ?? ((event: TourEvent) => event);
  const partyName = party && (!venue || venue.mayPrintName(party.name)) ? party.name : null;
  const reachable = members
    .filter(({ phone }) => phone && !isForVenue)
    .sort((a, b) => compareText(a.displayName ?? "", b.displayName ?? ""));
  const planners = reachable.filter(({ role }) => may(role, "plan"));
  const crew = [...new Set([...planners, ...reachable.filter((one) => peopleIds.includes(one.userId))])];

  return dates.map((date) => {
    const day = dayOf(followed, date, party || whose === "mine" ? "mine" : "everyone");
    const rows: Omit<SheetEntry, "from" | "to">[] = [
      ...day.underWay.map((event) => ({ kind: "start", event, time: "underWay" }) as const),
      ...day.rows.map(({ kind, event, ...time }) => ({ kind, event, time })),
      ...day.untimed.map((event) => ({ kind: "start", event, time: "untimed" }) as const),
    ];
    const legIds = new Set(rows.map(({ event }) => event.legId));
    const shows = itinerary.events.filter(({ type, legId }) => type === "show" && legIds.has(legId));
    const places = collectPlaces({
      venue: shows.flatMap((show) => asTold(show, shows) ?? []),
      hotel: beds.get(date) ?? [],
      lastHotel: beds.get(shiftDate(date, -1)) ?? [],
    });

    function stopAt(event: TourEvent, end: End): Stop | null {
      if (end === "destination" && !isJourney(event.type)) return null;
      // Any other place may be a hotel that was never entered as a stay.
      return !isForVenue || showAt(event, end, shows) ? places.visit(event, end) : null;
    }
    const entries = rows.flatMap((row) => {
      const event = asTold(row.event, shows);
      return event ? { ...row, event, from: stopAt(event, "start"), to: stopAt(event, "destination") } : [];
    });
    return {
      date,
      cities: citiesOf(itinerary, date),
      entries,
      places: places.list(),
      crew: crew.slice(0, MOST_PHONES),
      partyName,
      tickable: [...(venue?.tickable ?? [])],
    };
  });
}
