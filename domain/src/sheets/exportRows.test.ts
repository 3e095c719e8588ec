import { expect, test } from "vitest";

import { exportRows } from "./exportRows";
import { reviewOf, saved } from "./testing/sheetReview";
import { reported } from "../day/testing/tours";
import { compare } from "../review/compare";

test.each([
  ["en", "Cancelled"],
  ["ko", "취소됨"],
])(
  "in %s, a flight that its airline cancelled is exported as %s, and reads back the same",
  (locale, word) => {
    const planned = saved("Date|Time|What|City|Flight\n2027-03-05|23:50|Flight to Jeju|Seoul|KE11");
    const tour = { ...planned, events: planned.events.map((event) => reported(event, "cancelled")) };
    const rows = exportRows(tour, locale);
    expect(rows[1]).toContain(word);
    expect(compare(reviewOf(rows, tour), tour).verdicts).toMatchObject([{ state: "same" }]);
  },
);
