import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LobbyPicture } from "./LobbyPicture";
import { Text } from "../ui/Text";

const LEAST_PICTURE_HEIGHT = 80;

export function WelcomePitch(): ReactElement {
  const { t } = useTranslation();
  const [hasRoom, setHasRoom] = useState(true);
  return (
    <View style={styles.pitch}>
      <View
        style={styles.picture}
        onLayout={({ nativeEvent }) => setHasRoom(nativeEvent.layout.height >= LEAST_PICTURE_HEIGHT)}
      >
        <View style={StyleSheet.absoluteFill}>{hasRoom && <LobbyPicture />}</View>
      </View>
      <Text font="h1" align="center" heading={1}>
        {t("account.welcome.title")}
      </Text>
      <Text align="center" style={styles.text}>
        {t("account.welcome.text")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: "center", gap: 8, paddingBottom: 12 },
  // The picture takes only the room that is left, so it gives way to the keyboard and to a small screen.
  picture: { flexGrow: 1, maxHeight: 264 },
  text: { alignSelf: "center", maxWidth: 300 },
});
