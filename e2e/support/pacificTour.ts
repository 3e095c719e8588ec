import type { EventFields } from "@lobbycall/domain/inputs/event";
import type { EventType } from "@lobbycall/domain/schemas/event";
import type { Locale } from "@lobbycall/domain/schemas/user";

import type { Account } from "../../dev/api";
import { enterTour } from "../../dev/enterTour";

const LOS_ANGELES = "America/Los_Angeles";

/** Friday 5 March 2027: a pickup in Seoul, the flight across the date line, and the van that meets it. */
export async function enterPacificTour(owner: Account, language: Locale = "en") {
  const say = (english: string, korean: string) => (language === "ko" ? korean : english);
  const tour = await enterTour(owner, { name: say("Spring 2027", "2027 봄 투어") });
  const seoul = await tour.addLeg({
    city: say("Seoul", "서울"),
    countryCode: "KR",
    startDate: "2027-03-02",
    endDate: "2027-03-05",
  });
  const losAngeles = await tour.addLeg({
    city: say("Los Angeles", "로스앤젤레스"),
    countryCode: "US",
    timezone: LOS_ANGELES,
    startDate: "2027-03-05",
    endDate: "2027-03-08",
  });
  const addTo =
    (legId: string) =>
    (type: EventType, title: string, startLocal: string | null, fields: Partial<EventFields> = {}) =>
      tour.addEvent({ legId, type, title, startLocal, ...fields });
  const [inSeoul, inLosAngeles] = [addTo(seoul.id), addTo(losAngeles.id)];

  const pickup = await inSeoul(
    "pickup",
    say("Van to Incheon Airport", "인천공항행 차량 픽업"),
    "2027-03-05T07:30",
    {
      locationName: say("Hotel Maru, main lobby", "마루 호텔 1층 로비"),
      address: say("112 Yanghwa-ro, Mapo-gu, Seoul", "서울 마포구 양화로 112"),
    },
  );
  const flight = await inSeoul(
    "journey_flight",
    say("KE017 to Los Angeles", "KE017 로스앤젤레스행"),
    "2027-03-05T14:30",
    {
      endLocal: "2027-03-05T08:30",
      endTimezone: LOS_ANGELES,
      carrier: say("Korean Air", "대한항공"),
      flightNumber: "KE017",
      locationName: say("Incheon International Airport (ICN)", "인천국제공항 (ICN)"),
      address: say("272 Gonghang-ro, Jung-gu, Incheon", "인천 중구 공항로 272"),
      destinationName: "Los Angeles International Airport (LAX)",
    },
  );
  await inLosAngeles("journey_ground", say("Van to the hotel", "호텔행 차량"), "2027-03-05T10:00", {
    locationName: say("Arrivals, pillar B4", "도착층 B4 기둥"),
    address: "380 World Way, Los Angeles, CA",
    destinationName: "The Larkin Hotel",
  });
  return { ...tour, say, inSeoul, inLosAngeles, pickup, flight };
}
