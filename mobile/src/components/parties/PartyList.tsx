import { may, mayNow } from "@lobbycall/domain/access/permissions";
import { isSame } from "@lobbycall/domain/edits/merge";
import { crewIdsOf, inNameOrder } from "@lobbycall/domain/parties/roster";
import { unnamedSets } from "@lobbycall/domain/parties/unnamedSets";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/account/useMe";
import { useFormat } from "../../hooks/app/useFormat";
import { peopleText } from "../../utils/partyText";
import { Disc } from "../ui/Disc";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";
import { SectionTitle } from "../ui/SectionTitle";
import { Tag } from "../ui/Tag";

/** A crew no larger than this that always travels together has no use for parties. */
const SMALL_CREW = 4;
const MOST_OFFERS = 3;

/** The tour's parties and, for planners, the offer to name the sets of people that its events already use. */
export function PartyList({ copy }: { copy: TourCopy }): ReactElement | null {
  const { tour, parties, events, members } = copy;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const userId = useMe().user.id;
  const mayPlan = mayNow(tour, "plan");
  const sets = useMemo(() => (mayPlan ? unnamedSets({ events, members }) : []), [mayPlan, events, members]);

  const crew = crewIdsOf(members);
  const shown = inNameOrder(parties).map((party) => ({
    ...party,
    userIds: party.userIds.filter((id) => crew.has(id)),
  }));
  const offers = sets
    .filter((set) => set.userIds.length > 1 && set.events.length > 1)
    .filter((set) => !shown.some((party) => isSame(party.userIds, set.userIds)))
    .slice(0, MOST_OFFERS);
  const isOfUse = shown.length + offers.length > 0 || (mayPlan && crew.size > SMALL_CREW);
  if (!isOfUse || !may(tour.role, "seeEverything")) return null;

  const namesOf = (ids: string[]) => peopleText({ t, format }, { members, userId }, ids);
  const edit = (which?: { partyId: string } | { people: string }) =>
    navigation.navigate("PartyEditor", { tourId: tour.id, ...which });
  return (
    <>
      <SectionTitle title={t("parties.title")} />
      <Group>
        {shown.map(({ id, name, userIds }) => (
          <ListRow
            key={id}
            testID="party-row"
            leading={<Disc icon="people" />}
            title={name}
            sub={namesOf(userIds) || t("parties.empty")}
            onPress={mayPlan ? () => edit({ partyId: id }) : undefined}
          />
        ))}
        {offers.map((set) => (
          <ListRow
            key={set.userIds.join()}
            leading={<Disc icon="people-outline" tone="neutral" />}
            title={namesOf(set.userIds)}
            sub={t("parties.unnamed", { count: set.events.length })}
            mark={<Tag label={t("parties.nameSet")} tone="primary" />}
            onPress={() => edit({ people: set.userIds.join() })}
          />
        ))}
        {mayPlan && (
          <ListRow
            leading={<Disc icon="add" tone="neutral" />}
            title={t("parties.add")}
            color="primary"
            sub={shown.length === 0 ? t("parties.addHint") : undefined}
            onPress={() => edit()}
          />
        )}
      </Group>
    </>
  );
}
