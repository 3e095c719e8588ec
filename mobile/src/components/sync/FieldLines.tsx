import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { FieldLine } from "../../utils/editText";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = { lines: FieldLine[]; unlabelled?: boolean; struck?: boolean };

export function FieldLines({ lines, unlabelled, struck }: Props): ReactElement[] {
  return lines.map(({ label, text }) => (
    <Row key={label} wrap align="baseline" gap={0} style={styles.line}>
      {!unlabelled && <Text font="caption">{label}</Text>}
      <Text selectable font="value" color={struck ? "muted" : "ink"} style={struck && styles.struck}>
        {text}
      </Text>
    </Row>
  ));
}

const styles = StyleSheet.create({
  line: { columnGap: 8 },
  struck: { textDecorationLine: "line-through" },
});
