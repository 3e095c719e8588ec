import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "../ui/Text";

/** Why a save was made, if its author said. */
export function Reason({ reason }: { reason: string | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!reason) return null;
  return (
    <Text font="sub" color="ink">
      {t("changes.reason", { reason })}
    </Text>
  );
}
