import type { TourDocument } from "@lobbycall/domain/schemas/document";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PasswordNotice } from "./PasswordNotice";
import { ViewerNotice } from "./ViewerNotice";
import { ViewerWait } from "./ViewerWait";
import type { ToViewer } from "../../../frames/viewer/messages";
import { HtmlFrame } from "../../device/HtmlFrame";
import { useBrightScreen } from "../../hooks/documents/useBrightScreen";
import type { Opened } from "../../hooks/documents/useDocumentContent";
import { useViewerFrame } from "../../hooks/documents/useViewerFrame";
import { sizes } from "../../theme";
import type { IconName } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

const ZOOM_STEP = 1.6;

type Props = { document: TourDocument; opened: Opened };

export function ViewerPages({ document, opened }: Props): ReactElement {
  const { t } = useTranslation();
  const { stage, position, send, ...frame } = useViewerFrame(document, opened);
  const { page, pageCount } = position;
  useBrightScreen();

  const control = (icon: IconName, label: string, message: ToViewer, disabled = false) => (
    <IconButton icon={icon} color="white" label={label} disabled={disabled} onPress={() => send(message)} />
  );

  return (
    <Column grow>
      <HtmlFrame html={opened.html} title={document.fileName} {...frame} />
      <Row spread gap={0} style={styles.controls} testID={`viewer-${stage}`}>
        {stage === "drawn" &&
          control("remove-circle-outline", t("documents.viewer.zoomOut"), {
            type: "zoom",
            factor: 1 / ZOOM_STEP,
          })}
        {stage === "drawn" && pageCount > 1 && (
          <Row gap={0} style={styles.pager}>
            {control(
              "chevron-back",
              t("documents.viewer.previousPage"),
              { type: "goTo", page: page - 1 },
              page === 1,
            )}
            <Text font="caption" color="mutedOnInk" align="center" aria-live="polite">
              {t("documents.viewer.page", { page, pageCount })}
            </Text>
            {control(
              "chevron-forward",
              t("documents.viewer.nextPage"),
              { type: "goTo", page: page + 1 },
              page === pageCount,
            )}
          </Row>
        )}
        {stage === "drawn" &&
          control("add-circle-outline", t("documents.viewer.zoomIn"), { type: "zoom", factor: ZOOM_STEP })}
      </Row>
      {stage === "drawing" && <ViewerWait />}
      {stage === "damaged" && (
        <ViewerNotice
          picture="alert-circle"
          title={t("documents.viewer.failed")}
          text={t("documents.viewer.damaged")}
        />
      )}
      {(stage === "locked" || stage === "wrongPassword") && (
        <PasswordNotice
          wasWrong={stage === "wrongPassword"}
          onSubmit={(password) => send({ type: "password", password })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { minHeight: sizes.touch, paddingHorizontal: 8 },
  pager: { flexShrink: 1 },
});
