import { expect, type Page } from "@playwright/test";

/** The button of that name that lies on top: a question's, if one is open. */
export const tap = (page: Page, name: string | RegExp) => page.getByRole("button", { name }).last().click();

/** Waits for a question, and answers it. */
export async function answer(page: Page, question: string, reply: string): Promise<void> {
  await expect(page.getByRole("heading", { name: question })).toBeVisible();
  await tap(page, reply);
}

export async function giveName(page: Page, name: string): Promise<void> {
  await page.getByRole("textbox", { name: "Your name" }).fill(name);
  await tap(page, "Continue");
}
