/** An airport fills a place as "Incheon International Airport (ICN)". */
export function airportPlaceName(airport: { name: string; code: string }): string {
  return `${airport.name} (${airport.code})`;
}

/** The code in a place that an airport filled, whatever was typed after it ("… (ICN) Terminal 2"). */
export function airportCodeIn(placeName: string | null): string | null {
  return /\(([A-Z]{3})\)/.exec(placeName ?? "")?.[1] ?? null;
}
