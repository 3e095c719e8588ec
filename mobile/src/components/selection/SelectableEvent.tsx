import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "../../hooks/app/useFormat";
import { colors } from "../../theme";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { joined, timeText } from "../../utils/eventText";
import { travellersText } from "../../utils/partyText";
import { CardSlice } from "../ui/CardSlice";
import { ChoiceRow } from "../ui/ChoiceRow";
import { Disc } from "../ui/Disc";
import { Tag } from "../ui/Tag";

type Props = {
  event: TourEvent;
  itinerary: Itinerary;
  /** The date that it is shown under. */
  day: string;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onSelect: (events: TourEvent[], isSelected: boolean) => void;
};

export const SelectableEvent = memo(function SelectableEvent(props: Props): ReactElement {
  const { event, itinerary, day, isFirst, isLast, isSelected, onSelect } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { startLocal, timezone } = event;
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <ChoiceRow
        role="checkbox"
        leading={<Disc {...EVENT_LOOKS[event.type]} />}
        title={event.title}
        sub={joined([
          startLocal ? timeText(startLocal, timezone, day) : t("editor.untimed"),
          travellersText({ t, format }, itinerary, event),
        ])}
        trailing={event.cancelled && <Tag tone="danger" label={t("changes.cancelled")} />}
        checked={isSelected}
        onPress={() => onSelect([event], !isSelected)}
        style={styles.untinted}
      />
    </CardSlice>
  );
});

// A tint would cover the card's round corners.
const styles = StyleSheet.create({ untinted: { backgroundColor: colors.clear } });
