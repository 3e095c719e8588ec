import { expect, test } from "vitest";

import { mayUploadTo } from "./details";
import { itineraryOf } from "../day/itinerary";
import { aCopy, anEvent, aTour, OWNER_ID as ME } from "../testing/records";

test("uploading is offered to an editor at once, and to a promoter once they have an event", () => {
  const offers = (role, events) => mayUploadTo(itineraryOf(aCopy({ tour: aTour({ role }), events }), ME));
  expect(offers("editor", [])).toBe(true);
  expect(offers("promoter", [])).toBe(false);
  expect(offers("promoter", [anEvent()])).toBe(true);
  expect(offers("member", [anEvent()])).toBe(false);
});
