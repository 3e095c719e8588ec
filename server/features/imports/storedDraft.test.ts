import { uuid } from "@lobbycall/domain/testing/records";
import { expect, test } from "vitest";

import { jobOf, premiumUser } from "./testing/imports";
import { ok } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { importJobs } from "../../tour/imports/tables";

const server = setUpServer();

/** With the fields of release 1.0, and no others. */
const DRAFT_OF_1_0 = {
  name: "Autumn",
  legs: [
    {
      id: uuid(1),
      city: "London",
      countryCode: "GB",
      startDate: "2027-10-12",
      endDate: "2027-10-13",
      timezone: "Europe/London",
      sortIndex: 0,
      unconfirmed: false,
      source: "12-13 Oct London",
    },
  ],
  events: [
    {
      id: uuid(2),
      legId: uuid(1),
      type: "show",
      title: "Show",
      date: "2027-10-13",
      startLocal: "2027-10-13T20:30",
      timezone: "Europe/London",
      endLocal: null,
      endTimezone: null,
      locationName: "Corn Hall",
      address: "4 Market Road",
      lat: null,
      lng: null,
      destinationName: null,
      destinationAddress: null,
      destinationLat: null,
      destinationLng: null,
      carrier: null,
      flightNumber: null,
      notes: null,
      unconfirmedFields: ["startLocal"],
      connectedUserIds: [],
      source: "20:30 Show, Corn Hall",
    },
  ],
  unreadLines: ["Per diems are paid on Mondays."],
};

test("a draft that release 1.0 left in review opens whole, and is saved as a tour", async () => {
  const mina = await premiumUser(server);
  const job = { id: uuid(3), userId: mina.id, fileName: "autumn.pdf", createdAt: "2027-02-28T09:00:00.000Z" };
  await server.ctx.db.insert(importJobs).values({ ...job, status: "review", draft: DRAFT_OF_1_0 });

  const { draft } = await jobOf(mina, job);
  expect(draft).toMatchObject(DRAFT_OF_1_0);

  const { tourId } = (await ok(mina.post(`/imports/${job.id}/tour`, draft))).job;
  const { id, legId, source, ...fields } = DRAFT_OF_1_0.events[0];
  expect((await ok(mina.get(`/tours/${tourId}`))).events).toMatchObject([{ ...fields, cancelled: false }]);
});
