import type { LegFields } from "@lobbycall/domain/inputs/leg";
import { LIMITS } from "@lobbycall/domain/limits";
import { searchCountries } from "@lobbycall/domain/places/countries";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { useLegForm } from "../../hooks/legEditor/useLegForm";
import { cityName, cityRegion, countryName } from "../../utils/cityText";
import { errorText } from "../../utils/errorText";
import { RangeCalendar } from "../calendar/RangeCalendar";
import { type FormFrame, FormScreen } from "../form/FormScreen";
import { FormTextField } from "../form/FormTextField";
import { Matches } from "../form/Matches";
import { SearchSheet } from "../form/SearchSheet";
import { ZoneField } from "../form/ZoneField";
import { PickerField } from "../ui/Field";
import { Group } from "../ui/Group";

const MOST_COUNTRIES = 8;

type Props = FormFrame<LegFields> & { initial: LegFields; today?: string; hasEvents?: boolean };

export function LegForm({ initial, today, hasEvents, children, ...frame }: Props): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { form, submit, cities, typeCity, pickCity, pickCountry, pickZone } = useLegForm(initial);
  const { problems } = form;
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const { city, countryCode, timezone, startDate, endDate } = form.values;
  const dateProblem = problems.startDate ?? problems.endDate;

  const matches = cities.map((match) => ({
    title: cityName(match, city),
    sub: cityRegion(match, locale),
    icon: "location-outline" as const,
    onPress: () => pickCity(match),
  }));
  const findCountries = (text: string) =>
    searchCountries(text || countryCode, text ? MOST_COUNTRIES : Number(countryCode !== "")).map(
      (country) => ({ value: country.code, title: country[locale] }),
    );

  return (
    <FormScreen {...frame} form={{ ...form, ...submit }}>
      <Group>
        <FormTextField
          form={form}
          name="city"
          max={LIMITS.place}
          label={t("fields.city")}
          placeholder={t("editor.leg.cityExample")}
          autoFocus={initial.city === ""}
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={typeCity}
        >
          {matches.length > 0 && <Matches matches={matches} />}
        </FormTextField>
        <PickerField
          label={t("fields.countryCode")}
          value={countryName(countryCode, locale)}
          placeholder={t("editor.leg.followsCity")}
          error={problems.countryCode && t("errors.unknown_country")}
          onPress={() => setIsChoosingCountry(true)}
        />
        <ZoneField
          label={t("fields.timezone")}
          zone={timezone}
          local={`${startDate}T12:00`}
          hint={hasEvents && timezone !== initial.timezone ? t("editor.leg.eventsMayFollow") : null}
          onPick={pickZone}
        />
      </Group>
      <RangeCalendar
        startDate={startDate}
        endDate={endDate}
        today={today}
        error={dateProblem && errorText(t, dateProblem)}
        onChange={form.change}
      />
      {children}
      {isChoosingCountry && (
        <SearchSheet
          title={t("fields.countryCode")}
          searchLabel={t("editor.leg.searchCountry")}
          noMatch={t("editor.leg.noCountry")}
          chosen={countryCode}
          find={findCountries}
          onPick={pickCountry}
          onClose={() => setIsChoosingCountry(false)}
        />
      )}
    </FormScreen>
  );
}
