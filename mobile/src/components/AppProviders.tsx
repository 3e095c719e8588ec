import { QueryCache, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { useStore } from "zustand";

import { deviceLocale } from "../device/locale";
import { setPageLanguage } from "../device/page";
import { FormatProvider } from "../hooks/app/useFormat";
import { FeedbackProvider } from "../hooks/ui/useFeedback";
import { createTranslator } from "../i18n";
import type { AppStore } from "../store/appStore";
import { StoreContext } from "../store/StoreContext";
import { FeedbackOutlet } from "./ui/FeedbackOutlet";
import { logged } from "../device/errorLog";

type Props = { store: AppStore; children: ReactNode };

/** Only our server's answer tells whether we are online, so a query is always tried, once. */
const createQueries = () =>
  new QueryClient({
    queryCache: new QueryCache({ onError: logged("fetching") }),
    defaultOptions: { queries: { networkMode: "always", retry: false } },
  });

/** All that a screen expects around it, over one store. */
export function AppProviders({ store, children }: Props): ReactElement {
  const locale = useStore(store, (state) => state.preferences.locale) ?? deviceLocale();
  const [translator] = useState(() => createTranslator(locale));
  // `useTranslation` copies the instance's own properties for each component that mounts, and an heir has none.
  const [heir] = useState<typeof translator>(() => Object.create(translator));
  const [queries] = useState(createQueries);

  useEffect(() => {
    if (translator.language !== locale) void translator.changeLanguage(locale);
    setPageLanguage(locale);
  }, [translator, locale]);
  useEffect(() => store.onWipe(() => queries.clear()), [store, queries]);

  return (
    <StoreContext value={store}>
      <I18nextProvider i18n={heir}>
        <QueryClientProvider client={queries}>
          <FormatProvider>
            <FeedbackProvider>
              {children}
              <FeedbackOutlet />
            </FeedbackProvider>
          </FormatProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </StoreContext>
  );
}
