import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../ui/EmptyState";
import { NavHeader } from "../ui/Header";
import { Screen } from "../ui/Screen";

export function DocumentGone(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<NavHeader title={t("common.tabs.Documents")} />}>
      <EmptyState picture="document-text" title={t("documents.gone.title")} text={t("documents.gone.text")} />
    </Screen>
  );
}
