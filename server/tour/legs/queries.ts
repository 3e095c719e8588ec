import { legSchema } from "@lobbycall/domain/schemas/leg";

import { changedSince, inTour, isRecord } from "../conditions";
import { legs } from "./tables";
import { recordColumns } from "../../platform/db/columns";
import { prepared } from "../../platform/db/prepared";

export const LEG_COLUMNS = recordColumns(legs, legSchema);

export const legsSince = prepared("legs_since", (db) =>
  db.select(LEG_COLUMNS).from(legs).where(changedSince(legs)),
);

export const stampedLeg = prepared("stamped_leg", (db) =>
  db.select({ record: LEG_COLUMNS, stamps: legs.stamps }).from(legs).where(isRecord(legs)),
);

export const legOutlines = prepared("leg_outlines", (db) =>
  db
    .select({ startDate: legs.startDate, endDate: legs.endDate, sortIndex: legs.sortIndex })
    .from(legs)
    .where(inTour(legs)),
);
