import { onOpened, requestPermission, show } from "./systemNotices";
import type { Notifier } from "../../mobile/src/types/notifier";

/** Raises a notification from the changes feed, for as long as the app runs. No push service is involved. */
export const notifier: Notifier = {
  requestPermission,
  register: (feed) => feed((notice) => void show(notice)),
  onMessage: onOpened,
};
