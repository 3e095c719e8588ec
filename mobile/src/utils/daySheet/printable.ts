import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import { type DaySheet, type DaySheetChoice, daySheetsOf } from "@lobbycall/domain/day/sheet";
import { dateOf } from "@lobbycall/domain/time/dates";
import { toLocal } from "@lobbycall/domain/time/zones";
import type { TFunction } from "i18next";

import { MARGIN, PAGE_STYLE, typeSizeFor } from "./pageStyle";
import { type PageWords, pageWordsOf } from "./pageWords";
import type { Printable } from "../../types/printable";
import { joined, timeText, type Wording } from "../eventText";

const PAPERS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
const LETTER_COUNTRIES = ["US", "CA", "MX", "PH", "CL", "CO"];

type Markup = { markup: string };
type Part = string | number | false | Markup | Part[];

function markupOf(part: Part): string {
  if (Array.isArray(part)) return part.map(markupOf).join("");
  if (typeof part === "object") return part.markup;
  return String(part || "").replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** Whatever is put into the template stays text, unless it was made by this. */
function tags(template: TemplateStringsArray, ...parts: Part[]): Markup {
  return { markup: template.map((piece, index) => piece + markupOf(parts[index] ?? "")).join("") };
}

const doubtMark = (text: string) => text && tags` <span class="mark doubt">${text}</span>`;

function box({ label, name, lines, doubt }: PageWords["boxes"][number]): Markup {
  return tags`<div><h2>${label}</h2><b>${name}</b>${doubtMark(doubt)}${lines.map((line) => tags`<p>${line}</p>`)}</div>`;
}

function row({
  when,
  title,
  isCancelled,
  news,
  doubts,
  where,
  who,
  remark,
}: PageWords["rows"][number]): Markup {
  const strong = (text: string) => (isCancelled ? tags`<s>${text}</s>` : tags`<b>${text}</b>`);
  const marks = [news && tags` <span class="mark">${news}</span>`, doubtMark(doubts)];
  return tags`<tbody>
    <tr><td rowspan="${remark ? 2 : 1}">${strong(when)}</td><td>${strong(title)}${marks}</td><td>${where}</td><td>${who}</td></tr>
    ${remark && tags`<tr><td class="remark" colspan="3">${remark}</td></tr>`}
  </tbody>`;
}

function page(t: TFunction, words: PageWords, subject: string, asOf: string): Markup {
  const { heading, cities, timeHeading, boxes, rows, phones } = words;
  const columns = [timeHeading, t("daySheet.paper.what"), t("daySheet.paper.where"), t("daySheet.paper.who")];
  const table = tags`<table><thead><tr>${columns.map((name) => tags`<th>${name}</th>`)}</tr></thead>${rows.map(row)}</table>`;
  const numbers = phones.map(({ name, phone }) => tags`<p><b>${name}</b> <span>${phone}</span></p>`);
  return tags`<section class="day-sheet" style="font-size: ${typeSizeFor(words)}pt">
    <p class="ends"><b>${subject}</b><span>${asOf}</span></p>
    <h1 class="ends"><span>${heading}</span><span>${cities}</span></h1>
    <div class="boxes">${boxes.map(box)}</div>
    ${rows.length > 0 ? table : tags`<p>${t("daySheet.paper.nothing")}</p>`}
    ${phones.length > 0 && tags`<footer><h2>${t("daySheet.paper.phones")}</h2><div class="phones">${numbers}</div></footer>`}
  </section>`;
}

/** `asOf` is when the device last heard from the server, which is all that the paper can vouch for. */
export type SheetOrder = DaySheetChoice & { dates: string[]; asOf: number };

export type PrintableDays = Printable & Pick<DaySheet, "tickable">;

/** The day sheets of some dates, a page each. */
export function printableDays(
  wording: Wording,
  itinerary: Itinerary,
  { dates, asOf, ...choice }: SheetOrder,
): PrintableDays {
  const { t, format } = wording;
  const { tour, legs, members, userId } = itinerary;
  const [first = "", last = first] = [dates[0], dates.at(-1)];
  const leg = legs.find(({ startDate, endDate }) => startDate <= first && first <= endDate);
  const zone = leg?.timezone ?? tour.defaultTimezone;
  const local = toLocal(asOf, zone);
  const asOfText = t("daySheet.paper.asOf", {
    when: `${format.fullDate(dateOf(local))} ${timeText(local, zone)}`,
  });
  const sheets = daySheetsOf(itinerary, dates, choice);
  const subject = joined([
    tour.name,
    choice.whose === "mine" && format.person(members.find((member) => member.userId === userId)),
    sheets[0]?.partyName,
    choice.isForVenue && t("daySheet.forVenue"),
  ]);

  const pages = sheets.map((sheet) => page(t, pageWordsOf(wording, itinerary, sheet), subject, asOfText));
  return {
    ...PAPERS[LETTER_COUNTRIES.includes(leg?.countryCode ?? "") ? "letter" : "a4"],
    margin: MARGIN,
    title: joined([t("daySheet.title"), first, last !== first && `– ${last}`, subject], " "),
    locale: format.locale,
    tickable: sheets.at(-1)?.tickable ?? [],
    body: `<style>${PAGE_STYLE}</style>${markupOf(pages)}`,
  };
}
