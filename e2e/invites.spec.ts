import type { Page } from "@playwright/test";

import { enterTour } from "../dev/enterTour";
import { answer, giveName, tap } from "./support/account";
import { enterMailedCode } from "./support/app";
import { expect, test } from "./support/test";
import { expectToast } from "./support/timers";

async function expectToday(page: Page, tourName: string) {
  await expect(page.getByRole("tab", { name: "Today", selected: true })).toBeVisible();
  await expect(page.getByRole("button", { name: tourName })).toBeVisible();
}

test("a link takes a newcomer through sign-in and onboarding to Today, until it is revoked", async ({
  people,
  server,
}) => {
  const mina = await people.create("Mina");
  await enterTour(mina);
  const page = await people.signIn(mina, { permissions: ["clipboard-read", "clipboard-write"] });
  await page.getByTestId("tab-crew").click();
  await tap(page, /^Invite$/);
  await page.getByRole("radio", { name: "Promoter" }).click();
  await tap(page, "Create invite link");
  await expectToast(page, "Link copied", () => tap(page, "Copy link"));
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${server.url}/join/${await page.getByTestId("invite-code").innerText()}`);
  await tap(page, "Back");

  const dana = await people.visit({ path: link });
  await expect(dana.getByRole("button", { name: "Open in the app" })).toBeVisible();
  await enterMailedCode(dana, server.inbox, `dana.${mina.email}`);
  await expect(dana.getByRole("textbox", { name: "Your name" })).toBeVisible();
  await dana.reload();
  await giveName(dana, "Dana");
  await dana.getByTestId("practice-skip").click();
  await expectToday(dana, "Spring Tour");
  await expect(page.getByTestId("member-row").filter({ hasText: "Dana" })).toContainText("Promoter");

  await page.getByTestId("open-invite").click();
  await tap(page, "Revoke invite");
  await page.goBack();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await page.getByTestId("tab-crew").click();
  await page.getByTestId("open-invite").click();
  await tap(page, "Revoke invite");
  await answer(page, "Revoke this invite?", "Revoke invite");
  await expect(page.getByTestId("open-invite")).toHaveCount(0);
  const late = await people.signIn(await people.create("Theo"), { path: link });
  await expect(late.getByRole("alert")).toContainText("wrong, used or expired");
  await tap(late, "Back");
  await expect(late.getByTestId("tab-tours")).toBeVisible();
});

test("an invite by e-mail works whatever the capitals, and a second one says that she is a member", async ({
  people,
  server,
}) => {
  const jiwoo = await people.create("Jiwoo");
  await enterTour(jiwoo);
  const address = `Mina.Park.${Date.now()}@Example.com`;
  const page = await people.signIn(jiwoo);
  await page.getByTestId("tab-crew").click();
  await tap(page, /^Invite$/);
  await page.getByRole("radio", { name: /^Editor/ }).click();
  await page.getByRole("radio", { name: "Email" }).click();
  const field = page.getByRole("textbox", { name: "Email address" });
  await field.fill(address);
  await tap(page, "Send invite");
  const code = /\/join\/(\w+)/.exec((await server.inbox.take(address)).text)![1]!;

  const mina = await people.signIn(await people.create("Mina", { email: address.toUpperCase() }));
  await mina.getByTestId("tab-tours").click();
  await tap(mina, "Join with code");
  await mina.getByRole("textbox", { name: "Invite code" }).fill(code.toLowerCase().replace(/^..../, "$& "));
  await tap(mina, "Join tour");
  await expectToday(mina, "Spring Tour");

  await expect(field).toHaveValue("");
  await field.fill(address.toLowerCase());
  await field.press("Enter");
  await expect(field).toHaveAccessibleDescription(/already a member/);
  await tap(page, "Back");
  await answer(page, "Discard your changes?", "Discard");
  await expect(page.getByTestId("member-row")).toHaveText([/Jiwoo \(you\).*Owner/, /Mina.*Editor/]);
  await expect(page.getByTestId("open-invite")).toHaveCount(0);
});
