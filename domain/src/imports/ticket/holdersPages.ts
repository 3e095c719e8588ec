import { findMyPage, type Seeker } from "../../documents/myPage";
import { namesFlight } from "../../documents/rebooking";
import type { ExtractedField } from "../../schemas/document";
import type { DocumentReading } from "../../schemas/import";
import { isBoardingPass } from "../draftFromTicket";
import { type Line, textOf } from "../layout/lines";
import { readTicket } from "../readTicket";
import { readBoardingPass } from "./boardingPass";

/** What the tour knows of a ticket: the date that it is filed under, its event's flight, and its holder. */
export type Filing = { around: string; flightNumber?: string; holder?: Pick<Seeker, "userId" | "people"> };

const OF_A_PERSON: ExtractedField[] = ["passenger", "seat", "bookingReference"];
const OF_A_FLIGHT: ExtractedField[] = ["flightNumber", "from", "to", "date", "time", "seat"];

/** Which pages to read, counting from 0. `isSure` is false if they may be someone else's. */
function findHoldersPages(pages: Line[][], { flightNumber, holder }: Filing) {
  const texts = pages.map((lines) => lines.map(textOf).join("\n"));
  const withFlight = texts.flatMap((text, at) => (flightNumber && namesFlight(text, flightNumber) ? at : []));
  const found = holder && findMyPage(texts, { ...holder, flightNumber });
  const named = found && found.certainty !== "none" ? found.page - 1 : undefined;
  const own = named ?? withFlight[0] ?? 0;
  // Beside a pass lies the next person's. A booking may name its passenger on one page and the flight on another.
  const isWhole =
    isBoardingPass(pages.slice(own, own + 1)) || (named !== undefined && withFlight.includes(own));
  const other = named === undefined && own > 0 ? 0 : (withFlight.find((at) => at > own) ?? own + 1);
  return {
    indexes: isWhole || other >= pages.length ? [own] : [own, other].sort((a, b) => a - b),
    isSure: !found || found.certainty === "found",
  };
}

/** Reads the holder's ticket for the event's flight, and marks what may be another person's or flight's. */
export async function readFiledTicket(
  pages: Line[][],
  barcodesOn: (indexes: number[]) => Promise<string[]>,
  filing: Filing,
): Promise<DocumentReading> {
  const { around, flightNumber, holder } = filing;
  const { indexes, isSure } = findHoldersPages(pages, filing);
  const barcodes = await barcodesOn(indexes);
  const holders = barcodes.filter(
    (code) =>
      holder &&
      findMyPage([readBoardingPass(code, around)[0]?.passenger ?? ""], holder).certainty === "found",
  );
  const chosen = indexes.map((at) => pages[at] ?? []);
  const { fields, unconfirmedFields } = readTicket(
    chosen,
    holders.length > 0 ? holders : barcodes,
    around,
    flightNumber,
  );
  const doubted = [
    ...(isSure || holders.length > 0 || pages.length === 1 ? [] : OF_A_PERSON),
    ...(flightNumber && fields.flightNumber && fields.flightNumber !== flightNumber ? OF_A_FLIGHT : []),
  ];
  return {
    fields,
    unconfirmedFields: [...new Set([...unconfirmedFields, ...doubted.filter((field) => fields[field])])],
  };
}
