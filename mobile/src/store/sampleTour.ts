import { eventEntries } from "@lobbycall/domain/changes/entries";
import { EMPTY_DETAILS } from "@lobbycall/domain/events/fields";
import { NO_MEMBER_DETAILS } from "@lobbycall/domain/inputs/member";
import { AS_UPLOADED, type TourDocument } from "@lobbycall/domain/schemas/document";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { User } from "@lobbycall/domain/schemas/user";
import { dateOf } from "@lobbycall/domain/time/dates";
import { toInstant, toLocal } from "@lobbycall/domain/time/zones";

import { newId } from "../device/newId";
import type { practice } from "../i18n/en/practice";

const timezone = "Asia/Seoul";

type Sample = { copy: TourCopy; ticket: TourDocument; now: number };

/** The guided practice's tour: a travel day, at 06:48, with a pickup that has just been moved. */
export function sampleTour(
  words: typeof practice.sample,
  user: User,
  file: Pick<TourDocument, "sizeBytes" | "sha256">,
  realNow: number,
): Sample {
  const date = dateOf(toLocal(realNow, timezone));
  const at = (time: string) => new Date(toInstant(`${date}T${time}`, timezone)).toISOString();
  const [tourId, legId, managerId] = [newId(), newId(), newId()];
  const [createdAt, changedAt] = [at("00:00"), at("05:52")];
  const dates = { startDate: date, endDate: date };
  const event = {
    ...EMPTY_DETAILS,
    tourId,
    legId,
    date,
    timezone,
    flightStatus: null,
    updatedBy: managerId,
    updatedAt: changedAt,
  };
  const member = {
    ...NO_MEMBER_DETAILS,
    tourId,
    status: "active" as const,
    email: null,
    invitedAt: createdAt,
    seenEvents: {},
    formerIds: [],
  };

  const pickup: TourEvent = {
    ...event,
    id: newId(),
    type: "pickup",
    title: words.pickup,
    startLocal: `${date}T07:30`,
    locationName: words.lobby,
    address: words.hotelAddress,
  };
  const flight: TourEvent = {
    ...event,
    id: newId(),
    type: "journey_flight",
    title: words.flight,
    flightNumber: "KE017",
    startLocal: `${date}T14:30`,
    locationName: words.from,
    address: words.fromAddress,
    endLocal: `${date}T08:30`,
    endTimezone: "America/Los_Angeles",
    destinationName: words.to,
  };
  const ticket: TourDocument = {
    ...file,
    id: newId(),
    tourId,
    eventId: flight.id,
    date,
    kind: "ticket",
    fileName: words.ticket,
    mimeType: "image/png",
    storagePath: "",
    forUserId: user.id,
    ...AS_UPLOADED,
    uploadedBy: managerId,
    createdAt,
  };
  const save = { editId: newId(), changedAt, author: { userId: managerId, name: words.manager } };
  const changes = eventEntries({ ...pickup, startLocal: `${date}T08:00` }, pickup, save);

  const copy: TourCopy = {
    cursor: changedAt,
    tour: {
      ...dates,
      id: tourId,
      ownerId: managerId,
      name: words.tour,
      defaultTimezone: timezone,
      status: "active",
      createdAt,
      updatedAt: createdAt,
      memberCount: 2,
      role: "member",
    },
    legs: [{ ...dates, id: legId, tourId, city: words.city, countryCode: "KR", timezone, sortIndex: 0 }],
    events: [pickup, flight],
    members: [
      { ...member, userId: managerId, role: "owner", displayName: words.manager, seenAt: null },
      { ...member, userId: user.id, role: "member", displayName: user.displayName, seenAt: createdAt },
    ],
    documents: [ticket],
    changes: changes.map((entry) => ({ ...entry, id: newId() })),
    parties: [],
    earlierChanges: [],
    unseenChanges: changes.length,
  };
  return { copy, ticket, now: Date.parse(at("06:48")) };
}
