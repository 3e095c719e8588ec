import { NOBODY_ID } from "@lobbycall/domain/crew/nobody";
import { MINUTE } from "@lobbycall/domain/time/dates";

import { ok } from "./client";
import type { TestServer } from "./testServer";
import { anEdit, planTour } from "./tours";

export const idsOf = (...people: { id: string }[]) => people.map(({ id }) => id);

/** Ana and Ben are the A party, and Ben and Cleo the B party. Dae is in neither, and Pia is a promoter. */
export async function planParties(server: TestServer) {
  const tour = await planTour(server);
  const people = {
    editor: await tour.join("editor"),
    ana: await tour.join("member", "Ana"),
    ben: await tour.join("member", "Ben"),
    cleo: await tour.join("member", "Cleo"),
    dae: await tour.join("member", "Dae"),
    pia: await tour.join("promoter", "Pia"),
  };
  const a = await tour.addParty("A party", idsOf(people.ana, people.ben));
  const b = await tour.addParty("B party", idsOf(people.ben, people.cleo));
  server.clock.advance(MINUTE);

  const names = new Map(Object.entries(people).map(([name, { id }]) => [id, name])).set(NOBODY_ID, "nobody");
  const named = (ids: string[] = []) =>
    ids
      .map((id) => names.get(id) ?? "new")
      .sort()
      .join(" ");
  const whoIsOn = async ({ id }: { id: string }) =>
    named((await tour.read()).events.find((event) => event.id === id)?.connectedUserIds);
  const whoIsIn = async ({ id }: { id: string }) =>
    named((await tour.read()).parties.find((party) => party.id === id)?.userIds);

  const partyPath = ({ id }: { id: string }) => `${tour.path}/parties/${id}`;
  const setParty = (party: { id: string }, ...members: { id: string }[]) =>
    ok(tour.owner.put(partyPath(party), anEdit({ userIds: idsOf(...members) })));
  return { ...tour, ...people, a, b, whoIsOn, whoIsIn, partyPath, setParty };
}
