/** Every write moves a tour's cursor forward by at least a millisecond, whatever the clock says. */
export function nextCursor(cursor: string, now: number): string {
  return new Date(Math.max(now, Date.parse(cursor) + 1)).toISOString();
}
