import { fieldsWhere } from "@lobbycall/domain/events/fields";
import type { EventFields } from "@lobbycall/domain/inputs/event";
import type { Comparison, Verdict } from "@lobbycall/domain/review/compare";
import { endZone } from "@lobbycall/domain/time/eventTimes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { wordingOf } from "../../utils/checkText";
import { joined, timeText, type Wording, zoneAt } from "../../utils/eventText";
import { fieldLabel, fieldValue } from "../../utils/fieldText";
import { travellersText } from "../../utils/partyText";
import { OldAndNew } from "../changes/OldAndNew";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

/** A pin goes with its address, and is no line of its own. */
const TOLD_FIELDS = fieldsWhere("entry", "own");

type Props = { verdict: Verdict; comparison: Comparison };

function placeText(...parts: (string | null)[]): string {
  return joined(parts, ", ").replace(/\s*\n\s*/g, ", ");
}

/** Only a planner reviews, and so knows who is in each party. */
export const whoText = (wording: Wording, crew: Comparison, event: EventFields): string =>
  travellersText(wording, { ...crew, tour: { role: "editor" }, userId: null }, event);

function timesText(event: EventFields, noTime: string): string {
  const { date, startLocal, endLocal, timezone } = event;
  const start = startLocal
    ? timeText(startLocal, timezone, date)
    : `${noTime} (${zoneAt(`${date}T12:00`, timezone)})`;
  return joined([start, endLocal && timeText(endLocal, endZone(event), date)], " – ");
}

/** Every value that an event is saved with. */
export function EventValues({ verdict: { after, row }, comparison }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const destination = placeText(
    after.destinationName,
    after.destinationAddress,
    after.destinationLocalAddress,
  );
  const lines = [
    joined([after.carrier, after.flightNumber], " "),
    placeText(after.locationName, after.address, after.localAddress),
    destination && `→ ${destination}`,
    whoText({ t, format }, comparison, after),
    joined([after.contactName, after.contactPhone], " "),
    after.notes,
  ];
  return (
    <>
      <Text font="sub" color="ink">
        {joined([
          timesText(after, t("imports.review.noTime")),
          t(`common.types.${after.type}`),
          row.startCity,
        ])}
      </Text>
      {lines.some(Boolean) && (
        <Text font="sub" color="body" numberOfLines={12}>
          {joined(lines, "\n")}
        </Text>
      )}
    </>
  );
}

/** Each value that saving changes, as old → new. */
export function ChangedValues({ verdict: { before, after, changed }, comparison }: Props): ReactElement {
  const { t } = useTranslation();
  const wording = wordingOf({ t, format: useFormat() }, comparison);
  const isToldByOther = (field: string) =>
    (field === "date" && changed.includes("startLocal") && before?.startLocal) ||
    (field === "connectedUserIds" && changed.includes("partyIds")) ||
    (field === "unconfirmedFields" &&
      after.unconfirmedFields.every((flag) => before?.unconfirmedFields.includes(flag)));
  const fields = TOLD_FIELDS.filter((field) => changed.includes(field) && !isToldByOther(field));
  return (
    <Column gap={4}>
      {fields.map((field) => (
        <Column key={field}>
          <Text font="caption" color="changed">
            {fieldLabel(t, field)}
          </Text>
          <OldAndNew
            font="strong"
            before={fieldValue(wording, field, before?.[field] ?? null)}
            after={fieldValue(wording, field, after[field])}
          />
        </Column>
      ))}
    </Column>
  );
}
