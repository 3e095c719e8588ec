import { isUnseen, sightingOf } from "@lobbycall/domain/changes/feed";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Reason } from "./Reason";
import { useActions } from "../../hooks/app/useActions";
import { useFeedReader } from "../../hooks/changes/useFeedReader";
import { useHeldChanges } from "../../hooks/changes/useHeldChanges";
import { colors } from "../../theme";
import { authorOf } from "../../utils/changeText";
import { Button } from "../ui/Button";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = { tourId: string; events: TourEvent[] };

/** The foot of a card on which something has changed. One tap tells the planners that it was read. */
export function GotIt({ tourId, events }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { markSeen } = useActions();
  const reader = useFeedReader(tourId);
  const unseen = useHeldChanges(tourId).filter(
    (entry) => isUnseen(entry, reader) && events.some(({ id }) => id === entry.eventId),
  );
  const sighting = sightingOf(unseen, reader);
  if (!sighting) return null;

  const names = [...new Set(unseen.map((entry) => authorOf(t, entry)))].reverse().join(", ");
  // A cancellation's banner has its reason already.
  const reason = unseen.find((entry) => entry.reason && entry.field !== "cancelled")?.reason;
  return (
    <Row wrap style={styles.foot}>
      <Column style={styles.words}>
        <Text font="label" color="changed">
          {t("changes.changedBy", { names })}
        </Text>
        <Reason reason={reason} lines={2} />
      </Column>
      <Button
        kind="outline"
        size="small"
        icon="checkmark"
        label={t("changes.gotIt")}
        onPress={() => markSeen(tourId, sighting.changedAt, sighting.eventIds)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  foot: { paddingVertical: 8, paddingLeft: 16, paddingRight: 12, backgroundColor: colors.changedTint },
  words: { flexGrow: 1, flexBasis: 136, maxWidth: "100%" },
});
