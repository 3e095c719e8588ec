import { doubtsOf } from "@lobbycall/domain/imports/doubts";
import { withoutItem } from "@lobbycall/domain/imports/review";
import type { DraftEvent, DraftLeg } from "@lobbycall/domain/schemas/import";
import { dateOf } from "@lobbycall/domain/time/dates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "../../hooks/app/useFormat";
import type { DraftReview } from "../../hooks/imports/useDraftReview";
import { useToday } from "../../hooks/today/useToday";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { timeText } from "../../utils/eventText";
import { fieldLabel } from "../../utils/fieldText";
import { Disc } from "../ui/Disc";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { ListRow } from "../ui/ListRow";
import { UnconfirmedTag } from "../ui/Tag";
import { Text } from "../ui/Text";

type Props = { review: DraftReview };

function RemoveButton({ review, id, name }: Props & { id: string; name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="trash-outline"
      color="muted"
      label={t("imports.review.remove", { name })}
      onPress={() => review.change(withoutItem(review.draft, id), t("imports.review.removed", { name }))}
    />
  );
}

export function DraftLegRow({ review, leg }: Props & { leg: DraftLeg }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dates = format.range(leg.startDate, leg.endDate, useToday());
  const name = leg.city ?? dates;
  return (
    <Row gap={0} style={styles.leg}>
      <Row grow wrap style={styles.details}>
        <Text font="h3" color={leg.city ? "ink" : "unconfirmed"} heading={2}>
          {leg.city ?? t("imports.review.cityNeeded")}
        </Text>
        {leg.city && leg.unconfirmed && <UnconfirmedTag />}
        <Text font="sub">{dates}</Text>
      </Row>
      <IconButton
        icon="create-outline"
        color="muted"
        label={t("imports.review.edit", { name })}
        onPress={() => review.open(leg.id)}
      />
      <RemoveButton review={review} id={leg.id} name={name} />
    </Row>
  );
}

export function DraftEventRow({ review, event }: Props & { event: DraftEvent }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, type, title, date, startLocal, timezone, source } = event;
  const doubts = [...new Set(doubtsOf(event).map(({ field }) => field))];
  const sub = (
    <Column gap={2}>
      <Text font="sub" color="body">
        {startLocal
          ? `${format.day(dateOf(startLocal))} · ${timeText(startLocal, timezone)}`
          : `${format.day(date)} · ${t("imports.review.noTime")}`}
      </Text>
      {doubts.length > 0 && (
        <Row wrap style={styles.details}>
          <Text font="sub" color="unconfirmed">
            {doubts.map((flag) => fieldLabel(t, flag)).join(", ")}
          </Text>
          <UnconfirmedTag />
        </Row>
      )}
      <Text font="caption" numberOfLines={1}>{`“${source.replace(/\s+/g, " ")}”`}</Text>
    </Column>
  );
  return (
    <ListRow
      testID="draft-event"
      leading={<Disc {...EVENT_LOOKS[type]} />}
      title={title}
      sub={sub}
      actions={<RemoveButton review={review} id={id} name={title} />}
      onPress={() => review.open(id)}
    />
  );
}

const styles = StyleSheet.create({
  leg: { paddingVertical: 4, paddingLeft: 14, paddingRight: 10 },
  details: { rowGap: 0, columnGap: 6 },
});
