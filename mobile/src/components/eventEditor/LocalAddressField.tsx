import { countryAt, droppedByName, typeLocalAddress } from "@lobbycall/domain/editor/placeActions";
import { driverLanguages } from "@lobbycall/domain/handoff/driverLanguage";
import { type End, END_FIELDS } from "@lobbycall/domain/handoff/place";
import { LIMITS } from "@lobbycall/domain/limits";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { FormTextField } from "../form/FormTextField";
import { Button } from "../ui/Button";

type Props = { form: EventFormState; end: End; label: string };

/** Where every driver reads English, one address is enough. */
export function needsLocalAddress(form: EventFormState, end: End): boolean {
  const { values, opened } = form;
  const field = END_FIELDS[end].localAddress;
  const isUsed = (values[field] ?? opened[field]) !== null || values.places[end].own.includes(field);
  return isUsed || driverLanguages(countryAt(end, values, form)).some(({ tag }) => tag !== "en");
}

export function LocalAddressField({ form, end, label }: Props): ReactElement {
  const { t } = useTranslation();
  const field = END_FIELDS[end].localAddress;
  const dropped = droppedByName(form.values, end) ? null : form.values.places[end].dropped[field];
  const type = (text: string) => form.act(typeLocalAddress(end, text));
  return (
    <FormTextField
      multiline
      form={form}
      name={field}
      max={LIMITS.address}
      label={label}
      placeholder={t("editor.where.localExample")}
      hint={dropped && t("editor.where.localDropped")}
      autoCorrect={false}
      onChangeText={type}
    >
      {!!dropped && (
        <Button
          kind="outline"
          color="primary"
          size="small"
          label={t("editor.where.keepLocal")}
          onPress={() => type(dropped)}
        />
      )}
    </FormTextField>
  );
}
