import { mayNow } from "@lobbycall/domain/access/permissions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotEditable } from "../components/form/NotEditable";
import { MissingTour } from "../components/MissingTour";
import { ChooseSheet } from "../components/sheets/ChooseSheet";
import { SheetColumns } from "../components/sheets/SheetColumns";
import { SheetReviewPage } from "../components/sheets/SheetReviewPage";
import { Loading } from "../components/ui/EmptyState";
import { NavHeader } from "../components/ui/Header";
import { Screen } from "../components/ui/Screen";
import { useSheetReading } from "../hooks/sheets/useSheetReading";
import { useTourCopy } from "../hooks/tours/useTourCopy";
import type { ScreenProps } from "../types/navigation";

export function SpreadsheetScreen({ route }: ScreenProps<"Spreadsheet">): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  const copy = useTourCopy(tourId);
  const reading = useSheetReading(tourId);
  const draft = reading.kept.review;

  if (!copy) return <MissingTour tourId={tourId} />;
  if (!mayNow(copy.tour, "plan")) return <NotEditable tour={copy.tour} />;
  if (draft === undefined)
    return (
      <Screen header={<NavHeader title={t("imports.sheet.title")} />}>
        <Loading />
      </Screen>
    );
  if (!draft || reading.step === "choose") return <ChooseSheet reading={reading} />;
  const Step = reading.step === "columns" ? SheetColumns : SheetReviewPage;
  return <Step reading={reading} draft={draft} />;
}
