import type { TourEvent } from "../schemas/event";
import type { Member } from "../schemas/member";

type Connected = Pick<TourEvent, "connectedUserIds">;

export type Travellers = {
  /** The ids of the crew in whose day an event is. */
  of: (event: Connected) => string[];
  sharedBy: (a: Connected, b: Connected) => string[];
};

export function travellersAmong(members: Pick<Member, "userId" | "role">[]): Travellers {
  const roles = new Map(members.map(({ userId, role }) => [userId, role]));
  const isNoPromoter = (id: string) => roles.get(id) !== "promoter";
  const crew = [...roles.keys()].filter(isNoPromoter);

  function of({ connectedUserIds }: Connected): string[] {
    const named = connectedUserIds.filter(isNoPromoter);
    return named.length === 0 ? crew : named.filter((id) => roles.has(id));
  }
  function sharedBy(a: Connected, b: Connected): string[] {
    const [these, those] = [of(a), of(b)];
    if (those === crew) return these;
    const others = new Set(those);
    return these.filter((id) => others.has(id));
  }
  return { of, sharedBy };
}
