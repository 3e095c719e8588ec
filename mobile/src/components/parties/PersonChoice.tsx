import type { Member } from "@lobbycall/domain/schemas/member";
import type { Party } from "@lobbycall/domain/schemas/party";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { joined } from "../../utils/eventText";
import { partyNames } from "../../utils/partyText";
import { Avatar } from "../ui/Avatar";
import { ChoiceRow } from "../ui/ChoiceRow";

type Props = {
  member: Member;
  parties: Party[];
  role: "radio" | "checkbox";
  checked: boolean;
  onChoose: (userId: string) => void;
};

/** Someone of the crew, with their job and parties, to tell namesakes apart. */
export const PersonChoice = memo(function PersonChoice({
  member,
  parties,
  onChoose,
  ...choice
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = useFormat().person(member);
  const theirs = parties.filter(({ userIds }) => userIds.includes(member.userId));
  const sub = joined([member.status === "invited" && t("crew.invited"), member.job, partyNames(theirs)]);
  return (
    <ChoiceRow
      {...choice}
      title={name}
      sub={sub || undefined}
      leading={<Avatar name={name} />}
      onPress={() => onChoose(member.userId)}
    />
  );
});
