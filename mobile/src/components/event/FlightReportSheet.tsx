import { readTypedTime } from "@lobbycall/domain/editor/typedTime";
import { estimateFor } from "@lobbycall/domain/flights/estimate";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { type FlightReport, flightStateSchema } from "@lobbycall/domain/schemas/flight";
import { timeOf } from "@lobbycall/domain/time/dates";
import { toInstant, toLocal } from "@lobbycall/domain/time/zones";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useActions } from "../../hooks/app/useActions";
import { useBackend } from "../../hooks/app/useBackend";
import { useFormat } from "../../hooks/app/useFormat";
import { useTask } from "../../hooks/ui/useTask";
import { dayAndTime } from "../../utils/eventText";
import { Button } from "../ui/Button";
import { TextField } from "../ui/Field";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";
import { Pill } from "../ui/Pill";
import { Sheet } from "../ui/Sheet";

type Props = { event: TourEvent; flight: Pick<FlightReport, "flightNumber" | "date">; onClose: () => void };

export function FlightReportSheet({ event, flight, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const backend = useBackend();
  const { refresh } = useActions();
  const { flightStatus: known, timezone } = event;
  const [status, setStatus] = useState(known?.status ?? "delayed");
  const [typed, setTyped] = useState(
    known?.estDeparture ? timeOf(toLocal(Date.parse(known.estDeparture), timezone)) : "",
  );
  const [wasTried, setTried] = useState(false);

  const takesTime = status === "delayed" || status === "departed" || status === "landed";
  const reading = takesTime && typed.trim() ? readTypedTime(typed) : null;
  const estimate = reading && "time" in reading ? estimateFor(event, reading.time, status) : null;
  const isUnreadable = reading !== null && estimate === null;

  const send = useTask(async () => {
    setTried(true);
    if (isUnreadable) return;
    const estDeparture = estimate && new Date(toInstant(estimate, timezone)).toISOString();
    await backend.flights.report(event.tourId, { ...flight, status, estDeparture });
    await refresh();
    onClose();
  });

  return (
    <Sheet
      title={t("event.flight.report")}
      sub={t("event.flight.reportHint")}
      onClose={onClose}
      footer={
        <Button
          size="large"
          kind="primary"
          label={t("event.flight.send")}
          busy={send.busy}
          onPress={send.run}
        />
      }
    >
      <Row wrap gap={6} role="radiogroup" aria-label={t("event.flight.title")}>
        {flightStateSchema.options.map((state) => (
          <Pill
            key={state}
            label={t(`event.flight.states.${state}`)}
            selected={state === status}
            onPress={() => setStatus(state)}
          />
        ))}
      </Row>
      {takesTime && (
        <TextField
          alone
          label={t("event.flight.estimate")}
          keyboardType="numbers-and-punctuation"
          value={typed}
          onChangeText={setTyped}
          hint={estimate && dayAndTime(format, estimate, timezone)}
          error={wasTried && isUnreadable ? t("errors.invalid_time") : null}
        />
      )}
      <Note tone="danger" text={send.error} />
    </Sheet>
  );
}
