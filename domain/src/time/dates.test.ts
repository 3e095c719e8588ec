import { expect, test } from "vitest";

import { daysBetween, shiftDate } from "./dates";

test("every day of a year counts as one, also where the device's clocks skip midnight", () => {
  for (let days = 0; days <= 366; days++) {
    const date = new Date(Date.UTC(2027, 0, 1 + days)).toISOString().slice(0, 10);
    expect([shiftDate("2027-01-01", days), daysBetween("2027-01-01", date)]).toEqual([date, days]);
  }
});
