import { readListing } from "../itinerary/listing";
import { findWhere, isAddress } from "../language/addresses";
import { findTown } from "../language/findTown";
import { roleOf, splitAtColon } from "../language/labels";
import { isName } from "../language/names";
import { regionsNamed } from "../language/regions";
import type { WrittenPlace } from "../language/routes";
import { opensWithDate } from "../language/sentences";
import { hasWords, tidy } from "../language/text";
import { doubted } from "../language/towns";
import { HOTEL_WORDS } from "../language/vocabulary";
import { overlapOf } from "../layout/header";
import type { Cell, Line } from "../layout/lines";
import { labelledValues } from "../ticket/labelledValues";

type Spot = { cell: Cell; row: number };

const HOTEL_LABEL =
  "(?:(?:hotel|property|accommodation)(?: name| details| information)?|(?:호텔|숙소) ?(?:명|이름|정보)?)(?=\\s*(?::|$))";
const ADDRESS_LABEL = /^[^\p{L}]*(?:(?:hotel |property )?address|(?:호텔 |숙소 )?주소)\W*?(?=$|[\p{L}\d])/iu;
/** "Your stay at Hotel Amano is confirmed", "Thank you for choosing The Alan!", "The Alan is expecting you". */
const TOLD =
  /(?:(?:booking|reservation|stay|staying) (?:at|with)|for choosing) (?:the )?(\p{Lu}.+?)(?= is | has | as | on | for | from |[,!]|\.(?: |$)|$)|^(\p{Lu}.+) is expecting you/u;
const NO_NAME =
  /voucher|confirm|booking|reserv|receipt|invoice|polic|payment|\bcash\b|address|details|information|(?<!self )check[ -]?(?:in|out)|bedroom|(?:^\d+|double|twin|single|deluxe|standard|superior|studio) (?:room|apartment|suite|night)|guest name|\.com|[:@_]|바우처|예약|주소|확인/i;
const CONTACT = /\b(?:tel|phone|fax|e-?mail|gps)\b|@|^\+?[\d ()-]{9,}$|전화/i;
const ADDRESS_LINES = 4;

const isHotelName = (text: string) =>
  hasWords(text) && !NO_NAME.test(text) && !roleOf(text) && text.split(" ").length < 12;
const withoutLabel = (text: string) => text.replace(ADDRESS_LABEL, "");

/** The cells under one, down to the next gap in its column. */
function cellsUnder(lines: Line[], { cell, row }: Spot): Spot[] {
  return lines.slice(row + 1, row + 2 + ADDRESS_LINES).flatMap((line, index) => {
    const at = line.cells.findIndex((other) => overlapOf(other, cell) > 0);
    const own = withoutLabel(line.cells[at]?.text ?? "-") ? line.cells[at] : line.cells[at + 1];
    return own ? { cell: own, row: row + 1 + index } : [];
  });
}

/** A name with the line above it, if that breaks off: "Harbour Lofts Nord -" over "adults only". */
function wholeName(lines: Line[], { cell, row }: Spot): string {
  const above = lines
    .slice(Math.max(0, row - 2), row)
    .flatMap(({ cells }) => cells)
    .findLast((other) => overlapOf(other, cell) > 0);
  const runsOn =
    above && (/(?:[-–,&]|\b(?:by|of|the|an?))$/.test(above.text) || /^(?:\p{Ll}+|[-–&]) /u.test(cell.text));
  return runsOn && isName(above.text) && isHotelName(above.text) && !/^(?:dear|hi|hello)\b/i.test(above.text)
    ? `${above.text} ${cell.text}`
    : cell.text;
}

/** An address that runs over several lines, as far as its town and country. */
function joinAddress(texts: string[]): string | null {
  const isOther = (text: string) =>
    CONTACT.test(text) ||
    (opensWithDate(text) && !isAddress(text) && findTown(text)?.stands !== "apart") ||
    splitAtColon(text) !== null ||
    roleOf(text) !== null;
  const all = texts.map(withoutLabel);
  const start = all.findIndex(
    (text) => !isOther(text) && (isAddress(text) || (/,/.test(text) && findTown(text))),
  );
  if (start < 0) return null;
  const own = all.slice(start, start + ADDRESS_LINES);
  const parts = own.slice(0, own.some(isOther) ? own.findIndex(isOther) : undefined);
  const last = parts.findLastIndex(
    (text) => findWhere(text).found?.stands === "apart" || regionsNamed(tidy(text)).length > 0,
  );
  return parts
    .slice(0, Math.max(last, 0) + 1)
    .map(tidy)
    .join(", ");
}

/** A voucher also gives the agency's address, or the guest's. The hotel's is the one that follows its name. */
export function findHotel(lines: Line[]): WrittenPlace {
  const spots = lines.flatMap(({ cells }, row) => cells.map((cell) => ({ cell, row })));
  const nameOf = (text: string) =>
    isAddress(text) ? (readListing(text, { isPlace: true }).place?.name ?? "") : tidy(text);
  const addressAt = (spot: Spot) => {
    const { address } = findWhere(spot.cell.text);
    const below = cellsUnder(lines, spot).map(({ cell }) => cell.text);
    // "The Old Bell, Abbey Row, Malmesbury" has no number to tell its street by.
    const own = address ? spot.cell.text.slice(address.start) : /^[^,]+, (.+,.+)/.exec(spot.cell.text)?.[1];
    return joinAddress(own ? [own, ...below] : below);
  };
  const texts = spots.map(({ cell }) => cell.text);
  const stated = [
    ...labelledValues(lines, HOTEL_LABEL).map(nameOf),
    ...texts.map((text) => TOLD.exec(text)?.slice(1).find(Boolean) ?? ""),
  ].find(isHotelName);
  const overAddress = spots
    .filter(
      (spot) =>
        isAddress(spot.cell.text) ||
        cellsUnder(lines, spot)
          .slice(0, 1)
          .some(({ cell }) => isAddress(cell.text) || ADDRESS_LABEL.test(cell.text)),
    )
    .map((spot) => nameOf(wholeName(lines, spot)))
    .filter(isHotelName);
  const worded = [
    ...overAddress,
    ...texts.map(nameOf).filter((text) => isHotelName(text) && isName(text)),
  ].find((text) => HOTEL_WORDS.test(text));
  const beforeStreet = texts[texts.findIndex((text) => isAddress(text) && !/address|주소/i.test(text)) - 1];
  const name = stated ?? worded ?? [...overAddress, tidy(beforeStreet ?? "")].find(isHotelName) ?? null;

  const own =
    name &&
    spots
      .filter((spot) => wholeName(lines, spot).includes(name))
      .map(addressAt)
      .find(Boolean);
  const afterName = name
    ? joinAddress(texts.slice(texts.findIndex((text) => text.includes(name)) + 1))
    : null;
  const address = own || afterName || (labelledValues(lines, "(?:hotel |property )?address|주소")[0] ?? null);
  const town =
    findWhere(address ?? "").found?.town ?? doubted(findTown(name ?? "")?.town ?? null, "from_a_name");
  const isSure = (stated ?? worded) && (own || !address);
  return {
    name,
    address,
    town: own ? town : doubted(town, "from_another_line"),
    doubt: isSure ? null : "from_another_line",
  };
}
