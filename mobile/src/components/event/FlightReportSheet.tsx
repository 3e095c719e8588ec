import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { flightStateSchema } from "@lobbycall/domain/schemas/flight";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { useFlightReport } from "../../hooks/event/useFlightReport";
import { dayAndTime } from "../../utils/eventText";
import { Button } from "../ui/Button";
import { TextField } from "../ui/Field";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";
import { Pill } from "../ui/Pill";
import { Sheet } from "../ui/Sheet";

type Props = { event: TourEvent; onClose: () => void };

export function FlightReportSheet({ event, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, setStatus, takesTime, typed, setTyped, estimate, days, chooseDay, error, send } =
    useFlightReport(event, onClose);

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
          hint={estimate && dayAndTime(format, estimate, event.timezone)}
          error={error}
        />
      )}
      {estimate !== null && (
        <Row wrap gap={6} role="radiogroup" aria-label={t("event.flight.estimateDay")}>
          {days.map((day) => (
            <Pill
              key={day}
              label={format.day(day)}
              selected={estimate.startsWith(day)}
              onPress={() => chooseDay(day)}
            />
          ))}
        </Row>
      )}
      <Note tone="danger" text={send.error} />
    </Sheet>
  );
}
