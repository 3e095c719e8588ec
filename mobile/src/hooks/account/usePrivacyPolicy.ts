import { useServerInfo } from "./useServerInfo";
import { openLink } from "../../device/links";

/** Opens the operator's privacy policy. Null if the server names no web page as that. */
export function usePrivacyPolicy(): (() => Promise<boolean>) | null {
  const url = useServerInfo()?.privacyUrl;
  return url && /^https?:\/\//i.test(url) ? () => openLink(url) : null;
}
