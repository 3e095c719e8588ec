import { requirePermission, type Viewer } from "../access/permissions";
import { Refusal } from "../refusal";
import type { Member, Role } from "../schemas/member";

type Target = Pick<Member, "userId" | "role" | "status">;

/** Whoever hands a tour over can still run it. */
export const ROLE_AFTER_HANDING_OVER: Role = "editor";

/** A tour always has exactly one owner, who has joined it. */
export function requireRoleFits(target: Target, role: Role): void {
  const leavesNoOwner = role === "owner" ? target.status !== "active" : target.role === "owner";
  if (leavesNoOwner) throw new Refusal("owner_must_hand_over", { field: "role" });
}

/** Anyone but the owner may leave, and the owner may remove anyone else. */
export function requireMayRemove(viewer: Viewer, userId: string): void {
  if (userId !== viewer.userId) requirePermission(viewer.role, "manageCrew");
  else if (viewer.role === "owner") throw new Refusal("owner_must_hand_over");
}
