import type { TourDocument } from "@lobbycall/domain/schemas/document";
import { useTranslation } from "react-i18next";

import { useFilesState } from "./useSavedFiles";
import { isOffline } from "../../../api/transfer";
import { type SaveStatus, statusOf } from "../../store/files/filesState";
import { canDownload } from "../../store/files/upkeep";
import { errorText } from "../../utils/errorText";
import { useAppState } from "../app/useAppState";

export type SaveState = {
  /** `connect`: there is no copy here, and no way to get one. */
  status: SaveStatus | "connect";
  label: string;
  fraction: number;
  failure: string | null;
  canSave: boolean;
};

/** Why the last save of any of the documents failed. */
export function useSaveFailure(documents: TourDocument[]): string | null {
  const { t } = useTranslation();
  const failed = useFilesState(({ attempts }) =>
    documents.map(({ id }) => attempts[id]).find((attempt) => attempt?.state === "failed"),
  );
  if (!failed) return null;
  return isOffline(failed.failure) ? t("documents.brokeOff") : errorText(t, failed.failure);
}

export function useSaveState(document: TourDocument): SaveState {
  const { t } = useTranslation();
  const isOnline = useAppState(canDownload);
  const own = useFilesState((state) => statusOf(state, document));
  const attempt = useFilesState((state) => state.attempts[document.id]);
  const failure = useSaveFailure([document]);

  const status = !isOnline && (own === "unsaved" || own === "failed") ? "connect" : own;
  const fraction = attempt?.state === "saving" ? attempt.fraction : 0;
  return {
    status,
    label: t(`documents.status.${status}`, { percent: Math.floor(fraction * 100) }),
    fraction,
    failure,
    canSave: isOnline && own !== "saved" && own !== "saving",
  };
}
