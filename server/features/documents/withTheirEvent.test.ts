import { itineraryOf } from "@lobbycall/domain/day/itinerary";
import { myNextDays, shelfOf } from "@lobbycall/domain/documents/shelf";
import { pdfSaying } from "@lobbycall/domain/documents/testing/files";
import { expect, test } from "vitest";

import { aForm, uploaded } from "./testing/uploads";
import { ok } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { planTour } from "../../testing/tours";

const server = setUpServer();

test("the ticket of a deleted flight stays its traveller's, until it is attached elsewhere", async () => {
  const tour = await planTour(server);
  const theo = await tour.join("member");
  const flight = await tour.addEvent({ type: "journey_flight", connectedUserIds: [theo.id] });
  const ticket = await uploaded(tour, { eventId: flight.id });
  async function countsInNextDays() {
    const copy = await tour.read(theo);
    return [theo, tour.owner].map(
      ({ id }) => myNextDays(shelfOf(itineraryOf(copy, id), copy.documents), ticket.date).length,
    );
  }

  await ok(tour.owner.delete(`${tour.path}/events/${flight.id}`));
  expect(await countsInNextDays()).toEqual([1, 0]);
  await ok(tour.owner.patch(`/documents/${ticket.id}`, { eventId: (await tour.addEvent()).id }));
  expect(await countsInNextDays()).toEqual([1, 1]);
});

test("the passes of a rebooked flight name the old one until they are replaced or kept", async () => {
  const tour = await planTour(server);
  const flight = await tour.addEvent({ type: "journey_flight", flightNumber: "BR177" });
  const all = [];
  for (const fields of [{}, {}, {}, { fileName: "BR 0189 Mina.pdf" }, { kind: "other" }])
    all.push(await uploaded(tour, { eventId: flight.id, ...fields }));
  const renumber = (flightNumber) =>
    ok(
      tour.owner.put(`${tour.path}/events/${flight.id}`, {
        editId: crypto.randomUUID(),
        set: { flightNumber },
      }),
    );
  async function formerFlights() {
    const { documents } = await tour.read(tour.owner);
    return all.map(({ id }) => documents.find((document) => document.id === id).formerFlightNumber);
  }

  await renumber("br 177");
  await renumber("NH5841/BR177");
  await renumber("BR177");
  expect(await formerFlights()).toEqual([null, null, null, null, null]);
  await renumber("BR189");
  expect(await formerFlights()).toEqual(["BR177", "BR177", "BR177", null, null]);

  await ok(tour.owner.put(`/documents/${all[0].id}/file`, aForm({ bytes: pdfSaying("BR189") })));
  await ok(tour.owner.patch(`/documents/${all[1].id}`, { formerFlightNumber: null }));
  expect(await formerFlights()).toEqual([null, null, "BR177", null, null]);
  await renumber("BR177");
  expect(await formerFlights()).toEqual(["BR189", "BR189", null, "BR189", null]);
});
