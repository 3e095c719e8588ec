import { zodResolver } from "@hookform/resolvers/zod";
import { type TourFields, tourFieldsInput } from "@lobbycall/domain/inputs/tour";
import { LIMITS } from "@lobbycall/domain/limits";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type EditorForm, useEditorForm } from "../../hooks/form/useEditorForm";
import { FormTextField } from "../form/FormTextField";
import { ZoneField } from "../form/ZoneField";
import { Group } from "../ui/Group";

type TourForm = EditorForm<TourFields, TourFields>;

export function useTourForm(initial: TourFields): TourForm {
  return useEditorForm<TourFields, TourFields>(initial, zodResolver(tourFieldsInput));
}

type Props = { form: TourForm; date: string; isNew?: boolean };

export function TourFieldsGroup({ form, date, isNew }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Group>
      <FormTextField
        form={form}
        name="name"
        max={LIMITS.name}
        label={t("fields.name")}
        placeholder={t("editor.tour.nameExample")}
        autoFocus={isNew}
        autoCapitalize="words"
      />
      <ZoneField
        label={t("editor.tour.zone")}
        zone={form.values.defaultTimezone}
        local={`${date}T12:00`}
        hint={isNew ? t("editor.tour.zoneHint") : null}
        onPick={(defaultTimezone) => form.change({ defaultTimezone })}
      />
    </Group>
  );
}
