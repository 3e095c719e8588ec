// The only reader of the countries' numbering plans, so that the app can load them on demand.
import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/min";

import { cleanPhone, readPhone } from "./phone";

/** `isInUse` is false for a number of the right length in a range that the plans do not know, which may be a new one. */
type Reading = { countryCode: string; phone: string; isInUse: boolean };

/** What a number means when it is dialled in each of these countries, written to dial from anywhere. */
export function readInCountries(typed: string, countryCodes: string[]): Reading[] {
  const { dialled, extension } = readPhone(cleanPhone(typed));
  const readings = new Map<string, Reading>();
  for (const from of countryCodes.filter((code) => isSupportedCountry(code))) {
    const number = parsePhoneNumberFromString(dialled, from);
    if (!number?.isPossible()) continue;
    const phone = number.formatInternational() + (extension ? ` ext. ${extension}` : "");
    if (!readings.has(phone))
      readings.set(phone, { countryCode: number.country ?? from, phone, isInUse: number.isValid() });
  }
  return [...readings.values()];
}

/** The readings worth offering unasked: in the likely countries, or in the one whose code it has without a plus. */
export function suggestCountries(typed: string, likely: string[]): Reading[] {
  const withPlus = parsePhoneNumberFromString(`+${cleanPhone(typed)}`);
  const named = withPlus?.isValid() && withPlus.country;
  return readInCountries(typed, named ? [...likely, named] : likely).filter(({ isInUse }) => isInUse);
}
