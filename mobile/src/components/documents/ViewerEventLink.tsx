import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { whenText } from "./documentText";
import { useFormat } from "../../hooks/app/useFormat";
import { colors, radii, TIGHT_SCALING } from "../../theme";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import type { StackNavigation } from "../../types/navigation";
import { Disc } from "../ui/Disc";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type Props = { event: TourEvent };

export function ViewerEventLink({ event }: Props): ReactElement {
  const format = useFormat();
  const navigation = useNavigation<StackNavigation>();
  return (
    <Touchable
      style={styles.link}
      onPress={() => navigation.popTo("Event", { tourId: event.tourId, eventId: event.id })}
    >
      <Disc {...EVENT_LOOKS[event.type]} />
      <Column grow>
        <Text font="h4" color="white" numberOfLines={1} maxFontSizeMultiplier={TIGHT_SCALING}>
          {event.title}
        </Text>
        <Text font="sub" color="mutedOnInk" maxFontSizeMultiplier={TIGHT_SCALING}>
          {whenText(format, event)}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color="white" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 8,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    backgroundColor: colors.inkRaised,
  },
});
