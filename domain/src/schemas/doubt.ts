import * as z from "zod";

import { flagSchema } from "./event";
import { unknownAs } from "./otherVersions";

/** What a look at the whole draft can find. These come and go as the draft is corrected. */
export const CHECK_REASONS = [
  "far_from_other_dates", // 5 March 2026 among dates of March 2027
  "after_its_flight", // a van to the airport at 18:00, for a flight at 08:50
  "no_time_to_travel", // Berlin at 19:00 and Madrid at 20:00
  "place_in_other_city", // a day in Paris, at an address in Lyon
] as const;

/** Why a value of a draft is to be checked. */
const reasonSchema = unknownAs(
  "other",
  z.enum([
    "no_year", // "5 March"
    "day_or_month", // "03/04/2027"
    "wrong_weekday", // "Thursday 5 March 2027", which is a Friday
    "one_of_several_days", // "5–7 March"
    "times_start_over", // 09:00 after 20:00, under one date
    "am_or_pm", // "7:30"
    "after_midnight", // 01:30 after the show
    "impossible_time", // an end before its start
    "tentative", // "20:00 (TBC)"
    "hard_to_read", // blurred print in a picture
    "unclear_layout", // a line that may belong to the date above it or below it
    "from_another_line", // a day with no city, taken to be in that of the day before
    "from_a_name", // Gloucester, from "Gloucester Cathedral"
    "small_town", // "Lido", which is a town and also the name of many venues
    "several_cities", // "Portland"
    "unknown_city", // "Stradbally, Ireland", or no city at all
    "several_names", // "Berlin – Lido – Night Ferry": either may be the venue
    "travel_day", // a lobby call before the flight to the city that heads the day
    "by_default", // "15:00 Pow-wow", where no word tells the type
    "not_in_file", // a language model's value that the file does not bear out
    "unreadable", // "after lunch" in a column of times
    "garbled", // "ºÎ»ê", from a file whose encoding could not be told
    "struck_out", // a row of a workbook with a line through it
    "other_zone", // Paris, beside the time zone Asia/Seoul
    "no_country", // the phone number "010-1234-5678"
    ...CHECK_REASONS,
    "other", // a draft of another version, which gave no reason or one that is unknown here
  ]),
);
export type DoubtReason = z.infer<typeof reasonSchema>;

/** A saved event has no flag for its city, type or phone, so these are doubted only in a draft. */
export const doubtSchema = z.object({
  field: z.enum([...flagSchema.options, "city", "type", "contactPhone"]),
  reason: reasonSchema,
});
export type Doubt = z.infer<typeof doubtSchema>;
