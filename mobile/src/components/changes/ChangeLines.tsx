import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ChangedText, isLongText } from "./ChangedText";
import { OldAndNew } from "./OldAndNew";
import type { ChangeLine } from "../../utils/changeText";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

type Props = { lines: ChangeLine[]; canUnfold?: boolean };

/** One line a field: the old value struck out, and the new one in bold. */
export function ChangeLines({ lines, canUnfold }: Props): ReactElement {
  return (
    <Column gap={5}>
      {lines.map((line, index) =>
        isLongText(line) ? (
          <ChangedText key={index} line={line} canUnfold={canUnfold} />
        ) : (
          <ShortLine key={index} {...line} />
        ),
      )}
    </Column>
  );
}

function ShortLine({ label, before, after, shift, isTime }: ChangeLine): ReactElement {
  return (
    <Row gap={4} wrap spread>
      <Row gap={6} align="baseline" style={styles.words}>
        <Text font="caption" style={styles.label}>
          {label}
        </Text>
        <OldAndNew font={isTime ? "h3" : "label"} before={before} after={after} />
      </Row>
      {shift !== undefined && <Tag label={shift} tone="changed" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  label: { minWidth: 40, flexShrink: 0 },
});
