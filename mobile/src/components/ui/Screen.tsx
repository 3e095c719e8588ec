import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { createContext, type ReactElement, type ReactNode, type Ref, useContext } from "react";
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, column, sizes, twoColumns } from "../../theme";

const FOOTER_PADDING = 12;

/** True around screens that are the panes of one page, which then is the `main` landmark in their place. */
export const IsPane = createContext(false);

/** True around the screens over which the tab bar floats. */
export const IsUnderTabs = createContext(false);

type Props = {
  /** Stays above the scrolling content: a header, and any banner. */
  header?: ReactNode;
  /** Stays under it, above the keyboard: the main action. */
  footer?: ReactNode;
  /** Hovers over the end of the content, above the tab bar. */
  floating?: ReactNode;
  /** The content scrolls by itself or fills the screen. A list pads its end with `useBottomClearance`. */
  fixed?: boolean;
  dark?: boolean;
  /** Its children stand side by side, across the width of two columns. */
  split?: boolean;
  scrollProps?: ScrollViewProps & { ref?: Ref<ScrollView> };
  children?: ReactNode;
};

export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, sizes.margin);
}

/** The room that scrolling content leaves for the tab bar and the home bar. */
export function useBottomClearance(): number {
  const isUnderTabs = useContext(IsUnderTabs);
  return useTabBarOffset() + sizes.margin + (isUnderTabs ? sizes.tabBar : 0);
}

/** A screen stays mounted under the next one, whose light ground would hide a white clock. */
function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

export function Screen({
  header,
  footer,
  floating,
  fixed,
  dark,
  split,
  scrollProps,
  children,
}: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const role = useContext(IsPane) ? undefined : "main";
  const paddingBottom = (footer ? sizes.margin : clearance) + (floating ? sizes.touch + 8 : 0);
  const homeBar = Math.max(bottom - FOOTER_PADDING, 0);
  const insets = { paddingTop: top + 6, paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView
      role={role}
      behavior="padding"
      // The keyboard covers the home bar, and may cover the room that the footer leaves for it.
      keyboardVerticalOffset={footer ? -homeBar : 0}
      style={[styles.screen, dark && styles.dark, insets]}
    >
      {dark && top > 0 && <LightStatusBar />}
      {header && <View style={split ? twoColumns : column}>{header}</View>}
      {fixed ? (
        <View style={styles.fixed}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, split && styles.split, { paddingBottom }]}
          {...scrollProps}
        >
          {children}
        </ScrollView>
      )}
      {floating && <View style={[styles.floating, { bottom: clearance - 6 }]}>{floating}</View>}
      {footer && (
        <View style={[!dark && styles.footerGround, { paddingBottom: homeBar }]}>
          <View style={styles.footer}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  dark: { backgroundColor: colors.stage },
  fixed: { ...column, flex: 1 },
  content: { ...column, flexGrow: 1, gap: sizes.cardGap, paddingTop: 4, paddingHorizontal: sizes.margin },
  split: { ...twoColumns, flexDirection: "row", gap: 24 },
  floating: { position: "absolute", alignSelf: "center" },
  footerGround: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  footer: { ...column, gap: 8, paddingVertical: FOOTER_PADDING, paddingHorizontal: sizes.margin },
});
