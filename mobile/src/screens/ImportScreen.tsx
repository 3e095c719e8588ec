import type { ReactElement } from "react";

import { ChooseFile } from "../components/imports/ChooseFile";
import { ImportJobView } from "../components/imports/ImportJobView";
import { usePremiumScreen } from "../hooks/usePremium";
import type { ScreenProps } from "../types/navigation";

export function ImportScreen({ navigation, route }: ScreenProps<"Import">): ReactElement | null {
  const isAllowed = usePremiumScreen();
  const jobId = route.params?.jobId;
  const show = (id?: string) => navigation.setParams({ jobId: id });

  if (!isAllowed) return null;
  return jobId ? (
    <ImportJobView key={jobId} jobId={jobId} onStartOver={() => show()} />
  ) : (
    <ChooseFile onJob={show} />
  );
}
