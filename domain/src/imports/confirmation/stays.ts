import { findHotel } from "./hotel";
import { doubtsWhere } from "../doubts";
import { aStay } from "../itinerary/bookings";
import type { Entry } from "../itinerary/entry";
import { findDates } from "../language/calendar";
import { findDateMentions } from "../language/dateMentions";
import { roleOf, splitAtColon } from "../language/labels";
import { hasDate, hasTime, opensWithDate } from "../language/sentences";
import { hasHangul, tidy, without } from "../language/text";
import { findTimes } from "../language/times";
import { joinWrapped, overlapOf } from "../layout/header";
import { isDoubtful, type Line, textOf } from "../layout/lines";

/** "Dates of stay: 12–14 March" gives the check-out too. */
const CHECK_IN =
  /check(?:ing)?[ -]?in\b(?: date| time)?|arriv(?:al|e|ing)\b(?: date)?|stay dates|(?:dates|period) of stay|체크인|입실|(?:이용|숙박|투숙) ?(?:기간|일[자정]?)/i;
const CHECK_OUT = /check(?:ing)?[ -]?out\b(?: date| time)?|depart(?:ure|ing)?\b(?: date)?|체크아웃|퇴실/i;
const EITHER = new RegExp(`${CHECK_IN.source}|${CHECK_OUT.source}`, "i");
/** The end of the label "Check-in (local time)". */
const LABELS_REMARK = /^ ?\([^\d()]*\)/;
const STAY_WORDS = /check[ -]?out|\bnights?\b|\brooms?\b|hotel|체크아웃|퇴실|\d박/i;
/** The most lines that a value stacked under its label takes. Other columns' lines can lie between them. */
const TALLEST_BOX = 5;

type Labelled = { label: string; value: string; row: number };

/** What follows each such label: in its cell, beside it, or stacked under it as "CHECK-IN / 3 / MARCH / from 15:00". */
function valuesOf(lines: Line[], labels: RegExp): Labelled[] {
  return lines.flatMap(({ cells }, row) =>
    cells.flatMap((cell, column) => {
      const under = lines
        .slice(row + 1, row + 2 * TALLEST_BOX)
        .flatMap((line) => line.cells.find((other) => overlapOf(other, cell) > 0)?.text ?? [])
        .slice(0, TALLEST_BOX);
      const stack = [cell.text, ...under].reduce(joinWrapped);
      const label = labels.exec(stack);
      if (!label || label.index >= cell.text.length) return [];
      const after = (text: string) => text.slice(label.index + label[0].length).replace(LABELS_REMARK, "");
      const upToNextLabel = (text: string) => text.replace(labels, "").split(EITHER)[0] ?? "";
      const beside = [after(cell.text), ...cells.slice(column + 1).map(({ text }) => text)].join("\t");
      const runOn = column === cells.length - 1 ? (lines[row + 1]?.cells[0]?.text ?? "") : "";
      // "Mar 05" over "Check In: 3:00 PM"
      const over = lines[row - 1]?.cells.find((other) => overlapOf(other, cell) > 0)?.text;
      const dated = over && hasTime(cell.text) && !hasDate(beside) ? `${over}\t${beside}` : "";
      const values = [beside, after(stack), runOn, dated].map(upToNextLabel);
      const value =
        values.find(opensWithDate) ?? values.slice(0, 1).find((text) => hasDate(text) || hasTime(text));
      return value ? { label: tidy(label[0]), value, row } : [];
    }),
  );
}

/** The hotel stays of a voucher or confirmation. With `hasJourneys`, Arrival and Departure are a journey's. */
export function findStays(lines: Line[], today: string, hasJourneys: boolean): Entry[] {
  const texts = lines.map(textOf);
  if (!texts.some((text) => STAY_WORDS.test(text))) return [];
  const own = (labels: RegExp) =>
    valuesOf(lines, labels).filter(({ label }) => !hasJourneys || !/^(?:arr|dep)/i.test(label));
  const labelled = [...own(CHECK_IN), ...own(CHECK_OUT)].sort((a, b) => a.row - b.row);
  // The file's other dates may settle the order of day and month.
  const dates = findDates([...labelled.map(({ value }) => value), ...texts.filter(hasDate)], today);
  const facts = labelled.flatMap((fact, index) => {
    const [day, last] = dates[index] ?? [];
    const [time] = findTimes(without(fact.value, findDateMentions(fact.value)));
    const own = { ...fact, isIn: CHECK_IN.test(fact.label), day, time };
    const label = hasHangul(fact.label) ? "체크아웃" : "Check-out";
    return own.isIn && last?.endsRange
      ? [own, { ...fact, label, isIn: false, day: last, time: undefined }]
      : own;
  });
  const arrivals = facts.filter(
    ({ isIn, day }, index) =>
      isIn && day && facts.findIndex((other) => other.isIn && other.day?.date === day.date) === index,
  );

  // Of several stays, each begins at the label Hotel above its check-in.
  const starts = arrivals.map(({ row }, index) => {
    const named = texts
      .slice(0, row + 1)
      .findLastIndex((text) => roleOf(splitAtColon(text)?.label ?? text.split("\t")[0] ?? "") === "hotel");
    return index === 0 ? 0 : Math.max(named, (arrivals[index - 1]?.row ?? 0) + 2);
  });
  return arrivals.flatMap(({ day, label, value }, index): Entry[] => {
    const [start = 0, end = lines.length] = starts.slice(index);
    const within = facts.filter((fact) => fact.row >= start && fact.row < end);
    const leaves = within.find((fact) => !fact.isIn && fact.day && day && fact.day.date > day.date);
    if (!day || (hasJourneys && !leaves)) return [];
    const timeOf = (isIn: boolean) => within.find((fact) => fact.isIn === isIn && fact.time)?.time;
    const hotel = findHotel(lines.slice(start, end));
    const source = [hotel.name, `${label} ${tidy(value)}`, leaves && `${leaves.label} ${tidy(leaves.value)}`]
      .filter(Boolean)
      .join("\n");
    const checkOut = {
      label: leaves?.label ?? "",
      day: leaves?.day,
      clock: timeOf(false)?.until ?? timeOf(false)?.from ?? null,
    };
    const stay = aStay(source, hotel, timeOf(true)?.from ?? null, checkOut);
    const misread = (text: string | null) =>
      text && lines.slice(start, end).some((line) => isDoubtful(line, text)) && "hard_to_read";
    const doubts = doubtsWhere({
      date: day.doubt ?? misread(value),
      locationName: hotel.name ? misread(hotel.name) : "unclear_layout",
      address: misread(hotel.address),
    });
    return [
      {
        ...stay,
        type: "hotel_checkin",
        date: day.date,
        town: hotel.town,
        doubts: [...stay.doubts, ...doubts],
      },
    ];
  });
}
