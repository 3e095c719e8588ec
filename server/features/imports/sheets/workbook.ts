import { LIMITS } from "@lobbycall/domain/limits";
import { Refusal } from "@lobbycall/domain/refusal";
import { dateOf, DAY, HOUR, MINUTE, timeOf } from "@lobbycall/domain/time/dates";
import { strFromU8, unzipSync } from "fflate";
import { posix } from "node:path";
import { readSheet } from "read-excel-file/node";

import { MOST_LINES } from "./textTable";

export type Table = { name: string; read(): Promise<string[][]>; findStruckRows?(): Set<number> };

/** Where a cell with only a time lies, in a workbook from a Mac and in any other. */
const DAY_ZEROS = [Date.UTC(1904, 0, 1), Date.UTC(1899, 11, 30)];
const VALUE = /<(?:\w+:)?(?:v|is)>/;
const ENTITIES: Record<string, string> = { amp: "&", lt: "<", gt: ">", quot: '"', apos: "'" };

/** A time has no leading zero, as Excel shows it: whoever typed 7:30 may have meant the evening. */
function textOf(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? "");
  const instant = Math.round(value.getTime() / MINUTE) * MINUTE;
  const local = new Date(instant).toISOString();
  const sinceZero = DAY_ZEROS.map((zero) => instant - zero).find((ms) => ms >= 0 && ms < 2 * DAY);
  if (sinceZero !== undefined) return `${Math.floor(sinceZero / HOUR)}${timeOf(local).slice(2)}`;
  return instant % DAY === 0 ? dateOf(local) : `${dateOf(local)} ${timeOf(local)}`;
}

// The library gives the cells. It tells nothing of merged cells, struck-out text or hidden sheets, so those tags are
// looked up here.

function tagsIn(xml: string, name: string): Record<string, string | undefined>[] {
  return [...xml.matchAll(new RegExp(`<(?:\\w+:)?${name}((?:\\s+[\\w:]+="[^"]*")+)`, "g"))].map(
    ([, attributes = ""]) =>
      Object.fromEntries(
        [...attributes.matchAll(/(\w+)="([^"]*)"/g)].map(([, key, value = ""]) => [
          key,
          value.replace(/&(#?)(\w+);/g, (whole, isCode, word) =>
            isCode ? String.fromCodePoint(Number(`0${word}`)) : (ENTITIES[word] ?? whole),
          ),
        ]),
      ),
  );
}

/** A merged cell holds for each of its rows, in its first column. */
function fillMerged(rows: string[][], xml: string): string[][] {
  const hadCells = rows.map((row) => row.some(Boolean));
  for (const { ref = "" } of tagsIn(xml, "mergeCell")) {
    const [, letters = "", top, bottom] = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(ref) ?? [];
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;
    for (const [below, row] of rows.slice(Number(top), Number(bottom)).entries())
      if (hadCells[Number(top) + below]) row[column] ||= rows[Number(top) - 1]?.[column] ?? "";
  }
  return rows;
}

function refuseAsDamaged(): never {
  throw new Refusal("damaged_file");
}

/** One file of the workbook's archive. The sizes are summed from its index, before anything is unpacked. */
function partOf(bytes: Buffer, path: string): string {
  let [size, part]: [number, Uint8Array?] = [0];
  try {
    unzipSync(bytes, { filter: ({ originalSize }) => (size += originalSize) < 0 });
    if (size <= LIMITS.sheetUnpackedBytes)
      part = unzipSync(bytes, { filter: ({ name }) => name === path })[path];
  } catch {
    throw new Refusal("damaged_file");
  }
  if (size > LIMITS.sheetUnpackedBytes) throw new Refusal("sheet_too_large");
  return part ? strFromU8(part) : "";
}

/** What stands in each element of this name, with its attributes in front. Only for elements that do not nest. */
function elementsIn(xml: string, name: string): string[] {
  const [, ...elements] = xml.split(new RegExp(`<(?:\\w+:)?${name}(?=[\\s/>])`));
  const end = new RegExp(`</(?:\\w+:)?${name}>`);
  return elements.map((element) => element.split(end, 1).join(""));
}

const attributeOf = (element: string, name: string) =>
  new RegExp(`^[^>]*?\\s${name}="([^"]*)"`).exec(element)?.[1];

const hasStrike = (xml = "") => /<(?:\w+:)?strike\b(?!\s+val="(?:0|false)")/.test(xml);

/** The rows, counted from 0, in which a cell's font or a part of its text is struck out. */
function findStruckRows(bytes: Buffer, xml: string): Set<number> {
  const [styles, strings] = [partOf(bytes, "xl/styles.xml"), partOf(bytes, "xl/sharedStrings.xml")];
  if (![styles, strings, xml].some(hasStrike)) return new Set();
  const listed = (list: string, name: string) => elementsIn(elementsIn(styles, list).join(""), name);
  const fonts = listed("fonts", "font").map(hasStrike);
  const formats = listed("cellXfs", "xf").map((format) => fonts[Number(attributeOf(format, "fontId"))]);
  const texts = elementsIn(strings, "si").map(hasStrike);
  const isStruck = (cell: string) =>
    formats[Number(attributeOf(cell, "s"))] ||
    (attributeOf(cell, "t") === "s" ? texts[Number(/v>(\d+)/.exec(cell)?.[1])] : hasStrike(cell));
  return new Set(
    elementsIn(xml, "row").flatMap((row, at) =>
      elementsIn(row, "c").some((cell) => VALUE.test(cell) && isStruck(cell))
        ? Number(attributeOf(row, "r") ?? at + 1) - 1
        : [],
    ),
  );
}

/** The sheets of an .xlsx that its author left on show. */
export function openWorkbook(bytes: Buffer): Table[] {
  const sheets = tagsIn(partOf(bytes, "xl/workbook.xml"), "sheet");
  if (sheets.length === 0) throw new Refusal("unsupported_file");
  const links = tagsIn(partOf(bytes, "xl/_rels/workbook.xml.rels"), "Relationship");
  return sheets.flatMap(({ name = "", id, state = "visible" }, index) => {
    const readXml = () =>
      partOf(bytes, posix.resolve("/xl", links.find(({ Id }) => Id === id)?.Target ?? "").slice(1));
    async function read(): Promise<string[][]> {
      const xml = readXml();
      const filled = xml.split(/<\/(?:\w+:)?row>/).filter((row) => VALUE.test(row));
      if (filled.length > MOST_LINES) throw new Refusal("too_many_rows");
      const rows = await readSheet(bytes, index + 1).catch(refuseAsDamaged);
      return fillMerged(
        rows.map((row) => row.map(textOf)),
        xml,
      );
    }
    return state === "visible" ? { name, read, findStruckRows: () => findStruckRows(bytes, readXml()) } : [];
  });
}
