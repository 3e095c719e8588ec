import { blankLeg } from "@lobbycall/domain/editor/plan";
import type { LegFields } from "@lobbycall/domain/inputs/leg";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { LegForm } from "./LegForm";
import { useActions } from "../../hooks/app/useActions";
import { useFormat } from "../../hooks/app/useFormat";
import { useUndoToast } from "../../hooks/changes/useUndoToast";
import { useReason } from "../../hooks/offers/useReason";
import { useSaveWithOffers } from "../../hooks/offers/useSaveWithOffers";

type Props = { copy: TourCopy; opened: LegFields; legId?: string; today: string };

function NewLegs({ copy: { tour }, opened, today }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useActions();
  const [added, setAdded] = useState<LegFields | null>(null);
  const add = (after: LegFields) =>
    actions.save(tour.id, [{ kind: "leg", id: actions.newId(), before: null, after }]);
  return (
    <LegForm
      key={added?.sortIndex}
      heading={t("editor.leg.new")}
      submitLabel={t("common.save")}
      initial={added ? blankLeg([added], { date: today, timezone: tour.defaultTimezone }) : opened}
      today={today}
      summary={
        added &&
        t("editor.leg.added", { city: added.city, dates: format.range(added.startDate, added.endDate) })
      }
      onSubmit={add}
      another={{ label: t("editor.leg.saveAndNext"), onSubmit: (leg) => add(leg).then(() => setAdded(leg)) }}
    />
  );
}

export function LegEditor(props: Props): ReactElement {
  const { copy, opened, legId: id, today } = props;
  const { t } = useTranslation();
  const actions = useActions();
  const saving = useSaveWithOffers(useReason());
  const sayDone = useUndoToast();
  if (!id) return <NewLegs {...props} />;

  const count = copy.events.filter((event) => event.legId === id).length;
  const question = {
    title: t("editor.leg.deleteTitle"),
    text: t("editor.leg.deleteText", { city: opened.city, count }),
  };
  return (
    <>
      <LegForm
        heading={t("editor.leg.edit")}
        submitLabel={t("editor.saveChanges")}
        initial={opened}
        today={today}
        hasEvents={count > 0}
        onSubmit={(after) =>
          saving.save({ copy, events: [], leg: { kind: "leg", id, before: opened, after } })
        }
        removal={{
          label: t("editor.leg.delete"),
          question: count > 0 ? question : undefined,
          run: async () =>
            sayDone(
              t("offers.done.legDeleted"),
              await actions.save(copy.tour.id, [{ kind: "leg", id, delete: true }]),
            ),
        }}
      />
      {saving.sheet}
    </>
  );
}
