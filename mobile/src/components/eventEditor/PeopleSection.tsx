import { compareText } from "@lobbycall/domain/day/order";
import { travellerGroups } from "@lobbycall/domain/editor/usedBefore";
import type { EventFields } from "@lobbycall/domain/inputs/event";
import { memo, type ReactElement, useMemo } from "react";

import { PeopleField } from "./PeopleField";
import { TravellersField } from "./TravellersField";
import { useFormat } from "../../hooks/app/useFormat";
import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { Group } from "../ui/Group";

const MOST_GROUPS = 4;

type Props = Pick<EventFormState, "tour" | "change"> &
  Pick<EventFields, "date" | "partyIds" | "connectedUserIds">;

/** Two rows over the one list of connected members: for crew it means "travels", for a promoter "may see". */
export const PeopleSection = memo(function PeopleSection(props: Props): ReactElement {
  const format = useFormat();
  const { tour, change, date, connectedUserIds } = props;
  const groups = useMemo(() => travellerGroups(tour).slice(0, MOST_GROUPS), [tour]);
  const members = [...tour.members].sort((a, b) => compareText(format.person(a), format.person(b)));
  const promoters = members.filter(({ role }) => role === "promoter");
  const isPromoter = (id: string) => promoters.some(({ userId }) => userId === id);
  const connected = connectedUserIds.filter(isPromoter);
  const travellers = connectedUserIds.filter((id) => !isPromoter(id));
  return (
    <Group>
      <TravellersField
        members={tour.members}
        parties={tour.parties ?? []}
        date={date}
        value={{ partyIds: props.partyIds, connectedUserIds: travellers }}
        groups={groups}
        onChange={({ partyIds, connectedUserIds: ids }) =>
          change({ partyIds, connectedUserIds: [...ids, ...connected] })
        }
      />
      <PeopleField
        kind="promoters"
        people={promoters}
        chosen={connected}
        onChange={(ids) => change({ connectedUserIds: [...travellers, ...ids] })}
      />
    </Group>
  );
});
