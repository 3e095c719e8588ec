import { pdfSaying } from "@lobbycall/domain/documents/testing/files";
import { LIMITS } from "@lobbycall/domain/limits";
import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
import sharp from "sharp";
import { expect, test, vi } from "vitest";

import { packageFile } from "./packageFile";
import { openPages } from "./pages";
import { runReader } from "./runReader";
import { EUROPE, lockedPdf, pdfOf, scannedPdf } from "../testing/pdfs";

GlobalFonts.registerFromPath(
  packageFile("pretendard", "dist/public/static/Pretendard-Regular.otf"),
  "Pretendard",
);

function pictureOf(lines: string[], degrees: number) {
  const canvas = createCanvas(800, 420);
  const pen = canvas.getContext("2d");
  Object.assign(pen, { fillStyle: "#ccc", font: "34px Pretendard" }).fillRect(0, 0, 800, 420);
  pen.fillStyle = "#222";
  lines.forEach((line, row) => pen.fillText(line, 60, 90 + row * 64));
  return sharp(canvas.toBuffer("image/png")).rotate(degrees, { background: "#ccc" });
}

function read(bytes: Uint8Array, options = {}) {
  const task = { kind: "itinerary", bytes, fileName: "sheet", today: "2027-01-07", model: null } as const;
  return runReader(task, { limitMs: 290_000, log: { warn() {} }, ...options });
}

test("a tilted photo of a Korean day sheet is read, with the Latin letters in it", async () => {
  const lines = ["2027년 3월 5일 부산", "09:00 KE1811 김포 - 김해", "15:00 리허설", "19:30 콘서트"];
  const { legs, events } = await read(await pictureOf(lines, 4).jpeg().toBuffer());
  expect(legs).toMatchObject([{ city: "부산" }]);
  expect(events).toMatchObject([
    {
      startLocal: "2027-03-05T09:00",
      flightNumber: "KE1811",
      unconfirmedFields: expect.arrayContaining(["flightNumber"]),
    },
    { startLocal: "2027-03-05T15:00", title: "리허설" },
    { startLocal: "2027-03-05T19:30", type: "show" },
  ]);
});

test("a scan that lies on its side is read", async () => {
  const lines = ["Friday 5 March 2027, Berlin", "16:00 Soundcheck", "19:00 Doors", "20:30 Show"];
  const { events } = await read(await scannedPdf(await pictureOf(lines, 270).png().toBuffer()));
  expect(events.map(({ startLocal }) => startLocal)).toEqual([
    "2027-03-05T16:00",
    "2027-03-05T19:00",
    "2027-03-05T20:30",
  ]);
});

const hugePicture = () =>
  sharp(Buffer.alloc(11_000 ** 2), { raw: { width: 11_000, height: 11_000, channels: 1 } })
    .toColourspace("b-w")
    .png({ compressionLevel: 1 })
    .toBuffer();

test.each([
  ["locked_file", lockedPdf],
  ["damaged_file", () => pdfSaying("no pages")],
  ["too_many_pages", () => pdfOf(...Array(LIMITS.importPages + 1).fill(""))],
  ["too_many_pixels", hugePicture],
])("a file is refused as %s before any page is read", async (code, make) => {
  await expect(openPages(await make())).rejects.toMatchObject({ code });
});

test.each([{ limitMs: 20 }, { memoryBytes: 2 ** 20 }])(
  "a reading past its cap of %j is ended, and the log says so",
  async (cap) => {
    const log = { warn: vi.fn() };
    await expect(read(await pdfOf(...Array(20).fill(EUROPE)), { ...cap, log })).rejects.toMatchObject({
      code: "reading_failed",
    });
    expect(log.warn).toHaveBeenCalled();
  },
);
