import { inNameOrder } from "@lobbycall/domain/parties/roster";
import type { Party } from "@lobbycall/domain/schemas/party";
import type { ReactNode } from "react";

import { toggled } from "../../utils/toggled";
import { Pill } from "../ui/Pill";

type Props = { parties: Party[]; chosen: string[]; onChange: (partyIds: string[]) => void };

/** Renders its pills side by side into a row. */
export function PartyPills({ parties, chosen, onChange }: Props): ReactNode {
  return inNameOrder(parties).map(({ id, name }) => (
    <Pill
      key={id}
      role="checkbox"
      icon={chosen.includes(id) ? "checkmark" : "people"}
      label={name}
      selected={chosen.includes(id)}
      onPress={() => onChange(toggled(chosen, id))}
    />
  ));
}
