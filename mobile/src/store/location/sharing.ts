import { isRunning, type ShareHours } from "@lobbycall/domain/location/share";
import { Refusal } from "@lobbycall/domain/refusal";
import type { Position } from "@lobbycall/domain/schemas/location";
import { HOUR } from "@lobbycall/domain/time/dates";

import { logError } from "../../device/errorLog";
import type { Tracker, TrackingNotice } from "../../types/tracker";
import type { AppStore } from "../appStore";

/** iOS reports every second. The crew need less, and so does the battery. */
const SEND_AT_MOST_EVERY_MS = 10_000;
const CHECK_EVERY_MS = 15_000;
/** A share that was turned off is kept as expired until the server has heard, whatever the clock does meanwhile. */
const LONG_AGO = new Date(0).toISOString();

const isGone = (error: unknown) => error instanceof Refusal && error.status === 404;

/** Shares with one tour's crew, in place of any other's. */
export async function startSharing(
  app: AppStore,
  tourId: string,
  hours: ShareHours,
  position: Position,
): Promise<void> {
  const { backend, preferences } = app.getState();
  const otherTourId = preferences.locationShare?.tourId;
  if (otherTourId && otherTourId !== tourId) {
    await backend.locations.stop(otherTourId).catch((error) => isGone(error) || Promise.reject(error));
  }
  const expiresAt = hours && new Date(app.now() + hours * HOUR).toISOString();
  try {
    await backend.locations.start(tourId, { ...position, expiresAt });
  } catch (error) {
    // Perhaps only the reply was lost, and the switch must not say off while the crew see a position.
    stopSharing(app, tourId);
    throw error;
  }
  app.actions.setPreference("locationShare", { tourId, expiresAt });
}

/** Stops at once, offline too. */
export function stopSharing(app: AppStore, tourId: string): void {
  app.actions.setPreference("locationShare", { tourId, expiresAt: LONG_AGO });
}

/** Runs the tracker exactly while a share does, until the result is called. */
export function followSharing(app: AppStore, tracker: Tracker, notice: () => TrackingNotice): () => void {
  let isTracking: boolean | undefined;
  let sentAt = -Infinity;
  let turn = Promise.resolve();

  const currentShare = ({ session, preferences } = app.getState()) =>
    session === "signedIn" ? preferences.locationShare : null;
  const forget = (share: unknown) =>
    share === currentShare() && app.actions.setPreference("locationShare", null);
  const forgetIfGone = (share: unknown) => (error: unknown) =>
    isGone(error) ? forget(share) : logError("sharing a position", error);

  async function send(position: Position): Promise<void> {
    const share = currentShare();
    // Timers sleep in the pocket, so a position is also the cue that the time is up.
    if (!share || !isRunning(share, app.now())) return check();
    if (Math.abs(app.now() - sentAt) < SEND_AT_MOST_EVERY_MS) return;
    sentAt = app.now();
    await app.getState().backend.locations.move(share.tourId, position).catch(forgetIfGone(share));
  }

  function check(): void {
    const share = currentShare();
    const isWanted = share !== null && isRunning(share, app.now());
    if (isWanted !== isTracking) {
      isTracking = isWanted;
      // What the system refuses now, as it does a start in the background, is tried again at the next check.
      turn = turn
        .then(() => (isWanted ? tracker.start(send, notice()) : tracker.stop()))
        .catch((error: unknown) => {
          logError("switching the tracker", error);
          isTracking = undefined;
        });
    }
    if (!share || isWanted) return;
    app
      .getState()
      .backend.locations.stop(share.tourId)
      .then(() => forget(share), forgetIfGone(share));
  }

  const timer = setInterval(check, CHECK_EVERY_MS);
  const stops = [
    app.subscribe(
      (state, before) =>
        (currentShare(state) !== currentShare(before) || state.online !== before.online) && check(),
    ),
    app.onWipe((tourId) => currentShare()?.tourId === tourId && forget(currentShare())),
    () => clearInterval(timer),
  ];
  check();
  return () => stops.forEach((stop) => stop());
}
