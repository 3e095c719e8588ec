import { type Platform as Target, queriedSchemes } from "@lobbycall/domain/handoff/apps";
import type { HandoffDevice } from "@lobbycall/domain/handoff/offers";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { Platform } from "react-native";

import { isWebPage } from "../../device/build";
import { onForegroundChange } from "../../device/foreground";
import { isInstalled, ownAppId } from "../../device/links";

const platform = Platform.OS as Target;

async function findInstalled(): Promise<string[]> {
  const schemes = queriedSchemes(platform);
  const answers = await Promise.all(schemes.map(isInstalled));
  return schemes.filter((_, index) => answers[index]);
}

/** Looks again whenever the app returns to the screen, since a maps or taxi app may have been installed meanwhile. */
function useFoundSchemes(): string[] {
  const { data = [], refetch } = useQuery({
    queryKey: ["installed apps"],
    queryFn: findInstalled,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  useEffect(() => onForegroundChange(() => void refetch({ cancelRefetch: false })), [refetch]);
  return data;
}

/** A web page cannot tell which apps are installed, so it offers only https links. */
const useInstalledSchemes = isWebPage ? () => [] : useFoundSchemes;

/** This device, with the apps that it has. */
export function useDevice(): HandoffDevice {
  return { platform, appId: ownAppId(), installedSchemes: useInstalledSchemes() };
}
