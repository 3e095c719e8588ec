import { compareText } from "@lobbycall/domain/day/order";
import { changePeople, type PeopleChange, reviseEach } from "@lobbycall/domain/editor/manyEvents";
import { partiesByDay } from "@lobbycall/domain/parties/handovers";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { SaveSheet, type SelectionProps } from "./SaveSheet";
import { useFormat } from "../../hooks/app/useFormat";
import { useNow } from "../../hooks/app/useNow";
import { toggled } from "../../utils/toggled";
import { PartyPills } from "../parties/PartyPills";
import { Avatar } from "../ui/Avatar";
import { ChoiceRow } from "../ui/ChoiceRow";
import { Disc } from "../ui/Disc";
import { Group } from "../ui/Group";
import { Row } from "../ui/Layout";
import { Segmented } from "../ui/Segmented";

const WAYS = ["putOn", "takeOff", "only"] as const;

export function PeopleSheet(selection: SelectionProps): ReactElement {
  const { copy, events } = selection;
  const { t } = useTranslation();
  const format = useFormat();
  const [change, setChange] = useState<Required<PeopleChange>>({ way: "putOn", userIds: [], partyIds: [] });
  const now = useNow();
  const partiesOn = useMemo(() => partiesByDay(copy, now), [copy, now]);
  const revisions = useMemo(
    () => reviseEach(events, (event) => changePeople(event, change, copy.members, partiesOn(event.date))),
    [events, change, copy, partiesOn],
  );
  const crew = copy.members
    .filter(({ role }) => role !== "promoter")
    .map((member) => ({ id: member.userId, name: format.person(member) }))
    .sort((a, b) => compareText(a.name, b.name));
  return (
    <SaveSheet
      {...selection}
      tall
      title={t("selection.people.title")}
      saveLabel={t("selection.people.save", { count: revisions.length })}
      revisions={revisions}
      controls={
        <Segmented
          label={t("selection.people.way")}
          options={WAYS.map((value) => ({ value, label: t(`selection.people.${value}`) }))}
          value={change.way}
          onChange={(way) => setChange({ ...change, way })}
        />
      }
    >
      {copy.parties.length > 0 && (
        <Row wrap gap={6}>
          <PartyPills
            parties={copy.parties}
            chosen={change.partyIds}
            onChange={(partyIds) => setChange({ ...change, partyIds })}
          />
        </Row>
      )}
      <Group>
        {change.way === "only" && (
          <ChoiceRow
            role="checkbox"
            title={t("common.everyone")}
            leading={<Disc icon="people" />}
            checked={change.userIds.length + change.partyIds.length === 0}
            onPress={() => setChange({ ...change, userIds: [], partyIds: [] })}
          />
        )}
        {crew.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            title={name}
            leading={<Avatar name={name} />}
            checked={change.userIds.includes(id)}
            onPress={() => setChange({ ...change, userIds: toggled(change.userIds, id) })}
          />
        ))}
      </Group>
    </SaveSheet>
  );
}
