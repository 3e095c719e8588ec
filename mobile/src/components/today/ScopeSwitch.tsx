import { may } from "@lobbycall/domain/access/permissions";
import { inNameOrder } from "@lobbycall/domain/parties/roster";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { TourDay } from "../../hooks/today/useTourDay";
import { ChoiceRow } from "../ui/ChoiceRow";
import { Group } from "../ui/Group";
import { Segmented } from "../ui/Segmented";
import { Sheet } from "../ui/Sheet";

export function ScopeSwitch({ itinerary, day, party, scope, setScope }: TourDay): ReactElement | null {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const { tour, parties, listed } = itinerary;
  const namesParty = listed.get(day.date)?.some(({ partyIds }) => partyIds.length > 0);
  const offersParty = party || (may(tour.role, "seeEverything") && namesParty);
  if (!day.hasOthers && !offersParty) return null;

  const options = [
    { value: "mine", label: t("today.mine") },
    ...(offersParty ? [{ value: "party", label: party?.name ?? t("parties.day.choose") }] : []),
    { value: "everyone", label: t("common.everyone") },
  ];
  function choose(value: string) {
    setChoosing(value === "party");
    if (value !== "party") setScope(value);
  }
  return (
    <>
      <Segmented
        compact
        label={t("today.scope")}
        options={options}
        value={party ? "party" : scope}
        onChange={choose}
      />
      {isChoosing && (
        <Sheet title={t("parties.day.title")} onClose={() => setChoosing(false)}>
          <Group>
            {inNameOrder(parties).map(({ id, name }) => (
              <ChoiceRow
                key={id}
                role="radio"
                title={name}
                checked={id === party?.id}
                onPress={() => choose(id)}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}
