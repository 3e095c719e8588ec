import {
  at,
  call,
  flight,
  ground,
  march,
  ME,
  PROMOTER,
  reported,
  stay,
  tourOf,
} from "@lobbycall/domain/day/testing/tours";
import { aMember } from "@lobbycall/domain/testing/records";
import { expect, test } from "vitest";

import { createTranslator } from "../i18n";
import { dayText } from "./dayText";
import { addressUnderName, countdownText, timeText } from "./eventText";
import { createFormat } from "./format";
import { travellersText } from "./partyText";

const [english, korean] = (["en", "ko"] as const).map((locale) => {
  const { t } = createTranslator(locale);
  return { t, format: createFormat(t, locale) };
});

test("a shared day is plain text with zones, addresses, travellers and doubts, and without notes", () => {
  const airports = { locationName: "Incheon (ICN)", address: "272 Gonghang-ro", destinationName: "LAX" };
  const tour = tourOf([
    stay("Hotel", "4 15:00 LA", "7 11:00 LA", {
      locationName: "The Larkin",
      address: "939 Figueroa St\nLos Angeles",
    }),
    reported(
      flight("To LA", "5 14:30 Seoul", "5 08:30 LA", {
        ...airports,
        flightNumber: "KE017",
        notes: "PNR X7K2QP",
      }),
      "delayed",
      "5 16:00 Seoul",
    ),
    ground("<b>Bus</b> {{title}}", "6 01:30 LA", null, {
      date: march(5),
      address: "Dock A+B",
      connectedUserIds: [ME, PROMOTER],
    }),
    call("Interview", "5 ? LA"),
  ]);
  expect(dayText(english, tour, march(5))).toBe(`Spring 2027
Friday 5 March · Seoul

14:30 KST – 08:30 PST · To LA · KE017
Delayed to 16:00 KST
Incheon (ICN), 272 Gonghang-ro
→ LAX

01:30 PST +1 · <b>Bus</b> {{title}}
Dock A+B
Mina

Time unconfirmed · Interview
Unconfirmed: Start, Address

Tonight’s hotel
The Larkin, 939 Figueroa St, Los Angeles`);
});

test("leaving a hotel is not called a check-in", () => {
  const tour = tourOf([stay("Hotel check-in", "4 15:00 LA", "5 11:00 LA", { locationName: "The Larkin" })]);
  expect(dayText(english, tour, march(5))).toContain("11:00 PST · Check-out\nThe Larkin");
});

test.each([
  ["Haneda Airport (HND) Terminal 3", "Haneda Airport, Japan", "Japan"],
  ["The Larkin", "The Larkin, 939 Figueroa St, Los Angeles", "939 Figueroa St, Los Angeles"],
  ["100 Club", "100, Oxford St, London", "100, Oxford St, London"],
  ["Hyde Park", "Hyde Park", "Hyde Park"],
])("under the name %s, the address %s reads %s", (name, address, shown) => {
  expect(addressUnderName({ name, address })).toBe(shown);
});

test("an end on an earlier date shows −1", () => {
  expect(timeText("2027-03-05T19:45", "Pacific/Honolulu", march(6))).toBe("19:45 HST −1");
});

test.each([
  ["2 12:00", "in 3 days", "3일 후"],
  ["3 23:00", "in 2 days", "2일 후"],
  ["4 22:00", "in 9 h 30 min", "9시간 30분 후"],
  ["5 06:48", "in 42 min", "42분 후"],
  ["5 07:30", "now", "지금"],
  ["5 07:45", "15 min ago", "15분 전"],
])("on March %s, a pickup on the 5th at 07:30 is %s for the whole minute", (moment, ...expected) => {
  for (const now of [0, 59_000].map((ms) => at(`${moment} Seoul`) + ms)) {
    const texts = [english, korean].map((wording) =>
      countdownText(wording, at("5 07:30 Seoul"), "Asia/Seoul", now),
    );
    expect(texts).toEqual(expected);
  }
});

test("a long list of travellers starts with me and counts the rest", () => {
  const members = ["Mina", "Theo", "Joon", "Ada", "Sol"].map((displayName) => aMember({ displayName }));
  const event = call("Call", "5 09:00 Seoul", null, {
    connectedUserIds: members.map(({ userId }) => userId),
  });
  const crew = { members, userId: members[4].userId };
  expect(travellersText(english, crew, event)).toBe("You, Mina, Theo +2");
  expect(travellersText(korean, crew, event)).toBe("나, Mina, Theo 외 2명");
});

test("a row names its parties with their exceptions, and someone who has left only once it is over", () => {
  const members = ["Mina", "Theo", "Joon"].map((displayName) => aMember({ displayName }));
  const [mina, theo, joon] = members.map(({ userId }) => userId);
  const party = { id: "b", name: "B party", userIds: [mina, theo, "gone"] };
  const crew = { members, parties: [party], tour: { role: "member" }, userId: null };
  const row = (connectedUserIds, reader = crew) =>
    travellersText(english, reader, { partyIds: ["b"], connectedUserIds });
  expect([[mina, theo, "gone"], [mina, theo], [mina, theo, joon], [mina]].map((ids) => row(ids))).toEqual([
    "B party",
    "B party",
    "B party +1",
    "B party, without Theo",
  ]);
  expect(
    row([mina, joon], { ...crew, parties: [{ ...party, userIds: [] }], tour: { role: "promoter" } }),
  ).toBe("B party");

  const named = (connectedUserIds, isPast) =>
    travellersText(english, crew, { partyIds: [], connectedUserIds }, isPast);
  expect([named([mina, "gone"], false), named(["gone"], false), named(["gone"], true)]).toEqual([
    "Mina",
    "Nobody",
    "Former member",
  ]);
});

test("a flight that is delayed overnight is on the next day too, with its expected times", () => {
  const tour = tourOf([reported(flight("To LA", "5 23:50 Seoul", "5 17:50 LA"), "delayed", "6 09:30 Seoul")]);
  expect([5, 6].map((day) => dayText(english, tour, march(day)).split("\n").slice(3, 5))).toEqual([
    ["23:50 KST – 17:50 PST · To LA", "Delayed to 09:30 KST +1"],
    ["09:30 KST – 03:30 PST · To LA", "Delayed to 09:30 KST"],
  ]);
});
