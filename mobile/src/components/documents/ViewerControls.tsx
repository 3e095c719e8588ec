import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ToViewer } from "../../../frames/viewer/messages";
import type { ViewerPosition } from "../../hooks/documents/useViewerFrame";
import { sizes } from "../../theme";
import type { IconName } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

const ZOOM_STEP = 1.6;

type Props = {
  testID: string;
  /** Null while no page can be seen. */
  position: ViewerPosition | null;
  /** Null until the viewer has taken over. */
  send: ((message: ToViewer) => void) | null;
  onSearch: (() => void) | null;
};

export function ViewerControls({ testID, position, send, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  if (!position) return <Row style={styles.controls} testID={testID} />;
  const { page, pageCount } = position;

  const control = (icon: IconName, label: string, onPress: () => void, isAtEnd = false) => (
    <IconButton icon={icon} color="white" label={label} disabled={!send || isAtEnd} onPress={onPress} />
  );
  const zoom = (factor: number) => () => send?.({ type: "zoom", factor });
  const turn = (by: number) => () => send?.({ type: "goTo", page: page + by });

  return (
    <Row spread gap={0} style={styles.controls} testID={testID}>
      <Row gap={0}>
        {control("remove-circle-outline", t("documents.viewer.zoomOut"), zoom(1 / ZOOM_STEP))}
        {control("add-circle-outline", t("documents.viewer.zoomIn"), zoom(ZOOM_STEP))}
      </Row>
      {pageCount > 1 && (
        <Row gap={0} style={styles.pager}>
          {control("chevron-back", t("documents.viewer.previousPage"), turn(-1), page === 1)}
          <Text font="caption" color="mutedOnInk" align="center" aria-live="polite">
            {t("documents.viewer.page", { page, pageCount })}
          </Text>
          {control("chevron-forward", t("documents.viewer.nextPage"), turn(1), page === pageCount)}
        </Row>
      )}
      {onSearch && control("search", t("documents.viewer.search"), onSearch)}
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { minHeight: sizes.touch, paddingHorizontal: 8 },
  pager: { flexShrink: 1 },
});
