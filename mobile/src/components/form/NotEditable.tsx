import type { Tour } from "@lobbycall/domain/schemas/tour";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../ui/EmptyState";
import { NavHeader } from "../ui/Header";
import { Screen } from "../ui/Screen";

type Props = { tour: Tour };

/** In place of an editor that a link opened for someone who cannot use it. */
export function NotEditable({ tour }: Props): ReactElement {
  const { t } = useTranslation();
  const reason = tour.status === "archived" ? "tour_archived" : "forbidden";
  return (
    <Screen header={<NavHeader />}>
      <EmptyState picture="lock-closed" title={t("editor.notEditable")} text={t(`errors.${reason}`)} />
    </Screen>
  );
}
