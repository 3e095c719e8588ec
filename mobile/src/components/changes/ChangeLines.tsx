import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { OldAndNew } from "./OldAndNew";
import type { ChangeLine } from "../../utils/changeText";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

type Props = { lines: ChangeLine[] };

/** One line a field: the old value struck out, and the new one in bold. */
export function ChangeLines({ lines }: Props): ReactElement {
  return (
    <Column gap={5}>
      {lines.map(({ label, before, after, shift, isTime }, index) => (
        <Row key={index} gap={4} wrap spread>
          <Row gap={6} align="baseline" style={styles.words}>
            <Text font="caption" style={styles.label}>
              {label}
            </Text>
            <OldAndNew font={isTime ? "h3" : "label"} before={before} after={after} />
          </Row>
          {shift !== undefined && <Tag label={shift} tone="changed" />}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  label: { minWidth: 40, flexShrink: 0 },
});
