import { timelineOf } from "@lobbycall/domain/day/timeline";
import { myClockZones } from "@lobbycall/domain/day/today";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { timeOf } from "@lobbycall/domain/time/dates";
import { endsOnDateAlone } from "@lobbycall/domain/time/eventTimes";
import { toLocal } from "@lobbycall/domain/time/zones";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BelowView } from "./BelowView";
import { ClockBand, MidnightBand, NowLine } from "./TimelineMarks";
import { LEAST_ROW_HEIGHT, TimelineRow } from "./TimelineRow";
import { useFormat } from "../../hooks/app/useFormat";
import type { TourDay } from "../../hooks/today/useTourDay";
import { joined, timeText, zoneText } from "../../utils/eventText";
import { travellersText } from "../../utils/partyText";
import { Card } from "../ui/Card";
import { SectionTitle } from "../ui/SectionTitle";

const NO_TIME = "– : –";

/** The timed rows after the first `rowsToDraw` wait. */
type Props = TourDay & { rowsToDraw: number };

export function DayTimeline({ itinerary, day, today, now, rowsToDraw }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  const withoutTimes = (events: TourEvent[], title: string, caption: string) =>
    events.length > 0 && (
      <>
        <SectionTitle title={title} />
        <Card flush>
          {events.map((event) => (
            <TimelineRow
              key={event.id}
              travellers={travellersText({ t, format }, itinerary, event)}
              kind="start"
              event={event}
              time={NO_TIME}
              caption={caption}
            />
          ))}
        </Card>
      </>
    );

  const items = timelineOf(itinerary, day, today, now);
  const unseen = day.rows.slice(rowsToDraw);
  const timeline = items.map((item, index) => {
    if (item.kind === "now") {
      return (
        <NowLine
          key="now"
          time={joined(
            myClockZones(itinerary, now).map((zone) => timeText(toLocal(now, zone), zone, day.date)),
          )}
          roomAbove={items[index - 1]?.kind !== "row"}
          roomBelow={items[index + 1]?.kind !== "row"}
        />
      );
    }
    if (item.kind === "afterMidnight") return <MidnightBand key="midnight" date={item.date} />;
    const { row } = item;
    if (item.kind === "clockChange") {
      return (
        <ClockBand
          key={`clocks ${row.event.id}`}
          minutes={item.minutes}
          date={day.date}
          isSameDay={row.kind === "start"}
        />
      );
    }
    const hasTime = row.kind !== "checkOut" || !endsOnDateAlone(row.event);
    return (
      <BelowView key={row.event.id} waits={unseen.includes(row)} style={styles.row}>
        <TimelineRow
          travellers={travellersText({ t, format }, itinerary, row.event, item.state === "past")}
          kind={row.kind}
          event={row.event}
          state={item.state}
          time={hasTime ? timeOf(row.local) : NO_TIME}
          caption={hasTime ? zoneText(row.local, row.zone, day.date) : t("today.row.noTime")}
          railAbove={row !== day.rows[0]}
          railBelow={row !== day.rows.at(-1)}
        />
      </BelowView>
    );
  });

  return (
    <>
      {withoutTimes(day.underWay, t("today.row.underWay"), t("today.row.allDay"))}
      {timeline.length > 0 && <Card flush>{timeline}</Card>}
      {withoutTimes(day.untimed, t("today.row.untimed"), t("today.row.noTime"))}
    </>
  );
}

const styles = StyleSheet.create({ row: { minHeight: LEAST_ROW_HEIGHT } });
