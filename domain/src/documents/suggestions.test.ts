import { expect, test } from "vitest";

import { suggestKind } from "./suggestions";

test.each([
  ["scan.pdf", "journey_flight", "ticket"],
  ["scan.pdf", "hotel_checkin", "voucher"],
  ["Hotel shuttle.pdf", "journey_ground", "ticket"],
  ["탑승권.pdf", null, "ticket"],
  ["Hotel Maru.pdf", null, "voucher"],
  ["Stage plot.pdf", "show", "other"],
])("%s, attached to a %s, is taken for a %s", (fileName, eventType, kind) => {
  expect(suggestKind(fileName, eventType)).toBe(kind);
});
