import { describe, expect, test } from "vitest";

import { airportCodeIn } from "./airportCode";
import { airportPlace, airportsOfCity, findAirport, searchAirports } from "./airports";
import { findCities, searchCities } from "./cities";
import { findCountry, searchCountries } from "./countries";
import { measureFarPin } from "./farPin";
import { AIRPORTS } from "./generated/airports";
import { CITIES } from "./generated/cities";
import { zoneOfPlace } from "./placeZone";
import { searchKey } from "./searchKey";
import { zonePlaceName } from "./zonePlaceName";
import { searchZones } from "./zoneSearch";
import { findZone } from "../time/zones";

const rowsOf = (table) =>
  table
    .trimEnd()
    .split("\n")
    .map((line) => line.split("\t"));

describe("airports", () => {
  test("an airport fills a place, an address and a zone, and no pin", () => {
    expect(airportPlace(findAirport(" icn"))).toEqual({
      name: "Incheon International Airport (ICN)",
      address: "Incheon International Airport, South Korea",
      localAddress: "인천국제공항",
      timezone: "Asia/Seoul",
    });
  });

  test.each([
    ["인천공항", "인천국제공항 (ICN)", "인천국제공항"],
    ["간사이", "간사이 국제공항 (KIX)", "関西国際空港"],
    ["샤를드골 공항", "샤를 드골 공항 (CDG)", null],
    ["프라하", "프라하 공항 (PRG)", null],
  ])("for a Korean planner, %s fills %s", (text, name, localAddress) => {
    expect(airportPlace(searchAirports(text, 1)[0], "ko")).toMatchObject({ name, localAddress });
  });

  test("a code that has gone to another airport means that one, which keeps its old code too", () => {
    for (const code of ["BSZ", "FRU"]) {
      expect(findAirport(code)).toMatchObject({
        city: "Bishkek",
        timezone: "Asia/Bishkek",
        isScheduled: true,
      });
    }
  });

  test("an airfield with no scheduled flights gives no zone, and is not suggested for a leg", () => {
    expect(findAirport("TXL").isScheduled).toBe(false);
    expect(zoneOfPlace("Tegel (TXL)", [])).toBeNull();
    const berlin = airportsOfCity({ city: "Berlin", countryCode: "DE", timezone: "Europe/Berlin" });
    expect(berlin.map(({ code }) => code)).toEqual(["BER"]);
  });

  test.each([
    ["lax", "LAX"],
    ["heathrow", "LHR"],
    ["London", "LHR"],
    ["new york", "JFK"],
    ["Haneda", "HND"],
    ["o'hare", "ORD"],
    ["Cologne", "CGN"],
    ["인천", "ICN"],
    ["인천 국제공항", "ICN"],
    ["김포공항".normalize("NFD"), "GMP"],
    ["부산", "PUS"],
    ["로스앤", "LAX"],
  ])("%s finds %s first", (text, code) => {
    expect(searchAirports(text, 5)[0].code).toBe(code);
  });

  test.each([
    ["Seattle", "US", "America/Los_Angeles", "SEA"],
    ["Toronto, ON", "CA", "America/Toronto", "YYZ"],
    ["포틀랜드", "US", "America/New_York", "PWM"],
  ])("a leg in %s offers its main airport first", (city, countryCode, timezone, code) => {
    expect(airportsOfCity({ city, countryCode, timezone })[0].code).toBe(code);
  });

  test("an unknown code finds nothing", () => {
    expect(findAirport("QQQ")).toBeNull();
    expect(searchAirports("QQQ", 5)).toEqual([]);
  });

  test("the code is read back from a place that an airport filled", () => {
    expect(airportCodeIn("Incheon International Airport (ICN) Terminal 2")).toBe("ICN");
    expect(airportCodeIn("Moth & Lantern (Stage B)")).toBeNull();
    expect(airportCodeIn(null)).toBeNull();
  });
});

describe("cities", () => {
  test.each([
    ["Seoul", "KR", "Asia/Seoul"],
    ["부산광역시", "KR", "Asia/Seoul"],
    ["로스 앤젤레스", "US", "America/Los_Angeles"],
    ["워싱턴", "US", "America/New_York"],
    ["KOLN", "DE", "Europe/Berlin"],
    ["Cologne", "DE", "Europe/Berlin"],
    ["München", "DE", "Europe/Berlin"],
    ["sao  paulo", "BR", "America/Sao_Paulo"],
    ["Saint Louis", "US", "America/Chicago"],
    ["Brooklyn, NY", "US", "America/New_York"],
    ["Vegas", "US", "America/Los_Angeles"],
    ["Portland", "US", "America/Los_Angeles"],
    ["Portland, ME", "US", "America/New_York"],
    ["Portland ME, USA", "US", "America/New_York"],
    ["London, UK", "GB", "Europe/London"],
    ["London (Canada)", "CA", "America/Toronto"],
  ])("%s suggests %s and %s", (text, countryCode, timezone) => {
    expect(findCities(text)[0]).toMatchObject({ countryCode, timezone });
  });

  test("a text that only holds or begins a city's name does not name one", () => {
    expect(["Seoul Olympic Hall", "Seou", "", " , "].flatMap(findCities)).toEqual([]);
  });

  test("a name is suggested while it is typed, also in the middle of a Korean syllable", () => {
    expect(searchCities("los an", 3)[0].name).toBe("Los Angeles");
    expect(searchCities("서우", 3)[0].name).toBe("Seoul");
    expect(searchCities("Portland, M", 3).map((city) => city.state)).toContain("ME");
  });

  test("a well-known city is found by a later word of its name", () => {
    expect(["Vegas", "janeiro"].map((text) => searchCities(text, 3)[0].name)).toEqual([
      "Las Vegas",
      "Rio de Janeiro",
    ]);
  });
});

test("a country is found by its code or its name in either language", () => {
  expect(["kr", "South Korea", "한국", "대한민국"].map((text) => findCountry(text).code)).toEqual(
    Array(4).fill("KR"),
  );
  expect(searchCountries("germ", 5)).toEqual([{ code: "DE", en: "Germany", ko: "독일" }]);
});

describe("zones", () => {
  test.each([
    ["Busan", "Asia/Seoul"],
    ["시애틀", "America/Los_Angeles"],
    ["America/New_Y", "America/New_York"],
    ["일본", "Asia/Tokyo"],
    ["kst", "Asia/Seoul"],
    ["UTC", "UTC"],
  ])("%s finds %s first", (text, timezone) => {
    expect(searchZones(text, Date.parse("2027-03-05"), 5)[0].timezone).toBe(timezone);
  });

  test("a zone has a Korean name", () => {
    expect(zonePlaceName("America/Los_Angeles", "ko")).toBe("로스앤젤레스");
  });

  test("every zone of a city or an airport is in the bundled zone data", () => {
    const column = (table, index) => rowsOf(table).map((row) => row[index]);
    const zones = new Set([...column(CITIES, 3), ...column(AIRPORTS, 4)]);
    expect([...zones].filter((zone) => findZone(zone) === null)).toEqual([]);
  });
});

test("the index finds every airport by its code, and a city by its name or its beginning", () => {
  expect(rowsOf(AIRPORTS).filter(([code, name]) => findAirport(code)?.name !== name)).toEqual([]);
  const names = rowsOf(CITIES).flatMap(([name], row) => (row % 20 === 0 ? name : []));
  const finds = (text, name) => searchCities(text, 5000).some((city) => city.name === name);
  expect(
    names.filter((name) => !finds(searchKey(name), name) || !finds(searchKey(name).slice(0, 6), name)),
  ).toEqual([]);
});

test("a pin is far if it is outside its city or, where the city is unknown, its zone", () => {
  const tokyo = { city: "도쿄", countryCode: "JP" };
  const [narita, osaka, seoul] = [
    { lat: 35.77, lng: 140.39 },
    { lat: 34.69, lng: 135.5 },
    { lat: 37.56, lng: 126.98 },
  ];
  expect(measureFarPin(narita, [tokyo], "Asia/Tokyo")).toBeNull();
  expect(measureFarPin(osaka, [tokyo], "Asia/Tokyo")).toEqual({ km: 400, city: "도쿄" });
  const festival = [{ city: "Fuji Rock site", countryCode: "JP" }];
  expect(measureFarPin(osaka, festival, "Asia/Tokyo")).toBeNull();
  expect(measureFarPin(seoul, festival, "Asia/Tokyo")).toMatchObject({ city: null });
  expect(measureFarPin(seoul, [], "UTC")).toBeNull();
});
