import { useEffect, useState } from "react";

/** Longer than the pause in a double tap. */
const SETTLES_IN_MS = 600;

/** False for a moment after one thing has taken another's place, so that a second tap cannot answer it unread. */
export function useHasSettled(shown: string, shownBefore = shown): boolean {
  const [settled, setSettled] = useState(shownBefore);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(shown), SETTLES_IN_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return settled === shown;
}
