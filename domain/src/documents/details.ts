import {
  may,
  mayChangeDocument,
  mayNow,
  requireActive,
  requirePermission,
  type Viewer,
} from "../access/permissions";
import { maySeeEvent } from "../access/visibility";
import type { Itinerary } from "../day/itinerary";
import { compareEvents } from "../day/order";
import { type DocumentDetails, type DocumentPatch, documentDetailsInput } from "../inputs/document";
import { requiredLine } from "../inputs/fields";
import { LIMITS } from "../limits";
import { Refusal } from "../refusal";
import type { TourDocument } from "../schemas/document";
import type { TourEvent } from "../schemas/event";
import type { Member } from "../schemas/member";
import type { TourStatus } from "../schemas/tour";

/** With an `uploadId` made on the device, an upload that is sent again makes no second document. */
export const uploadInput = documentDetailsInput.extend({ uploadId: requiredLine(LIMITS.name).optional() });

type Links = Pick<TourDocument, "eventId" | "forUserId" | "uploadedBy">;
/** What the tour holds under a document's `eventId` and `forUserId`. */
type Linked = { event?: Pick<TourEvent, "connectedUserIds">; isMemberKnown: boolean };

export function requireChangeable(viewer: Viewer, status: TourStatus, document: Links): void {
  if (!mayChangeDocument(viewer, document)) throw new Refusal("forbidden");
  requireActive(status);
}

/** Checks where a document is being put. `before` is null for an upload. */
export function requireValidLinks(viewer: Viewer, before: Links | null, after: Links, linked: Linked): void {
  if (!mayChangeDocument(viewer, after)) throw new Refusal("forbidden", { field: "eventId" });
  if (after.eventId !== null && !(linked.event && maySeeEvent(viewer, linked.event))) {
    throw new Refusal(may(viewer.role, "seeEverything") ? "unknown_event" : "not_found", {
      field: "eventId",
    });
  }
  // A ticket stays that of someone who has left, so only a new name is checked.
  if (after.forUserId !== null && after.forUserId !== before?.forUserId && !linked.isMemberKnown) {
    throw new Refusal("unknown_member", { field: "forUserId" });
  }
}

export function patchDocument<D extends TourDocument>(document: D, patch: DocumentPatch): D {
  if (patch.readFrom && patch.readFrom !== document.sha256) throw new Refusal("file_replaced");
  const { date = document.date, kind = document.kind, extracted = document.extracted } = patch;
  const { eventId = document.eventId, forUserId = document.forUserId } = patch;
  const isMoved = eventId !== document.eventId;
  const formerTravellerIds = isMoved || forUserId !== document.forUserId ? [] : document.formerTravellerIds;
  const { formerFlightNumber = isMoved ? null : document.formerFlightNumber } = patch;
  return { ...document, date, kind, eventId, forUserId, extracted, formerTravellerIds, formerFlightNumber };
}

/** The promoters who will see a document that is attached to this event. */
export function promotersOf(event: Pick<TourEvent, "connectedUserIds">, members: Member[]): Member[] {
  return members.filter((member) => member.role === "promoter" && maySeeEvent(member, event));
}

export function hasDetails(document: TourDocument, details: Partial<DocumentDetails>): boolean {
  const patched = patchDocument(document, details);
  return documentDetailsInput.keyof().options.every((field) => patched[field] === document[field]);
}

/** The events to offer for a document: its own and those of its date or, to a promoter, all of theirs. */
export function attachableEvents(
  { tour, events }: Itinerary,
  date: string,
  eventId: string | null,
): TourEvent[] {
  const offersAll = !may(tour.role, "seeEverything");
  return events
    .filter((event) => offersAll || event.date === date || event.id === eventId)
    .sort(compareEvents);
}

/** A promoter uploads only to their events, so not before they have one. */
export function mayUploadTo({ tour, events }: Itinerary): boolean {
  return mayNow(tour, "upload") && (may(tour.role, "plan") || events.length > 0);
}

type FileFacts = Pick<TourDocument, "fileName" | "mimeType" | "sizeBytes" | "sha256">;

/** The document with another file. Null if that is the file it has, as when a replacement is sent again. */
export function withFile<D extends TourDocument>(document: D, file: FileFacts): D | null {
  const isSame = document.sha256 === file.sha256;
  if (isSame && document.fileName === file.fileName) return null;
  // What was known of the old ticket, such as its seat or its flight, may be wrong for the new one.
  return { ...document, ...file, ...(!isSame && { extracted: null, formerFlightNumber: null }) };
}

export function requireMayUpload(viewer: Viewer, status: TourStatus, documentCount = 0): void {
  requirePermission(viewer.role, "upload");
  requireActive(status);
  if (documentCount >= LIMITS.documentsPerTour) throw new Refusal("too_many_documents");
}
