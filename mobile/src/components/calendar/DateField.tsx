import { type ComponentProps, type ReactElement, useState } from "react";

import { DateSheet } from "./DateSheet";
import { useFormat } from "../../hooks/app/useFormat";
import { PickerField } from "../ui/Field";

type Props = Omit<ComponentProps<typeof PickerField>, "value" | "onPress"> & {
  date: string;
  /** No date is chosen yet, and `date` is only where the calendar opens. */
  isEmpty?: boolean;
  onPick: (date: string) => void;
};

export function DateField({ date, isEmpty, onPick, ...field }: Props): ReactElement {
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField {...field} value={isEmpty ? null : format.day(date)} onPress={() => setIsOpen(true)} />
      <DateSheet
        visible={isOpen}
        title={field.label}
        date={date}
        onPick={onPick}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
