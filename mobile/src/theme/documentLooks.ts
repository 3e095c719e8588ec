import type { TourDocument } from "@lobbycall/domain/schemas/document";

import type { Tone } from ".";
import type { IconName } from "../components/ui/Icon";

const DOCUMENT_LOOKS = {
  ticket: { icon: "ticket", tone: "primary" },
  voucher: { icon: "bed", tone: "violet" },
  other: { icon: "document-text", tone: "neutral" },
  image: { icon: "image", tone: "pink" },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

export function lookOf({ kind, mimeType }: Pick<TourDocument, "kind" | "mimeType">) {
  return DOCUMENT_LOOKS[kind === "other" && mimeType.startsWith("image/") ? "image" : kind];
}
