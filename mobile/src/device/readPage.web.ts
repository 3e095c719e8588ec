import { Asset } from "expo-asset";

import { logged } from "./errorLog";
import { Unreachable } from "../../api/unreachable";

/** The service worker answers this fetch offline, which it would not do for a sandboxed frame's `src`. */
export async function readPage(page: number): Promise<string> {
  const response = await fetch(Asset.fromModule(page).uri).catch(logged("fetching a page", null));
  if (!response?.ok) throw new Unreachable();
  return response.text();
}
