import { expect, test } from "vitest";

import { suggestHolder, suggestKind } from "./suggestions";

const CREW = [
  ...["Mina Park", "Mina Cho", "Jiwoo Han", "Théo Marcelin", "Dan", "김서연"].map((name) => ({
    userId: name,
    displayName: name,
    email: null,
  })),
  { userId: "invited", displayName: null, email: "sora.lee@example.com" },
];

test.each([
  ["HAN_JIWOO_KE017.pdf", "Jiwoo Han"],
  ["BoardingPassJiwoo34A.pdf", "Jiwoo Han"],
  ["hanjiwoo.pdf", "Jiwoo Han"],
  ["theo.png", "Théo Marcelin"],
  ["Cho, Mina.pdf", "Mina Cho"],
  ["김서연님탑승권.pdf".normalize("NFD"), "김서연"],
  ["KE017서연님.pdf", "김서연"],
  ["LEE SORA.pdf", "invited"],
  ["Mina.pdf", null],
  ["Jiwoo and Dan.pdf", null],
  ["Dana terminal.pdf", null],
  ["Hyde Park stage plot.pdf", null],
])("%s is suggested for %s", (fileName, holder) => {
  expect(suggestHolder(fileName, CREW)).toBe(holder);
});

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
