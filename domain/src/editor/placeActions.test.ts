import { describe, expect, test } from "vitest";

import { blankEvent } from "./eventForm";
import {
  clearPlace,
  confirmPin,
  droppedByAddress,
  isKeptUnderNewName,
  keepPlace,
  leaveName,
  pickPlace,
  typeAddress,
  typeLocalAddress,
  typeName,
  typePin,
} from "./placeActions";
import { isSamePlace } from "./samePlace";
import { aForm, enterTime, keyByKey } from "./testing/aForm";
import { pickDate } from "./timeActions";
import { chooseType, moveToLeg, pickZone, zonesInQuestion } from "./zoneActions";
import { changedFields } from "../changes/entries";
import { eventEditBetween } from "../edits/editBetween";
import { followThrough } from "../edits/eventRules";
import { measureFarPin } from "../places/farPin";
import { zoneOfPlace } from "../places/placeZone";
import { aLeg, anEvent, uuid } from "../testing/records";

const [SEOUL, PACIFIC] = ["Asia/Seoul", "America/Los_Angeles"];
const losAngeles = aLeg({
  id: uuid(20),
  city: "Los Angeles",
  timezone: PACIFIC,
  startDate: "2027-03-06",
  endDate: "2027-03-08",
});
const legs = [aLeg(), losAngeles];
const ke17 = anEvent({
  type: "journey_flight",
  title: "KE17 to LAX",
  flightNumber: "KE17",
  locationName: "Incheon International Airport (ICN)",
  address: "Incheon International Airport, South Korea",
  destinationName: "Los Angeles International Airport (LAX)",
  startLocal: "2027-03-05T14:30",
  endLocal: "2027-03-05T08:30",
  endTimezone: PACIFIC,
});

const name = (end, text) => [
  ...keyByKey(text, (soFar) => typeName(end, soFar)),
  leaveName(end, zoneOfPlace(text, legs)),
];
const airport = (end, code, timezone) =>
  pickPlace(end, { name: `Airport (${code})`, address: null, pin: null, timezone });
const asked = (end, { values, context }) => zonesInQuestion(end, values, context);

describe("a typed name", () => {
  const door = { address: "424 Olympic-ro", lat: 37.5209, lng: 127.1215 };
  const hall = aForm(anEvent({ locationName: "Starlihgt Hall", ...door }));

  test.each([
    ["Starlihgt Hall", "Starlight Hall", true],
    ["Hotel Namsam", "hotel Namsan", true],
    ["The Larkin Hotel", "Larkin Hotel", true],
    ["별빚홀", "별빛홀", true],
    ["Lotte Hotel", "Lotte Hotel, side door", true],
    ["Incheon (ICN)", "Incheon (ICN) Terminal 2", true],
    ["Incheon (ICN) Terminal 1", "Incheon (ICN) Terminal 2", false],
    ["Lotte Hotel", "Lotte Hotel World", false],
    ["Hall A", "Hall B", false],
    ["Hyatt North", "Hyatt South", false],
    ["부산역", "울산역", false],
    ["신촌역", "신천역", false],
    ["롯대호텔", "롯데호텔", true],
    ["東京駅北口", "東京駅南口", false],
    ["Incheon (ICN) Gate 1", "Incheon (ICN) Gate 12", false],
  ])("%s retyped as %s is the same place: %s", (before, after, isSame) => {
    expect(isSamePlace(before, after)).toBe(isSame);
  });

  test("of another place clears the address and the pin, which can be had back", () => {
    const elsewhere = hall.act(name("start", "Olympic Hall"));
    expect(elsewhere.saved).toMatchObject({ address: null, lat: null, lng: null });
    expect(elsewhere.act(keepPlace("start"), name("start", "Olympic Hall 2")).saved).toMatchObject(door);
    expect(elsewhere.act(name("start", "Starlight Hall")).saved).toMatchObject(door);
  });

  test("that looks like a corrected spelling keeps them, but not in silence", () => {
    const respelt = hall.act(name("start", "Starlight Hall"));
    const cleared = respelt.act(clearPlace("start"));
    const forms = [hall, hall.act(name("start", "STARLIHGT hall")), respelt, cleared];
    expect(forms.map(({ values }) => isKeptUnderNewName(values, "start"))).toEqual([
      false,
      false,
      true,
      false,
    ]);
    expect([respelt.saved, cleared.saved]).toMatchObject([door, { address: null, lat: null }]);
  });

  test("of a station leaves nothing of the airport in a flight that became a train", () => {
    const train = aForm(ke17).act(
      chooseType("journey_ground"),
      name("start", "Seoul Station"),
      name("destination", "Busan Station"),
    );
    expect(asked("destination", train)).toEqual([SEOUL, PACIFIC]);
    expect(train.act(pickZone("destination", SEOUL), enterTime("destination", "1710")).saved).toMatchObject({
      title: "Travel to Busan Station",
      address: null,
      endTimezone: null,
    });
  });

  test("clears nothing that was just entered by hand, and brings no pin back to another address", () => {
    const readdressed = hall.act(typeAddress("start", "25 Ttukseom-ro"));
    expect(droppedByAddress(readdressed.values, "start")).toEqual({ lat: door.lat, lng: door.lng });
    for (const text of ["Olympic Hall", "Starlight Hall"]) {
      expect(readdressed.act(name("start", text)).saved).toMatchObject({
        address: "25 Ttukseom-ro",
        lat: null,
      });
    }
    expect(hall.act(typePin("start", "35.1, 129.0"), name("start", "Busan Hall")).saved).toMatchObject({
      address: null,
      lat: 35.1,
    });
  });

  test.each([
    ["Los Angeles", PACIFIC],
    ["도쿄", "Asia/Tokyo"],
    ["London", "Europe/London"],
    ["Portland, ME", "America/New_York"],
    ["Terminal 4 (JFK)", "America/New_York"],
    ["Portland", null],
    ["The desert airstrip", null],
  ])("%s has the zone %s", (text, zone) => {
    expect(zoneOfPlace(text, [])).toBe(zone);
  });

  test("of a city of the tour comes before its namesakes, and only such a city counts on the ground", () => {
    const maine = [aLeg({ city: "Portland", timezone: "America/New_York" })];
    expect(zoneOfPlace("portland", maine, { onTourOnly: true })).toBe("America/New_York");
    expect(zoneOfPlace("Olympia", maine, { onTourOnly: true })).toBeNull();
  });
});

describe("an arrival's zone", () => {
  const times = [enterTime("start", "1430"), enterTime("destination", "0830")];
  const typedFlight = (to) =>
    aForm(blankEvent("journey_flight", aLeg(), "2027-03-05"), { legs }).act(
      name("start", "Seoul"),
      name("destination", to),
      ...times,
    );

  test("comes from a typed city, or is asked for", () => {
    const landing = { timezone: SEOUL, endLocal: "2027-03-05T08:30", endTimezone: PACIFIC };
    expect(typedFlight("Los Angeles").saved).toMatchObject(landing);
    const unknown = typedFlight("Los Angeles").act(name("destination", "The desert airstrip"));
    expect(unknown.problems).toEqual(["endText: zone_needed"]);
    expect(typedFlight("The desert airstrip").act(pickZone("destination", PACIFIC)).saved).toMatchObject(
      landing,
    );
  });

  test("stays when the flight leaves from another airport", () => {
    const shuttle = {
      ...ke17,
      destinationName: "Kennedy (JFK)",
      timezone: "America/New_York",
      endLocal: "2027-03-05T17:45",
      endTimezone: null,
    };
    expect(aForm(shuttle).act(airport("start", "ORD", "America/Chicago")).saved).toMatchObject({
      endLocal: shuttle.endLocal,
      endTimezone: "America/New_York",
    });
  });

  test("is asked for when a van's zone is corrected", () => {
    const van = anEvent({ startLocal: "2027-03-05T10:00", endLocal: "2027-03-05T11:00", timezone: PACIFIC });
    expect(asked("destination", aForm(van).act(pickZone("start", SEOUL)))).toEqual([SEOUL, PACIFIC]);
  });
});

describe("a start's zone", () => {
  const show = anEvent({ type: "show", startLocal: "2027-03-04T20:00" });

  test("is asked for when the event moves to a day in another city, and again when it moves back", () => {
    const moved = aForm(show, { legs }).act(pickDate("2027-03-07"), moveToLeg(losAngeles));
    expect(moved.problems).toEqual(["startText: zone_needed"]);
    const answered = moved.act(pickZone("start", PACIFIC));
    expect(answered.saved).toMatchObject({ startLocal: "2027-03-07T20:00", timezone: PACIFIC });
    expect(asked("start", answered.act(pickDate(show.date), moveToLeg(legs[0])))).toEqual([SEOUL, PACIFIC]);
  });

  test("is asked for when a new event is filed in a city that its people's flight has yet to reach", () => {
    const on = (day) => ({
      ...ke17,
      date: `2027-03-0${day}`,
      startLocal: `2027-03-0${day}T14:30`,
      endLocal: `2027-03-0${day}T08:30`,
    });
    const reported = (status, estDeparture = null) => ({ ...on(6), flightStatus: { status, estDeparture } });
    const askedWith = (...events) =>
      asked(
        "start",
        aForm(blankEvent("pickup", losAngeles, "2027-03-06"), { legs, events }).act(
          enterTime("start", "2100"),
        ),
      );
    const cancelled = { ...on(6), cancelled: true };
    for (const flight of [cancelled, reported("cancelled"), reported("delayed", "2027-03-06T14:00Z"), on(7)])
      expect(askedWith(flight)).toEqual([SEOUL, PACIFIC]);
    for (const flights of [
      [on(6)],
      [cancelled, on(6)],
      [on(5), on(7)],
      [reported("delayed", "2027-03-06T06:00Z")],
    ])
      expect(askedWith(...flights)).toEqual([]);
  });

  test("is asked for when a new event starts after the day's flight has left", () => {
    const form = aForm(blankEvent("show", aLeg(), "2027-03-05"), { legs, events: [ke17] });
    expect(asked("start", form.act(enterTime("start", "2000")))).toEqual([PACIFIC, SEOUL]);
    expect(form.act(enterTime("start", "1100")).saved.timezone).toBe(SEOUL);
  });
});

describe("a suggested title", () => {
  const rebook = [() => ({ flightNumber: "KE23" }), airport("destination", "SFO", PACIFIC)];

  test.each([
    ["KE17 to LAX", { locale: "ko" }, "KE23 to SFO"],
    ["LAX행 KE17", { locale: "en" }, "SFO행 KE23"],
    ["The long one", {}, "The long one"],
    ["KE17 to LAX", { role: "promoter" }, "KE17 to LAX"],
  ])(
    "follows in its own language, for those who may edit it: %s with %j becomes %s",
    (title, editor, after) => {
      const form = aForm({ ...ke17, title }, editor);
      expect(form.saved.title).toBe(title);
      expect(form.act(rebook).saved.title).toBe(after);
    },
  );
});

describe("a hall in Seoul", () => {
  const hall = anEvent({
    locationName: "Starlight Hall",
    address: "424 Olympic-ro",
    localAddress: "올림픽로 424",
  });

  test("loses its local address with its address, unless it is kept", () => {
    const moved = aForm(hall).act(typeAddress("start", "424 Olympic-ro, Gate 2"));
    expect(moved.saved.localAddress).toBeNull();
    const { saved } = moved.act(typeLocalAddress("start", moved.values.places.start.dropped.localAddress));
    expect(followThrough(hall, eventEditBetween(hall, saved).set).localAddress).toBe("올림픽로 424");
  });

  test.each([
    "[네이버 지도]\n달빛홀\n서울 마포구 양화로 45\nhttps://naver.me/xAbC123",
    "[카카오맵] 달빛홀\r\n서울 마포구 양화로 45\r\n\r\nhttps://kko.kakao.com/xAbC123\n",
    "달빛홀\n서울 마포구 양화로 45\nhttp://kko.to/xAbC123".normalize("NFD"),
    "424 Olympic-ro[NAVER Map]\n달빛홀\n서울 마포구 양화로 45 https://naver.me/xAbC123",
  ])("takes its name and address from the shared text %j", (text) => {
    const { saved } = aForm(hall).act(typeAddress("start", text));
    expect(saved).toMatchObject({
      locationName: "달빛홀",
      address: "서울 마포구 양화로 45",
      localAddress: null,
    });
    expect(aForm(hall).act(typeLocalAddress("start", text)).saved.localAddress).toBe(
      "달빛홀\n서울 마포구 양화로 45",
    );
  });

  test("is not saved with a pin in another city until someone says that this pin is right", () => {
    const form = aForm(hall, { measureFarPin });
    expect(form.act(typePin("start", "37.5209, 127.1215")).problems).toEqual([]);
    const inBusan = form.act(typePin("start", "35.1, 129.04"));
    expect(inBusan.problems).toEqual(["pinText: pin_far"]);
    const confirmed = inBusan.act(confirmPin("start"));
    expect(aForm(confirmed.saved, { measureFarPin }).saved.lat).toBe(35.1);
    expect(confirmed.act(typePin("start", "35.1, -129.04")).problems).toEqual(["pinText: pin_far"]);
  });
});

test("an arrival that keeps its zone when the departure gets another is no change", () => {
  const home = { ...ke17, endLocal: "2027-03-05T23:00", endTimezone: null };
  const { saved } = aForm(home).act(pickZone("start", "Asia/Taipei"));
  expect([saved.endTimezone, changedFields(home, saved)]).toEqual([SEOUL, ["timezone"]]);
});

test.each([
  ["everyone's flight", {}, [PACIFIC, SEOUL]],
  ["its own people's flight", { connectedUserIds: [uuid(1), uuid(2)] }, [PACIFIC, SEOUL]],
  ["another party's flight", { connectedUserIds: [uuid(2)] }, []],
  ["a flight that a planner cancelled", { cancelled: true }, []],
  ["a flight that its airline cancelled", { flightStatus: { status: "cancelled" } }, []],
])("the zone of a new show after %s is in question only if they fly", (_, fields, zones) => {
  const show = { ...blankEvent("show", aLeg(), "2027-03-05"), connectedUserIds: [uuid(1)] };
  const form = aForm(show, { legs, events: [Object.assign({}, ke17, fields)] }).act(
    enterTime("start", "2000"),
  );
  expect(asked("start", form)).toEqual(zones);
});
