import type { PartyFields } from "@lobbycall/domain/inputs/party";
import { LIMITS } from "@lobbycall/domain/limits";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { PersonChoice } from "./PersonChoice";
import { useCrewByName } from "../../hooks/parties/useCrewByName";
import { usePartyForm } from "../../hooks/parties/usePartyForm";
import { toggled } from "../../utils/toggled";
import { FormScreen } from "../form/FormScreen";
import { FormTextField } from "../form/FormTextField";
import { ChoiceRow } from "../ui/ChoiceRow";
import { Group } from "../ui/Group";
import { SectionTitle } from "../ui/SectionTitle";

type Props = { copy: TourCopy; opened: PartyFields; partyId?: string };

export function PartyForm({ copy, opened, partyId }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, setUserIds, ...party } = usePartyForm(copy, opened, partyId);
  const crew = useCrewByName(copy.members);
  const toggle = useCallback((userId: string) => setUserIds((ids) => toggled(ids, userId)), [setUserIds]);
  return (
    <FormScreen
      heading={t(partyId ? "parties.editor.edit" : "parties.add")}
      submitLabel={t("common.save")}
      summary={party.followingCount > 0 ? t("parties.editor.follows", { count: party.followingCount }) : null}
      form={form}
      onSubmit={party.save}
      removal={partyId ? { label: t("parties.editor.delete"), run: () => party.remove(partyId) } : undefined}
    >
      <Group>
        <FormTextField
          form={form}
          name="name"
          max={LIMITS.name}
          autoFocus={!partyId}
          label={t("fields.partyName")}
          placeholder={t("parties.editor.nameExample")}
          hint={party.isNameTaken ? t("parties.editor.nameTaken") : null}
        />
        {party.sameSetCount > 0 && (
          <ChoiceRow
            role="checkbox"
            title={t("parties.editor.useOn", { count: party.sameSetCount })}
            checked={party.namesSet}
            onPress={() => party.setNamesSet(!party.namesSet)}
          />
        )}
      </Group>
      <SectionTitle title={t("parties.editor.people")} aside={t("parties.people", { count: party.size })} />
      <Group>
        {crew.map((member) => (
          <PersonChoice
            key={member.userId}
            role="checkbox"
            member={member}
            parties={copy.parties}
            checked={party.userIds.includes(member.userId)}
            onChoose={toggle}
          />
        ))}
      </Group>
    </FormScreen>
  );
}
