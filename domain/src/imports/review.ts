import { withChecks } from "./checkDraft";
import { doubtsOf, withDoubts } from "./doubts";
import type { Doubt } from "../schemas/doubt";
import type { EventFields } from "../schemas/event";
import type { Draft, DraftEvent, DraftLeg } from "../schemas/import";
import type { LegFields } from "../schemas/leg";

export function countDoubtful({ legs, events }: Draft): number {
  return (
    legs.filter((leg) => leg.unconfirmed).length + events.filter((event) => doubtsOf(event).length > 0).length
  );
}

/** A leg as its editor takes it, with what is unknown left blank. */
export function plannedLeg(leg: DraftLeg): LegFields & { id: string } {
  return { ...leg, city: leg.city ?? "", countryCode: leg.countryCode ?? "" };
}

function confirm(event: DraftEvent, ...fields: Doubt["field"][]): DraftEvent {
  const others = doubtsOf(event).filter(({ field }) => !fields.includes(field));
  return withDoubts(event, others);
}

/** The editor shows an event's type and leg, so only the doubts that still have their flag outlast it. */
export function withEvent(draft: Draft, id: string, fields: EventFields): Draft {
  const edited = (event: DraftEvent): DraftEvent => ({
    ...event,
    ...fields,
    startCity: fields.legId === event.legId && fields.timezone === event.timezone ? event.startCity : null,
    addressCity: fields.address === event.address ? event.addressCity : null,
    doubts: event.doubts.filter(({ field }) => fields.unconfirmedFields.some((flag) => flag === field)),
  });
  const events = draft.events.map((event) => (event.id === id ? edited(event) : event));
  return withChecks({ ...draft, events }, draft);
}

/** A draft's events took their zone from their leg's city, so they follow when that is corrected or confirmed. */
export function withLeg(draft: Draft, before: DraftLeg, fields: LegFields): Draft {
  const follows = ({ legId, timezone }: DraftEvent) => legId === before.id && timezone === before.timezone;
  const inNewZone = (event: DraftEvent) => ({
    ...confirm(event, "city", "timezone"),
    timezone: fields.timezone,
  });
  const legs = draft.legs.map((leg) =>
    leg.id === before.id ? { ...leg, ...fields, unconfirmed: false } : leg,
  );
  const events = draft.events.map((event) => (follows(event) ? inNewZone(event) : event));
  return withChecks({ ...draft, legs, events }, draft);
}

/** A leg takes its events along. */
export function withoutItem(draft: Draft, id: string): Draft {
  const legs = draft.legs.filter((leg) => leg.id !== id);
  const events = draft.events.filter((event) => event.id !== id && event.legId !== id);
  return withChecks({ ...draft, legs, events }, draft);
}

/** One guess, such as the year, marks every date of a file. */
export function withDatesConfirmed(draft: Draft): Draft {
  return { ...draft, events: draft.events.map((event) => confirm(event, "date")) };
}
