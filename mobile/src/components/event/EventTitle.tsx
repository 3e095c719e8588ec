import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useFormat } from "../../hooks/app/useFormat";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { Disc } from "../ui/Disc";
import { Column, Row } from "../ui/Layout";
import { UnconfirmedTag } from "../ui/Tag";
import { Text } from "../ui/Text";

type Props = Pick<TourEvent, "type" | "title" | "date"> & {
  city?: string;
  unconfirmed?: boolean;
  cancelled?: boolean;
};

export function EventTitle({ type, title, date, city, unconfirmed, cancelled }: Props): ReactElement {
  const format = useFormat();
  return (
    <Row gap={12} style={styles.title}>
      <Disc tile {...EVENT_LOOKS[type]} />
      <Column grow>
        <Text font="h2" heading={1} struck={cancelled}>
          {title}
        </Text>
        <Row wrap gap={6}>
          <Text font="sub">{[format.day(date), city].filter(Boolean).join(" · ")}</Text>
          {unconfirmed && <UnconfirmedTag />}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: 4, paddingBottom: 4 } });
