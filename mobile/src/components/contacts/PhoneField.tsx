import { phoneInput } from "@lobbycall/domain/inputs/fields";
import { LIMITS } from "@lobbycall/domain/limits";
import { refusalOf } from "@lobbycall/domain/schemas/fields";
import { type ReactElement, useState } from "react";
import type { FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CountryQuestion } from "./CountryQuestion";
import type { EditorForm } from "../../hooks/form/useEditorForm";
import { FormTextField } from "../form/FormTextField";

type Props<Values extends FieldValues, Fields> = {
  form: EditorForm<Values, Fields>;
  name: Path<Values>;
  label: string;
  hint?: string;
  /** Where a number without a country may be from, the likeliest first. */
  countries: (string | undefined)[];
};

export function PhoneField<Values extends FieldValues, Fields>(props: Props<Values, Fields>): ReactElement {
  const { form, name, label, hint, countries } = props;
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const typed: string = form.values[name] ?? "";
  const { error } = phoneInput.safeParse(typed);
  const needsCountry = error !== undefined && refusalOf(error).code === "phone_needs_country";
  const change = (text: string) => form.change({ [name]: text || null } as Partial<Values>);
  return (
    <FormTextField
      form={form}
      name={name}
      max={LIMITS.phone}
      label={label}
      placeholder={t("editor.optional")}
      hint={needsCountry ? t("errors.phone_needs_country") : hint}
      inputMode="tel"
      onChangeText={change}
      onFocus={() => setIsTyping(true)}
      onBlur={() => setIsTyping(false)}
      // Half a number is not yet a wrong one.
      {...(isTyping && !form.isSubmitted && { error: null })}
    >
      {needsCountry && (
        <CountryQuestion
          typed={typed}
          latestTyped={() => form.getValues(name) ?? ""}
          likely={[...new Set(countries)].filter((code) => code !== undefined)}
          onAnswer={change}
        />
      )}
    </FormTextField>
  );
}
