import { airportCodeIn } from "@lobbycall/domain/places/airportCode";
import { type EventFields, isJourney } from "@lobbycall/domain/schemas/event";
import { cleanLine } from "@lobbycall/domain/schemas/fields";
import type { TFunction } from "i18next";

const LONGEST_PLACE = 60;

export function suggestedTitle(
  t: TFunction,
  event: Pick<EventFields, "type" | "destinationName" | "flightNumber">,
): string {
  const flightNumber = event.type === "journey_flight" && cleanLine(event.flightNumber ?? "").toUpperCase();
  const what = flightNumber || t(`editor.titles.${event.type}`);
  const place = airportCodeIn(event.destinationName) ?? cleanLine(event.destinationName ?? "");
  const namesPlace = isJourney(event.type) && place !== "" && place.length <= LONGEST_PLACE;
  return namesPlace ? t("editor.titles.to", { what, place }) : what;
}
