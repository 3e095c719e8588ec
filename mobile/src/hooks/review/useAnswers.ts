import { isWithinLeg } from "@lobbycall/domain/editor/plan";
import { isSameDoubt } from "@lobbycall/domain/imports/doubts";
import { inNameOrder } from "@lobbycall/domain/parties/roster";
import { type Check, leadingDoubt } from "@lobbycall/domain/review/checks";
import {
  correct,
  inOtherHalf,
  plannedLeg,
  withConfirmed,
  withEach,
  withNameMeaning,
  withOldAddress,
  withoutAbsentee,
  withoutItem,
  withReverts,
} from "@lobbycall/domain/review/corrections";
import {
  otherOrder,
  withCity,
  withDates,
  withLeg,
  withLegCovering,
  yearsLater,
} from "@lobbycall/domain/review/days";
import type { Doubt } from "@lobbycall/domain/schemas/doubt";
import { eventTypeSchema } from "@lobbycall/domain/schemas/event";
import { useTranslation } from "react-i18next";

import { type Correction, idsOf, type OpenReview } from "./useReview";
import { useActions } from "../app/useActions";
import { useFormat } from "../app/useFormat";

type Answer = { label: string; run: () => void };

/** The ways to settle a check for all its events at once, the likeliest first. */
export function useAnswers(
  { change, open, comparison, checks }: OpenReview,
  check: Check,
): [Answer, ...Answer[]] {
  const { t } = useTranslation();
  const format = useFormat();
  const { newId } = useActions();
  const { about } = check;
  const [ids, [verdict]] = [idsOf(about), about];
  const { date, type } = verdict.after;
  const answer = (label: string, correction: Correction): Answer => ({
    label,
    run: () => change(correction, label),
  });
  const right = (correction: Correction) => answer(t("imports.review.check.right"), correction);
  const edit = {
    label: t("imports.review.edit", { name: verdict.after.title }),
    run: () => open({ kind: "event", verdict }),
  };

  function otherValues({ field, reason }: Doubt): Answer[] {
    const instead = (value: string, correction: Correction) =>
      answer(t("imports.review.check.instead", { value }), correction);
    const redate = { label: t("imports.review.changeDate"), run: () => open({ kind: "date", date }) };
    if (reason === "no_year")
      return [-1, 1].map((years) =>
        instead(yearsLater(date, years).slice(0, 4), (draft) =>
          withDates(draft, ids, (old) => yearsLater(old, years)),
        ),
      );
    if (reason === "day_or_month")
      return [instead(format.fullDate(otherOrder(date)), (draft) => withDates(draft, ids, otherOrder))];
    if (reason === "am_or_pm") {
      const { startLocal } = inOtherHalf(verdict.row);
      return [instead(startLocal?.slice(11) ?? "", (draft) => withEach(draft, ids, inOtherHalf)), edit];
    }
    if (field === "date") return [redate];
    if (field === "city")
      return [{ label: t("imports.review.changeCity"), run: () => open({ kind: "city", about }) }, edit];
    if (field !== "type") return [edit];
    return eventTypeSchema.options
      .filter((other) => other !== type)
      .map((other) =>
        instead(t(`common.types.${other}`), (draft) =>
          withEach(draft, ids, (row) => correct(row, { ...row, type: other })),
        ),
      );
  }

  switch (check.kind) {
    case "doubt": {
      const isMeant = (doubt: Doubt) => isSameDoubt(leadingDoubt(doubt), check.doubt);
      return [right((draft) => withConfirmed(draft, ids, isMeant)), ...otherValues(check.doubt)];
    }
    case "leg": {
      const { leg } = check;
      const choose = { label: t("imports.review.check.chooseCity"), run: () => open({ kind: "leg", leg }) };
      return check.blocks ? [choose] : [right((draft) => withLeg(draft, leg, plannedLeg(leg))), choose];
    }
    case "outside": {
      const { leg } = check;
      const others = comparison.legs
        .map(({ after }) => after)
        .filter((other) => other.city && isWithinLeg(date, other));
      return [
        answer(t("imports.review.check.extend", { city: leg.city }), (draft) =>
          withLegCovering(draft, leg.id, date),
        ),
        ...others.map((other) =>
          answer(t("imports.review.check.moveTo", { city: other.city }), (draft) =>
            withCity(draft, ids, leg.timezone, { ...other, id: newId() }),
          ),
        ),
        { label: t("imports.review.changeDate"), run: () => open({ kind: "date", date }) },
      ];
    }
    case "name": {
      const { name } = check;
      const makeParty: Correction = (draft) => {
        const id = newId();
        return { ...withNameMeaning(draft, name, id), newParties: [...draft.newParties, { id, name }] };
      };
      return [
        answer(t("imports.review.check.newParty"), makeParty),
        ...inNameOrder(comparison.parties).map((party) =>
          answer(t("imports.review.check.means", { name: party.name }), (draft) =>
            withNameMeaning(draft, name, party.id),
          ),
        ),
        answer(t("imports.review.check.meansEveryone"), (draft) => withNameMeaning(draft, name, "everyone")),
        answer(t("imports.review.check.ignoreName"), (draft) => withNameMeaning(draft, name, null)),
      ];
    }
    case "absentee":
      return [
        answer(t("imports.review.check.ignoreName"), (draft) => withoutAbsentee(draft, check.name)),
        edit,
      ];
    case "revert": {
      const all = checks.flatMap((other) => (other.kind === "revert" ? other.about : []));
      const keepAll = answer(t("imports.review.check.keepAllTours", { count: all.length }), (draft) =>
        withReverts(draft, all, false),
      );
      return [
        answer(t("imports.review.check.keepTours"), (draft) => withReverts(draft, about, false)),
        answer(t("imports.review.check.takeFiles"), (draft) => withReverts(draft, about, true)),
        ...(all.length > about.length ? [keepAll] : []),
      ];
    }
    case "deleted":
      return [
        answer(t("imports.review.check.leaveOut"), (draft) => withoutItem(draft, ...ids)),
        answer(t("imports.review.check.addAgain"), (draft) =>
          withEach(draft, ids, (row) => ({ ...row, eventId: null })),
        ),
      ];
    case "oldAddress":
      return [
        answer(t("imports.review.check.clearAddress"), (draft) =>
          withOldAddress(draft, about, check.end, false),
        ),
        right((draft) => withOldAddress(draft, about, check.end, true)),
        edit,
      ];
    case "problem":
      return [edit];
  }
}
