import { mayEditDetails } from "@lobbycall/domain/crew/details";
import type { Member } from "@lobbycall/domain/schemas/member";
import type { Tour } from "@lobbycall/domain/schemas/tour";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/account/useMe";
import { useFormat } from "../../hooks/app/useFormat";
import { CallAndMessage } from "../contacts/PhoneButtons";
import { PickerField } from "../ui/Field";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";

type Props = { tour: Tour; member: Member };

export function MemberDetails({ tour, member }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useFormat().person(member);
  const { userId, phone, ticketName } = member;
  const mayEdit = mayEditDetails({ userId: useMe().user.id, role: tour.role }, userId);
  if (!phone && !mayEdit) return null;
  return (
    <>
      <CallAndMessage name={name} phone={phone} />
      <Group>
        {!!phone && <PickerField label={t("contacts.phone.label")} value={phone} />}
        {!!ticketName && <PickerField label={t("contacts.member.ticketName")} value={ticketName} />}
        {mayEdit && (
          <ListRow
            icon="create-outline"
            title={t("contacts.member.edit")}
            onPress={() => navigation.navigate("MemberEditor", { tourId: tour.id, userId })}
          />
        )}
      </Group>
    </>
  );
}
