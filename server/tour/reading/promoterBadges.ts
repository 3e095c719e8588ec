import { isUnseen } from "@lobbycall/domain/changes/feed";
import type { ChangesPage } from "@lobbycall/domain/schemas/change";

import type { Db } from "../../platform/db/db";
import { type Access, cursorOf } from "../access";
import { countUnseen } from "../changes/unseen";

const MOST_KEPT = 20_000;

/** The last count of each promoter. It holds for its cursor, which moves with every change to their badge. */
const lastCounted = new Map<string, { cursor: string; unseen: number }>();

/** Counting goes through all of a promoter's events, so a delta adds its entries to the last count where it can. */
export async function countBadge(
  db: Db,
  access: Access,
  since: string | null,
  news: ChangesPage,
): Promise<number> {
  const { tour, viewer } = access;
  const key = tour.id + viewer.userId;
  const last = lastCounted.get(key);
  const unseen =
    last && last.cursor === since && viewer.seenChangedAt <= since && !news.more
      ? last.unseen + news.changes.filter((entry) => isUnseen(entry, viewer)).length
      : await countUnseen(db, access);
  if (lastCounted.size >= MOST_KEPT) lastCounted.clear();
  lastCounted.set(key, { cursor: cursorOf(access), unseen });
  return unseen;
}
