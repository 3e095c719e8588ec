import type { DayKind } from "@lobbycall/domain/day/dayKinds";
import type { EventType } from "@lobbycall/domain/schemas/event";

import type { Tone } from ".";
import type { IconName } from "../components/ui/Icon";

export const EVENT_LOOKS = {
  show: { icon: "musical-notes", tone: "pink" },
  journey_flight: { icon: "airplane", tone: "primary" },
  journey_ground: { icon: "bus", tone: "teal" },
  pickup: { icon: "car", tone: "saved" },
  hotel_checkin: { icon: "bed", tone: "violet" },
  call_time: { icon: "alarm", tone: "neutral" },
  other: { icon: "calendar", tone: "neutral" },
} as const satisfies Record<EventType, { icon: IconName; tone: Tone }>;

export const DAY_LOOKS = {
  show: EVENT_LOOKS.show,
  travel: { icon: "briefcase", tone: "teal" },
} as const satisfies Record<DayKind, { icon: IconName; tone: Tone }>;
