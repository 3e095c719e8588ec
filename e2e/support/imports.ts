import type { Page } from "@playwright/test";

import type { Account } from "../../dev/api";
import { boardingPass } from "../../dev/demo/papers";
import { enterTour } from "../../dev/enterTour";

/** As long as the app itself waits: the server starts a process for each file, which a busy machine makes slow. */
export const READ = { timeout: 150_000 };

export async function pickFile(page: Page, button: string, name: string, bytes: Uint8Array): Promise<void> {
  const choosing = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: button }).click();
  await (await choosing).setFiles({ name, mimeType: "application/pdf", buffer: Buffer.from(bytes) });
}

/** A tour with one ticket. Answers with the address of the ticket's details in the app. */
export async function enterTicket(owner: Account, bytes?: Uint8Array): Promise<string> {
  const tour = await enterTour(owner);
  const seat = {
    name: "Mina Park",
    flightNumber: "KE17",
    from: "ICN",
    to: "LAX",
    departure: "2027-03-05T14:30",
    seat: "32A",
  };
  const { id } = await tour.upload({
    date: "2027-03-05",
    kind: "ticket",
    fileName: "KE17.pdf",
    bytes: bytes ?? (await boardingPass(seat)),
  });
  return `/tour/${tour.id}/document/${id}`;
}
