/** Every write moves a tour's cursor forward by at least a millisecond, whatever the clock says. */
export function nextCursor(cursor: string, now: number): string {
  return new Date(Math.max(now, Date.parse(cursor) + 1)).toISOString();
}

/** A seen mark never moves back, and never passes the cursor, which would hide changes yet to be made. */
export function movedSeenMark(seenAt: string | null, wanted: string, cursor: string): string {
  const capped = wanted < cursor ? wanted : cursor;
  return seenAt !== null && seenAt > capped ? seenAt : capped;
}
