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
