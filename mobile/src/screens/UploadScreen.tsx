import { mayUploadTo } from "@lobbycall/domain/documents/details";
import { dateInput } from "@lobbycall/domain/inputs/fields";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { UploadForm } from "../components/documents/UploadForm";
import { NavHeader } from "../components/ui/Header";
import { Note } from "../components/ui/Note";
import { Screen } from "../components/ui/Screen";
import { useShelf } from "../hooks/documents/useShelf";
import { useEvent } from "../hooks/event/useEvent";
import { useToday } from "../hooks/today/useToday";
import type { ScreenProps } from "../types/navigation";

export function UploadScreen({ route: { params } }: ScreenProps<"Upload">): ReactElement {
  const { t } = useTranslation();
  const shelf = useShelf(params.tourId);
  const itinerary = shelf?.itinerary;
  const event = useEvent(params.tourId, params.eventId);
  const today = useToday(params.tourId);

  if (shelf && mayUploadTo(shelf.itinerary)) {
    // Most tickets arrive weeks before the tour, when today has no event to attach them to.
    const { startDate } = shelf.itinerary.tour;
    const usualDate = startDate && startDate > today ? startDate : today;
    const date = dateInput.safeParse(params.date).data ?? event?.date ?? usualDate;
    return (
      <UploadForm
        shelf={shelf}
        replacesPasses={params.replace === "passes"}
        initial={{ date, eventId: event?.id }}
      />
    );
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
