import { type Gist, gistKindOf } from "@lobbycall/domain/changes/gist";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ChangeLines } from "./ChangeLines";
import { OldAndNew } from "./OldAndNew";
import { SinceThen } from "./SinceThen";
import { useFormat } from "../../hooks/app/useFormat";
import { type SaveProps, useSaveText } from "../../hooks/changes/useSaveText";
import { useEvent } from "../../hooks/event/useEvent";
import { colors, radii, sizes } from "../../theme";
import { joined, timeText } from "../../utils/eventText";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** For these, the card's heading has said all that happened to each event. */
const TOLD_BY_HEADING: Gist["kind"][] = ["cancelled", "reinstated", "added", "restored", "removed"];

type Props = SaveProps & { gist: Gist; showsDay: boolean };

/** One event of a save of many. It takes one line, unless more changed than the card's heading says. */
export function BatchEvent({ item, copy, gist, showsDay }: Props): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const { title, tag, lines } = useSaveText({ item, copy });
  const { tourId, eventId, eventDate } = item.head;
  const event = useEvent(tourId, eventId ?? "");
  const kind = gistKindOf(item);
  const isTold = TOLD_BY_HEADING.includes(gist.kind);
  const newStart = gist.shift === null ? undefined : lines[0];
  const when = joined([
    showsDay && (!newStart || newStart.isTime) && format.day(eventDate),
    isTold && event?.startLocal && timeText(event.startLocal, event.timezone, eventDate),
  ]);
  return (
    <Touchable
      onPress={() => eventId && navigation.navigate("Event", { tourId, eventId })}
      style={styles.event}
    >
      <Row gap={6}>
        <Row grow wrap spread gap={2} style={styles.words}>
          <Text font="strong" numberOfLines={2} struck={kind === "cancelled" || kind === "removed"}>
            {title}
          </Text>
          {when !== "" && <Text font="sub">{when}</Text>}
          {newStart && (
            <OldAndNew
              font={newStart.isTime ? "h4" : "label"}
              before={newStart.before}
              after={newStart.after}
            />
          )}
          {tag && !isTold && <Tag {...tag} />}
        </Row>
        <Icon name="chevron-forward" size={16} color="muted" />
      </Row>
      {!isTold && !newStart && lines.length > 0 && <ChangeLines lines={lines} />}
      <SinceThen item={item} copy={copy} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  event: {
    gap: 2,
    justifyContent: "center",
    minHeight: sizes.touch,
    paddingVertical: 8,
    paddingHorizontal: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.ground,
  },
  words: { columnGap: 8 },
});
