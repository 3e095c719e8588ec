import { expect, test } from "vitest";

import { draftOf, eventsIn } from "../testing/typed";

const amongOthers = (line) =>
  `Tour 2027\n1 March – Leeds, UK – Blue Door\n4 March – York, UK – Old Mill\n20 March – ${line}`;

test.each([
  ["Kufstein – Alte Säge (Österreich)", "Kufstein / Alte Säge", "Europe/Vienna"],
  ["MILLVALE PA TIN ROOF", "Millvale / TIN ROOF", "America/New_York"],
  ["Gatlinburg, TN – Tin Roof", "Gatlinburg / Tin Roof", "America/New_York"],
  ["CZ Jaroměř – Stodola", "Jaroměř / Stodola", "Europe/Prague"],
  ["CH Hintertal – Alte Säge", "Hintertal / Alte Säge city:unknown_city", "Europe/Zurich"],
  ["SP Madrid @ Sala Norte", "Madrid / Sala Norte", "Europe/Madrid"],
  ["Milano (MI) – Officina", "Milan / Officina", "Europe/Rome"],
  ["OREGON Portland – Tin Roof", "Portland / Tin Roof", "America/Los_Angeles"],
  ["W. Hollywood, CA – Tin Roof", "West Hollywood / Tin Roof", "America/Los_Angeles"],
  ["The Old Library, Cranbrook, Kent", "Cranbrook / The Old Library", "Europe/London"],
  ["Harbour Bar, Clonakilty, Co. Cork", "Clonakilty / Harbour Bar", "Europe/Dublin"],
  ["Athens, GA – Georgia Playhouse", "Athens / Georgia Playhouse", "America/New_York"],
  ["Elkhollow, CO – Denver Playhouse", "Elkhollow / Denver Playhouse city:unknown_city", "America/Denver"],
  ["Lake Elkhollow, FL – Tin Roof", "Lake Elkhollow / Tin Roof city:unknown_city", "America/New_York"],
  ["Stradbally, Ireland – Tin Roof", "Stradbally / Tin Roof city:unknown_city", "Europe/Dublin"],
])("by the state, county or country beside it, %s is in %s", (line, where, timezone) => {
  expect(eventsIn(amongOthers(line)).at(-1)).toBe(`03-20 show ${where}`);
  expect(draftOf(amongOthers(line)).events.at(-1).timezone).toBe(timezone);
});

test("a small town is known by standing where the list's other towns do", () => {
  const list = (...lines) =>
    `Tour 2027\n${lines.map((line, index) => `${index + 1} March ${line}`).join("\n")}`;
  expect(eventsIn(list("Leeds Blue Door", "York Old Mill", "Hebden Bridge Tin Roof")).at(-1)).toBe(
    "03-03 show Hebden Bridge / Tin Roof",
  );
  expect(eventsIn(list("Blue Door Bristol", "Old Mill Cardiff", "Tin Roof Abergavenny"))).toEqual([
    "03-01 show Bristol / Blue Door",
    "03-02 show Cardiff / Old Mill",
    "03-03 show Abergavenny / Tin Roof",
  ]);
});

test("a town that is only part of a venue's name is flagged", () => {
  expect(eventsIn(amongOthers("Settle Folk Club")).at(-1)).toBe(
    "03-20 show Settle / Settle Folk Club city:from_a_name",
  );
  expect(eventsIn(amongOthers("Nether Elkby Village Hall")).at(-1)).toBe(
    "03-20 show Nether Elkby / Nether Elkby Village Hall city:unknown_city",
  );
});

test("a small town of that name on another continent does not lend its zone", () => {
  const text =
    "Tour 2027\n1 March – Leeds – Blue Door\n4 March – York – Old Mill\n20 March – Gatlinburg – Tin Roof";
  expect(eventsIn(text).at(-1)).toBe("03-20 show Gatlinburg / Tin Roof city:unknown_city");
  expect(draftOf(text).events.at(-1).timezone).toBe("Europe/London");
});

test("a column of towns may name a country or a Korean province beside a town that no table has", () => {
  expect(
    eventsIn(`Tour 2027
Date        City                 Venue
1 March     Elkesch, Luxembourg  Alte Säge
9 March     경남 함양            상림아트홀`),
  ).toEqual([
    "03-01 show Elkesch / Alte Säge city:unknown_city",
    "03-09 show 함양 / 상림아트홀 city:unknown_city",
  ]);
});
