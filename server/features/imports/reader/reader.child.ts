import { draftFromTicket, isBoardingPass } from "@lobbycall/domain/imports/draftFromTicket";
import { type Line, textOf } from "@lobbycall/domain/imports/layout/lines";
import { draftFromModel } from "@lobbycall/domain/imports/modelAnswer";
import { readItinerary } from "@lobbycall/domain/imports/readItinerary";
import { readFiledTicket } from "@lobbycall/domain/imports/ticket/holdersPages";
import { randomUUID } from "node:crypto";

import { askModel } from "./model";
import { openPages, type Page } from "./pages";
import { report, serveTask } from "./serveTask";
import { type ItineraryTask, STEP_MS, type TicketTask } from "./task";

const MODEL_MS = 300_000;
/** Unless a holder or a flight is looked for, the rest of a ticket is its conditions of carriage. */
const TICKET_PAGES = 2;
/** Printed pages take no time. Scanned ones are searched for this long, since someone is waiting. */
const SEARCH_MS = 40_000;

async function readPages(
  pages: Page[],
  isEnough = (count: number) => count === pages.length,
): Promise<Line[][]> {
  const read: Line[][] = [];
  const onStep = () =>
    report({ progress: { pagesRead: read.length, pageCount: pages.length }, allowMs: STEP_MS });
  for (const page of pages) {
    onStep();
    read.push(await page.read(onStep));
    if (isEnough(read.length)) break;
  }
  return read;
}

async function barcodesOn(pages: Page[]): Promise<string[]> {
  const { findBarcodes } = await import("./barcodes");
  const barcodes: string[] = [];
  for (const page of pages) barcodes.push(...(await findBarcodes(await page.draw())));
  return barcodes;
}

async function itinerary({ bytes, fileName, today, model }: ItineraryTask) {
  const opened = await openPages(bytes);
  const pages = await readPages(opened);
  const [lines, occasion] = [pages.flat(), { fileName, today, newId: randomUUID }];
  if (isBoardingPass(pages)) return draftFromTicket(pages, await barcodesOn(opened), occasion);
  if (!model || lines.length === 0) return readItinerary(pages, occasion);
  report({ progress: { pagesRead: pages.length, pageCount: pages.length }, allowMs: MODEL_MS });
  return draftFromModel(await askModel(model, lines.map(textOf), today), lines, occasion);
}

async function ticket({ bytes, ...filing }: TicketTask) {
  const opened = await openPages(bytes);
  const searchEnds = Date.now() + (filing.holder || filing.flightNumber ? SEARCH_MS : 0);
  const pages = await readPages(opened, (count) => count >= TICKET_PAGES && Date.now() >= searchEnds);
  return readFiledTicket(pages, (indexes) => barcodesOn(indexes.flatMap((at) => opened[at] ?? [])), filing);
}

serveTask((task: ItineraryTask | TicketTask) => (task.kind === "itinerary" ? itinerary(task) : ticket(task)));
