import { compare, type KnownTour } from "../../review/compare";
import { beginReview } from "../../review/corrections";
import type { SheetChoices } from "../../schemas/sheet";
import { aLeg, aMember, anEvent, nextId, TOUR_ID, uuid } from "../../testing/records";
import { readSheet } from "../readSheet";

export const [MINA, THEO, BAND, CREW] = [uuid(21), uuid(22), uuid(31), uuid(32)];

export const EMPTY_TOUR: KnownTour = {
  legs: [],
  events: [],
  members: [
    aMember({ userId: MINA, displayName: "Mina Park" }),
    aMember({ userId: THEO, displayName: "Theo", email: "theo@example.com", role: "member" }),
  ],
  parties: [
    { id: BAND, tourId: TOUR_ID, name: "Band", userIds: [MINA] },
    { id: CREW, tourId: TOUR_ID, name: "Crew", userIds: [THEO] },
  ],
};

type Sheet = string | string[][];

/** A sheet may be typed as lines, with | between its cells. */
export function reviewOf(sheet: Sheet, tour = EMPTY_TOUR, choices: SheetChoices = {}) {
  const rows = typeof sheet === "string" ? sheet.split("\n").map((line) => line.split("|")) : sheet;
  const occasion = { today: "2027-01-09", fileName: "tour.csv", newId: nextId };
  return beginReview(readSheet(rows, tour, choices, occasion), "tour.csv", TOUR_ID);
}

/** The tour once the sheet has been saved into it. */
export function saved(sheet: Sheet, tour = EMPTY_TOUR): KnownTour {
  const { legs, verdicts, lacking } = compare(reviewOf(sheet, tour), tour);
  return {
    ...tour,
    legs: legs.map(({ after }) => aLeg(after)),
    events: [
      ...lacking,
      ...verdicts.map(({ before, row, after }) => anEvent({ ...after, id: before?.id ?? row.id })),
    ],
  };
}
