type TimeTextProblem = "unreadable_time" | "no_such_hour" | "no_such_minute" | "wrong_half_of_day";
type TimeReading = { time: string } | { problem: TimeTextProblem };

const NAMED_TIMES = new Map([
  ["noon", "12:00"],
  ["정오", "12:00"],
  ["midnight", "00:00"],
  ["자정", "00:00"],
]);

/** Each word covers twelve hours from this one on: 밤 11시 is 23:00, and 밤 1시 is 01:00. */
const FIRST_HOURS: Record<string, number> = {
  a: 0,
  오전: 0,
  새벽: 0,
  아침: 0,
  낮: 7,
  p: 12,
  오후: 12,
  저녁: 15,
  밤: 18,
};
const PART_OF_DAY = /^(오전|새벽|아침|낮|오후|저녁|밤)|^([ap])\.? ?m\.?|([ap])\.? ?(?:m\.?)?$|(오전|오후)$/;

const CLOCK_FORMS = [
  /^(\d{1,2})(\d\d)?(?: ?(?:h|hrs?|uhr))?$/,
  /^(\d{1,2})(?: ?[:.,;h] ?| )(\d\d)(?::00)?(?: ?(?:h|hrs?|uhr|분))?$/,
  /^(\d{1,2}) ?시(?: ?(\d{1,2}) ?분?)?$/,
];

const twoDigits = (value: number) => String(value).padStart(2, "0");

function hourWithin(hour: number, firstHour: number): number | null {
  const meant = (firstHour + ((hour - firstHour + 24) % 12)) % 24;
  const isOn24HourClock = hour === 0 || hour > 12;
  return isOn24HourClock && meant !== hour ? null : meant;
}

/** The evening time that someone who typed a morning one may have meant: 19:30 for 07:30. */
export function eveningOf(time: string): string | null {
  const hour = Number(time.slice(0, 2));
  return hour >= 6 && hour < 12 ? `${hour + 12}${time.slice(2)}` : null;
}

/** Reads a time as people write it (`730`, `7.30`, `7:30 pm`, `19h30`, `오후 7시 30분`) as HH:mm. */
export function readTypedTime(typed: string): TimeReading {
  const text = typed
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
  const named = NAMED_TIMES.get(text);
  if (named) return { time: named };

  const partOfDay = PART_OF_DAY.exec(text)?.slice(1).find(Boolean);
  const clock = text.replace(PART_OF_DAY, "").replace(/반$/, "30분").trim();
  const parts = CLOCK_FORMS.map((form) => form.exec(clock)).find(Boolean);
  if (!parts) return { problem: "unreadable_time" };

  const [typedHour, minute] = [Number(parts[1]), Number(parts[2] ?? 0)];
  if (typedHour > 23) return { problem: "no_such_hour" };
  if (minute > 59) return { problem: "no_such_minute" };
  const hour = partOfDay ? hourWithin(typedHour, FIRST_HOURS[partOfDay] ?? 0) : typedHour;
  return hour === null
    ? { problem: "wrong_half_of_day" }
    : { time: `${twoDigits(hour)}:${twoDigits(minute)}` };
}
