import type { EventFields } from "@lobbycall/domain/inputs/event";
import type { EventType } from "@lobbycall/domain/schemas/event";
import type { Locale } from "@lobbycall/domain/schemas/user";
import { randomUUID } from "node:crypto";

import { expect, type People } from "./test";
import { enterTour } from "../../dev/enterTour";

const CITIES = [
  ["Seoul", "서울", "KR", "Asia/Seoul"],
  ["Busan", "부산", "KR", "Asia/Seoul"],
  ["Fukuoka", "후쿠오카", "JP", "Asia/Tokyo"],
  ["Osaka", "오사카", "JP", "Asia/Tokyo"],
  ["Tokyo", "도쿄", "JP", "Asia/Tokyo"],
  ["Taipei", "타이베이", "TW", "Asia/Taipei"],
  ["Hong Kong", "홍콩", "HK", "Asia/Hong_Kong"],
  ["Manila", "마닐라", "PH", "Asia/Manila"],
  ["Bangkok", "방콕", "TH", "Asia/Bangkok"],
  ["Kuala Lumpur", "쿠알라룸푸르", "MY", "Asia/Kuala_Lumpur"],
  ["Singapore", "싱가포르", "SG", "Asia/Singapore"],
  ["Jakarta", "자카르타", "ID", "Asia/Jakarta"],
];
const BAND = "Mina Joon Hana Theo Sora Eli".split(" ");
const CREW = "Ana Ben Cleo Dae Emre Finn Gil Hyun Ines Jo Kai Lena Milo Nari Omar Pia Rui Sam".split(" ");

/** The first show day, in Seoul. */
export const SHOW_DAY = "2027-03-05";

const dateAfter = (date: string, days: number) =>
  new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);

/**
 * 25 people in two parties, and 12 cities. Each city has a travel day, a show day of 13 events (eight of them from the
 * soundcheck at 15:00 on) and a day off. The manager owns the tour, and travels with the band.
 */
export async function enterWorldTour(people: People, language: Locale = "en", firstShowDay = SHOW_DAY) {
  const say = (english: string, korean: string) => (language === "ko" ? korean : english);
  const manager = await people.create("Marcus Bell");
  const tour = await enterTour(manager, { name: say("Asia 2027", "2027 아시아 투어") });
  const join = (names: string[]) =>
    Promise.all(
      names.map(async (name) => {
        const account = await people.create(name);
        await tour.addMember(account, "member");
        return account;
      }),
    );
  const [band, crew] = [await join(BAND), await join(CREW)];
  const aParty = await tour.addParty(say("A party", "A팀"), [manager, ...band]);
  const bParty = await tour.addParty(say("B party", "B팀"), crew);
  const [ofBand, ofCrew] = [aParty, bParty].map(({ id }) => ({ partyIds: [id] }));

  const edits = CITIES.flatMap(([english, korean, countryCode, timezone], index) => {
    const [legId, city] = [randomUUID(), say(english, korean)];
    const [travelDay, showDay, dayOff] = [-1, 0, 1].map((day) => dateAfter(firstShowDay, 3 * index + day));
    const place = (locationName: string, street: string) => ({ locationName, address: `${street}, ${city}` });
    const hotel = place(say(`Hotel Maru ${city}`, `마루 호텔 ${city}`), "112 Harbour Road");
    const arena = place(say(`${city} Arena`, `${city} 아레나`), "1 Stadium Way");
    const airport = place(say(`${city} Airport`, `${city} 공항`), "Terminal 1");
    const to = ({ locationName, address }) => ({
      destinationName: locationName,
      destinationAddress: address,
    });
    const on =
      (date: string) =>
      (times: string, type: EventType, title: string, ...details: Partial<EventFields>[]) => {
        const [startLocal, endLocal] = times.split("–").map((time) => `${date}T${time}`);
        const set = Object.assign({ legId, type, title, startLocal, endLocal }, ...details);
        return { kind: "event", id: randomUUID(), set };
      };
    const [travel, show] = [on(travelDay), on(showDay)];
    return [
      { kind: "leg", id: legId, set: { city, countryCode, timezone, startDate: travelDay, endDate: dayOff } },
      travel("08:15", "call_time", say("Lobby call", "로비 집합")),
      travel("08:30–09:30", "pickup", say("Bus to the airport", "공항행 버스")),
      travel("12:00–14:00", "journey_flight", say(`Flight to ${city}`, `${city}행 항공편`), to(airport), {
        flightNumber: `KE${701 + index}`,
      }),
      travel("14:15–15:15", "pickup", say("Bus to the hotel", "호텔행 버스"), airport, to(hotel)),
      travel("15:30", "hotel_checkin", say("Hotel check-in", "호텔 체크인"), hotel),
      show("08:15", "call_time", say("Crew call", "크루 집합"), hotel, ofCrew),
      show("08:30–09:00", "pickup", say("Crew bus", "크루 버스"), hotel, to(arena), ofCrew),
      show("09:00–13:00", "call_time", say("Load-in", "장비 반입"), arena, ofCrew),
      show("13:45", "call_time", say("Band call", "밴드 집합"), hotel, ofBand),
      show("14:00–14:30", "pickup", say("Van to the arena", "공연장행 차량"), hotel, to(arena), ofBand),
      show("15:00–16:00", "call_time", say("Soundcheck", "사운드체크"), arena),
      show("16:30", "call_time", say("Meet and greet", "팬 미팅"), arena, ofBand),
      show("17:00", "call_time", say("Dinner", "저녁 식사"), arena),
      show("18:00", "call_time", say("Doors", "관객 입장"), arena),
      show("19:00–21:00", "show", say(`${city} show`, `${city} 공연`), arena),
      show("21:15", "call_time", say("Load-out", "장비 철수"), arena, ofCrew),
      show("22:00–22:30", "pickup", say("Van to the hotel", "호텔행 차량"), arena, to(hotel), ofBand),
      show("23:30", "pickup", say("Night bus", "심야 버스"), arena, to(hotel), ofCrew),
    ];
  });
  const { results } = await manager.api.post<{ results: object[] }>(`${tour.path}/edits`, {
    editId: randomUUID(),
    edits,
  });
  expect(results.filter((result) => "error" in result)).toEqual([]);

  /** As the server has them, in order. */
  const eventsOn = async (date: string) =>
    (await tour.read()).events
      .filter((event) => event.date === date)
      .sort((a, b) => a.startLocal.localeCompare(b.startLocal));
  return { ...tour, say, manager, band, crew, aParty, bParty, eventsOn };
}
