import { readFormerFlight } from "@lobbycall/domain/documents/rebooking";
import type { Filed } from "@lobbycall/domain/documents/shelf";
import { startDateOf } from "@lobbycall/domain/editor/retime";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { Role } from "@lobbycall/domain/schemas/member";
import type { TFunction } from "i18next";

import { joined, timeText } from "../../utils/eventText";
import type { Format } from "../../utils/format";

function startText({ startLocal, timezone }: TourEvent, shownUnder?: string): string | null {
  return startLocal && timeText(startLocal, timezone, shownUnder);
}

export const whenText = (format: Format, event: TourEvent) =>
  joined([format.day(startDateOf(event)), startText(event)]);

/** "BR177", or "KE11 on 5 Mar". */
export function formerFlightText(t: TFunction, format: Format, mark: string): string {
  const { flight, date } = readFormerFlight(mark);
  return date ? t("documents.rebooked.dated", { flight, day: format.monthDay(date) }) : flight;
}

export function typeText(t: TFunction, mimeType: string): string {
  return mimeType.startsWith("image/") ? t("documents.image") : "PDF";
}

/** "Yours · 14:30 KST", or with neither holder nor event "Image · 1.8 MB". */
export function summaryOf(
  t: TFunction,
  format: Format,
  { document, event, holder, isForMe }: Filed,
  role?: Role,
): string {
  const whose = isForMe ? t("documents.yours") : format.personFor(role, holder);
  const what =
    document.kind === "other" ? typeText(t, document.mimeType) : t(`documents.kinds.${document.kind}`);
  return joined([
    document.formerFlightNumber &&
      t("documents.rebooked.for", { flight: formerFlightText(t, format, document.formerFlightNumber) }),
    document.forUserId ? whose : what,
    (event && startText(event, document.date)) ?? format.bytes(document.sizeBytes),
  ]);
}
