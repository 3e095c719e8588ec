import { LIMITS } from "../limits";
import type { TourDocument } from "../schemas/document";
import type { TourEvent } from "../schemas/event";

/** Legs, parties and members are small, and their numbers are limit enough. */
export type Measured = TourEvent | TourDocument;

/** These are short, and change where nothing may be refused: a flight is cancelled, say, or someone leaves. */
const UNMEASURED = {
  cancelled: null,
  flightStatus: null,
  updatedBy: null,
  uploadedBy: undefined,
  eventId: undefined,
};

const utf8 = new TextEncoder();

export const bytesAsJson = (value: unknown): number => utf8.encode(JSON.stringify(value)).length;

/** What a record adds to its tour's size. */
export function sizeOf(record?: Measured | null): number {
  return record ? bytesAsJson({ ...record, ...UNMEASURED }) : 0;
}

export function totalSizeOf(records: (Measured | null | undefined)[]): number {
  return records.reduce((total, record) => total + sizeOf(record), 0);
}

/** Whatever does not grow a tour fits, also one that is over the limit. */
export function fitsInTour(sizeBytes: number, growth: number): boolean {
  return growth <= 0 || sizeBytes + growth <= LIMITS.tourBytes;
}
