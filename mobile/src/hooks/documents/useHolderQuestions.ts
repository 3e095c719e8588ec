import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import { placesAround, suggestHolder, unreachedHolder } from "@lobbycall/domain/documents/holders";
import type { DocumentDetails } from "@lobbycall/domain/inputs/document";
import type { TourDocument } from "@lobbycall/domain/schemas/document";
import { useTranslation } from "react-i18next";

import { useFormat } from "../app/useFormat";
import { useConfirm } from "../ui/useFeedback";

/** What is asked before a document would go to the wrong person, or to nobody. */
export function useHolderQuestions(itinerary: Itinerary) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const { members } = itinerary;
  const nameOf = (id: string) => format.person(members.find(({ userId }) => userId === id));
  const cancel = t("documents.holder.goBack");

  async function confirmUnreached(all: DocumentDetails[]): Promise<boolean> {
    const holders = new Set(all.flatMap((details) => unreachedHolder(itinerary, details) ?? []));
    if (holders.size === 0) return true;
    return confirm({
      title: t("documents.holder.unreachedTitle", { names: [...holders].map(format.person).join(", ") }),
      text: t("documents.holder.unreached"),
      confirm: t("documents.holder.goOn"),
      cancel,
    });
  }

  return {
    confirmUnreached,

    async confirmOpen(fileNames: string[]): Promise<boolean> {
      const count = fileNames.length;
      if (count === 0) return true;
      return confirm({
        title: t("documents.holder.openTitle", { count }),
        text: t("documents.holder.openText", { count, names: fileNames.join(", ") }),
        confirm: t("documents.holder.leaveOpen"),
        cancel,
      });
    },

    /** Whose a document is to be once it has this file. Null if it is not to be replaced after all. */
    async askWhoseReplacement(
      document: TourDocument,
      fileName: string,
    ): Promise<Pick<TourDocument, "forUserId"> | null> {
      const { forUserId } = document;
      const namedId = suggestHolder(fileName, members, placesAround(itinerary, document));
      if (!forUserId || !namedId || namedId === forUserId) return { forUserId };
      let isHandedOver = true;
      const names = { name: nameOf(namedId), holder: nameOf(forUserId) };
      const isMeant = await confirm({
        title: t("documents.holder.namedTitle", names),
        text: t("documents.holder.namedText", names),
        option: {
          label: t("documents.holder.handOver", names),
          onChange: (isTicked) => (isHandedOver = isTicked),
        },
        confirm: t("documents.holder.replace"),
      });
      if (!isMeant) return null;
      if (!isHandedOver) return { forUserId };
      return (await confirmUnreached([{ ...document, forUserId: namedId }])) ? { forUserId: namedId } : null;
    },
  };
}
