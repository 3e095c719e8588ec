import { timeProblem } from "@lobbycall/domain/edits/eventRules";
import { MINUTE } from "@lobbycall/domain/time/dates";
import { toInstant } from "@lobbycall/domain/time/zones";
import { expect, onTestFinished, test } from "vitest";

import { startServerProcess } from "../serverProcess";
import { enterDemo } from "./enterDemo";
import { eventsOf, legOf, planVisits } from "./schedule";

test("at any hour of any season the demo is a valid tour, with a pickup within the hour", () => {
  for (let now = Date.parse("2027-01-01"); now < Date.parse("2028-01-01"); now += 1_013 * MINUTE) {
    const events = planVisits(now).flatMap((visit) =>
      eventsOf(visit, { band: "", crew: "" }).map((event) => ({
        ...legOf(visit),
        date: event.startLocal.slice(0, 10),
        endLocal: null,
        endTimezone: null,
        ...event,
      })),
    );
    expect(
      events.filter(
        (event) => timeProblem(event) || event.date < event.startDate || event.date > event.endDate,
      ),
    ).toEqual([]);

    const starts = events.map(({ startLocal, timezone }) => toInstant(startLocal, timezone));
    expect(starts).toEqual(starts.toSorted((a, b) => a - b));
    const pickup = starts.find((start, index) => start > now && events[index].type === "pickup");
    expect(pickup - now).toBeLessThanOrEqual(60 * MINUTE);
  }
});

test("the demo has a login for each role, news for each, and a boarding pass whose barcode scans", async () => {
  const server = await startServerProcess();
  onTestFinished(server.close);
  // At this hour the van that is moved crosses midnight.
  const { tour, logins } = await enterDemo(server, Date.parse("2037-01-09T22:50+09:00"));

  const seen = await Promise.all(
    ["owner", "editor", "member", "promoter"].map((role) => tour.read(logins[role])),
  );
  expect(seen.map(({ tour, legs, unseenChanges }) => [tour.role, legs.length, unseenChanges])).toEqual([
    ["owner", 5, 3],
    ["editor", 5, 2],
    ["member", 5, 4],
    ["promoter", 1, 1],
  ]);

  expect(seen[0].parties.map(({ name }) => name).sort()).toEqual(["A party", "B party"]);

  const { documents, events } = seen[0];
  expect(documents).toContainEqual(
    expect.objectContaining({ fileName: "KE17 boarding passes.pdf", forUserId: null }),
  );
  const pass = documents.find(({ fileName }) => fileName.endsWith(" Mina Seo.pdf"));
  const { flightNumber } = events.find(({ id }) => id === pass.eventId);
  const { fields, unconfirmedFields } = await logins.owner.api.post(`/documents/${pass.id}/reading`);
  expect(fields).toMatchObject({ flightNumber, seat: "31A", bookingReference: "PL7Q2K" });
  expect(unconfirmedFields).not.toContain("seat");
});
