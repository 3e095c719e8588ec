import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";

/** Holds the editor's place beside the plan, so that the list stays put when a row is chosen. */
export function IdleEditor(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState picture="create" {...t("editor.plan.idle", { returnObjects: true })} />
    </Screen>
  );
}
