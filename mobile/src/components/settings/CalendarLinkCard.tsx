import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { copyText } from "../../device/clipboard";
import { openLink } from "../../device/links";
import { useToast } from "../../hooks/ui/useFeedback";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

export function CalendarLinkCard({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();

  async function copy(): Promise<void> {
    const failed = !(await copyText(url));
    toast(t(failed ? "common.copyFailed" : "settings.calendarLink.copied"), { failed });
  }

  /** Under its https address a calendar would import the file once, and never hear of a change. */
  async function subscribe(): Promise<void> {
    if (!(await openLink(url.replace(/^https?/, "webcal"))))
      toast(t("settings.calendarLink.noApp"), { failed: true });
  }

  return (
    <Card hero gap={10}>
      <Text testID="calendar-link" font="sub" color="ink" selectable>
        {url}
      </Text>
      <Row wrap>
        <Button grow icon="copy-outline" label={t("settings.calendarLink.copy")} onPress={copy} />
        <Button
          grow
          kind="primary"
          icon="calendar-outline"
          label={t("settings.calendarLink.subscribe")}
          onPress={subscribe}
        />
      </Row>
      <Text font="sub">{t("settings.calendarLink.shownOnce")}</Text>
    </Card>
  );
}
