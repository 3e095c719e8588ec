import { isLabel } from "./labels";
import type { SheetRow } from "./rows";
import { EVENT_FIELDS } from "../events/fields";
import { doubtsWhere } from "../imports/doubts";
import { cut, tidy } from "../imports/language/text";
import { CANCELLED, TENTATIVE, UNDECIDED } from "../imports/language/vocabulary";
import { phoneInput } from "../inputs/fields";
import { LIMITS } from "../limits";
import { suggestCountries } from "../phones/withCountry";
import type { Doubt } from "../schemas/doubt";
import { flagSchema } from "../schemas/event";

const GOING_AHEAD = /^(?:going ahead|confirmed|확정|(?:예정대로|정상) 진행)$/i;
const ON_HOLD =
  /\b(?:hold|pending|pencil\w*|offer\w*|option|unconfirmed|not confirmed|rescheduled|moved)\b|보류|협의/i;
const PHONE = /\+?\(?\d[\d ().-]{6,}\d/;
/** Korean read as Western letters, or bytes that were no letter at all. */
const GARBLED = /[\u00a1-\u00ff]{4}|\ufffd/;

/** "HOLD - Lido" and "Lido (2nd hold)", but not the band The Hold Steady. */
const HOLD_MARK =
  /^(?:\d\w\w )?(?:hold|pencil\w*) ?[-–:] | ?[-–(] ?(?:\d\w\w |on )?(?:hold|pencil\w*|pending)\)?$/i;

/** Takes "CANCELLED" or "HOLD" out of a row's title or venue, and into its status. */
export function withStatus(row: SheetRow): SheetRow {
  if (row.eventId) return row;
  const cells = { ...row.cells };
  if (cells.locationName && HOLD_MARK.test(cells.locationName)) {
    cells.locationName = cells.locationName.replace(HOLD_MARK, "");
    cells.cancelled ??= "Hold";
  }
  if (!CANCELLED.test(row.source)) return { ...row, cells };
  for (const role of ["title", "type", "locationName", "city", "startLocal", "notes", "ignored"] as const) {
    const text = cells[role] ?? "";
    const rest = tidy(text.replace(CANCELLED, ""));
    // "Support cancelled" in the notes is not the show's end.
    const isAboutRow =
      (role !== "notes" && role !== "ignored") ||
      text.split("\n").some((line) => tidy(line).search(CANCELLED) === 0);
    if (!CANCELLED.test(text) || !isAboutRow) continue;
    cells.cancelled = "Cancelled";
    if (rest) cells[role] = rest;
    else delete cells[role];
  }
  return { ...row, cells };
}

/** Whether the row's events take place, if it says, and what it marks as unsure. */
export function statusOf({ cells, source, eventId, isStruck }: SheetRow): {
  cancelled: boolean | null;
  doubts: Doubt[];
} {
  const status = cells.cancelled ?? "";
  const isTentative =
    [UNDECIDED, TENTATIVE, ON_HOLD].some((words) => words.test(status)) && !GOING_AHEAD.test(status);
  const listed = cells.unconfirmedFields?.split(/\s*,\s*/) ?? [];
  const flags = flagSchema.options.filter((flag) =>
    listed.some((text) => isLabel(text, EVENT_FIELDS[flag].label)),
  );
  return {
    cancelled: CANCELLED.test(status) || (GOING_AHEAD.test(status) ? false : null),
    doubts: [
      ...doubtsWhere({
        date: isTentative && "tentative",
        title: !eventId && GARBLED.test(source) && "garbled",
      }),
      ...doubtsWhere({ date: isStruck && !CANCELLED.test(status) && "struck_out" }),
      ...flags.map((field): Doubt => ({ field, reason: "tentative" })),
    ],
  };
}

/** A number without a country gets that of its event, in doubt. */
export function contactOf({ cells, eventId }: SheetRow, countryCode: string | null) {
  const inName = cells.contactPhone || eventId ? undefined : PHONE.exec(cells.contactName ?? "")?.[0];
  const written = cells.contactPhone ?? inName;
  const contactName = cut(
    inName ? tidy(cells.contactName?.replace(inName, "") ?? "") : cells.contactName,
    LIMITS.name,
  );
  if (!written || UNDECIDED.test(written)) return { contactName, contactPhone: null, doubts: [] };
  const whole = phoneInput.safeParse(written).data;
  const contactPhone = whole ?? suggestCountries(written, countryCode ? [countryCode] : [])[0]?.phone ?? null;
  return {
    contactName,
    contactPhone,
    doubts: doubtsWhere({ contactPhone: !whole && (contactPhone ? "no_country" : "unreadable") }),
  };
}
