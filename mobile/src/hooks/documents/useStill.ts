import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import type { MyPage } from "@lobbycall/domain/documents/myPage";
import type { Filed } from "@lobbycall/domain/documents/shelf";

import { useFilesState } from "./useSavedFiles";
import { shownName } from "../../store/files/offlineFile";
import { basisOf, seekerOf } from "../../store/files/pagePictures";
import { usePreference } from "../app/usePreference";

/** A picture in the file store that can be shown before the viewer has started. */
export type Still = { name: string; sha256: string; pageCount: number; mine: MyPage | null };

/** That of my page of a saved PDF, or a saved image itself. */
export function useStill(itinerary: Itinerary, filed: Filed): Still | null {
  const file = useFilesState(({ files }) => files[filed.document.id]);
  const [myPages] = usePreference("myPages");
  if (file?.userId !== itinerary.userId) return null;
  const { sha256, picture } = file;
  if (file.mimeType !== "application/pdf") return { name: shownName(file), sha256, pageCount: 1, mine: null };
  if (!picture?.page || picture.basis !== basisOf(seekerOf(itinerary, filed, sha256, myPages))) return null;
  return { name: picture.name, sha256, pageCount: picture.pageCount, mine: picture };
}
