import { expect, test } from "vitest";

import { copyDay, swapsOf } from "./copyDay";
import { aLeg, aMember, anEvent, uuid } from "../testing/records";

const osaka = aLeg({
  id: uuid(20),
  city: "Osaka",
  timezone: "Asia/Tokyo",
  startDate: "2027-03-06",
  endDate: "2027-03-08",
});
const members = [aMember(), aMember()];
const [band, crew] = members.map(({ userId }) => ({ connectedUserIds: [userId] }));
const at = (time, title, fields) =>
  anEvent({ type: "call_time", title, startLocal: `2027-03-04T${time}`, ...fields });
const inOsaka = (day, fields) =>
  anEvent({ legId: osaka.id, timezone: osaka.timezone, date: `2027-03-0${day}`, ...fields });

const day = [
  at("08:00", "Lobby call", { locationName: "Hotel Maru, lobby", ...crew }),
  at("13:45", "Lobby call", { locationName: "Hotel Maru", ...band }),
  at("14:00", "Pickup to Starlight Hall", {
    type: "pickup",
    address: "112 Yanghwa-ro",
    destinationName: "Starlight Hall",
    ...band,
  }),
  at("17:00", "Dinner", { locationName: "Noodle bar", address: "3 Side St" }),
  at("19:00", "Seoul show", {
    type: "show",
    locationName: "Starlight Hall",
    address: "424 Olympic-ro",
    lat: 37.5,
    lng: 127.1,
  }),
];
const stay = anEvent({
  type: "hotel_checkin",
  date: "2027-03-03",
  locationName: "Hotel Maru",
  address: "112 Yanghwa-ro",
});
const copiesWith = (events, options?) =>
  copyDay(day, 3, { legs: [aLeg(), osaka], members, events: [stay, ...day, ...events] }, options);
const placesOf = (copies) =>
  copies.map(({ fields }) => [fields.locationName, fields.destinationName].filter(Boolean).join(" → "));
const areThere = (copies) =>
  copies.filter(({ isThereAlready }) => isThereAlready).map(({ fields }) => fields.startLocal.slice(11));

const hall = { locationName: "Namba Hall", address: "1 Namba", localAddress: "なんばホール", lat: null };
const booked = [
  inOsaka(6, {
    type: "hotel_checkin",
    locationName: "Band Hotel",
    address: "1 Umeda",
    unconfirmedFields: ["address"],
    ...band,
  }),
  inOsaka(6, { type: "hotel_checkin", locationName: "Crew Inn", ...crew }),
  inOsaka(7, { type: "show", locationName: "Old Hall", cancelled: true }),
  inOsaka(7, { type: "show", title: "Osaka show", ...hall }),
];

test("a day copied to another leg gets that leg's venue, and each party its own hotel", () => {
  const copies = copiesWith(booked);
  expect(placesOf(copies)).toEqual(["Crew Inn", "Band Hotel", "Band Hotel → Namba Hall", "", "Namba Hall"]);
  expect(copies[2].fields).toMatchObject({
    title: "Pickup to Namba Hall",
    destinationLocalAddress: "なんばホール",
    unconfirmedFields: ["address"],
  });
  expect(copies[4].fields).toMatchObject({ ...hall, unconfirmedFields: [] });
  expect(placesOf(copiesWith(booked, { keepDetails: true }))[4]).toBe("Starlight Hall");
});

test("a venue and a hotel that the leg lacks are each asked for once", () => {
  const [venue, hotel, ...more] = swapsOf(copiesWith([]));
  expect([venue.role, venue.to, hotel.role, hotel.to, more]).toEqual(["venue", null, "hotel", null, []]);
  const copies = copiesWith([], { typed: { [hotel.key]: { name: " Tsukikage ", address: "" } } });
  expect(placesOf(copies)).toEqual(["Tsukikage", "Tsukikage", "Tsukikage", "", ""]);
  expect(copies[0].fields).toMatchObject({ address: null, unconfirmedFields: ["address"] });
});

test("what the day already has is recognised, so copying twice makes nothing twice", () => {
  const call = inOsaka(7, { type: "call_time", title: "lobby call", ...band });
  expect(areThere(copiesWith([...booked, call]))).toEqual(["13:45", "19:00"]);
  const made = copiesWith(booked).flatMap(({ fields, isThereAlready }) => (isThereAlready ? [] : fields));
  expect(areThere(copiesWith([...booked, ...made]))).toHaveLength(day.length);
});
