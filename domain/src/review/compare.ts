import { findKeptAddresses, findOnOtherFlights } from "./acrossRows";
import { attendanceOf, peopleWithout } from "./attendance";
import { plannedLeg } from "./corrections";
import { areAdjacent, covering } from "./days";
import { formerValuesIn, indexPast, revertsOf, withoutSay } from "./formerValues";
import { continuesStay } from "./likeness";
import { matchEvents } from "./matching";
import { mergeRow } from "./merging";
import { compareEvents, compareLegs } from "../day/order";
import { isWithinLeg, type PlannedLeg } from "../editor/plan";
import { isSamePlace } from "../editor/samePlace";
import { isSame, pick } from "../edits/merge";
import { EVENT_FIELD_NAMES, type EventField } from "../events/fields";
import { doubtsOf } from "../imports/doubts";
import type { EventFields } from "../inputs/event";
import type { PartiesOn } from "../parties/handovers";
import { searchKey } from "../places/searchKey";
import type { Doubt } from "../schemas/doubt";
import type { TourEvent } from "../schemas/event";
import type { DraftEvent, DraftLeg, Review } from "../schemas/import";
import type { Leg } from "../schemas/leg";
import type { TourCopy } from "../schemas/tourRead";

export type KnownTour = Pick<TourCopy, "legs" | "events" | "parties" | "members">;

/** What saving does with one event of the draft. */
export type Verdict = {
  state: "new" | "changed" | "same";
  row: DraftEvent;
  before: TourEvent | null;
  after: EventFields;
  changed: EventField[];
  /** The changes that put back what the event once was, until the reviewer has decided on them. */
  reverts: EventField[];
  /** A new event that the tour once had. */
  wasDeleted: boolean;
  /** Those of the row's doubts that bear on what is saved. */
  doubts: Doubt[];
};

/** `drafted` is there for a new leg, and `before` for one of the tour's. */
export type LegVerdict = { before: Leg | null; after: PlannedLeg; drafted: DraftLeg | null };

export type Comparison = Pick<KnownTour, "parties" | "members"> & {
  verdicts: Verdict[];
  /** Every leg that the tour will have. */
  legs: LegVerdict[];
  /** The tour's events that no row matches, first those that the file might be expected to have. */
  lacking: TourEvent[];
};

const NO_TOUR: KnownTour = { legs: [], events: [], parties: [], members: [] };

/** Whether the row says anything of its city. A guess moves no event, nor does a town's name while its place stays. */
function mayChangeLeg(row: DraftEvent, event: TourEvent): boolean {
  if (row.corrected?.includes("legId")) return true;
  if (!row.row?.stated.includes("legId")) return false;
  if (row.row.isExact) return true;
  const isGuess = row.doubts.some(({ reason }) => reason === "travel_day");
  const isAbout = row.type === "show" || (row.locationName !== null && event.locationName !== null);
  return isAbout && !isGuess && !(row.locationName && isSamePlace(row.locationName, event.locationName));
}

function bearsOn(changed: EventField[], row: DraftEvent, { field, reason }: Doubt): boolean {
  const wasLeftOut =
    reason === "unreadable" || (reason === "impossible_time" && field !== "city" && !row[field]);
  return wasLeftOut || reason === "struck_out" || changed.includes(field === "city" ? "legId" : field);
}

function lackingIn(events: TourEvent[], verdicts: Verdict[]): TourEvent[] {
  const matched = new Set(verdicts.map(({ before }) => before));
  const types = new Set(verdicts.map(({ after }) => after.type));
  const [first = "", last = ""] = [verdicts[0]?.row.date, verdicts.at(-1)?.row.date];
  const rank = ({ type, date }: TourEvent) =>
    2 * Number(!types.has(type)) + Number(date < first || date > last);
  return events
    .filter((event) => !matched.has(event))
    .sort((a, b) => rank(a) - rank(b) || compareEvents(a, b));
}

/** Sets a draft beside the tour that it is added to. Without one, all of it is new. */
export function compare(
  review: Review,
  tour: KnownTour & Partial<Pick<TourCopy, "changes" | "earlierChanges">> = NO_TOUR,
  partiesOn: PartiesOn = () => tour.parties,
): Comparison {
  const newParties = review.newParties.map((party) => ({
    ...party,
    tourId: review.tourId ?? "",
    userIds: [],
  }));
  const roster = { members: tour.members, parties: [...tour.parties, ...newParties] };
  const { changes = [], earlierChanges = [] } = tour;
  // The device's own entries add what was changed since the file was read.
  const recent = formerValuesIn([...changes, ...earlierChanges]);
  const past = indexPast([...(review.formerValues ?? []), ...recent], tour.events);
  const matches = matchEvents(review.events, tour, past);
  const legs = new Map<string, LegVerdict>(
    tour.legs.map((leg) => [leg.id, { before: leg, after: leg, drafted: null }]),
  );
  const addLeg = (drafted: DraftLeg) =>
    legs.set(drafted.id, { before: null, after: plannedLeg(drafted), drafted });
  if (tour === NO_TOUR) review.legs.forEach(addLeg);

  const cityKeys = new Map(tour.legs.map((leg) => [leg, searchKey(leg.city)]));
  const drafts = new Map(
    review.legs.map((leg) => {
      const key = searchKey(leg.city ?? "");
      return [leg.id, { leg, namesakes: tour.legs.filter((other) => cityKeys.get(other) === key) }];
    }),
  );

  function legIdOf(row: DraftEvent, event: TourEvent | null): string {
    const { leg, namesakes = [] } = drafts.get(row.legId) ?? {};
    const onThatDay = namesakes.find((other) => isWithinLeg(row.date, other));
    if (event && (namesakes.some(({ id }) => id === event.legId) || !mayChangeLeg(row, event)))
      return (row.date !== event.date && row.startLocal !== event.startLocal && onThatDay?.id) || event.legId;
    const known = onThatDay ?? namesakes.find((other) => leg && areAdjacent(leg, other));
    if (!known && leg && !legs.has(leg.id)) addLeg(leg);
    return known?.id ?? row.legId;
  }

  const rows = [...review.events].sort(compareEvents);
  const withKeptAddresses = findKeptAddresses(rows, matches);
  const onOtherFlights = findOnOtherFlights(rows);
  const verdicts = rows.map((row): Verdict => {
    const before = matches.get(row.id) ?? null;
    const declined = [...(row.declined ?? [])];
    if (before && continuesStay(row, before, rows[0]?.date)) declined.push("date");
    const said = before ? withoutSay(row, before, declined) : row;
    const legId = legIdOf(said, before);
    const thatDay = { ...roster, travelling: partiesOn(said.date) };
    const after = before
      ? mergeRow(said, before, legId, thatDay)
      : withKeptAddresses({
          ...pick(row, EVENT_FIELD_NAMES),
          ...attendanceOf(row, null, thatDay),
          legId,
        });
    if (before) after.connectedUserIds = peopleWithout(onOtherFlights(said), after, roster);
    const leg = legs.get(legId);
    const isNewThere = after.date !== before?.date || legId !== before.legId;
    if (leg?.before && isNewThere) leg.after = covering(leg.after, after.date);
    const verdict = { row, before, after, wasDeleted: !before && past.wasDeleted(row) };
    if (!before) return { ...verdict, state: "new", changed: [], reverts: [], doubts: doubtsOf(row) };
    const changed = EVENT_FIELD_NAMES.filter((field) => !isSame(before[field], after[field]));
    const doubts = doubtsOf(row).filter((doubt) => bearsOn(changed, row, doubt));
    const reverts = revertsOf({ ...said, legId }, before.id, changed, past);
    return { ...verdict, state: changed.length > 0 ? "changed" : "same", changed, reverts, doubts };
  });

  return {
    ...roster,
    verdicts,
    legs: [...legs.values()].sort((a, b) => compareLegs(a.after, b.after)),
    lacking: lackingIn(tour.events, verdicts),
  };
}
