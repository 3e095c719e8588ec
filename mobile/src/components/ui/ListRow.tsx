import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import { Box } from "../../device/elements";
import type { Color } from "../../theme";

export type ListRowProps = Omit<TouchableProps, "children"> & {
  title: string;
  titleLines?: number;
  sub?: ReactNode;
  color?: Color;
  icon?: IconName;
  /** A disc, tile or avatar, in place of `icon`. */
  leading?: ReactNode;
  /** A value or tag inside the row's own target. It drops under the title when there is no room. */
  trailing?: ReactNode;
  /** What ends the row's target: a chevron if the row can be pressed, unless this says otherwise. */
  mark?: ReactNode;
  /** Buttons of their own, beside the row's target. */
  actions?: ReactNode;
};

const worded = (node: ReactNode) =>
  typeof node === "string" ? node !== "" && <Text font="sub">{node}</Text> : node;

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    titleLines,
    sub,
    color,
    icon,
    leading,
    trailing,
    mark,
    actions,
    style,
    testID,
    ...touchable
  } = props;
  const chevron = touchable.onPress && !actions && <Icon name="chevron-forward" size={18} color="muted" />;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={22} color={color ?? "body"} />)}
      <Row grow wrap gap={4} style={styles.middle}>
        <Column style={styles.words}>
          <Text font="h4" color={color} numberOfLines={titleLines}>
            {title}
          </Text>
          {worded(sub)}
        </Column>
        {worded(trailing)}
      </Row>
      {mark === undefined ? chevron : mark}
    </>
  );
  return (
    <Box testID={testID} style={[styles.row, style]}>
      {touchable.onPress ? (
        <Touchable style={styles.target} {...touchable}>
          {content}
        </Touchable>
      ) : (
        <Box style={styles.target}>{content}</Box>
      )}
      {actions && <Box style={styles.actions}>{actions}</Box>}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  target: {
    flexGrow: 1,
    flexBasis: 170,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 56,
    paddingVertical: 8,
    paddingHorizontal: 14,
  },
  middle: { columnGap: 8 },
  words: { flexGrow: 1, flexBasis: 125, maxWidth: "100%" },
  actions: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    maxWidth: "100%",
    padding: 6,
    paddingLeft: 0,
    paddingRight: 10,
  },
});
