import { inLegOrder } from "@lobbycall/domain/editor/plan";
import type { Tour } from "@lobbycall/domain/schemas/tour";
import { progressOf } from "@lobbycall/domain/tours/progress";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/app/useFormat";
import { useTourCopy } from "../../hooks/tours/useTourCopy";
import { useTourLine } from "../../hooks/tours/useTourLine";
import { colors, radii } from "../../theme";
import { inCrewOrder } from "../../utils/crewOrder";
import { UnseenTag } from "../changes/UnseenTag";
import { AvatarStack } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const NAMED_CITIES = 3;
/** A longer tour's legs share this many bars. */
const MOST_BARS = 16;

type Props = { tour: Tour; today: string };

export function CurrentTourCard({ tour, today }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { summary, open } = useTourLine(tour, today);
  const copy = useTourCopy(tour.id);
  const legs = inLegOrder(copy?.legs ?? []);
  const crew = inCrewOrder(copy?.members ?? []).filter(({ status }) => status === "active");
  const allCities = [...new Set(legs.map((leg) => leg.city))];
  const cities = allCities.slice(0, NAMED_CITIES).join(", ");
  const more = allCities.length - NAMED_CITIES;
  const bars = legs.filter((_, index) => index % Math.ceil(legs.length / MOST_BARS) === 0);
  return (
    <Touchable onPress={open} style={styles.target}>
      <Card hero>
        <Row spread wrap gap={2}>
          <Text font="sub">{t(`common.roles.${tour.role}`)}</Text>
          <Row wrap gap={4}>
            <UnseenTag tourId={tour.id} />
            <ProgressTag tour={tour} today={today} />
          </Row>
        </Row>
        <Text font="h1">{tour.name}</Text>
        {!!cities && <Text>{more > 0 ? t("tours.moreCities", { cities, more }) : cities}</Text>}
        <Row gap={4} style={bars.length > 0 && styles.bars}>
          {bars.map((leg) => (
            <View key={leg.id} style={[styles.bar, leg.startDate <= today && styles.reached]} />
          ))}
        </Row>
        <Row spread wrap gap={4}>
          <Row gap={6}>
            <Icon name="calendar-outline" size={16} color="muted" />
            <Text font="sub">{summary}</Text>
          </Row>
          <AvatarStack names={crew.map(format.person)} />
        </Row>
      </Card>
    </Touchable>
  );
}

function ProgressTag({ tour, today }: Props): ReactElement | null {
  const { t } = useTranslation();
  const progress = progressOf(tour, today);
  switch (progress.stage) {
    case "ahead":
      return <Tag tone="primary" label={t("tours.startsIn", { count: progress.daysToGo })} />;
    case "onTheRoad":
      return <Tag tone="saved" label={t("tours.onTheRoad", progress)} />;
    case "over":
      return <Tag label={t("tours.over")} />;
    case "undated":
      return null;
  }
}

const styles = StyleSheet.create({
  target: { borderRadius: radii.hero },
  bars: { marginVertical: 12 },
  bar: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.sky },
  reached: { backgroundColor: colors.primary },
});
