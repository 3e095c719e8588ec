import { may } from "@lobbycall/domain/access/permissions";
import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import { inNameOrder } from "@lobbycall/domain/parties/roster";
import { daysBetween, shiftDate } from "@lobbycall/domain/time/dates";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { DaysChoice } from "../../hooks/daySheet/usePrintableDays";
import { DateField } from "../calendar/DateField";
import { Group } from "../ui/Group";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";
import { Pill } from "../ui/Pill";
import { SwitchRow } from "../ui/SwitchRow";

const MOST_DAYS = 31;

type Props = { itinerary: Itinerary; choice: DaysChoice; onChange: (changed: Partial<DaysChoice>) => void };

export function DaySheetChoices({ itinerary: { tour, parties }, choice, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [wasTooLong, setTooLong] = useState(false);
  const { first, last, whose, isForVenue } = choice;
  const audiences = [
    { id: "everyone", name: t("common.everyone") },
    ...inNameOrder(parties),
    { id: "mine", name: t("today.mine") },
  ];

  function pickFirst(date: string): void {
    setTooLong(false);
    onChange({ first: date, last: shiftDate(date, daysBetween(first, last)) });
  }

  function pickLast(date: string): void {
    const latest = shiftDate(first, MOST_DAYS - 1);
    setTooLong(date > latest);
    onChange({ first: date < first ? date : first, last: date > latest ? latest : date });
  }

  return (
    <>
      {may(tour.role, "seeEverything") && (
        <Row wrap gap={6} role="radiogroup" aria-label={t("today.scope")}>
          {audiences.map(({ id, name }) => (
            <Pill key={id} label={name} selected={id === whose} onPress={() => onChange({ whose: id })} />
          ))}
        </Row>
      )}
      <Group>
        <Row gap={0} align="top">
          <DateField label={t("fields.startDate")} date={first} style={styles.half} onPick={pickFirst} />
          <DateField label={t("fields.endDate")} date={last} style={styles.half} onPick={pickLast} />
        </Row>
        <SwitchRow
          title={t("daySheet.forVenue")}
          sub={t("daySheet.forVenueText")}
          value={isForVenue}
          onChange={(value) => onChange({ isForVenue: value })}
        />
      </Group>
      {wasTooLong && <Note tone="changed" text={t("daySheet.tooLong", { days: MOST_DAYS })} />}
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
