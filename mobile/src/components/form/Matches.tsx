import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes } from "../../theme";
import { Icon, type IconName } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type Match = { title: string; sub: string | null; icon: IconName; onPress: () => void };
type Props = { matches: Match[] };

/** What the text in a field may mean, listed under it. */
export function Matches({ matches }: Props): ReactElement {
  return (
    <View style={styles.list}>
      {matches.map(({ title, sub, icon, onPress }, index) => (
        // The list can change under a finger, and the press must not pass to another match.
        <Touchable key={`${index} ${title} ${sub}`} onPress={onPress} style={styles.match}>
          <Icon name={icon} size={18} color="primary" />
          <Column grow>
            <Text font="label">{title}</Text>
            {!!sub && (
              <Text font="caption" numberOfLines={1}>
                {sub}
              </Text>
            )}
          </Column>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  match: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: sizes.touch,
    paddingVertical: 6,
    paddingHorizontal: 12,
  },
});
