import { zonePlaceName } from "@lobbycall/domain/places/zonePlaceName";

import { zoneAt } from "../../utils/eventText";
import { useFormat } from "../app/useFormat";

/** "Los Angeles, PST", as the zone is called at a local time. */
export function useZoneText(): (zone: string, local: string) => string {
  const { locale } = useFormat();
  return (zone, local) => [...new Set([zonePlaceName(zone, locale), zoneAt(local, zone)])].join(", ");
}
