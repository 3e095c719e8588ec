import fc from "fast-check";
import { expect, test } from "vitest";

import { pinText, readPastedPin } from "./pastedPin";
import { distanceM } from "../location/bearing";

const HALL = { lat: 37.5209, lng: 127.1215 };

test("a Google Maps link gives its marker, not the centre of the map window", () => {
  const link =
    "https://www.google.co.kr/maps/place/Example+Hall/@37.5301,127.1002,14z/data=!4m6!3m5!1s0x0:0x0!8m2!3d37.5209!4d127.1215";
  expect(readPastedPin(link)).toEqual({ pin: HALL });
});

test.each([
  "https://www.google.com/maps/place/Hall/data=!3d1.5!4d2.5!8m2!3d37.5209!4d127.1215?entry=ttu",
  "https://www.google.com/maps/dir/A/B/@37.53,127.1,14z/data=!1m2!1d126.9!2d37.4!1m2!1d127.1215!2d37.5209",
  "https://www.google.com/maps/search/?api=1&query=37.5209%2C127.1215",
  "https://www.google.com/maps/dir/?api=1&origin=1.5,2.5&destination=37.5209%2c%20127.1215",
  "https://www.google.com/maps/place/37.5209,+127.1215/@37.53,127.1,17z",
  "maps.google.com/?q=37.5209,127.1215&ll=37.53,127.1",
  "Stage door 100%: https://maps.google.com/?q=37.5209,127.1215 see you there",
  "https://maps.apple.com/place?coordinate=37.5209,127.1215&name=Hall",
  "https://maps.apple.com/?ll=37.5209,127.1215&q=Example%20Hall",
  "https://maps.apple.com/?daddr=37.5209,127.1215",
  "geo:37.5209,127.1215?z=17",
  "geo:0,0?q=37.5209,127.1215(Example%20Hall)",
  "https://www.openstreetmap.org/?mlat=37.5209&mlon=127.1215#map=17/37.53/127.1",
  "https://map.kakao.com/link/to/별빛홀, 1,2번 문,37.5209,127.1215",
  "https://www.google.com/maps/dir/Example+Hotel/37.5209,127.1215/@37.54,127.05,13z/data=!4m9!4m8!1m5!1m1!1s0x0:0x0!2m2!1d126.9775!2d37.5563!1m0!3e0",
  "https://www.google.com/maps/dir/37.5563,126.9775/Hall/@37.54,127.05,13z/data=!3m1!4b1!4m9!4m8!1m0!1m5!1m1!1s0x0:0x0!2m2!1d127.1215!2d37.5209!3e0",
  "https://www.google.com/maps/dir//37.5209,+127.1215",
  "https://map.naver.com/p/entry/place/1234567?lng=127.1215&lat=37.5209",
  "https://map.kakao.com/link/from/Hotel,37.5563,126.9775/to/Hall,37.5209,127.1215",
  "https://www.google.com/maps/dir//Hall/@37.5,127.1,14z/data=!4m12!1m2!2m1!1shalls!4m8!1m0!1m5!1m1!1s0x0:0x0!2m2!1d127.1215!2d37.5209!3e0",
  "https://map.kakao.com/link/by/car/Hotel,37.5563,126.9775/Hall,37.5209,127.1215",
  "https://map.yahoo.co.jp/place?lat=37.5209&lon=127.1215&zoom=17",
  "https://yandex.ru/maps/?ll=127.1%2C37.53&mode=poi&poi%5Bpoint%5D=127.1215%2C37.5209",
  "https://2gis.ae/dubai/firm/700001/127.1215%2C37.5209?m=127.1%2C37.53%2F16",
  "tmap://route?goalx=127.1215&goaly=37.5209",
  "https://yandex.com.tr/harita/?ll=127.1%2C37.53&pt=127.1215%2C37.5209&z=17",
  "https://yandex.ru/maps/?whatshere%5Bpoint%5D=127.1215%2C37.5209",
  "https://yandex.ru/maps/?rtext=37.5563,126.9775~37.5209,127.1215&rtt=auto",
  "https://2gis.kz/almaty/geo/127.1215,37.5209",
  "https://www.waze.com/ul?ll=37.5209%2C127.1215&navigate=yes",
  "https://www.bing.com/maps?cp=37.53%7E127.1&sp=point.37.5209_127.1215_Hall",
  "https://share.here.com/l/37.5209,127.1215,Hall?z=15",
  "https://citymapper.com/directions?startcoord=37.5563,126.9775&endcoord=37.5209,127.1215",
  "https://hall.example/about https://maps.google.com/?q=37.5209,127.1215",
  "nmap://place?lat=37.5209&lng=127.1215&name=Hall",
  "37.5209, 127.1215",
  "(37.5209,127.1215)",
  "[37.5209\t127.1215]\n",
  "37,5209; 127,1215",
  "37,5209, 127,1215",
  "３７．５２０９，１２７．１２１５",
  "37.5209° N, 127.1215° E",
  "N 37.5209 E 127.1215",
])("%s holds a pin", (text) => {
  expect(readPastedPin(text)).toEqual({ pin: HALL });
});

test.each([
  [`37°31'15.2"N 127°07'17.4"E`, 37.520889, 127.1215],
  ["37°31′15.2″S 127°07′17.4″W", -37.520889, -127.1215],
  ["37º 31’ 15.2” N, 127º 07’ 17.4” E", 37.520889, 127.1215],
  ["30.2672, −97.7431", 30.2672, -97.7431],
  ["51.4779, 0", 51.4779, 0],
  ["0, -78.45", 0, -78.45],
])("%s is %d, %d", (text, lat, lng) => {
  expect(readPastedPin(text)).toEqual({ pin: { lat, lng } });
});

test.each([
  "https://www.google.com/maps/@37.5209,127.1215,17z",
  "https://maps.google.com/?ll=37.5209,127.1215&q=Example+Hall",
  "https://maps.apple.com/?ll=37.5209,127.1215",
  "https://www.google.com/maps/place/Hall/@37.5209,127.1215,14z/data=!4m11!1m6!3m5!1s0x0:0x1!2sHotel!8m2!3d37.5563!4d126.9775!3m3!1s0x0:0x2!9m1!1b1",
  "https://waze.com/ul?q=Example%20Hall&ll=37.5209,127.1215",
  "nmap://map?lat=37.5209&lng=127.1215&zoom=12",
  "https://maps.apple.com/?q=Hall&sll=37.5209,127.1215",
  "geo:37.5209,127.1215?q=Example+Hall",
  "https://yandex.com/maps/?ll=127.1215%2C37.5209&z=17",
  "https://map.yahoo.co.jp/?lon=127.1215&lat=37.5209",
  "https://www.openstreetmap.org/#map=17/37.5209/127.1215",
])("%s holds only a viewport, which is no pin until someone says so", (text) => {
  expect(readPastedPin(text)).toEqual({ problem: "only_viewport", viewport: HALL });
});

test.each([
  ["https://maps.app.goo.gl/Example123", "link_without_pin"],
  ["[네이버 지도]\n별빛홀\nhttps://naver.me/xAbC123", "link_without_pin"],
  ["https://maps.google.com/?q=10,20+High+Street", "link_without_pin"],
  ["https://maps.google.com/?q=10,20,+High+Street", "link_without_pin"],
  ["https://maps.google.com/?q=1.01,+22+High+Street", "link_without_pin"],
  ["https://maps.google.com/?q=52,52,13,40", "link_without_pin"],
  ["https://maps.google.com/?q=40.7505,73.9934W", "link_without_pin"],
  ["geo:51.4779,-5.0E-4", "link_without_pin"],
  ["https://yandex.ru/maps/?rtext=55.75,37.62~10,20 Tverskaya", "link_without_pin"],
  ["https://map.kakao.com/link/by/car/Hotel,37.5563,126.9775/18577297", "link_without_pin"],
  ["https://map.kakao.com/?rt=523953,1084098", "link_without_pin"],
  ["https://maps.example/?ll=28.9784,41.0082&q=28.9784,41.0082", "link_without_pin"],
  ["https://google.com.maps.example/?q=28.9784,41.0082", "link_without_pin"],
  [
    "https://www.google.com/maps/dir/Hotel/Hall/data=!4m8!1m5!1m1!1s0x0:0x0!2m2!1d126.9775!2d37.5563!1m0",
    "link_without_pin",
  ],
  ["https://www.google.com/maps/dir/37.5563,126.9775//", "link_without_pin"],
  ["geo:0,0?q=Example+Hall", "link_without_pin"],
  ["91, 127.1", "pin_out_of_range"],
  ["37.5, 181", "pin_out_of_range"],
  ["0,0", "pin_out_of_range"],
  ["37,52", "unreadable_pin"],
  ["30.2672 (97.7431)", "unreadable_pin"],
  [`37°75'15"N 127°07'17"E`, "unreadable_pin"],
  ["424 Olympic-ro, Seoul", "unreadable_pin"],
])("%s gives no pin: %s", (text, problem) => {
  expect(readPastedPin(text)).toEqual({ problem });
});

test("any pin is read back from its own text and from a link", () => {
  const degrees = (most) => fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((n) => n / 1e6);
  const pins = fc.record({ lat: degrees(90), lng: degrees(180) }).filter(({ lat, lng }) => lat || lng);
  fc.assert(
    fc.property(pins, (pin) => {
      expect(readPastedPin(pinText(pin))).toEqual({ pin });
      expect(readPastedPin(`https://maps.google.com/?q=${encodeURIComponent(pinText(pin))}`)).toEqual({
        pin,
      });
    }),
    { seed: 2, numRuns: 300 },
  );
});

test("in mainland China a link gives a GPS position, or no pin if its map does not say how it is shifted", () => {
  const metresMoved = (link) => distanceM(readPastedPin(link, "CN").pin, { lat: 31.2304, lng: 121.4737 });
  const [amap, baidu] = [
    "https://uri.amap.com/marker?position=121.4737,31.2304",
    "https://api.map.baidu.com/marker?location=31.2304,121.4737",
  ];
  expect(readPastedPin(amap, "CN").pin).toEqual({
    lat: expect.closeTo(31.2323, 3),
    lng: expect.closeTo(121.4692, 3),
  });
  expect(metresMoved(baidu)).toBeGreaterThan(1000);
  expect(
    [`${amap}&coordinate=wgs84`, `${baidu}&coord_type=wgs84`, "31.2304, 121.4737"].map(metresMoved),
  ).toEqual([0, 0, 0]);
  expect(readPastedPin("https://maps.google.com/?q=31.2304,121.4737", "CN")).toEqual({
    problem: "shifted_map",
  });
  expect(readPastedPin("https://uri.amap.com/marker?position=114.17,22.3", "HK")).toEqual({
    problem: "shifted_map",
  });
});
