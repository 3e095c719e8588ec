import { encode } from "bcbp";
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
  expect(draftFromTicket([typedPage(text)], [BOARDING_PASS], anOccasion()).events).toMatchObject([
    {
      title: "KE17 Seoul → Los Angeles",
      startLocal: "2027-03-05T14:30",
      timezone: "Asia/Seoul",
      unconfirmedFields: ["date"],
    },
  ]);
});

const TWO_FLIGHTS = `
  Boarding pass
  FROM    TO      FLIGHT     GATE    SEAT
  ICN     FRA     LH713      12      3A
  DATE            BOARDING   DEPARTS
  5 Mar 2027      11:50      12:20

  FROM    TO      FLIGHT     GATE    SEAT
  FRA     GVA     LH1228     40      7C
  DATE            BOARDING   DEPARTS
  5 Mar 2027      20:20      20:50`;

function barcodeOf(issued: string, ...flights: string[]) {
  const legs = flights.map((flight) => {
    const [departureAirport, arrivalAirport, flightNumber] = flight.split(" ");
    const booking = { operatingCarrierPNR: "QX7P2M", operatingCarrierDesignator: "LH" };
    return { ...booking, departureAirport, arrivalAirport, flightNumber, flightDate: new Date("2027-03-05") };
  });
  return encode({ data: { passengerName: "PARK/MINA", issuanceDate: new Date(issued), legs } });
}

test.each([
  ["its barcode", [barcodeOf("2027-03-04", "ICN FRA 0713", "FRA GVA 1228")]],
  ["no barcode", []],
])("a pass with two flights and %s gives those two", (_, barcodes) => {
  expect(draftFromTicket([typedPage(TWO_FLIGHTS)], barcodes, anOccasion()).events).toMatchObject([
    { type: "journey_flight", flightNumber: "LH713", startLocal: "2027-03-05T12:20", timezone: "Asia/Seoul" },
    {
      type: "journey_flight",
      flightNumber: "LH1228",
      startLocal: "2027-03-05T20:50",
      timezone: "Europe/Berlin",
    },
  ]);
});

test("a barcode's date of issue does not decide the flight's year", () => {
  expect(read("", [barcodeOf("2021-03-04", "ICN FRA 0713")]).fields.date).toBe("2027-03-05");
});
