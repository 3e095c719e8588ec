import { may, requireActive, requirePermission } from "@lobbycall/domain/access/permissions";
import type { ByteSource } from "@lobbycall/domain/documents/fileType";
import { Refusal } from "@lobbycall/domain/refusal";
import type { KnownTour } from "@lobbycall/domain/review/compare";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";
import { sheetChoicesInput, sheetDraftSchema, XLSX_TYPE } from "@lobbycall/domain/schemas/sheet";
import { dateOf, HOUR, MINUTE } from "@lobbycall/domain/time/dates";
import { totalSizeOf } from "@lobbycall/domain/tours/size";
import type { FastifyReply } from "fastify";
import pLimit from "p-limit";
import * as z from "zod";

import { readFormerValues } from "./formerValues";
import { type Allowance, spend } from "../../../identity/allowances";
import type { Caller } from "../../../identity/sessions";
import { toIso } from "../../../platform/db/columns";
import type { Db } from "../../../platform/db/db";
import { buildInTurn, holdUntilSent } from "../../../platform/http/inFlight";
import type { Routes } from "../../../platform/http/routes";
import { receiveFile, uploadForm } from "../../../platform/storage/receiveUpload";
import { requireAccess } from "../../../tour/access";
import { readEventSlices } from "../../../tour/events/queries";
import { tourParams } from "../../../tour/params";
import { crewContents, promoterContents } from "../../../tour/reading/contents";
import { readNews } from "../../../tour/reading/news";
import { runReader } from "../reader/runReader";
import type { ExportTask, SheetTask } from "../reader/task";

const SHEETS: Allowance = { name: "sheets", times: 300, perMs: HOUR };
const AT_ONCE = 2;
const CAPS = { limitMs: MINUTE, memoryBytes: 2 ** 30 };

/** By its first bytes, since a file's name may say anything. */
async function checkSheetFile({ sizeBytes, read }: ByteSource): Promise<SheetTask["format"]> {
  if (sizeBytes === 0) throw new Refusal("empty_file", { field: "file" });
  const head = Buffer.from(await read(0, Math.min(4, sizeBytes))).toString("latin1");
  if (head === "\xD0\xCF\x11\xE0") throw new Refusal("old_spreadsheet", { field: "file" });
  if (head === "%PDF") throw new Refusal("unsupported_file", { field: "file" });
  return head === "PK\x03\x04" ? "xlsx" : "text";
}

/** The tour as the caller may see it. Only an export needs its events. */
async function readTour(db: Db, caller: Caller, tourId: string, use: "sheet" | "export"): Promise<KnownTour> {
  const access = await requireAccess(db, caller.userId, tourId);
  const contents = may(access.viewer.role, "seeEverything")
    ? crewContents(access, null, await readNews(db, access.tour, null))
    : await promoterContents(db, access, null);
  const { legs, parties } = contents.shared === null ? contents.own : contents.shared;
  const events = [];
  if (use === "export")
    for await (const slice of readEventSlices(db, tourId, contents.eventIds)) events.push(...slice);
  return { legs, parties, events, members: contents.own.members };
}

/** These need no Premium, though they use the imports' reader. */
export const sheetRoutes: Routes = async (app, { db, storage, log, now }) => {
  const inTurn = pLimit(AT_ONCE);

  /** A tour's events count against the bytes in flight from when they are read until their workbook has been sent. */
  async function runOnTour<T extends SheetTask | ExportTask>(
    kind: T["kind"],
    caller: Caller,
    tourId: string,
    reply: FastifyReply,
    taskOf: (tour: KnownTour) => T,
  ) {
    const waiting = new AbortController();
    reply.raw.once("close", () => waiting.abort());
    const tour = await buildInTurn(caller.userId, async () => {
      const read = await db.snapshot((snapshot) => readTour(snapshot, caller, tourId, kind));
      holdUntilSent(reply.raw, caller.userId, [{ bytes: totalSizeOf(read.events) }]);
      return read;
    });
    return inTurn(() => runReader(taskOf(tour), { ...CAPS, log, signal: waiting.signal }));
  }

  app.post(
    "/tours/:tourId/sheet",
    {
      schema: {
        summary: "Read a spreadsheet into a draft, saving nothing",
        params: tourParams,
        ...uploadForm(sheetChoicesInput),
        response: { 200: z.object({ draft: sheetDraftSchema }) },
      },
    },
    async (request, reply) => {
      const { caller, params } = request;
      const { tour, viewer } = await requireAccess(db, caller.userId, params.tourId);
      requirePermission(viewer.role, "plan");
      requireActive(tour.status);
      await spend(db, SHEETS, caller.userId, now());
      const draft = await receiveFile(storage, request, checkSheetFile, ({ fields, file }) => {
        const choices = parseOrRefuse(sheetChoicesInput, fields);
        const { localPath: path, mimeType: format, fileName } = file;
        return runOnTour("sheet", caller, tour.id, reply, ({ legs, parties, members }): SheetTask => ({
          kind: "sheet",
          path,
          format,
          fileName,
          choices,
          today: dateOf(toIso(now())),
          tour: { legs, parties, members },
        }));
      });
      return { draft: { ...draft, formerValues: await readFormerValues(db, tour.id, draft) } };
    },
  );

  app.get(
    "/tours/:tourId/sheet",
    {
      compress: false,
      schema: { summary: "Export a tour as .xlsx", params: tourParams, produces: [XLSX_TYPE] },
    },
    async ({ caller, params: { tourId } }, reply) => {
      await requireAccess(db, caller.userId, tourId);
      await spend(db, SHEETS, caller.userId, now());
      const bytes = await runOnTour("export", caller, tourId, reply, (tour): ExportTask => ({
        kind: "export",
        tour,
        locale: caller.locale,
      }));
      return reply
        .headers({
          "content-type": XLSX_TYPE,
          "content-disposition": 'attachment; filename="tour.xlsx"',
          "cache-control": "no-store",
        })
        .send(Buffer.from(bytes));
    },
  );
};
