import type { Page } from "@playwright/test";

import { signedInStorage } from "./support/app";
import {
  button,
  chooseFiles,
  documentRow,
  passesFor,
  passFor,
  tapDocument,
  untilPicturesAreKept,
} from "./support/documents";
import { enterPacificTour } from "./support/pacificTour";
import { scan } from "./support/scanner";
import { untilStored } from "./support/stored";
import { countTaps } from "./support/taps";
import { expect, test } from "./support/test";

const now = "2027-03-05T06:48+09:00";
const TICKET = { date: "2027-03-05", kind: "ticket" } as const;
const GIVEN_NAMES = ["Minjun", "Minjung", "Min", "Seoyeon", "Jiwoo"];
const PARTY = ["Kim", "Lee", "Park", "Choi", "Han"].flatMap((family) =>
  GIVEN_NAMES.map((given) => `${given} ${family}`),
);

async function saveMyTicket(page: Page) {
  await page.getByTestId("unsaved-warning").getByRole("button").click();
  await button(page, "No, thanks").click();
  await untilPicturesAreKept(page);
}

test("each of 25 people opens their own page of the party's PDF in one tap, offline, and its picture scans", async ({
  people,
  server,
}) => {
  test.slow();
  // Every other one has a Korean name, and is found by their name on tickets.
  const party = await Promise.all(PARTY.map((name, index) => people.create(index % 2 ? "김민준" : name)));
  const tour = await enterPacificTour(party[0]);
  for (const [index, person] of party.entries()) {
    if (index > 0) await tour.addMember(person, "member");
    if (index % 2) await person.api.patch(`${tour.path}/members/${person.id}`, { ticketName: PARTY[index] });
  }
  await tour.upload({
    ...TICKET,
    eventId: tour.flight.id,
    fileName: "KE017.pdf",
    bytes: await passesFor(PARTY),
  });

  // They take turns on one browser, which keeps only the app's compiled code from one to the next.
  const page = await people.visit({ now, path: "/health" });
  const browser = await page.context().newCDPSession(page);
  for (const [index, person] of party.entries()) {
    const [session] = (await signedInStorage(server.url, server.inbox, person)).origins[0].localStorage;
    await browser.send("Storage.clearDataForOrigin", {
      origin: server.url,
      storageTypes: "indexeddb,local_storage",
    });
    await page.evaluate(({ name, value }) => localStorage.setItem(name, value), session);
    await page.goto("/today");
    await saveMyTicket(page);

    await page.context().setOffline(true);
    // With the viewer kept from starting, what is scanned can only be the saved picture.
    await page.evaluate(() => void (HTMLIFrameElement.prototype.setAttribute = () => {}));
    expect(await countTaps(page, () => page.getByTestId("ticket-chip").click())).toBe(1);
    await page.getByTestId("viewer-drawn").waitFor();
    await expect(page.getByTestId("my-page")).toContainText(`Your page, ${index + 1} of 25`);
    const onTicket = PARTY[index].toUpperCase().split(" ").reverse().join("/");
    await expect.poll(() => scan(page)).toContain(`M1${onTicket} `);
    await page.context().setOffline(false);
    await page.goto("/health");
  }
});

test("whoever is not found searches the file and says This is mine, which outlasts a restart", async ({
  people,
}) => {
  const minjun = await people.create("김민준");
  const tour = await enterPacificTour(minjun);
  const bytes = await passesFor(["Jiwoo Han", "Mina Park", "Minjun Kim", "Sora Lee"]);
  await tour.upload({ ...TICKET, eventId: tour.flight.id, fileName: "KE017.pdf", bytes });
  const page = await people.signIn(minjun, { now, path: "/today" });
  const bar = page.getByTestId("my-page");

  await page.getByTestId("ticket-chip").click();
  await expect(bar).toContainText("Your name wasn’t found");
  await button(page, "Search this file").click();
  await page.getByRole("textbox").fill("minjun kim");
  await expect(page.getByText("Found on 1 page")).toBeVisible();
  await button(page, "This is mine").click();
  await button(page, "Next page").click();
  await expect(bar).toContainText("Back to your page");
  await untilStored(page, "preferences/myPages");

  await page.goto("/today");
  await saveMyTicket(page);
  await page.getByTestId("ticket-chip").click();
  await expect(bar).toContainText("Your page, 3 of 4");
  await expect(button(page, "Zoom in")).toBeEnabled();
  await expect.poll(() => scan(page)).toMatch(/^M1KIM\/MINJUN /);
});

test("a planner is asked before a pass goes astray, and a double tap uploads", async ({ people }) => {
  const [mina, jiwoo, dana] = await Promise.all(
    ["Mina Park", "Jiwoo Han", "Dana Okafor"].map((name) => people.create(name)),
  );
  const tour = await enterPacificTour(mina);
  await tour.addMember(jiwoo, "member");
  await tour.addMember(dana, "promoter");
  const page = await people.signIn(mina, { now, path: `/tour/${tour.id}/event/${tour.flight.id}` });
  const holders = async () =>
    Object.fromEntries((await tour.read()).documents.map((one) => [one.fileName, one.forUserId]));
  const [old, fresh] = [await passFor("Mina Park"), await passFor("Mina Park", "12C")];

  await button(page, "Add a document").click();
  await chooseFiles(page, "Choose files", { "Mina Park.pdf": old, "scan 3.pdf": old });
  await button(page, "Upload 2 files").click();
  await expect(page.getByText("Whose ticket is this?")).toBeVisible();
  await button(page, "Go back and choose").click();
  await page.getByText("Choose a person").click();
  await page.getByRole("radio", { name: dana.name }).click();
  await button(page, "Upload 2 files").click();
  await expect(page.getByText("Dana Okafor won’t get this")).toBeVisible();
  await button(page, "Go on anyway").click();
  await expect(documentRow(page, "scan 3.pdf")).toBeVisible();

  await tour.editEvent(tour.flight.id, { flightNumber: "KE011" });
  await expect(documentRow(page, "Mina Park.pdf")).toContainText("For KE017");
  await documentRow(page, "Mina Park.pdf").getByRole("button", { name: "Save offline:" }).click();
  await button(page, "No, thanks").click();
  // The upload lasts until the second tap has arrived, and the new pass cannot be fetched.
  let finishUpload = () => {};
  const tappedTwice = new Promise<void>((resolve) => (finishUpload = resolve));
  await page.route("**/documents/*/file", (route) =>
    route.request().method() === "GET" ? route.abort() : tappedTwice.then(() => route.continue()),
  );
  await button(page, "Replace").click();
  await chooseFiles(page, "Choose files", { "KE011 Mina Park.pdf": fresh });
  await button(page, "Upload 1 file").dblclick({ delay: 80 });
  finishUpload();
  await button(page, "Keep").click();
  await expect(page.getByText(/for KE017/i)).toHaveCount(0);
  expect(await holders()).toEqual({ "KE011 Mina Park.pdf": mina.id, "scan 3.pdf": dana.id });

  await tapDocument(page, "KE011 Mina Park.pdf");
  await button(page, "Share").click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Share it anyway").click(),
  ]);
  expect(download.suggestedFilename()).toBe("Mina Park.pdf");

  await button(page, "Details").click();
  await button(page, "Replace the file").click();
  await chooseFiles(page, "Choose files", { "HAN_JIWOO.pdf": await passFor("Jiwoo Han") });
  await expect(page.getByText("This file is named for Jiwoo Han")).toBeVisible();
  await button(page, "Replace").click();
  await expect.poll(holders).toMatchObject({ "HAN_JIWOO.pdf": jiwoo.id });
});
