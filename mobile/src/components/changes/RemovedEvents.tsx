import { isRemoval } from "@lobbycall/domain/changes/feed";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useHeldChanges } from "../../hooks/changes/useHeldChanges";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";
import { Tag } from "../ui/Tag";

type Props = { tourId: string; date: string };

/** Someone who remembers a pickup should read that it is off, not wonder where it went. */
export function RemovedEvents({ tourId, date }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useHeldChanges(tourId);
  const removals = entries
    .filter((entry) => isRemoval(entry) && entry.eventDate === date)
    .filter(({ eventId }) => !entries.some(({ restoredFrom }) => restoredFrom === eventId));
  if (removals.length === 0) return null;
  return (
    <Group>
      {removals.map(({ id, eventId, eventTitle }) => (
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
  );
}
