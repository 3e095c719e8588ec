import { byEvent } from "@lobbycall/domain/changes/feed";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BatchCard } from "./BatchCard";
import { CardFoot, type CardProps } from "./CardFoot";
import { ChangeLines } from "./ChangeLines";
import { Reason } from "./Reason";
import { SinceThen } from "./SinceThen";
import { useActions } from "../../hooks/app/useActions";
import { useFormat } from "../../hooks/app/useFormat";
import { useSaveText } from "../../hooks/changes/useSaveText";
import { colors, radii } from "../../theme";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import type { StackNavigation } from "../../types/navigation";
import { daysText } from "../../utils/changeText";
import { joined } from "../../utils/eventText";
import { Card } from "../ui/Card";
import { Disc } from "../ui/Disc";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export const ChangeCard = memo(function ChangeCard(props: CardProps): ReactElement {
  const events = byEvent(props.item);
  return events.length > 1 ? <BatchCard {...props} events={events} /> : <SingleCard {...props} />;
});

function SingleCard(props: CardProps): ReactElement {
  const { item, copy } = props;
  const format = useFormat();
  const navigation = useNavigation<StackNavigation>();
  const { chooseTour } = useActions();
  const { title, tag, lines, parties, byline } = useSaveText({ item, copy });
  const { tourId, eventId, documentId, eventType, field } = item.head;

  function open() {
    const isOneThing = field !== "document" || item.entries.length === 1;
    const document = isOneThing && copy.documents.find(({ id }) => id === documentId);
    if (document) return navigation.navigate("Viewer", { tourId, documentId: document.id });
    if (isOneThing && eventId) return navigation.navigate("Event", { tourId, eventId });
    chooseTour(tourId);
    navigation.popTo("Tabs", { screen: "Documents" });
  }

  return (
    <Card flush testID="change-card">
      <Touchable onPress={open} style={styles.target}>
        <Row gap={10}>
          <Disc
            {...(eventType && field !== "document" ? EVENT_LOOKS[eventType] : { icon: "document-text" })}
          />
          <Column grow>
            <Row wrap spread gap={2}>
              <Text font="h4" numberOfLines={2} struck={tag?.tone === "danger"}>
                {title}
              </Text>
              {tag && <Tag {...tag} />}
            </Row>
            <Text font="sub" color="body">
              {joined([daysText(item, format), parties])}
            </Text>
            <Text font="caption">{byline}</Text>
          </Column>
          {!tag && <Icon name="chevron-forward" size={18} color="muted" />}
        </Row>
        <Reason reason={item.head.reason} />
        {lines.length > 0 && (
          <View style={styles.inset}>
            <ChangeLines lines={lines} />
          </View>
        )}
        <SinceThen item={item} copy={copy} />
      </Touchable>
      <CardFoot {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { gap: 8, paddingVertical: 11, paddingHorizontal: 14 },
  inset: {
    paddingVertical: 8,
    paddingHorizontal: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.ground,
  },
});
