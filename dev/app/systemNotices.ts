import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { Notice, NoticeTarget } from "../../mobile/src/types/notifier";

const CHANNEL = "changes";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function requestPermission(): Promise<boolean> {
  // Android shows its prompt only once a channel exists.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: "Lobbycall",
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function show({ id, title, body, target }: Notice): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: target },
    trigger: { channelId: CHANNEL },
  });
}

export function onOpened(listener: (target: NoticeTarget) => void): () => void {
  const open = (response: Notifications.NotificationResponse | null) => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data as NoticeTarget);
  };
  // The tap that launched the app came before anyone listened.
  open(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}
