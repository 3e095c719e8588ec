import type { Gist } from "@lobbycall/domain/changes/gist";

import type { Wording } from "./eventText";

/** "8 events 45 min later" */
export function gistText({ t, format }: Wording, { kind, count, shift }: Gist): string {
  return shift === null
    ? t(`changes.gist.${kind}`, { count })
    : t("changes.gist.shifted", { count, shift: format.shift(shift) });
}
