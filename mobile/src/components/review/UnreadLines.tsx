import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Group } from "../ui/Group";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";

/** More than this are mostly small print, and stay folded until asked for. */
const SHOWN_AT_ONCE = 8;

type Props = { lines: string[] };

export function UnreadLines({ lines }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(lines.length <= SHOWN_AT_ONCE);
  if (lines.length === 0) return null;
  return (
    <Group>
      <ListRow
        icon="help-circle-outline"
        title={t("imports.review.unread", { count: lines.length })}
        sub={t("imports.review.unreadText")}
        mark={<Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} color="muted" />}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Text selectable style={styles.lines}>
          {lines.map((line) => `· ${line}`).join("\n")}
        </Text>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  lines: { paddingVertical: 12, paddingHorizontal: 14 },
});
