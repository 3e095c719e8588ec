import { movedAwayFrom } from "@lobbycall/domain/changes/movedAway";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { useHeldChanges } from "../../hooks/changes/useHeldChanges";
import { useOpenEvent } from "../../hooks/event/useOpenEvent";
import type { TourDay } from "../../hooks/today/useTourDay";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";
import { Tag } from "../ui/Tag";

/** Where the events went that were on this day. Those that went to the same day share a line, mine first. */
export function MovedEvents({ followed: itinerary, scope, day, showDate }: TourDay): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const openEvent = useOpenEvent();
  const moved = movedAwayFrom(day.date, useHeldChanges(itinerary.tour.id), itinerary.byId).filter(
    (event) => scope === "everyone" || itinerary.isMine(event),
  );
  if (moved.length === 0) return null;
  return (
    <Group>
      {[...new Set(moved.map(({ date }) => date))].map((date) => {
        const events = moved.filter((event) => event.date === date);
        const first = events.find(itinerary.isMine) ?? events[0];
        const count = events.length - 1;
        return (
          first && (
            <ListRow
              key={date}
              icon="arrow-redo-outline"
              color="muted"
              title={count > 0 ? t("changes.andMore", { title: first.title, count }) : first.title}
              trailing={
                <Tag
                  label={t("changes.movedTo", { day: format.day(date) })}
                  tone={itinerary.isMine(first) ? "changed" : "neutral"}
                />
              }
              onPress={() => (count > 0 ? showDate(date) : openEvent(first))}
            />
          )
        );
      })}
    </Group>
  );
}
