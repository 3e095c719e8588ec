import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { useFilesState } from "../../hooks/documents/useSavedFiles";
import { totalBytes } from "../../store/files/offlineFile";
import { ListRow } from "../ui/ListRow";

export function StorageRow(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const used = useFilesState(({ files }) => totalBytes(Object.values(files)));
  return (
    <ListRow
      icon="download-outline"
      title={t("documents.storage.title")}
      trailing={format.bytes(used)}
      onPress={() => navigation.navigate("Storage")}
    />
  );
}
