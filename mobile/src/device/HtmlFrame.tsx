import { type ReactElement, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

import { deliver, type HtmlFrameProps } from "./frameMessages";

/** One of our own self-contained pages, which can go nowhere else and read no file. */
export function HtmlFrame<Outgoing, Incoming>(props: HtmlFrameProps<Outgoing, Incoming>): ReactElement {
  const webView = useRef<WebView>(null);
  const [generation, setGeneration] = useState(0);
  // The system ends a WebView's process when memory is short, which would leave it blank.
  const restart = () => setGeneration(generation + 1);

  return (
    <WebView
      key={generation}
      ref={webView}
      accessibilityLabel={props.title}
      source={{ html: props.html }}
      // An address outside this list would be handed to the browser, not refused.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      onMessage={({ nativeEvent }) =>
        deliver(nativeEvent.data, props, (text) => webView.current?.postMessage(text))
      }
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      // On Android, a list around the page would otherwise take every drag up or down.
      nestedScrollEnabled
      allowsLinkPreview={false}
      bounces={false}
      setBuiltInZoomControls={false}
      style={styles.frame}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: "transparent" },
});
