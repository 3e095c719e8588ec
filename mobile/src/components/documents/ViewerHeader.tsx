import { exportedFileName } from "@lobbycall/domain/documents/fileName";
import type { TourDocument } from "@lobbycall/domain/schemas/document";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SAVE_LOOKS } from "./SaveMark";
import { logError } from "../../device/errorLog";
import { shareFile } from "../../device/shareFile";
import { useOpenDocument } from "../../hooks/documents/useOpenDocument";
import type { SaveState } from "../../hooks/documents/useSaveState";
import { useToast } from "../../hooks/ui/useFeedback";
import { useGoBack } from "../../hooks/ui/useGoBack";
import { useTask } from "../../hooks/ui/useTask";
import type { Content } from "../../store/files/copies";
import { sizes } from "../../theme";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = { document: TourDocument; state: SaveState; content: Content | null };

export function ViewerHeader({ document, state, content }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const goBack = useGoBack();
  const openDocument = useOpenDocument();
  const status = state.status === "connect" ? "unsaved" : state.status;
  const color = status === "saved" ? "savedOnInk" : "mutedOnInk";
  const ownLabels: Partial<Record<typeof status, string>> = {
    saved: t("documents.viewer.saved"),
    unsaved: t("documents.status.unsaved"),
  };

  // What is shown is what is shared, so a HEIC goes as the JPEG that any phone can open.
  const share = useTask(({ bytes, mimeType }: Content) =>
    shareFile(exportedFileName(document.fileName, mimeType), mimeType, bytes).catch((error: unknown) => {
      logError("sharing a file", error);
      toast(t("documents.viewer.shareFailed"), { failed: true });
    }),
  );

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
        <Text font="h4" color="white" heading={1} numberOfLines={1}>
          {document.fileName}
        </Text>
        <Row gap={4}>
          <Icon name={SAVE_LOOKS[status].icon} size={13} color={color} />
          <Text font="caption" color={color}>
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
        onPress={() => content && share.run(content)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: 8, paddingBottom: 6 },
  close: { marginRight: sizes.touch / 2 },
  words: { alignItems: "center" },
});
