import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { colors } from "../../theme";
import { PhoneButton } from "../contacts/PhoneButtons";
import { Doubted } from "../event/Doubted";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = { event: TourEvent };

/** The foot of the card: whom to ring, and the first line of the notes. */
export function ContactAndNote({ event }: Props): ReactElement | null {
  const { contactName, contactPhone, notes } = event;
  const contact = contactName ?? contactPhone;
  const firstLine = notes?.split("\n", 1)[0];
  if (!contact && !firstLine) return null;
  return (
    <Row wrap style={styles.foot}>
      <Column style={styles.words}>
        {!!contact && <Text font="h4">{contact}</Text>}
        {!!firstLine && (
          <Doubted event={event} flags={["notes"]} gap={2}>
            <Text font="sub" color="body" numberOfLines={2}>
              {firstLine}
            </Text>
          </Doubted>
        )}
      </Column>
      <PhoneButton action="call" variant="small" name={contactName} phone={contactPhone} />
    </Row>
  );
}

const styles = StyleSheet.create({
  foot: { marginTop: 10, paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
  words: { flexGrow: 1, flexBasis: 160, maxWidth: "100%" },
});
