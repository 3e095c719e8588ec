import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";

type Props = { tourId: string; date?: string };

export function NoLegs({ tourId, date }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState picture="location" title={t("editor.tour.noLegs")} text={t("editor.tour.noLegsText")}>
      <Button
        kind="primary"
        size="large"
        icon="add"
        label={t("editor.leg.new")}
        onPress={() => navigation.navigate("LegEditor", { tourId, date })}
      />
    </EmptyState>
  );
}
