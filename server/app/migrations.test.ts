import { generateDrizzleJson } from "drizzle-kit/api";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";

import { MIGRATIONS_FOLDER } from "./database";
import config from "./drizzle.config";

test("the migrations make every table, column and index of the code, or else `npm run migration` is due", () => {
  const tables = Object.assign({}, ...Object.values(import.meta.glob("../**/tables.ts", { eager: true })));
  const declared = JSON.parse(
    JSON.stringify(generateDrizzleJson(tables, undefined, undefined, config.casing)),
  );

  const folder = path.join(MIGRATIONS_FOLDER, "meta");
  const snapshots = readdirSync(folder).filter((name) => name.endsWith("_snapshot.json"));
  const migrated = JSON.parse(readFileSync(path.join(folder, snapshots.sort().at(-1)), "utf8"));

  expect(migrated.tables).toEqual(declared.tables);
});
