import { expect, test } from "vitest";

import { EVENT_FIELD_NAMES } from "./fields";
import { ID_LISTS, TIME_FIELDS, UNITS_BESIDE_TIMES } from "../edits/units";

test("every field merges in exactly one unit, or as a list", () => {
  const merged = [...TIME_FIELDS, ...UNITS_BESIDE_TIMES.flat(), ...ID_LISTS, "unconfirmedFields"];
  expect([...merged].sort()).toEqual([...EVENT_FIELD_NAMES].sort());
});
