import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import { findMyPage, type MyPage } from "@lobbycall/domain/documents/myPage";
import type { Filed } from "@lobbycall/domain/documents/shelf";
import { useState } from "react";

import { seekerOf, versionKey } from "../../store/files/pagePictures";
import { useAppStore } from "../app/useAppStore";
import { usePreference } from "../app/usePreference";

const PAGES_REMEMBERED = 200;

export type PageFinder = ReturnType<typeof useMyPage>;

function withNewest(pages: Record<string, number>, key: string, page: number): Record<string, number> {
  const others = Object.entries(pages).filter(([other]) => other !== key);
  return { ...Object.fromEntries(others.slice(1 - PAGES_REMEMBERED)), [key]: page };
}

/** Which page of one version of a file is mine, and where the viewer starts. `known` came with its picture. */
export function useMyPage(itinerary: Itinerary, filed: Filed, sha256: string, known: MyPage | null) {
  const { id, kind, forUserId } = filed.document;
  const store = useAppStore();
  const [myPages, setMyPages] = usePreference("myPages");
  const [read, setRead] = useState(known);
  const seeker = seekerOf(itinerary, filed, sha256, myPages);
  const isSomeoneElses = forUserId !== null && !filed.isForMe;
  const mine = isSomeoneElses ? null : seeker.chosenPage ? findMyPage([], seeker) : read;
  const lastPages = () => store.getState().preferences.viewerPages;
  const expectsMine = kind !== "other" && forUserId === null && filed.isMine;

  /** A ticket always opens at my page. Other papers are read on from where I left them. */
  function startFor(found: MyPage | null): number {
    const isLikely = found?.certainty === "found" || (found?.certainty === "unsure" && expectsMine);
    const [own, last] = [isLikely ? found.page : undefined, lastPages()[id]];
    return (kind === "other" ? (last ?? own) : (own ?? last)) ?? 1;
  }

  return {
    mine,
    /** It is a group's file and I am of the group, so it is worth saying when my page is not found. */
    expectsMine,
    /** Null until the text has been read. */
    start: known?.page ?? (mine || isSomeoneElses ? startFor(mine) : null),

    /** Returns the page to start at. */
    lookThrough(texts: string[]): number {
      const found = findMyPage(texts, seeker);
      setRead(found);
      return startFor(found);
    },

    choose: (page: number) => setMyPages(withNewest(myPages, versionKey(id, sha256), page)),

    rememberShown(page: number): void {
      if (page !== (lastPages()[id] ?? 1))
        store.actions.setPreference("viewerPages", withNewest(lastPages(), id, page));
    },
  };
}
