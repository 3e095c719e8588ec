import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import { logged } from "../../device/errorLog";
import { FittedPicture } from "../../device/FittedPicture";
import { useSavedFiles } from "../../hooks/documents/useSavedFiles";
import { colors } from "../../theme";

type Props = { name: string; label: string; onSettled: (isShown: boolean) => void };

/** A saved picture, which lies exactly where the viewer behind it will draw the same page. */
export function ViewerStill({ name, label, onSettled }: Props): ReactElement {
  const savedFiles = useSavedFiles();
  // Asked for while the screen is still being built, so that the two waits overlap.
  const [finding] = useState(() => savedFiles.uriOf(name).catch(logged("showing my page", null)));
  const [uri, setUri] = useState<string | null>(null);
  const show = useEffectEvent((found: string | null) => (found ? setUri(found) : onSettled(false)));
  useEffect(() => void finding.then((found) => show(found)), [finding]);

  return (
    <View testID="viewer-still" style={styles.cover}>
      {uri && (
        <FittedPicture
          uri={uri}
          label={label}
          onShown={() => onSettled(true)}
          onFailed={() => onSettled(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: "absolute", top: 0, bottom: 0, left: 8, right: 8, backgroundColor: colors.stage },
});
