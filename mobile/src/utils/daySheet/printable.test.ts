import { itineraryOf } from "@lobbycall/domain/day/itinerary";
import {
  at,
  call,
  COLLEAGUE,
  flight,
  march,
  ME,
  pickup,
  show,
  stay,
  tourOf,
} from "@lobbycall/domain/day/testing/tours";
import { aMember } from "@lobbycall/domain/testing/records";
import { expect, test } from "vitest";

import { printableDays } from "./printable";
import { createTranslator } from "../../i18n";
import { dayText } from "../dayText";
import { createFormat } from "../format";

const { t } = createTranslator("en");
const wording = { t, format: createFormat(t, "en") };
const hall = { locationName: "Olympic Hall", address: "424 Olympic-ro" };
const hotel = { locationName: "Hotel Maru", address: "112 Yanghwa-ro" };
const [mine, theirs] = [{ connectedUserIds: [ME] }, { connectedUserIds: [COLLEAGUE], partyIds: ["B"] }];
const tour = tourOf(
  [
    stay("Check-in", "3 15:00 Seoul", "6 11:00 Seoul", { ...hotel, ...mine, localAddress: "양화로 112" }),
    stay("Check-in", "3 15:00 Seoul", "6 11:00 Seoul", {
      ...theirs,
      locationName: "Crew Inn",
      address: "9 Side St",
    }),
    flight("Early flight", "5 06:00 Seoul", null, { connectedUserIds: ["guest"] }),
    pickup("Van from Hotel Maru", "5 14:00 Seoul", null, {
      ...hotel,
      ...mine,
      locationName: "Hotel Maru, side door",
      destinationName: hall.locationName,
      contactPhone: "+82 10 5555 0101",
    }),
    call("Load-in <b>", "5 09:00 Seoul", null, { ...hall, ...theirs, notes: "Door code 4471" }),
    call("Signing", "5 17:00 Seoul", null, { ...hall, cancelled: true }),
    show("Show", "5 19:00 Seoul", null, {
      ...hall,
      localAddress: "올림픽로 424",
      contactPhone: "+82 2 5555 0199",
      unconfirmedFields: ["startLocal"],
    }),
  ],
  {
    members: [aMember({ userId: ME, phone: "+82 10-5555-0101" }), aMember({ userId: COLLEAGUE })],
    parties: [
      { id: "B", name: "B party", userIds: [COLLEAGUE] },
      { id: "P", name: "Palace lot", userIds: [ME] },
    ],
  },
);

function printed(order = {}, more = []) {
  const usual = { dates: [march(5)], whose: "everyone", isForVenue: false, asOf: at("4 23:10 Seoul") };
  return printableDays(wording, itineraryOf({ ...tour, events: [...tour.events, ...more] }, ME), {
    ...usual,
    ...order,
  }).body;
}
const timesIn = (whole, parts) => parts.map((part) => whole.split(part).length - 1);

test("each address is given once, with its local form, on paper and in the shared text", () => {
  const addresses = [hall.address, "올림픽로 424", hotel.address, "양화로 112", "9 Side St"];
  for (const day of [printed(), dayText(wording, tour, march(5))])
    expect(timesIn(day, [...addresses, "Cancelled", "Unconfirmed: Start"])).toEqual([1, 1, 1, 1, 1, 1, 1]);
});

test("a sheet says when it was true, and what people typed stays text", () => {
  expect(timesIn(printed(), ["As of 4 Mar 2027 23:10 KST", "Load-in &#60;b&#62;", "Door code"])).toEqual([
    1, 1, 1,
  ]);
});

test("a party's sheet and mine hold only their own events and hotel", () => {
  const parts = ["Load-in", "Crew Inn", "Van from", hotel.address];
  expect(timesIn(printed({ whose: "B" }), parts)).toEqual([1, 1, 0, 0]);
  expect(timesIn(printed({ whose: "mine" }), parts)).toEqual([0, 0, 1, 1]);
});

test("the venue's sheet gives away no hotel, flight, note or crew phone, wherever it was typed", () => {
  const sheet = printed({ isForVenue: true });
  expect(sheet).not.toMatch(/Maru|Yanghwa|양화로|Crew Inn|Early flight|4471|0101/);
  expect(timesIn(sheet, ["14:00", hall.address, "+82 2 5555 0199"])).toEqual([1, 1, 1]);
});

const ride = (title, fields) => pickup(title, "5 23:00 Seoul", null, fields);
const atVenue = (title) => call(title, "5 22:00 Seoul", null, hall);

test.each([
  [
    "a crew phone as a show's contact",
    /0101/,
    show("Late show", "5 22:00 Seoul", null, { ...hall, contactPhone: "+821055550101" }),
  ],
  ["a crew phone in a title", /0101/, atVenue("Runner, ring 010-5555-0101")],
  ["a hotel's name without the word hotel", /Maru/, atVenue("Back to the Maru")],
  ["a hotel's nickname in a ride's title", /Palace/, ride("Van to the Palace", hall)],
  ["the same at the venue", /Palace/, atVenue("Bags to the Palace")],
  ["the same in a show's title", /Palace/, show("Show, then Palace", "5 22:00 Seoul", null, hall)],
  ["a hotel's initials", /GH/, atVenue("Load-out, then GH")],
  ["a hotel's name in another script", /마루/, atVenue("마루로 짐 이동")],
  [
    "a nickname as a contact",
    /Palace|0177/,
    { ...atVenue("Runner"), contactName: "Palace desk", contactPhone: "+82 2 5555 0177" },
  ],
  [
    "a nickname for one of the venue's doors",
    /Palace/,
    { ...atVenue("Runner"), locationName: "Olympic Hall, Palace shuttle" },
  ],
  ["a party's name", /Palace/, { ...atVenue("Runner"), partyIds: ["P"], connectedUserIds: [ME] }],
  ["the same in a call that has no place", /Palace/, call("Palace lobby", "5 13:00 Seoul")],
  [
    "part of a hotel's name, also at the venue",
    /Hyatt/,
    atVenue("Bags to Hyatt"),
    stay("Check-in", "5 15:00 Seoul", null, { locationName: "Grand Hyatt" }),
  ],
  ["a hotel as the carrier", /Maru/, ride("Van", { carrier: "Hotel Maru shuttle" })],
  [
    "a hotel as the contact",
    /Maru|0177/,
    ride("Van", { contactName: "Hotel Maru desk", contactPhone: "+82 2 5555 0177" }),
  ],
  [
    "where a ride goes, in its suggested title",
    /Shilla/,
    ride("Pickup to The Shilla", { ...hall, destinationName: "The Shilla" }),
  ],
  ["the same in Korean", /신라/, ride("신라스테이행 픽업", { ...hall, destinationName: "신라스테이" })],
  [
    "a hotel that was never entered as a stay",
    /Lotte/,
    call("Lobby call, Lotte Hotel", "5 13:00 Seoul", null, { locationName: "Lotte Hotel" }),
  ],
  [
    "a flight's number in a title",
    /KE/,
    atVenue("Bags for KE 17"),
    flight("Out", "6 09:00 Seoul", null, { flightNumber: "KE017" }),
  ],
])("the venue's sheet leaves out %s", (_, secret, ...events) => {
  expect(printed({}, events)).toMatch(secret);
  expect(printed({ isForVenue: true }, events)).not.toMatch(secret);
});

test("the venue's sheet keeps the usual titles of what happens there, and gives other events only a type and a time", () => {
  const titles = [
    "Crew dinner",
    "오프닝 팀 사운드체크",
    "Meet in the hall",
    "Seoul press",
    "2nd night, doors 7pm",
  ];
  const events = [
    ...titles.map(atVenue),
    ...["Hotel Seoul", "City Hall Inn", null].map((locationName) =>
      stay("Check-in", "7 15:00 Seoul", null, { locationName }),
    ),
    ride("Secret", {
      ...hall,
      carrier: "Secret",
      contactName: "Secret",
      destinationName: "Secret",
      unconfirmedFields: ["carrier"],
    }),
  ];
  const sheet = printed({ isForVenue: true }, events);
  expect(timesIn(sheet, [...titles, "23:00", "Secret", "Carrier"])).toEqual([1, 1, 1, 1, 1, 1, 0, 0]);
});

test("the venue's sheet prints another title or a party's name only once it is ticked, and a hotel's name never", () => {
  const texts = ["Marujo interview", "Palace lot", "Back to the Maru"];
  const sheet = (ticked) =>
    printed({ isForVenue: true, whose: "P", ticked }, [texts[0], texts[2]].map(atVenue));
  expect(timesIn(sheet([]), texts)).toEqual([0, 0, 0]);
  expect(timesIn(sheet(texts), texts)).toEqual([1, 1, 0]);
  expect(printed({ isForVenue: true })).toContain("B party");
});

test("each day of a run has its page, and a day off still names the hotels", () => {
  expect(
    timesIn(printed({ dates: [march(4), march(5)] }), ["<section", "9 Side St", "Nothing is scheduled"]),
  ).toEqual([2, 2, 1]);
});
