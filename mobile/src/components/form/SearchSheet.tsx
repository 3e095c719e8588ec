import { type ReactElement, useDeferredValue, useMemo, useState } from "react";

import { ChoiceRow } from "../ui/ChoiceRow";
import { TextField } from "../ui/Field";
import { Group } from "../ui/Group";
import { memoPressable } from "../ui/memoPressable";
import { Sheet } from "../ui/Sheet";

const OptionRow = memoPressable(ChoiceRow);

type Option = { value: string; title: string; sub?: string };

type Props = {
  title: string;
  searchLabel: string;
  noMatch: string;
  chosen: string;
  /** Null while what it searches is still loading. */
  find: (text: string) => Option[] | null;
  onPick: (value: string) => void;
  onClose: () => void;
};

export function SearchSheet({
  title,
  searchLabel,
  noMatch,
  chosen,
  find,
  onPick,
  onClose,
}: Props): ReactElement {
  const [text, setText] = useState("");
  const searched = useDeferredValue(text.trim());
  const options = useMemo(() => find(searched), [find, searched]);

  function pick(option?: Option) {
    if (!option) return;
    onPick(option.value);
    onClose();
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      <TextField
        alone
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        label={searchLabel}
        value={text}
        error={searched && options?.length === 0 ? noMatch : null}
        onChangeText={setText}
        onSubmitEditing={() => pick(find(text.trim())?.[0])}
      />
      {!!options?.length && (
        <Group role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <OptionRow
              key={option.value}
              role="radio"
              title={option.title}
              sub={option.sub}
              checked={option.value === chosen}
              onPress={() => pick(option)}
            />
          ))}
        </Group>
      )}
    </Sheet>
  );
}
