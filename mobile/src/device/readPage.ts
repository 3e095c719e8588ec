import { Asset } from "expo-asset";
import { File } from "expo-file-system";

/** The text of an imported `.html` asset. It is part of the app, so this needs no network. */
export async function readPage(page: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(page).downloadAsync();
  return new File(localUri ?? uri).text();
}
