/** A page can keep the screen awake, but cannot brighten it. */
export async function brightenScreen(): Promise<() => Promise<void>> {
  const lock = await navigator.wakeLock.request("screen");
  return () => lock.release();
}
