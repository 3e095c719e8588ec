import { arrivalOf } from "@lobbycall/domain/journey/delays";
import type { Transfer } from "@lobbycall/domain/journey/overlaps";
import type { Detour, MovedTimes } from "@lobbycall/domain/moves/move";
import { dateOf, timeOf } from "@lobbycall/domain/time/dates";
import { endZone } from "@lobbycall/domain/time/eventTimes";
import { toLocal } from "@lobbycall/domain/time/zones";

import { dayMark, joined, momentText, timeText, type Wording } from "./eventText";
import type { Format } from "./format";

/** "23:30" and "00:15 +1", with their days if the event moves to another. */
export function moveText(
  format: Format,
  from: MovedTimes,
  to: MovedTimes,
  field: "startLocal" | "endLocal" = "startLocal",
) {
  function textOf({ date, [field]: local }: MovedTimes): string {
    if (local === null) return format.day(date);
    return from.date === to.date
      ? joined([timeOf(local), dayMark(local, date)], " ")
      : momentText(format, local, "");
  }
  const keepsTime = from.date !== to.date && timeOf(from[field] ?? "") === timeOf(to[field] ?? "");
  return {
    before: keepsTime ? format.day(dateOf(from[field] ?? from.date)) : textOf(from),
    after: textOf(to),
  };
}

/** `isMended`: it would apply, but for something that is ticked. */
export type Warning = { key: string; text: string; isMended?: boolean };

/** For each time that a change of the clocks makes another than was meant. */
export function detourWarnings(
  t: Wording["t"],
  moves: { id: string; event: { title: string }; detours?: Detour[] }[],
): Warning[] {
  return moves.flatMap(({ id, event: { title }, detours = [] }) =>
    detours.map(({ field, cause, meant, given, zone }) => ({
      key: `${id} ${field}`,
      text: [
        t(`offers.detour.${cause}`, { time: timeOf(meant) }),
        t(`offers.detour.${field}`, { title, time: timeText(given, zone) }),
      ].join(" "),
    })),
  );
}

/** For a journey that leaves before the previous one has arrived. */
export function overlapText({ t, format }: Wording, { from, to }: Transfer): string {
  const { date, timezone, title } = to.event;
  const arrivalZone = from.end === null ? from.event.timezone : endZone(from.event);
  return t(from.end === null ? "offers.leavesBeforeStart" : "offers.leavesFirst", {
    journey: title,
    start: momentText(format, toLocal(to.start, timezone), date),
    previous: from.event.title,
    arrival: momentText(format, toLocal(arrivalOf(from), arrivalZone), date),
  });
}
