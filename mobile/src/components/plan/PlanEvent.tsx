import { mayNow } from "@lobbycall/domain/access/permissions";
import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import { isWithinLeg } from "@lobbycall/domain/editor/plan";
import { isCancelled } from "@lobbycall/domain/flights/status";
import type { Gap } from "@lobbycall/domain/planning/toDo";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { timeOf } from "@lobbycall/domain/time/dates";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { GapLine } from "./GapLine";
import { useFormat } from "../../hooks/app/useFormat";
import { colors, TIGHT_SCALING } from "../../theme";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { airportsText, destinationText, joined, originText, zoneText } from "../../utils/eventText";
import { travellersText } from "../../utils/partyText";
import { Disc } from "../ui/Disc";
import { Column, Row } from "../ui/Layout";
import { Tag, UnconfirmedTag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type Props = {
  event: TourEvent;
  gaps?: Gap[];
  itinerary: Itinerary;
  /** It is in the editor beside the plan. */
  isOpen: boolean;
  onOpen: (eventId: string) => unknown;
};

export const PlanEvent = memo(function PlanEvent({
  event,
  gaps,
  itinerary,
  isOpen,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { startLocal, timezone, date } = event;
  const cancelled = isCancelled(event);
  const destination = destinationText(event);
  const place = airportsText(event) ?? joined([originText(event), destination && `→ ${destination}`], " ");
  const travellers = travellersText({ t, format }, itinerary, event);
  const leg = itinerary.legs.find(({ id }) => id === event.legId);
  const isOutside = leg && !isWithinLeg(date, leg) && mayNow(itinerary.tour, "plan");
  return (
    <Touchable
      testID="plan-row"
      {...(isOpen && { "aria-current": true })}
      onPress={() => onOpen(event.id)}
      style={[styles.row, isOpen && styles.open]}
    >
      <Column grow gap={4}>
        <Row wrap gap={4}>
          <Column style={styles.words}>
            <Text font="h4" struck={cancelled}>
              {event.title}
            </Text>
            {place !== "" && (
              <Text font="sub" numberOfLines={2}>
                {place}
              </Text>
            )}
          </Column>
          {cancelled && <Tag tone="danger" label={t("changes.cancelled")} />}
          {!cancelled && isOutside && <Tag tone="changed" label={t("editor.outside.tag")} />}
          {!cancelled && !gaps && event.unconfirmedFields.includes("startLocal") && <UnconfirmedTag />}
          {travellers !== "" && <Tag icon="people" label={travellers} />}
        </Row>
        {gaps?.map((gap) => (
          <GapLine key={gap.kind} gap={gap} itinerary={itinerary} />
        ))}
      </Column>
      <Disc {...EVENT_LOOKS[event.type]} />
      <Column style={styles.when}>
        <Text font="h4" struck={cancelled} maxFontSizeMultiplier={TIGHT_SCALING} style={styles.time}>
          {startLocal ? timeOf(startLocal) : "–:–"}
        </Text>
        {startLocal && (
          <Text font="caption" maxFontSizeMultiplier={TIGHT_SCALING}>
            {zoneText(startLocal, timezone, date)}
          </Text>
        )}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // The eye runs down the times, and a screen reader starts with the title.
  row: {
    flexDirection: "row-reverse",
    alignItems: "center",
    gap: 10,
    minHeight: 56,
    paddingVertical: 8,
    paddingHorizontal: 14,
  },
  open: { backgroundColor: colors.wash, boxShadow: `inset 3px 0 0 ${colors.primary}` },
  words: { flexGrow: 1, flexBasis: 150, maxWidth: "100%" },
  when: { minWidth: 48 },
  time: { fontVariant: ["tabular-nums"] },
});
