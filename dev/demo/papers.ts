import { encode } from "bcbp";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { PDFDocument, rgb, StandardFonts } from "pdf-lib";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";

// Left to itself, the library fetches its WebAssembly from a CDN.
const wasm = await readFile(createRequire(import.meta.url).resolve("zxing-wasm/writer/zxing_writer.wasm"));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

const [WIDTH, HEIGHT, MARGIN, BARCODE] = [340, 540, 24, 190];
const [BAND, INK, MUTED, WHITE] = [
  rgb(0.07, 0.2, 0.45),
  rgb(0.11, 0.15, 0.2),
  rgb(0.36, 0.42, 0.51),
  rgb(1, 1, 1),
];

/** A one-page PDF of labelled values, a row for each record. Its built-in font has Latin letters only. */
export async function paper(
  title: string,
  rows: Record<string, string>[],
  barcode?: string,
): Promise<Uint8Array> {
  // Without the time of its making, the same text gives the same bytes.
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const page = pdf.addPage([WIDTH, HEIGHT]);
  const font = await pdf.embedFont(StandardFonts.HelveticaBold);
  page.drawRectangle({ x: 0, y: HEIGHT - 64, width: WIDTH, height: 64, color: BAND });
  page.drawText(title, { x: MARGIN, y: HEIGHT - 40, size: 20, font, color: WHITE });
  rows.forEach((row, line) => {
    Object.entries(row).forEach(([label, value], column, cells) => {
      const [x, y] = [MARGIN + (column * (WIDTH - 2 * MARGIN)) / cells.length, HEIGHT - 94 - line * 48];
      page.drawText(label, { x, y, size: 9, color: MUTED });
      page.drawText(value, { x, y: y - 18, size: 13, font, color: INK });
    });
  });
  const image = barcode && (await writeBarcode(barcode, { format: "Aztec", scale: 16 })).image;
  if (image) {
    const picture = await pdf.embedPng(await image.arrayBuffer());
    page.drawImage(picture, { x: (WIDTH - BARCODE) / 2, y: 60, width: BARCODE, height: BARCODE });
  }
  page.drawText("Made for the Lobbycall demo. Not a real booking.", {
    x: MARGIN,
    y: MARGIN,
    size: 9,
    color: MUTED,
  });
  return pdf.save();
}

export type Seat = {
  name: string;
  flightNumber: string;
  from: string;
  to: string;
  departure: string;
  seat: string;
};

/** Its barcode holds what an airline's would, in IATA's format. */
export function boardingPass({ name, flightNumber, from, to, departure, seat }: Seat): Promise<Uint8Array> {
  const passengerName = name.toUpperCase().split(" ").reverse().join("/");
  const [date = "", time = ""] = departure.split("T");
  const leg = {
    operatingCarrierPNR: "PL7Q2K",
    departureAirport: from,
    arrivalAirport: to,
    operatingCarrierDesignator: flightNumber.slice(0, 2),
    flightNumber: flightNumber.slice(2).padStart(4, "0"),
    flightDate: new Date(date),
    compartmentCode: "Y",
    seatNumber: seat.padStart(4, "0"),
    checkInSequenceNumber: "0042",
    passengerStatus: "1",
  };
  const rows: Record<string, string>[] = [
    { Passenger: passengerName },
    { From: from, To: to, Flight: flightNumber },
    { Date: date, Departure: time, Seat: seat },
    { "Booking reference": leg.operatingCarrierPNR },
  ];
  return paper("Boarding pass", rows, encode({ data: { passengerName, legs: [leg] } }));
}

export async function joinPdfs(files: Uint8Array[]): Promise<Uint8Array> {
  const joined = await PDFDocument.create();
  for (const file of files)
    for (const page of await joined.copyPages(await PDFDocument.load(file), [0])) joined.addPage(page);
  return joined.save();
}
