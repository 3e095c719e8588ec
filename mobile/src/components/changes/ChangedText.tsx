import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes } from "../../theme";
import type { ChangeLine } from "../../utils/changeText";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** Two texts of this length fit the lines that `OldAndNew` has for them. */
const SHORT_TEXT = 80;

export const isLongText = ({ before = "", after, whole }: ChangeLine) =>
  whole !== undefined || [before, after].some((text) => text.length > SHORT_TEXT || text.includes("\n"));

/** Without `canUnfold` it stands in a card, where a tap opens the event and its history. */
type Props = { line: ChangeLine; canUnfold?: boolean };

/** The old text above the new, so that neither can push the other out of sight. */
export function ChangedText({ line, canUnfold }: Props): ReactElement {
  const { t } = useTranslation();
  const [isWhole, setWhole] = useState(false);
  const { before, after } = (isWhole && line.whole) || line;
  const link = (
    <Text font="label" color="primary">
      {t(isWhole ? "changes.readLess" : "changes.readAll")}
    </Text>
  );
  return (
    <Column gap={2}>
      <Text font="caption">{line.label}</Text>
      {!!before && (
        <Text font="sub" struck numberOfLines={isWhole ? undefined : 3}>
          {before}
        </Text>
      )}
      {!!after && (
        <Text font="label" numberOfLines={isWhole ? undefined : 6}>
          {after}
        </Text>
      )}
      {canUnfold ? (
        <Touchable aria-expanded={isWhole} onPress={() => setWhole(!isWhole)} style={styles.target}>
          {link}
        </Touchable>
      ) : (
        link
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ target: { minHeight: sizes.touch, justifyContent: "center" } });
