import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { createFormat, type Format } from "../../utils/format";

const FormatContext = createContext<Format | null>(null);

export function FormatProvider({ children }: { children: ReactNode }): ReactElement {
  const { t, i18n } = useTranslation();
  const locale = i18n.language === "ko" ? "ko" : "en";
  const format = useMemo(() => createFormat(t, locale), [t, locale]);
  return <FormatContext value={format}>{children}</FormatContext>;
}

export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (!format) throw new Error("FormatProvider is missing.");
  return format;
}
