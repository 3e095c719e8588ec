import { RIDE_WORDS } from "../language/eventTypes";
import type { LabelRole } from "../language/labels";
import type { Field, Row } from "../layout/rows";

export const fieldsFor = (row: Row, ...roles: (LabelRole | null)[]): Field[] =>
  row.fields.filter(({ role }) => roles.includes(role));

export const textFor = (row: Row, ...roles: (LabelRole | null)[]): string =>
  fieldsFor(row, ...roles)
    .map(({ text }) => text)
    .join("\t")
    .trim();

export const datesOf = (row: Row): Field["dates"] => row.fields.flatMap(({ dates }) => dates);

/** An agency's table has a column for the day's vehicle. "전용버스" there makes no ride of the rehearsal beside it. */
const isDaysVehicle = ({ role, text }: Field, row: Row) =>
  role === "route" && /^\p{L}+$/u.test(text) && RIDE_WORDS.test(text) && textFor(row, "title") !== "";

/** The parts of a row that say what happens and when, as opposed to where. */
export const freeTextOf = (row: Row): string =>
  row.fields
    .filter(({ role, label }) =>
      role ? ["date", "time", "end", "title", "route", "flight"].includes(role) : !label,
    )
    .filter((field) => !isDaysVehicle(field, row))
    .map(({ text }) => text)
    .join("\t");
