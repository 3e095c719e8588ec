const START = ["startLocal", "date", "timezone"] as const;
const END = ["endLocal", "endTimezone"] as const;

export const TIME_FIELDS = [...START, ...END] as const;
export const TIME_UNITS = [START, END] as const;

/** Each address with its pin. */
export const ADDRESS_UNITS = [
  ["address", "lat", "lng"],
  ["destinationAddress", "destinationLat", "destinationLng"],
] as const;

export const LONE_EVENT_FIELDS = [
  "title",
  "type",
  "legId",
  "locationName",
  "destinationName",
  "carrier",
  "flightNumber",
  "notes",
] as const;

export const LEG_DATES = ["startDate", "endDate"] as const;
