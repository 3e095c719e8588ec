import { EVENT_FIELDS, type EventField } from "../events/fields";
import type { EventType } from "../schemas/event";
import type { ColumnRole } from "../schemas/sheet";
import type { Locale } from "../schemas/user";

type Label = Record<Locale, string>;

const OTHER_COLUMNS: Record<Exclude<ColumnRole, EventField>, Label> = {
  ignored: { en: "Not read", ko: "읽지 않음" },
  timed: { en: "The time of the event in its heading", ko: "열 제목에 적힌 일정의 시각" },
  city: { en: "City", ko: "도시" },
  region: { en: "State or country", ko: "주·국가" },
  hotel: { en: "Hotel", ko: "숙소" },
  hotelAddress: { en: "Hotel address", ko: "숙소 주소" },
  origin: { en: "From", ko: "출발지" },
  route: { en: "Route", ko: "구간" },
  departure: { en: "Departure time", ko: "출발 시각" },
  arrival: { en: "Arrival time", ko: "도착 시각" },
  endDate: { en: "End date", ko: "종료일" },
  weekday: { en: "Weekday", ko: "요일" },
  without: { en: "Without", ko: "제외 인원" },
  pins: { en: "Lobbycall pins", ko: "로비콜 핀" },
  id: { en: "Lobbycall ID", ko: "로비콜 식별자" },
};

const isField = (role: ColumnRole): role is ColumnRole & EventField => role in EVENT_FIELDS;

/** What a column is called, in the app and at the head of an export. */
export const columnLabel = (role: ColumnRole): Label =>
  isField(role) ? EVENT_FIELDS[role].label : OTHER_COLUMNS[role];

export const TYPE_LABELS: Record<EventType, Label> = {
  show: { en: "Show", ko: "공연" },
  journey_flight: { en: "Flight", ko: "항공편" },
  journey_ground: { en: "Ground", ko: "육로 이동" },
  pickup: { en: "Pickup", ko: "픽업" },
  hotel_checkin: { en: "Hotel", ko: "숙소" },
  call_time: { en: "Call time", ko: "콜타임" },
  other: { en: "Event", ko: "일정" },
};

export const NOBODY_LABEL: Label = { en: "Nobody", ko: "아무도 없음" };

export const isLabel = (text: string, { en, ko }: Label): boolean =>
  text === ko || text.toLowerCase() === en.toLowerCase();
