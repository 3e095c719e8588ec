import { type ComponentProps, type ReactElement, type ReactNode, useState } from "react";

import { ChoiceRow } from "../ui/ChoiceRow";
import { PickerField } from "../ui/Field";
import { Group } from "../ui/Group";
import { Sheet } from "../ui/Sheet";

export type Choice = { id: string | null; title: string; sub?: string; leading?: ReactNode };

type Props = Pick<
  ComponentProps<typeof PickerField>,
  "label" | "placeholder" | "error" | "hint" | "unconfirmed" | "children"
> & {
  choices: Choice[];
  /** Undefined while nothing is chosen. */
  chosenId: string | null | undefined;
  /** Under the sheet's title. */
  sub?: string;
  onChoose: (id: string | null) => void;
};

export function ChoiceField({ choices, chosenId, sub, onChoose, ...field }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const value = choices.find(({ id }) => id === chosenId)?.title ?? null;

  function choose(id: string | null): void {
    setIsOpen(false);
    onChoose(id);
  }

  return (
    <>
      <PickerField {...field} value={value} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={field.label} sub={sub} onClose={() => setIsOpen(false)}>
        <Group role="radiogroup" aria-label={field.label}>
          {choices.map(({ id, ...row }) => (
            <ChoiceRow
              key={id ?? "none"}
              role="radio"
              checked={id === chosenId}
              onPress={() => choose(id)}
              {...row}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
