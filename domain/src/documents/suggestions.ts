import type { DocumentKind } from "../schemas/document";
import { type EventType, isJourney } from "../schemas/event";

export function suggestKind(fileName: string, eventType: EventType | null): DocumentKind {
  const name = fileName.normalize("NFC");
  if (/ticket|boarding|탑승권|항공권|승차권|티켓/i.test(name)) return "ticket";
  if (/voucher|바우처/i.test(name) || eventType === "hotel_checkin") return "voucher";
  if (eventType !== null && isJourney(eventType)) return "ticket";
  return /hotel|호텔|숙소/i.test(name) ? "voucher" : "other";
}
