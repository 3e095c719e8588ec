import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { queriedSchemes } from "./apps";
import { notePieces } from "./noteLinks";
import { appOffersFor } from "./offers";
import { addressLine, placeOf, placeText } from "./place";
import { anEvent } from "../testing/records";

const PLATFORMS = ["ios", "android", "web"];
const device = (platform, installedSchemes = queriedSchemes(platform)) => ({
  platform,
  installedSchemes,
  appId: "com.example.lobbycall",
});
const place = (fields) => ({
  name: "N",
  address: "A",
  pin: null,
  country: "US",
  unconfirmed: false,
  ...fields,
});
const ids = (offers) => offers.map(({ app }) => app.id);

/** Every app's link, over enough countries for a page to offer them all. */
function links(fields, platform, purposes = ["maps", "taxi"]) {
  const offers = ["KR", "US"].flatMap((country) =>
    purposes.flatMap((purpose) => appOffersFor(place({ ...fields, country }), purpose, device(platform))),
  );
  return Object.fromEntries(offers.map(({ app, link }) => [app.id, link]));
}

describe("each app's link", () => {
  const uber = "?action=setPickup&pickup=my_location";
  const ride = `${uber}&dropoff%5Blatitude%5D=1.5&dropoff%5Blongitude%5D=-2&dropoff%5Bnickname%5D=N&dropoff%5Bformatted_address%5D=A`;
  const [PHONES, ALL] = [["ios", "android"], PLATFORMS];
  const google = "https://www.google.com/maps/search/?api=1&query=";
  const naver = "&appname=com.example.lobbycall";
  const lyft = "lyft://ridetype?id=lyft&destination%5B";
  const lyftWeb = "https://ride.lyft.com/request?ride_type=lyft";
  const citymapper = "directions?endcoord=1.5%2C-2&endname=N&endaddress=A";
  const EXPECTED = [
    ["apple", ["ios", "web"], "https://maps.apple.com/?q=A", "https://maps.apple.com/?ll=1.5,-2&q=N"],
    ["google", ALL, `${google}A`, `${google}1.5%2C-2`],
    ["geo", ["android"], "geo:0,0?q=A", "geo:0,0?q=1.5,-2(N)"],
    ["waze", ALL, "https://waze.com/ul?q=A", "https://waze.com/ul?ll=1.5%2C-2&navigate=yes"],
    ["naver", PHONES, `nmap://search?query=A${naver}`, `nmap://place?lat=1.5&lng=-2&name=N${naver}`],
    ["naver", ["web"], "https://map.naver.com/p/search/A"],
    ["kakaomap", PHONES, "kakaomap://search?q=A", "kakaomap://look?p=1.5,-2"],
    ["kakaomap", ["web"], "https://map.kakao.com/link/search/A", "https://map.kakao.com/link/to/N,1.5,-2"],
    ...[
      ["ios", "ios"],
      ["android", "andr"],
    ].map(([platform, caller]) => [
      "baidu",
      [platform],
      `baidumap://map/geocoder?address=A&src=${caller}.com.example.lobbycall`,
      `baidumap://map/marker?location=1.5,-2&title=N&content=A&coord_type=wgs84&src=${caller}.com.example.lobbycall`,
    ]),
    ["tmap", PHONES, "tmap://search?name=A", "tmap://route?goalx=-2&goaly=1.5&goalname=N"],
    ["citymapper", PHONES, undefined, `citymapper://${citymapper}`],
    ["citymapper", ["web"], undefined, `https://citymapper.com/${citymapper}`],
    ["uber", PHONES, "uber://", `uber://${ride}`],
    ["uber", ["web"], `https://m.uber.com/ul/${uber}`, `https://m.uber.com/ul/${ride}`],
    ["lyft", PHONES, `${lyft}address%5D=A`, `${lyft}latitude%5D=1.5&destination%5Blongitude%5D=-2`],
    ["lyft", ["web"], lyftWeb, `${lyftWeb}&destination=%401.5%2C-2`],
    ["kakaot", PHONES, "kakaot://", "kakaot://taxi/set?dest_lat=1.5&dest_lng=-2"],
    ["bolt", PHONES, "bolt://"],
    ["grab", PHONES, "grab://open?screenType=BOOKING"],
    ["freenow", PHONES, "mytaxi://"],
    ["didi", PHONES, "diditaxi://"],
  ];

  it.each(PLATFORMS)("is right on %s, without and with a pin", (platform) => {
    const rows = EXPECTED.filter(([, platforms]) => platforms.includes(platform));
    expect(links({}, platform)).toEqual(Object.fromEntries(rows.map(([id, , text]) => [id, text])));
    expect(links({ pin: { lat: 1.5, lng: -2 } }, platform)).toEqual(
      Object.fromEntries(rows.map(([id, , text, pin]) => [id, pin ?? text])),
    );
  });

  it("asks for directions where the app has them, and shows the pin where it has not", () => {
    expect(links({ pin: { lat: 1.5, lng: -2 } }, "ios", ["directions"])).toMatchObject({
      apple: "https://maps.apple.com/?daddr=1.5,-2",
      google: "https://www.google.com/maps/dir/?api=1&destination=1.5%2C-2",
      naver: `nmap://route/walk?dlat=1.5&dlng=-2&dname=N${naver}`,
      kakaomap: "kakaomap://route?ep=1.5,-2&by=car",
      tmap: "tmap://route?goalx=-2&goaly=1.5&goalname=N",
    });
  });

  it("encodes marks and brackets once", () => {
    const stage = { name: "Moth & Lantern (Stage B)", address: "12 O'Hare St #4, Dock A+B, Austin, TX" };
    expect(links(stage, "ios").google).toBe(
      `${google}12%20O%27Hare%20St%20%234%2C%20Dock%20A%2BB%2C%20Austin%2C%20TX`,
    );
    const link = links({ ...stage, pin: { lat: 30.2672, lng: -97.7431 } }, "ios").uber;
    expect(link).toContain("latitude%5D=30.2672&dropoff%5Blongitude%5D=-97.7431");
    expect(link).toContain("dropoff%5Bnickname%5D=Moth%20%26%20Lantern%20%28Stage%20B%29");
    expect(link).not.toMatch(/[ #+[\]]|%25/);
  });

  it.each(["ios", "android"])("carries Hangul to Naver Map encoded on %s", (platform) => {
    const hall = { name: "별빛홀", address: addressLine("올림픽로 424".normalize("NFD")) };
    expect(links(hall, platform).naver).toBe(
      `nmap://search?query=%EC%98%AC%EB%A6%BC%ED%94%BD%EB%A1%9C%20424${naver}`,
    );
    expect(links({ ...hall, pin: { lat: 37.5209, lng: 127.1215 } }, platform).naver).toBe(
      `nmap://place?lat=37.5209&lng=127.1215&name=%EB%B3%84%EB%B9%9B%ED%99%80${naver}`,
    );
  });

  it("takes longitude 0 for a pin, and never writes an exponent", () => {
    expect(links({ pin: { lat: 50, lng: 0 } }, "web").google).toBe(`${google}50%2C0`);
    expect(links({ pin: { lat: 51.5, lng: 2e-7 } }, "web").google).toBe(`${google}51.5%2C0.0000002`);
  });

  it("gives any address back whole, and never lets it change the scheme, host or parameters", () => {
    const piece = fc.constantFrom(
      "&q=",
      "#",
      "+",
      "%20",
      "[",
      ")",
      '"',
      "\n",
      "{lat}",
      "$&",
      "//x.example/",
      "東京",
      "서울",
    );
    const address = fc
      .array(fc.oneof(piece, fc.string({ unit: "binary" })))
      .map((all) => addressLine(`1 ${all.join("")}`));
    const property = fc.property(
      address,
      fc.constantFrom(...PLATFORMS),
      fc.boolean(),
      (text, platform, pinned) => {
        const pin = pinned ? { lat: 1.5, lng: -2 } : null;
        const sent = links({ name: text, address: text, pin }, platform);
        for (const [id, link] of Object.entries(links({ name: "ZZ", address: "ZZ", pin }, platform))) {
          const [plain, url] = [new URL(link), new URL(sent[id])];
          const filled = (value) => value.split("ZZ").join(text);
          expect([url.protocol, url.host, url.hash]).toEqual([plain.protocol, plain.host, ""]);
          expect(decodeURIComponent(url.pathname)).toBe(filled(plain.pathname));
          expect([...url.searchParams]).toEqual(
            [...plain.searchParams].map(([key, value]) => [key, filled(value)]),
          );
        }
      },
    );
    fc.assert(property, { seed: 6, numRuns: 200 });
  });
});

describe("the apps offered", () => {
  it("are ordered for the country", () => {
    const iPhone = device("ios", ["nmap", "uber", "kakaot"]);
    expect(ids(appOffersFor(place({ country: "KR" }), "maps", iPhone))).toEqual(["naver", "apple", "google"]);
    expect(ids(appOffersFor(place({ country: "KR" }), "taxi", iPhone))).toEqual(["kakaot", "uber"]);
    expect(ids(appOffersFor(place({}), "maps", iPhone))).toEqual(["apple", "google", "naver"]);
    expect(ids(appOffersFor(place({}), "taxi", iPhone))).toEqual(["uber", "kakaot"]);
  });

  it("hold no taxi on a phone without one, or on the web where none serves the country", () => {
    expect(appOffersFor(place({}), "taxi", device("android", []))).toEqual([]);
    expect(appOffersFor(place({ country: "SG" }), "taxi", device("web"))).toEqual([]);
  });

  it("search for a place without an address by its name and city, unless it has no name yet", () => {
    expect(links({ address: null, city: "Osaka" }, "ios").apple).toBe(
      "https://maps.apple.com/?q=N%2C%20Osaka",
    );
    for (const name of [null, "Hotel TBA", "숙소 미정"])
      expect(links({ name, address: null }, "ios")).toEqual({});
  });

  it("get the local address in their own country, and never both addresses", () => {
    const osaka = place({ country: "JP", localAddress: "月影\n西心斎橋1-3" });
    const sent = appOffersFor(osaka, "maps", device("android", ["kakaomap"])).map(({ link }) =>
      decodeURIComponent(link),
    );
    expect(sent).toEqual([
      "https://www.google.com/maps/search/?api=1&query=月影, 西心斎橋1-3",
      "kakaomap://search?q=A",
    ]);
    expect([placeText(osaka, "usual"), placeText(osaka, "local")]).toEqual(["A", "月影, 西心斎橋1-3"]);
  });

  it("get a pin in Shanghai only if they can be told that it is from GPS", () => {
    const shanghai = place({ country: "CN", localAddress: "L", pin: { lat: 31.2, lng: 121.4 } });
    expect(appOffersFor(shanghai, "maps", device("ios", ["baidumap"])).map(({ link }) => link)).toEqual([
      "https://uri.amap.com/marker?position=121.4,31.2&name=N&coordinate=wgs84&callnative=1",
      "baidumap://map/marker?location=31.2,121.4&title=N&content=L&coord_type=wgs84&src=ios.com.example.lobbycall",
      "https://maps.apple.com/?q=L",
      "https://www.google.com/maps/search/?api=1&query=L",
    ]);
    expect(ids(appOffersFor(shanghai, "directions", device("web")))).toEqual(["amap", "baidu"]);
  });
});

describe("a place", () => {
  it("has its address on one line", () => {
    expect(addressLine("Dock A+B,\r\n\r\n 12 O'Hare St \n, Austin")).toBe("Dock A+B, 12 O'Hare St, Austin");
  });

  it("is in its leg's country, unless its zone lies elsewhere", () => {
    const flight = anEvent({ timezone: "Asia/Seoul", endTimezone: "America/Los_Angeles" });
    expect(placeOf(flight, "start", { countryCode: "US" }).country).toBe("KR");
    expect(placeOf(flight, "destination", { countryCode: "US" }).country).toBe("US");
    expect(placeOf(anEvent({ timezone: "UTC" }), "start", { countryCode: "IS" }).country).toBe("IS");
  });
});

describe("in notes", () => {
  it.each([
    ["Driver: +82 10-1234-5678.", ["tel:+821012345678"]],
    ["기사님 010-1234-5678로 전화", ["tel:01012345678"]],
    ["Call (213) 555-0142 or +44 (0)20 7946 0958", ["tel:2135550142", "tel:+442079460958"]],
    ["Bus 1-213-555-0142, or 1.800.555.0199", ["tel:12135550142", "tel:18005550199"]],
    ["+82 010-1234-5678 or +44 07700 900123", ["tel:+821012345678", "tel:+447700900123"]],
    ["Runner +1 213 555 0142 18:30 at the dock", ["tel:+12135550142"]],
    ["Desk +1 415 555 0134. 4 rooms", ["tel:+14155550134"]],
    ["+1 415 555 0134 (24 h), +82 10-1234-5678 2층", ["tel:+14155550134", "tel:+821012345678"]],
    ["+33 1 42 68 53 00 or +86 (0)755 1234 5678", ["tel:+33142685300", "tel:+8675512345678"]],
    ["Rider (https://example.com/a?b=1&c=2).", ["https://example.com/a?b=1&c=2"]],
    ["2027-03-05 07:30-09:00, booking 48213377, javascript:alert(1), http://example.com", []],
  ])("%j links to %j and keeps its text", (notes, expected) => {
    const pieces = notePieces(notes);
    expect(pieces.flatMap(({ link }) => link ?? [])).toEqual(expected);
    expect(pieces.map(({ text }) => text).join("")).toBe(notes);
  });
});
