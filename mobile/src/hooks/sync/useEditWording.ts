import { useTranslation } from "react-i18next";

import type { ValueWording } from "../../utils/fieldText";
import { useFormat } from "../app/useFormat";
import { useTourCopy } from "../tours/useTourCopy";

/** An edit that was set aside can outlive its tour. */
export function useEditWording(tourId: string): ValueWording {
  const { t } = useTranslation();
  return { t, format: useFormat(), copy: useTourCopy(tourId) ?? { legs: [], parties: [], members: [] } };
}
