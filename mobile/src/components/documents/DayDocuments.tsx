import { splitFileName } from "@lobbycall/domain/documents/fileName";
import type { TourDocument } from "@lobbycall/domain/schemas/document";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { formerFlightText } from "./documentText";
import { MoreDocuments } from "./MoreDocuments";
import { SaveDayButton } from "./SaveDayButton";
import { SaveMark } from "./SaveMark";
import { useFormat } from "../../hooks/app/useFormat";
import { useOpenDocument } from "../../hooks/documents/useOpenDocument";
import { useSaveState } from "../../hooks/documents/useSaveState";
import { useShelf } from "../../hooks/documents/useShelf";
import { colors, radii, sizes } from "../../theme";
import { lookOf } from "../../theme/documentLooks";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const MOST_CHIPS = 6;

type Props = { tourId: string; date: string };

export function DayDocuments({ tourId, date }: Props): ReactElement | null {
  const format = useFormat();
  const day = useShelf(tourId)?.byDate.get(date);
  if (!day) return null;
  return (
    <ScrollView
      key={date}
      horizontal
      testID="day-documents"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {day.slice(0, MOST_CHIPS).map(({ document }) => (
        <DocumentChip key={document.id} document={document} />
      ))}
      <MoreDocuments title={format.day(date)} all={day} shown={MOST_CHIPS} />
      <SaveDayButton day={day} />
    </ScrollView>
  );
}

const DocumentChip = memo(function DocumentChip({ document }: { document: TourDocument }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openDocument = useOpenDocument();
  const state = useSaveState(document);
  return (
    <Touchable style={styles.chip} onPress={() => openDocument(document)}>
      <Icon
        name={`${lookOf(document).icon}-outline`}
        size={22}
        color={state.status === "connect" ? "muted" : "primary"}
      />
      <Column style={styles.words}>
        <Text font="label" numberOfLines={1}>
          {splitFileName(document.fileName).stem}
        </Text>
        {!!document.formerFlightNumber && (
          <Text font="caption" color="changed">
            {t("documents.rebooked.for", {
              flight: formerFlightText(t, format, document.formerFlightNumber),
            })}
          </Text>
        )}
        <SaveMark bare state={state} />
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.margin },
  chips: { gap: 8, paddingHorizontal: sizes.margin },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 52,
    paddingVertical: 4,
    paddingLeft: 10,
    paddingRight: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  words: { maxWidth: 190 },
});
