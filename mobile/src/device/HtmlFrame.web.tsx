import { type ReactElement, useEffectEvent, useLayoutEffect, useRef } from "react";

import { deliver, type HtmlFrameProps } from "./frameMessages";

/** Without `allow-same-origin`, whatever runs in the page cannot reach the session or the saved files. */
export function HtmlFrame<Outgoing, Incoming>(props: HtmlFrameProps<Outgoing, Incoming>): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  const receive = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    const page = frame.current?.contentWindow;
    if (page && source === page) deliver(data, props, (text) => page.postMessage(text, "*"));
  });
  useLayoutEffect(() => {
    const listener = (event: MessageEvent<string>) => receive(event);
    window.addEventListener("message", listener);
    return () => window.removeEventListener("message", listener);
  }, []);

  return <iframe ref={frame} title={props.title} sandbox="allow-scripts" srcDoc={props.html} style={FILL} />;
}

/** A browser puts solid white behind a page whose `colorScheme` is not its frame's, and these pages name none. */
const FILL = { flex: 1, width: "100%", minHeight: 0, border: 0, colorScheme: "light" };
