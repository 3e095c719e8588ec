import type { FeedItem } from "@lobbycall/domain/changes/feed";
import { itineraryOf } from "@lobbycall/domain/day/itinerary";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useTranslation } from "react-i18next";

import { authorOf, describeSave } from "../../utils/changeText";
import { partiesText } from "../../utils/partyText";
import { useMe } from "../account/useMe";
import { useFormat } from "../app/useFormat";
import { useNow } from "../app/useNow";

export type SaveProps = { item: FeedItem; copy: TourCopy };

/** A save in words, with who made it and when. */
export function useSaveText({ item, copy }: SaveProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const myId = useMe().user.id;
  const now = useNow();
  const { head } = item;

  const author = authorOf(t, head);
  const event = itineraryOf(copy, myId).byId.get(head.eventId ?? "");

  return {
    ...describeSave(item, event, { t, format, copy }),
    parties: event && head.field !== "document" ? partiesText({ t, format }, copy, event) : "",
    author,
    byline: `${head.changedBy === myId ? t("common.you") : author} · ${format.moment(head.changedAt, now)}`,
  };
}
