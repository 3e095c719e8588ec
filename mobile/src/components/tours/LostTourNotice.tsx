import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useActions } from "../../hooks/app/useActions";
import { useAppState } from "../../hooks/app/useAppState";
import { useBackend } from "../../hooks/app/useBackend";
import { column, radii, shadows, sizes } from "../../theme";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { useBottomClearance } from "../ui/Screen";
import { Text } from "../ui/Text";

/** Says once why a tour has gone from this device. It floats above the tab bar of whichever screen is open. */
export function LostTourNotice(): ReactElement | null {
  const { setPreference } = useActions();
  const [tour, ...others] = useAppState((state) => state.preferences.lostTours);
  return tour ? (
    <Notice key={tour.id} {...tour} onDismiss={() => setPreference("lostTours", others)} />
  ) : null;
}

type Props = { id: string; name: string; onDismiss: () => void };

function Notice({ id, name, onDismiss }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { members } = useBackend();
  const bottom = useBottomClearance() + sizes.tabBar;
  const { data, isLoading } = useQuery({
    queryKey: ["departures", id],
    queryFn: () => members.listDepartures(),
    retry: false,
    gcTime: 0,
  });
  if (isLoading) return null;

  const departure = data?.find(({ tourId }) => tourId === id);
  const withoutDeparture = data ? "deleted" : "unknown";
  const why = departure ? (departure.hasLeft ? "left" : "removed") : withoutDeparture;
  return (
    <View role="status" style={[styles.place, { bottom }]}>
      <View style={styles.lifted}>
        <Card gap={8}>
          <Text font="h4">{t(`crew.lost.${why}`, { tour: name })}</Text>
          <Text font="sub">{t("crew.lost.gone")}</Text>
          <Button kind="outline" label={t("crew.lost.dismiss")} onPress={onDismiss} />
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: "absolute", left: sizes.margin, right: sizes.margin, pointerEvents: "box-none" },
  lifted: { ...column, borderRadius: radii.card, boxShadow: shadows.floating },
});
