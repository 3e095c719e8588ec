import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Appear } from "../../device/Appear";
import { rememberFocus } from "../../device/keys";
import { useIsWide } from "../../hooks/ui/useIsWide";
import { colors, column, radii } from "../../theme";

export type SheetPanelProps = {
  title: string;
  sub?: string | null;
  onClose: () => void;
  /** Stays under the scrolling content: the actions. */
  footer?: ReactNode;
  /** Takes the full height, so that it does not jump while a search narrows its list. */
  tall?: boolean;
  /** A question lies over it. Two modal views side by side would each hide the other from VoiceOver. */
  isCovered?: boolean;
  children?: ReactNode;
};

export function SheetPanel({
  title,
  sub,
  onClose,
  footer,
  tall,
  isCovered,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      accessibilityViewIsModal={!isCovered}
      style={[styles.scrim, isWide && styles.centred, { paddingTop: top + 24 }]}
    >
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <Appear
        from="below"
        style={[
          styles.panel,
          isWide && styles.dialog,
          tall && styles.tall,
          { paddingBottom: Math.max(bottom, 16) },
        ]}
      >
        {!isWide && <View style={styles.handle} />}
        <Row align="top" style={styles.head}>
          <Column grow gap={2} style={styles.words}>
            <Text font="h2" heading={2} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            {!!sub && <Text>{sub}</Text>}
          </Column>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </Row>
        {children && (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Appear>
    </KeyboardAvoidingView>
  );
}

export type SheetWindowProps = SheetPanelProps & {
  /** It may open at any moment, and is mounted above the screens. */
  interrupts?: boolean;
};

/** The window that a sheet lies in: it holds the focus, and closes on Escape and Android's back button. */
export function SheetWindow({
  title,
  onClose,
  interrupts,
  isCovered,
  children,
}: SheetWindowProps): ReactNode {
  // iOS never shows a modal that is asked for while a picker, a share sheet or a closing sheet is up.
  const isInPlace = interrupts && Platform.OS === "ios";
  useEffect(() => {
    // Only a modal takes the keyboard down by itself, and a panel does not notice one that was up before it.
    if (isInPlace) Keyboard.dismiss();
  }, [isInPlace]);
  // A browser's Modal notes where the focus was only after a field with `autoFocus` has taken it.
  const [returnFocus] = useState(rememberFocus);
  useEffect(() => returnFocus, [returnFocus]);
  if (isInPlace) return children;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={Platform.OS === "web" && isCovered}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", inset: 0, justifyContent: "flex-end", backgroundColor: colors.scrim },
  panel: {
    ...column,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  centred: { justifyContent: "center" },
  dialog: { marginBottom: 24, paddingTop: 8, borderRadius: radii.sheet },
  tall: { flexGrow: 1 },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginTop: 8,
    borderRadius: 3,
    backgroundColor: colors.handle,
  },
  head: { paddingTop: 6, paddingBottom: 8, paddingLeft: 20, paddingRight: 10 },
  words: { paddingTop: 8 },
  content: { gap: 12, paddingHorizontal: 20, paddingVertical: 4 },
  footer: { gap: 8, paddingTop: 10, paddingHorizontal: 20 },
});
