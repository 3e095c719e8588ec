import type { FeedItem } from "@lobbycall/domain/changes/feed";
import { isOutdated } from "@lobbycall/domain/changes/net";
import { isCancelled, isWaiting, lateTimes } from "@lobbycall/domain/flights/status";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { toLocal } from "@lobbycall/domain/time/zones";

import { dayAndTime, joined, originText } from "./eventText";
import type { TourWording } from "./fieldText";
import { travellersText } from "./partyText";

function whenText(event: TourEvent, { t, format }: TourWording): string {
  const { startLocal, timezone, date } = event;
  const late = lateTimes(event);
  if (late)
    return t("event.flight.delayedTo", { time: dayAndTime(format, toLocal(late.start, timezone), timezone) });
  const when = startLocal ? dayAndTime(format, startLocal, timezone) : format.day(date);
  if (isWaiting(event)) return `${when} (${t("event.flight.states.delayed")})`;
  const isInDoubt = event.unconfirmedFields.some((flag) => ["date", "startLocal", "timezone"].includes(flag));
  return isInDoubt ? `${when} (${t("common.unconfirmed")})` : when;
}

/** When and where an event is as things stand, or that it is off. */
export function standingText(event: TourEvent | undefined, wording: TourWording): string {
  const { t } = wording;
  if (!event) return t("changes.removed");
  if (isCancelled(event)) return t(event.cancelled ? "changes.cancelled" : "event.flight.states.cancelled");
  return joined([whenText(event, wording), originText(event)]);
}

/** For a save of one event. Null while its time and status still hold. */
export function sinceThenText(
  { entries }: FeedItem,
  event: TourEvent | undefined,
  wording: TourWording,
): string | null {
  return event && entries.some((entry) => isOutdated(entry, event))
    ? wording.t("changes.chase.standing", { facts: standingText(event, wording) })
    : null;
}

/** Each party has a "Lobby call", so a text that both of them read has to say whose it is. Empty for everyone's. */
export function whoseText(event: TourEvent | undefined, wording: TourWording): string {
  return event ? travellersText(wording, { ...wording.copy, userId: null }, event) : "";
}
