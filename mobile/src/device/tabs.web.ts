import type { Tabs } from "./deviceTypes";

const NAME = "lobbycall";
const channel = new BroadcastChannel(NAME);

export const tabs: Tabs = {
  // A plain-http page has no locks. It cannot start offline either, so a cache that two tabs garble costs one fetch.
  exclusively: async (task) => (isSecureContext ? navigator.locks.request(NAME, task) : task()),
  announce: () => channel.postMessage(null),
  onAnnouncement(listener) {
    channel.addEventListener("message", listener);
    return () => channel.removeEventListener("message", listener);
  },
};
