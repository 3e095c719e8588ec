import { CANCELLED_LABELS, entryLabels, FLIGHT_STATE_LABELS } from "@lobbycall/domain/events/labels";
import type { ChangedField } from "@lobbycall/domain/schemas/change";
import type { FlightState } from "@lobbycall/domain/schemas/flight";
import type { Locale } from "@lobbycall/domain/schemas/user";
import type { Urgency } from "@lobbycall/domain/tours/urgency";

export type Words = {
  day: Intl.DateTimeFormat;
  subject(title: string, others: number): string;
  opening: string;
  notAll: string;
  wentBack: string;
  /** In place of the title of an event that the reader may not see, or that was erased. */
  unnamed: string;
  urgencies: Record<Exclude<Urgency, "changed">, string>;
  fields: Record<ChangedField, string>;
  flightStates: Record<FlightState, string>;
  cancelled: string;
  goingAhead: string;
  arrives: string;
  checkOut: string;
  checkWithAirline: string;
  unconfirmed: string;
  backTo(value: string): string;
  because(reason: string): string;
  by(name: string): string;
  closing(publicUrl: string): string[];
};

export const URGENT_WORDS: Record<Locale, Words> = {
  en: {
    day: new Intl.DateTimeFormat("en-GB", {
      timeZone: "UTC",
      weekday: "short",
      day: "numeric",
      month: "short",
    }),
    subject: (title, others) => `Schedule change: ${title}${others > 0 ? ` and ${others} more` : ""}`,
    opening: "Your next 24 hours have changed.",
    notAll: "More has changed than fits in this mail. These come soonest; open Lobbycall for the rest.",
    wentBack:
      "The server has since been restored from a backup, so later changes may be missing here. If you heard otherwise, check with your tour manager.",
    unnamed: "One of your events",
    urgencies: {
      added: "Added to your schedule.",
      removed: "Removed from the schedule.",
      gained: "You are now on this.",
      lost: "You are no longer on this.",
    },
    fields: entryLabels("en"),
    flightStates: FLIGHT_STATE_LABELS.en,
    ...CANCELLED_LABELS.en,
    arrives: "Arrives",
    checkOut: "Check-out",
    checkWithAirline: " (check with the airline)",
    unconfirmed: "unconfirmed",
    backTo: (value) => `back to ${value}`,
    because: (reason) => `Reason: ${reason}`,
    by: (name) => `Changed by ${name}`,
    closing: (publicUrl) => [
      `The itinerary as it stands now:\n${publicUrl}`,
      "You can turn these mails off in Lobbycall, under Settings › By email.",
    ],
  },
  ko: {
    day: new Intl.DateTimeFormat("ko-KR", {
      timeZone: "UTC",
      weekday: "short",
      day: "numeric",
      month: "long",
    }),
    subject: (title, others) => `일정 변경: ${title}${others > 0 ? ` 외 ${others}건` : ""}`,
    opening: "24시간 안에 있는 내 일정이 바뀌었어요.",
    notAll: "바뀐 일정이 많아 가까운 일정만 담았어요. 나머지는 로비콜에서 확인해 주세요.",
    wentBack:
      "그 뒤에 서버가 백업에서 복원돼서, 더 나중에 바뀐 내용은 빠져 있을 수 있어요. 다르게 안내받았다면 투어 매니저에게 확인해 주세요.",
    unnamed: "내 일정 하나",
    urgencies: {
      added: "일정이 추가됐어요.",
      removed: "일정이 삭제됐어요.",
      gained: "이 일정에 배정됐어요.",
      lost: "이 일정에서 빠졌어요.",
    },
    fields: entryLabels("ko"),
    flightStates: FLIGHT_STATE_LABELS.ko,
    ...CANCELLED_LABELS.ko,
    arrives: "도착",
    checkOut: "체크아웃",
    checkWithAirline: "(항공사에 확인해 주세요)",
    unconfirmed: "미확정",
    backTo: (value) => `원래대로 ${value}`,
    because: (reason) => `사유: ${reason}`,
    by: (name) => `${name} 님이 변경`,
    closing: (publicUrl) => [
      `최신 일정은 여기에서 볼 수 있어요.\n${publicUrl}`,
      "이 메일은 로비콜의 설정 › 이메일로 받기에서 끌 수 있어요.",
    ],
  },
};
