import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChooseFile } from "../components/imports/ChooseFile";
import { ImportJobView } from "../components/imports/ImportJobView";
import { Loading } from "../components/ui/EmptyState";
import { NavHeader } from "../components/ui/Header";
import { Screen } from "../components/ui/Screen";
import { usePremiumScreen } from "../hooks/plans/usePremium";
import type { ScreenProps } from "../types/navigation";

export function ImportScreen({ navigation, route }: ScreenProps<"Import">): ReactElement {
  const { t } = useTranslation();
  const isAllowed = usePremiumScreen();
  const jobId = route.params?.jobId;
  const show = (id?: string) => navigation.setParams({ jobId: id });

  if (!isAllowed)
    return (
      <Screen header={<NavHeader title={t("imports.title")} />}>
        <Loading />
      </Screen>
    );
  return jobId ? (
    <ImportJobView key={jobId} jobId={jobId} onStartOver={() => show()} />
  ) : (
    <ChooseFile onJob={show} />
  );
}
