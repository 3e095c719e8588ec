import type { FeedItem } from "@lobbycall/domain/changes/feed";
import { type GistKind, gistOf, mineFirst } from "@lobbycall/domain/changes/gist";
import { itineraryOf } from "@lobbycall/domain/day/itinerary";
import { Fragment, type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BatchEvent } from "./BatchEvent";
import { CardFoot, type CardProps } from "./CardFoot";
import { Reason } from "./Reason";
import { useMe } from "../../hooks/account/useMe";
import { useFormat } from "../../hooks/app/useFormat";
import { useSaveText } from "../../hooks/changes/useSaveText";
import { useFirstFew } from "../../hooks/ui/useFirstFew";
import type { Tone } from "../../theme";
import { daysText } from "../../utils/changeText";
import { gistText } from "../../utils/gistText";
import { Card } from "../ui/Card";
import { Disc } from "../ui/Disc";
import type { IconName } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

export const MOST_OF_MINE = 8;
/** Shown when none is mine, to say what the save was about. */
const EXAMPLES = 2;

const LOOKS: Record<GistKind, { icon: IconName; tone: Tone }> = {
  moved: { icon: "time", tone: "changed" },
  cancelled: { icon: "close-circle", tone: "danger" },
  reinstated: { icon: "checkmark-circle", tone: "saved" },
  added: { icon: "add", tone: "saved" },
  restored: { icon: "arrow-undo", tone: "saved" },
  removed: { icon: "trash", tone: "danger" },
  people: { icon: "people", tone: "primary" },
  confirmed: { icon: "checkmark-done", tone: "saved" },
  changed: { icon: "calendar", tone: "primary" },
};

/** `events` is the item, event by event. */
type Props = CardProps & { events: FeedItem[] };

/** One save that changed several events: mine first, and the rest folded. */
export function BatchCard({ events, ...card }: Props): ReactElement {
  const { item, copy } = card;
  const { t } = useTranslation();
  const format = useFormat();
  const itinerary = itineraryOf(copy, useMe().user.id);
  const { byline } = useSaveText({ item: events[0] ?? item, copy });
  const gist = useMemo(() => gistOf(item, itinerary.byId), [item, itinerary]);
  const { named, everyone, others } = useMemo(() => mineFirst(item, itinerary), [item, itinerary]);
  const mine = [...named, ...everyone];
  const [shown, more] = useFirstFew([...mine, ...others], Math.min(mine.length, MOST_OF_MINE) || EXAMPLES);
  const showsDay = events.some(({ head }) => head.eventDate !== item.head.eventDate);
  return (
    <Card flush testID="change-card">
      <Column gap={8} style={styles.body}>
        <Row gap={10}>
          <Disc {...LOOKS[gist.kind]} />
          <Column grow>
            <Text font="h4">{gistText({ t, format }, gist)}</Text>
            <Text font="sub" color="body">
              {daysText(item, format)}
            </Text>
            <Text font="caption">{byline}</Text>
          </Column>
        </Row>
        <Reason reason={item.head.reason} />
        <Column gap={4}>
          {shown.map((event) => (
            <Fragment key={event.head.id}>
              {event === mine[0] && others.length > 0 && <Text font="caption">{t("changes.yours")}</Text>}
              {event === everyone[0] && named.length > 0 && (
                <Text font="caption">{t("common.everyone")}</Text>
              )}
              {event === others[0] && <Text font="caption">{t("changes.others")}</Text>}
              <BatchEvent item={event} copy={copy} gist={gist} showsDay={showsDay} />
            </Fragment>
          ))}
          {more}
        </Column>
      </Column>
      <CardFoot {...card} />
    </Card>
  );
}

const styles = StyleSheet.create({ body: { paddingVertical: 11, paddingHorizontal: 14 } });
