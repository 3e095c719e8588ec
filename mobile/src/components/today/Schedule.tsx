import { mayNow } from "@lobbycall/domain/access/permissions";
import { eventsPlannedFor } from "@lobbycall/domain/day/day";
import { type ReactElement, type ReactNode, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BelowView } from "./BelowView";
import { DayActions } from "./DayActions";
import { DaySwipe } from "./DaySwipe";
import { DayTimeline } from "./DayTimeline";
import { EmptyDay } from "./EmptyDay";
import { HotelCard } from "./HotelCard";
import { PrintedDay } from "./PrintedDay";
import { ScopeSwitch } from "./ScopeSwitch";
import { LEAST_ROW_HEIGHT } from "./TimelineRow";
import { Appear } from "../../device/Appear";
import { useAppState } from "../../hooks/app/useAppState";
import { useFormat } from "../../hooks/app/useFormat";
import type { TourDay } from "../../hooks/today/useTourDay";
import { sizes } from "../../theme";
import { MovedEvents } from "../changes/MovedEvents";
import { RemovedEvents } from "../changes/RemovedEvents";
import { NobodysEvents } from "../crew/NobodysEvents";
import { Vacancies } from "../parties/Vacancies";
import { SelectButton } from "../selection/SelectButton";
import { DrawnLater } from "../ui/DrawnLater";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = TourDay & { heightInView: () => number };

export function Schedule({ heightInView, ...tourDay }: Props): ReactElement {
  const { day, showDate } = tourDay;
  // A day that I have just turned to or edited starts with the rows that can be seen. Others' changes come whole.
  const drawn = useDeferredValue(day);
  const isSaving = useAppState(({ queue }) => queue.length > 0);
  const isNew = drawn.date !== day.date || (isSaving && drawn !== day);
  const rowsToDraw = isNew ? Math.max(1, Math.floor(heightInView() / LEAST_ROW_HEIGHT)) : Infinity;

  return (
    <DaySwipe date={day.date} onTurn={showDate} style={styles.page}>
      {!day.isEmpty && <PrintedDay {...tourDay} />}
      <DrawnLater>
        <WholeDay {...tourDay} rowsToDraw={rowsToDraw} />
      </DrawnLater>
    </DaySwipe>
  );
}

/** A component of its own, since merely naming its parts would evaluate their modules before the first frame. */
function WholeDay({ rowsToDraw, ...tourDay }: TourDay & { rowsToDraw: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { itinerary, day, today } = tourDay;
  return (
    <>
      <Vacancies tourId={itinerary.tour.id} />
      <NobodysEvents tourId={itinerary.tour.id} />
      <DayPage date={day.date}>
        {(!day.isEmpty || day.hasOthers) && (
          <Row spread wrap style={styles.heading}>
            <Row wrap gap={2}>
              <Text font="h3" heading={2}>
                {day.date === today ? t("today.schedule") : format.day(day.date)}
              </Text>
              {mayNow(itinerary.tour, "plan") &&
                (itinerary.listed.has(day.date) || eventsPlannedFor(day).length > 0) && (
                  <SelectButton
                    kind="link"
                    icon={undefined}
                    among={{ tourId: itinerary.tour.id, date: day.date }}
                  />
                )}
            </Row>
            <ScopeSwitch {...tourDay} />
          </Row>
        )}
        {day.isEmpty ? <EmptyDay {...tourDay} /> : <DayTimeline {...tourDay} rowsToDraw={rowsToDraw} />}
        <BelowView waits={rowsToDraw < day.rows.length} style={styles.underRows}>
          <MovedEvents {...tourDay} />
          <RemovedEvents key={day.date} {...tourDay} />
          <HotelCard {...tourDay} itinerary={tourDay.followed} />
          {!day.isEmpty && <DayActions {...tourDay} itinerary={tourDay.followed} />}
        </BelowView>
      </DayPage>
    </>
  );
}

/** A later day slides in from the right, and an earlier one from the left. The first is simply there. */
function DayPage({ date, children }: { date: string; children: ReactNode }): ReactElement {
  const [shown, setShown] = useState<{ date: string; from?: "left" | "right" }>({ date });
  if (shown.date !== date) setShown({ date, from: date > shown.date ? "right" : "left" });
  return (
    <Appear page={date} from={shown.from} style={styles.page}>
      {children}
    </Appear>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: sizes.cardGap },
  underRows: { gap: sizes.cardGap },
  heading: { minHeight: sizes.touch, alignContent: "center", paddingLeft: 4, marginBottom: -4 },
});
