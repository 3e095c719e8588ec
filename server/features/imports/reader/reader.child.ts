import { draftFromTicket, isBoardingPass } from "@lobbycall/domain/imports/draftFromTicket";
import { type Line, textOf } from "@lobbycall/domain/imports/layout/lines";
import { draftFromModel } from "@lobbycall/domain/imports/modelAnswer";
import { readItinerary } from "@lobbycall/domain/imports/readItinerary";
import { readTicket } from "@lobbycall/domain/imports/readTicket";
import { Refusal } from "@lobbycall/domain/refusal";
import { randomUUID } from "node:crypto";
import { Worker } from "node:worker_threads";

import { askModel } from "./model";
import { openPages, type Page } from "./pages";
import { type ItineraryTask, type Report, STEP_MS, type Task, type TicketTask } from "./task";

const MODEL_MS = 300_000;
/** The rest of a ticket is its conditions of carriage, or other people's passes. */
const TICKET_PAGES = 2;

/** Pictures and WebAssembly lie outside V8's heap limit, and can keep this thread busy, so another watches. */
const MEMORY_WATCH = `setInterval(() => {
  if (process.memoryUsage.rss() > Number(process.argv.at(-1))) process.kill(process.pid, "SIGKILL");
}, 50)`;

const report = (message: Report) => void process.send?.(message);

async function readPages(pages: Page[]): Promise<Line[][]> {
  const read: Line[][] = [];
  const onStep = () =>
    report({ progress: { pagesRead: read.length, pageCount: pages.length }, allowMs: STEP_MS });
  for (const page of pages) {
    onStep();
    read.push(await page.read(onStep));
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

async function ticket({ bytes, around }: TicketTask) {
  const pages = (await openPages(bytes)).slice(0, TICKET_PAGES);
  return readTicket(await readPages(pages), await barcodesOn(pages), around);
}

new Worker(MEMORY_WATCH, { eval: true, execArgv: [], argv: process.argv.slice(2) }).unref();
process.once("disconnect", () => process.exit());
process.once("message", async (task: Task) => {
  try {
    report({ result: await (task.kind === "itinerary" ? itinerary(task) : ticket(task)) });
  } catch (error) {
    report(error instanceof Refusal ? { refusal: error.code } : { fault: String(error) });
  }
});
