import { isStale } from "@lobbycall/domain/location/share";
import type { LocationShare } from "@lobbycall/domain/schemas/location";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { FromMap, MapMarker, ToMap } from "../../../frames/map/messages";
import mapPage from "../../assets/generated/map.html";
import type { FramePort } from "../../device/frameMessages";
import { HtmlFrame } from "../../device/HtmlFrame";
import { readPage } from "../../device/readPage";
import { useServerInfo } from "../../hooks/account/useServerInfo";
import { useFormat } from "../../hooks/app/useFormat";
import { useNow } from "../../hooks/app/useNow";
import { useToday } from "../../hooks/today/useToday";
import { colors, tones } from "../../theme";
import { palettes, textShadeOf } from "../../theme/palettes";
import { useScheme } from "../../theme/scheme";
import { initialsOf, toneOfName } from "../../utils/initials";
import { Card } from "../ui/Card";
import { Note } from "../ui/Note";

type Props = { copy: TourCopy; positions: LocationShare[] };

export function CrewMap({ copy: { tour, members, events }, positions }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const scheme = useScheme();
  const today = useToday(tour.id);
  const tileUrl = useServerInfo()?.tileUrl ?? null;
  const page = useQuery({ queryKey: ["map page"], queryFn: () => readPage(mapPage), staleTime: Infinity });
  const [port, setPort] = useState<FramePort<ToMap> | null>(null);

  useEffect(() => {
    const palette = palettes[scheme];
    const people = positions.map(({ userId, lat, lng, updatedAt }): MapMarker => {
      const name = format.person(members.find((member) => member.userId === userId));
      const color =
        palette[textShadeOf(isStale({ updatedAt }, now) ? "muted" : tones[toneOfName(name)].color)];
      return {
        userId,
        lat,
        lng,
        color,
        initials: initialsOf(name),
        name: `${name}, ${format.ago(updatedAt, now)}`,
      };
    });
    const places = events.flatMap(({ date, lat, lng, locationName, title }) =>
      date === today && lat !== null && lng !== null
        ? { lat, lng, name: locationName ?? title, color: palette.body }
        : [],
    );
    port?.send({
      markers: [...places, ...people],
      tileUrl,
      isDark: scheme === "dark",
      land: { fill: palette.fill, edge: palette.handle },
      controls: { ground: palette.card, text: palette.inkText },
      words: { language: format.locale, zoomIn: t("location.zoomIn"), zoomOut: t("location.zoomOut") },
    });
  }, [port, positions, members, events, today, now, tileUrl, scheme, format, t]);

  if (page.isError) return <Note icon="cloud-offline" text={t("errors.offline")} />;
  return (
    <Card flush style={styles.map}>
      {page.data !== undefined && (
        <HtmlFrame<ToMap, FromMap>
          html={page.data}
          title={t("location.map")}
          onReady={setPort}
          onMessage={({ userId }) => navigation.navigate("Compass", { tourId: tour.id, userId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 200, backgroundColor: colors.sky } });
