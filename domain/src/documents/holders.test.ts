import { expect, test } from "vitest";

import { suggestHolder, suggestHolding, suggestTicketName, unreachedHolder } from "./holders";
import { shelfOf } from "./shelf";
import { crewOf } from "./testing/crew";
import { itineraryOf } from "../day/itinerary";
import { aCopy, aMember, anEvent } from "../testing/records";

const CREW = [
  ...crewOf("Mina Park", "Mina Cho", "Jiwoo Han", "Théo Marcelin", "Dan", "김서연", "Austin Reed"),
  aMember({ userId: "invited", displayName: null, email: "sora.lee@example.com" }),
  aMember({ userId: "promoter", displayName: "Carla Reyes", role: "promoter" }),
];
const stay = anEvent({ type: "hotel_checkin", connectedUserIds: ["promoter"] });
const flight = anEvent({ type: "journey_flight", destinationName: "Austin-Bergstrom (AUS)" });
const itinerary = itineraryOf(aCopy({ members: CREW, events: [stay, flight] }), "Dan");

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
  ["Hilton Austin voucher.pdf", "voucher", 2, [], null, false],
  ["Voucher - Mina Park.pdf", "voucher", 1, [], null, false],
  ["Voucher - Mina Park.pdf", "voucher", 5, [], "Mina Park", false],
  ["Austin tickets.pdf", "ticket", 1, [], null, false],
  ["PARK_MINA.pdf", "ticket", 1, ["Mina Park", "Jiwoo Han"], null, false],
  ["KE703_KIM_SEOYEON.pdf", "ticket", 5, [], null, true],
])(
  "%s, a %s among %d files that names %j, is for %s",
  (name, kind, fileCount, foundIds, forUserId, isOpen) => {
    const details = { kind, eventId: (kind === "voucher" ? stay : flight).id };
    expect(suggestHolding(shelfOf(itinerary, []), details, { name, fileCount, foundIds })).toEqual({
      forUserId,
      isOpen,
    });
  },
);

test.each([
  ["PARK_MINA_RAE.pdf", [], null],
  ["PARK_MINA.pdf", ["Jiwoo Han"], null],
  ["Mina Park Outbound.pdf", ["Mina Park"], "Mina Park"],
  ["PARK_MINA.pdf", [], "Mina Park"],
  ["김서연탑승권.pdf", [], "김서연"],
])("%s, whose text names %j, is for %s, or else asked about", (name, foundIds, forUserId) => {
  const file = { name, foundIds, hasText: true, fileCount: 5 };
  expect(suggestHolding(shelfOf(itinerary, []), { kind: "ticket", eventId: flight.id }, file)).toEqual({
    forUserId,
    isOpen: !forUserId,
  });
});

test.each([
  ["김민준", "KE703_KIM_MINJUN.pdf", "KIM MINJUN"],
  ["김민준", "KE017_ICN-LAX_20270305_Kim_Minjun_e-ticket_receipt.pdf", "KIM MINJUN"],
  ["김민준", "scan 3.pdf", null],
  ["김민준=GIM MINJUN", "KE703_KIM_MINJUN.pdf", null],
  ["Minjun Kim", "KE703_KIM_MINJUN.pdf", null],
])("once %s is given %s, the name on tickets to offer is %s", (member, fileName, offered) => {
  expect(suggestTicketName(fileName, crewOf(member)[0])).toBe(offered);
});

test("a document reaches a promoter only on one of their events", () => {
  const isUnreached = (forUserId, event) => !!unreachedHolder(itinerary, { forUserId, eventId: event?.id });
  expect([stay, flight, null].map((event) => isUnreached("promoter", event))).toEqual([false, true, true]);
  expect(isUnreached("Dan", null)).toBe(false);
});
