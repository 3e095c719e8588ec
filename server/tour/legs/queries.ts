import { legSchema } from "@lobbycall/domain/schemas/leg";

import { type After, areRecords, changedSince, inTour } from "../conditions";
import { legs } from "./tables";
import { recordColumns } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import { selectJson } from "../../platform/db/json";
import { prepared } from "../../platform/db/prepared";

export const LEG_COLUMNS = recordColumns(legs, legSchema);

export const selectLegsSince = (db: Db, after?: After) =>
  selectJson(db, LEG_COLUMNS).from(legs).where(changedSince(legs, after));

const selectStamped = (db: Db) => db.select({ record: LEG_COLUMNS, stamps: legs.stamps }).from(legs);

export const stampedLegs = prepared("stamped_legs", (db) => selectStamped(db).where(areRecords(legs)));
export const allStampedLegs = prepared("all_stamped_legs", (db) => selectStamped(db).where(inTour(legs)));
