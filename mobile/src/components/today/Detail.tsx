import { type End, END_FIELDS, placeOf } from "@lobbycall/domain/handoff/place";
import type { Flag, TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Color, Font } from "../../theme";
import { addressUnderName } from "../../utils/eventText";
import { Doubted, isDoubted } from "../event/Doubted";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = {
  event: TourEvent;
  /** The fields that this line stands for. */
  fields: Flag[];
  text?: string | null;
  font?: Font;
  color?: Color;
  /** More tags. */
  children?: ReactNode;
};

/** A line about an event, followed by its tag when it is in doubt. Without text, it names what is unconfirmed. */
export function Detail({ children, font = "sub", ...line }: Props): ReactElement | null {
  const { event, fields, text, color } = line;
  const plain = text ? (
    <Text font={font} color={color}>
      {text}
    </Text>
  ) : null;
  const words = isDoubted(event, fields) ? <DoubtedWords {...line} font={font} /> : plain;
  if (!children) return words;
  return (
    <Row wrap gap={2} style={styles.detail}>
      {words}
      {children}
    </Row>
  );
}

function DoubtedWords({ event, fields, text, font, color }: Props): ReactElement {
  const { t } = useTranslation();
  const doubts = fields.filter((field) => event.unconfirmedFields.includes(field));
  return (
    <Doubted event={event} flags={fields} gap={2} style={styles.detail}>
      <Text font={font} color={color}>
        {text || doubts.map((field) => t(`fields.${field}`)).join(", ")}
      </Text>
    </Doubted>
  );
}

/** The address that stands under a place's name. */
export function EndAddress({ event, end }: { event: TourEvent; end: End }): ReactElement {
  const place = placeOf(event, end);
  const text = addressUnderName(place) ?? place.localAddress;
  return <Detail event={event} fields={[END_FIELDS[end].address]} text={text} font="body" />;
}

const styles = StyleSheet.create({ detail: { columnGap: 6 } });
