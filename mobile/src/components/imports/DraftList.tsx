import { compareEvents, compareLegs } from "@lobbycall/domain/day/order";
import type { Draft, DraftEvent, DraftLeg } from "@lobbycall/domain/schemas/import";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo } from "react";

import { DraftEventRow, DraftLegRow } from "./DraftRows";
import { UnreadLines } from "./UnreadLines";
import type { DraftReview } from "../../hooks/imports/useDraftReview";
import { CardSlice } from "../ui/CardSlice";

/** Back from an editor, the list shows this many rows above the one that was edited. */
const ROWS_ABOVE = 3;

type Item = { record: DraftLeg | DraftEvent; isLast: boolean };

function itemsOf({ legs, events }: Pick<Draft, "legs" | "events">): Item[] {
  return [...legs].sort(compareLegs).flatMap((leg) => {
    const own = events.filter(({ legId }) => legId === leg.id).sort(compareEvents);
    return [leg, ...own].map((record, index) => ({ record, isLast: index === own.length }));
  });
}

type Props = { review: DraftReview; header: ReactElement };

export function DraftList({ review, header }: Props): ReactElement {
  const { legs, events, unreadLines } = review.draft;
  const items = useMemo(() => itemsOf({ legs, events }), [legs, events]);
  const start = items.findIndex(({ record }) => record.id === review.opened?.id) - ROWS_ABOVE;

  const renderItem = ({ item: { record, isLast } }: { item: Item }) => (
    <CardSlice isFirst={"city" in record} isLast={isLast}>
      {"city" in record ? (
        <DraftLegRow review={review} leg={record} />
      ) : (
        <DraftEventRow review={review} event={record} />
      )}
    </CardSlice>
  );
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ record }) => record.id}
      getItemType={({ record }) => ("city" in record ? "leg" : "event")}
      initialScrollIndex={start > 0 ? start : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={<UnreadLines lines={unreadLines} />}
    />
  );
}
