import type { Verdict } from "@lobbycall/domain/review/compare";
import { groupedBy } from "@lobbycall/domain/review/grouped";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "../../hooks/app/useFormat";
import type { OpenReview } from "../../hooks/review/useReview";
import { Row } from "../ui/Layout";
import { Pill } from "../ui/Pill";

type Props = { review: OpenReview; date: string; verdicts: Verdict[] };

/** A day's date and its cities. Each is changed here for all its events. */
export function DayRow({ review, date, verdicts }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const day = t("imports.review.day", { weekday: format.shortWeekday(date), date: format.fullDate(date) });
  return (
    <Row wrap gap={6} style={styles.day}>
      <Pill
        icon="calendar-outline"
        label={day}
        aria-label={`${day}, ${t("imports.review.changeDate")}`}
        onPress={() => review.open({ kind: "date", date })}
      />
      {[...groupedBy(verdicts, ({ after }) => after.legId)].map(([legId, about]) => {
        const leg = review.comparison.legs.find(({ after }) => after.id === legId);
        const city = leg?.after.city || t("imports.review.cityNeeded");
        return (
          <Pill
            key={legId}
            icon="location-outline"
            label={city}
            aria-label={`${city}, ${t("imports.review.changeCity")}`}
            onPress={() => review.open({ kind: "city", about }, date)}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: 8, paddingHorizontal: 10 } });
