import type { End } from "@lobbycall/domain/handoff/place";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useHandoff } from "../../hooks/handoff/useHandoff";
import { usePlace } from "../../hooks/handoff/usePlace";
import { useGoBack } from "../../hooks/ui/useGoBack";
import { radii } from "../../theme";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { Screen } from "../ui/Screen";
import { UnconfirmedTag } from "../ui/Tag";
import { Text } from "../ui/Text";

type Props = { event: TourEvent; end: End };

/** The largest letters in which a text of this length still fits a phone. */
function fontFor(text: string) {
  if (text.length > 60) return "h1";
  const fitsDisplay = text.length <= 20 && text.split(" ").every((word) => word.length <= 9);
  return fitsDisplay ? "display" : "big";
}

export function DriverSign({ event, end }: Props): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const place = usePlace(event, end);
  const { copy } = useHandoff(place);
  const { name, address, country } = place;

  const header = (
    <Row style={styles.header}>
      <Icon name="car" size={24} color="white" />
      <Text font="h4" color="white" heading={1} style={styles.title}>
        {t("handoff.driver")}
      </Text>
      <IconButton icon="close" color="white" label={t("common.close")} onPress={goBack} />
    </Row>
  );
  const footer = (
    <Row wrap>
      {address !== null && (
        <Button
          grow
          size="large"
          kind="onInk"
          icon="copy-outline"
          label={t("handoff.copy.long")}
          onPress={copy}
        />
      )}
      <Button
        grow
        size="large"
        kind="outline"
        label={t("common.done")}
        onPress={goBack}
        style={styles.done}
      />
    </Row>
  );
  return (
    <Screen dark header={header} footer={footer} scrollProps={{ tabIndex: 0 }}>
      <Column gap={12} style={styles.words}>
        {/* It is the driver who reads this, so the country picks the language. */}
        <Text font="h1" color="brass">
          {t("handoff.takeMeTo", { lng: country === "KR" ? "ko" : "en" })}
        </Text>
        {name !== null && (
          <Text font={fontFor(name)} color="white">
            {name}
          </Text>
        )}
      </Column>
      <Card gap={12} style={styles.sign}>
        <Row spread>
          <Icon name="location" size={40} color="primary" />
          {place.unconfirmed && <UnconfirmedTag large />}
        </Row>
        {address !== null && (
          <Text selectable font={address.length > 60 ? "h1" : "big"}>
            {address}
          </Text>
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48, paddingLeft: 24, paddingRight: 12 },
  title: { flex: 1 },
  words: { paddingVertical: 16, paddingHorizontal: 8 },
  sign: { paddingVertical: 28, paddingHorizontal: 22, borderRadius: radii.hero },
  done: { minWidth: "40%" },
});
