import { splitFileName } from "@lobbycall/domain/documents/fileName";
import type { Filed } from "@lobbycall/domain/documents/shelf";
import type { TourDocument } from "@lobbycall/domain/schemas/document";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formerFlightText } from "./documentText";
import { MoreDocuments } from "./MoreDocuments";
import { SAVE_LOOKS } from "./SaveMark";
import { useFormat } from "../../hooks/app/useFormat";
import { useOpenDocument } from "../../hooks/documents/useOpenDocument";
import { useSaveState } from "../../hooks/documents/useSaveState";
import { useMyDocuments } from "../../hooks/documents/useShelf";
import { colors, radii, sizes, tones } from "../../theme";
import { lookOf } from "../../theme/documentLooks";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const MOST_CHIPS = 2;

type Props = { event: TourEvent };

/** My documents of a journey or a stay, each one tap away. */
export function TicketChips({ event }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const mine = useMyDocuments(event);
  if (mine.length === 0) return null;

  function labelOf({ document: { kind, fileName, formerFlightNumber }, isLeftOpen }: Filed): string {
    if (formerFlightNumber)
      return t("documents.rebooked.for", { flight: formerFlightText(t, format, formerFlightNumber) });
    if (isLeftOpen) return splitFileName(fileName).stem;
    const isOnlyOne =
      mine.filter(({ document }) => document.kind === kind && !document.formerFlightNumber).length === 1;
    return kind !== "other" && isOnlyOne ? t(`documents.kinds.${kind}`) : splitFileName(fileName).stem;
  }

  return (
    <Row wrap gap={0} style={styles.chips}>
      {mine.slice(0, MOST_CHIPS).map((filed) => (
        <TicketChip key={filed.document.id} document={filed.document} label={labelOf(filed)} />
      ))}
      <MoreDocuments title={event.title} all={mine} shown={MOST_CHIPS} />
    </Row>
  );
}

function TicketChip({ document, label }: { document: TourDocument; label: string }): ReactElement {
  const openDocument = useOpenDocument();
  const state = useSaveState(document);
  const status = document.formerFlightNumber ? "outdated" : state.status;
  const warning = status === "connect" || status === "outdated" ? SAVE_LOOKS[status] : null;
  const color = warning ? tones[warning.tone].color : "primary";
  return (
    <Touchable
      testID="ticket-chip"
      aria-label={`${label}, ${state.label}`}
      style={styles.target}
      onPress={() => openDocument(document)}
    >
      <Row gap={5} style={styles.chip}>
        <Icon name={(warning ?? lookOf(document)).icon} size={16} color={color} />
        <Text font="label" color={color} numberOfLines={1}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: 6 },
  target: { justifyContent: "center", minHeight: sizes.touch, maxWidth: 170 },
  chip: {
    minHeight: 34,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderColor: colors.glow,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
