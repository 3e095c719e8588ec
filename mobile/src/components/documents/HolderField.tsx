import { compareText } from "@lobbycall/domain/day/order";
import type { Member } from "@lobbycall/domain/schemas/member";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "./ChoiceField";
import { useFormat } from "../../hooks/app/useFormat";

type Props = { members: Member[]; userId: string | null; onChoose: (userId: string | null) => void };

export function HolderField({ members, userId, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const people = members
    .map((member) => ({
      id: member.userId,
      title: format.person(member),
      sub: t(`common.roles.${member.role}`),
    }))
    .sort((a, b) => compareText(a.title.toLowerCase(), b.title.toLowerCase()));
  return (
    <ChoiceField
      label={t("documents.form.holder")}
      placeholder={format.person(null)}
      choices={[{ id: null, title: t("documents.form.noHolder") }, ...people]}
      chosenId={userId}
      onChoose={onChoose}
    />
  );
}
