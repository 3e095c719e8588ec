import { labelledValues } from "./labelledValues";
import { airportCodeIn } from "../../places/airportCode";
import type { Extracted } from "../../schemas/document";
import { readJourney } from "../itinerary/bookings";
import { datesOf } from "../itinerary/fields";
import { joinParagraphs } from "../itinerary/paragraphs";
import { findDates } from "../language/calendar";
import { findFlightNumber, findFlightRoute, type Place } from "../language/routes";
import { hasWords, tidy } from "../language/text";
import { findTimes } from "../language/times";
import { isAddress, splitPlace, townOfAddress } from "../language/towns";
import { HOTEL_WORDS } from "../language/vocabulary";
import { type Line, textOf } from "../layout/lines";
import { type Row, toRows } from "../layout/rows";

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
  hotel: "(?:hotel|property|accommodation)(?: name)?|(?:호텔|숙소) ?명?",
  address: "(?:hotel|property) address|address|주소",
  checkIn: "check[ -]?in(?: date)?|arrival(?: date)?|체크인|입실",
  checkOut: "check[ -]?out(?: date)?|departure(?: date)?|체크아웃|퇴실",
};
const STAY_WORDS = /check[ -]?out|\bnights?\b|체크아웃|\d박/i;

type Printed = { fields: Extracted; hasUnsureDates: boolean };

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

function journeyFields(lines: Line[], rows: Row[]): Printed {
  const values = (labels: string) => labelledValues(lines, labels);
  const row = rows.find((other) => readJourney(other)?.destination);
  const journey = row && readJourney(row);
  const sources = rows.filter(({ isAside }) => !isAside).map(({ source }) => source.replaceAll("  ", "\t"));
  const route = sources.map(findFlightRoute).find(Boolean);
  const nameOf = (place?: Place | null) => airportCodeIn(place?.name ?? null) ?? place?.name;
  const [date] = [...(row ? datesOf(row) : []), ...rows.flatMap(datesOf)];
  const timeTexts = [
    ...values(LABELS.departure),
    ...(/boarding (?!pass)|탑승 ?시/i.test(sources.join(" ")) ? [] : sources),
  ];
  const fields = {
    flightNumber:
      journey?.flightNumber ?? values(LABELS.flight).map(findFlightNumber).find(Boolean)?.flightNumber,
    from: nameOf(journey?.place) ?? route?.from ?? values(LABELS.from).find(isName),
    to: nameOf(journey?.destination) ?? route?.to ?? values(LABELS.to).find(isName),
    date: date?.date,
    time: journey?.start?.time ?? timeTexts.flatMap((text) => findTimes(text))[0]?.from.time,
    seat: firstMatch(values(LABELS.seat), /^\d{1,3} ?[A-L]?\b/),
  };
  return { fields, hasUnsureDates: date?.unsure ?? false };
}

/** A voucher may give the guest's address too, so the hotel's is the one printed under its name. */
function hotelOf(lines: Line[]): Extracted {
  const cells = lines.flatMap((line) => line.cells.map(({ text }) => text));
  const labelled = labelledValues(lines, `(?:${LABELS.hotel})(?=\\s*(?::|$))`).find(hasWords);
  const isHotelName = (text: string) =>
    HOTEL_WORDS.test(text) && !/voucher|confirm|booking|reserv|[:@_]|\.$|바우처|예약/i.test(text);
  const street = cells.findIndex((text) => isAddress(text) && !/address|주소/i.test(text));
  const [above = "", below = ""] = street < 0 ? [] : [cells[street - 1], cells[street + 1]];
  const printed =
    cells[street] && [cells[street], ...(townOfAddress(`, ${below}`) ? [below] : [])].join(", ");
  const { name, address } = splitPlace(printed ?? "");
  return {
    hotel:
      labelled ??
      name ??
      (isName(above) && !/address|주소/i.test(above) ? tidy(above) : cells.find(isHotelName)),
    address: address ?? labelledValues(lines, LABELS.address)[0],
  };
}

function stayFields(lines: Line[], around: string): Printed {
  const [arrivals, departures] = [
    labelledValues(lines, LABELS.checkIn),
    labelledValues(lines, LABELS.checkOut),
  ];
  const dates = findDates([...arrivals, ...departures], around);
  const [[checkIn], [checkOut]] = [
    dates.slice(0, arrivals.length).flat(),
    dates.slice(arrivals.length).flat(),
  ];
  return {
    fields: { ...hotelOf(lines), checkIn: checkIn?.date, checkOut: checkOut?.date },
    hasUnsureDates: Boolean(checkIn?.unsure || checkOut?.unsure),
  };
}

/** What the print of a ticket or voucher says. Of several flights, the first is taken. */
export function printedFields(pages: Line[][], around: string): Printed {
  const lines = pages.flat();
  const journey = journeyFields(lines, joinParagraphs(toRows(pages, around)));
  const isStay = !journey.fields.flightNumber && lines.some((line) => STAY_WORDS.test(textOf(line)));
  const { fields, hasUnsureDates } = isStay ? stayFields(lines, around) : journey;
  const bookingReference = firstMatch(
    labelledValues(lines, LABELS.reference),
    /^[A-Z\d][A-Z\d.-]{3,24}[A-Z\d]\b/,
  );
  return { fields: { ...fields, passenger: personOf(lines), bookingReference }, hasUnsureDates };
}
