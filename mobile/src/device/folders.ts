import { Directory, type File, Paths } from "expo-file-system";

// Looked up at each use and never stored, since an iOS update moves the app's folders.

export const savedFolder = () => new Directory(Paths.document, "saved");
export const sharedFolder = () => new Directory(Paths.cache, "shared");
/** Where Expo's pickers put their copies. */
export const pickedFolders = () =>
  ["DocumentPicker", "ImagePicker"].map((name) => new Directory(Paths.cache, name));

export function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
