import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { appVersion } from "../../device/build";
import { copyText } from "../../device/clipboard";
import { errorLog, errorLogText } from "../../device/errorLog";
import { usePrivacyPolicy } from "../../hooks/account/usePrivacyPolicy";
import { useToast } from "../../hooks/ui/useFeedback";
import { Group } from "../ui/Group";
import { Row } from "../ui/Layout";
import { ListRow } from "../ui/ListRow";
import { Logo } from "../ui/Logo";
import { SectionTitle } from "../ui/SectionTitle";
import { Text } from "../ui/Text";

export function About(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const openPolicy = usePrivacyPolicy();
  const hasErrors = useStore(errorLog, (entries) => entries.length > 0);

  async function copyErrors(): Promise<void> {
    const isCopied = await copyText(`Lobbycall ${appVersion} (${Platform.OS})\n\n${errorLogText()}`);
    toast(t(isCopied ? "settings.errors.copied" : "errors.internal"), { failed: !isCopied });
  }

  return (
    <>
      <SectionTitle title={t("settings.about")} />
      <Group>
        {openPolicy && (
          <ListRow icon="shield-checkmark-outline" title={t("settings.privacy")} onPress={openPolicy} />
        )}
        <ListRow
          icon="information-circle-outline"
          title={t("settings.credits.title")}
          onPress={() => navigation.navigate("Credits")}
        />
        <ListRow
          icon="copy-outline"
          title={t("settings.errors.copy")}
          sub={t(hasErrors ? "settings.errors.hint" : "settings.errors.none")}
          mark={null}
          onPress={copyErrors}
        />
      </Group>
      <Row wrap gap={6} style={styles.version}>
        <Logo size={20} />
        <Text font="caption">{t("settings.version", { version: appVersion })}</Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ version: { justifyContent: "center" } });
