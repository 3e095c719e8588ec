import { mergeUnits, withChanges, pick, type Stamped, stampOf, touchedUnits } from "./merge";
import type { Decision, EditRequest } from "./request";
import { type TourFields, tourFieldsInput } from "../inputs/tour";

export const TOUR_FIELDS = tourFieldsInput.keyof().options;

const UNITS = TOUR_FIELDS.map((field) => [field]);

type TourRequest = EditRequest<TourFields> & { current: Stamped<TourFields> };

export function editTour({
  current: { record, stamps },
  edit,
  ...arrival
}: TourRequest): Decision<TourFields> {
  const current = pick(record, TOUR_FIELDS);
  const seen = withChanges(current, edit.base);
  const stamp = stampOf(arrival, edit);
  const contest = { current, seen, proposed: withChanges(seen, edit.set), stamps, stamp };
  const { fields, ...merged } = mergeUnits(touchedUnits(UNITS, edit.set), contest);
  return { ...merged, record: fields, changed: TOUR_FIELDS.some((key) => fields[key] !== current[key]) };
}
