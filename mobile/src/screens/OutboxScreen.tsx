import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OutboxList } from "../components/sync/OutboxList";
import { NavHeader } from "../components/ui/Header";
import { Screen } from "../components/ui/Screen";

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen fixed header={<NavHeader title={t("sync.outbox.title")} />}>
      <OutboxList />
    </Screen>
  );
}
