import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useActions } from "../../hooks/app/useActions";
import { useFormat } from "../../hooks/app/useFormat";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { Logo } from "../ui/Logo";
import { Text } from "../ui/Text";

export function WelcomeHeader(): ReactElement {
  const { t } = useTranslation();
  const { setLocale } = useActions();
  const other = useFormat().locale === "en" ? "ko" : "en";
  return (
    <Row spread wrap style={styles.header}>
      <Row>
        <Logo size={34} />
        <Text font="h2">{t("common.appName")}</Text>
      </Row>
      <Button
        kind="link"
        size="large"
        color="body"
        icon="globe-outline"
        label={t(`account.languages.${other}`)}
        onPress={() => setLocale(other)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 4, paddingLeft: 20, paddingRight: 12 } });
