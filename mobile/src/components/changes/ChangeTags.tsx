import { heldEntries } from "@lobbycall/domain/changes/concern";
import { type Marks, marksOf, PLACE_FIELDS } from "@lobbycall/domain/changes/marks";
import { shiftBetween } from "@lobbycall/domain/changes/shifts";
import type { ChangeEntry } from "@lobbycall/domain/schemas/change";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { dateOf, timeOf } from "@lobbycall/domain/time/dates";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";

import { useAppState } from "../../hooks/app/useAppState";
import { useFormat } from "../../hooks/app/useFormat";
import { useNow } from "../../hooks/app/useNow";
import { useFeedReader } from "../../hooks/changes/useFeedReader";
import { joined, timeText } from "../../utils/eventText";
import type { Format } from "../../utils/format";
import { Tag } from "../ui/Tag";

/** A card says what the time was ("was 08:00"), and a row how far it moved ("30 min earlier"). */
type Props = { event: TourEvent; variant: "card" | "row" };

function startLabel({ event, variant }: Props, marks: Marks, t: TFunction, format: Format): string | null {
  if (marks.startLocal === null) return t("changes.marks.time");
  const { startLocal, timezone } = event;
  const local = marks.startLocal ?? (marks.timezone && startLocal);
  if (!local) return marks.date ? t("changes.marks.was", { value: format.day(marks.date) }) : null;

  const zone = marks.timezone ?? timezone;
  const shift = startLocal && shiftBetween({ local, zone }, { local: startLocal, zone: timezone });
  if (variant === "row" && shift) return format.shift(shift);
  const time = marks.timezone ? timeText(local, zone) : timeOf(local);
  const isSameDay = dateOf(local) === dateOf(startLocal ?? event.date);
  return t("changes.marks.was", { value: isSameDay ? time : `${format.monthDay(dateOf(local))} ${time}` });
}

function backLabel(
  { startLocal, date }: TourEvent,
  undone: Marks,
  t: TFunction,
  format: Format,
): string | null {
  if (!("startLocal" in undone || "date" in undone)) return null;
  const day = dateOf(startLocal ?? date);
  const wasOnOtherDay = dateOf(undone.startLocal ?? undone.date ?? day) !== day;
  const value = joined([wasOnOtherDay && format.monthDay(day), startLocal && timeOf(startLocal)], " ");
  return value ? t("changes.marks.backTo", { value }) : null;
}

/** Renders its tags side by side into a wrapping row. */
export function ChangeTags(props: Props): ReactElement | null {
  const { id, tourId, cancelled } = props.event;
  const entries = useAppState(
    useShallow(({ copies: { [tourId]: copy } }) =>
      copy ? heldEntries(copy).filter(({ eventId }) => eventId === id) : [],
    ),
  );
  return cancelled || entries.length > 0 ? <Tags {...props} entries={entries} /> : null;
}

function Tags({ event, variant, entries }: Props & { entries: ChangeEntry[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { marks, undone } = marksOf(event, entries, useFeedReader(event.tourId), useNow());
  const large = variant === "card";
  if (event.cancelled)
    return <Tag label={t("changes.cancelled")} icon="close-circle" tone="danger" large={large} />;

  const start = startLabel({ event, variant }, marks, t, format);
  const hasPlace = (some: Marks) => PLACE_FIELDS.some((field) => field in some);
  const quietLabels = [
    "cancelled" in undone ? t("changes.goingAhead") : null,
    start ? null : backLabel(event, undone, t, format),
    hasPlace(undone) && !hasPlace(marks) ? t("changes.marks.placeBack") : null,
  ].filter((label) => label !== null);
  const labels = [
    "cancelled" in marks ? t("changes.reinstated") : null,
    start,
    marks.flightNumber ? t("changes.marks.was", { value: marks.flightNumber }) : null,
    hasPlace(marks) ? t("changes.marks.place") : null,
  ].filter((label) => label !== null);
  const isAdded = "event" in marks;
  // A flight's status has a tag of its own.
  const [other] = Object.keys(marks).filter((field) => field !== "flightStatus");
  if (labels.length === 0 && !isAdded && other) {
    labels.push(t(`changes.marks.${other === "endLocal" || other === "document" ? other : "other"}`));
  }

  return (
    <>
      {isAdded && labels.length === 0 && (
        <Tag label={t("changes.added")} icon="add" tone="saved" large={large} />
      )}
      {labels.map((label) => (
        <Tag key={label} label={label} tone="changed" large={large} />
      ))}
      {quietLabels.map((label) => (
        <Tag key={label} label={label} large={large} />
      ))}
    </>
  );
}
