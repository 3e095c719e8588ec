import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { colors, fonts, radii } from "../../theme";
import { CODE_LENGTH } from "../../utils/signInCode";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = { digits: string; onType: (text: string) => void; errorId?: string };

/** One unseen input lies over the boxes, so that pasting, autofill and screen readers meet an ordinary field. */
export function CodeBoxes({ digits, onType, errorId }: Props): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const cursor = focused ? Math.min(digits.length, CODE_LENGTH - 1) : null;
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => digits[index]).map((digit, index) => (
          <View
            key={index}
            style={[
              styles.box,
              !!digit && styles.filled,
              index === cursor && styles.current,
              !!errorId && styles.wrong,
            ]}
          >
            {digit ? <Text font="h1">{digit}</Text> : index === cursor && <View style={styles.caret} />}
          </View>
        ))}
      </Row>
      <TextInput
        testID="sign-in-code"
        aria-label={t("account.code.label")}
        {...(errorId && { "aria-invalid": true, "aria-describedby": errorId })}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={digits}
        onChangeText={onType}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 62,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.control,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.tint },
  current: { borderWidth: 2, borderColor: colors.primary, boxShadow: `0 0 0 4px ${colors.sky}` },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  caret: { width: 2, height: 26, backgroundColor: colors.primary },
  // Clear ink and not zero opacity, with which iOS would offer no Paste.
  input: { ...fonts.value, color: colors.clear, outlineStyle: "solid", outlineWidth: 0 },
});
