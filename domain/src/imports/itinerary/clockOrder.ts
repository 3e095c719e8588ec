import type { Item } from "./entry";
import { mayBelongToNightBefore } from "../../edits/eventRules";
import { doubtsWhere } from "../doubts";
import { type Clock, otherHalf } from "../language/times";

const EVENING = "17:00";
const LATE_EVENING = "19:00";
const OVERLAP_MINUTES = 45;
/** Without am or pm, an hour before this is taken for the afternoon, unless it opens the day with a journey. */
const EARLIEST_CALL = "07:00";

/** Times that fall back by more than this may belong to another day, whose date we failed to read. */
const SETBACK_HOURS = 2;

const minutesOf = (time: string) => 60 * Number(time.slice(0, 2)) + Number(time.slice(3));
const isSmallHours = (time: string) => mayBelongToNightBefore(`0000-00-00T${time}`);

/** Whether a file's times can be taken as they stand: it has a 19:00 or an 07:30, and never says pm. */
export function writes24Hours(texts: string[]): boolean {
  const has = (pattern: RegExp) => texts.filter((text) => pattern.test(text)).length;
  return (
    has(/(?<![\d.])(?:0\d|1[3-9]|2[0-3])(?:[:.h]?[0-5][05](?![\d.])|시)/i) >
    2 * has(/\d ?[ap]\.?m\b|오[전후]/i)
  );
}

function settleHalf(item: Item, start: Clock, previous: string | null): Item {
  const later = otherHalf(start.time);
  const opensEarly =
    previous === null &&
    ((item.type ?? "call_time") !== "call_time" || /breakfast|wake|lobby|기상|조식/i.test(item.title));
  const isAfterMidnight = previous !== null && previous >= LATE_EVENING && isSmallHours(start.time);
  // Two groups' times may overlap: 9:15 after 9:30 is the same morning.
  const isPast = previous !== null && minutesOf(previous) - minutesOf(start.time) > OVERLAP_MINUTES;
  const isLater =
    item.type === "show"
      ? start.time < "11:00" || isPast
      : previous
        ? isPast
        : start.time < EARLIEST_CALL && !opensEarly;
  const time = isLater && !isAfterMidnight ? later : start.time;
  const endsLater = item.end?.eitherHalf && item.end.time < time && otherHalf(item.end.time) > time;
  const end = item.end && endsLater ? { ...item.end, time: otherHalf(item.end.time) } : item.end;
  return {
    ...item,
    start: { ...start, time },
    end,
    doubts: [...item.doubts, ...doubtsWhere({ startLocal: "am_or_pm", endLocal: end && "am_or_pm" })],
  };
}

/** A curfew at 12, after the evening's show, is at midnight. */
function onTwelveHours(item: Item, start: Clock, previous: string | null): Item {
  if (start.eitherHalf) return settleHalf(item, start, previous);
  const isMidnight =
    start.time.startsWith("12") &&
    (previous ?? "") >= EVENING &&
    /curfew|(?:load|get|lights)[ -]?out/i.test(item.title);
  return isMidnight ? { ...item, start: { ...start, time: otherHalf(start.time) } } : item;
}

/** A day that opens with "12:00" and goes on with "5:30 am" has begun at midnight. */
function withMidnightStart(items: Item[]): Item[] {
  const [first, ...others] = items;
  const next = others[0]?.start;
  if (
    !first?.start?.time.startsWith("12") ||
    !next ||
    next.eitherHalf ||
    next.time >= EARLIEST_CALL ||
    others.length < 2
  )
    return items;
  const doubts = [...first.doubts, ...doubtsWhere({ startLocal: "am_or_pm" })];
  return [{ ...first, start: { ...first.start, time: otherHalf(first.start.time) }, doubts }, ...others];
}

/**
 * Reads a day's times in their order: 4:30 after lunch is the afternoon, and 01:30 after the show is the next
 * morning. Both are guesses, and are marked so.
 */
export function inClockOrder(items: Item[], is24Hours: boolean): Item[] {
  let previous: string | null = null;
  let isPastMidnight = false;
  let hasStartedOver = false;
  return (is24Hours ? items : withMidnightStart(items)).map((written, index) => {
    const item = written.start && !is24Hours ? onTwelveHours(written, written.start, previous) : written;
    if (!item.start) return item;
    const { time } = item.start;
    const followsEvening = previous !== null && previous >= EVENING && isSmallHours(time);
    isPastMidnight = followsEvening || (isPastMidnight && time < "12:00");
    hasStartedOver ||=
      index > 1 && !isPastMidnight && parseInt(previous ?? time) - parseInt(time) > SETBACK_HOURS;
    // Across the date line a flight lands before it left.
    previous =
      item.type === "journey_flight" && item.end && item.end.time < time && time < EVENING
        ? item.end.time
        : time;
    const isGuessedNight = isPastMidnight && item.start.addedDays === 0;
    return {
      ...item,
      start: isGuessedNight ? { ...item.start, addedDays: 1 } : item.start,
      doubts: [
        ...item.doubts,
        ...doubtsWhere({
          date: hasStartedOver && "times_start_over",
          startLocal: isGuessedNight && "after_midnight",
        }),
      ],
    };
  });
}
