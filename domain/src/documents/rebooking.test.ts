import { expect, test } from "vitest";

import { formerFlightAfter } from "./rebooking";
import { flight, march } from "../day/testing/tours";

const ke11 = (moment) => flight("flight", `${moment} Seoul`, null, { flightNumber: "KE11" });

/** The pass's mark after each new start. */
function marksAlong(...moments) {
  const pass = { kind: "ticket", fileName: "KE11 Mina.pdf", formerFlightNumber: null };
  return moments.slice(1).map((moment, index) => {
    const before = ke11(moments[index]);
    pass.formerFlightNumber = formerFlightAfter({ ...pass, date: before.date }, before, ke11(moment));
    return pass.formerFlightNumber;
  });
}

test("the same number on another day is another flight, until it is moved back", () => {
  expect(marksAlong("5 23:50", "6 23:50", "7 23:50", "5 23:50")).toEqual([
    "KE11 2027-03-05",
    "KE11 2027-03-05",
    null,
  ]);
});

test("a pass holds for a flight that slips past midnight, and if it is dated on the new day", () => {
  expect(marksAlong("5 23:50", "6 01:30")).toEqual([null]);
  const pass = { kind: "ticket", fileName: "Mina.pdf", formerFlightNumber: null, date: march(6) };
  expect(formerFlightAfter(pass, ke11("5 23:50"), ke11("6 23:50"))).toBeNull();
});
