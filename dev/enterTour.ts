import type { DocumentDetails } from "@lobbycall/domain/inputs/document";
import type { EventFields } from "@lobbycall/domain/inputs/event";
import type { LegFields } from "@lobbycall/domain/inputs/leg";
import type { TourFields } from "@lobbycall/domain/inputs/tour";
import type { TourDocument } from "@lobbycall/domain/schemas/document";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ImportJob } from "@lobbycall/domain/schemas/import";
import type { Leg } from "@lobbycall/domain/schemas/leg";
import type { InvitedRole } from "@lobbycall/domain/schemas/member";
import type { Party } from "@lobbycall/domain/schemas/party";
import type { Tour } from "@lobbycall/domain/schemas/tour";
import type { TourRead } from "@lobbycall/domain/schemas/tourRead";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import type { Account } from "./api";

export type EnteredTour = Awaited<ReturnType<typeof enterTour>>;
export type Upload = DocumentDetails & { fileName: string; bytes: Uint8Array };

const edit = (set: object) => ({ editId: randomUUID(), set });

/** The multipart body of an upload: its fields, then the file. */
function formOf({ fileName, bytes, ...fields }: Pick<Upload, "fileName" | "bytes">): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value) form.append(name, String(value));
  form.append("file", new Blob([new Uint8Array(bytes)]), fileName);
  return form;
}

/** Creates a tour through the API, and answers with the calls that fill it. */
export async function enterTour(owner: Account, fields: Partial<TourFields> = {}) {
  const { tour } = await owner.api.post<{ tour: Tour }>("/tours", {
    name: "Spring Tour",
    defaultTimezone: "Asia/Seoul",
    ...fields,
  });
  return callsOnTour(owner, tour.id);
}

/** Each is the owner's unless `by` says otherwise. */
export function callsOnTour(owner: Account, tourId: string) {
  const path = `/tours/${tourId}`;

  const editEvent = async (id: string, set: Partial<EventFields>, by = owner) =>
    (await by.api.put<{ event: TourEvent }>(`${path}/events/${id}`, edit(set))).event;
  const invite = async (role: InvitedRole, email?: string) =>
    (await owner.api.post<{ inviteCode: string }>(`${path}/invites`, { role, email })).inviteCode;

  return {
    id: tourId,
    path,
    invite,
    editEvent,
    read: (by = owner) => by.api.get<TourRead>(path),
    addLeg: async (set: Partial<LegFields>) =>
      (await owner.api.put<{ leg: Leg }>(`${path}/legs/${randomUUID()}`, edit(set))).leg,
    async addParty(name: string, people: { id: string }[]) {
      const set = { name, userIds: people.map(({ id }) => id) };
      return (await owner.api.put<{ party: Party }>(`${path}/parties/${randomUUID()}`, edit(set))).party;
    },
    addEvent: (set: Partial<EventFields>, by = owner) => editEvent(randomUUID(), set, by),
    removeEvent: (id: string, by = owner) => by.api.delete(`${path}/events/${id}`),
    addMember: async (account: Account, role: InvitedRole) =>
      account.api.post("/invites/accept", { inviteCode: await invite(role) }),
    upload: async (upload: Upload, by = owner) =>
      (await by.api.post<{ document: TourDocument }>(`${path}/documents`, formOf(upload))).document,
  };
}

/** Uploads an itinerary, and answers with its job once that is in review or has failed. */
export async function importFile(
  { api }: Account,
  file: Pick<Upload, "fileName" | "bytes">,
): Promise<ImportJob> {
  const signal = AbortSignal.timeout(180_000);
  let { job } = await api.post<{ job: ImportJob }>("/imports", formOf(file));
  while (job.status === "uploading" || job.status === "analyzing") {
    await sleep(100, null, { signal });
    ({ job } = await api.get<{ job: ImportJob }>(`/imports/${job.id}`));
  }
  return job;
}
