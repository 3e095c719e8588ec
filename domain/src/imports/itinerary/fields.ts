import type { Role } from "../language/labels";
import type { Field, Row } from "../layout/rows";

export const fieldsFor = (row: Row, ...roles: (Role | null)[]): Field[] =>
  row.fields.filter(({ role }) => roles.includes(role));

export const textFor = (row: Row, ...roles: (Role | null)[]): string =>
  fieldsFor(row, ...roles)
    .map(({ text }) => text)
    .join("\t")
    .trim();

export const datesOf = (row: Row): Field["dates"] => row.fields.flatMap(({ dates }) => dates);

/** The parts of a row that say what happens and when, as opposed to where. */
export const freeTextOf = (row: Row): string =>
  row.fields
    .filter(({ role, label }) =>
      role ? ["date", "time", "end", "title", "route", "flight"].includes(role) : !label,
    )
    .map(({ text }) => text)
    .join("\t");
