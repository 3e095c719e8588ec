import { typeOf } from "../language/eventTypes";
import { opensWithTime } from "../language/sentences";
import { hasWords, tidy } from "../language/text";
import { type Clock, findTimes } from "../language/times";
import { ARRIVAL_WORDS, UNDECIDED } from "../language/vocabulary";

/** A time with the words that go with it. `written` is the time as it stood in the text. */
export type Clause = { words: string; written: string; start: Clock | null; end: Clock | null };

/** "Load-in 17:30, set time TBA" */
const UNTIMED_LAST = /^(.*)[,;/|]([^\d,;/|]+)$/s;
/** The start of "(asleep by 10:30pm)" or "(the stands open at 9:30am)", but not of "(doors at 7pm)". */
const IN_REMARK = /\((?:[^)]* by|(?:[^) ]+ ){3,}at) $/i;
const LAST_PHRASE = /^(.*(?:[\t|·•,;(]|\s[-–—/]\s|\.\s))(.*\p{L}.*)$/su;

/** Among a day's bullet points: "- Performance at Wigmore Hall", "• Afternoon rehearsal", but not "• Concert dress". */
const BULLETED_EVENT =
  /^[-•*]\s(?:(?:Morning|Afternoon|Evening) (?:[Rr]ehearsal|[Ss]ound.?check|[Cc]oncert|[Pp]erformance)\b|(?:Concert|Perform(?:ance)?|Rehearsal) at (?:the )?\p{Lu})/u;

/** "Soundcheck TBC", "Evening: concert at St Mary's". */
export const isUntimedEvent = (text: string): boolean =>
  UNDECIDED.test(text)
    ? typeOf(text) !== null
    : BULLETED_EVENT.test(text) ||
      (/^(?:morning|afternoon|evening|[ap]m)(?::|\t| [-–])/i.test(text) && typeOf(text) === "show");

/** "Berlin, Lido – doors" is a place, and then the label of the time that follows. */
function splitLead(lead: string): { heading: string; label: string } {
  const [, heading = "", phrase = lead] = LAST_PHRASE.exec(lead) ?? [];
  return typeOf(phrase) || /:\s*$/.test(phrase) ? { heading, label: phrase } : { heading: lead, label: "" };
}

/** Whether the time after these words only explains the first: "19:00 Doors (bar closes 23:00)", "… Be back by 1:15". */
function isRemark(before: string): boolean {
  const [, label = "", link] = /([^,;.(/|\t]*?)(\b(?:at|by|around|before|after|from) )?$/i.exec(before) ?? [];
  if (ARRIVAL_WORDS.test(label)) return false;
  return (
    /\([^)]*$/.test(before) ||
    (link !== undefined && !(/^at/i.test(link) && label.trim().split(" ").length < 3 && typeOf(label)))
  );
}

/** A Korean timetable's short word for a departure: "09:15발". */
export const DEPARTS = /(?<=\d[시분]?) ?발(?![가-힣])/;

/** "시청 앞 09:15발 (솔숲 온천 11:00착)" is one ride, with its start and its end. */
export function timetableRide(text: string): Clause | null {
  const [leaves, arrives, another] = DEPARTS.test(text) ? findTimes(text) : [];
  if (!leaves || another || text.search(DEPARTS) !== leaves.end) return null;
  if (arrives && !/^ ?도?착/.test(text.slice(arrives.end))) return null;
  const from = tidy(text.slice(0, leaves.start));
  const rest = tidy(text.slice(leaves.end, arrives?.start).replace("발", ""));
  return {
    words: arrives && rest ? `${from} → ${rest} 이동` : `${from} 출발\t${rest}`,
    written: text.slice(leaves.start, (arrives ?? leaves).end),
    start: leaves.from,
    end: arrives?.from ?? null,
  };
}

/**
 * Cuts "Doors 19:00 / Show 20:00" or "14:00 rehearsal, 19:00 show" into a clause for each time.
 * `heading` is what the line says besides.
 */
export function splitClauses(text: string, military: boolean): { heading: string; clauses: Clause[] } {
  const times = findTimes(text, military).filter(
    ({ start }, index) =>
      index === 0 ||
      !(opensWithTime(text) || IN_REMARK.test(text.slice(0, start))) ||
      !isRemark(text.slice(0, start)),
  );
  const [, timed = "", untimed = ""] = UNTIMED_LAST.exec(text) ?? [];
  // In "16:00 Arrive, unload, go to supper (TBA)" the time holds for the whole list.
  const endsList = untimed.includes("(") && opensWithTime(text) && typeOf(untimed) === "call_time";
  if (times.length > 0 && !endsList && typeOf(untimed) && UNDECIDED.test(untimed)) {
    const { heading, clauses } = splitClauses(timed, military);
    return { heading, clauses: [...clauses, { words: untimed, written: "", start: null, end: null }] };
  }

  const between = [...times, null].map((time, index) => text.slice(times[index - 1]?.end, time?.start));
  const [lead = "", tail = ""] = [between[0], between.at(-1)];
  const clauses = times.map(({ start, end, from, until }) => ({
    words: "",
    written: text.slice(start, end),
    start: from,
    end: until,
  }));
  // "Drive through the Cotswolds, 17.30 evensong": the time belongs to the words that follow it closely.
  if (
    clauses.length === 1 &&
    /(?:,| an?| the) $/.test(lead) &&
    typeOf(lead) &&
    typeOf(/^(?: \p{L}+){1,2}/u.exec(tail)?.[0] ?? "")
  )
    return { heading: lead, clauses: clauses.map((clause) => ({ ...clause, words: tail })) };
  if (clauses.length < 2) {
    return {
      heading: clauses.length > 0 ? "" : text,
      clauses: clauses.map((clause) => ({ ...clause, words: between.join("\t") })),
    };
  }

  const { heading, label } = splitLead(lead);
  const labelsLead = label !== "" && typeOf(tail) === null;
  const merged: Clause[] = [];
  clauses.forEach((clause, index) => {
    const [before = "", after = "", last] = [between[index], between[index + 1], merged.at(-1)];
    const words = labelsLead ? (index === 0 ? label : before) : after;
    const arrival = new RegExp(`(?:${ARRIVAL_WORDS.source})[^\\t,]{0,20}$`, "i");
    if (last && !last.end && arrival.test(tidy(before))) {
      const ownWords = `${last.words.trim().replace(arrival, "")}\t${labelsLead ? "" : after}`;
      Object.assign(last, {
        end: clause.start,
        words: ownWords,
        written: `${last.written} ${clause.written}`,
      });
    } else {
      merged.push({ ...clause, words: /^[\s,]*(and|or|및)\s*$/i.test(words) ? "" : words });
    }
  });
  // "Shows 14:00 & 19:00" names both at once.
  const shared = (index: number) =>
    (labelsLead ? merged.slice(0, index).reverse() : merged.slice(index)).find(({ words }) =>
      hasWords(words),
    );
  return {
    heading: labelsLead ? `${heading}\t${tail}` : lead,
    clauses: merged.map((clause, index) =>
      hasWords(clause.words) ? clause : { ...clause, words: shared(index)?.words ?? "" },
    ),
  };
}
