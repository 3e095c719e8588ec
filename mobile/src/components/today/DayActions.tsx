import { mayNow } from "@lobbycall/domain/access/permissions";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import type { TourDay } from "../../hooks/today/useTourDay";
import { useShareText } from "../../hooks/ui/useShareText";
import { dayText } from "../../utils/dayText";
import { CopyDaySheet } from "../eventEditor/CopyDaySheet";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";

const LOOK = { kind: "outline", size: "small", grow: true } as const;

export function DayActions({ itinerary, day, whose, showDate }: TourDay): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const shareText = useShareText();
  // Midnight can turn the day while the sheet is open.
  const [dateToCopy, setDateToCopy] = useState<string | null>(null);
  const { tour, listed } = itinerary;
  const share = () => shareText(dayText({ t, format }, itinerary, day.date, whose));
  const openSheet = () => navigation.navigate("DaySheet", { tourId: tour.id, date: day.date });
  return (
    <Row wrap>
      <Button {...LOOK} icon="share-outline" label={t("today.share.action")} onPress={share} />
      <Button {...LOOK} icon="print-outline" label={t("daySheet.title")} onPress={openSheet} />
      {mayNow(tour, "plan") && listed.has(day.date) && (
        <Button
          {...LOOK}
          icon="duplicate-outline"
          label={t("today.copyDay")}
          onPress={() => setDateToCopy(day.date)}
        />
      )}
      {dateToCopy !== null && (
        <CopyDaySheet
          visible
          tourId={tour.id}
          date={dateToCopy}
          onCopied={showDate}
          onClose={() => setDateToCopy(null)}
        />
      )}
    </Row>
  );
}
