import { getCountries, getExampleNumber } from "libphonenumber-js/min";
import examples from "libphonenumber-js/mobile/examples";
import { expect, test } from "vitest";

import { callLink, messageLink } from "./phone";
import { readInCountries, suggestCountries } from "./withCountry";
import { phoneInput } from "../inputs/fields";
import { refusalOf } from "../schemas/fields";

const dial = (typed) => callLink(phoneInput.parse(typed));

test.each([
  ["+82 10-1234-5678", "tel:+821012345678"],
  ["+82 010-1234-5678", "tel:+821012345678"],
  ["+8201012345678", "tel:+821012345678"],
  ["+4407700900123", "tel:+447700900123"],
  ["+226 01 23 45 67", "tel:+22601234567"],
  ["(+82) 10.1234.5678", "tel:+821012345678"],
  ["＋８２　１０－１２３４－５６７８", "tel:+821012345678"],
  ["\u202A+1 (213) 555\u20110142\u202C", "tel:+12135550142"],
  ["Tel: +44 (0)20 7946 0018", "tel:+442079460018"],
  ["0049 30/23125 010", "tel:+493023125010"],
  ["+39 06 1234 5678", "tel:+390612345678"],
  ["+1 213 555 0142 ext. 204", "tel:+12135550142,204"],
  ["+82 2-123-4567 (내선 12)", "tel:+8221234567,12"],
])("%s rings %s, also once it is saved again", (typed, link) => {
  const saved = phoneInput.parse(typed);
  expect([callLink(saved), phoneInput.parse(saved)]).toEqual([link, saved]);
});

test("a number keeps its writer's grouping, and a message goes to it without the extension", () => {
  expect(phoneInput.parse(" +82 10-1234-5678 ")).toBe("+82 10-1234-5678");
  expect(messageLink("+1 213 555 0142 x204")).toBe("sms:+12135550142");
});

test.each([
  ["010-1234-5678", "phone_needs_country"],
  ["(213) 555-0142", "phone_needs_country"],
  ["001 82 10 1234 5678", "phone_needs_country"],
  ["00700 1 213 555 0142", "phone_needs_country"],
  ["ask Mina", "invalid_phone"],
  ["+82 10", "invalid_phone"],
  ["+010 1234 5678", "invalid_phone"],
  ["+82 10-1234-5678 / 010-8765-4321", "invalid_phone"],
  ["+821012345678?body=hello", "invalid_phone"],
  ["*21*+821012345678#", "invalid_phone"],
  ["1 ".repeat(100_000) + "x", "too_long"],
])("number %# that would not ring is refused with its cause", (typed, code) => {
  expect(refusalOf(phoneInput.safeParse(typed).error).code).toBe(code);
});

test("in every country, a mobile number as it is written at home rings the same phone once its country is picked", () => {
  for (const country of getCountries()) {
    const example = getExampleNumber(country, examples);
    expect(dial(readInCountries(example.formatNational(), [country])[0].phone), country).toBe(
      `tel:${example.number}`,
    );
  }
});

test("in every country, a home zero left after the country code is not dialled", () => {
  for (const country of getCountries()) {
    const example = getExampleNumber(country, examples);
    const { countryCallingCode, nationalNumber, number } = example;
    if (example.formatNational().replace(/\D/g, "") === `0${nationalNumber}`)
      expect(dial(`+${countryCallingCode}0${nationalNumber}`), country).toBe(`tel:${number}`);
  }
});

test("the likely countries are offered only where the number can be theirs", () => {
  expect(suggestCountries("010-2345-6789 내선 3", ["US", "KR", "KR", "AQ"])).toMatchObject([
    { countryCode: "KR", phone: "+82 10 2345 6789 ext. 3" },
  ]);
  expect(suggestCountries("82 10 2345 6789", ["US"])).toMatchObject([
    { countryCode: "KR", phone: "+82 10 2345 6789" },
  ]);
  expect(suggestCountries("011 44 20 7946 0018", ["US"])).toMatchObject([
    { countryCode: "GB", phone: "+44 20 7946 0018" },
  ]);
  expect(readInCountries("010-2345-6789", ["FR"])).toEqual([]);
});
