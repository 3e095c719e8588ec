import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { Box } from "../../device/elements";
import { colors, radii, sizes } from "../../theme";

type Props<Value> = {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
  /** Only as wide as its words. On a phone, growing options would take a whole row from their neighbours. */
  compact?: boolean;
};

export function Segmented<Value>({ label, options, value, onChange, compact }: Props<Value>): ReactElement {
  return (
    <Box role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, !compact && styles.grow]}
          >
            <Box style={[styles.thumb, isChosen && styles.chosen]}>
              <Text font="label" color={isChosen ? "primary" : "body"} align="center">
                {option.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  // In large text an option takes the next line, where it would otherwise break in mid-word.
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    maxWidth: "100%",
    paddingHorizontal: 4,
    borderRadius: radii.hero,
    backgroundColor: colors.fill,
  },
  grow: { flexGrow: 1 },
  option: { flexShrink: 1, minWidth: sizes.touch, minHeight: sizes.touch, paddingVertical: 4 },
  thumb: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 9,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.fill,
  },
  chosen: { backgroundColor: colors.thumb, borderColor: colors.border },
});
