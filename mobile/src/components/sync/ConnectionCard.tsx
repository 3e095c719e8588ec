import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppState } from "../../hooks/app/useAppState";
import { useAppStore } from "../../hooks/app/useAppStore";
import { useLastUpdated } from "../../hooks/sync/useLastUpdated";
import { useToast } from "../../hooks/ui/useFeedback";
import { useTask } from "../../hooks/ui/useTask";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Disc } from "../ui/Disc";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

/** Why the copy may be behind, and what to do about it. */
export function ConnectionCard(): ReactElement | null {
  const { t } = useTranslation();
  const store = useAppStore();
  const toast = useToast();
  const online = useAppState((state) => state.online);
  const needsUpdate = useAppState((state) => state.needsUpdate);
  const isExpired = useAppState((state) => state.session === "expired");
  const lastUpdated = useLastUpdated();
  const retry = useTask(async () => {
    await store.actions.refresh();
    if (!store.getState().online) toast(t("sync.outbox.stillOffline"), { failed: true });
    else if (store.getState().needsUpdate) toast(t("sync.outbox.stillUnreadable"), { failed: true });
  });
  if (online && !needsUpdate) return null;

  const outage = lastUpdated ? "offline" : "neverFetched";
  const cause = online ? "needsUpdate" : outage;
  return (
    <Card gap={10}>
      <Row gap={10}>
        <Disc icon={online ? "alert-circle" : "cloud-offline"} tone="ink" />
        <Text font="h4" heading={2}>
          {lastUpdated ?? t(online ? "common.missing.offline" : "sync.noConnection")}
        </Text>
      </Row>
      <Text>{t(`sync.outbox.${isExpired ? "expired" : cause}`)}</Text>
      {isExpired ? (
        <Button
          kind="primary"
          label={t("sync.signInAgain")}
          onPress={() => store.actions.browseSaved(false)}
        />
      ) : (
        <Button icon="refresh" label={t("common.retry")} busy={retry.busy} onPress={retry.run} />
      )}
    </Card>
  );
}
