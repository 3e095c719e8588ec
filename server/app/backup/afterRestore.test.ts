import { expect, test } from "vitest";

import { theNightBefore } from "../../features/urgentMail/testing/theNightBefore";
import { backUpRows } from "../../testing/backUpRows";
import { ok } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";

const server = setUpServer();

const at = (time) => ({ startLocal: `2027-03-05T${time}` });

test("an urgent mail that was waiting in the backup says that later changes may be missing", async () => {
  const t = await theNightBefore(server);
  await t.change(at("07:30"));
  const restore = await backUpRows(server);
  await t.change(at("06:30"));
  await t.mailsAfter(10);
  await restore();
  await t.mailsAfter(1);
  await t.change(at("06:30"));

  const mails = await t.mailsAfter(10);
  expect(mails.map(({ text }) => [text.match(/→ (.*)/)[1], text.includes("restored from a backup")])).toEqual(
    [
      ["06:30", false],
      ["07:30", true],
      ["06:30", false],
    ],
  );
});

test("a calendar gets an event that went back as its newest version", async () => {
  const t = await theNightBefore(server);
  const { url } = await ok(t.joon.post("/me/calendar"));
  async function version() {
    const { bytes } = await server.anonymous.get(url.split("/api/v1")[1]);
    return Number(bytes.toString().match(/SEQUENCE:(\d+)/)[1]);
  }
  server.clock.set("2027-03-05T02:00+09:00");
  const restore = await backUpRows(server);
  await t.change(at("06:30"));
  const lost = await version();
  await restore();
  expect(await version()).toBeGreaterThan(lost);
});

test("a location share that was turned off after the backup is not on again", async () => {
  const t = await theNightBefore(server);
  await ok(t.joon.put(`${t.path}/location`, { lat: 37.5, lng: 127, accuracyM: 10, expiresAt: null }));
  const restore = await backUpRows(server);
  await ok(t.joon.delete(`${t.path}/location`));
  await restore();
  expect(await ok(t.owner.get(`${t.path}/locations`))).toMatchObject({ locations: [] });
});
