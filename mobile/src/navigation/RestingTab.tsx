import { useNavigationState, useRoute } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useLayoutEffect, useMemo } from "react";
import { createStore } from "zustand/vanilla";

import { useAppStore } from "../hooks/app/useAppStore";
import { StoreContext } from "../store/StoreContext";

type Props = { children: ReactNode };

/**
 * A tab stays mounted once opened, and would be rendered again for every change to the tour.
 * This one hears of none while another tab is selected, and catches up before it is painted again.
 */
export function RestingTab({ children }: Props): ReactElement {
  const store = useAppStore();
  const { key } = useRoute();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const relay = useMemo(() => createStore(store.getState), [store]);
  const relayed = useMemo(() => ({ ...store, subscribe: relay.subscribe }), [store, relay]);

  useLayoutEffect(() => {
    if (!isSelected) return;
    const passOn = () => relay.setState(store.getState(), true);
    passOn();
    return store.subscribe(passOn);
  }, [isSelected, store, relay]);

  return <StoreContext value={relayed}>{children}</StoreContext>;
}
