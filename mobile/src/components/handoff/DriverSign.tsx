import { driverLanguages, languageOf } from "@lobbycall/domain/handoff/driverLanguage";
import type { End } from "@lobbycall/domain/handoff/place";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LocalText } from "./LocalText";
import { useFormat } from "../../hooks/app/useFormat";
import { useHandoff } from "../../hooks/handoff/useHandoff";
import { usePlace } from "../../hooks/handoff/usePlace";
import { useGoBack } from "../../hooks/ui/useGoBack";
import { radii } from "../../theme";
import { addressUnderName, joined } from "../../utils/eventText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { Screen } from "../ui/Screen";
import { UnconfirmedTag } from "../ui/Tag";
import { Text } from "../ui/Text";

type Props = { event: TourEvent; end: End };

/** Chinese, Japanese and Korean letters are twice as wide as others, and Thai marks take no room. */
const widthOf = (text: string) =>
  text.replace(/\p{M}/gu, "").replace(/[\u2e80-\ud7ff\uff00-\uff60]/g, "..").length;

/** The largest letters in which a text of this length still fits a phone. */
const fontFor = (text: string) => (widthOf(text) > 75 ? "h1" : "big");

export function DriverSign({ event, end }: Props): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const place = usePlace(event, end);
  const { locale } = useFormat();
  const { copy, copies } = useHandoff(place);
  const { name, localAddress, city, country } = place;
  const languages = driverLanguages(country);
  const usual = joined([name, addressUnderName(place) ?? city], "\n");
  const shown = localAddress ?? usual;
  const font = fontFor(shown);
  const isRequestShort = widthOf(languages.map(({ request }) => request).join()) <= 24;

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
      {copies && (
        <Button
          grow
          size="large"
          kind="onInk"
          icon="copy-outline"
          label={t(copies === "name" ? "handoff.copyName.long" : "handoff.copy.long")}
          onPress={() => copy("local")}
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
      <Column gap={4} style={styles.words}>
        {languages.map(({ tag, request }) => (
          <LocalText
            key={tag}
            language={tag}
            font={font === "big" && isRequestShort ? "h1" : "h2"}
            color="brass"
          >
            {request}
          </LocalText>
        ))}
        {languages.every(({ tag }) => tag !== locale) && (
          <Text font="sub" color="white">
            {t("handoff.takeMeTo")}
          </Text>
        )}
      </Column>
      <Card gap={12} style={styles.sign}>
        <Row spread>
          <Icon name="location" size={40} color="primary" />
          {place.unconfirmed && <UnconfirmedTag large />}
        </Row>
        {shown.split(/\s*\n\s*/).map((line, index) => (
          <LocalText key={index} selectable language={languageOf(country)} font={font}>
            {line}
          </LocalText>
        ))}
      </Card>
      {localAddress !== null && (
        <Text selectable color="white" style={styles.words}>
          {usual}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48, paddingLeft: 24, paddingRight: 12 },
  title: { flex: 1 },
  words: { paddingVertical: 16, paddingHorizontal: 8 },
  sign: { paddingVertical: 22, paddingHorizontal: 22, borderRadius: radii.hero },
  done: { minWidth: "40%" },
});
