import { zodResolver } from "@hookform/resolvers/zod";
import { may } from "@lobbycall/domain/access/permissions";
import { changedDetails, detailsOf } from "@lobbycall/domain/crew/details";
import { type MemberDetails, memberDetailsInput } from "@lobbycall/domain/inputs/member";
import { LIMITS } from "@lobbycall/domain/limits";
import type { Member } from "@lobbycall/domain/schemas/member";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { deviceCountry } from "../../device/locale";
import { useMe } from "../../hooks/account/useMe";
import { useFormat } from "../../hooks/app/useFormat";
import { useCrewChanges } from "../../hooks/crew/useCrewChanges";
import { useEditorForm } from "../../hooks/form/useEditorForm";
import { PhoneField } from "../contacts/PhoneField";
import { FormScreen } from "../form/FormScreen";
import { FormTextField } from "../form/FormTextField";
import { ScheduleActions } from "../parties/ScheduleActions";
import { Group } from "../ui/Group";

type Props = { copy: TourCopy; member: Member };

export function MemberForm({ copy, member }: Props): ReactElement {
  const { t } = useTranslation();
  const name = useFormat().person(member);
  // Others have the schedule's actions on their sheet, which one's own row skips.
  const isMe = useMe().user.id === member.userId;
  const { setDetails } = useCrewChanges(copy.tour.id);
  const [opened] = useState(detailsOf(member));
  const form = useEditorForm<MemberDetails, MemberDetails>(opened, zodResolver(memberDetailsInput));

  /** Only what was changed here is sent, since someone else may have set the rest meanwhile. */
  async function save(details: MemberDetails) {
    const changed = changedDetails(opened, details);
    if (changed) await setDetails(member, changed);
  }

  return (
    <FormScreen heading={name} submitLabel={t("common.save")} form={form} onSubmit={save}>
      <Group>
        <FormTextField
          form={form}
          name="job"
          max={LIMITS.name}
          label={t("contacts.member.job")}
          placeholder={t("contacts.member.jobExample")}
        />
        <PhoneField
          form={form}
          name="phone"
          label={t("contacts.phone.label")}
          hint={t(
            may(member.role, "plan") ? "contacts.member.plannersPhoneHint" : "contacts.member.phoneHint",
          )}
          countries={[deviceCountry(), ...copy.legs.map((leg) => leg.countryCode)]}
        />
        <FormTextField
          form={form}
          name="ticketName"
          max={LIMITS.name}
          label={t("contacts.member.ticketName")}
          placeholder={t("contacts.member.ticketNameExample")}
          hint={t("contacts.member.ticketNameHint")}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Group>
      {isMe && <ScheduleActions tour={copy.tour} member={member} />}
    </FormScreen>
  );
}
