import { isRunning, type ShareHours } from "@lobbycall/domain/location/share";
import { Refusal } from "@lobbycall/domain/refusal";
import type { LocationShare, Position } from "@lobbycall/domain/schemas/location";
import { HOUR } from "@lobbycall/domain/time/dates";

import { logError, logged } from "../../device/errorLog";
import type { Tracker, TrackingNotice } from "../../types/tracker";
import type { AppStore } from "../appStore";
import type { Preferences } from "../preferences";
import type { AppState } from "../state";

type Share = NonNullable<Preferences["locationShare"]>;

/** iOS reports every second. The crew need less, and so does the battery. */
const SEND_AT_MOST_EVERY_MS = 10_000;
const CHECK_EVERY_MS = 15_000;
/** A share that was turned off is kept as expired until the server has heard, whatever the clock does meanwhile. */
const LONG_AGO = new Date(0).toISOString();

const isGone = (error: unknown) => error instanceof Refusal && error.status === 404;
const storedShare = (app: AppStore) => app.getState().preferences.locationShare;
const shareIn = ({ session, preferences }: AppState) =>
  session === "signedIn" ? preferences.locationShare : null;
const storeShare = (app: AppStore, share: Share | null) => app.actions.setPreference("locationShare", share);

/** Does nothing if the share has changed while the server was being `asked` about it. */
function replaceShare(app: AppStore, asked: Share, next: Share | null): void {
  if (storedShare(app) === asked) storeShare(app, next);
}

export const isTurnedOff = (share: Share | null) => share?.expiresAt === LONG_AGO;

/** Shares with one tour's crew, in place of any other's. If that fails, a running share goes on. */
export async function startSharing(
  app: AppStore,
  tourId: string,
  hours: ShareHours,
  position: Position,
): Promise<void> {
  const { backend } = app.getState();
  // With no signal it fails here, where it is certain that the server has no position.
  await backend.server.info();
  await settleShare(app);
  const running = storedShare(app);
  const expiresAt = hours && new Date(app.now() + hours * HOUR).toISOString();
  try {
    await backend.locations.start(tourId, { ...position, expiresAt });
  } catch (error) {
    // Perhaps only the reply was lost, and the switch must not say off while the crew see a position.
    if (!(error instanceof Refusal))
      storeShare(app, running ? { ...running, isInDoubt: true } : { tourId, expiresAt: LONG_AGO });
    throw error;
  }
  storeShare(app, { tourId, expiresAt });
}

/** Stops this device's share at once, offline too. If it has none, another device's with that tour. */
export function stopSharing(app: AppStore, tourId: string): void {
  storeShare(app, { ...(storedShare(app) ?? { tourId, isOfOtherDevice: true }), expiresAt: LONG_AGO });
}

/** The account's share, as the server holds it. If that is not this device's, this device's is over. */
export async function readHeldShare(app: AppStore): Promise<LocationShare | null> {
  const share = storedShare(app);
  const held = await app.getState().backend.locations.readMine();
  const isOver =
    share && !share.isInDoubt && (held?.tourId !== share.tourId || held.expiresAt !== share.expiresAt);
  if (isOver && !isTurnedOff(share)) replaceShare(app, share, null);
  return held;
}

/** Asks the server about a share that is in doubt, and tells it of one that has ended. */
export async function settleShare(app: AppStore): Promise<void> {
  const { locations } = app.getState().backend;
  const share = shareIn(app.getState());
  if (!share || (!share.isInDoubt && isRunning(share, app.now()))) return;
  if (share.isInDoubt) {
    // A server of release 1.0 lacks this route. If it holds no such share, it refuses the next position.
    const held = await locations.readMine().catch((error) => (isGone(error) ? share : Promise.reject(error)));
    replaceShare(
      app,
      share,
      held && { tourId: held.tourId, expiresAt: (isTurnedOff(share) ? share : held).expiresAt },
    );
  } else {
    await locations
      .stop(share.tourId, { onlyThisDevice: !share.isOfOtherDevice })
      .catch((error) => isGone(error) || Promise.reject(error));
    replaceShare(app, share, null);
  }
  // Once signed out nothing is stored, and the same share would be settled for ever.
  if (storedShare(app) !== share) await settleShare(app);
}

/** Runs the tracker exactly while a share does, until the result is called. */
export function followSharing(app: AppStore, tracker: Tracker, notice: () => TrackingNotice): () => void {
  let isTracking: boolean | undefined;
  let sentAt = -Infinity;
  let turn = Promise.resolve();

  const currentShare = () => shareIn(app.getState());

  async function send(position: Position): Promise<void> {
    const share = currentShare();
    // Timers sleep in the pocket, so a position is also the cue that the time is up.
    if (!share || !isRunning(share, app.now())) return check();
    if (Math.abs(app.now() - sentAt) < SEND_AT_MOST_EVERY_MS) return;
    sentAt = app.now();
    await app
      .getState()
      .backend.locations.move(share.tourId, position)
      .catch((error: unknown) => {
        if (!isGone(error)) logError("sharing a position", error);
        else if (share.isInDoubt) check();
        else replaceShare(app, share, null);
      });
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
    if (share) settleShare(app).catch(logged("settling a share"));
    // The server ends a share with its session.
    else if (app.getState().session === "expired") storeShare(app, null);
  }

  const timer = setInterval(check, CHECK_EVERY_MS);
  const stops = [
    app.subscribe(
      (state, before) => (shareIn(state) !== shareIn(before) || state.online !== before.online) && check(),
    ),
    app.onWipe((tourId) => currentShare()?.tourId === tourId && storeShare(app, null)),
    () => clearInterval(timer),
  ];
  check();
  return () => stops.forEach((stop) => stop());
}
