import { requireActive, requirePermission } from "@lobbycall/domain/access/permissions";
import { flightKeyOf, hopKeyOf, keyOfFlight } from "@lobbycall/domain/flights/hop";
import {
  latestReport,
  nameOfFlight,
  NOTHING_KNOWN,
  reportedEvents,
  statusEntries,
  statusFrom,
} from "@lobbycall/domain/flights/reports";
import { flightInput, tourReportInput } from "@lobbycall/domain/inputs/flight";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";

import { copyFor } from "./reading";
import { accessTo, beginWrite, type Caller, found, log, nowIn, recordsOf } from "./world";
import type { Backend } from "../../mobile/api/backend";

/** It has no operator, so a report lives on its events alone. */
export function flightResource(caller: Caller): Backend["flights"] {
  return {
    async read(tourId, sent) {
      const { events } = copyFor(accessTo(caller, tourId));
      const asked = parseOrRefuse(flightInput, sent);
      const key = keyOfFlight(asked);
      const reports = events
        .filter((event) => flightKeyOf(event) === key)
        .flatMap(({ flightStatus: flight }) => (flight ? { key, flight, newsAt: flight.fetchedAt } : []));
      return latestReport(reports)?.flight ?? { ...asked, ...NOTHING_KNOWN, fetchedAt: nowIn(caller.world) };
    },

    async report(tourId, sent) {
      const { tour, viewer } = accessTo(caller, tourId);
      const report = parseOrRefuse(tourReportInput, sent);
      requirePermission(viewer.role, "plan");
      requireActive(tour.record.status);
      const { status, estDeparture = null } = report;
      const newsAt = nowIn(caller.world);
      const events = reportedEvents(recordsOf(tour.events), report, newsAt);
      const source = { source: "tour" as const, reportedByName: caller.author().name, fetchedAt: newsAt };
      const save = beginWrite(caller, tour);
      for (const before of events) {
        const flight = { ...nameOfFlight(before), status, estDeparture, ...source };
        const flightStatus = statusFrom([{ key: hopKeyOf(before) ?? "", flight, newsAt }], before);
        const record = { ...before, flightStatus };
        tour.events.set(record.id, { ...found(tour.events.get(record.id)), record });
        log(tour, statusEntries(before, record, save));
      }
    },
  };
}
