import { type ReactElement, useState } from "react";
import { Image, StyleSheet } from "react-native";

import type { FittedPictureProps } from "./fittedPictureProps";

/** A picture as large as its box allows, whole, and at the top of it. */
export function FittedPicture({ uri, label, onShown, onFailed }: FittedPictureProps): ReactElement {
  const [aspectRatio, setAspectRatio] = useState<number>();
  return (
    <Image
      accessible
      aria-label={label}
      source={{ uri }}
      resizeMode="contain"
      // Android would otherwise fade it in over 300 ms.
      fadeDuration={0}
      style={[styles.picture, aspectRatio ? { aspectRatio } : styles.unmeasured]}
      onLoad={({ nativeEvent: { source } }) => {
        setAspectRatio(source.width / source.height);
        onShown();
      }}
      onError={onFailed}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: "100%", maxHeight: "99%", alignSelf: "center" },
  unmeasured: { height: "99%", opacity: 0 },
});
