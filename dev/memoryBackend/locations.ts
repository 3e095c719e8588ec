import { may, requireActive } from "@lobbycall/domain/access/permissions";
import { isRunning, POSITION_KEPT_MS } from "@lobbycall/domain/location/share";
import { Refusal } from "@lobbycall/domain/refusal";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";
import {
  type LocationShare,
  positionInput,
  shareInput,
  type ShareScope,
} from "@lobbycall/domain/schemas/location";

import { accessTo, type Caller, found, type HeldTour, nowIn } from "./world";
import type { Backend } from "../../mobile/api/backend";

/** The session that began each share. */
const tokens = new WeakMap<LocationShare, string | null>();

export function endShare({ world, token, author }: Caller, { onlyThisDevice }: ShareScope = {}): void {
  const { userId } = author();
  for (const { shares } of world.tours.values()) {
    const share = shares.get(userId);
    if (share && (!onlyThisDevice || tokens.get(share) === token)) shares.delete(userId);
  }
}

export function locationResource(caller: Caller): Backend["locations"] {
  const { world, token, author } = caller;
  const runningIn = ({ shares }: HeldTour) =>
    [...shares.values()].filter(
      (share) =>
        world.sessions.has(tokens.get(share) ?? "") &&
        isRunning(share, world.now()) &&
        world.now() - Date.parse(share.updatedAt) < POSITION_KEPT_MS,
    );
  return {
    async list(tourId) {
      const { tour, viewer } = accessTo(caller, tourId);
      return runningIn(tour).filter(
        ({ userId }) => may(viewer.role, "seePositions") || userId === viewer.userId,
      );
    },
    async readMine() {
      const { userId } = author();
      const mine = [...world.tours.values()].flatMap(runningIn).find((share) => share.userId === userId);
      return mine ?? null;
    },
    async start(tourId, input) {
      const { tour, viewer } = accessTo(caller, tourId);
      const share = parseOrRefuse(shareInput, input);
      requireActive(tour.record.status);
      if (!isRunning(share, world.now())) throw new Refusal("already_expired", { field: "expiresAt" });
      endShare(caller);
      const held = { ...share, tourId, userId: viewer.userId, updatedAt: nowIn(world) };
      tour.shares.set(viewer.userId, held);
      tokens.set(held, token);
    },
    async move(tourId, input) {
      const { tour } = accessTo(caller, tourId);
      const moved = { ...parseOrRefuse(positionInput, input), updatedAt: nowIn(world) };
      Object.assign(found(runningIn(tour).find((share) => tokens.get(share) === token)), moved);
    },
    async stop(tourId, scope) {
      const { tour, viewer } = accessTo(caller, tourId);
      if (tour.shares.has(viewer.userId)) endShare(caller, scope);
    },
  };
}
