import { byEvent, groupIntoFeed } from "@lobbycall/domain/changes/feed";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { useTourCopy } from "../../hooks/tours/useTourCopy";
import { isUnknownToServer, mayRetry, type RefusedEdit } from "../../sync/outboxItems";
import { describeSave, lineText } from "../../utils/changeText";
import { errorText } from "../../utils/errorText";
import { joined } from "../../utils/eventText";
import { Note } from "../ui/Note";
import { Text } from "../ui/Text";

type Props = { item: RefusedEdit; recordId: string };

const SAVES_NAMED = 3;

/** The latest saves of an event, or of a leg's events, that the item's author had not read. */
function ChangesSince({ item, recordId }: Props): ReactElement[] | null {
  const { t } = useTranslation();
  const format = useFormat();
  const copy = useTourCopy(item.tourId);
  if (!copy) return null;
  const events = new Map(
    copy.events
      .filter(({ id, legId }) => id === recordId || legId === recordId)
      .map((event) => [event.id, event]),
  );
  const entries = copy.changes.filter(
    ({ eventId, changedAt }) => events.has(eventId ?? "") && changedAt > (item.cursor ?? ""),
  );
  return groupIntoFeed(entries)
    .flatMap(byEvent)
    .slice(0, SAVES_NAMED)
    .map((save) => {
      const { id, eventId, changedByName } = save.head;
      const { title, tag, lines } = describeSave(save, events.get(eventId ?? ""), { t, format, copy });
      const what = tag ? [tag.label] : lines.map(lineText);
      return (
        <Text key={id} font="label" numberOfLines={3}>
          {joined([eventId === recordId ? null : title, ...what, changedByName])}
        </Text>
      );
    });
}

export function WhyNotSaved({ item, recordId }: Props): ReactElement {
  const { t } = useTranslation();
  const reason = item.reasons[recordId] ?? item.reason;
  const dependency = item.setAsideWith && t("sync.outbox.dependent");
  const hasTour = useTourCopy(item.tourId) !== undefined;
  const needsUpdate = hasTour && !item.reasons[recordId] && !dependency && isUnknownToServer(item, reason);
  const sentences =
    mayRetry(item) || (dependency && reason === "changed_since")
      ? [dependency ?? t("sync.outbox.failed")]
      : [dependency, needsUpdate ? t("sync.outbox.olderServer") : errorText(t, reason)];
  return (
    <Note tone="changed" text={sentences.filter(Boolean).join(" ")}>
      {reason === "changed_since" && <ChangesSince item={item} recordId={recordId} />}
    </Note>
  );
}
