import { remembering, withoutTba } from "./cells";
import type { Cells } from "./rows";
import { readActivity } from "../imports/itinerary/activity";
import type { Item } from "../imports/itinerary/entry";
import { findWhere } from "../imports/language/addresses";
import { findFlightNumber, findFlightRoute, flightPlace } from "../imports/language/flights";
import { ARROW, findRoute, groundPlace, type WrittenPlace } from "../imports/language/routes";
import { hasHangul } from "../imports/language/text";
import type { EventType } from "../schemas/event";

type Ends = Pick<Item, "place" | "destination">;

const townIn = remembering((text) => {
  const { found } = findWhere(text);
  return found?.stands === "apart" && !found.town.doubt ? found.town : null;
});
const airportReader = (inKorean: boolean) =>
  remembering((name) => flightPlace(name.length === 3 ? name.toUpperCase() : name, inKorean));
const [airportInEnglish, airportInKorean] = [airportReader(false), airportReader(true)];
const stopNamed = remembering(groundPlace);
const flightRouteIn = remembering(findFlightRoute);
const placesInTitle = remembering((title): Ends => readActivity(title, false));

/** A name and an address are kept as they are written. "Lido (TBC)" is Lido, in doubt. */
export function toPlace(written = "", writtenAddress = ""): WrittenPlace | null {
  const [name, address] = [withoutTba(written) || null, withoutTba(writtenAddress) || null];
  if (!name && !address) return null;
  const town = address ? townIn(address) : name?.includes(",") ? townIn(name) : null;
  return { name, address, town, doubt: name && name !== written ? "tentative" : null };
}

function toEnd(type: EventType, inKorean: boolean, name?: string, address?: string): WrittenPlace | null {
  const place = toPlace(name, address);
  if (!place?.name) return place;
  if (type !== "journey_flight") return { ...place, town: place.town ?? stopNamed(place.name)?.town ?? null };
  const airport = (inKorean ? airportInKorean : airportInEnglish)(place.name);
  return { ...place, ...airport, ...(place.address && { address: place.address, localAddress: null }) };
}

/** The places of an exported row, to the letter. */
export function exactPlaces(cells: Cells): Ends {
  const exact = (name: string | null = null, address: string | null = null) => ({
    name,
    address,
    town: null,
  });
  return {
    place: exact(cells.locationName, cells.address),
    destination: exact(cells.destinationName, cells.destinationAddress),
  };
}

export function airportZonesIn({ locationName = "", destinationName = "" }: Cells) {
  function zoneOf(name: string): string | null {
    const town = airportInEnglish(name)?.town;
    return town && !town.doubt ? town.timezone : null;
  }
  return { start: zoneOf(locationName), destination: zoneOf(destinationName) };
}

/** From their own columns, or else from "ICN → LAX" in one cell, or else from the title. */
export function placesOf(type: EventType, cells: Cells): Ends {
  const title = cells.title ?? "";
  if (type !== "journey_flight" && type !== "journey_ground" && type !== "pickup") {
    const place = toPlace(cells.locationName ?? cells.origin, cells.address);
    return {
      place: place ?? (/ at |@|에서/.test(title) ? placesInTitle(title).place : null),
      destination: null,
    };
  }
  const oneCell = cells.route ?? (cells.destinationName ? "" : (cells.locationName ?? ""));
  const route =
    type === "journey_flight"
      ? [oneCell, cells.flightNumber, title]
          .map((text) => (text && !cells.origin ? flightRouteIn(text) : null))
          .find(Boolean)
      : cells.route || ARROW.test(oneCell)
        ? findRoute(oneCell)
        : null;
  const inKorean = [title, cells.city, cells.origin, oneCell].some((text) => text && hasHangul(text));
  // "Flight to London" and "KE723 인천 → 오사카" begin with words that are no place.
  const from = route?.from
    .replace(findFlightNumber(route.from)?.written ?? "", "")
    .replace(/^(?:flight|fly)\b/i, "")
    .trim();
  const place = toEnd(type, inKorean, cells.origin ?? (from || cells.locationName), cells.address);
  const destination = toEnd(type, inKorean, cells.destinationName ?? route?.to, cells.destinationAddress);
  if (type === "journey_flight" || destination || !title) return { place, destination };
  const told = placesInTitle(title);
  return { place: place ?? told.place, destination: told.destination };
}
