import { entryLabels } from "@lobbycall/domain/events/labels";

/** The short name of each field, for the feed and for notices about an edit. */
export const fields = {
  ...entryLabels("en"),
  city: "City",
  countryCode: "Country",
  startDate: "First day",
  endDate: "Last day",
  sortIndex: "Order",
  name: "Tour name",
  partyName: "Party name",
  userIds: "People",
  defaultTimezone: "Time zone",
  reason: "Reasons",
  other: "Another detail",
};
