import { expect, test } from "vitest";

import { followingTitle } from "./suggestedTitle";
import { flight, show } from "../day/testing/tours";

const route = { flightNumber: "BA983", locationName: "Berlin (BER)", destinationName: "Heathrow (LHR)" };
const imported = flight("BA983 Berlin → London", "5 08:45 Berlin", null, route);
const gig = show("Lido", "5 20:00 Berlin", null, { locationName: "Lido" });

test.each([
  [imported, { notes: "Aisle seats" }, "BA983 Berlin → London"],
  [imported, { flightNumber: "BA991" }, "BA991 to LHR"],
  [imported, { destinationName: "Manchester (MAN)" }, "BA983 to MAN"],
  [{ ...imported, title: "BA983 베를린 → 런던" }, { flightNumber: "BA991" }, "LHR행 BA991"],
  [{ ...imported, title: "Band → home" }, { flightNumber: "BA991" }, null],
  [gig, { locationName: "Astra" }, "Astra"],
  [gig, { locationName: null }, "Show"],
])("a title that a file's reader made of the flight or the place follows it (%#)", (event, set, title) => {
  expect(followingTitle(event, { ...event, ...set }, "en")).toBe(title);
});
