import { newsOfCard } from "@lobbycall/domain/changes/cardNews";
import { sightingOf } from "@lobbycall/domain/changes/feed";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { OtherChange } from "./OtherChange";
import { Reason } from "./Reason";
import { useActions } from "../../hooks/app/useActions";
import { useNow } from "../../hooks/app/useNow";
import { useFeedReader } from "../../hooks/changes/useFeedReader";
import { useTourCopy } from "../../hooks/tours/useTourCopy";
import { colors } from "../../theme";
import { authorOf } from "../../utils/changeText";
import { Button } from "../ui/Button";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = { tourId: string; events: TourEvent[] };

/** The foot of the card, with what else has changed for me. One tap tells the planners that all of it was read. */
export function GotIt({ tourId, events }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { markSeen } = useActions();
  const reader = useFeedReader(tourId);
  const copy = useTourCopy(tourId);
  const now = useNow();
  if (!copy) return null;
  const { entries: unseen, others } = newsOfCard(events, copy, reader, now);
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
      {others.length > 0 && (
        <Column gap={4} style={styles.others} testID="other-changes">
          <Text font="caption" color="changed">
            {t("changes.otherChanges")}
          </Text>
          {others.map((item) => (
            <OtherChange key={item.head.eventId} item={item} copy={copy} now={now} />
          ))}
        </Column>
      )}
      <Button
        grow={others.length > 0}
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
  others: { width: "100%" },
  words: { flexGrow: 1, flexBasis: 136, maxWidth: "100%" },
});
