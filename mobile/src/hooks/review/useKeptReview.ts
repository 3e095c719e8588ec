import type { Review } from "@lobbycall/domain/schemas/import";
import { useEffect, useState } from "react";
import type * as z from "zod";

import { logError, logged } from "../../device/errorLog";
import { storedFormat } from "../../sync/stored";
import type { ReviewKey } from "../../types/keptReviews";
import { useAppStore } from "../app/useAppStore";

export type KeptReview<R extends Review> = ReturnType<typeof useKeptReview<R>>;

/** A review that outlasts its screen and the app. It is undefined while it is looked for, and null if there is none. */
export function useKeptReview<R extends Review>(key: ReviewKey, schema: z.ZodType<R>) {
  const { reviews } = useAppStore();
  const [review, setReview] = useState<R | null>();
  const [isStored, setIsStored] = useState(true);

  useEffect(() => {
    void reviews
      .read(key)
      .catch(logged("reading a review", null))
      .then((text) => setReview(storedFormat("review", schema).decode(text) ?? null));
  }, [reviews, key, schema]);

  async function keep(next: R): Promise<void> {
    setReview(next);
    try {
      await reviews.write(key, storedFormat("review", schema).encode(next));
      setIsStored(true);
    } catch (error) {
      logError("storing a review", error);
      setIsStored(false);
    }
  }

  return { review, isStored, keep, forget: () => reviews.remove((other) => other === key) };
}
