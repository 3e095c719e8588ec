import { latitudeInput, longitudeInput } from "../schemas/fields";

export type Pin = { lat: number; lng: number };
type PinTextProblem = "unreadable_pin" | "link_without_pin" | "pin_out_of_range" | "only_viewport";
/** A viewport is the middle of someone's map window, which can be far from the place: ask before using it. */
type PinReading = { pin: Pin } | { problem: PinTextProblem; viewport?: Pin };

const NUMBER = String.raw`([-+]?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER},[ +]*${NUMBER}`;
/** Whole numbers count only with nothing after them: `q=10,20 High Street` is an address. */
const WHOLE_PAIR = String.raw`(?=[-+]?\d+\.|[-+\d.,\s]+(?:[(&#/?]|$))${PAIR}(?!\d)`;

type LinkForm = { pattern: RegExp; longitudeFirst?: boolean; onlyWith?: RegExp };

const form = (source: string, options?: Omit<LinkForm, "pattern">): LinkForm => ({
  pattern: new RegExp(source, "gi"),
  ...options,
});

/** The most exact first. */
const PLACE_FORMS = [
  form(`!1d${NUMBER}!2d${NUMBER}`, { longitudeFirst: true, onlyWith: /\/maps\/dir\// }),
  form(`!3d${NUMBER}!4d${NUMBER}`),
  form(`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${WHOLE_PAIR}`),
  form(`/(?:place|search)/${WHOLE_PAIR}`),
  form(`[?&]ll=${PAIR}`, { onlyWith: /maps\.apple\.com.*[?&]q=/ }),
  form(`[?&]m?lat=${NUMBER}&(?:mlon|lng)=${NUMBER}`),
  form(`/link/(?:to|map)/(?:[^/]*,)?${WHOLE_PAIR}`),
  form(String.raw`geo:(?!.*[?&]q=)${PAIR}`),
];

const VIEWPORT_FORMS = [
  form(`/@${PAIR}`),
  form(`[?&](?:s?ll|center)=${PAIR}`),
  form(String.raw`#map=[\d.]+/${NUMBER}/${NUMBER}`),
  form(`geo:${PAIR}`),
];

function lastMatch(link: string, forms: LinkForm[]): Pin | null {
  for (const { pattern, longitudeFirst, onlyWith } of forms) {
    const match = [...link.matchAll(pattern)].at(-1);
    if (!match || onlyWith?.test(link) === false) continue;
    const [first, second] = [Number(match[1]), Number(match[2])];
    return longitudeFirst ? { lat: second, lng: first } : { lat: first, lng: second };
  }
  return null;
}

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

/** Reads a pin from a map link or from coordinates, with no network. */
export function readPastedPin(pasted: string): PinReading {
  if (pasted.length > LONGEST_TEXT) return { problem: "unreadable_pin" };
  const text = pasted
    .replace(/[º˚]/g, "°")
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/[−–]/g, "-")
    .replace(/%(2[0189BC]|3A|40)/gi, decodeURIComponent);
  const isLink = /geo:|:\/\/|\.[a-z]{2,}\//i.test(text);
  const place = isLink ? lastMatch(text, PLACE_FORMS) : readCoordinates(text);
  if (place) {
    const pin = onEarth(place);
    return pin ? { pin } : { problem: "pin_out_of_range" };
  }
  if (!isLink) return { problem: "unreadable_pin" };
  const middle = lastMatch(text, VIEWPORT_FORMS);
  const viewport = middle && onEarth(middle);
  return viewport ? { problem: "only_viewport", viewport } : { problem: "link_without_pin" };
}

export function pinText({ lat, lng }: Pin): string {
  return `${lat}, ${lng}`;
}
