import { mayUploadTo } from "@lobbycall/domain/documents/details";
import { dateInput } from "@lobbycall/domain/schemas/fields";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { UploadForm } from "../components/documents/UploadForm";
import { NavHeader } from "../components/ui/Header";
import { Note } from "../components/ui/Note";
import { Screen } from "../components/ui/Screen";
import { useEvent } from "../hooks/event/useEvent";
import { useItinerary } from "../hooks/today/useItinerary";
import { useToday } from "../hooks/today/useToday";
import type { ScreenProps } from "../types/navigation";

export function UploadScreen({ route: { params } }: ScreenProps<"Upload">): ReactElement {
  const { t } = useTranslation();
  const itinerary = useItinerary(params.tourId);
  const event = useEvent(params.tourId, params.eventId);
  const today = useToday(params.tourId);

  if (itinerary && mayUploadTo(itinerary)) {
    // Most tickets arrive weeks before the tour, when today has no event to attach them to.
    const { startDate } = itinerary.tour;
    const usualDate = startDate && startDate > today ? startDate : today;
    const date = dateInput.safeParse(params.date).data ?? event?.date ?? usualDate;
    return <UploadForm itinerary={itinerary} initial={{ date, eventId: event?.id }} />;
  }
  const reason = !itinerary
    ? "not_found"
    : itinerary.tour.status === "archived"
      ? "tour_archived"
      : "forbidden";
  return (
    <Screen header={<NavHeader title={t("documents.upload.title")} />}>
      <Note text={t(`errors.${reason}`)} />
    </Screen>
  );
}
