import type { Leg } from "../schemas/leg";
import type { Member } from "../schemas/member";
import type { Tour } from "../schemas/tour";

/** A tour lasts as long as the legs that one can see of it. */
export function spanOf(legs: Pick<Leg, "startDate" | "endDate">[]): Pick<Tour, "startDate" | "endDate"> {
  const dates = legs.flatMap((leg) => [leg.startDate, leg.endDate]).sort();
  return { startDate: dates[0] ?? null, endDate: dates.at(-1) ?? null };
}

/** Those who are only invited do not count yet. */
export function countMembers(members: Pick<Member, "status">[]): number {
  return members.filter(({ status }) => status === "active").length;
}
