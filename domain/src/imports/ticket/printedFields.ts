import { labelledValues } from "./labelledValues";
import { airportCodeIn } from "../../places/airportCode";
import type { Extracted } from "../../schemas/document";
import { findHotel } from "../confirmation/hotel";
import { findJourneys } from "../confirmation/journeys";
import { toPieces } from "../confirmation/pieces";
import { findStays } from "../confirmation/stays";
import type { Entry } from "../itinerary/entry";
import { datesOf } from "../itinerary/fields";
import { findFlightNumber, findFlightRoute } from "../language/flights";
import type { WrittenPlace } from "../language/routes";
import { hasWords } from "../language/text";
import { findTimes } from "../language/times";
import { type Line, textOf } from "../layout/lines";
import { toRows } from "../layout/rows";
import { toStatements } from "../layout/statements";

const LABELS = {
  person:
    "(?:name of )?(?:lead )?(?:passenger|guest|travell?er)(?: name)?|name|dear|(?:탑승객|승객|탑승자|투숙객|투숙자|예약자) ?(?:성명|이름|명)?|성명|이름",
  firstName: "(?:first|given) name",
  lastName: "(?:last|family) name|surname",
  reference:
    "(?:\\w+ )?(?:booking|reservation|confirmation) ?(?:reference|ref|code|number|no|id)|confirmation|record locator|pnr|(?:예약|확인) ?번호",
  seat: "seat(?: no| number)?|좌석(?: ?번호)?",
  flight: "flight(?: no| number)?|편명|항공편",
  from: "from|origin|출발지?",
  to: "to|destination|도착지?",
  departure: "dep(?:arts?|arture)?(?: time)?|출발(?: ?시[간각])?",
};
const STAY_WORDS = /check[ -]?out|\bnights?\b|체크아웃|\d박/i;

type Printed = { fields: Extracted; hasUnsureDates: boolean };

const hasUnsureDate = ({ doubts }: Entry) => doubts.some(({ field }) => field === "date");
const firstMatch = (values: string[], pattern: RegExp) =>
  values.map((value) => pattern.exec(value)?.[0]).find(Boolean);
const isName = (text: string) =>
  hasWords(text) && !/[\d:@]|receipt|itinerary|information|details|정보/i.test(text);

function personOf(lines: Line[]): string | undefined {
  const [whole, first, last] = [LABELS.person, LABELS.firstName, LABELS.lastName].map((labels) =>
    labelledValues(lines, labels).find(isName),
  );
  return first && last ? `${first} ${last}` : whole;
}

function journeyFields(pages: Line[][], around: string, wanted?: string | null): Printed {
  const [lines, rows] = [pages.flat(), toRows(toStatements(pages), around)];
  const values = (labels: string) => labelledValues(lines, labels);
  const journeys = findJourneys(toPieces(lines, around));
  const journey = journeys.find(({ flightNumber }) => flightNumber === wanted) ?? journeys[0];
  const sources = rows.filter(({ isAside }) => !isAside).map(({ source }) => source.replaceAll("  ", "\t"));
  const route = sources.map(findFlightRoute).find(Boolean);
  const nameOf = (place?: WrittenPlace | null) => airportCodeIn(place?.name ?? null) ?? place?.name;
  const [date] = rows.flatMap(datesOf);
  const timeTexts = [
    ...values(LABELS.departure),
    ...(/boarding (?!pass)|탑승 ?시/i.test(sources.join(" ")) ? [] : sources),
  ];
  const fields = {
    flightNumber:
      journey?.flightNumber ?? values(LABELS.flight).map(findFlightNumber).find(Boolean)?.flightNumber,
    from: nameOf(journey?.place) ?? route?.from ?? values(LABELS.from).find(isName),
    to: nameOf(journey?.destination) ?? route?.to ?? values(LABELS.to).find(isName),
    date: journey?.date ?? date?.date,
    time: journey?.start?.time ?? timeTexts.flatMap((text) => findTimes(text))[0]?.from.time,
    seat: firstMatch(values(LABELS.seat), /^\d{1,3} ?[A-L]?\b/),
  };
  return { fields, hasUnsureDates: journey ? hasUnsureDate(journey) : Boolean(date?.doubt) };
}

function stayFields(lines: Line[], around: string): Printed {
  const [stay] = findStays(lines, around, false);
  const { name, address } = stay?.place ?? findHotel(lines);
  return {
    fields: { hotel: name, address, checkIn: stay?.date, checkOut: stay?.endDate },
    hasUnsureDates: stay !== undefined && hasUnsureDate(stay),
  };
}

/** What the print of a ticket or voucher says. Of several flights, the `wanted` one is taken, or else the first. */
export function printedFields(pages: Line[][], around: string, wanted?: string | null): Printed {
  const lines = pages.flat();
  const journey = journeyFields(pages, around, wanted);
  const isStay = !journey.fields.flightNumber && lines.some((line) => STAY_WORDS.test(textOf(line)));
  const { fields, hasUnsureDates } = isStay ? stayFields(lines, around) : journey;
  const bookingReference = firstMatch(
    labelledValues(lines, LABELS.reference),
    /^[A-Z\d][A-Z\d.-]{3,24}[A-Z\d]\b/,
  );
  return { fields: { ...fields, passenger: personOf(lines), bookingReference }, hasUnsureDates };
}
