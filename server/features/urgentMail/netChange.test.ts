import { Refusal } from "@lobbycall/domain/refusal";
import { MINUTE } from "@lobbycall/domain/time/dates";
import { expect, test, vi } from "vitest";

import { theNightBefore } from "./testing/theNightBefore";
import { ok } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";

const server = setUpServer();

const at = (time, day = "05") => ({ startLocal: `2027-03-${day}T${time}` });
const textsOf = (mails) => mails.map(({ text }) => text.split("\n\n").slice(1, -2).join("\n\n"));
const paragraph = (time, ...lines) =>
  ["Hotel to arena · Spring Tour", `${time} KST · Hotel lobby`, ...lines].join("\n");
const remove = (t, person, id = t.pickup.id) => ok(person.delete(`${t.path}/events/${id}`));

test.each([
  ["a time", (t) => t.change(at("17:00")), (t) => t.change(at("08:00"))],
  [
    "who is on it",
    (t) => t.change({ connectedUserIds: [t.owner.id] }),
    (t) => t.change({ connectedUserIds: [] }),
  ],
  [
    "a deletion",
    (t) => remove(t, t.owner),
    (t) => ok(t.owner.post(`${t.path}/events/${t.pickup.id}/restore`)),
  ],
  ["a new event", (t) => t.addEvent(), (t, added) => remove(t, t.owner, added.id)],
])("%s that is taken straight back is not mailed", async (_, change, takeBack) => {
  const t = await theNightBefore(server);
  const changed = await change(t);
  await t.mailsAfter(9);
  await takeBack(t, changed);
  expect([await t.mailsAfter(1), await t.mailsAfter(20)]).toEqual([[], []]);
});

test("going back is mailed to someone who was mailed the other time, or who saw it", async () => {
  const t = await theNightBefore(server);
  const hana = await t.join("member");
  const { event } = await t.change(at("17:00"));
  await ok(hana.put(`${t.path}/changes/seen`, { changedAt: event.updatedAt, eventId: event.id }));
  await t.mailsAfter(10);
  await t.change(at("08:00"));
  const back = paragraph("Fri 5 Mar 08:00", "Start: 17:00 → 08:00", "Changed by Mina");
  expect(textsOf(await t.mailsAfter(10))).toEqual([expect.stringContaining("08:00 → 17:00"), back]);
  const [, ...afterHerCode] = await t.mailsAfter(0, hana);
  expect(textsOf(afterHerCode)).toEqual([back]);
});

test("going back is mailed if the other time stood for over ten minutes", async () => {
  const t = await theNightBefore(server);
  await t.change(at("17:00"));
  const outage = vi.spyOn(server.ctx.mailer, "send").mockRejectedValue(new Error("down"));
  await t.mailsAfter(11);
  outage.mockRestore();
  await t.change(at("08:00"));
  expect(textsOf(await t.mailsAfter(1))).toEqual([
    paragraph("Fri 5 Mar 08:00", "Start: back to 08:00", "Changed by Mina"),
  ]);
});

test("events that I have since changed or deleted myself are mailed as they stand", async () => {
  const t = await theNightBefore(server, "editor");
  const van = await t.addEvent({ title: "Van", ...at("09:00") });
  await ok(t.joon.put(`${t.path}/changes/seen`, { changedAt: van.updatedAt }));
  await t.change(at("07:30"));
  await ok(t.edit(t.owner, van.id, at("09:30")));
  await ok(t.edit(t.joon, t.pickup.id, at("07:15")));
  await remove(t, t.joon, van.id);
  expect(textsOf(await t.mailsAfter(10))[0].split("\n\n")).toEqual([
    paragraph("Fri 5 Mar 07:15", "Start: 08:00 → 07:15", "Changed by Mina, Joon"),
    "Van · Spring Tour\nFri 5 Mar 09:00 KST\nRemoved from the schedule.\nChanged by Mina, Joon",
  ]);
});

test("each author is named, and a move to the next day gives both days", async () => {
  const t = await theNightBefore(server);
  const theo = await t.join("editor", "Theo");
  await t.change(at("08:00", "06"));
  server.clock.advance(MINUTE);
  await ok(t.edit(theo, t.pickup.id, { address: "Side door" }));
  expect(
    textsOf(await t.mailsAfter(10))[0]
      .split("\n")
      .slice(2),
  ).toEqual(["Start: Fri 5 Mar 08:00 → Sat 6 Mar 08:00", "Address: – → Side door", "Changed by Mina, Theo"]);
});

test("opening one event settles its mail, and no other's", async () => {
  const t = await theNightBefore(server);
  await t.addEvent({ title: "Van" });
  const { event } = await t.change(at("07:30"));
  await ok(t.joon.put(`${t.path}/changes/seen`, { changedAt: event.updatedAt, eventId: event.id }));
  expect((await t.mailsAfter(10)).map(({ subject }) => subject)).toEqual(["Schedule change: Van"]);
});

test("a mail to an address that does not exist is tried once", async () => {
  const t = await theNightBefore(server);
  await t.change(at("07:00"));
  const send = vi.spyOn(server.ctx.mailer, "send").mockRejectedValue(new Refusal("invalid_email"));
  for (const minutes of [10, 1, 20]) await t.mailsAfter(minutes);
  const tries = send.mock.calls.filter(([{ to }]) => to === t.joon.email);
  send.mockRestore();
  expect(tries).toHaveLength(1);
});
