import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAppState } from "../../hooks/app/useAppState";
import { useLastUpdated } from "../../hooks/sync/useLastUpdated";
import { colors, radii, sizes } from "../../theme";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** Every save waits for a moment, and a banner that flashed each time would only push the screen about. */
const SLOW_SEND_MS = 2000;

function useHasLasted(isSo: boolean, ms: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasLasted(isSo), isSo ? ms : 0);
    return () => clearTimeout(timer);
  }, [isSo, ms]);
  return isSo && hasLasted;
}

type Props = { tourId?: string };

/** Goes in a screen's header, under the title. */
export function SyncBanner({ tourId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useAppState((state) => state.online);
  const isExpired = useAppState((state) => state.session === "expired");
  const waiting = useAppState((state) => state.queue.length);
  const refused = useAppState((state) => state.refused.length + state.unreadableEdits.length);
  const needsUpdate = useAppState((state) => state.needsUpdate);
  const isSlow = useHasLasted(waiting > 0, SLOW_SEND_MS);
  const lastUpdated = useLastUpdated(tourId) ?? t("sync.noConnection");
  if (online && !isSlow && refused === 0 && !needsUpdate) return null;

  const onlineState = needsUpdate ? t("sync.needsUpdate") : isSlow && t("sync.sending");
  const state = online ? onlineState : lastUpdated;
  const onlineIcon = isSlow && !needsUpdate ? "cloud-upload" : "alert-circle";
  const concerns = [
    online && needsUpdate && t("sync.mayBeOld"),
    refused > 0 && t("sync.refused", { count: refused }),
    waiting > 0 && state && t("sync.waiting", { count: waiting }),
    isExpired && t("sync.signInAgain"),
  ].filter(Boolean);

  return (
    <Touchable
      testID="sync-banner"
      aria-live="polite"
      onPress={() => navigation.navigate("Outbox")}
      style={styles.banner}
    >
      <Icon name={online ? onlineIcon : "cloud-offline"} size={18} color="white" />
      <Row grow wrap spread gap={0} style={styles.words}>
        {state && (
          <Text font="label" color="white">
            {state}
          </Text>
        )}
        {concerns.length > 0 && (
          <Text font="label" color="brass">
            {concerns.join(" · ")}
          </Text>
        )}
      </Row>
      <Icon name="chevron-forward" size={16} color="white" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 7,
    minHeight: sizes.touch,
    marginHorizontal: sizes.margin,
    marginBottom: sizes.cardGap,
    paddingVertical: 6,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radii.control,
    backgroundColor: colors.ink,
  },
  words: { columnGap: 8 },
});
