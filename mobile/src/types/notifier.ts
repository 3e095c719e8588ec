/** What a tap on a notification opens: the event, or without one the tour's feed. */
export type NoticeTarget = { tourId: string; eventId: string | null };

/** One save by someone else, in the user's language. */
export type Notice = { id: string; title: string; body: string; target: NoticeTarget };

type Unsubscribe = () => void;

export interface Notifier {
  /** Resolves to whether notifications may be shown. */
  requestPermission(): Promise<boolean>;
  /**
   * Starts notifying this device. `feed` tells of each save as the app learns of it, on screen or in the
   * background, where the app stays awake until the promise that the listener returns has settled.
   */
  register(feed: (listener: (notice: Notice) => unknown) => Unsubscribe): Unsubscribe;
  /** Hears of each notification that the user opens. */
  onMessage(listener: (target: NoticeTarget) => void): Unsubscribe;
}
