import { planTakeover, type Takeover } from "@lobbycall/domain/parties/takeover";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCrewByName } from "./useCrewByName";
import type { Revision } from "../../sync/revisions";
import { joined } from "../../utils/eventText";
import { useActions } from "../app/useActions";
import { useFormat } from "../app/useFormat";
import { useNow } from "../app/useNow";
import { useUndoToast } from "../changes/useUndoToast";
import { useFormerName } from "../crew/useFormerName";
import { useToday } from "../today/useToday";
import { usePrepared } from "../ui/usePrepared";

/** `userId` is the one to be replaced, or the one who is to get another's schedule. */
export function useTakeover(copy: TourCopy, way: Takeover["way"], userId: string) {
  const { tour, members } = copy;
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useActions();
  const sayWithUndo = useUndoToast();
  const now = useNow();
  const today = useToday(tour.id);
  const [pickedDate, setDate] = useState(today);
  /** Null for no replacement. */
  const [pickedId, setOtherId] = useState<string | null>();

  const member = members.find((one) => one.userId === userId);
  const name = useFormerName(tour.id, member ? null : userId) ?? format.person(member);
  const candidates = useCrewByName(members).filter((one) => one !== member);
  const other = candidates.find((one) => one.userId === pickedId);
  const otherId = pickedId && other?.userId;
  const otherName = other ? format.person(other) : t("parties.takeover.nobody");
  const date = pickedDate > today ? pickedDate : null;

  const plan = useMemo(() => {
    if (otherId === undefined) return null;
    const people =
      way === "same" && otherId ? { fromId: otherId, toId: userId } : { fromId: userId, toId: otherId };
    return planTakeover(copy, { way, date, ...people }, { now, today });
  }, [copy, way, userId, otherId, date, now, today]);
  // While the outcome is being read, since there may be hundreds of events.
  const prepare = useCallback((one: Revision) => actions.prepareSave(tour.id, one), [actions, tour.id]);
  usePrepared(plan && plan.revisions, prepare);

  const concerned = { name: way === "replace" && other ? otherName : name };
  const changes = [
    !!plan?.gained && t("parties.takeover.gains", { ...concerned, count: plan.gained }),
    !!plan?.lost && t("parties.takeover.loses", { ...concerned, count: plan.lost }),
  ];
  const outcome = joined(changes, " ") || t("parties.takeover.unchanged", concerned);

  return {
    name,
    otherName,
    hasOther: other !== undefined,
    ticketHolder: way === "replace" ? name : otherName,
    candidates,
    setOtherId,
    date,
    today,
    setDate,
    plan,
    outcome,
    save: async () => plan && sayWithUndo(outcome, await actions.save(tour.id, plan.revisions)),
  };
}
