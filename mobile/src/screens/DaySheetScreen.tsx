import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import { dateInput } from "@lobbycall/domain/inputs/fields";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { DaySheetChoices } from "../components/daySheet/DaySheetChoices";
import { SheetPreview } from "../components/daySheet/SheetPreview";
import { VenueTexts } from "../components/daySheet/VenueTexts";
import { MissingTour } from "../components/MissingTour";
import { Button } from "../components/ui/Button";
import { NavHeader } from "../components/ui/Header";
import { Row } from "../components/ui/Layout";
import { Note } from "../components/ui/Note";
import { Screen } from "../components/ui/Screen";
import { isWebPage } from "../device/build";
import { printPages, sharePages } from "../device/print";
import { usePreference } from "../hooks/app/usePreference";
import { type DaysChoice, usePrintableDays } from "../hooks/daySheet/usePrintableDays";
import { useItinerary } from "../hooks/today/useItinerary";
import { useToday } from "../hooks/today/useToday";
import { useTask } from "../hooks/ui/useTask";
import type { ScreenProps } from "../types/navigation";

export function DaySheetScreen({ route: { params } }: ScreenProps<"DaySheet">): ReactElement {
  const itinerary = useItinerary(params.tourId);
  const today = useToday(params.tourId);
  if (!itinerary) return <MissingTour tourId={params.tourId} />;
  return <DaySheets itinerary={itinerary} date={dateInput.safeParse(params.date).data ?? today} />;
}

function DaySheets({ itinerary, date }: { itinerary: Itinerary; date: string }): ReactElement {
  const { t } = useTranslation();
  const [scope] = usePreference("scope");
  const [chosen, setChosen] = useState<DaysChoice>({
    first: date,
    last: date,
    whose: scope,
    isForVenue: false,
  });
  const isKnown = chosen.whose === "mine" || itinerary.parties.some(({ id }) => id === chosen.whose);
  const choice = { ...chosen, whose: isKnown ? chosen.whose : "everyone" };
  const makePrintable = usePrintableDays(itinerary, choice);
  const printable = useMemo(() => makePrintable(), [makePrintable]);
  const handing = useTask((handOver: typeof printPages) => handOver(printable));

  const look = { size: "large", grow: true, disabled: handing.busy } as const;
  const footer = (
    <>
      <Note tone="danger" text={handing.error && t("daySheet.failed")} />
      <Row wrap>
        {!isWebPage && (
          <Button
            {...look}
            kind="outline"
            icon="share-outline"
            label={t("daySheet.share")}
            onPress={() => handing.run(sharePages)}
          />
        )}
        <Button
          {...look}
          kind="primary"
          icon="print-outline"
          label={t(isWebPage ? "daySheet.printOrSave" : "daySheet.print")}
          onPress={() => handing.run(printPages)}
        />
      </Row>
    </>
  );

  return (
    <Screen header={<NavHeader title={t("daySheet.title")} />} footer={footer}>
      <DaySheetChoices
        itinerary={itinerary}
        choice={choice}
        onChange={(changed) => setChosen({ ...choice, ...changed })}
      />
      <VenueTexts
        tickable={printable.tickable}
        ticked={choice.ticked}
        onChange={(ticked) => setChosen({ ...choice, ticked })}
      />
      <SheetPreview printable={printable} />
    </Screen>
  );
}
