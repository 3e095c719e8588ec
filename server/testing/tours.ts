import type { DocumentDetails } from "@lobbycall/domain/inputs/document";
import type { EventFields } from "@lobbycall/domain/inputs/event";
import type { LegFields } from "@lobbycall/domain/inputs/leg";
import type { TourDocument } from "@lobbycall/domain/schemas/document";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { Leg } from "@lobbycall/domain/schemas/leg";
import type { InvitedRole } from "@lobbycall/domain/schemas/member";
import type { Party } from "@lobbycall/domain/schemas/party";
import type { TourRead } from "@lobbycall/domain/schemas/tourRead";
import { randomUUID } from "node:crypto";

import { type Client, ok } from "./client";
import type { Person, TestServer } from "./testServer";

export type TestTour = Awaited<ReturnType<typeof planTour>>;

export const anEdit = (set: object, extra: object = {}) => ({ editId: randomUUID(), set, ...extra });

export const SEOUL = { city: "Seoul", countryCode: "KR", startDate: "2027-03-04", endDate: "2027-03-06" };
export const PICKUP = { type: "pickup", title: "Hotel to arena", startLocal: "2027-03-05T08:00" };

export function aTicket(details: Partial<DocumentDetails> = {}): FormData {
  const form = new FormData();
  for (const field of Object.entries({ date: "2027-03-05", kind: "ticket", ...details }))
    form.append(...field);
  form.append("file", new Blob([`%PDF-1.4\n% ${randomUUID()}\n%%EOF\n`]), "ticket.pdf");
  return form;
}

/** A tour with one leg in Seoul, entered through the API. */
export async function planTour(server: TestServer, givenOwner?: Person) {
  const owner = givenOwner ?? (await server.signIn("Mina"));
  const { tour } = await ok(owner.post("/tours", { name: "Spring Tour", defaultTimezone: "Asia/Seoul" }));
  const path = `/tours/${tour.id}`;

  async function addLeg(fields: Partial<LegFields> = {}): Promise<Leg> {
    return (await ok(owner.put(`${path}/legs/${randomUUID()}`, anEdit({ ...SEOUL, ...fields })))).leg;
  }
  const legId = (await addLeg()).id;

  const edit = (person: Client, eventId: string, set: object, extra?: object) =>
    person.put(`${path}/events/${eventId}`, anEdit(set, extra));

  async function addEvent(fields: Partial<EventFields> = {}): Promise<TourEvent> {
    const when = fields.date && !fields.startLocal ? { startLocal: null } : {};
    return (await ok(edit(owner, randomUUID(), { legId, ...PICKUP, ...when, ...fields }))).event;
  }

  async function addParty(name: string, userIds: string[]): Promise<Party> {
    return (await ok(owner.put(`${path}/parties/${randomUUID()}`, anEdit({ name, userIds })))).party;
  }

  async function invite(role: InvitedRole, email?: string): Promise<string> {
    return (await ok(owner.post(`${path}/invites`, { role, email }))).inviteCode;
  }

  async function join(role: InvitedRole, name: string = role): Promise<Person> {
    const person = await server.signIn(name);
    await ok(person.post("/invites/accept", { inviteCode: await invite(role) }));
    return person;
  }

  async function upload(details: Partial<DocumentDetails> = {}, by: Client = owner): Promise<TourDocument> {
    return (await ok(by.post(`${path}/documents`, aTicket(details)))).document;
  }

  const read = (person: Client = owner, since?: string): Promise<TourRead> =>
    ok(person.get(since ? `${path}?since=${since}` : path));

  return {
    id: tour.id as string,
    path,
    legId,
    owner,
    addLeg,
    addParty,
    addEvent,
    edit,
    invite,
    join,
    upload,
    read,
  };
}

/** Reaches a limit quickly: adds copies of one of a tour's rows, each with a new id. */
export async function multiplyRows(
  server: TestServer,
  table: string,
  tourId: string,
  copies: number,
  idColumn = "id",
) {
  await server.ctx.db.$client.query(
    `insert into ${table} select made.*
     from (select * from ${table} where tour_id = $1 limit 1) original,
       (select gen_random_uuid() as id from generate_series(1, $2::int)) ids,
       jsonb_populate_record(null::${table}, to_jsonb(original) || jsonb_build_object($3::text, ids.id)) made`,
    [tourId, copies, idColumn],
  );
}
