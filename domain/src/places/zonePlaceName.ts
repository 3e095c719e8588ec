/** "Los Angeles" for America/Los_Angeles. */
export function zonePlaceName(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf("/") + 1).replaceAll("_", " ");
}
