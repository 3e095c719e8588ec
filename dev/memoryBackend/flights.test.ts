import { describe, expect, test } from "vitest";

import { setUpBackends } from "./testing/backends";
import { anEdit } from "../../server/testing/tours";

describe.each(setUpBackends())("%s", (_, { plan }) => {
  test("a report shows on its hop alone, until the hop gets a new start", async () => {
    const { mina, id, add } = await plan();
    const flight = { flightNumber: "KE21", date: "2027-03-05" };
    const hop = (time) => add({ ...flight, type: "journey_flight", startLocal: `2027-03-05T${time}` });
    const [, { id: eventId }] = [await hop("08:00"), await hop("14:00")];
    const delay = (time) =>
      mina.flights.report(id, { eventId, status: "delayed", estDeparture: `2027-03-05T${time}:00+09:00` });
    await expect(delay("13:00")).rejects.toMatchObject({ code: "estimate_before_start" });
    await delay("16:00");
    const { events, changes } = await mina.tours.read(id);
    expect(events.filter(({ flightStatus }) => flightStatus)).toMatchObject([{ id: eventId }]);
    expect(changes[0]).toMatchObject({ eventId, field: "flightStatus" });
    expect(await mina.flights.read(id, flight)).toMatchObject({ status: "delayed", reportedByName: "Mina" });

    const moved = await mina.events.edit(id, eventId, anEdit({ startLocal: "2027-03-05T15:00" }));
    expect([moved.event.flightStatus, (await mina.flights.read(id, flight)).status]).toEqual([
      null,
      "unknown",
    ]);
  });
});
