import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "./Button";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { Text } from "./Text";
import { useGoBack } from "../../hooks/ui/useGoBack";
import { sizes, TIGHT_SCALING } from "../../theme";

type TabProps = { title: string; children?: ReactNode };

/** A tab's title, with its action as the child. */
export function TabHeader({ title, children }: TabProps): ReactElement {
  return (
    <Row spread wrap style={styles.tab}>
      <Text font="h1" heading={1}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

type NavProps = {
  title?: string;
  leave?: "back" | "close" | "cancel";
  /** In place of going back. */
  onLeave?: () => void;
  children?: ReactNode;
};

/** A pushed screen's way back and title, with its actions as children. */
export function NavHeader({ title, leave = "back", onLeave, children }: NavProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const way = { label: t(`common.${leave}`), onPress: onLeave ?? goBack };
  return (
    <Row gap={4} style={styles.nav}>
      <Row style={styles.side}>
        {leave === "cancel" ? (
          <Button kind="link" size="large" color="body" {...way} />
        ) : (
          <IconButton icon={leave === "back" ? "chevron-back" : "close"} {...way} />
        )}
      </Row>
      {!!title && (
        <Text font="h4" align="center" heading={1} numberOfLines={2} maxFontSizeMultiplier={TIGHT_SCALING}>
          {title}
        </Text>
      )}
      <Row gap={0} style={[styles.side, styles.end]}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    minHeight: 62,
    paddingLeft: 20,
    paddingRight: sizes.margin,
    paddingBottom: 6,
    alignContent: "center",
  },
  nav: { minHeight: 48, paddingHorizontal: 8, justifyContent: "space-between" },
  side: { minWidth: 76 },
  end: { justifyContent: "flex-end" },
});
