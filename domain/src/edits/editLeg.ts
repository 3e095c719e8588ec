import { Refusal } from "../refusal";
import { firstStamps, mergeUnits, withChanges, type Stamped, stampOf, touchedUnits } from "./merge";
import { type Decision, type EditRequest, required } from "./request";
import { LEG_DATES } from "./units";
import { type LegFields, legFieldsInput } from "../inputs/leg";
import type { Leg } from "../schemas/leg";

export const LEG_FIELDS = legFieldsInput.keyof().options;

const LONE_UNITS = [["city"], ["countryCode"], ["timezone"], ["sortIndex"]] as const;
const DATE_UNITS = LEG_DATES.map((field) => [field]);

export type LegRequest = EditRequest<LegFields> & {
  id: string;
  tourId: string;
  current: Stamped<Leg> | null;
  /** For a new leg: the tour's zone, and the place after its last leg. */
  defaults: Pick<LegFields, "timezone" | "sortIndex">;
};

export function legProblem({ startDate, endDate }: Pick<LegFields, "startDate" | "endDate">): Refusal | null {
  return endDate < startDate ? new Refusal("end_before_start", { field: "endDate" }) : null;
}

function propose(seen: Leg, set: Partial<LegFields>): Leg {
  const proposed = withChanges<Leg>(seen, set);
  const problem = legProblem(proposed);
  if (problem) throw problem;
  return proposed;
}

export function editLeg(request: LegRequest): Decision<Leg> {
  const { id, tourId, current, defaults, edit } = request;
  const { set, base } = edit;
  const stamp = stampOf(request, edit);
  if (!current) {
    const blank = {
      id,
      tourId,
      city: required(set, "city"),
      countryCode: required(set, "countryCode"),
      startDate: required(set, "startDate"),
      endDate: required(set, "endDate"),
      ...defaults,
    };
    return { record: propose(blank, set), stamps: firstStamps(stamp), changed: true, conflicts: [] };
  }

  const seen = withChanges<Leg>(current.record, base);
  const contest = {
    current: current.record,
    seen,
    proposed: propose(seen, set),
    stamps: current.stamps,
    stamp,
  };
  const mixed = mergeUnits(touchedUnits([...LONE_UNITS, ...DATE_UNITS], set), contest);
  const { fields, stamps, conflicts } = legProblem(mixed.fields)
    ? mergeUnits(touchedUnits([...LONE_UNITS, LEG_DATES], set), contest)
    : mixed;
  return {
    record: fields,
    stamps,
    conflicts,
    changed: LEG_FIELDS.some((key) => fields[key] !== current.record[key]),
  };
}
