import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { colors, radii, sizes } from "../../theme";
import { Icon, type IconName } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type Props = {
  testID: string;
  icon: IconName;
  state: string | false;
  concerns: string[];
  onPress: () => void;
};

export function Banner({ icon, state, concerns, ...touchable }: Props): ReactElement {
  return (
    <Touchable aria-live="polite" style={styles.banner} {...touchable}>
      <Icon name={icon} size={18} color="white" />
      <Row grow wrap spread gap={0} style={styles.words}>
        {state && (
          <Text font="label" color="white">
            {state}
          </Text>
        )}
        {concerns.length > 0 && (
          <Text font="label" color="brass">
            {concerns.join(" · ")}
          </Text>
        )}
      </Row>
      <Icon name="chevron-forward" size={16} color="white" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 7,
    minHeight: sizes.touch,
    marginHorizontal: sizes.margin,
    marginBottom: sizes.cardGap,
    paddingVertical: 6,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radii.control,
    backgroundColor: colors.ink,
  },
  words: { columnGap: 8 },
});
