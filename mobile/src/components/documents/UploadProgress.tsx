import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";

type Props = { fraction: number };

export function UploadProgress({ fraction }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t("documents.upload.sending", { percent: Math.floor(fraction * 100) });
  return (
    <>
      <Text font="caption" color="primary">
        {label}
      </Text>
      <ProgressBar label={label} fraction={fraction} />
    </>
  );
}
