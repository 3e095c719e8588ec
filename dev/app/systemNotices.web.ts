import type { Notice, NoticeTarget } from "../../mobile/src/types/notifier";

const listeners = new Set<(target: NoticeTarget) => void>();

export async function requestPermission(): Promise<boolean> {
  return "Notification" in window && (await Notification.requestPermission()) === "granted";
}

export function show({ id, title, body, target }: Notice): void {
  if (Notification.permission !== "granted") return;
  new Notification(title, { body, tag: id }).addEventListener("click", () => {
    window.focus();
    for (const listener of listeners) listener(target);
  });
}

export function onOpened(listener: (target: NoticeTarget) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
