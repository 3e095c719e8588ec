import { DAY } from "@lobbycall/domain/time/dates";
import { and, isNull, lte, sql } from "drizzle-orm";

import type { Job } from "../../platform/context";
import { toIso } from "../../platform/db/columns";
import { flightReports } from "../../tour/flights/tables";

/** The operator's data goes a week after both the flight and the news. Events keep their last status. */
export const flightSweep: Job = {
  name: "sweep-flights",
  cron: "47 3 * * *",
  async run({ db, now }) {
    const weekAgo = toIso(now() - 7 * DAY);
    const hasFlown = lte(sql`(${flightReports.flight} ->> 'date')::date`, weekAgo);
    await db
      .delete(flightReports)
      .where(and(isNull(flightReports.tourId), hasFlown, lte(flightReports.newsAt, weekAgo)));
  },
};
