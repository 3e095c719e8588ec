import { type EditedField, entryNameOf, EVENT_FIELD_NAMES, EVENT_FIELDS } from "./fields";
import type { FlightState } from "../schemas/flight";
import type { Locale } from "../schemas/user";

const OTHER_ENTRIES = {
  en: { flightStatus: "Status", event: "Event", document: "Document", erased: "Erased" },
  ko: { flightStatus: "운항 정보", event: "일정", document: "문서", erased: "기록 지움" },
};

/** The short name of everything that a change entry can be about, for the app and for mail. */
export function entryLabels(locale: Locale): Record<EditedField | keyof typeof OTHER_ENTRIES.en, string> {
  const labels = EVENT_FIELD_NAMES.map((field) => [entryNameOf(field), EVENT_FIELDS[field].label[locale]]);
  return { ...Object.fromEntries(labels), ...OTHER_ENTRIES[locale] };
}

export const FLIGHT_STATE_LABELS: Record<Locale, Record<FlightState, string>> = {
  en: {
    scheduled: "On schedule",
    delayed: "Delayed",
    departed: "Departed",
    landed: "Landed",
    cancelled: "Cancelled",
    unknown: "Unknown",
  },
  ko: {
    scheduled: "정상 운항",
    delayed: "지연",
    departed: "출발함",
    landed: "도착함",
    cancelled: "결항",
    unknown: "정보 없음",
  },
};

export const CANCELLED_LABELS: Record<Locale, Record<"cancelled" | "goingAhead", string>> = {
  en: { cancelled: "Cancelled", goingAhead: "Going ahead" },
  ko: { cancelled: "취소됨", goingAhead: "정상 진행" },
};
