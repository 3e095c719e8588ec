const EVENTS = ["online", "offline"];

/** NetInfo ignores these events wherever the browser has `navigator.connection`. */
export function onNetworkChange(listener: () => void): () => void {
  EVENTS.forEach((name) => window.addEventListener(name, listener));
  return () => EVENTS.forEach((name) => window.removeEventListener(name, listener));
}
