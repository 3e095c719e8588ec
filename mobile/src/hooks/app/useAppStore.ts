import { useContext } from "react";

import type { AppStore } from "../../store/appStore";
import { StoreContext } from "../../store/StoreContext";

export function useAppStore(): AppStore {
  const store = useContext(StoreContext);
  if (!store) throw new Error("This component needs a StoreContext above it.");
  return store;
}
