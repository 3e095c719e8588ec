import { usualCheckOutDate } from "@lobbycall/domain/editor/formEnd";
import { zonesOfDay } from "@lobbycall/domain/editor/plan";
import { startDateOf } from "@lobbycall/domain/editor/retime";
import { pickDate, pickEndDate } from "@lobbycall/domain/editor/timeActions";
import { leavesFromAirport, pickZone, zonesInQuestion } from "@lobbycall/domain/editor/zoneActions";
import { dateOf } from "@lobbycall/domain/time/dates";
import { endZone } from "@lobbycall/domain/time/eventTimes";
import { memo, type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NightRow } from "./NightRow";
import { TimeField } from "./TimeField";
import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { useZoneText } from "../../hooks/form/useZoneText";
import { DateField } from "../calendar/DateField";
import { PillRow } from "../form/PillRow";
import { ZoneField } from "../form/ZoneField";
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

export const TimesSection = memo(function TimesSection({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const zoneText = useZoneText();
  const { tour, values, act } = form;
  const { date } = values;
  const words = t(`editor.when.${WORDING[values.type]}`, { returnObjects: true });
  const startDate = startDateOf(values);
  const endDate = values.endLocal && dateOf(values.endLocal);
  const zones = useMemo(() => zonesOfDay(date, tour), [date, tour]);
  const offersZones = !leavesFromAirport(values) && zonesInQuestion("start", values, form).length === 0;
  const otherZones = offersZones ? zones.filter((zone) => zone !== values.timezone) : [];

  return (
    <Group>
      <Row wrap gap={0} align="stretch">
        <DateField
          label={t("fields.date")}
          date={startDate}
          unconfirmed={form.isFlagged("date")}
          onPick={(picked) => act(pickDate(picked))}
          style={styles.date}
        />
        <ZoneField
          label={t("fields.timezone")}
          zone={values.timezone}
          local={values.startLocal ?? `${date}T12:00`}
          offered={zones}
          unconfirmed={form.isFlagged("timezone")}
          onPick={(timezone) => act(pickZone("start", timezone))}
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
                  onPress={() => act(pickZone("start", timezone))}
                />
              ))}
            </PillRow>
          </View>
        )}
      </Row>
      <TimeField form={form} end="start" label={words.start} />
      <NightRow form={form} />
      <TimeField form={form} end="destination" label={words.end} />
      <Row wrap gap={0} align="stretch">
        {(endDate !== null || values.type === "hotel_checkin") && (
          <DateField
            label={words.endDate}
            date={endDate ?? usualCheckOutDate(values, form)}
            isEmpty={endDate === null}
            placeholder={t("editor.optional")}
            onPick={(picked) => act(pickEndDate(picked))}
            style={styles.date}
          />
        )}
        {form.shows("endTimezone") && (endDate !== null || endZone(values) !== values.timezone) && (
          <ZoneField
            label={t("fields.endTimezone")}
            zone={endZone(values)}
            local={values.endLocal ?? `${date}T12:00`}
            offered={zones}
            unconfirmed={form.isFlagged("endTimezone")}
            onPick={(endTimezone) => act(pickZone("destination", endTimezone))}
            style={styles.zone}
          />
        )}
      </Row>
    </Group>
  );
});

const styles = StyleSheet.create({
  date: { flexGrow: 2, flexBasis: 128, minWidth: 128 },
  zone: { flexGrow: 5, flexBasis: 150, minWidth: 150 },
  offers: { width: "100%", paddingHorizontal: 14, paddingBottom: 10 },
});
