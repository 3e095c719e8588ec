import type { TourRead } from "@lobbycall/domain/schemas/tourRead";
import type { Page } from "@playwright/test";

import type { Account } from "../dev/api";
import { enterTour, importFile } from "../dev/enterTour";
import { enterTicket, pickFile, READ } from "./support/imports";
import { expect, test } from "./support/test";
import { expectToast } from "./support/timers";
import { EUROPE, pdfOf } from "../server/features/imports/testing/pdfs";

const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

async function openImport(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Tours" }).click();
  await button(page, "Import itinerary").click();
}

async function onlyTourOf({ api }: Account): Promise<TourRead> {
  const { tours } = await api.get<{ tours: { id: string }[] }>("/tours");
  expect(tours).toHaveLength(1);
  return api.get(`/tours/${tours[0]!.id}`);
}

test("acceptance 8: a free user who taps Import itinerary gets the paywall", async ({ people }) => {
  const page = await people.signIn(await people.create("Theo"));
  await openImport(page);
  await expect(page.getByRole("heading", { name: "Lobbycall Premium" })).toBeVisible();
  await button(page, "Close").click();
  await expect(button(page, "Import itinerary")).toBeVisible();

  await page.goto("/import");
  await expect(page.getByRole("heading", { name: "Lobbycall Premium" })).toBeVisible();
});

test("acceptance 8: a Premium user's PDF becomes a draft, and a tour without the event they deleted", async ({
  people,
}) => {
  const mina = await people.create("Mina", { premium: true });
  const page = await people.signIn(mina);
  await openImport(page);
  await pickFile(page, "Choose file", "rider.pdf", Buffer.from("Still water, please."));
  await expect(page.getByText("File type not supported")).toBeVisible();

  await pickFile(page, "Choose file", "europe.pdf", await pdfOf(EUROPE));
  await expect(page.getByText("2 legs and 5 events from europe.pdf")).toBeVisible(READ);
  await button(page, "Remove Live at Tanner's Hall").click();
  await button(page, "Undo").click();
  await button(page, "Remove Soundcheck").click();
  await expectToast(page, "Tour saved", () => button(page, "Save as tour").click());

  const { tour, events } = await onlyTourOf(mina);
  expect(tour.name).toBe("Europe tour, autumn 2027");
  expect(events.map(({ title }) => title).sort()).toEqual([
    "BA984 London → Berlin",
    "Hotel check-in",
    "Live at Kranhalle Ost",
    "Live at Tanner's Hall",
  ]);
});

test("a draft waits for its reviewer, asks for a missing city, and keeps its corrections when the app is closed", async ({
  people,
}) => {
  const mina = await people.create("Mina", { premium: true });
  await importFile(mina, {
    fileName: "friday.pdf",
    bytes: await pdfOf("Friday 5 March 2027\n19:00 Doors\n20:30 Show"),
  });
  const page = await people.signIn(mina);
  await openImport(page);
  await page.getByRole("button", { name: "friday.pdf" }).click();

  await page.getByTestId("draft-event").getByText("Show", { exact: true }).click();
  await expect(page.getByText("20:30 Show")).toBeVisible();
  await page.getByRole("textbox", { name: "Title" }).fill("Opening night");
  await button(page, "Done").click();
  await button(page, "Fri 5 Mar 2027, Change the day’s date").click();
  await button(page, "5 Mar 2028").click();
  await expect(page.getByText("Moved 2 events")).toBeVisible();
  await button(page, "Back").click();
  await openImport(page);
  await page.getByRole("button", { name: "friday.pdf" }).click();
  await expect(page.getByText("Sun 5 Mar 2028")).toBeVisible();
  await page.reload();

  await button(page, "Save as tour").click();
  await button(page, "Choose the city").click();
  await page.getByRole("textbox", { name: "City" }).fill("Busan");
  await page.getByRole("button", { name: "Busan" }).first().click();
  await button(page, "Done").click();
  await expect(page.getByText("20:30 KST · Show")).toBeVisible();
  await expectToast(page, "Tour saved", () => button(page, "Save as tour").click());
  expect((await onlyTourOf(mina)).events).toContainEqual(
    expect.objectContaining({
      title: "Opening night",
      startLocal: "2028-03-05T20:30",
      timezone: "Asia/Seoul",
    }),
  );
});

test("an import is added to a tour as one save, without the events that it already has", async ({
  people,
}) => {
  const mina = await people.create("Mina", { premium: true });
  const tour = await enterTour(mina);
  const leg = await tour.addLeg({
    city: "Seoul",
    countryCode: "KR",
    startDate: "2027-03-05",
    endDate: "2027-03-05",
  });
  await tour.addEvent({
    legId: leg.id,
    type: "show",
    title: "Opening night",
    startLocal: "2027-03-05T20:30",
  });
  const bytes = await pdfOf("Friday 5 March 2027 Seoul\n16:00 Soundcheck\n19:00 Doors\n20:30 Show");
  const job = await importFile(mina, { fileName: "friday.pdf", bytes });
  const page = await people.signIn(mina);
  await page.goto(`/import/${job.id}`);
  await button(page, "Add to a tour").click();
  await page.getByRole("radio", { name: "Spring Tour" }).click();
  await expect(page.getByText("1 is already in the tour")).toBeVisible();
  await expectToast(page, "Saved: 2 new", () => button(page, "Save to tour").click());

  await expect.poll(async () => (await tour.read()).events).toHaveLength(3);
  const { legs, changes } = await tour.read();
  expect([legs.length, new Set(changes.map(({ editId }) => editId)).size]).toEqual([1, 2]);
  await expect.poll(() => mina.api.get("/imports")).toEqual({ jobs: [] });
});

test("a ticket is read into a form, and kept with its document once reviewed", async ({ people }) => {
  const mina = await people.create("Mina", { premium: true });
  const path = await enterTicket(mina);
  const page = await people.signIn(mina);
  await page.goto(`${path}/details`);
  await button(page, "Read with AI").click();
  await expect(page.getByRole("textbox", { name: "Flight" })).toHaveValue("KE17", READ);
  await page.getByRole("textbox", { name: "Seat" }).fill("2K");
  await button(page, "Keep with document").click();
  await expect(button(page, "Read with AI")).toBeVisible();
  await expect(page.getByText("PARK/MINA")).toBeVisible();
  expect((await onlyTourOf(mina)).documents).toMatchObject([
    { extracted: { flightNumber: "KE17", seat: "2K" } },
  ]);
});
