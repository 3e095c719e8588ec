import { LIMITS } from "@lobbycall/domain/limits";
import type { Loss } from "@lobbycall/domain/rollback/losses";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Losses } from "./useLosses";
import { Unreachable } from "../../../api/unreachable";
import { revisionsMending } from "../../sync/sendingAgain";
import { useAppStore } from "../app/useAppStore";
import { useToast } from "../ui/useFeedback";
import { useTask } from "../ui/useTask";

/** Sends the chosen losses as one batch. What does not fit in one stays listed for the next. */
export function useSendAgain({ rollback, toSend, isTourGone }: Losses, onSent: () => void) {
  const { t } = useTranslation();
  const { actions, getState } = useAppStore();
  const toast = useToast();
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const isChosen = ({ id, mayBeNewer }: Loss) => choices[id] ?? !mayBeNewer;
  const chosen = toSend.filter(isChosen).slice(0, LIMITS.editsPerBatch);

  const task = useTask(async () => {
    const { id, name, defaultTimezone } = rollback.tour;
    if (isTourGone) await actions.createTour({ id, name, defaultTimezone });
    const copy = getState().copies[id];
    if (!copy) throw new Unreachable();
    await actions.save(id, revisionsMending(chosen, rollback, copy));
    onSent();
    toast(t("rollback.sent"));
  });

  const toggle = (loss: Loss) => setChoices({ ...choices, [loss.id]: !isChosen(loss) });
  return { ...task, count: chosen.length, isChosen, toggle };
}
