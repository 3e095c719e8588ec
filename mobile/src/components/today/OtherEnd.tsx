import { canBeHandedOver, type End, placeOf } from "@lobbycall/domain/handoff/place";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { memo, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Detail, EndAddress } from "./Detail";
import { sizes, TIGHT_SCALING } from "../../theme";
import { destinationText, originText } from "../../utils/eventText";
import { AddressActions } from "../handoff/AddressActions";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type Props = { event: TourEvent; end: End };

/** The end of a journey that is not in front: its name, which unfolds to its address and actions. */
export const OtherEnd = memo(function OtherEnd({ event, end }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const place = placeOf(event, end);
  const [origin, destination] = [originText(event), destinationText(event)];
  const name =
    end === "start" ? (
      <Detail
        event={event}
        fields={["locationName"]}
        text={origin && t("today.card.from", { place: origin })}
        font="h4"
      />
    ) : (
      <Detail
        event={event}
        fields={["destinationName", "destinationAddress"]}
        text={
          (destination ?? place.localAddress ?? place.pin) && `→ ${destination ?? t("event.destination")}`
        }
        font="h4"
      />
    );
  if (!canBeHandedOver(place)) {
    return <Column style={!!(end === "start" ? origin : destination) && styles.plain}>{name}</Column>;
  }
  return (
    <>
      <Touchable
        testID="other-end"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.toggle}
      >
        <Column grow>{name}</Column>
        <Text font="label" color="primary" maxFontSizeMultiplier={TIGHT_SCALING}>
          {t("fields.address")}
        </Text>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={16} color="primary" />
      </Touchable>
      {isOpen && (
        <Column gap={8} style={styles.plain}>
          <EndAddress event={event} end={end} />
          <AddressActions event={event} end={end} variant="row" />
        </Column>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  plain: { marginTop: 8 },
  // The target reaches into the card's padding, so that it costs the card little height.
  toggle: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: sizes.touch,
    paddingTop: 8,
    paddingBottom: 6,
    marginBottom: -8,
  },
});
