import { dayKindsOf } from "@lobbycall/domain/day/dayKinds";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DayStrip } from "./DayStrip";
import { ScopeSwitch } from "./ScopeSwitch";
import { useFormat } from "../../hooks/app/useFormat";
import type { TourDay } from "../../hooks/today/useTourDay";
import { colors, sizes, TIGHT_SCALING } from "../../theme";
import { DateSheet } from "../calendar/DateSheet";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type Props = TourDay & { isPinned: boolean };

/** The day pills, which give way to the schedule's date and switch once those have scrolled out of view. */
export function DayBar({ isPinned, ...tourDay }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { followed, day, today, scope, showDate } = tourDay;
  const [isCalendarOpen, setCalendarOpen] = useState(false);
  const openCalendar = () => setCalendarOpen(true);
  return (
    <View style={[styles.bar, isPinned && styles.ruled]}>
      {isPinned ? (
        <Row wrap spread style={styles.pinned}>
          <Touchable
            aria-label={t("today.openCalendar", { day: format.day(day.date) })}
            onPress={openCalendar}
            style={styles.date}
          >
            <Text font="h3" maxFontSizeMultiplier={TIGHT_SCALING}>
              {format.day(day.date)}
            </Text>
            <Icon name="chevron-down" size={16} />
          </Touchable>
          <ScopeSwitch {...tourDay} />
        </Row>
      ) : (
        <DayStrip date={day.date} today={today} onSelect={showDate} onOpenCalendar={openCalendar} />
      )}
      {isCalendarOpen && (
        <DateSheet
          visible
          title={t("today.goToDate")}
          date={day.date}
          today={today}
          dayKinds={dayKindsOf(
            scope === "everyone" ? followed.events : followed.events.filter(followed.isMine),
          )}
          onPick={showDate}
          onClose={() => setCalendarOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 2, paddingBottom: 8, borderBottomWidth: 1, borderBottomColor: colors.clear },
  ruled: { borderBottomColor: colors.border },
  pinned: { paddingLeft: 20, paddingRight: sizes.margin },
  date: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: 4, minHeight: sizes.touch },
});
