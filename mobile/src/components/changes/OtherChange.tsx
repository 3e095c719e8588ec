import { gistKindOf } from "@lobbycall/domain/changes/gist";
import { dateOf, timeOf } from "@lobbycall/domain/time/dates";
import { toLocal } from "@lobbycall/domain/time/zones";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ChangeLines } from "./ChangeLines";
import { OldAndNew } from "./OldAndNew";
import { useFormat } from "../../hooks/app/useFormat";
import { type SaveProps, useSaveText } from "../../hooks/changes/useSaveText";
import { useEvent } from "../../hooks/event/useEvent";
import { dayMark, joined } from "../../utils/eventText";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

/** A changed event that is not on the Next journey card. One that only moved takes a single line. */
export function OtherChange({ item, copy, now }: SaveProps & { now: number }): ReactElement {
  const format = useFormat();
  const { title, tag, lines } = useSaveText({ item, copy });
  const { tourId, eventId, eventDate, field } = item.head;
  const { startLocal, timezone = copy.tour.defaultTimezone } = {
    ...item.head.alsoReplaced,
    ...useEvent(tourId, eventId ?? ""),
  };
  const move = gistKindOf(item) === "moved" ? lines[0] : undefined;
  const isToday = eventDate === dateOf(toLocal(now, timezone));
  const time = !move && startLocal && joined([timeOf(startLocal), dayMark(startLocal, eventDate)], " ");
  const when = joined([!isToday && (!move || move.isTime) && format.day(eventDate), time], " ");
  return (
    <Column gap={2}>
      <Row wrap gap={2} style={styles.line}>
        <Text font="label" numberOfLines={2} struck={tag?.tone === "danger"} style={styles.title}>
          {title}
        </Text>
        {tag && <Tag {...tag} />}
        {when !== "" && (
          <Text font="sub" color="body">
            {when}
          </Text>
        )}
        {move && <OldAndNew font="label" before={move.before} after={move.after} />}
      </Row>
      {!move && field !== "event" && lines.length > 0 && <ChangeLines lines={lines} />}
    </Column>
  );
}

const styles = StyleSheet.create({ line: { columnGap: 8 }, title: { flexGrow: 1 } });
