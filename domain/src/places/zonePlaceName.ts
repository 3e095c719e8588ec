import type { Locale } from "../schemas/user";
import { ZONES } from "./generated/zones";
import { lazyTable } from "./table";

const koreanNames = lazyTable(ZONES, ([zone, name]) => ({ zone, name }));

/** "Los Angeles" or "로스앤젤레스" for America/Los_Angeles. */
export function zonePlaceName(timezone: string, locale: Locale = "en"): string {
  const korean = locale === "ko" ? koreanNames().find(({ zone }) => zone === timezone) : undefined;
  return korean?.name ?? timezone.slice(timezone.lastIndexOf("/") + 1).replaceAll("_", " ");
}
