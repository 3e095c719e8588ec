import type { TourDocument } from "@lobbycall/domain/schemas/document";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SAVE_LOOKS } from "./SaveMark";
import type { Opened } from "../../hooks/documents/useDocumentContent";
import { useOpenDocument } from "../../hooks/documents/useOpenDocument";
import type { SaveState } from "../../hooks/documents/useSaveState";
import { useShareDocument } from "../../hooks/documents/useShareDocument";
import { useGoBack } from "../../hooks/ui/useGoBack";
import { sizes, TIGHT_SCALING } from "../../theme";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = { document: TourDocument; state: SaveState; content: Opened | null };

export function ViewerHeader({ document, state, content }: Props): ReactElement {
  const { t } = useTranslation();
  const share = useShareDocument(document);
  const goBack = useGoBack();
  const openDocument = useOpenDocument();
  const status = state.status === "connect" ? "unsaved" : state.status;
  const color = status === "saved" ? "savedOnInk" : "mutedOnInk";
  const ownLabels: Partial<Record<typeof status, string>> = {
    saved: t("documents.viewer.saved"),
    unsaved: t("documents.status.unsaved"),
  };

  return (
    <Row gap={0} style={styles.header}>
      <IconButton
        icon="close"
        color="white"
        label={t("common.close")}
        onPress={goBack}
        style={styles.close}
      />
      <Column grow style={styles.words}>
        <Text font="h4" color="white" heading={1} numberOfLines={1} maxFontSizeMultiplier={TIGHT_SCALING}>
          {document.fileName}
        </Text>
        <Row gap={4} style={styles.status}>
          <Icon name={SAVE_LOOKS[status].icon} size={13} color={color} />
          <Text font="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={TIGHT_SCALING}>
            {ownLabels[status] ?? state.label}
          </Text>
        </Row>
      </Column>
      <IconButton
        icon="information-circle-outline"
        color="white"
        label={t("documents.viewer.details")}
        onPress={() => openDocument(document, "DocumentDetails")}
      />
      <IconButton
        icon="share-outline"
        color="white"
        label={t("documents.viewer.share")}
        disabled={!content}
        onPress={() => content && share(content)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: 8, paddingBottom: 6 },
  close: { marginRight: sizes.touch / 2 },
  words: { alignItems: "center" },
  status: { maxWidth: "100%" },
});
