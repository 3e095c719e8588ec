import { type Platform as Target, queriedSchemes } from "@lobbycall/domain/handoff/apps";
import type { HandoffDevice } from "@lobbycall/domain/handoff/offers";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { Platform } from "react-native";

import { onForegroundChange } from "../../device/foreground";
import { isInstalled, ownAppId } from "../../device/links";

const platform = Platform.OS as Target;

async function findInstalled(): Promise<string[]> {
  const schemes = queriedSchemes(platform);
  const answers = await Promise.all(schemes.map(isInstalled));
  return schemes.filter((_, index) => answers[index]);
}

/** This device, with the apps that it has. It asks again on coming back, perhaps from installing one. */
export function useDevice(): HandoffDevice {
  const { data = [], refetch } = useQuery({
    queryKey: ["installed apps"],
    queryFn: findInstalled,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  useEffect(() => onForegroundChange(() => void refetch({ cancelRefetch: false })), [refetch]);
  return { platform, appId: ownAppId(), installedSchemes: data };
}
