import { describe, expect, it } from "vitest";

import { findFlightNumber } from "../language/flights";
import { draftOf, eventsIn, startsIn } from "../testing/typed";

const dayOf = (...lines: string[]) => ["Saturday 6 March 2027, Leeds", ...lines].join("\n");
const LIST = "Tour 2027\n5 March – Leeds, Blue Door\n6 March – Derby, Old Mill";

describe("numbers that are no dates", () => {
  it("reads a schedule's dotted times as times, though each could be a date", () => {
    expect(startsIn(dayOf("10.10 Load in", "11.05 Soundcheck", "19.10 Show"))).toEqual([
      "2027-03-06 10:10 Load in",
      "2027-03-06 11:05 Soundcheck",
      "2027-03-06 19:10 Show",
    ]);
  });

  it("takes 2.5 hours for no day in May", () => {
    const { events } = draftOf(dayOf("14:00 Rehearsal, 2.5 hours", "20:00 Show"));
    expect(events.map(({ date }) => date)).toEqual(["2027-03-06", "2027-03-06"]);
  });

  it("takes a 1st set for no day, and doubts the days of a list that seems to have gone back", () => {
    expect(startsIn("7th March 2027 Corn Hall, Leeds\n1st set 8pm")).toEqual(["2027-03-07 20:00 1st set"]);
    expect(
      startsIn("20th March 2027 Corn Hall, Leeds\n1st Overby Scout Hall\n22nd Old Mill, Derby").at(-1),
    ).toBe("2027-04-22? Old Mill");
  });
});

describe("a schedule's wording", () => {
  it("marks a guessed time", () => {
    expect(startsIn(dayOf("14:30ish Soundcheck", "20:00? Show"))).toEqual([
      "2027-03-06 14:30? Soundcheck",
      "2027-03-06 20:00? Show",
    ]);
  });

  it("puts a show where the ride went, whatever is done on arrival", () => {
    for (const arrival of ["Arrive/Use Restrooms", "Arrive at Stadium"]) {
      const sheet = `March 6, 2027\n1:00 pm On the road to Echo Stadium in Parker\n2:00 pm ${arrival}\n4:00 pm Perform`;
      expect(eventsIn(sheet).at(-1)).toMatch(/^03-06T16:00 show Parker \/ Echo Stadium /);
      expect(eventsIn(sheet).join()).not.toContain("Restrooms");
    }
  });

  it("knows the small town after a concert's venue", () => {
    const tour = `Tour 2027
May 3 - sight-seeing; 19.30 concert at the Old Mill, Cardiff
May 4 - sight-seeing; 19.30 concert at the Corn Hall in Brecon (shared with our hosts`;
    expect(eventsIn(tour).at(-1)).toMatch(/^05-04T19:30 show Brecon \/ Corn Hall(?: city|$)/);
  });

  it("reads a flight's number after a #", () => {
    expect(["UA #212", "United, flight # 212"].map((text) => findFlightNumber(text)?.flightNumber)).toEqual([
      "UA212",
      "UA212",
    ]);
  });
});

describe("a list's wording", () => {
  it("makes no show of a visit or of a sale", () => {
    expect(eventsIn(`${LIST}\n7 March – Visit Railway Museum\nGeneral sale 10am, 2 February`).length).toBe(2);
  });

  it("keeps a first line that has no town", () => {
    expect(eventsIn(LIST.replace("\n", "\n4 March – Winter Picnic\n"))[0]).toBe(
      "03-04 show ? / Winter Picnic city:unknown_city",
    );
  });

  it("marks a name after an @ if the venue seems to stand before it", () => {
    expect(eventsIn(`${LIST}\n7 March – Bristol, Quay Theatre @ Northfields`).at(-1)).toContain(
      "locationName:several_names",
    );
  });

  it("reads a Korean notice's sentence and labels", () => {
    for (const notice of [
      "2027년 5월 3일 오후 4시부터 한빛 아트홀에서 봄 음악회를 개최한다.",
      "1. 연주일시: 2027.05.03(월) 오후 4시\n2. 연주장소: 한빛 아트홀",
    ])
      expect(draftOf(notice).events).toMatchObject([
        { startLocal: "2027-05-03T16:00", locationName: "한빛 아트홀" },
      ]);
  });
});
