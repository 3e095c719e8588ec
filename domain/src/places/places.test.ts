import { describe, expect, test } from "vitest";

import { airportCodeIn } from "./airportCode";
import { airportPlace, airportsOfCity, findAirport, searchAirports } from "./airports";
import { findCities, searchCities } from "./cities";
import { findCountry, searchCountries } from "./countries";
import { AIRPORTS } from "./generated/airports";
import { CITIES } from "./generated/cities";
import { zonePlaceName } from "./zonePlaceName";
import { searchZones } from "./zoneSearch";
import { findZone } from "../time/zones";

describe("airports", () => {
  test("an airport fills a place, an address and a zone, and no pin", () => {
    expect(airportPlace(findAirport(" icn"))).toEqual({
      name: "Incheon International Airport (ICN)",
      address: "Incheon International Airport, South Korea",
      timezone: "Asia/Seoul",
    });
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
    const column = (table, index) => table.split("\n").map((line) => line.split("\t")[index]);
    const zones = new Set([...column(CITIES, 3), ...column(AIRPORTS, 4)]);
    expect([...zones].filter((zone) => findZone(zone) === null)).toEqual([]);
  });
});
