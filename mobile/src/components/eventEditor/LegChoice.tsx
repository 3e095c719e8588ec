import { inLegOrder, isWithinLeg, type PlannedLeg } from "@lobbycall/domain/editor/plan";
import { moveToLeg } from "@lobbycall/domain/editor/zoneActions";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { Button } from "../ui/Button";
import { ChoiceRow } from "../ui/ChoiceRow";
import { PickerField } from "../ui/Field";
import { Group } from "../ui/Group";
import { Note } from "../ui/Note";
import { Sheet } from "../ui/Sheet";

type Props = { form: EventFormState };

export function LegField({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const label = t("fields.legId");
  const datesOf = (leg: PlannedLeg) => format.range(leg.startDate, leg.endDate);
  return (
    <>
      <PickerField
        label={label}
        value={form.leg ? `${form.leg.city} · ${datesOf(form.leg)}` : null}
        error={form.leg ? null : t("errors.unknown_leg")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Group role="radiogroup" aria-label={label}>
            {inLegOrder(form.tour.legs).map((leg) => (
              <ChoiceRow
                key={leg.id}
                role="radio"
                title={leg.city}
                sub={datesOf(leg)}
                checked={leg === form.leg}
                onPress={() => {
                  form.act(moveToLeg(leg));
                  setIsOpen(false);
                }}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}

/** An event outside its leg is allowed, but is more often a slip. */
export function OutsideLegWarning({
  form,
  onAddLeg,
}: Props & { onAddLeg?: (date: string) => void }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { leg } = form;
  const { date } = form.values;
  if (!leg || isWithinLeg(date, leg)) return null;
  const fitting = inLegOrder(form.tour.legs).find((other) => isWithinLeg(date, other));
  const remedy = fitting
    ? { label: t("editor.outside.move", { city: fitting.city }), onPress: () => form.act(moveToLeg(fitting)) }
    : onAddLeg && { label: t("editor.outside.add"), onPress: () => onAddLeg(date) };
  const dates = format.range(leg.startDate, leg.endDate, date);
  return (
    <Note tone="changed" text={t("editor.outside.warning", { day: format.day(date), city: leg.city, dates })}>
      {remedy && form.mayEdit("legId") && <Button kind="outline" size="small" {...remedy} />}
    </Note>
  );
}
