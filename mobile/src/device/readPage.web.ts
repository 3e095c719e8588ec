import { Asset } from "expo-asset";

import { Unreachable } from "../../api/unreachable";

/** The service worker answers this fetch offline, which it would not do for a sandboxed frame's `src`. */
export async function readPage(page: number): Promise<string> {
  const response = await fetch(Asset.fromModule(page).uri).catch(() => null);
  if (!response?.ok) throw new Unreachable();
  return response.text();
}
