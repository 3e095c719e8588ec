import { contactsUsed } from "@lobbycall/domain/editor/contactsUsed";
import { LIMITS } from "@lobbycall/domain/limits";
import { itemsStartingWith } from "@lobbycall/domain/places/searchKey";
import { memo, type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { deviceCountry } from "../../device/locale";
import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { PhoneField } from "../contacts/PhoneField";
import { FormTextField } from "../form/FormTextField";
import { Matches } from "../form/Matches";
import { Group } from "../ui/Group";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";

const MOST_SUGGESTIONS = 4;

type Props = { form: EventFormState };

/** Folded to one row until the event has a contact. */
export const ContactSection = memo(function ContactSection({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState((form.values.contactName ?? form.values.contactPhone) !== null);
  if (isOpen) return <ContactFields form={form} />;
  return (
    <Group>
      <ListRow
        icon="call-outline"
        title={t("contacts.event.add")}
        sub={t("contacts.event.addHint")}
        mark={<Icon name="chevron-down" size={18} color="muted" />}
        onPress={() => setIsOpen(true)}
      />
    </Group>
  );
});

function ContactFields({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const { events, legs } = form.tour;
  const { contactName, contactPhone, date, type } = form.values;
  const used = useMemo(() => contactsUsed({ date, type }, events), [date, type, events]);
  // Another's name typed over this one is offered too, or it would be saved with this one's number.
  const isSettled =
    contactPhone !== null && (contactName === null || contactName === form.opened.contactName);
  const matches = (isSettled ? [] : itemsStartingWith(used, contactName ?? "", MOST_SUGGESTIONS))
    .filter((contact) => contact.contactName !== contactName || contact.contactPhone !== contactPhone)
    .map((contact) => ({
      title: contact.contactName ?? contact.contactPhone ?? "",
      sub: contact.contactName && contact.contactPhone,
      icon: "time-outline" as const,
      onPress: () => form.change(contact),
    }));
  const remove = (contactName ?? contactPhone) !== null && (
    <IconButton
      icon="close-circle"
      color="muted"
      label={t("contacts.event.remove")}
      onPress={() => form.change({ contactName: null, contactPhone: null })}
    />
  );
  return (
    <Group>
      <FormTextField
        form={form}
        name="contactName"
        max={LIMITS.name}
        label={t("contacts.event.name")}
        placeholder={t("contacts.event.nameExample")}
        autoCapitalize="words"
        autoCorrect={false}
        accessory={remove}
        onChangeText={(text) => form.change({ contactName: text || null })}
      >
        {matches.length > 0 && <Matches matches={matches} />}
      </FormTextField>
      <PhoneField
        form={form}
        name="contactPhone"
        label={t("fields.contactPhone")}
        countries={[form.leg?.countryCode, deviceCountry(), ...legs.map((leg) => leg.countryCode)]}
      />
    </Group>
  );
}
