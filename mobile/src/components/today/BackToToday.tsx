import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { TourDay } from "../../hooks/today/useTourDay";
import { colors, radii, shadows } from "../../theme";
import { Button } from "../ui/Button";

export function BackToToday({ day, today, showDate }: TourDay): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      kind="onInk"
      size="small"
      icon={day.date > today ? "arrow-back" : "arrow-forward"}
      label={t("today.backToToday")}
      onPress={() => showDate(today)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: 16,
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
    boxShadow: shadows.floating,
  },
});
