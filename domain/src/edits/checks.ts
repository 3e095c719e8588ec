import { may, requireActive, requirePermission } from "../access/permissions";
import { Refusal } from "../refusal";
import { requireMayEditEvent } from "./editEvent";
import type { Role } from "../schemas/member";
import type { TourStatus } from "../schemas/tour";
import { type EditedKind, KINDS } from "../tours/kinds";

/** What an id names in a tour. `hidden` is a record that the caller may not see. */
export type Presence = "present" | "hidden" | "deleted" | "unused";

type Attempt = { role: Role; tourStatus: TourStatus; presence: Presence };

export type EditAttempt = Attempt & {
  kind: EditedKind | "tour";
  /** The keys of the edit's `set`, whatever their values. */
  fields: string[];
  /** Whether the edit's `legId` names a leg that was deleted. */
  isLegDeleted?: boolean;
  /** Whether the caller has sent this `editId` before. */
  isRepeat: boolean;
};

const REQUIRE_MAY_EDIT: Record<EditAttempt["kind"], (role: Role, isNew: boolean, fields: string[]) => void> =
  {
    tour: (role) => requirePermission(role, "editTour"),
    legs: (role) => requirePermission(role, "plan"),
    parties: (role) => requirePermission(role, "plan"),
    events: requireMayEditEvent,
  };

/** To a promoter, a hidden, deleted or unused id is a 404 alike. Only an attempt to add a record goes on, to its 403. */
function requireTarget(kind: EditedKind, { role, presence, fields, isLegDeleted }: EditAttempt): void {
  const { addedBy, ifDeleted } = KINDS[kind].edits;
  if (!may(role, "seeEverything")) {
    const isAdding = presence === "unused" && fields.includes(addedBy);
    if (presence !== "present" && !isAdding) throw new Refusal("not_found");
    return;
  }
  if (presence === "deleted") throw new Refusal(ifDeleted);
  if (kind === "events" && isLegDeleted) throw new Refusal("leg_deleted", { field: "legId" });
}

/**
 * The checks before an edit's values are read, in the order 404, 410, repeated `editId`, 403, 409.
 * A repeat that passes is to be answered as it was the first time, even if its author could not make it today.
 */
export function checkEdit(attempt: EditAttempt): void {
  const { kind, role, tourStatus, presence, fields, isRepeat } = attempt;
  if (kind !== "tour") requireTarget(kind, attempt);
  if (isRepeat && presence !== "present") throw new Refusal("not_found");
  if (isRepeat) return;
  REQUIRE_MAY_EDIT[kind](role, presence === "unused", fields);
  requireActive(tourStatus);
}

/** A deletion may be repeated, but not aimed at what never was. A promoter is told of neither. */
export function checkDeletion({ role, tourStatus, presence }: Attempt): void {
  const isRepeat = presence === "deleted" && may(role, "seeEverything");
  if (presence !== "present" && !isRepeat) throw new Refusal("not_found");
  requirePermission(role, "plan");
  if (!isRepeat) requireActive(tourStatus);
}

export function checkRestoring(attempt: Attempt): void {
  checkDeletion(attempt);
  requireActive(attempt.tourStatus);
  if (attempt.presence === "present") throw new Refusal("not_deleted");
}

/** The only reasons to refuse a whole batch, beside a tour that is not there. */
export function checkBatch(role: Role, tourStatus: TourStatus): void {
  requirePermission(role, "editEvent");
  requireActive(tourStatus);
}
