import { describe, expect, test } from "vitest";

import { hotelOf } from "./hotel";
import { at, flight, ground, march, ME, pickup, reported, show, stay, tourOf } from "./testing/tours";
import { todayOf } from "./today";
import { aLeg, uuid } from "../testing/records";

const NEXT_LEG = { legId: uuid(30) };
const legs = [
  aLeg({ endDate: march(9) }),
  aLeg({ id: NEXT_LEG.legId, startDate: march(5), endDate: march(9) }),
];

/** At a moment of today or, given a number, on that day seen from another. */
function hotel(events, when) {
  const tour = tourOf(events, { legs });
  const found =
    typeof when === "number" ? hotelOf(tour, march(when)) : hotelOf(tour, todayOf(tour, at(when)), at(when));
  return found && `${found.isCheckOutDay ? "leaving " : ""}${found.stay.title}`;
}

test.each([
  ["an hour earlier", "5 14:00 Seoul", null],
  ["a day earlier", "4 14:00 Seoul", "7 11:00 Seoul"],
])("a hotel that names me comes before everyone's, though I check in %s", (_, from, to) => {
  const events = [
    stay("Everyone's", "5 15:00 Seoul", to),
    stay("Mine", from, to, { connectedUserIds: [ME] }),
  ];
  expect([5, 6].map((day) => hotel(events, day))).toEqual(["Mine", "Mine"]);
});

describe("on the day of a move", () => {
  const toTaipei = flight("flight", "5 14:00 Osaka", "5 16:00 Taipei");
  const taipei = stay("Taipei", "5 18:00 Taipei", null, NEXT_LEG);
  const open = stay("Osaka", "3 15:00 Osaka");

  test.each([
    ["check out", [stay("Osaka", "3 15:00 Osaka", "5 11:00 Osaka"), toTaipei], "10:59", "11:00"],
    ["am picked up for the airport", [open, pickup("van", "5 10:00 Osaka"), toTaipei], "09:59", "10:00"],
    ["fly", [open, toTaipei], "13:59", "14:00"],
    ["fly late", [open, reported(toTaipei, "delayed", "5 21:00 Osaka")], "20:59", "21:00"],
    ["leave by land", [open, ground("ferry", "5 09:00 Osaka")], "08:59", "09:00"],
  ])("it is the hotel that I am in until I %s", (_, events, last, first) => {
    const hotels = ["01:30", last, first].map((time) => hotel([...events, taipei], `5 ${time} Osaka`));
    expect(hotels).toEqual(["leaving Osaka", "leaving Osaka", "Taipei"]);
  });

  test("a cancelled flight takes me nowhere", () => {
    expect(hotel([open, reported(toTaipei, "cancelled"), taipei], "5 22:00 Osaka")).toBe("Osaka");
  });

  const checkedOut = stay("Osaka", "3 15:00 Osaka", "5 11:00 Osaka");
  const cancelled = reported(toTaipei, "cancelled");

  test.each([
    ["the airline cancels", [cancelled], null],
    ["a planner cancels", [{ ...toTaipei, cancelled: true }], null],
    ["it is delayed overnight", [reported(toTaipei, "delayed", "6 10:00 Osaka")], "Taipei"],
    [
      "I am rebooked for the next day",
      [cancelled, flight("new", "6 10:00 Osaka", "6 12:00 Taipei")],
      "Taipei",
    ],
    [
      "I take the next day's ferry",
      [cancelled, ground("ferry", "6 08:00 Osaka", "6 19:00 Taipei")],
      "Taipei",
    ],
  ])("the hotel beyond a flight is not mine before I get there, when %s", (_, journeys, nextNight) => {
    const hotels = ["5 22:00 Osaka", "6 22:00 Osaka"].map((when) =>
      hotel([checkedOut, ...journeys, taipei], when),
    );
    expect(hotels).toEqual(["leaving Osaka", nextNight]);
  });

  test("within one zone, a cancelled flight leaves me the room booked for the wait, or the far one by train", () => {
    const home = flight("flight", "5 14:00 Osaka", "5 15:10 Osaka", { locationName: "Itami (ITM)" });
    const events = [
      checkedOut,
      reported(home, "cancelled", null, "5 12:00 Osaka"),
      stay("Tokyo", "5 18:00 Osaka", null, NEXT_LEG),
    ];
    const inn = stay("Airport inn", "5 15:00 Osaka", null, { updatedAt: "2027-03-05T04:00:00.000Z" });
    const added = [[], [inn], [ground("train", "5 16:00 Osaka")]];
    expect(added.map((more) => hotel([...events, ...more], "5 22:00 Osaka"))).toEqual([
      "leaving Osaka",
      "Airport inn",
      "Tokyo",
    ]);
  });

  test.each(["Taipei", "Osaka"])(
    "a flight to %s's zone that is moved to the next day takes me to its hotel only then",
    (zone) => {
      const events = [
        checkedOut,
        stay("Far", `5 18:00 ${zone}`, null, { ...NEXT_LEG, locationName: "Hotel Maru" }),
        flight("flight", "6 08:00 Osaka", `6 10:00 ${zone}`),
        pickup("van", `6 10:30 ${zone}`, null, { destinationName: "Hotel Maru" }),
      ];
      const moments = ["5 22:00 Osaka", "6 05:40 Osaka", "6 22:00 Osaka", 7];
      expect(moments.map((when) => hotel(events, when))).toEqual(["leaving Osaka", "Far", "Far", "Far"]);
    },
  );

  test("within one zone and with no ride, a moved flight is the way to a hotel in the town of the show that follows", () => {
    const nights = (address, ...more) => {
      const moved = flight("flight", "6 08:00 Osaka", "6 10:00 Osaka");
      const room = stay("Room", "5 18:00 Osaka", null, { ...NEXT_LEG, address });
      const events = [checkedOut, room, moved, show("show", "6 20:00 Osaka", null, NEXT_LEG), ...more];
      return ["5 22:00 Osaka", "6 23:00 Osaka"].map((when) => hotel(events, when));
    };
    const inTown = `1 Harbour Road, ${legs[1].city}`;
    expect(nights(inTown)).toEqual(["leaving Osaka", "Room"]);
    expect(nights("By the airport, Osaka")).toEqual(["Room", null]);
    expect(nights(inTown, ground("train", "5 13:00 Osaka"))).toEqual(["Room", null]);
    expect(nights(inTown, show("first night", "5 20:00 Osaka", null, NEXT_LEG))).toEqual(["Room", null]);
  });

  test.each([
    ["in the small hours", "6 02:00 Taipei", "5 15:00 Taipei"],
    ["back across the date line", "5 17:00 LA", "5 19:00 LA"],
  ])("tomorrow's flight that lands %s gets me to tonight's hotel", (_, landing, checkIn) => {
    const events = [flight("flight", "6 00:30 Osaka", landing), stay("Far", checkIn, null, NEXT_LEG)];
    expect(hotel(events, 5)).toBe("Far");
  });

  test("the night bus has taken me away already", () => {
    const bus = ground("bus", "5 01:30 Osaka", null, { date: march(4) });
    expect(hotel([open, bus, taipei], "5 08:00 Osaka")).toBe("Taipei");
  });
});

describe("a stay without a check-out", () => {
  const seoul = stay("Seoul", "2 15:00 Seoul");
  const late = flight("flight", "5 23:50 Seoul", "6 02:00 Osaka");

  test("stops at my next flight", () => {
    expect([4, 5, 6].map((day) => hotel([seoul, late], day))).toEqual(["Seoul", null, null]);
    expect(hotel([seoul, flight("flight", "5 09:00 Seoul", "5 11:00 Osaka")], "5 12:00 Osaka")).toBeNull();
    expect(hotel([seoul, flight("flight", "5 ? Seoul")], 5)).toBeNull();
  });

  test("goes on when that flight is cancelled, or delayed to the next day", () => {
    expect(hotel([seoul, reported(late, "cancelled")], 5)).toBe("Seoul");
    expect(hotel([seoul, reported(late, "delayed", "6 10:00 Seoul")], 5)).toBe("Seoul");
  });

  test.each(["Osaka", "Seoul"])(
    "does not stop at the evening flight from %s that brings me there",
    (city) => {
      const events = [
        stay("Jeju", "5 15:00 Seoul", null, NEXT_LEG),
        flight("in", `5 18:00 ${city}`, "5 20:00 Seoul"),
      ];
      expect([5, 6, "5 21:00 Seoul"].map((when) => hotel(events, when))).toEqual(["Jeju", "Jeju", "Jeju"]);
    },
  );
});

test("a room that I keep while I fly elsewhere is mine again when I am back", () => {
  const events = [
    stay("Seoul", "1 15:00 Seoul", "6 11:00 Seoul"),
    flight("out", "2 09:00 Seoul", "2 11:00 Osaka"),
    flight("back", "4 09:00 Osaka", "4 11:00 Seoul"),
  ];
  expect([1, 2, 3, 4].map((day) => hotel(events, day))).toEqual(["Seoul", null, null, "Seoul"]);
});
