import { leavesFromAirport } from "@lobbycall/domain/editor/eventForm";
import { zonesOfDay } from "@lobbycall/domain/editor/plan";
import { startDateOf, withEndDate, withStartDate } from "@lobbycall/domain/editor/retime";
import { pick } from "@lobbycall/domain/edits/merge";
import { TIME_FIELDS } from "@lobbycall/domain/edits/units";
import { dateOf } from "@lobbycall/domain/time/dates";
import { endZone } from "@lobbycall/domain/time/eventTimes";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NightRow } from "./NightRow";
import { TimeField } from "./TimeField";
import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { DateField } from "../calendar/DateField";
import { PillRow } from "../form/PillRow";
import { useZoneText, ZoneField } from "../form/ZoneField";
import { Group } from "../ui/Group";
import { Row } from "../ui/Layout";
import { Pill } from "../ui/Pill";

const WORDING = {
  pickup: "plain",
  show: "plain",
  call_time: "plain",
  other: "plain",
  journey_flight: "journey",
  journey_ground: "journey",
  hotel_checkin: "stay",
} as const;

type Props = { form: EventFormState };

export function TimesSection({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const zoneText = useZoneText();
  const { tour, change } = form;
  const times = pick(form.values, TIME_FIELDS);
  const { date } = form.values;
  const words = t(`editor.when.${WORDING[form.values.type]}`, { returnObjects: true });
  const startDate = startDateOf(times);
  const endDate = times.endLocal && dateOf(times.endLocal);
  const zones = useMemo(() => zonesOfDay(date, tour), [date, tour]);
  const otherZones = leavesFromAirport(form.values) ? [] : zones.filter((zone) => zone !== times.timezone);

  return (
    <Group>
      <Row wrap gap={0} align="stretch">
        <DateField
          label={t("fields.date")}
          date={startDate}
          unconfirmed={form.isFlagged("date")}
          onPick={(picked) => change(withStartDate(times, picked))}
          style={styles.date}
        />
        <ZoneField
          label={t("fields.timezone")}
          zone={times.timezone}
          local={times.startLocal ?? `${date}T12:00`}
          offered={zones}
          unconfirmed={form.isFlagged("timezone")}
          onPick={(timezone) => change({ timezone })}
          style={styles.zone}
        />
        {otherZones.length > 0 && (
          <View style={styles.offers}>
            <PillRow>
              {otherZones.map((timezone) => (
                <Pill
                  key={timezone}
                  icon="globe-outline"
                  label={t("editor.time.use", { what: zoneText(timezone, `${startDate}T12:00`) })}
                  onPress={() => change({ timezone })}
                />
              ))}
            </PillRow>
          </View>
        )}
      </Row>
      <TimeField form={form} edge="startLocal" label={words.start} />
      <NightRow form={form} />
      <TimeField form={form} edge="endLocal" label={words.end} />
      <Row wrap gap={0} align="stretch">
        {endDate && (
          <DateField
            label={words.endDate}
            date={endDate}
            onPick={(picked) => change(withEndDate(times, picked))}
            style={styles.date}
          />
        )}
        {form.shows("endTimezone") && (endDate !== null || endZone(times) !== times.timezone) && (
          <ZoneField
            label={t("fields.endTimezone")}
            zone={endZone(times)}
            local={times.endLocal ?? `${date}T12:00`}
            offered={zones}
            unconfirmed={form.isFlagged("endTimezone")}
            onPick={(endTimezone) => change({ endTimezone })}
            style={styles.zone}
          />
        )}
      </Row>
    </Group>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 2, flexBasis: 128, minWidth: 128 },
  zone: { flexGrow: 5, flexBasis: 150, minWidth: 150 },
  offers: { width: "100%", paddingHorizontal: 14, paddingBottom: 10 },
});
