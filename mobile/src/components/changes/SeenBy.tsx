import type { Chase } from "@lobbycall/domain/changes/chase";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ChaseSheet } from "./ChaseSheet";
import type { SaveProps } from "../../hooks/changes/useSaveText";
import { sizes } from "../../theme";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type Props = SaveProps & { chase: Chase };

/** "3 of 5 have seen this", which opens to the other two. */
export function SeenBy({ item, copy, chase: { concerned, left } }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const title = t("changes.chase.seen", { count: concerned - left.length, concerned });
  const color = left.length > 0 ? "primary" : "muted";
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.target}>
        <Icon name={left.length > 0 ? "eye-outline" : "checkmark-done"} size={17} color={color} />
        <Text font="sub" color={color}>
          {title}
        </Text>
        <Icon name="chevron-forward" size={15} color={color} />
      </Touchable>
      {isOpen && (
        <ChaseSheet title={title} saves={[item]} left={left} copy={copy} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: "row", alignItems: "center", gap: 5, minHeight: sizes.touch },
});
