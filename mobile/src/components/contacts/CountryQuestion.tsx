import { searchCountries } from "@lobbycall/domain/places/countries";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { useLoaded } from "../../hooks/form/useLoaded";
import { countryName } from "../../utils/cityText";
import { Matches } from "../form/Matches";
import { SearchSheet } from "../form/SearchSheet";
import { Text } from "../ui/Text";

const MOST_SUGGESTED = 3;
const MOST_FOUND = 20;

const loadNumberingPlans = () => import("@lobbycall/domain/phones/withCountry");

type Props = {
  typed: string;
  /** With the digits that `typed` can still lack. */
  latestTyped: () => string;
  likely: string[];
  onAnswer: (phone: string) => void;
};

/** The countries that a number may be from, each with the number as it would then be dialled. */
export function CountryQuestion({ typed, latestTyped, likely, onAnswer }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { loaded: plans, failed } = useLoaded(loadNumberingPlans);
  const [isSearching, setIsSearching] = useState(false);
  if (!plans) return failed ? <Text font="sub">{t("contacts.phone.typeCode")}</Text> : null;

  const optionOf = ({ countryCode, phone }: { countryCode: string; phone: string }) => ({
    countryCode,
    value: phone,
    title: countryName(countryCode, locale),
    sub: phone,
  });
  const suggested = plans.suggestCountries(typed, likely).map(optionOf);
  const find = (text: string) => {
    if (!text) return suggested;
    const codes = searchCountries(text, MOST_FOUND).map(({ code }) => code);
    return plans.readInCountries(typed, codes).map(optionOf);
  };
  const answerWith = (countryCode: string) => {
    const reading = plans
      .suggestCountries(latestTyped(), likely)
      .find((one) => one.countryCode === countryCode);
    if (reading) onAnswer(reading.phone);
  };

  return (
    <>
      <Matches
        matches={[
          ...suggested.slice(0, MOST_SUGGESTED).map((option) => ({
            ...option,
            icon: "call-outline" as const,
            onPress: () => answerWith(option.countryCode),
          })),
          {
            title: t(suggested.length > 0 ? "contacts.phone.otherCountry" : "contacts.phone.chooseCountry"),
            sub: null,
            icon: "globe-outline",
            onPress: () => setIsSearching(true),
          },
        ]}
      />
      {isSearching && (
        <SearchSheet
          title={t("fields.countryCode")}
          searchLabel={t("editor.leg.searchCountry")}
          noMatch={t("contacts.phone.noCountry")}
          chosen=""
          find={find}
          onPick={onAnswer}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}
