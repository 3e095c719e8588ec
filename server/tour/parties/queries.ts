import { partySchema } from "@lobbycall/domain/schemas/party";

import { parties } from "./tables";
import { recordColumns } from "../../platform/db/columns";
import { prepared } from "../../platform/db/prepared";
import { changedSince, inTour } from "../conditions";

const PARTY_COLUMNS = recordColumns(parties, partySchema);

export const partiesSince = prepared("parties_since", (db) =>
  db.select(PARTY_COLUMNS).from(parties).where(changedSince(parties)),
);

export const allStampedParties = prepared("all_stamped_parties", (db) =>
  db.select({ record: PARTY_COLUMNS, stamps: parties.stamps }).from(parties).where(inTour(parties)),
);
