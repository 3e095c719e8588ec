import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/useFormat";
import { useTourCopy } from "../../hooks/useTourCopy";
import type { ValueWording } from "../../utils/fieldText";

/** An edit that was set aside can outlive its tour. */
export function useEditWording(tourId: string): ValueWording {
  const { t } = useTranslation();
  return { t, format: useFormat(), copy: useTourCopy(tourId) ?? { legs: [], members: [] } };
}
