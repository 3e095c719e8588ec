import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StackRoutes } from "../../types/navigation";
import { Button } from "../ui/Button";

type Props = Partial<ComponentProps<typeof Button>> & { among: StackRoutes["Selection"] };

export function SelectButton({ among, ...look }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind="outline"
      size="small"
      icon="checkbox-outline"
      label={t("selection.open")}
      onPress={() => navigation.navigate("Selection", among)}
      {...look}
    />
  );
}
