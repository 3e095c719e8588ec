import { pick } from "@lobbycall/domain/edits/merge";
import { EVENT_FIELD_NAMES } from "@lobbycall/domain/events/fields";
import { plannedLeg, withEvent, withLeg } from "@lobbycall/domain/imports/review";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DraftReview } from "../../hooks/imports/useDraftReview";
import { EventForm } from "../eventEditor/EventForm";
import { LegForm } from "../legEditor/LegForm";
import { Note } from "../ui/Note";
import { Text } from "../ui/Text";

type Props = { review: DraftReview; id: string };

/** One of the usual editors, under the line that its leg or event came from. */
export function DraftItemEditor({ review: { draft, change, close }, id }: Props): ReactElement | null {
  const { t } = useTranslation();
  const leg = draft.legs.find((other) => other.id === id);
  const event = draft.events.find((other) => other.id === id);
  const lead = (
    <Note icon="document-text-outline" text={t("imports.review.source")}>
      <Text selectable color="ink">
        {(leg ?? event)?.source}
      </Text>
    </Note>
  );
  const frame = { lead, submitLabel: t("common.done"), onLeave: close };

  if (leg) {
    return (
      <LegForm
        {...frame}
        heading={t("editor.leg.edit")}
        initial={plannedLeg(leg)}
        onSubmit={(fields) => change(withLeg(draft, leg, fields))}
      />
    );
  }
  if (!event) return null;
  return (
    <EventForm
      {...frame}
      heading={t("editor.event.edit")}
      initial={pick(event, EVENT_FIELD_NAMES)}
      tour={{ legs: draft.legs.map(plannedLeg), events: draft.events, members: [] }}
      onSubmit={(fields) => change(withEvent(draft, id, fields))}
    />
  );
}
