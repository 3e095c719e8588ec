import { compareEvents } from "@lobbycall/domain/day/order";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CopySheet } from "./CopySheet";
import { useFormat } from "../../hooks/app/useFormat";
import { useTourCopy } from "../../hooks/tours/useTourCopy";

type Props = {
  tourId: string;
  date: string;
  visible: boolean;
  onCopied?: (date: string) => void;
  onClose: () => void;
};

export function CopyDaySheet({ tourId, date, visible, ...handlers }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const tour = useTourCopy(tourId);
  if (!visible || !tour) return null;
  const events = tour.events.filter((event) => event.date === date).sort(compareEvents);
  return (
    <CopySheet
      title={t("editor.copy.day", { day: format.day(date) })}
      tour={tour}
      date={date}
      events={events}
      {...handlers}
    />
  );
}
