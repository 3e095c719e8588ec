import type { Takeover } from "@lobbycall/domain/parties/takeover";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PersonChoice } from "./PersonChoice";
import { TicketsToReissue } from "./TicketsToReissue";
import { useTakeover } from "../../hooks/parties/useTakeover";
import { useGoBack } from "../../hooks/ui/useGoBack";
import { useQuickTask } from "../../hooks/ui/useTask";
import { joined } from "../../utils/eventText";
import { partyNames } from "../../utils/partyText";
import { DateField } from "../calendar/DateField";
import { Button } from "../ui/Button";
import { Disc } from "../ui/Disc";
import { PickerField } from "../ui/Field";
import { Group } from "../ui/Group";
import { NavHeader } from "../ui/Header";
import { ListRow } from "../ui/ListRow";
import { Note } from "../ui/Note";
import { Screen } from "../ui/Screen";
import { SectionTitle } from "../ui/SectionTitle";

type Props = { copy: TourCopy; way: Takeover["way"]; userId: string };

/** First the other person, then the day and what it comes to. */
export const TakeoverForm = memo(function TakeoverForm({ copy, way, userId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { plan, setOtherId, ...takeover } = useTakeover(copy, way, userId);
  const save = useQuickTask(() => takeover.save().then(goBack));
  const header = (
    <NavHeader title={t(`parties.takeover.${way}.heading`, { name: takeover.name })} leave="cancel" />
  );

  if (!plan) {
    return (
      <Screen key="who" header={header}>
        {way === "replace" && (
          <Group>
            <ListRow
              leading={<Disc icon="person-add" />}
              title={t("parties.takeover.invite")}
              onPress={() => navigation.navigate("Invite", { tourId: copy.tour.id })}
            />
            <ListRow
              leading={<Disc icon="person-remove-outline" tone="neutral" />}
              title={t("parties.takeover.nobody")}
              sub={t("parties.takeover.nobodyHint")}
              onPress={() => setOtherId(null)}
            />
          </Group>
        )}
        <SectionTitle title={t(`parties.takeover.${way}.person`)} />
        <Group>
          {takeover.candidates.map((member) => (
            <PersonChoice
              key={member.userId}
              role="radio"
              member={member}
              parties={copy.parties}
              checked={false}
              onChoose={setOtherId}
            />
          ))}
        </Group>
      </Screen>
    );
  }

  const names = partyNames(plan.parties);
  const footer = (
    <>
      <Note tone="danger" text={save.error} />
      <Button kind="primary" size="large" label={t(`parties.takeover.${way}.submit`)} onPress={save.run} />
    </>
  );
  return (
    <Screen key="what" header={header} footer={footer}>
      <Group>
        <PickerField
          label={t(`parties.takeover.${way}.person`)}
          value={takeover.otherName}
          onPress={() => setOtherId(undefined)}
        />
        <DateField
          label={t("parties.takeover.from")}
          hint={t(takeover.date ? "parties.takeover.fromLater" : "parties.takeover.fromNow")}
          date={takeover.date ?? takeover.today}
          onPick={takeover.setDate}
        />
      </Group>
      <Note
        tone="primary"
        icon="people"
        text={joined([takeover.outcome, names && t("parties.takeover.parties", { names })], "\n")}
      />
      <TicketsToReissue
        title={t(`parties.takeover.${takeover.hasOther ? way : "unreplaced"}.tickets`)}
        holder={takeover.ticketHolder}
        tickets={plan.tickets}
        events={copy.events}
      />
    </Screen>
  );
});
