import type { InvitedRole, Role } from "@lobbycall/domain/schemas/member";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceRow } from "../ui/ChoiceRow";
import { Group } from "../ui/Group";

type Props = { roles: InvitedRole[]; value: Role; onChange: (role: InvitedRole) => unknown; busy?: boolean };

export function RoleChoice({ roles, value, onChange, busy }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Group role="radiogroup" aria-label={t("crew.role")}>
      {roles.map((role) => (
        <ChoiceRow
          key={role}
          role="radio"
          checked={role === value}
          disabled={busy}
          title={t(`common.roles.${role}`)}
          sub={t(`crew.roleRights.${role}`)}
          onPress={() => onChange(role)}
        />
      ))}
    </Group>
  );
}
