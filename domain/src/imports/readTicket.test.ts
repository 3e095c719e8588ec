import { expect, test } from "vitest";

import { draftFromTicket, isBoardingPass } from "./draftFromTicket";
import { readTicket } from "./readTicket";
import { anOccasion, BOARDING_PASS, typedPage } from "./testing/typed";

const read = (text: string, barcodes: string[] = []) => readTicket([typedPage(text)], barcodes, "2027-03-01");

test("a boarding pass's barcode outranks its print, and its year is marked as a guess", () => {
  expect(read("Seat: 99Z\nBoarding: 13:50\nDeparture time: 14:30", [BOARDING_PASS])).toEqual({
    fields: {
      passenger: "PARK/MINA",
      flightNumber: "KE17",
      from: "ICN",
      to: "LAX",
      date: "2027-03-05",
      time: "14:30",
      seat: "32A",
      bookingReference: "X7K9QP",
    },
    unconfirmedFields: ["date"],
  });
});

test("a printed year confirms the barcode's date", () => {
  expect(read("Date: 05MAR27", [BOARDING_PASS])).toMatchObject({
    fields: { date: "2027-03-05" },
    unconfirmedFields: [],
  });
});

test("values are found under their labels", () => {
  const { fields } = read(`
    PASSENGER          BOOKING REF
    Marcus Bell        QX7P2M
    FROM     TO        FLIGHT    SEAT
    LHR      BER       BA 982    14C
    DATE               BOARDING     DEPARTS
    3 May 2027         08:05        08:45`);
  expect(fields).toEqual({
    passenger: "Marcus Bell",
    bookingReference: "QX7P2M",
    from: "LHR",
    to: "BER",
    flightNumber: "BA982",
    seat: "14C",
    date: "2027-05-03",
    time: "08:45",
  });
});

test("a Korean e-ticket is read", () => {
  const { fields } = read(`
    승객 성명 Passenger Name   HAN/JIWOO
    예약번호: 6XK2PL    발행일: 2027.01.20
    편명: OZ1085
    출발: 김포 2027.03.05 08:40
    도착: 하네다 2027.03.05 10:45`);
  expect(fields).toEqual({
    passenger: "HAN/JIWOO",
    bookingReference: "6XK2PL",
    flightNumber: "OZ1085",
    from: "GMP",
    to: "HND",
    date: "2027-03-05",
    time: "08:40",
  });
});

test("the time of boarding is not taken for that of departure", () => {
  expect(read("Flight: BA982\nBoarding time 08:05").fields).toEqual({ flightNumber: "BA982" });
});

test.each([
  [
    "Hotel voucher\nHotel Amano\nAuguststraße 43, 10119 Berlin\nGuest name: Sora Kim\nConfirmation number: 4821.339.107\nCheck-in    Check-out\n5 Mar 2027  8 Mar 2027",
    {
      hotel: "Hotel Amano",
      address: "Auguststraße 43, 10119 Berlin",
      passenger: "Sora Kim",
      bookingReference: "4821.339.107",
    },
  ],
  [
    "숙소명: 파도호텔\n주소: 부산광역시 해운대구 해변로 20\n투숙객: 김소라\n예약 번호: H-20481\n체크인: 2027년 3월 5일 15:00\n체크아웃: 2027년 3월 8일 11:00",
    {
      hotel: "파도호텔",
      address: "부산광역시 해운대구 해변로 20",
      passenger: "김소라",
      bookingReference: "H-20481",
    },
  ],
])("a voucher gives its hotel, guest and dates: %#", (text, fields) => {
  expect(read(text).fields).toEqual({ ...fields, checkIn: "2027-03-05", checkOut: "2027-03-08" });
});

test("every code that was read from a picture is marked unconfirmed", () => {
  expect(read("Ticket¿\nName: Sora Kim\nFlight: BA982\nPNR: QX7P2M").unconfirmedFields).toEqual([
    "flightNumber",
    "bookingReference",
  ]);
});

test("a barcode that is no boarding pass gives nothing", () => {
  expect(() => read("", ["Meet us at the merch table after the show, and bring a friend or two"])).toThrow(
    expect.objectContaining({ code: "nothing_found" }),
  );
});

test("a boarding pass that is imported gives its one flight", () => {
  const text = "Boarding pass\nGate: 12\nDeparture: 14:30";
  expect(isBoardingPass([typedPage(text)])).toBe(true);
  expect(draftFromTicket(read(text, [BOARDING_PASS]), typedPage(text), anOccasion()).events).toMatchObject([
    {
      title: "KE17 Seoul → Los Angeles",
      startLocal: "2027-03-05T14:30",
      timezone: "Asia/Seoul",
      unconfirmedFields: ["date"],
    },
  ]);
});

test("an itinerary that lists gates and seats is no boarding pass", () => {
  const flights =
    "Date         Flight   Gate   Seat\n2027-03-05   KE17     12     3A\n2027-03-09   KE18     40     7C";
  expect(isBoardingPass([typedPage(flights)])).toBe(false);
});
