import { useTranslation } from "react-i18next";

import { useAppState } from "../app/useAppState";
import { useFormat } from "../app/useFormat";
import { useNow } from "../app/useNow";

/** "Last updated 06:12", for one tour or else for the stalest active one. Null if nothing was ever fetched. */
export function useLastUpdated(tourId?: string): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const oldest = useAppState(({ tours, updatedAt }) => {
    const shown = tours.filter(({ id, status }) => (tourId ? id === tourId : status === "active"));
    return Math.min(...shown.map(({ id }) => updatedAt[id] ?? Infinity));
  });
  return oldest < Infinity ? t("sync.lastUpdated", { time: format.moment(oldest, now) }) : null;
}
