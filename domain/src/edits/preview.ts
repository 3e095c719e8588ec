import { promoterIdsOf } from "../crew/nobody";
import { onceEach } from "../onceEach";
import { Refusal } from "../refusal";
import { editEvent } from "./editEvent";
import { editLeg } from "./editLeg";
import { editParty } from "./editParty";
import type { EventEdit } from "../inputs/event";
import type { LegEdit } from "../inputs/leg";
import type { PartyEdit } from "../inputs/party";
import type { TourEvent } from "../schemas/event";
import type { Leg } from "../schemas/leg";
import type { Member } from "../schemas/member";
import type { Party } from "../schemas/party";
import type { Tour } from "../schemas/tour";

// A queued edit shows at once, decided by the server's own rules on the assumption that it wins.
// One that those rules refuse leaves the record as it is, until the server says why.

type TourWithLegs = { tour: Pick<Tour, "id" | "defaultTimezone">; legs: Leg[] };
type Queued<E> = { id: string; edit: E; userId: string; madeAt: number };

function unopposed<T, E>({ tour }: TourWithLegs, record: T | null, { id, edit, userId, madeAt }: Queued<E>) {
  const author = { userId, sessionId: "", name: null };
  const arrival = { author, arrivedAt: madeAt, changedAt: new Date(madeAt).toISOString() };
  return { id, tourId: tour.id, current: record && { record, stamps: {} }, edit, ...arrival };
}

function unlessRefused<T>(decide: () => { record: T }, current: T | null): T | null {
  try {
    return decide().record;
  } catch (error) {
    if (error instanceof Refusal) return current;
    throw error;
  }
}

const promotersAmong = onceEach(promoterIdsOf);

export function previewEvent(
  copy: TourWithLegs & { members?: Member[] },
  current: TourEvent | null,
  queued: Queued<EventEdit>,
): TourEvent | null {
  const { legId } = queued.edit.set;
  const legTimezone = legId && copy.legs.find((leg) => leg.id === legId)?.timezone;
  const edit = { ...queued.edit, promoterIds: promotersAmong(copy.members ?? []) };
  return unlessRefused(() => editEvent({ ...unopposed(copy, current, queued), edit, legTimezone }), current);
}

export function previewLeg(copy: TourWithLegs, current: Leg | null, queued: Queued<LegEdit>): Leg | null {
  const defaults = { timezone: copy.tour.defaultTimezone, sortIndex: copy.legs.length };
  return unlessRefused(() => editLeg({ ...unopposed(copy, current, queued), defaults }), current);
}

export function previewParty(
  copy: TourWithLegs,
  current: Party | null,
  queued: Queued<PartyEdit>,
): Party | null {
  return unlessRefused(() => editParty(unopposed(copy, current, queued)), current);
}
