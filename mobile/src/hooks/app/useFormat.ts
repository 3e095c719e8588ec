import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { createFormat, type Format } from "../../utils/format";

export function useFormat(): Format {
  const { t, i18n } = useTranslation();
  const locale = i18n.language === "ko" ? "ko" : "en";
  return useMemo(() => createFormat(t, locale), [t, locale]);
}
