import { describe, expect, it } from "vitest";

import { reviewOf } from "../../sheets/testing/sheetReview";
import { draftOf, eventsIn } from "../testing/typed";

const listOf = (...lines: string[]) =>
  ["Tour 2027", ...lines.map((line, index) => `${2 * index + 1} March – ${line}`)].join("\n");
const lastOf = (...lines: string[]) =>
  `${eventsIn(listOf(...lines))
    .at(-1)
    ?.slice(11)} ${draftOf(listOf(...lines)).events.at(-1)?.timezone}`;

describe("a name that means something else elsewhere", () => {
  it("takes a saint for no country", () => {
    expect(lastOf("Leeds, Blue Door", "Derby, Old Mill", "Frome, St. Anne's Church")).toBe(
      "Frome / St. Anne's Church Europe/London",
    );
  });

  it("takes Norfolk for the city on an American tour, and for the county on a British one", () => {
    expect(lastOf("Blue Door, Baltimore", "Old Mill, Raleigh", "The Anchor, Norfolk")).toBe(
      "Norfolk / The Anchor America/New_York",
    );
    expect(lastOf("Blue Door, Leeds", "Old Mill, Derby", "Corn Hall, Little Snoring, Norfolk")).toBe(
      "Little Snoring / Corn Hall city:unknown_city Europe/London",
    );
  });

  it("sends no tour across the world for one town whose namesake our tables lack", () => {
    expect(lastOf("Blue Door, Brisbane", "Old Mill, Toowoomba", "Corn Hall, Ipswich")).toBe(
      "Ipswich / Corn Hall city:unknown_city Australia/Brisbane",
    );
    expect(lastOf("Blue Door, Brisbane", "Old Mill, Toowoomba", "Corn Hall, Ipswich, UK")).toBe(
      "Ipswich / Corn Hall Europe/London",
    );
  });

  it("keeps a venue's name as written, though it is or begins with a town's", () => {
    expect(lastOf("Blue Door, Leeds", "Old Mill, Bristol", "Mary Rose Barn, Frome")).toBe(
      "Frome / Mary Rose Barn Europe/London",
    );
    expect(lastOf("Leeds – Blue Door, UK", "Derby – Old Mill, UK", "Lewes – Hope, UK")).toBe(
      "Lewes / Hope Europe/London",
    );
  });

  it("takes a town's country from letters, a name or a postcode beside it", () => {
    const german = ["D-Berlin, Blaue Tür", "D-Hamburg, Alte Mühle"];
    expect(lastOf(...german, "EST-Tartu, Kelder")).toMatch(/^Tartu \/ Kelder .*Europe\/Tallinn$/);
    expect(lastOf(...german, "F-Sainte-Fable, Le Hangar")).toMatch(/^Sainte-Fable \/ Le Hangar .*Paris$/);
    expect(lastOf("Blue Door, Cairns QLD", "Old Mill, Bunbury WA", "Corn Hall, Wattlebank VIC")).toBe(
      "Wattlebank / Corn Hall city:unknown_city Australia/Melbourne",
    );
    expect(lastOf("Overby Village Hall, LS9 1AB", "Netherby Village Hall, YO7 2CD")).toBe(
      "Netherby / Netherby Village Hall city:unknown_city Europe/London",
    );
  });

  it.each([
    ["Corn Hall, Galway city", "Galway / Corn Hall"],
    ["Corn Hall, Dublin 12", "Dublin / Corn Hall"],
    ["Corn Hall, Baltimore, Co. Cork", "Baltimore / Corn Hall city:unknown_city"],
  ])("reads %s as the Irish mean it", (line, event) => {
    expect(lastOf("Blue Door, Dublin", "Old Mill, Cork", line)).toBe(`${event} Europe/Dublin`);
  });

  it.each([
    ["Kiel, U.F.A. Club", "Kiel / U.F.A. Club"],
    ["Kiel, Quarry open air", "Kiel / Quarry open air locationName:from_a_name"],
  ])("finds the venue of %s", (line, event) => {
    expect(lastOf("Berlin, Blaue Tür", "Hamburg, Alte Mühle", line)).toBe(`${event} Europe/Berlin`);
  });

  it("keeps a van to a venue that is named like a village in its town", () => {
    const sheet = "Friday, March 5, 2027\nAtlanta, GA - Aragon Ballroom\n2:00 pm Van to Aragon\n8:00 pm Show";
    expect(eventsIn(sheet).at(-1)).toBe("03-05T20:00 show Atlanta / Aragon Ballroom");
  });

  it("does so in a spreadsheet too, where Home is no village and Norfolk no county", () => {
    const { legs } = reviewOf(
      [
        "Date|Time|Event|City|From|To",
        "2027-03-01|14:00|Van|Atlanta|Hotel|Aragon",
        "2027-03-01|20:00|Show|Atlanta||",
        "2027-03-03|20:00|Show|Norfolk||",
        "2027-03-05|20:00|Show|Seattle||",
        "2027-03-07|14:00|Rehearsal|Home||",
      ].join("\n"),
    );
    expect(legs.map(({ city, unconfirmed }) => `${city}${unconfirmed ? "?" : ""}`)).toEqual([
      "Atlanta",
      "Norfolk",
      "Seattle",
      "Home?",
    ]);
  });
});
