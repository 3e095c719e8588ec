import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePreference } from "../../hooks/app/usePreference";
import { ListRow } from "../ui/ListRow";
import { Segmented } from "../ui/Segmented";

const CHOICES = [null, "light", "dark"] as const;

export function SchemeRow(): ReactElement {
  const { t } = useTranslation();
  const [scheme, setScheme] = usePreference("scheme");
  const title = t("settings.scheme.title");
  const options = CHOICES.map((value) => ({ value, label: t(`settings.scheme.${value ?? "device"}`) }));
  return (
    <ListRow
      icon="moon-outline"
      title={title}
      actions={<Segmented compact label={title} options={options} value={scheme} onChange={setScheme} />}
    />
  );
}
