import { uuid } from "../../testing/records";
import { toLines } from "../layout/lines";
import { readItinerary } from "../readItinerary";

export const TODAY = "2027-01-07";

/** The lines of a page typed in a fixed-width font. A word that ends in ¿ was recognised with doubt. */
export function typedPage(text: string) {
  const isScanned = text.includes("¿");
  const words = text.split(/\r?\n/).flatMap((line, row) =>
    [...line.replaceAll("\t", "    ").matchAll(/\S+/g)].map(({ 0: word, index }) => ({
      text: word.replace("¿", ""),
      left: index * 6,
      right: (index + word.length) * 6,
      top: row * 14,
      bottom: row * 14 + 8,
      confidence: isScanned ? (word.endsWith("¿") ? 60 : 95) : undefined,
    })),
  );
  return toLines(words);
}

export function anOccasion() {
  let count = 0;
  return { today: TODAY, fileName: "itinerary.pdf", newId: () => uuid(++count) };
}

export const draftOf = (...pages: string[]) => readItinerary(pages.map(typedPage), anOccasion());

/** Each event as "start title", with a ? after a date or time that is marked unconfirmed. */
export function startsIn(...pages: string[]) {
  return draftOf(...pages).events.map(({ date, startLocal, title, unconfirmedFields: flags }) => {
    const time = startLocal ? ` ${startLocal.slice(11)}${flags.includes("startLocal") ? "?" : ""}` : "";
    return `${(startLocal ?? date).slice(0, 10)}${flags.includes("date") ? "?" : ""}${time} ${title}`;
  });
}

/** Mina Park, KE17 from Incheon to Los Angeles on the year's 64th day, in seat 32A. */
export const BOARDING_PASS = "M1PARK/MINA           EX7K9QP ICNLAXKE 0017 064Y032A0041 100";

/** Each event as "start type city / place", and then what is doubted and why. A zone's doubt is its city's. */
export function eventsIn(...pages: string[]) {
  const { legs, events } = draftOf(...pages);
  return events.map(({ startLocal, date, type, startCity, legId, locationName, doubts }) => {
    const city = startCity ?? legs.find(({ id }) => id === legId)?.city;
    const doubted = doubts
      .filter(({ field }) => field !== "timezone")
      .map(({ field, reason }) => ` ${field}:${reason}`);
    return `${(startLocal ?? date).slice(5)} ${type} ${city ?? "?"} / ${locationName ?? "-"}${doubted.join("")}`;
  });
}
