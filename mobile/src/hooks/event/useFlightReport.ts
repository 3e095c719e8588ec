import { readTypedTime } from "@lobbycall/domain/editor/typedTime";
import { estimateFor } from "@lobbycall/domain/flights/estimate";
import { flightOf } from "@lobbycall/domain/flights/hop";
import { isDelayBeforePlan, meansLeft, shownStatus } from "@lobbycall/domain/flights/status";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { dateOf, shiftDate, timeOf } from "@lobbycall/domain/time/dates";
import { toInstant, toLocal } from "@lobbycall/domain/time/zones";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useActions } from "../app/useActions";
import { useBackend } from "../app/useBackend";
import { useTask } from "../ui/useTask";

/** The estimate's day follows from its time until one is chosen. */
export function useFlightReport(event: TourEvent, onSent: () => void) {
  const { t } = useTranslation();
  const backend = useBackend();
  const { refresh } = useActions();
  const { timezone } = event;
  const known = shownStatus(event);
  const [status, setStatus] = useState(known?.status ?? "delayed");
  const [typed, setTyped] = useState(
    known?.estDeparture ? timeOf(toLocal(Date.parse(known.estDeparture), timezone)) : "",
  );
  const [chosenDay, chooseDay] = useState<string | null>(null);
  const [wasTried, setTried] = useState(false);

  const takesTime = status === "delayed" || meansLeft(status);
  const reading = takesTime && typed.trim() ? readTypedTime(typed) : null;
  const likely = reading && "time" in reading ? estimateFor(event, reading.time, status) : null;
  const estimate = likely && `${chosenDay ?? dateOf(likely)}T${timeOf(likely)}`;
  const estDeparture = estimate && new Date(toInstant(estimate, timezone)).toISOString();
  const nearDays = [0, 1, 2].map((days) => shiftDate(dateOf(event.startLocal ?? event.date), days));
  const days = likely ? [...new Set([...nearDays, dateOf(likely)])].sort() : [];

  const isTooEarly = isDelayBeforePlan({ status, estDeparture }, event);
  const problem =
    reading && !estimate ? t("errors.invalid_time") : isTooEarly ? t("errors.estimate_before_start") : null;

  const send = useTask(async () => {
    setTried(true);
    if (problem) return;
    // A server of release 1.0 knows a flight only by its number and date.
    await backend.flights.report(event.tourId, {
      ...flightOf(event),
      eventId: event.id,
      status,
      estDeparture,
    });
    await refresh();
    onSent();
  });

  const error = wasTried ? problem : null;
  return { status, setStatus, takesTime, typed, setTyped, estimate, days, chooseDay, error, send };
}
