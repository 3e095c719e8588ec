import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "../../hooks/app/useFormat";
import { sizes } from "../../theme";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

function shiftMonth(month: string, count: number): string {
  const [year = 0, number = 0] = month.split("-").map(Number);
  return new Date(Date.UTC(year, number - 1 + count)).toISOString().slice(0, 7);
}

type Props = {
  month: string;
  showsYear: boolean;
  onMonth: (month: string) => void;
  onToggleYear: () => void;
};

export function CalendarHeader({ month, showsYear, onMonth, onToggleYear }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const page = showsYear ? "year" : "month";
  const turn = (pages: number) => onMonth(shiftMonth(month, showsYear ? 12 * pages : pages));
  return (
    <Row spread gap={0}>
      <IconButton
        icon="chevron-back"
        label={t(`editor.calendar.previous.${page}`)}
        onPress={() => turn(-1)}
      />
      <Touchable aria-expanded={showsYear} onPress={onToggleYear} style={styles.title}>
        <Text font="h4" aria-live="polite" align="center">
          {showsYear
            ? t("editor.calendar.year", { year: month.slice(0, 4) })
            : format.monthYear(`${month}-01`)}
        </Text>
        <Icon name={showsYear ? "caret-up" : "caret-down"} size={13} color="muted" />
      </Touchable>
      <IconButton icon="chevron-forward" label={t(`editor.calendar.next.${page}`)} onPress={() => turn(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: sizes.touch,
    paddingHorizontal: 8,
  },
});
