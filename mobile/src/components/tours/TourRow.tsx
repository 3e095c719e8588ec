import type { Tour } from "@lobbycall/domain/schemas/tour";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/app/useFormat";
import { useTourLine } from "../../hooks/tours/useTourLine";
import { colors, radii, type Tone, tones } from "../../theme";
import { toneOfName } from "../../utils/initials";
import { UnseenTag } from "../changes/UnseenTag";
import { Disc } from "../ui/Disc";
import { ListRow } from "../ui/ListRow";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

type Props = { tour: Tour; today: string };

export function TourRow({ tour, today }: Props): ReactElement {
  const { t } = useTranslation();
  const { summary, open } = useTourLine(tour, today);
  const isActive = tour.status === "active";
  const tile =
    isActive && tour.startDate ? (
      <DateTile date={tour.startDate} tone={toneOfName(tour.name)} />
    ) : (
      <Disc
        tile
        tone="neutral"
        size={isActive ? TILE : undefined}
        icon={isActive ? "map-outline" : "archive-outline"}
      />
    );
  const tags = (
    <>
      {isActive && <UnseenTag tourId={tour.id} />}
      {tour.role !== "owner" && <Tag label={t("tours.joined")} />}
    </>
  );
  return <ListRow leading={tile} title={tour.name} sub={summary} trailing={tags} onPress={open} />;
}

function DateTile({ date, tone }: { date: string; tone: Tone }): ReactElement {
  const format = useFormat();
  const { color, tint } = tones[tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[tint] }]}>
      <Text font="caption" color={color} allowFontScaling={false}>
        {format.month(date)}
      </Text>
      <Text font="h3" color={color} allowFontScaling={false} style={styles.day}>
        {Number(date.slice(-2))}
      </Text>
    </View>
  );
}

const TILE = 48;

const styles = StyleSheet.create({
  tile: {
    minWidth: TILE,
    minHeight: TILE,
    marginVertical: 4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
  },
  day: { marginTop: -3 },
});
