import { inviteLink } from "@lobbycall/domain/crew/inviteLink";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { copyText } from "../../device/clipboard";
import { useServerUrl } from "../../hooks/account/useServerUrl";
import { useToast } from "../../hooks/ui/useFeedback";
import { useShareText } from "../../hooks/ui/useShareText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = { code: string; tourName: string };

export function InviteCard({ code, tourName }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const share = useShareText();
  const link = inviteLink(useServerUrl(), code);

  async function copy(): Promise<void> {
    const failed = !(await copyText(link));
    toast(t(failed ? "common.copyFailed" : "crew.invite.copied"), { failed });
  }

  return (
    <Card gap={4}>
      <Text font="caption" align="center">
        {t("crew.inviteCode")}
      </Text>
      <Text testID="invite-code" font="h1" align="center" selectable style={styles.code}>
        {code}
      </Text>
      <Text font="sub" align="center" selectable>
        {link}
      </Text>
      <Row wrap style={styles.actions}>
        <Button grow icon="copy-outline" label={t("crew.invite.copy")} onPress={copy} />
        <Button
          grow
          kind="primary"
          icon="share-outline"
          label={t("crew.invite.share")}
          onPress={() => share(t("crew.invite.message", { tour: tourName, link, code }))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 3 }, actions: { marginTop: 10 } });
