import type { FeedItem } from "@lobbycall/domain/changes/feed";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChangeLines } from "./ChangeLines";
import { NotSeenBy } from "./NotSeenBy";
import { Reason } from "./Reason";
import { useFormat } from "../../hooks/app/useFormat";
import { type SaveProps, useSaveText } from "../../hooks/changes/useSaveText";
import { useFirstFew } from "../../hooks/ui/useFirstFew";
import { colors, radii, sizes } from "../../theme";
import { daysText } from "../../utils/changeText";
import { Card } from "../ui/Card";
import { Disc } from "../ui/Disc";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const EVENTS_AT_FIRST = 3;

function EventChange({ item, copy }: SaveProps): ReactElement {
  const navigation = useNavigation();
  const { title, tag, lines } = useSaveText({ item, copy });
  const { tourId, eventId } = item.head;
  return (
    <Touchable
      onPress={() => eventId && navigation.navigate("Event", { tourId, eventId })}
      style={styles.event}
    >
      <Row gap={6}>
        <Column grow>
          <Text font="strong" numberOfLines={2}>
            {title}
          </Text>
        </Column>
        {tag ? <Tag {...tag} /> : <Icon name="chevron-forward" size={16} color="muted" />}
      </Row>
      {lines.length > 0 && <ChangeLines lines={lines} />}
    </Touchable>
  );
}

/** `events` is the item, event by event. */
type Props = SaveProps & { events: FeedItem[] };

/** One save that changed several events. */
export function BatchCard({ item, events, copy }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { byline, notSeenBy } = useSaveText({ item: events[0] ?? item, copy });
  const [shown, more] = useFirstFew(events, EVENTS_AT_FIRST);
  return (
    <Card flush testID="change-card">
      <View style={styles.body}>
        <Row gap={10}>
          <Disc icon="calendar" />
          <Column grow>
            <Text font="h4">{t("changes.eventsChanged", { count: events.length })}</Text>
            <Text font="sub" color="body">
              {daysText(item, format)}
            </Text>
            <Text font="caption">{byline}</Text>
          </Column>
        </Row>
        <Reason reason={item.head.reason} />
        {shown.map((event) => (
          <EventChange key={event.head.id} item={event} copy={copy} />
        ))}
        {more}
        <NotSeenBy names={notSeenBy} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: 8, paddingVertical: 11, paddingHorizontal: 14 },
  event: {
    gap: 2,
    justifyContent: "center",
    minHeight: sizes.touch,
    paddingVertical: 8,
    paddingHorizontal: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.ground,
  },
});
