import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";
import { colors, radii } from "../../theme";

type Props = {
  /** A drawing, or the icon to stand on a sky disc in its place. */
  picture: ReactElement | IconName;
  title: string;
  text?: string | null;
  /** The way forward, as buttons. */
  children?: ReactNode;
};

export function EmptyState({ picture, title, text, children }: Props): ReactElement {
  return (
    <Column gap={6} style={styles.state}>
      <View aria-hidden style={[styles.picture, typeof picture === "string" && styles.disc]}>
        {typeof picture === "string" ? <Icon name={picture} size={52} color="primary" /> : picture}
      </View>
      <Text font="h2" align="center" heading={2}>
        {title}
      </Text>
      {!!text && (
        <Text align="center" style={styles.text}>
          {text}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </Column>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      size="large"
      color={colors.primary}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: "center", paddingVertical: 12 },
  picture: { alignSelf: "center", alignItems: "center", justifyContent: "center", marginBottom: 8 },
  disc: { width: 108, height: 108, borderRadius: radii.pill, backgroundColor: colors.sky },
  text: { alignSelf: "center", maxWidth: 288 },
  actions: { gap: 8, marginTop: 12 },
});
