import type { Stamped } from "@lobbycall/domain/edits/merge";
import type { Leg } from "@lobbycall/domain/schemas/leg";
import { spanOf } from "@lobbycall/domain/tours/summary";
import { eq } from "drizzle-orm";

import { legOutlines } from "./queries";
import { findEvents } from "../events/queries";
import { removeEvents } from "../events/store";
import { events } from "../events/tables";
import { storeSummary } from "../store";
import type { TourWrite } from "../writing/tourWrite";

const eventsOfLeg = ({ tx, tour }: TourWrite, id: string) => findEvents(tx, tour.id, eq(events.legId, id));

export async function peopleInLeg(write: TourWrite, id: string): Promise<string[]> {
  return (await eventsOfLeg(write, id)).flatMap((event) => event.connectedUserIds);
}

async function storeSpan(write: TourWrite): Promise<void> {
  await storeSummary(write, spanOf(await legOutlines(write.tx, { tourId: write.tour.id })));
}

export async function storeLeg(
  write: TourWrite,
  { record, stamps }: Stamped<Leg>,
  { isNew }: { isNew: boolean },
): Promise<void> {
  await write.put("legs", [{ ...record, stamps }]);
  if (!isNew) write.tellPromoters(await peopleInLeg(write, record.id));
  await storeSpan(write);
}

export async function removeLeg(write: TourWrite, id: string): Promise<void> {
  await removeEvents(write, await eventsOfLeg(write, id));
  await write.delete("legs", [id]);
  await storeSpan(write);
}
