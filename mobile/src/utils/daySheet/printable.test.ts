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
    parties: [{ id: "B", name: "B party", userIds: [COLLEAGUE] }],
  },
);

function printed(order = {}) {
  const usual = { dates: [march(5)], whose: "everyone", isForVenue: false, asOf: at("4 23:10 Seoul") };
  return printableDays(wording, tour, { ...usual, ...order }).body;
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

test("each day of a run has its page, and a day off still names the hotels", () => {
  expect(
    timesIn(printed({ dates: [march(4), march(5)] }), ["<section", "9 Side St", "Nothing is scheduled"]),
  ).toEqual([2, 2, 1]);
});
