import { localeSchema } from "@lobbycall/domain/schemas/user";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useActions } from "../../hooks/app/useActions";
import { useFormat } from "../../hooks/app/useFormat";
import { ListRow } from "../ui/ListRow";
import { Segmented } from "../ui/Segmented";

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { setLocale } = useActions();
  const title = t("account.language");
  const options = localeSchema.options.map((value) => ({ value, label: t(`account.languages.${value}`) }));
  return (
    <ListRow
      icon="globe-outline"
      title={title}
      actions={<Segmented compact label={title} options={options} value={locale} onChange={setLocale} />}
    />
  );
}
