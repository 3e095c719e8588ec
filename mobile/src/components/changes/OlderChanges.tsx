import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ChangeHistory } from "../../hooks/changes/useChangeHistory";
import { Button } from "../ui/Button";
import { Column } from "../ui/Layout";
import { Note } from "../ui/Note";

type Props = { history: ChangeHistory };

export function OlderChanges({ history: { older, loadOlder } }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (older === "none") return null;
  return (
    <Column gap={8}>
      {older === "failed" && <Note icon="cloud-offline" text={t("changes.olderOffline")} />}
      <Button kind="outline" label={t("changes.older")} busy={older === "loading"} onPress={loadOlder} />
    </Column>
  );
}
