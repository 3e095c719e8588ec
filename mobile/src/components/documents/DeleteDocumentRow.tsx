import { Refusal } from "@lobbycall/domain/refusal";
import type { TourDocument } from "@lobbycall/domain/schemas/document";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useActions } from "../../hooks/app/useActions";
import { useBackend } from "../../hooks/app/useBackend";
import { useConfirm, useToast } from "../../hooks/ui/useFeedback";
import { useGoBack } from "../../hooks/ui/useGoBack";
import { useTask } from "../../hooks/ui/useTask";
import type { StackNavigation } from "../../types/navigation";
import { FieldError } from "../ui/Field";
import { ListRow } from "../ui/ListRow";

type Props = { document: TourDocument; onDeleted: () => void };

export function DeleteDocumentRow({ document, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const navigation = useNavigation<StackNavigation>();
  const backend = useBackend();
  const { refresh } = useActions();

  const deletion = useTask(async () => {
    const isSure = await confirm({
      title: t("documents.details.deleteTitle"),
      text: t("documents.details.deleteText", { name: document.fileName }),
      confirm: t("common.delete"),
      destructive: true,
    });
    if (!isSure) return;
    await backend.documents.delete(document.id).catch((error: unknown) => {
      // An earlier try may have arrived after all.
      if (!(error instanceof Refusal && error.code === "not_found")) throw error;
    });
    onDeleted();
    if (navigation.getState().routes.at(-2)?.name === "Viewer") navigation.pop(2);
    else goBack();
    toast(t("documents.details.deleted"));
    await refresh();
  });

  return (
    <ListRow
      icon="trash-outline"
      color="danger"
      title={t("documents.details.delete")}
      sub={<FieldError message={deletion.error} />}
      mark={null}
      onPress={deletion.run}
    />
  );
}
