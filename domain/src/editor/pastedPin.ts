import { readLink } from "./linkPin";
import { latitudeInput, longitudeInput } from "../inputs/fields";

export type Pin = { lat: number; lng: number };
type PinTextProblem =
  "unreadable_pin" | "link_without_pin" | "pin_out_of_range" | "only_viewport" | "shifted_map";
/** A viewport is the middle of someone's map window, which can be far from the place: ask before using it. */
type PinReading = { pin: Pin } | { problem: PinTextProblem; viewport?: Pin };

const NUMBER = String.raw`([-+]?\d{1,3}(?:\.\d+)?)`;
const DECIMAL_PAIR = new RegExp(`^${NUMBER}°?(?: ?[,;/] ?| )${NUMBER}°?$`);
const ANGLE = String.raw`(\d{1,3}(?:\.\d+)?) ?°? ?(?:([0-5]?\d(?:\.\d+)?) ?' ?)?(?:([0-5]?\d(?:\.\d+)?) ?" ?)?`;
const ANGLE_PAIR = new RegExp(`^${ANGLE}([NS])[,; ]*${ANGLE}([EW])$`);

function degreesOf([degrees, minutes, seconds, side]: (string | undefined)[]): number {
  const size = Number(degrees) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600;
  return side === "S" || side === "W" ? -size : size;
}

function readCoordinates(typed: string): Pin | null {
  const text = typed
    .replace(/[′‘’]/g, "'")
    .replace(/''|[“”]/g, '"')
    .replace(/\s+/g, " ")
    .trim()
    // Only around both numbers: around one, they may be a spreadsheet's minus sign.
    .replace(/^[([] ?(.*?) ?[)\]]$/, "$1")
    .toUpperCase()
    .replace(/^([NS]) ?(.+?)[,; ]+([EW]) ?(.+)$/, "$2$1 $4$3");
  // Without a decimal point anywhere, a comma between two digits is a decimal comma.
  const dotted = text.includes(".") || text === "0,0" ? text : text.replace(/(\d+),(\d+)/g, "$1.$2");
  const decimals = DECIMAL_PAIR.exec(dotted);
  if (decimals) return { lat: Number(decimals[1]), lng: Number(decimals[2]) };
  const angles = ANGLE_PAIR.exec(dotted);
  return angles && { lat: degreesOf(angles.slice(1, 5)), lng: degreesOf(angles.slice(5)) };
}

/** Six decimals are a hand's breadth. */
function onEarth(found: Pin): Pin | null {
  const [lat = 0, lng = 0] = [found.lat, found.lng].map((degrees) => Number(degrees.toFixed(6)) || 0);
  const isInRange = latitudeInput.safeParse(lat).success && longitudeInput.safeParse(lng).success;
  return isInRange && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
}

/** Far longer than any map link, and short enough to search at each keystroke. */
const LONGEST_TEXT = 4000;

/** Reads a GPS position from a map link or from coordinates, with no network. `country` is the place's. */
export function readPastedPin(pasted: string, country: string | null = null): PinReading {
  if (pasted.length > LONGEST_TEXT) return { problem: "unreadable_pin" };
  const text = pasted
    .replace(/[º˚]/g, "°")
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/[−–]/g, "-")
    .replace(/%(2[0189BC]|3A|40|5[BD]|7E)/gi, decodeURIComponent);
  const link = readLink(text, country);
  if (link && "problem" in link) return link;
  if (link && "viewport" in link) {
    const viewport = onEarth(link.viewport);
    return viewport ? { problem: "only_viewport", viewport } : { problem: "link_without_pin" };
  }
  const position = link?.marker ?? readCoordinates(text);
  if (!position) return { problem: "unreadable_pin" };
  const pin = onEarth(position);
  return pin ? { pin } : { problem: "pin_out_of_range" };
}

export function pinText({ lat, lng }: Pin): string {
  return `${lat}, ${lng}`;
}
