import type { Verdict } from "@lobbycall/domain/review/compare";
import { withoutItem } from "@lobbycall/domain/review/corrections";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChangedValues, EventValues } from "./EventValues";
import type { OpenReview } from "../../hooks/review/useReview";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { fieldLabel } from "../../utils/fieldText";
import { Disc } from "../ui/Disc";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { ListRow } from "../ui/ListRow";
import { Tag, UnconfirmedTag } from "../ui/Tag";
import { Text } from "../ui/Text";

const TONES = { new: "saved", changed: "changed", same: "neutral" } as const;

type Props = { review: OpenReview };

export function StateTag({ state }: Pick<Verdict, "state">): ReactElement {
  const { t } = useTranslation();
  return <Tag tone={TONES[state]} label={t(`imports.review.states.${state}`)} />;
}

export function RemoveButton({ review, id, name }: Props & { id: string; name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="trash-outline"
      color="muted"
      label={t("imports.review.remove", { name })}
      onPress={() => review.change((draft) => withoutItem(draft, id), t("imports.review.removed", { name }))}
    />
  );
}

export function EventRow({ review, verdict }: Props & { verdict: Verdict }): ReactElement {
  const { t } = useTranslation();
  const { row, after, state, doubts } = verdict;
  const doubted = [...new Set(doubts.map(({ field }) => fieldLabel(t, field)))];
  const sub = (
    <Column gap={3}>
      <EventValues verdict={verdict} comparison={review.comparison} />
      {state === "changed" && <ChangedValues verdict={verdict} comparison={review.comparison} />}
      <Row wrap gap={6}>
        {review.copy && <StateTag state={state} />}
        {after.cancelled && <Tag tone="danger" label={t("changes.cancelled")} />}
        {doubted.length > 0 && (
          <>
            <UnconfirmedTag />
            <Text font="sub" color="unconfirmed">
              {doubted.join(", ")}
            </Text>
          </>
        )}
      </Row>
      {/* A sheet's row says no more than the values above, unless one of them is in doubt. */}
      {(!row.row || doubted.length > 0) && (
        <Text font="caption" numberOfLines={review.step === null ? 1 : 4}>
          {`“${row.source.replace(/\s+/g, " ")}”`}
        </Text>
      )}
    </Column>
  );
  return (
    <ListRow
      testID="draft-event"
      leading={<Disc {...EVENT_LOOKS[after.type]} />}
      title={after.title}
      sub={sub}
      actions={<RemoveButton review={review} id={row.id} name={after.title} />}
      onPress={() => review.open({ kind: "event", verdict }, row.id)}
    />
  );
}
