import fc from "fast-check";
import { expect, test } from "vitest";

import { pinText, readPastedPin } from "./pastedPin";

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
  "https://maps.apple.com/?q=Hall&sll=37.5209,127.1215",
  "geo:37.5209,127.1215?q=Example+Hall",
  "https://www.openstreetmap.org/#map=17/37.5209/127.1215",
])("%s holds only a viewport, which is no pin until someone says so", (text) => {
  expect(readPastedPin(text)).toEqual({ problem: "only_viewport", viewport: HALL });
});

test.each([
  ["https://maps.app.goo.gl/Example123", "link_without_pin"],
  ["[네이버 지도]\n별빛홀\nhttps://naver.me/xAbC123", "link_without_pin"],
  ["https://maps.google.com/?q=10,20+High+Street", "link_without_pin"],
  ["https://maps.google.com/?q=10,20,+High+Street", "link_without_pin"],
  ["https://map.kakao.com/?rt=523953,1084098", "link_without_pin"],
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
