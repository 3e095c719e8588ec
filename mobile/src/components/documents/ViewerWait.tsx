import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { colors } from "../../theme";
import { Column } from "../ui/Layout";
import { ProgressBar } from "../ui/ProgressBar";

type Props = { fraction?: number | null };

export function ViewerWait({ fraction = null }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t("common.loading");
  return (
    <Column style={styles.cover}>
      {fraction === null ? (
        <ActivityIndicator aria-label={label} size="large" color={colors.white} />
      ) : (
        <ProgressBar label={label} fraction={fraction} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { position: "absolute", inset: 0, justifyContent: "center", paddingHorizontal: 64 },
});
