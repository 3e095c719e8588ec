import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TourDay } from "../../hooks/today/useTourDay";
import { Segmented } from "../ui/Segmented";

export function ScopeSwitch({ day, scope, setScope }: TourDay): ReactElement | null {
  const { t } = useTranslation();
  if (!day.hasOthers) return null;
  const options = [
    { value: "mine", label: t("today.mine") },
    { value: "everyone", label: t("common.everyone") },
  ] as const;
  return <Segmented compact label={t("today.scope")} options={options} value={scope} onChange={setScope} />;
}
