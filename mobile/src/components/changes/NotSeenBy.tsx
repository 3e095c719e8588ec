import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes } from "../../theme";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type Props = { names: string[] };

const NAMED = 3;

export function NotSeenBy({ names }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (names.length === 0) return null;

  const isCut = names.length > NAMED && !showsAll;
  const text = isCut
    ? t("changes.notSeenByMany", { names: names.slice(0, NAMED).join(", "), count: names.length - NAMED })
    : t("changes.notSeenBy", { names: names.join(", ") });
  const line = (
    <Row gap={5}>
      <Icon name="eye-off-outline" size={15} color="muted" />
      <Text font="caption">{text}</Text>
      {isCut && <Icon name="chevron-down" size={15} color="muted" />}
    </Row>
  );
  if (!isCut) return line;
  return (
    <Touchable onPress={() => setShowsAll(true)} style={styles.target}>
      {line}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, marginVertical: -8, justifyContent: "center" },
});
