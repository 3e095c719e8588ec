import { expect, test } from "vitest";

import { flightPlace } from "./flights";

test("an airport in a Korean file gets its Korean name, and its local one for the driver", () => {
  expect(flightPlace("KIX", true)).toMatchObject({
    name: "간사이 국제공항 (KIX)",
    localAddress: "関西国際空港",
    town: { doubt: null },
  });
});

test("the zone of an airfield with no scheduled flights is left to be checked", () => {
  expect(flightPlace("TXL", false).town.doubt).toBe("unknown_city");
});
