import type { Filed } from "@lobbycall/domain/documents/shelf";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppState } from "../../hooks/app/useAppState";
import { useFormat } from "../../hooks/app/useFormat";
import { useSave } from "../../hooks/documents/useSave";
import { useUnsaved } from "../../hooks/documents/useSavedFiles";
import { totalBytes } from "../../store/files/offlineFile";
import { canDownload } from "../../store/files/upkeep";
import { Button } from "../ui/Button";

type Props = Pick<ComponentProps<typeof Button>, "kind" | "style"> & { day: Filed[] };

export function SaveDayButton({ day, ...button }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const save = useSave();
  const isOnline = useAppState(canDownload);
  const unsaved = useUnsaved(day.map(({ document }) => document));
  if (!isOnline || unsaved.length === 0) return null;
  const label = t("documents.saveDay", { size: format.bytes(totalBytes(unsaved)) });
  return (
    <Button size="small" icon="arrow-down-circle" label={label} onPress={() => save(unsaved)} {...button} />
  );
}
