import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { tracker } from "../../device/tracker";
import { followSharing } from "../../store/location/sharing";
import { useAppStore } from "../app/useAppStore";

export function useSharingUpkeep(): void {
  const { t } = useTranslation();
  const store = useAppStore();
  const notice = useEffectEvent(() => t("location.notice", { returnObjects: true }));
  useEffect(() => followSharing(store, tracker, () => notice()), [store]);
}
