import {
  aCopy,
  aDocument,
  aMember,
  anEntry,
  anEvent,
  OWNER_ID,
  TOUR_ID,
} from "@lobbycall/domain/testing/records";

export const crewMate = aMember();
export const pickup = anEvent({
  startLocal: "2027-03-05T07:30",
  locationName: "Hotel Maru",
  address: "112 Yanghwa-ro, Seoul",
});
export const flight = anEvent({
  type: "journey_flight",
  title: "To Los Angeles",
  startLocal: "2027-03-05T14:30",
  endLocal: "2027-03-05T08:30",
  endTimezone: "America/Los_Angeles",
  locationName: "Incheon International Airport (ICN)",
  destinationName: "Los Angeles International Airport (LAX)",
});
export const ticket = aDocument({ eventId: flight.id });

const moved = { field: "startLocal", oldValue: "2027-03-05T08:00", newValue: pickup.startLocal };
const copy = aCopy({
  events: [pickup, flight],
  members: [...aCopy().members, crewMate],
  documents: [ticket],
  changes: [anEntry(pickup, { ...moved, changedBy: crewMate.userId, changedAt: "2027-03-04T14:10:00.000Z" })],
});
const profile = { displayName: "Marcus", locale: "en", urgentMailOn: true, lastChangesSeenAt: {} };
const user = { id: OWNER_ID, email: "marcus@example.com", createdAt: copy.cursor, ...profile };
const entitlement = { userId: OWNER_ID, plan: "premium", period: null, expiresAt: null, ai: true };
const position = {
  tourId: TOUR_ID,
  lat: 37.5,
  lng: 127,
  accuracyM: 9,
  updatedAt: copy.cursor,
  expiresAt: null,
};
const asRead = (record) => [{ ...record, source: "07:30 Van", doubts: [] }];
const draft = { name: "Autumn", legs: asRead(copy.legs[0]), events: asRead(pickup), unreadLines: [] };

/** A server that holds one travel day, and an import that waits for review. */
export const createBackend = () => ({
  server: { info: async () => ({ appleSignIn: false, tileUrl: null, restores: [] }) },
  auth: { requestCode: async () => {}, signInWithCode: async () => ({ token: "the-token", user }) },
  me: { read: async () => ({ user, entitlement }), readCalendarLink: async () => ({ createdAt: null }) },
  tours: {
    list: async () => [{ ...copy.tour, cursor: copy.cursor }],
    read: async (_, { wait }) => (wait ? new Promise(() => {}) : { ...copy, full: true, removed: [] }),
  },
  changes: { markSeen: async () => {} },
  invites: { list: async () => [] },
  locations: { list: async () => copy.members.map(({ userId }) => ({ userId, ...position })) },
  documents: { download: async () => new Uint8Array(ticket.sizeBytes) },
  imports: {
    read: async () => ({ fileName: "autumn.pdf", draft }),
    readDocument: async () => ({ fields: { seat: "12A" }, unconfirmedFields: ["seat"] }),
  },
});
