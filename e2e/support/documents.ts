import { expect, type Page } from "@playwright/test";

import { storedKeys } from "./stored";
import { boardingPass, joinPdfs } from "../../dev/demo/papers";

export const passFor = (name: string, seat = "34A") =>
  boardingPass({ name, seat, flightNumber: "KE017", from: "ICN", to: "LAX", departure: "2027-03-05T14:30" });

/** A party's PDF, with a page for each. */
export const passesFor = async (names: string[]) =>
  joinPdfs(await Promise.all(names.map((name) => passFor(name))));

/** The picture of my page follows a moment after "Saved", and nothing on the screen tells of it. */
export async function untilPicturesAreKept(page: Page, count = 1): Promise<void> {
  const countPictures = async () =>
    (await storedKeys(page, "lobbycall-files", "files")).filter((name) => /\.pdf\..+\.png$/.test(name))
      .length;
  await expect.poll(countPictures, { intervals: [200], timeout: 30_000 }).toBeGreaterThanOrEqual(count);
}

export const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

export const documentRow = (page: Page, name: string) =>
  page.getByTestId("document-row").filter({ hasText: name, visible: true });

export const tapDocument = (page: Page, name: string) => documentRow(page, name).getByText(name).click();

export const whenDrawn = (page: Page) => expect(page.getByTestId("viewer-drawn")).toBeVisible();

export async function chooseFiles(
  page: Page,
  label: string,
  files: Record<string, Uint8Array>,
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, label).click()]);
  const mimeType = "application/octet-stream";
  await chooser.setFiles(
    Object.entries(files).map(([name, bytes]) => ({ name, mimeType, buffer: Buffer.from(bytes) })),
  );
}
