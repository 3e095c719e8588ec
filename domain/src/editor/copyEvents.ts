import { inLegOrder, isWithinLeg, type PlannedTour } from "./plan";
import { endAfter, lengthOf, movedByDays } from "./retime";
import { followingTitle } from "./suggestedTitle";
import { promoterIdsOf } from "../crew/nobody";
import { chosenFlags, timeProblem, withAutomaticFlags } from "../edits/eventRules";
import { pick } from "../edits/merge";
import { EMPTY_DETAILS, EVENT_FIELD_NAMES, fieldsWhere } from "../events/fields";
import type { EventFields } from "../inputs/event";
import type { PartiesOn } from "../parties/handovers";
import { except, peopleIn, regroup } from "../parties/roster";
import type { Locale } from "../schemas/user";
import { daysBetween } from "../time/dates";
import { endZone } from "../time/eventTimes";

const NEVER_COPIED = pick(EMPTY_DETAILS, fieldsWhere("copied", "never"));
const LEFT_IN_LAST_CITY = pick(EMPTY_DETAILS, fieldsWhere("copied", "inSameCity"));

export type CopyOptions = { keepDetails?: boolean; locale?: Locale; partiesOn?: PartiesOn };

type EventCopy = {
  fields: EventFields;
  changesLeg: boolean;
  /** The clocks skip one of its times on the new day, so that time was left empty. */
  lostTime: boolean;
};

function withPossibleTimes(event: EventFields): EventFields {
  const field = timeProblem(event)?.field;
  if (!field) return event;
  return withPossibleTimes({ ...event, [field === "endLocal" ? field : "startLocal"]: null });
}

/** An arrival on another zone's clock means nothing in this one, so it is reckoned from the length, and doubted. */
function inOneZone(copy: EventFields, timezone: string, length: number | null): EventFields {
  const moved = { ...copy, timezone, endTimezone: null };
  if (copy.endLocal === null || endZone(copy) === copy.timezone) return moved;
  const endLocal = length === null ? null : endAfter(moved, length);
  return { ...moved, endLocal, unconfirmedFields: [...copy.unconfirmedFields, "endLocal"] };
}

/**
 * The event at the same wall-clock times on another day. In another leg it takes that leg's zone and leaves
 * the last city's promoters behind, and its places too unless they are asked for.
 */
export function copyEventTo(
  date: string,
  event: EventFields,
  { legs, members, parties = [] }: Pick<PlannedTour, "legs" | "members" | "parties">,
  { keepDetails = false, locale = "en", partiesOn = () => parties }: CopyOptions = {},
): EventCopy {
  const own = legs.find((leg) => leg.id === event.legId);
  const covering = inLegOrder(legs).filter((leg) => isWithinLeg(date, leg));
  const other = own && covering.includes(own) ? undefined : covering.at(-1);
  const copy = movedByDays(pick(event, EVENT_FIELD_NAMES), daysBetween(event.date, date));
  Object.assign(copy, NEVER_COPIED);
  // Whoever sat the original out, or joined its party after it, belongs on the copy. Whoever is replaced by then does not.
  if (copy.partyIds.length > 0) {
    const peopleOn = (day: string) => peopleIn(copy.partyIds, partiesOn(day));
    const moved = { coming: peopleOn(date), going: peopleOn(event.date) };
    copy.connectedUserIds = regroup(copy, moved, { parties: partiesOn(date), members });
  }
  if (other) {
    copy.legId = other.id;
    copy.connectedUserIds = except(copy.connectedUserIds, promoterIdsOf(members));
    if (!keepDetails) Object.assign(copy, LEFT_IN_LAST_CITY);
    // A journey that keeps its airports, or its places in two zones, keeps their zones.
    const hasOwnZones = copy.type === "journey_flight" || endZone(copy) !== copy.timezone;
    if (!keepDetails || !hasOwnZones) Object.assign(copy, inOneZone(copy, other.timezone, lengthOf(event)));
  }
  // "Pickup to The Echo" must not follow the tour to a city where there is no Echo.
  copy.title = followingTitle(event, copy, locale) ?? event.title;
  const fields = withPossibleTimes(copy);
  const flags = withAutomaticFlags(chosenFlags(copy.unconfirmedFields, [event]), fields);
  return {
    fields: { ...fields, unconfirmedFields: flags },
    changesLeg: other !== undefined,
    lostTime: fields !== copy,
  };
}
