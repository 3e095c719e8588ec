import { EVENT_FIELDS, type EventField } from "../events/fields";
import { Refusal } from "../refusal";
import type { TourDocument } from "../schemas/document";
import type { InvitedRole, Role } from "../schemas/member";
import type { TourStatus } from "../schemas/tour";

export type Viewer = { userId: string; role: Role };

const ALLOWED = {
  /** Every event and the whole crew with their e-mail, not only what one is connected to. */
  seeEverything: ["owner", "editor", "member"],
  seePositions: ["owner", "editor", "member"],
  seeWhoHasSeen: ["owner", "editor"],
  /** Add and delete events, edit legs, report a flight's status. */
  plan: ["owner", "editor"],
  /** Which fields: see `mayEditField`. */
  editEvent: ["owner", "editor", "promoter"],
  /** Which documents: see `mayChangeDocument`. */
  upload: ["owner", "editor", "promoter"],
  invite: ["owner", "editor"],
  /** Rename, set the zone, archive. */
  editTour: ["owner", "editor"],
  /** Change roles, remove members, hand over. */
  manageCrew: ["owner"],
  deleteTour: ["owner"],
} satisfies Record<string, Role[]>;

export type Action = keyof typeof ALLOWED;

export function may(role: Role, action: Action): boolean {
  return (ALLOWED[action] as Role[]).includes(role);
}

export function requirePermission(role: Role, action: Action): void {
  if (!may(role, action)) throw new Refusal("forbidden");
}

export function requireActive(status: TourStatus): void {
  if (status === "archived") throw new Refusal("tour_archived");
}

/** Whether a screen should offer an action that an archived tour refuses. */
export function mayNow(tour: { role: Role; status: TourStatus }, action: Action): boolean {
  return tour.status === "active" && may(tour.role, action);
}

export function mayEditField(role: Role, field: EventField): boolean {
  return may(role, EVENT_FIELDS[field].editedBy === "planners" ? "plan" : "editEvent");
}

export function invitableRoles(role: Role): InvitedRole[] {
  if (!may(role, "invite")) return [];
  return may(role, "manageCrew") ? ["member", "editor", "promoter"] : ["member", "promoter"];
}

/** For a document that the viewer can see. */
export function mayChangeDocument(
  viewer: Viewer,
  document: Pick<TourDocument, "uploadedBy" | "eventId">,
): boolean {
  if (may(viewer.role, "plan")) return true;
  return may(viewer.role, "upload") && document.uploadedBy === viewer.userId && document.eventId !== null;
}
