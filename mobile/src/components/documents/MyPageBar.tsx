import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { PageFinder } from "../../hooks/documents/useMyPage";
import type { ViewerPosition } from "../../hooks/documents/useViewerFrame";
import { sizes } from "../../theme";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = { finder: PageFinder; position: ViewerPosition; onGoTo: (page: number) => void };

/** Says whether the page on show is mine, and lets me say so. */
export function MyPageBar({ finder, position: { page, pageCount }, onGoTo }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { mine, expectsMine, choose } = finder;
  if (!mine || pageCount === 1 || (mine.certainty !== "found" && !expectsMine)) return null;

  if (mine.certainty === "found" && mine.page === page) {
    return (
      <Row gap={6} style={styles.bar} testID="my-page">
        <Icon name="checkmark-circle" size={20} color="savedOnInk" />
        <Text font="h4" color="white">
          {t("documents.myPage.found", { page, pageCount })}
        </Text>
      </Row>
    );
  }
  return (
    <Row style={styles.bar} testID="my-page">
      <Column grow>
        {mine.certainty === "found" ? (
          <Button
            kind="onInk"
            size="small"
            icon="return-up-back"
            label={t("documents.myPage.back")}
            onPress={() => onGoTo(mine.page)}
          />
        ) : (
          <Text font="sub" color="brass" aria-live="polite">
            {t(`documents.myPage.${mine.certainty}`)}
          </Text>
        )}
      </Column>
      <Button
        kind="onInk"
        size="small"
        label={t("documents.myPage.choose")}
        style={styles.choice}
        onPress={() => choose(page)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: "center",
    minHeight: sizes.touch + 8,
    paddingBottom: 8,
    paddingHorizontal: sizes.margin,
  },
  choice: { maxWidth: "45%" },
});
