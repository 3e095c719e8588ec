import { chosenFlags } from "../edits/eventRules";
import type { EventFields, Flag } from "../schemas/event";
import type { Draft, DraftEvent, DraftLeg } from "../schemas/import";
import type { LegFields } from "../schemas/leg";

/** What the reader doubted. An address or time that the file simply lacks gives nothing to check. */
export const doubtsOf = (event: DraftEvent): Flag[] => chosenFlags(event.unconfirmedFields, [event]);

export function countDoubtful({ legs, events }: Draft): number {
  return (
    legs.filter((leg) => leg.unconfirmed).length + events.filter((event) => doubtsOf(event).length > 0).length
  );
}

/** A leg as its editor takes it, with what is unknown left blank. */
export function plannedLeg(leg: DraftLeg): LegFields & { id: string } {
  return { ...leg, city: leg.city ?? "", countryCode: leg.countryCode ?? "" };
}

const confirm = (event: DraftEvent, flag: Flag): DraftEvent => ({
  ...event,
  unconfirmedFields: event.unconfirmedFields.filter((other) => other !== flag),
});

export function withEvent(draft: Draft, id: string, fields: EventFields): Draft {
  return {
    ...draft,
    events: draft.events.map((event) => (event.id === id ? { ...event, ...fields } : event)),
  };
}

/** A draft's events took their zone from their leg's city, so they follow when that is corrected or confirmed. */
export function withLeg(draft: Draft, before: DraftLeg, fields: LegFields): Draft {
  const follows = ({ legId, timezone }: DraftEvent) => legId === before.id && timezone === before.timezone;
  const inNewZone = (event: DraftEvent) => ({
    ...(before.unconfirmed ? confirm(event, "timezone") : event),
    timezone: fields.timezone,
  });
  return {
    ...draft,
    legs: draft.legs.map((leg) => (leg.id === before.id ? { ...leg, ...fields, unconfirmed: false } : leg)),
    events: draft.events.map((event) => (follows(event) ? inNewZone(event) : event)),
  };
}

/** A leg takes its events along. */
export function withoutItem(draft: Draft, id: string): Draft {
  return {
    ...draft,
    legs: draft.legs.filter((leg) => leg.id !== id),
    events: draft.events.filter((event) => event.id !== id && event.legId !== id),
  };
}

/** One guess, such as the year, marks every date of a file. */
export function withDatesConfirmed(draft: Draft): Draft {
  return { ...draft, events: draft.events.map((event) => confirm(event, "date")) };
}
