import { expect, type Page } from "@playwright/test";
import { PDFDocument } from "pdf-lib";

import { boardingPass } from "../../dev/demo/papers";

export const passFor = (name: string, seat = "34A") =>
  boardingPass({ name, seat, flightNumber: "KE017", from: "ICN", to: "LAX", departure: "2027-03-05T14:30" });

export async function joinPdfs(files: Uint8Array[]): Promise<Uint8Array> {
  const joined = await PDFDocument.create();
  for (const file of files) joined.addPage((await joined.copyPages(await PDFDocument.load(file), [0]))[0]);
  return joined.save();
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
