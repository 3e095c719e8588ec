import { NOBODY_ID } from "@lobbycall/domain/crew/nobody";
import { isSame } from "@lobbycall/domain/edits/merge";
import { partiesByDay } from "@lobbycall/domain/parties/handovers";
import {
  type Attendance,
  crewIdsOf,
  except,
  peopleIn,
  regroup,
  withParties,
} from "@lobbycall/domain/parties/roster";
import type { Member } from "@lobbycall/domain/schemas/member";
import type { Party } from "@lobbycall/domain/schemas/party";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { PeopleField } from "./PeopleField";
import { useAppStore } from "../../hooks/app/useAppStore";
import { useFormat } from "../../hooks/app/useFormat";
import { useCrewByName } from "../../hooks/parties/useCrewByName";
import { partiesText } from "../../utils/partyText";
import { PartyPills } from "../parties/PartyPills";

type Props = {
  members: Member[];
  parties: Party[];
  date: string;
  /** Without promoters. */
  value: Attendance;
  /** Sets of people that have no name, offered beside the parties. */
  groups?: string[][];
  onChange: (value: Attendance) => void;
};

/** Who travels: parties in one tap each, and people one by one. */
export function TravellersField({
  members,
  parties,
  date,
  value,
  groups = [],
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useAppStore();
  const navigation = useNavigation();
  const people = useCrewByName(members);
  const tourId = people[0]?.tourId;
  const roster = { members, parties };
  const crew = crewIdsOf(members);
  const crewIn = (partyId: string) => peopleIn([partyId], parties).filter((id) => crew.has(id));

  // Someone who joins a party between its being picked here and the save must not count as left out on purpose.
  const [pickedAtFirst] = useState(value.partyIds);
  const known = useRef(parties);
  const [isMakingParty, setIsMakingParty] = useState(false);
  const follow = useEffectEvent((before: Party[]) => {
    const made = parties.find(
      ({ id }) =>
        !before.some((party) => party.id === id) &&
        isSame(
          crewIn(id),
          value.connectedUserIds.filter((one) => crew.has(one)),
        ),
    );
    if (isMakingParty && made) return onChange({ ...value, partyIds: [made.id] });
    const picked = except(value.partyIds, pickedAtFirst).filter((id) =>
      parties.some((party) => party.id === id),
    );
    const [were, are] = [peopleIn(picked, before), peopleIn(picked, parties)];
    const moved = { coming: except(are, were), going: except(were, are) };
    if (!isSame(were, are)) onChange({ ...value, connectedUserIds: regroup(value, moved, roster) });
  });
  useEffect(() => {
    follow(known.current);
    known.current = parties;
  }, [parties]);

  function pickParties(partyIds: string[]) {
    const copy = tourId && store.getState().copies[tourId];
    const thatDay = copy ? partiesByDay({ ...copy, parties }, store.now())(date) : parties;
    const { connectedUserIds } = withParties(value, partyIds, { members, parties: thatDay });
    // A second tap on the only party takes back the first, to Everyone.
    onChange({
      partyIds,
      connectedUserIds: except(connectedUserIds, partyIds.length > 0 ? [] : [NOBODY_ID]),
    });
  }

  function pickPeople(ids: string[]) {
    const startsAfresh = ids.length === 0 || groups.includes(ids);
    const isStillOn = (id: string) => crewIn(id).length === 0 || crewIn(id).some((one) => ids.includes(one));
    onChange({ partyIds: startsAfresh ? [] : value.partyIds.filter(isStillOn), connectedUserIds: ids });
  }

  const chosen = value.connectedUserIds;
  const makeParty = tourId &&
    chosen.length > 1 &&
    value.partyIds.length === 0 && {
      label: t("parties.fromChosen"),
      onPress() {
        setIsMakingParty(true);
        navigation.navigate("PartyEditor", { tourId, people: chosen.join() });
      },
    };
  return (
    <PeopleField
      kind="travellers"
      people={people}
      chosen={chosen}
      groups={groups.filter((group) => !parties.some(({ id }) => isSame(crewIn(id), group)))}
      text={partiesText({ t, format }, { ...roster, tour: { role: "editor" } }, value)}
      pills={
        parties.length > 0 && <PartyPills parties={parties} chosen={value.partyIds} onChange={pickParties} />
      }
      action={makeParty || undefined}
      onChange={pickPeople}
    />
  );
}
