import type { EventFields } from "@lobbycall/domain/inputs/event";
import type { TourCopy, TourRead } from "@lobbycall/domain/schemas/tourRead";
import { anEvent } from "@lobbycall/domain/testing/records";
import { keyOf, listsOf } from "@lobbycall/domain/tours/kinds";
import { beforeAll } from "vitest";

import { type App, createHardware, launch } from "./phone";
import { type Person, setUpServer } from "../../../../server/testing/testServer";
import { planTour } from "../../../../server/testing/tours";

/** The whole copy, with each kind of record in one order. */
export function comparable({ full, removed, ...copy }: TourCopy & Partial<TourRead>) {
  const sorted = (kind) => [...copy[kind]].sort((a, b) => keyOf(kind, a).localeCompare(keyOf(kind, b)));
  return { ...copy, ...listsOf(sorted) };
}

/** The real server on loopback, for all the tests of a file, and phones that are signed in to it. */
export function setUpCrew() {
  const server = setUpServer();
  let serverUrl = "";
  beforeAll(async () => void (serverUrl = await server.listen()));

  const newApp = () => launch(createHardware(serverUrl, server.clock.now));

  async function signIn(app: App, { email }: Pick<Person, "email">) {
    await app.state().backend.auth.requestCode({ email });
    const [code] = server.mails.findLast(({ to }) => to === email).subject.match(/\d{6}/);
    await app.signInWithCode({ email, code });
    await app.refresh();
    return app;
  }

  const appOf = async (person: Person) => signIn(await newApp(), person);

  const endSession = (app: App) =>
    server.anonymous.send("DELETE", "/auth/session", undefined, {
      authorization: `Bearer ${app.state().connection.token}`,
    });

  /** Marcus's tour with one pickup, and the phone of Mina, an editor. */
  async function onTour(pickupFields: Partial<EventFields> = {}) {
    const tour = await planTour(server, await server.signIn("Marcus"));
    const pickup = await tour.addEvent(pickupFields);
    const mina = await tour.join("editor", "Mina");
    const copyOn = (app: App) => app.state().copies[tour.id];
    const eventOn = (app: App, id = pickup.id) => copyOn(app).events.find((event) => event.id === id);

    function editOn(app: App, fields: Partial<EventFields>, id = pickup.id) {
      const before = eventOn(app, id);
      return app.save(tour.id, [{ kind: "event", id, before, after: { ...before, ...fields } }]);
    }

    async function addOn(app: App, fields: Partial<EventFields> = {}) {
      const id = app.newId();
      await app.save(tour.id, [
        { kind: "event", id, before: null, after: anEvent({ legId: tour.legId, ...fields }) },
      ]);
      return id;
    }

    /** Oldest first, without the adding of the pickup. */
    const feed = async () =>
      (await tour.read()).changes
        .map(({ oldValue, newValue, changedByName }) => `${changedByName}: ${oldValue} → ${newValue}`)
        .reverse()
        .slice(1);

    return { tour, pickup, mina, app: await appOf(mina), copyOn, eventOn, editOn, addOn, feed };
  }

  return { server, newApp, signIn, appOf, endSession, onTour };
}
