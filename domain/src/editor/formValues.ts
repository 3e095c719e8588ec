import type { Pin } from "./pastedPin";
import type { PlannedTour } from "./plan";
import type { EventField } from "../events/fields";
import type { End } from "../handoff/place";
import type { EventFields } from "../inputs/event";
import type { measureFarPin } from "../places/farPin";
import type { Role } from "../schemas/member";
import type { Locale } from "../schemas/user";

export type FormContext = {
  /** The event as the person saw it on opening. */
  opened: EventFields;
  isNew: boolean;
  tour: PlannedTour;
  role: Role;
  locale: Locale;
  /** It needs the cities, which are loaded only once a pin is entered. */
  measureFarPin?: typeof measureFarPin;
};

/** What belongs to each end of an event, besides its place. */
export const END_INPUTS = {
  start: { local: "startLocal", zone: "timezone", timeText: "startText", pinText: "pinText" },
  destination: { local: "endLocal", zone: "endTimezone", timeText: "endText", pinText: "destinationPinText" },
} as const;

/** A field that is typed as text and read into others. It holds null while it just shows their value. */
export type TypedField = (typeof END_INPUTS)[End]["timeText" | "pinText"];

export type PlaceMemory = {
  /** The name that the address and the pin came with. Null: they go with any name. */
  name: string | null;
  /** Entered by hand in this form, and so never cleared. */
  own: EventField[];
  /** Cleared because the name or the address changed. It can be had back. */
  dropped: Partial<EventFields>;
  /** The name was typed, and has not been looked up among the cities yet. */
  awaitsLookup: boolean;
  /** The pin that stands while the text in its input cannot be read. */
  lastPin: Pin | null;
  /** Far from the event, and right all the same. */
  confirmedPin: Pin | null;
};

/** What the form remembers beside its inputs. None of it is saved. */
type FormMemory = {
  /**
   * The times as they were saved, or as a chosen date left them. Every typed time is read against these, so the 1
   * and the 19 on the way to 1930 leave no trace, and nor does a slip that is corrected.
   */
  anchor: Pick<EventFields, "startLocal" | "endLocal">;
  /** Null until the end's time is typed or emptied. */
  typedEnd: { time: string | null } | null;
  isEndDateChosen: boolean;
  /** Whether the person chose that end's zone, or a place that gives it. */
  isZoneChosen: Record<End, boolean>;
  places: Record<End, PlaceMemory>;
};

/** A null title follows the suggestion. The flags are only those chosen, without the automatic ones. */
export type EventFormValues = Omit<EventFields, "title"> &
  Record<"title" | TypedField, string | null> &
  FormMemory;

/** One thing that a person does in the form, as the values that it changes. `applyAction` carries it out. */
export type FormAction = (values: EventFormValues, context: FormContext) => Partial<EventFormValues>;
