// Writes the tables that domain/src/places/table.ts reads.
import { mkdirSync, writeFileSync } from "node:fs";
import { tsImport } from "tsx/esm/api";

const OUT = new URL("../../domain/src/places/generated/", import.meta.url);

/** The app's own functions, so that a key made here is the key of what someone types there.
 * @type {typeof import("../../domain/src/places/searchKey")} */
export const keys = await tsImport("../../domain/src/places/searchKey.ts", import.meta.url);

/** @param {string[]} names */
export const unique = (names) => [...new Set(names)];

/** One string a table: far quicker than object literals for the bundler, the type checker and the phone.
 * @param {string} name @param {unknown[][]} rows */
export function writeTable(name, rows) {
  const text = rows.map((row) => `${row.join("\t")}\n`).join("");
  const constant = name.replace(/[A-Z]/g, "_$&").toUpperCase();
  mkdirSync(OUT, { recursive: true });
  writeFileSync(new URL(`${name}.ts`, OUT), `export const ${constant}: string = ${JSON.stringify(text)};\n`);
}

/** A table, and a sorted index that tells for each key where in the table its rows begin.
 * @param {string} name @param {{ cells: unknown[], keys: string[] }[]} rows */
export function writeIndexedTable(name, rows) {
  /** @type {Map<string, string[]>} */
  const index = new Map();
  let start = 0;
  for (const row of rows) {
    for (const key of unique(row.keys)) index.set(key, [...(index.get(key) ?? []), start.toString(36)]);
    start += row.cells.join("\t").length + 1;
  }
  writeTable(
    name,
    rows.map(({ cells }) => cells),
  );
  writeTable(
    `${name}Index`,
    [...index].sort(([a], [b]) => (a < b ? -1 : 1)).map(([key, starts]) => [key, ...starts]),
  );
}
