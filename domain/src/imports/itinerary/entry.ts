import type { Doubt } from "../../schemas/doubt";
import type { EventType } from "../../schemas/event";
import type { WrittenPlace } from "../language/routes";
import type { Clock } from "../language/times";
import { isSameTown, type Town } from "../language/towns";

/** What one line says about one event. */
export type Item = {
  /** Null where no touring word tells. */
  type: EventType | null;
  title: string;
  start: Clock | null;
  end: Clock | null;
  endDate: string | null;
  /** Null: wherever the tour is at that point. */
  town: Town | null;
  place: WrittenPlace | null;
  destination: WrittenPlace | null;
  flightNumber: string | null;
  carrier: string | null;
  notes: string[];
  doubts: Doubt[];
  source: string;
};

/** An item on its day. Our rules and an operator's model both produce these, and one step makes them a draft. */
export type Entry = Item & {
  type: EventType;
  date: string;
  /** The places that its day's heading names. */
  heading?: { venue: WrittenPlace | null; hotel: WrittenPlace | null };
};

export function anItem(source: string, known: Partial<Item>): Item {
  return {
    type: null,
    title: "",
    start: null,
    end: null,
    endDate: null,
    town: null,
    place: null,
    destination: null,
    flightNumber: null,
    carrier: null,
    notes: [],
    doubts: [],
    source,
    ...known,
  };
}

/** Whether it goes to another town. */
export const isTrip = ({ type, town, place, destination }: Entry): boolean =>
  type === "journey_flight" ||
  Boolean(destination && (destination.town ?? (town && place?.town && !isSameTown(town, place.town))));

export const clockAt = (time?: string | null): Clock | null =>
  time ? { time, eitherHalf: false, addedDays: 0 } : null;

/** One place from two lines that each give a part of it. */
export function mergePlaces(first: WrittenPlace | null, second: WrittenPlace | null): WrittenPlace | null {
  if (!first || !second) return first ?? second;
  return {
    ...(first.name ? first : second),
    address: first.address ?? second.address,
    town: first.town ?? second.town,
  };
}
