import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { appVersion } from "../../device/build";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { Logo } from "../ui/Logo";
import { Text } from "../ui/Text";

export function About(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap gap={6} style={styles.about}>
      <Logo size={20} />
      <Text font="caption">{t("settings.version", { version: appVersion })}</Text>
      <Button
        kind="link"
        size="small"
        label={t("settings.credits.title")}
        onPress={() => navigation.navigate("Credits")}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ about: { justifyContent: "center" } });
