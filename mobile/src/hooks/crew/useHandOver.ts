import { LIMITS } from "@lobbycall/domain/limits";
import { Refusal } from "@lobbycall/domain/refusal";
import type { Member } from "@lobbycall/domain/schemas/member";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCrewChanges } from "./useCrewChanges";
import { useFormat } from "../app/useFormat";
import { useConfirm } from "../ui/useFeedback";
import { useTask } from "../ui/useTask";

/** Asks, then makes a member the owner. The tour limit that can refuse this is theirs, so the error names them. */
export function useHandOver(tourId: string, onDone: () => void) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const { setRole } = useCrewChanges(tourId);
  const [whoIsAtLimit, setWhoIsAtLimit] = useState<string | null>(null);

  const task = useTask(async (heir: Member) => {
    const name = format.person(heir);
    setWhoIsAtLimit(null);
    const question = {
      title: t("crew.handOver.question", { name }),
      text: t("crew.handOver.text"),
      confirm: t("crew.handOver.short"),
    };
    if (!(await confirm(question))) return;
    await setRole(heir, "owner").then(onDone, (error: unknown) => {
      if (error instanceof Refusal && error.code === "tour_limit") setWhoIsAtLimit(name);
      throw error;
    });
  });

  const atLimit = whoIsAtLimit && t("crew.handOver.atLimit", { name: whoIsAtLimit, limit: LIMITS.freeTours });
  return { ...task, error: atLimit ?? task.error };
}
