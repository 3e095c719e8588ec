import { mayNow } from "@lobbycall/domain/access/permissions";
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

export function DayActions({ itinerary, day, showDate }: TourDay): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shareText = useShareText();
  const [isCopying, setCopying] = useState(false);
  const { tour, listed } = itinerary;
  const share = () => shareText(dayText({ t, format }, itinerary, day));
  return (
    <Row wrap>
      <Button {...LOOK} icon="share-outline" label={t("today.share.action")} onPress={share} />
      {mayNow(tour, "plan") && listed.has(day.date) && (
        <Button
          {...LOOK}
          icon="duplicate-outline"
          label={t("today.copyDay")}
          onPress={() => setCopying(true)}
        />
      )}
      {isCopying && (
        <CopyDaySheet
          visible
          tourId={tour.id}
          date={day.date}
          onCopied={showDate}
          onClose={() => setCopying(false)}
        />
      )}
    </Row>
  );
}
