import { entryNameOf, EVENT_FIELD_NAMES, EVENT_FIELDS } from "@lobbycall/domain/events/fields";
import { eventFieldsInput } from "@lobbycall/domain/inputs/event";
import { expect, test } from "vitest";

import { ok } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { planTour } from "../../testing/tours";

const server = setUpServer();

/** It starts at night and has both pins, so that its date or half a pin can change alone. */
const NIGHT_BUS = {
  startLocal: "2027-03-05T01:30",
  address: "Gate 1",
  lat: 37.5,
  lng: 127,
  destinationLat: 35.1,
  destinationLng: 129,
};

/** A field with no sample of its own takes the first of these that it accepts. */
const PLAIN_VALUES = ["GATE 3", "+82212345678", 12.5, true];

test("every field of an event is stored, is read back, writes its entry, and is kept from those who may not edit it", async () => {
  const t = await planTour(server);
  const promoter = await t.join("promoter");
  const samples = {
    legId: (await t.addLeg()).id,
    type: "journey_ground",
    date: "2027-03-04",
    startLocal: "2027-03-05T02:00",
    timezone: "Asia/Tokyo",
    endLocal: "2027-03-05T07:00",
    endTimezone: "Asia/Taipei",
    unconfirmedFields: ["title"],
    connectedUserIds: [promoter.id, t.owner.id],
    partyIds: [(await t.addParty("A party", [t.owner.id])).id],
  };

  for (const field of EVENT_FIELD_NAMES) {
    const value =
      samples[field] ?? PLAIN_VALUES.find((plain) => eventFieldsInput.shape[field].safeParse(plain).success);
    expect(value, `a sample of ${field}`).toBeDefined();
    const { id } = await t.addEvent({ ...NIGHT_BUS, connectedUserIds: [promoter.id] });
    const { cursor } = await t.read();

    const isPlanners = EVENT_FIELDS[field].editedBy === "planners";
    if (isPlanners) {
      const { body } = await t.edit(promoter, id, { [field]: value });
      expect(body.error).toMatchObject({ code: "forbidden", field });
    }
    const { event } = await ok(t.edit(isPlanners ? t.owner : promoter, id, { [field]: value }));
    expect(event[field], field).toEqual(value);

    const { events, changes } = await t.read(t.owner, cursor);
    const text = Array.isArray(value) ? JSON.stringify(value) : String(value);
    expect(events, field).toEqual([event]);
    // A party brings its people along, who have an entry of their own.
    expect(field === "partyIds" ? changes.slice(0, -1) : changes).toMatchObject([
      { eventId: id, field: entryNameOf(field), newValue: expect.stringContaining(text) },
    ]);
  }
});
