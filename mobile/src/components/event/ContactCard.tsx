import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CallAndMessage } from "../contacts/PhoneButtons";
import { Card } from "../ui/Card";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = { event: TourEvent };

export function ContactCard({
  event: { contactName: name, contactPhone: phone },
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!name && !phone) return null;
  return (
    <Card>
      <Column gap={10}>
        <Column>
          <Text font="caption">{t("fields.contactName")}</Text>
          <Text font="h3" selectable>
            {name ?? phone}
          </Text>
          {!!name && !!phone && (
            <Text font="body" selectable>
              {phone}
            </Text>
          )}
        </Column>
        <CallAndMessage name={name} phone={phone} />
      </Column>
    </Card>
  );
}
