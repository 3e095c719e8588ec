import type { Filed } from "@lobbycall/domain/documents/shelf";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { TFunction } from "i18next";

import type { Format } from "../../utils/format";
import { timeWithZone } from "../../utils/timeWithZone";

export const dotted = (...parts: (string | null | false | undefined)[]) => parts.filter(Boolean).join(" · ");

function startText({ startLocal, timezone }: TourEvent): string | null {
  return startLocal && timeWithZone(startLocal, timezone);
}

export const whenText = (format: Format, event: TourEvent) =>
  dotted(format.day(event.date), startText(event));

export function typeText(t: TFunction, mimeType: string): string {
  return mimeType.startsWith("image/") ? t("documents.image") : "PDF";
}

/** "Yours · 14:30 KST", or with neither holder nor event "Image · 1.8 MB". */
export function summaryOf(t: TFunction, format: Format, { document, event, holder, isForMe }: Filed): string {
  const whose = isForMe ? t("documents.yours") : format.person(holder);
  const what =
    document.kind === "other" ? typeText(t, document.mimeType) : t(`documents.kinds.${document.kind}`);
  return dotted(
    document.forUserId ? whose : what,
    (event && startText(event)) ?? format.bytes(document.sizeBytes),
  );
}
