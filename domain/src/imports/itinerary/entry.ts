import type { EventType, Flag } from "../../schemas/event";
import type { Place } from "../language/routes";
import type { Clock } from "../language/times";
import type { Town } from "../language/towns";

/** What one line says about one event. */
export type Item = {
  /** Null where no touring word tells. */
  type: EventType | null;
  title: string;
  start: Clock | null;
  end: Clock | null;
  endDate: string | null;
  place: Place | null;
  destination: Place | null;
  flightNumber: string | null;
  carrier: string | null;
  notes: string[];
  doubts: Flag[];
  source: string;
};

/** An item on its day. Our rules and an operator's model both produce these, and one step makes them a draft. */
export type Entry = Item & {
  type: EventType;
  date: string;
  /** Null: wherever the tour was before. `unknown`: somewhere else, which the reviewer must name. */
  town: Town | "unknown" | null;
};

export function anItem(source: string, known: Partial<Item>): Item {
  return {
    type: null,
    title: "",
    start: null,
    end: null,
    endDate: null,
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

export function flagsWhere(conditions: Partial<Record<Flag, unknown>>): Flag[] {
  return Object.entries(conditions).flatMap(([flag, holds]) => (holds ? [flag as Flag] : []));
}

export const clockAt = (time?: string | null): Clock | null =>
  time ? { time, eitherHalf: false, addedDays: 0 } : null;
