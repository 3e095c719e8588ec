import { pasted, ROUTING, scheduleOf } from "@lobbycall/domain/sheets/testing/sampleSheets";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { enterTour } from "../dev/enterTour";
import { serverNow } from "./support/clock";
import { pickFile, READ } from "./support/imports";
import { button, textbox } from "./support/planning";
import { untilOutboxIsEmpty, untilStored } from "./support/stored";
import { countTaps } from "./support/taps";
import { expect, test } from "./support/test";
import { expectToast } from "./support/timers";

test("a routing and a schedule become a tour in under 15 taps, whose export changes nothing", async ({
  people,
}) => {
  test.slow();
  const mina = await people.create("Mina");
  const tour = await enterTour(mina);
  const band = randomUUID();
  await mina.api.put(`${tour.path}/parties/${band}`, {
    editId: randomUUID(),
    set: { name: "Band", userIds: [mina.id] },
  });
  const page = await people.signIn(mina, { now: serverNow() });
  await page.goto(`/tour/${tour.id}`);
  const schedule = Buffer.from(
    scheduleOf(204)
      .map((row) => row.join(";"))
      .join("\r\n"),
  );

  const taps = await countTaps(page, async () => {
    await button(page, "Add from a spreadsheet").click();
    await textbox(page, "Paste rows here").fill(pasted(ROUTING));
    await button(page, "Read these rows").click();
    await button(page, "Save to tour").click(READ);
    await expect.poll(async () => (await tour.read()).legs).toHaveLength(12);

    await button(page, "Add from a spreadsheet").click();
    await pickFile(page, "Choose a file", "schedule.csv", schedule);
    await page.getByRole("button", { name: "1 thing to check" }).click(READ);
    await button(page, "Make it a party").click();
    await expect(page.getByText("24 are already in the tour")).toBeVisible();
    await expectToast(page, "Saved: 180 new", () => button(page, "Save to tour").click());
  });
  expect(taps).toBe(8);

  await expect.poll(async () => (await tour.read()).events.length).toBe(204);
  const { legs, events, parties, changes, cursor } = await tour.read();
  expect([legs.length, parties.length, new Set(changes.map(({ editId }) => editId)).size]).toEqual([
    12, 2, 2,
  ]);
  expect(events).toContainEqual(
    expect.objectContaining({
      title: "Interview",
      startLocal: "2027-04-24T15:00",
      timezone: "Europe/Lisbon",
      locationName: "Coliseu",
      partyIds: [band],
      connectedUserIds: [mina.id],
    }),
  );

  await untilOutboxIsEmpty(page);
  const downloading = page.waitForEvent("download", READ);
  await button(page, "Export .xlsx").click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe("Spring Tour.xlsx");
  await button(page, "Add from a spreadsheet").click();
  await pickFile(page, "Choose a file", "export.xlsx", await readFile(await download.path()));
  await expect(page.getByText("204 are already in the tour")).toBeVisible(READ);
  await untilStored(page, "reviews/sheet");
  await page.reload();
  await button(page, "Done").click();
  await expect(page).not.toHaveURL(/spreadsheet/);
  expect((await tour.read()).cursor).toBe(cursor);

  await page.route("**/edits", (route) => route.abort());
  await page.goto(`/tour/${tour.id}`);
  await button(page, "Add from a spreadsheet").click();
  const rows = "Date,Time,Event,City\n2027-04-24,06:10,Yoga call,Lisbon\n2027-04-24,06:20,Radio call,Lisbon";
  await pickFile(page, "Choose a file", "more.csv", Buffer.from(rows));
  await button(page, "Save to tour").click(READ);
  await expectToast(page, "Some of your edits haven’t been sent yet", () =>
    button(page, "Export .xlsx").click(),
  );
});
