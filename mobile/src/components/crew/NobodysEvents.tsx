import { firstOpenDate } from "@lobbycall/domain/changes/earlier";
import { whichAreNobodys } from "@lobbycall/domain/crew/nobody";
import { compareEvents } from "@lobbycall/domain/day/order";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { useCopyToCheck } from "../../hooks/today/useCopyToCheck";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";

const NAMED_EVENTS = 2;

/** Tells a planner of the coming events that have no traveller left, which no one's Today would show. */
export function NobodysEvents({ tourId }: { tourId: string }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const copy = useCopyToCheck(tourId);
  const events = useMemo(() => {
    if (!copy) return [];
    const from = firstOpenDate(copy.cursor);
    const isNobodys = whichAreNobodys(copy.members);
    return copy.events
      .filter((event) => event.date >= from && !event.cancelled && isNobodys(event))
      .sort(compareEvents);
  }, [copy]);
  if (events.length === 0) return null;
  return (
    <Note tone="changed" text={t("crew.nobody.events", { count: events.length })}>
      {events.slice(0, NAMED_EVENTS).map(({ id, title, date }) => (
        <Button
          key={id}
          kind="outline"
          size="small"
          label={`${title} · ${format.day(date)}`}
          onPress={() => navigation.navigate("EventEditor", { tourId, eventId: id })}
        />
      ))}
    </Note>
  );
}
