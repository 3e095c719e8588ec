import * as z from "zod";

import { LIMITS } from "../limits";
import { doubtsWhere } from "./doubts";
import { dateInput } from "../inputs/fields";
import { searchKey } from "../places/searchKey";
import { eventTypeSchema } from "../schemas/event";
import { readFlightNumber } from "../schemas/flight";
import type { Draft } from "../schemas/import";
import { toLegsAndEvents } from "./itinerary/draft";
import { anItem, clockAt, type Entry } from "./itinerary/entry";
import { findDates } from "./language/calendar";
import { typeOf } from "./language/eventTypes";
import { townNamed } from "./language/findTown";
import { flightPlace } from "./language/flights";
import { groundPlace } from "./language/routes";
import { hasHangul } from "./language/text";
import { findTimes } from "./language/times";
import { doubted } from "./language/towns";
import { isDoubtful, type Line, textOf } from "./layout/lines";
import { isWorthListing, type Occasion, tourName } from "./readItinerary";

const text = z.string().nullable();
const time = z
  .string()
  .regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/)
  .nullable()
  .describe("Local time as HH:mm");

const date = z
  .string()
  .regex(/^[0-9]{4}-[0-9]{2}-[0-9]{2}$/)
  .refine((written) => dateInput.safeParse(written).success);

/** What an operator's language model is asked for. Zones and legs are worked out by us, not by it. */
export const modelAnswerSchema = z.object({
  name: text.describe("The tour's name"),
  events: z
    .array(
      z.object({
        line: z.int().describe("The number of the line that names the event"),
        type: eventTypeSchema,
        title: z.string(),
        date,
        start: time,
        end: time,
        city: text.describe("The city of that day, with its state or country if the file gives one"),
        place: text.describe("The venue or hotel, or where a journey starts"),
        address: text,
        destination: text,
        flightNumber: text,
      }),
    )
    .refine((events) => events.length <= LIMITS.eventsPerTour),
});
export type ModelAnswer = z.infer<typeof modelAnswerSchema>;

/**
 * The schema in the keywords that llama.cpp's grammars and OpenAI's strict mode both take. Hence one pattern a text,
 * [0-9] for a digit, and no bounds: what is left out here is checked when the answer is parsed.
 */
export function modelJsonSchema(): object {
  const { $schema: _, ...schema } = z.toJSONSchema(modelAnswerSchema, {
    override({ jsonSchema }) {
      delete jsonSchema.minimum;
      delete jsonSchema.maximum;
    },
  });
  return schema;
}

/**
 * Makes a draft of a model's answer, trusting it no further than the file bears it out: words that the file
 * does not hold are dropped, and a date or time that our own rules do not see there is marked unconfirmed.
 */
export function draftFromModel(
  answer: ModelAnswer,
  lines: Line[],
  { today, fileName, newId }: Occasion,
): Draft {
  const texts = lines.map(textOf);
  const wholeFile = searchKey(texts.join(" "));
  const quoted = (words: string | null) => (words && wholeFile.includes(searchKey(words)) ? words : null);
  const sureDates = new Set(
    findDates(texts, today).flatMap((found) => found.filter(({ doubt }) => !doubt).map((sure) => sure.date)),
  );

  const entries = answer.events.flatMap((event): Entry[] => {
    const [line, source = ""] = [lines[event.line - 1], texts[event.line - 1]];
    if (!line) return [];
    const sureTimes = findTimes(source)
      .filter(({ start, end }) => !isDoubtful(line, source.slice(start, end)))
      .flatMap(({ from, until }) => [from.time, until?.time]);
    const placeOf = (name: string | null) =>
      event.type === "journey_flight"
        ? flightPlace(quoted(name) ?? "", hasHangul(source))
        : quoted(name)
          ? {
              address: null,
              town: null,
              ...(event.type === "journey_ground" && groundPlace(name ?? "")),
              name,
            }
          : null;
    const [place, town] = [placeOf(event.place), event.city ? townNamed(event.city) : null];
    const item = anItem(source, {
      title: event.title,
      start: clockAt(event.start),
      end: clockAt(event.end),
      place: { name: null, town: null, ...place, address: quoted(event.address) ?? place?.address ?? null },
      destination: placeOf(event.destination),
      flightNumber: readFlightNumber(quoted(event.flightNumber) ?? ""),
      doubts: doubtsWhere({
        title: !quoted(event.title) && "not_in_file",
        type: (typeOf(source) ?? event.type) !== event.type && "not_in_file",
        date: !sureDates.has(event.date) && "not_in_file",
        startLocal: event.start && !sureTimes.includes(event.start) && "not_in_file",
        endLocal: event.end && !sureTimes.includes(event.end) && "not_in_file",
        flightNumber: event.flightNumber && line.scanned && "hard_to_read",
      }),
    });
    const isNamed = quoted(event.city?.split(",")[0] ?? null) !== null;
    return [
      {
        ...item,
        type: event.type,
        date: event.date,
        town: isNamed ? town : doubted(town, "not_in_file"),
      },
    ];
  });

  const cited = new Set(answer.events.map(({ line }) => line - 1));
  return {
    name: tourName(quoted(answer.name), fileName),
    ...toLegsAndEvents(entries, newId),
    unreadLines: texts.filter((line, index) => !cited.has(index) && isWorthListing(line)),
  };
}
