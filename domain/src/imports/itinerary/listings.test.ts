import fc from "fast-check";
import { expect, test } from "vitest";

import { draftOf, eventsIn } from "../testing/typed";

const inList = (line: string) =>
  eventsIn(`Tour 2027\nMar 1 Leeds, UK - Wardrobe\nMar 3 Denver, CO - Bluebird\nMar 9 ${line}`).slice(2);

test.each([
  ["Lido, Berlin", "Berlin / Lido"],
  ["Berlin, DE – Lido (SOLD OUT) *", "Berlin / Lido"],
  ["D-Berlin, Lido", "Berlin / Lido"],
  ["DE Berlin, Lido", "Berlin / Lido"],
  ["CH-Lyss, Blue Door", "Lyss / Blue Door"],
  ["Manchester, UK - Night & Day", "Manchester / Night & Day"],
  ["대전시민회관", "대전 / 대전시민회관 city:from_a_name"],
  ["Night Ferry @ Lido, Berlin DE // Tickets", "Berlin / Lido"],
  ["Berlin Live Music Hall, Germany", "Berlin / Live Music Hall"],
  ["Portland, Maine - Space w/ Boston Manor, Trees", "Portland / Space"],
  ["The Lantern Duluth, MN $10 all ages", "Duluth / The Lantern"],
  ["Tulsa, OK – The Pavilion at River Park", "Tulsa / The Pavilion at River Park"],
  ["Zion Church, 815 Washington Street, Madison, Wis.", "Madison / Zion Church"],
  ["We give a concert at Casa Verde in Tucson, Ariz.", "Tucson / Casa Verde"],
  ["Washington, D.C. - 9:30 Club", "Washington / 9:30 Club"],
  ["tulsa, ok - blue door", "Tulsa / blue door"],
  ["부산 파도극장", "부산 / 파도극장"],
  ["Nisswa, MN - Blue Door", "Nisswa / Blue Door city:unknown_city"],
  ["Hintertal - Blue Door", "Hintertal / Blue Door city:unknown_city"],
  ["Berlin – Lido – Glass Orchard", "Berlin / Lido locationName:several_names"],
])("in a list of dates, %s is a show in %s", (line, where) => {
  expect(inList(line)).toEqual([`03-09 show ${where}`]);
});

test.each([
  "Travel",
  "Berlin   Travel",
  "Travel to Berlin",
  "Berlin - Day off",
  "Lido, Berlin CANCELLED",
  "Berlin - laundry and a long rest",
  "New album out",
])("in a list of dates, %s is an unread line and no show", (line) => {
  const draft = draftOf(`Tour 2027\nMar 1 Leeds - Wardrobe\nMar 3 York - Crescent\nMar 9 ${line}`);
  expect(draft.events).toHaveLength(2);
  expect(draft.unreadLines).toEqual([expect.stringContaining("Mar 9")]);
});

test("a town that our table lacks takes the zone of its state", () => {
  expect(draftOf("5 March 2027 Nisswa, MN - Blue Door").legs).toMatchObject([
    { city: "Nisswa", countryCode: "US", timezone: "America/Chicago", unconfirmed: true },
  ]);
});

test("of two towns with one name, the one near the rest of the tour is proposed", () => {
  const list = ["Atlanta, GA", "Memphis, TN", "Birmingham", "Nashville, TN", "Tulsa, OK"].map(
    (town, day) => `2027-03-0${day + 1} ${town} - Hall ${day}`,
  );
  expect(draftOf(list.join("\n")).legs[2]).toMatchObject({ timezone: "America/Chicago", unconfirmed: true });
});

test("which towns are known never changes the date that a venue belongs to", () => {
  const towns = fc.shuffledSubarray(
    ["Ballydehob, Ireland", "Lille, France", "Ebensee, Austria", "Helsinki, Finland"],
    { minLength: 3 },
  );
  const layouts = fc.constantFrom(
    (date, venue, town) => `              ${venue}, ${town}\n${date}\n              Glass Orchard`,
    (date, venue, town) => `${date}  ${venue}\n              ${town}`,
    (date, venue, town) => `${venue}\n${town}\n${date}\n`,
    (date, venue, town) => `${town}\n${date}\n${venue}\n`,
    (date, venue, town) => `${date}\n${venue}\n${town}`,
  );
  const venues = ["Harvest Hall", "Salle Nord", "Kino Club", "Satama Arena"];
  fc.assert(
    fc.property(towns, layouts, (list, layout) => {
      const text = list.map((town, day) => layout(`${day + 1} March 2027`, venues[day], town)).join("\n");
      expect(eventsIn(text).map((event) => event.replace(" city:unknown_city", ""))).toEqual(
        list.map((town, day) => `03-0${day + 1} show ${town.split(",")[0]} / ${venues[day]}`),
      );
    }),
    { seed: 4, numRuns: 40 },
  );
});

test("where nothing shows whether a town belongs to the date above or below, every date is flagged", () => {
  expect(
    eventsIn("Lido, Berlin\n5 March 2027\nVega, Copenhagen\n6 March 2027\nKoko, London\n8 March 2027"),
  ).toEqual([
    "03-05 show Berlin / Lido date:unclear_layout",
    "03-06 show Copenhagen / Vega date:unclear_layout",
    "03-08 show London / Koko date:unclear_layout",
  ]);
});

test("a browser's stamp at the head or foot of a page is no event", () => {
  const sheet = "5 March 2027 Berlin\n19:00 Doors\n20:00 Show";
  for (const page of [`1/7/27, 2:32 PM    Day sheet\n${sheet}`, `${sheet}\n1 of 1      07/01/2027, 14:32`])
    expect(eventsIn(page)).toEqual(eventsIn(sheet));
});
