import { randomUUID } from "node:crypto";
import { beforeAll } from "vitest";

import { type Backend, type CreateBackend, createHttpBackend } from "../../../mobile/api/backend";
import { setUpServer } from "../../../server/testing/testServer";
import { anEdit, PICKUP, SEOUL } from "../../../server/testing/tours";
import { SIGN_IN_CODE } from "../accounts";
import { createMemoryServer } from "../memoryBackend";

export const SPRING = { name: "Spring", defaultTimezone: "Asia/Seoul" };

function usersOf(createBackend: CreateBackend, codeFor: (email: string) => string) {
  const signedOut = () => createBackend({ token: null });

  async function signIn(displayName: string, email = `${randomUUID()}@example.com`) {
    const { auth } = signedOut();
    await auth.requestCode({ email });
    const { token, user } = await auth.signInWithCode({
      email: ` ${email.toUpperCase()}`,
      code: codeFor(email),
    });
    const person = { id: user.id, email, wasSignedOut: false };
    const backend = createBackend({ token, onUnauthorized: () => (person.wasSignedOut = true) });
    await backend.me.update({ displayName });
    return Object.assign(person, backend);
  }

  async function plan() {
    const mina = await signIn("Mina");
    const { id } = await mina.tours.create(SPRING);
    const { leg } = await mina.legs.edit(id, randomUUID(), anEdit(SEOUL));
    const add = async (fields = {}) =>
      (await mina.events.edit(id, randomUUID(), anEdit({ legId: leg.id, ...PICKUP, ...fields }))).event;
    async function join(role, name = "Theo") {
      const person = await signIn(name);
      await person.invites.accept(await mina.invites.create(id, { role }));
      return person;
    }
    const pickup = await add();
    const edit = (by: Backend, set, extra = {}) => by.events.edit(id, pickup.id, anEdit(set, extra));
    return { mina, id, leg, pickup, add, join, edit };
  }

  return { signedOut, signIn, plan };
}

/** The real server on loopback and the in-memory backend, each with the same ways to set a scene. */
export function setUpBackends() {
  const server = setUpServer();
  let serverUrl = "";
  beforeAll(async () => void (serverUrl = await server.listen()));
  const mailedCode = (email) => server.mails.findLast(({ to }) => to === email).subject.match(/\d{6}/)[0];
  return Object.entries({
    "the server": usersOf((options) => createHttpBackend({ ...options, serverUrl }), mailedCode),
    "the in-memory backend": usersOf(
      createMemoryServer(() => server.clock.now()),
      () => SIGN_IN_CODE,
    ),
  });
}
