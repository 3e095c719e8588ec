// The page's side of device/HtmlFrame. Messages are JSON text both ways, since a WebView carries nothing else.

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export const READY = "ready";

export function sendToApp(message: unknown): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, "*");
}

/** Starts listening, and tells the app that it may send. */
export function listenToApp<Message>(onMessage: (message: Message) => void): void {
  const receive = (event: Event) => {
    const { data, source } = event as MessageEvent;
    if (typeof data === "string" && (!source || source === window.parent)) onMessage(JSON.parse(data));
  };
  // Android's WebView delivers to the document, iOS and browsers to the window.
  document.addEventListener("message", receive);
  window.addEventListener("message", receive);
  sendToApp(READY);
}
