import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useUnseen } from "../../hooks/changes/useUnseen";
import { Tag } from "../ui/Tag";

/** A tour's bell, for the lists of tours. */
export function UnseenTag({ tourId }: { tourId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { count, isMine } = useUnseen(tourId);
  if (count === 0) return null;
  return (
    <Tag
      label={t("changes.newCount", { count })}
      {...(isMine && { tone: "changed", icon: "notifications" })}
    />
  );
}
