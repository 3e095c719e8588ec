import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "../ui/Text";

type Props = { reason?: string | null; lines?: number };

/** Why a save was made, if its author said. */
export function Reason({ reason, lines }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!reason) return null;
  return (
    <Text font="sub" color="ink" numberOfLines={lines}>
      {t("changes.reason", { reason })}
    </Text>
  );
}
