import { mayNow } from "@lobbycall/domain/access/permissions";
import { fileNamedAfter } from "@lobbycall/domain/documents/fileName";
import { Refusal } from "@lobbycall/domain/refusal";
import { XLSX_TYPE } from "@lobbycall/domain/schemas/sheet";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { shareFile } from "../../device/shareFile";
import { useActions } from "../../hooks/app/useActions";
import { useAppStore } from "../../hooks/app/useAppStore";
import { useBackend } from "../../hooks/app/useBackend";
import { useToast } from "../../hooks/ui/useFeedback";
import { useTask } from "../../hooks/ui/useTask";
import type { StackNavigation } from "../../types/navigation";
import { errorText } from "../../utils/errorText";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";

type Props = { copy: TourCopy };

/** Into the tour from a spreadsheet, and out to one. */
export function SheetButtons({ copy: { tour, events } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const backend = useBackend();
  const toast = useToast();
  const { refresh } = useActions();
  const store = useAppStore();
  const exporting = useTask(async () => {
    try {
      // The server writes the file, so it must have this device's edits first.
      await refresh();
      if (store.getState().queue.some(({ tourId }) => tourId === tour.id))
        return toast(t("imports.sheet.exportWaits"), { failed: true });
      await shareFile(
        fileNamedAfter(tour.name, "xlsx"),
        XLSX_TYPE,
        await backend.imports.exportSheet(tour.id),
      );
    } catch (error) {
      const wasNotMade = error instanceof Refusal && error.code === "reading_failed";
      toast(wasNotMade ? t("imports.sheet.exportFailed") : errorText(t, error), { failed: true });
      throw error;
    }
  });

  const mayAdd = mayNow(tour, "plan");
  // The practice has no server to read or write a file.
  if (!navigation.getState().routeNames.includes("Spreadsheet") || (!mayAdd && events.length === 0))
    return null;
  return (
    <Row wrap>
      {mayAdd && (
        <Button
          grow
          kind="outline"
          size="small"
          icon="grid-outline"
          label={t("imports.sheet.title")}
          onPress={() => navigation.navigate("Spreadsheet", { tourId: tour.id })}
        />
      )}
      {events.length > 0 && (
        <Button
          grow
          kind="outline"
          size="small"
          icon="download-outline"
          label={t("imports.sheet.export")}
          busy={exporting.busy}
          onPress={exporting.run}
        />
      )}
    </Row>
  );
}
