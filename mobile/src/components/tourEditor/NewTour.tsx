import type { TourFields } from "@lobbycall/domain/inputs/tour";
import { findZone } from "@lobbycall/domain/time/zones";
import { getCalendars } from "expo-localization";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { TourFieldsGroup, useTourForm } from "./TourFieldsGroup";
import { useActions } from "../../hooks/app/useActions";
import { usePremiumCall } from "../../hooks/plans/usePremium";
import { useToday } from "../../hooks/today/useToday";
import { FormScreen } from "../form/FormScreen";

type Props = { onCreated: (tourId: string) => void };

export function NewTour({ onCreated }: Props): ReactElement {
  const { t } = useTranslation();
  const actions = useActions();
  const withSlot = usePremiumCall();
  const today = useToday();
  const form = useTourForm({
    name: "",
    defaultTimezone: findZone(getCalendars()[0].timeZone ?? "") ?? "UTC",
  });
  // Every try has the same id, so one whose answer was lost makes no second tour.
  const [id] = useState(actions.newId);
  const create = async (fields: TourFields) =>
    onCreated(await withSlot(actions.createTour({ ...fields, id })));
  return (
    <FormScreen
      heading={t("editor.tour.new")}
      submitLabel={t("editor.tour.create")}
      form={form}
      staysAfterSubmit
      onSubmit={create}
    >
      <TourFieldsGroup isNew form={form} date={today} />
    </FormScreen>
  );
}
