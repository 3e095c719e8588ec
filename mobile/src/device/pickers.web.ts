import { getDocumentAsync } from "expo-document-picker";

import { pickedBlob, type PickedFile } from "../../api/upload";

type Options = { multiple: boolean };

async function pick(type: string[], { multiple }: Options): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  for (const { uri } of assets ?? []) URL.revokeObjectURL(uri);
  return assets?.flatMap(({ file }) => (file ? [pickedBlob(file, file.name)] : [])) ?? [];
}

export const pickFiles = (options: Options) => pick(["*/*"], options);

export const pickPhotos = (options: Options) => pick(["image/*", ".heic", ".heif"], options);

export const textAsFile = (text: string, name: string): PickedFile => pickedBlob(new Blob([text]), name);
