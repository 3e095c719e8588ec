import { partySchema } from "@lobbycall/domain/schemas/party";

import { parties } from "./tables";
import { recordColumns } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import { preparedList, selectJson } from "../../platform/db/json";
import { prepared } from "../../platform/db/prepared";
import { type After, changedSince, inTour } from "../conditions";

const PARTY_COLUMNS = recordColumns(parties, partySchema);

export const selectPartiesSince = (db: Db, after?: After) =>
  selectJson(db, PARTY_COLUMNS).from(parties).where(changedSince(parties, after));

export const partiesSince = preparedList("parties_since", selectPartiesSince);

export const allStampedParties = prepared("all_stamped_parties", (db) =>
  db.select({ record: PARTY_COLUMNS, stamps: parties.stamps }).from(parties).where(inTour(parties)),
);
