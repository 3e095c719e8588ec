import { canBeHandedOver, type End, placeText } from "@lobbycall/domain/handoff/place";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { useHandoff } from "../../hooks/handoff/useHandoff";
import { usePlace } from "../../hooks/handoff/usePlace";
import { radii } from "../../theme";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Layout";

type Props = {
  event: TourEvent;
  end: End;
  /** `full` spells out each action. `card` is one row with Maps picked out, and `row` the same without emphasis. */
  variant: "full" | "card" | "row";
};

/** On a narrower phone, the driver's screen is reached from the chooser or the event's page. */
const ROOM_FOR_FOUR = 385;

export const AddressActions = memo(function AddressActions({
  event,
  end,
  variant,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const place = usePlace(event, end);
  const hasText = placeText(place, "usual") !== null;
  const showDriver = () => navigation.navigate("Driver", { tourId: event.tourId, eventId: event.id, end });
  const handoff = useHandoff(place, hasText ? showDriver : undefined);
  if (!canBeHandedOver(place)) return null;

  const hasRoom = width >= ROOM_FOR_FOUR || !handoff.can("taxi");
  const isFull = variant === "full";
  const length = isFull ? "long" : "short";
  const shared = { grow: true, style: isFull && styles.half };
  const app = (purpose: "maps" | "taxi") => ({
    ...shared,
    testID: `open-${purpose}`,
    label: t(`handoff.${purpose}.${length}`),
    onPress: () => handoff.open(purpose),
    onLongPress: () => handoff.choose(purpose),
  });
  return (
    <Row wrap align="stretch">
      {hasText && (
        <Button
          {...shared}
          testID="copy-address"
          icon="copy-outline"
          label={t(`handoff.${handoff.copies === "name" ? "copyName" : "copy"}.${length}`)}
          onPress={() => handoff.copy("usual")}
        />
      )}
      <Button {...app("maps")} icon="navigate" kind={variant === "row" ? "tint" : "primary"} />
      {handoff.can("taxi") && <Button {...app("taxi")} icon="car-outline" />}
      {hasText && isFull && (
        <Button {...shared} icon="expand" label={t("handoff.driver")} onPress={showDriver} />
      )}
      {hasText && !isFull && hasRoom && (
        <IconButton
          kind="tint"
          icon="expand"
          label={t("handoff.driver")}
          onPress={showDriver}
          style={styles.square}
        />
      )}
      {isFull && handoff.hasChoice && (
        <Button
          kind="link"
          size="small"
          label={t("handoff.another")}
          onPress={() => handoff.choose("maps")}
          style={styles.another}
        />
      )}
      {handoff.sheet}
    </Row>
  );
});

const styles = StyleSheet.create({
  half: { minWidth: "48%" },
  square: { width: 48, height: "auto", minHeight: 48, borderRadius: radii.control },
  another: { width: "100%", marginTop: -4, marginBottom: -10 },
});
