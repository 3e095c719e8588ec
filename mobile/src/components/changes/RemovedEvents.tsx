import { removedFrom } from "@lobbycall/domain/changes/movedAway";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useHeldChanges } from "../../hooks/changes/useHeldChanges";
import type { TourDay } from "../../hooks/today/useTourDay";
import { useFirstFew } from "../../hooks/ui/useFirstFew";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";
import { Tag } from "../ui/Tag";

const ROWS_AT_FIRST = 4;

/** Someone who remembers a pickup should read that it is off, not wonder where it went. */
export function RemovedEvents({ followed, scope, day }: TourDay): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tourId = followed.tour.id;
  const removals = removedFrom(day.date, useHeldChanges(tourId), followed, scope);
  const [shown, more] = useFirstFew(removals, ROWS_AT_FIRST);
  if (shown.length === 0) return null;
  return (
    <>
      <Group>
        {shown.map(({ id, eventId, eventTitle }) => (
          <ListRow
            key={id}
            icon="close-circle-outline"
            color="muted"
            title={eventTitle ?? t("changes.erase.event")}
            trailing={<Tag label={t("changes.removed")} tone="danger" />}
            onPress={() => eventId && navigation.navigate("Event", { tourId, eventId })}
          />
        ))}
      </Group>
      {more}
    </>
  );
}
