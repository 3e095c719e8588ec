import { type FeedItem, whoHasNotSeen } from "@lobbycall/domain/changes/feed";
import { itineraryOf } from "@lobbycall/domain/day/itinerary";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useTranslation } from "react-i18next";

import { describeSave } from "../../utils/changeText";
import { useMe } from "../account/useMe";
import { useFormat } from "../app/useFormat";
import { useNow } from "../app/useNow";

export type SaveProps = { item: FeedItem; copy: TourCopy };

/** A save in words, with who made it and when, and who has yet to see it. */
export function useSaveText({ item, copy }: SaveProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const myId = useMe().user.id;
  const now = useNow();
  const { head } = item;

  const author =
    head.changedByName ?? t(head.field === "flightStatus" ? "changes.flightData" : "common.someone");
  const event = itineraryOf(copy, myId).byId.get(head.eventId ?? "");
  const history = copy.changes.filter(({ eventId }) => eventId === head.eventId);
  // Only owners and editors are sent other people's seen marks, so for the rest this is nobody.
  const behind = whoHasNotSeen(head, copy.members, event, history).filter(({ userId }) => userId !== myId);

  return {
    ...describeSave(item, event, { t, format, copy }),
    author,
    byline: `${head.changedBy === myId ? t("common.you") : author} · ${format.moment(head.changedAt, now)}`,
    notSeenBy: behind.map(format.person).sort(),
  };
}
