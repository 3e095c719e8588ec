import type { ErasureInput } from "@lobbycall/domain/changes/erasing";
import type { ChangesQuery } from "@lobbycall/domain/inputs/change";
import type { DeletionTerms } from "@lobbycall/domain/inputs/edit";
import type { EventEdit } from "@lobbycall/domain/inputs/event";
import type { LegEdit } from "@lobbycall/domain/inputs/leg";
import type { PartyEdit } from "@lobbycall/domain/inputs/party";
import type { NewTourFields, TourEdit } from "@lobbycall/domain/inputs/tour";
import { type Batch, batchAnswerSchema } from "@lobbycall/domain/schemas/batch";
import { changesPageSchema } from "@lobbycall/domain/schemas/change";
import { conflictSchema } from "@lobbycall/domain/schemas/edit";
import { eventSchema } from "@lobbycall/domain/schemas/event";
import { legSchema } from "@lobbycall/domain/schemas/leg";
import { partySchema } from "@lobbycall/domain/schemas/party";
import { listedTourSchema, tourSchema, type TourStatus } from "@lobbycall/domain/schemas/tour";
import { tourReadSchema } from "@lobbycall/domain/schemas/tourRead";
import * as z from "zod";

import { ANSWER_TIMEOUT_MS, type Http } from "./http";
import { path } from "./path";

/** On a busy server, a whole tour may have to wait for its turn. */
const READ_BEGINS_WITHIN_MS = 60_000;

/** A poor mobile connection, on which a large batch must still get through. */
const SLOWEST_CHARACTERS_PER_MS = 5;

const conflicts = z.array(conflictSchema);
const oneTour = z.object({ tour: tourSchema }).transform(({ tour }) => tour);
const tourList = z.object({ tours: z.array(listedTourSchema) }).transform(({ tours }) => tours);
const editedTour = z.object({ tour: tourSchema, conflicts });
const editedLeg = z.object({ leg: legSchema, conflicts });
const editedParty = z.object({ party: partySchema, conflicts });
const editedEvent = z.object({ event: eventSchema, conflicts });

type ReadOptions = { since?: string; wait?: number; signal?: AbortSignal };

export const toursApi = (http: Http) => ({
  list: (onServerTime?: (time: number) => void) => http.json(tourList, { url: "/tours" }, onServerTime),
  create: (data: NewTourFields) => http.json(oneTour, { method: "POST", url: "/tours", data }),
  read: (tourId: string, { since, wait, signal }: ReadOptions = {}) =>
    http.longJson(
      tourReadSchema,
      { url: path`/tours/${tourId}`, params: { since, wait } },
      { signal, beginsWithinMs: wait ? wait * 1000 + ANSWER_TIMEOUT_MS : READ_BEGINS_WITHIN_MS },
    ),
  edit: (tourId: string, data: TourEdit) =>
    http.json(editedTour, { method: "PUT", url: path`/tours/${tourId}`, data }),
  setStatus: (tourId: string, status: TourStatus) =>
    http.json(oneTour, { method: "PATCH", url: path`/tours/${tourId}`, data: { status } }),
  delete: (tourId: string) => http.empty({ method: "DELETE", url: path`/tours/${tourId}` }),
});

export const legsApi = (http: Http) => ({
  edit: (tourId: string, id: string, data: LegEdit) =>
    http.json(editedLeg, { method: "PUT", url: path`/tours/${tourId}/legs/${id}`, data }),
  delete: (tourId: string, id: string, params: DeletionTerms = {}) =>
    http.empty({ method: "DELETE", url: path`/tours/${tourId}/legs/${id}`, params }),
});

export const partiesApi = (http: Http) => ({
  edit: (tourId: string, id: string, data: PartyEdit) =>
    http.json(editedParty, { method: "PUT", url: path`/tours/${tourId}/parties/${id}`, data }),
  delete: (tourId: string, id: string, params: DeletionTerms = {}) =>
    http.empty({ method: "DELETE", url: path`/tours/${tourId}/parties/${id}`, params }),
});

export const eventsApi = (http: Http) => ({
  edit: (tourId: string, id: string, data: EventEdit) =>
    http.json(editedEvent, { method: "PUT", url: path`/tours/${tourId}/events/${id}`, data }),
  delete: (tourId: string, id: string, params: DeletionTerms = {}) =>
    http.empty({ method: "DELETE", url: path`/tours/${tourId}/events/${id}`, params }),
});

export const batchesApi = (http: Http) => ({
  save: (tourId: string, data: Batch) =>
    http.json(batchAnswerSchema, {
      method: "POST",
      url: path`/tours/${tourId}/edits`,
      data,
      timeout: ANSWER_TIMEOUT_MS + Math.ceil(JSON.stringify(data).length / SLOWEST_CHARACTERS_PER_MS),
    }),
});

export const changesApi = (http: Http) => ({
  list: (tourId: string, params: ChangesQuery = {}) =>
    http.longJson(changesPageSchema, { url: path`/tours/${tourId}/changes`, params }),
  erase: (tourId: string, eventId: string, params: ErasureInput) =>
    http.empty({ method: "DELETE", url: path`/tours/${tourId}/events/${eventId}/history`, params }),
  markSeen: (tourId: string, changedAt: string, eventIds?: string[]) =>
    http.empty({ method: "PUT", url: path`/tours/${tourId}/changes/seen`, data: { changedAt, eventIds } }),
});
