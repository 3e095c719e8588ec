/** What a tap on a notification opens: the event, or without one the tour's feed. */
export type NoticeTarget = { tourId: string; eventId: string | null };

/** One save by someone else, in the user's language. */
export type Notice = { id: string; title: string; body: string; target: NoticeTarget };

type Unsubscribe = () => void;

export interface Notifier {
  /** Resolves to whether notifications may be shown. */
  requestPermission(): Promise<boolean>;
  /** Starts notifying this device. `feed` tells of each save as the running app learns of it. */
  register(feed: (listener: (notice: Notice) => void) => Unsubscribe): Unsubscribe;
  /** Hears of each notification that the user opens. */
  onMessage(listener: (target: NoticeTarget) => void): Unsubscribe;
}
