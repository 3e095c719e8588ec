import gcoord from "gcoord";

import { LAST_STOP, lastStopOfRoute, MAP_SITES, type MapSite, withoutEarlierPlace } from "./mapLinks";
import type { Point } from "../location/bearing";

type LinkReading = { marker: Point } | { viewport: Point } | { problem: "link_without_pin" | "shifted_map" };

/** Not the start of `74.01W` or `5.0E-4`, which are other numbers. */
const NUMBER = String.raw`([-+]?\d{1,3}(?:\.\d+)?)(?!\.?\d|e-|[°+ ]*w\b)`;
/** A host name, or the scheme of an app or of `geo:`. */
const LINK_START = /(?<![\w.-])(?:(?:[\w-]+\.)+[a-z]{2,}(?=[/?#])|(?!http)[a-z]+(?=:\/\/)|geo(?=:))/i;

function findPosition(link: string, shapes: string[] = []): Point | null {
  for (const shape of shapes) {
    const match = new RegExp(shape.replace(/\{l..\}/g, NUMBER), "i").exec(link);
    if (!match) continue;
    const [first, second] = [Number(match[1]), Number(match[2])];
    return shape.indexOf("{lat}") < shape.indexOf("{lng}")
      ? { lat: first, lng: second }
      : { lat: second, lng: first };
  }
  return null;
}

/** Null where nobody can tell whether the position is shifted. Chinese maps shift some of China's neighbours too. */
function asGps(position: Point, link: string, site: MapSite, country: string | null): Point | null {
  const datum = site.datumInChina?.(link);
  if (datum === undefined || datum === "WGS84") return position;
  if (datum === null) return country === "CN" ? null : position;
  if (country !== "CN" && country !== null) return null;
  const [lng, lat] = gcoord.transform([position.lng, position.lat], gcoord[datum], gcoord.WGS84);
  return { lat, lng };
}

/** Null if the text holds no link. One to a map that we do not know gives no position, whatever numbers are in it. */
export function readLink(text: string, country: string | null): LinkReading | null {
  for (const piece of text.split(/\n|\s(?=https?:)/)) {
    const start = LINK_START.exec(piece);
    const site =
      start && MAP_SITES.find(({ host }) => new RegExp(`(?:^|\\.)(?:${host})$`, "i").test(start[0]));
    if (!site) continue;
    const link = withoutEarlierPlace(piece.slice(start.index).trim());
    const marker = findPosition(lastStopOfRoute(link), LAST_STOP) ?? findPosition(link, site.marker);
    const position = marker ?? findPosition(link, site.viewport);
    if (!position) continue;
    const gps = asGps(position, link, site, country);
    if (!gps) return { problem: "shifted_map" };
    return marker ? { marker: gps } : { viewport: gps };
  }
  return LINK_START.test(text) || text.includes("://") ? { problem: "link_without_pin" } : null;
}
