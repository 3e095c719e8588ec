import { paper } from "../../dev/demo/papers";
import { button, expectSaved, picker, textbox } from "../support/planning";
import { expect, test } from "../support/screens";
import { countTaps } from "../support/taps";
import { enterWorldTour } from "../support/worldTour";

const LOS_ANGELES = "America/Los_Angeles";

/** The A party has flown ahead, and the B party's 23:50 from Seoul on 5 March has just been cancelled. */
async function strandTheCrew(people, language) {
  const tour = await enterWorldTour(people, language, "2027-04-05");
  const { say, crew, manager, path } = tour;
  const days = (first, last) => ({ startDate: `2027-03-0${first}`, endDate: `2027-03-0${last}` });
  const here = await tour.addLeg({ city: say("Seoul", "서울"), countryCode: "KR", ...days(3, 5) });
  const city = say("Los Angeles", "로스앤젤레스");
  const there = await tour.addLeg({ city, countryCode: "US", timezone: LOS_ANGELES, ...days(5, 8) });
  const place = (locationName, address) => ({ locationName, address });
  const to = ({ locationName, address }) => ({ destinationName: locationName, destinationAddress: address });
  const maru = place(say("Hotel Maru", "마루 호텔"), say("31 Sowol-ro, Seoul", "서울 소월로 31"));
  const larkin = place(say("The Larkin", "라킨 호텔"), "939 Figueroa St");
  const icn = place(say("Incheon (ICN)", "인천공항 (ICN)"), say("Terminal 2", "제2터미널"));
  const lax = place(`${city} (LAX)`, "1 World Way");
  function add(leg, type, title, times, ...details) {
    const [startLocal, endLocal] = times.split("–").map((time) => `2027-03-0${time.replace(" ", "T")}`);
    return tour.addEvent(Object.assign({ legId: leg.id, type, title, startLocal, endLocal }, ...details));
  }
  const ours = { partyIds: [tour.bParty.id] };
  const checkIn = say("Hotel check-in", "호텔 체크인");
  const room = await add(here, "hotel_checkin", checkIn, "3 15:00–5 11:00", maru, ours);
  await add(here, "call_time", say("Lobby call", "로비 집합"), "5 20:10", maru, ours);
  await add(here, "pickup", say("Bus to the airport", "공항행 버스"), "5 20:25", maru, to(icn), ours);
  const title = say("Flight to Los Angeles", "로스앤젤레스행 항공편");
  const ke11 = { flightNumber: "KE11", endTimezone: LOS_ANGELES };
  const flight = await add(here, "journey_flight", title, "5 23:50–5 17:50", icn, to(lax), ke11, ours);
  await add(there, "pickup", say("Bus to the hotel", "호텔행 버스"), "5 19:00", lax, to(larkin), ours);
  await add(there, "hotel_checkin", checkIn, "5 15:00–8 11:00", larkin);
  const dinner = await add(there, "call_time", say("Dinner", "저녁 식사"), "5 21:00", larkin);

  const pass = { fileName: "Ana.pdf", bytes: await paper("Boarding pass", []), forUserId: crew[0].id };
  await tour.upload({ ...pass, eventId: flight.id, date: flight.date, kind: "ticket" });
  await manager.api.post(`${path}/invites`, {
    role: "member",
    email: `yuna-${tour.id.slice(0, 4)}@example.com`,
    ...ours,
  });
  const { cursor: changedAt } = await tour.read();
  await Promise.all([...tour.band, ...crew].map(({ api }) => api.put(`${path}/changes/seen`, { changedAt })));
  await manager.api.put(`${path}/flights`, { eventId: flight.id, status: "cancelled" });
  return { ...tour, room, flight, dinner };
}

test("one party's flight is rebooked for the next morning, across the date line", async ({
  people,
  shot,
  t,
  language,
}) => {
  const tour = await strandTheCrew(people, language);
  const { room, flight, dinner } = tour;
  const page = await people.signIn(tour.manager, {
    now: "2027-03-05T23:10+09:00",
    path: `/tour/${tour.id}/edit-event/${flight.id}`,
  });
  const sheet = page.getByRole("dialog");
  const taps = await countTaps(page, async () => {
    await picker(page, t("fields.date")).click();
    await sheet.getByRole("button", { name: /\b6 March|3월 6일/ }).click();
    await textbox(page, t("editor.when.journey.start")).fill("09:30");
    await textbox(page, t("editor.when.journey.end")).fill("03:30");
    await button(page, t("editor.saveChanges")).click();
    await sheet
      .getByRole("checkbox", { name: t("today.row.checkOut", { title: room.locationName }) })
      .click();
    const save = button(page, t("offers.saveEvents", { count: 5 }));
    await expect(save).toBeEnabled();
    await shot(page, "stranded-offers");
    await save.click();
  });
  expect(taps).toBe(5);
  await expectSaved(tour, { id: room.id, endLocal: "2027-03-06T05:50" });
  await expectSaved(tour, { id: dinner.id, startLocal: dinner.startLocal });
  await expect(page.getByTestId("chase-line")).toContainText(tour.say("Lobby call", "로비 집합"));
  await shot(page, "stranded-manager");
  await page.getByTestId("chase-line").click();
  const invited = page.getByTestId("not-seen-row").last();
  await expect(invited).toContainText(t("crew.invited"));
  await invited.scrollIntoViewIfNeeded();
  await shot(page, "stranded-chase");

  const phone = await people.signIn(tour.crew[0], { now: "2027-03-06T05:40+09:00" });
  const card = phone.getByTestId("next-journey");
  await expect(card).toHaveText(/05:50.*06:05.*09:30/);
  await expect(card.getByTestId("ticket-chip")).toHaveText(/For KE11 on 5 Mar|3월 5일 KE11편/);
  await shot(phone, "stranded-card");
  const hotel = phone.getByTestId("day-hotel");
  await expect(hotel).toContainText(room.locationName);
  await hotel.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await shot(phone, "stranded-hotel");
  await phone.getByTestId("changes-badge").click();
  const report = phone.getByTestId("change-card").nth(1);
  await expect(report).toHaveText(
    /B party.*Cancelled.*Now: Sat 6 Mar 09:30|B팀.*결항.*현재: 3월 6일 \(토\) 09:30/,
  );
  await report.scrollIntoViewIfNeeded();
  await shot(phone, "stranded-feed");
});
