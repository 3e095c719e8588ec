import { type ReactElement, type ReactNode, type Ref, useId, useState } from "react";
import { type StyleProp, StyleSheet, TextInput, type TextInputProps, type ViewStyle } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { memoPressable } from "./memoPressable";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { isWebPage } from "../../device/build";
import { Box } from "../../device/elements";
import { colors, fonts, radii } from "../../theme";

type FrameProps = {
  label: string;
  error?: string | null;
  hint?: string | null;
  /** Tints the field. */
  unconfirmed?: boolean;
  /** Draws its own edge. Otherwise the field is a row of a `Group`. */
  alone?: boolean;
  /** At the right, such as the Unconfirmed checkbox. */
  accessory?: ReactNode;
  /** Under the value, such as suggestions. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function FieldError({ message, id }: { message?: string | null; id?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <Row role="alert" aria-live="assertive" id={id} gap={5} align="top">
      <Icon name="alert-circle" size={18} color="danger" />
      <Text font="sub" color="danger">
        {message}
      </Text>
    </Row>
  );
}

function Frame(
  props: FrameProps & { control: ReactNode; focused?: boolean; errorId?: string },
): ReactElement {
  const { error, hint, unconfirmed, alone, accessory, children, style, control, focused, errorId } = props;
  const focus = alone ? styles.focusedAlone : styles.focused;
  return (
    <Box
      style={[
        alone && styles.alone,
        focused && focus,
        unconfirmed && styles.unconfirmed,
        !!error && styles.wrong,
        style,
      ]}
    >
      <Row gap={0}>
        {control}
        {accessory && <Box style={styles.accessory}>{accessory}</Box>}
      </Row>
      {!!(error || hint || children) && (
        <Column gap={6} style={styles.under}>
          <FieldError message={error} id={errorId} />
          {!error && !!hint && (
            <Text font="sub" color="body">
              {hint}
            </Text>
          )}
          {children}
        </Column>
      )}
    </Box>
  );
}

type TextFieldProps = FrameProps & Omit<TextInputProps, "style"> & { ref?: Ref<TextInput> };

export function TextField(props: TextFieldProps): ReactElement {
  const { label, error, hint, unconfirmed, alone, accessory, children, style, ...input } = props;
  const [focused, setFocused] = useState(false);
  const errorId = useId();
  const control = (
    <Column grow>
      <Text font="caption" aria-hidden style={styles.caption}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        {...(error && { "aria-invalid": true, "aria-describedby": errorId })}
        placeholderTextColor={colors.mutedText}
        // It grows with its text. iOS brings its caret above the keyboard only if it cannot scroll by itself.
        scrollEnabled={false}
        {...input}
        selectTextOnFocus={input.selectTextOnFocus && !isWebPage}
        onFocus={(event) => {
          // On the web the library selects a moment late, when it can take the first digit of a time with it.
          if (input.selectTextOnFocus && isWebPage) (event.target as unknown as HTMLInputElement).select();
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[styles.input, !input.value && styles.empty]}
      />
    </Column>
  );
  const frame = { label, error, hint, unconfirmed, alone, accessory, children, style };
  return <Frame {...frame} control={control} focused={focused} errorId={errorId} />;
}

type PickerFieldProps = FrameProps & {
  value: string | null;
  placeholder?: string;
  icon?: IconName;
  /** Inside the target, before its chevron. */
  trailing?: ReactNode;
  /** Left out, the field only shows its value. */
  onPress?: () => void;
  testID?: string;
};

/** A field whose value is chosen elsewhere, such as in a sheet. */
export const PickerField = memoPressable(function PickerField(props: PickerFieldProps): ReactElement {
  const { value, placeholder, icon = "chevron-down", trailing, onPress, testID, ...frame } = props;
  const Target = onPress ? Touchable : Box;
  const control = (
    <Target {...(onPress && { onPress })} testID={testID} style={styles.picker}>
      <Column grow>
        <Text font="caption">{frame.label}</Text>
        <Text font="value" color={value ? "ink" : "muted"} style={!value && styles.empty}>
          {value || placeholder}
        </Text>
      </Column>
      {trailing}
      {onPress && <Icon name={icon} size={18} color="muted" />}
    </Target>
  );
  return <Frame {...frame} control={control} />;
});

const styles = StyleSheet.create({
  alone: {
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focused: { backgroundColor: colors.wash, boxShadow: `inset 3px 0 0 ${colors.primary}` },
  focusedAlone: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.sky}` },
  unconfirmed: { backgroundColor: colors.unconfirmedTint },
  wrong: { borderColor: colors.danger },
  // Positioned, so that it lies over the background that a browser gives an autofilled input.
  caption: { position: "relative", paddingTop: 9, paddingHorizontal: 14, pointerEvents: "none" },
  // The input reaches up under its caption, so the whole row is its target.
  input: {
    ...fonts.value,
    color: colors.inkText,
    width: "100%",
    minHeight: 56,
    marginTop: -25,
    paddingTop: 25,
    paddingBottom: 9,
    paddingHorizontal: 14,
    textAlignVertical: "top",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  empty: { fontWeight: "500" },
  picker: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 56,
    paddingVertical: 9,
    paddingHorizontal: 14,
  },
  accessory: { maxWidth: "50%", paddingRight: 10 },
  under: { paddingHorizontal: 14, paddingBottom: 10 },
});
