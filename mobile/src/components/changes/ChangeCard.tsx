import { byEvent } from "@lobbycall/domain/changes/feed";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BatchCard } from "./BatchCard";
import { ChangeLines } from "./ChangeLines";
import { NotSeenBy } from "./NotSeenBy";
import { Reason } from "./Reason";
import { useActions } from "../../hooks/app/useActions";
import { useFormat } from "../../hooks/app/useFormat";
import { type SaveProps, useSaveText } from "../../hooks/changes/useSaveText";
import { colors, radii } from "../../theme";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import type { StackNavigation } from "../../types/navigation";
import { daysText } from "../../utils/changeText";
import { Card } from "../ui/Card";
import { Disc } from "../ui/Disc";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export function ChangeCard(props: SaveProps): ReactElement {
  const events = byEvent(props.item);
  return events.length > 1 ? <BatchCard {...props} events={events} /> : <SingleCard {...props} />;
}

function SingleCard({ item, copy }: SaveProps): ReactElement {
  const format = useFormat();
  const navigation = useNavigation<StackNavigation>();
  const { chooseTour } = useActions();
  const { title, tag, lines, byline, notSeenBy } = useSaveText({ item, copy });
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
              <Text font="h4" numberOfLines={2} style={tag?.tone === "danger" && styles.struck}>
                {title}
              </Text>
              {tag && <Tag {...tag} />}
            </Row>
            <Text font="sub" color="body">
              {daysText(item, format)}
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
      </Touchable>
      {notSeenBy.length > 0 && (
        <View style={styles.foot}>
          <NotSeenBy names={notSeenBy} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { gap: 8, paddingVertical: 11, paddingHorizontal: 14 },
  struck: { color: colors.muted, textDecorationLine: "line-through" },
  inset: {
    paddingVertical: 8,
    paddingHorizontal: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.ground,
  },
  foot: { paddingHorizontal: 16, paddingBottom: 10, marginTop: -2 },
});
