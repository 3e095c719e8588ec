import { itineraryOf } from "@lobbycall/domain/day/itinerary";
import { todayOf } from "@lobbycall/domain/day/today";
import { myNextDays, shelfOf } from "@lobbycall/domain/documents/shelf";
import type { TourDocument } from "@lobbycall/domain/schemas/document";

import { Unreachable } from "../../../api/unreachable";
import type { AppState } from "../state";
import { type FilesState, statusOf } from "./filesState";
import type { OfflineFile } from "./offlineFile";

/** Data abroad is dear, so a download that keeps breaking off waits for a tap or a new connection. */
const MAX_UNASKED_TRIES = 3;

export const canDownload = ({ online, session }: AppState) => online && session === "signedIn";

const documentsIn = ({ copies }: AppState) => Object.values(copies).flatMap((copy) => copy.documents);

/** A saved file that a restored server lacks may be the only one, so it stays as long as its loss is listed. */
export function isOnlyCopy({ rollbacks }: Pick<AppState, "rollbacks">, file?: OfflineFile): boolean {
  const pair = file && rollbacks[file.tourId]?.pairs.documents.find(({ id }) => id === file.documentId);
  return !!pair && pair.held?.sha256 === file.sha256 && pair.restored?.sha256 !== file.sha256;
}

/** The ids of copies and unfinished saves that are someone else's, or whose document is gone or no longer mine to see. */
export function strayCopies(app: AppState, { files, attempts }: FilesState): string[] {
  const documentIds = new Set(documentsIn(app).map(({ id }) => id));
  const isUnlisted = (tourId: string) => app.toursKnown && !app.tours.some((tour) => tour.id === tourId);
  const unfinished = Object.entries(attempts).flatMap(([documentId, attempt]) =>
    attempt.state === "saving" ? [] : { userId: app.me?.user.id, documentId, ...attempt },
  );
  return [...Object.values(files), ...unfinished]
    .filter(
      ({ userId, tourId, documentId }) =>
        userId !== app.me?.user.id ||
        (app.copies[tourId] ? !documentIds.has(documentId) : isUnlisted(tourId)),
    )
    .map((file) => file.documentId)
    .filter((id) => !isOnlyCopy(app, files[id]));
}

function nextDaysIds({ copies, me, preferences }: AppState, now: number): string[] {
  if (!me || !preferences.keepNextDaysSaved) return [];
  return Object.values(copies)
    .filter((copy) => copy.tour.status === "active" && copy.documents.length > 0)
    .flatMap((copy) => {
      const itinerary = itineraryOf(copy, me.user.id);
      return myNextDays(shelfOf(itinerary, copy.documents), todayOf(itinerary, now));
    })
    .map(({ document }) => document.id);
}

/** What to fetch without a tap: replaced copies, saves that broke off, and my next days if I chose that. */
export function dueDocuments(
  app: AppState,
  state: FilesState,
  now: number,
  isReconnected: boolean,
): TourDocument[] {
  if (!canDownload(app)) return [];
  const wanted = new Set([
    ...Object.keys(state.files),
    ...Object.keys(state.attempts).filter((id) => state.attempts[id]?.state !== "declined"),
    ...nextDaysIds(app, now),
  ]);
  return documentsIn(app).filter((document) => {
    if (!wanted.has(document.id) || statusOf(state, document) === "saved") return false;
    if (isOnlyCopy(app, state.files[document.id])) return false;
    const attempt = state.attempts[document.id];
    if (!attempt || attempt.state === "interrupted") return true;
    if (attempt.state === "saving") return false;
    // Stopping one version, or failing at it, says nothing about the next.
    if (attempt.sha256 !== document.sha256) return true;
    if (attempt.state === "declined") return false;
    return attempt.failure instanceof Unreachable && (isReconnected || attempt.tries < MAX_UNASKED_TRIES);
  });
}
