import { onOpened, requestPermission, show } from "./systemNotices";
import type { Notifier } from "../../mobile/src/types/notifier";

/** Raises a notification from the changes feed, whenever the app catches up. No push service is involved. */
export const notifier: Notifier = {
  requestPermission,
  register: (feed) => feed(show),
  onMessage: onOpened,
};
