import type { Member, Role } from "@lobbycall/domain/schemas/member";
import type { Locale } from "@lobbycall/domain/schemas/user";
import { DAY, HOUR, MINUTE } from "@lobbycall/domain/time/dates";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { ko } from "date-fns/locale/ko";
import type { TFunction } from "i18next";

const PATTERNS = {
  en: {
    locale: enUS,
    day: "EEE d MMM",
    longDay: "EEEE d MMMM",
    shortDay: "EEE d",
    monthDay: "d MMM",
    fullDate: "d MMM yyyy",
    dayOfMonth: "d",
    weekday: "EEEE",
    shortWeekday: "EEE",
    month: "MMM",
    monthYear: "MMMM yyyy",
  },
  ko: {
    locale: ko,
    day: "M월 d일 (EEE)",
    longDay: "M월 d일 EEEE",
    shortDay: "d일 (EEE)",
    monthDay: "M월 d일",
    fullDate: "yyyy년 M월 d일",
    dayOfMonth: "d일",
    weekday: "EEEE",
    shortWeekday: "EEE",
    month: "M월",
    monthYear: "yyyy년 M월",
  },
};

type Named = Pick<Member, "displayName" | "email"> & Partial<Pick<Member, "status">>;

export type Format = ReturnType<typeof createFormat>;

/** Dates, lengths of time, sizes and names, as the user's language writes them. */
export function createFormat(t: TFunction, locale: Locale) {
  const patterns = PATTERNS[locale];
  const options = { locale: patterns.locale };
  // Noon exists in every zone, so a date reads the same on every device.
  const dated = (pattern: string) => (date: string) => format(new Date(`${date}T12:00:00`), pattern, options);
  const monthDay = dated(patterns.monthDay);
  const fullDate = dated(patterns.fullDate);
  const dayOfMonth = dated(patterns.dayOfMonth);

  /** An instant on the device's own clock. An event's time never goes through this. */
  const clock = (instant: number | string) => format(instant, "HH:mm");

  function duration(ms: number): string {
    const rounded = Math.round(Math.abs(ms) / MINUTE) * MINUTE;
    // Up to two days, hours are what a traveller counts in.
    const days = rounded % DAY === 0 || rounded > 2 * DAY ? Math.floor(rounded / DAY) : 0;
    const hours = Math.floor((rounded - days * DAY) / HOUR);
    const minutes = (rounded % HOUR) / MINUTE;
    const parts = [
      days > 0 && t("common.days", { count: days }),
      hours > 0 && t("common.hours", { hours }),
      (minutes > 0 || rounded === 0) && t("common.minutes", { minutes }),
    ];
    return parts.filter(Boolean).join(" ");
  }

  function person(member?: Named | null): string {
    if (!member) return t("common.formerMember");
    return (
      member.displayName ??
      member.email ??
      t(member.status === "invited" ? "common.invitedPerson" : "common.crewMember")
    );
  }

  return {
    locale,
    day: dated(patterns.day),
    longDay: dated(patterns.longDay),
    shortDay: dated(patterns.shortDay),
    weekday: dated(patterns.weekday),
    shortWeekday: dated(patterns.shortWeekday),
    month: dated(patterns.month),
    monthYear: dated(patterns.monthYear),
    monthDay,
    fullDate,
    clock,
    duration,

    /** "2 – 23 Mar", with the year when `today` is given and lies in another. */
    range(start: string, end: string, today?: string): string {
      const year = start.slice(0, 4);
      if (!end.startsWith(year)) return `${fullDate(start)} – ${fullDate(end)}`;
      const whole = today && !today.startsWith(year) ? fullDate : monthDay;
      if (start === end) return whole(start);
      const brief = start.slice(0, 7) === end.slice(0, 7) ? dayOfMonth : monthDay;
      return locale === "ko" ? `${whole(start)} – ${brief(end)}` : `${brief(start)} – ${whole(end)}`;
    },

    /** "30 min earlier" for a negative shift, "1 day later" for a positive one. */
    shift: (ms: number) => t(ms < 0 ? "common.earlier" : "common.later", { length: duration(ms) }),

    ago(instant: number | string, now: number): string {
      const age = now - new Date(instant).getTime();
      const unit = [DAY, HOUR, MINUTE].find((length) => age >= length);
      return unit ? t("common.ago", { length: duration(age - (age % unit)) }) : t("common.justNow");
    },

    /** "05:52", "yesterday 18:05" or "2 Mar 10:12", on the device's own clock. */
    moment(instant: number | string, now: number): string {
      const daysAgo = differenceInCalendarDays(now, instant);
      if (daysAgo === 0) return clock(instant);
      return `${daysAgo === 1 ? t("common.yesterday") : format(instant, patterns.monthDay, options)} ${clock(instant)}`;
    },

    bytes(size: number): string {
      return size < 1000 * 1024
        ? `${Math.ceil(size / 1024)}\u00a0kB`
        : `${Number((size / 2 ** 20).toFixed(1))}\u00a0MB`;
    },

    distance(metres: number): string {
      if (metres < 999.5) return `${Math.round(metres)}\u00a0m`;
      return `${(metres / 1000).toFixed(metres < 100_000 ? 1 : 0)}\u00a0km`;
    },

    person,

    /** A promoter is told of only some of the crew, so to that reader someone who is missing need not have left. */
    personFor: (readersRole: Role | undefined, member?: Named | null) =>
      !member && readersRole === "promoter" ? t("common.crewMember") : person(member),
  };
}
