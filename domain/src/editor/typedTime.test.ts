import fc from "fast-check";
import { expect, test } from "vitest";

import { eveningOf, readTypedTime } from "./typedTime";

test.each(
  Object.entries({
    "07:30": [
      "730",
      "0730",
      "7.30",
      "7,30",
      "7 30",
      " 07:30 ",
      "7:30am",
      "７：３０",
      "7시 반",
      "아침 7시30분",
      "07:30:00",
    ],
    "19:30": [
      "7:30 pm",
      "730p",
      "7.30 P.M.",
      "7:30\u202FPM",
      "19h30",
      "19H30",
      "1930hrs",
      "19.30 Uhr",
      "19:30 pm",
      "PM 7:30",
      "오후 7시 30분",
      "오후 7:30".normalize("NFD"),
      "저녁 7시반",
      "\u200E19:30",
    ],
    "19:00": ["19", "7pm", "19h", "19시"],
    "07:05": ["705", "7시 5분"],
    "12:00": ["noon", "정오", "12 pm", "오후 12시", "낮 12시"],
    "00:00": ["0", "midnight", "자정", "12am", "오전 12시", "밤 12시"],
    "01:00": ["새벽 1시", "밤 1시"],
    "13:00": ["낮 1시"],
    "23:00": ["밤 11시"],
  }).flatMap(([time, texts]) => texts.map((text) => [text, time])),
)("%s is read as %s", (text, time) => {
  expect(readTypedTime(text)).toEqual({ time });
});

test.each([
  ["25:00", "no_such_hour"],
  ["2400", "no_such_hour"],
  ["7:75", "no_such_minute"],
  ["19:30 am", "wrong_half_of_day"],
  ["오후 0:30", "wrong_half_of_day"],
  ["7:3", "unreadable_time"],
  ["7.5", "unreadable_time"],
  ["7:30-8:30", "unreadable_time"],
  ["19:30 PST", "unreadable_time"],
  ["오전 7:30 pm", "unreadable_time"],
  ["soon", "unreadable_time"],
])("%s is refused as %s, and not guessed at", (text, problem) => {
  expect(readTypedTime(text)).toEqual({ problem });
});

test("only a morning time has an evening that may have been meant", () => {
  expect(["07:30", "11:00", "01:30", "12:00"].map(eveningOf)).toEqual(["19:30", "23:00", null, null]);
});

test("every minute of the day is read back from every way of writing it", () => {
  fc.assert(
    fc.property(fc.nat(23), fc.nat(59), (hour, minute) => {
      const [hh, mm] = [hour, minute].map((part) => String(part).padStart(2, "0"));
      const twelve = hour % 12 || 12;
      const [english, korean] = hour < 12 ? ["am", "오전"] : ["pm", "오후"];
      const texts = [
        `${hour}${mm}`,
        `${hh}.${mm}`,
        `${hour}h${mm}`,
        `${twelve}:${mm} ${english}`,
        `${korean} ${twelve}시 ${minute}분`,
      ];
      for (const text of texts) expect(readTypedTime(text)).toEqual({ time: `${hh}:${mm}` });
    }),
    { seed: 1, numRuns: 500 },
  );
});
