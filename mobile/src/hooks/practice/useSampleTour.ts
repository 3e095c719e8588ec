import { useState } from "react";
import { useTranslation } from "react-i18next";

import { fromBase64 } from "../../../frames/base64";
import sampleTickets from "../../assets/generated/sampleTickets.json";
import { memoryFileStore } from "../../store/files/memoryFileStore";
import { nameFor } from "../../store/files/offlineFile";
import { sampleTour } from "../../store/sampleTour";
import { createSeededStore } from "../../store/seededStore";
import { useMe } from "../account/useMe";
import { useAppStore } from "../app/useAppStore";
import { useFormat } from "../app/useFormat";

/** A second store and its files, which hold only the sample tour and end with the practice. */
export function useSampleTour() {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const real = useAppStore();
  const me = useMe();
  const [sample] = useState(() => {
    const { base64, sha256 } = sampleTickets[locale];
    const bytes = fromBase64(base64);
    const words = t("practice.sample", { returnObjects: true });
    const { copy, ticket, now } = sampleTour(words, me.user, { sizeBytes: bytes.length, sha256 }, real.now());
    return {
      ticket,
      store: createSeededStore({
        me,
        copies: [copy],
        now: () => now,
        preferences: { locale, keepNextDaysSaved: false },
      }),
      fileStore: memoryFileStore({ [nameFor(me.user.id, ticket, now)]: bytes }),
    };
  });
  return sample;
}
