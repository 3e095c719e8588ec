import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "./Banner";
import { useAppState } from "../../hooks/app/useAppState";
import { useLastUpdated } from "../../hooks/sync/useLastUpdated";
import { RollbackBanner } from "../rollback/RollbackBanner";

/** Every save waits for a moment, and a banner that flashed each time would only push the screen about. */
const SLOW_SEND_MS = 2000;

function useHasLasted(isSo: boolean, ms: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (isSo === hasLasted) return;
    const timer = setTimeout(() => setHasLasted(isSo), isSo ? ms : 0);
    return () => clearTimeout(timer);
  }, [isSo, hasLasted, ms]);
  return isSo && hasLasted;
}

type Props = { tourId?: string };

/** While all is well, an answer of the server redraws nothing, and so interrupts nothing that is being drawn. */
function ConnectionBanner({ tourId }: Props): ReactElement | null {
  const online = useAppState((state) => state.online);
  const waiting = useAppState((state) => state.queue.length);
  const refused = useAppState((state) => state.refused.length + state.unreadableEdits.length);
  const needsUpdate = useAppState((state) => state.needsUpdate);
  const isSlow = useHasLasted(waiting > 0, SLOW_SEND_MS);
  if (online && !isSlow && refused === 0 && !needsUpdate) return null;
  return <Trouble {...{ tourId, online, waiting, refused, needsUpdate, isSlow }} />;
}

type TroubleProps = Props & {
  online: boolean;
  waiting: number;
  refused: number;
  needsUpdate: boolean;
  isSlow: boolean;
};

function Trouble({ tourId, online, waiting, refused, needsUpdate, isSlow }: TroubleProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExpired = useAppState((state) => state.session === "expired");
  const lastUpdated = useLastUpdated(tourId) ?? t("sync.noConnection");

  const onlineState = needsUpdate ? t("sync.needsUpdate") : isSlow && t("sync.sending");
  const state = online ? onlineState : lastUpdated;
  const onlineIcon = isSlow && !needsUpdate ? "cloud-upload" : "alert-circle";
  const concerns = [
    online && needsUpdate && t("sync.mayBeOld"),
    refused > 0 && t("sync.refused", { count: refused }),
    waiting > 0 && state && t("sync.waiting", { count: waiting }),
    isExpired && t("sync.signInAgain"),
  ].filter((concern) => typeof concern === "string");

  return (
    <Banner
      testID="sync-banner"
      icon={online ? onlineIcon : "cloud-offline"}
      state={state}
      concerns={concerns}
      onPress={() => navigation.navigate("Outbox")}
    />
  );
}

/** Goes in a screen's header, under the title. */
export const SyncBanner = memo(function SyncBanner({ tourId }: Props): ReactElement {
  return (
    <>
      <ConnectionBanner tourId={tourId} />
      <RollbackBanner tourId={tourId} />
    </>
  );
});
