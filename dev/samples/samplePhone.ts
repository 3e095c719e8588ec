import type { EventFields } from "@lobbycall/domain/inputs/event";
import type { EventType } from "@lobbycall/domain/schemas/event";
import assert from "node:assert/strict";
import { hash } from "node:crypto";

import { memorySecret, memoryStorage } from "../../mobile/src/device/memoryStorage";
import { memoryFileStore } from "../../mobile/src/store/files/memoryFileStore";
import { createSavedFiles } from "../../mobile/src/store/files/savedFiles";
import type { Revision } from "../../mobile/src/sync/revisions";
import type { Account } from "../api";
import { startPhone } from "../faults/phone";
import type { ServerProcess } from "../serverProcess";

export const sha256 = async (bytes: Uint8Array) => hash("sha256", bytes);

/**
 * Signs in on a phone and saves files, stops the server, and goes on editing. Answers with all that the phone then
 * stores, and with what a later release must make of it.
 */
export async function fillPhone(server: ServerProcess, owner: Account, tourId: string) {
  const [stored, secret, fileStore] = [new Map<string, string>(), memorySecret(), memoryFileStore()];
  const phone = await startPhone(server.url, memoryStorage(stored), secret);
  await phone.signIn(owner.email, server.inbox);
  await phone.refresh();
  const { tour, legs, events, parties, documents } = phone.state().copies[tourId] ?? assert.fail();
  const saved = documents.filter(({ forUserId }) => forUserId === owner.id);
  await createSavedFiles({ app: phone.store, fileStore, sha256 }).save(saved);
  await server.close();

  const first = (type: EventType) => events.find((event) => event.type === type) ?? assert.fail(type);
  const [leg = assert.fail()] = legs;
  const [party = assert.fail()] = parties;
  const [name, city, partyName, reason] = ["종이등 월드 투어", "Yokohama", "밴드", "폭설로 결항"];
  const editedEvents: object[] = [];
  function edit(type: EventType, set: Partial<EventFields>, id = first(type).id): Revision {
    editedEvents.push({ id, ...set });
    return {
      kind: "event",
      id,
      before: id === first(type).id ? first(type) : null,
      after: { ...first(type), ...set },
    };
  }

  const night = [
    edit("journey_flight", { cancelled: true }),
    edit("show", { startLocal: `${first("show").date}T19:10`, localAddress: "東京都江東区有明1-11-1" }),
    edit("call_time", { title: "팬 사인회", contactName: "오 기사님", notes: "Bring pens" }, phone.newId()),
  ];
  await phone.save(tourId, night, { reason });
  const oneByOne: Revision[] = [
    { kind: "event", id: first("pickup").id, delete: true },
    { kind: "leg", id: leg.id, before: leg, after: { ...leg, city } },
    { kind: "party", id: party.id, before: party, after: { ...party, name: partyName } },
    { kind: "tour", before: tour, after: { ...tour, name } },
  ];
  for (const revision of oneByOne) await phone.save(tourId, [revision]);
  phone.stop();

  const files: Record<string, string> = {};
  for (const file of await fileStore.list())
    files[file.name] = Buffer.from((await fileStore.read(file.name)) ?? assert.fail()).toString("base64");
  return {
    storedAt: Date.now(),
    storage: Object.fromEntries(stored),
    secret: await secret.read(),
    files,
    expected: {
      tourId,
      queue: phone.state().queue.map(({ id }) => id),
      saved,
      tour: { name },
      edited: {
        events: editedEvents,
        legs: [{ id: leg.id, city }],
        parties: [{ id: party.id, name: partyName }],
      },
      deleted: [first("pickup").id],
      reasons: [reason],
    },
  };
}
