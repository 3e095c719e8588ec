import { expect, test } from "vitest";

import { readFiledTicket } from "./holdersPages";
import { patchDocument } from "../../documents/details";
import { documentPatchInput } from "../../inputs/document";
import { aDocument, aMember, uuid } from "../../testing/records";
import { typedPage } from "../testing/typed";

const people = ["Mina Park", "Theo Brandt", "Ana Reyes"].map((displayName, at) =>
  aMember({ userId: uuid(at), displayName }),
);
const PASSES = [
  ["PARK/MINA", "KE17 ICN-LAX", "32A"],
  ["PARK/MINA", "DL402 LAX-JFK", "11C"],
  ["BRANDT/THEO", "KE17 ICN-LAX", "32B"],
  ["BRANDT/THEO", "DL402 LAX-JFK", "11D"],
].map(([name, flight, seat]) =>
  typedPage(`Boarding pass\nPassenger: ${name}\nFlight: ${flight} 5 Mar 2027 14:30\nSeat: ${seat}`),
);
const read = (holder, flightNumber) =>
  readFiledTicket(PASSES, async () => [], {
    around: "2027-03-05",
    flightNumber,
    holder: { userId: uuid(holder), people },
  });

test("of a party's passes, the holder's for the event's flight is read", async () => {
  expect(await read(1, "DL402")).toMatchObject({
    fields: { passenger: "BRANDT/THEO", flightNumber: "DL402", seat: "11D" },
    unconfirmedFields: [],
  });
});

test("what may be another person's, or is another flight's, is marked", async () => {
  expect((await read(2, "KE17")).unconfirmedFields).toEqual(["passenger", "seat"]);
  expect((await read(0, "KE11")).unconfirmedFields).toContain("flightNumber");
});

test("values are kept only with the file that they were read from, and a date must be one", () => {
  const [document, extracted] = [aDocument(), { seat: "32A" }];
  expect(patchDocument(document, { extracted, readFrom: document.sha256 }).extracted).toEqual(extracted);
  expect(() => patchDocument(document, { extracted, readFrom: "another" })).toThrow("replaced");
  const kept = (values) => documentPatchInput.safeParse({ extracted: values }).data?.extracted;
  expect(kept({ date: "2027. 3. 5.", checkIn: "20270305", checkOut: "" })).toEqual({
    date: "2027-03-05",
    checkIn: "2027-03-05",
    checkOut: null,
  });
  for (const wrong of [
    { date: "2027-02-30" },
    { date: "soon" },
    { checkIn: "2027-03-05", checkOut: "2027-03-04" },
  ])
    expect(kept(wrong)).toBeUndefined();
});
