import { giveName, tap } from "./support/account";
import { findEnglish, translator } from "./support/language";
import { expect, test } from "./support/test";
import { expectToast } from "./support/timers";

test("acceptance 1: a fresh account finds No tours yet and a create button", async ({ people, server }) => {
  const page = await people.visit();
  const email = page.getByTestId("sign-in-email");
  const codeField = page.getByTestId("sign-in-code");

  await test.step("a wrong address, code or name gets a message, and what was typed stays", async () => {
    await email.fill("jiwoo.example.com");
    await page.getByTestId("sign-in-send").click();
    await expect(email).toHaveAccessibleDescription(/Enter an email address/);
    await expect(email).toHaveValue("jiwoo.example.com");

    const address = `Jiwoo.${Date.now()}@Example.com`;
    await email.fill(`${address} `);
    await email.press("Enter");
    const code = await server.inbox.takeCode(address);
    const wrong = code === "111111" ? "222222" : "111111";
    await expect(codeField).toBeFocused();
    await page.keyboard.type(wrong);
    await expect(codeField).toHaveAccessibleDescription(/wrong or has expired/);
    await expect(codeField).toHaveValue(wrong);
    await page.keyboard.type(code);

    await giveName(page, " ");
    await expect(page.getByRole("alert")).toContainText("Fill this in.");
    await giveName(page, "J".repeat(81));
    await expect(page.getByRole("alert")).toContainText("80 characters");
    await giveName(page, "Jiwoo Han");
  });

  await page.getByTestId("practice-skip").click();
  await expect(page.getByTestId("tab-tours")).toHaveAttribute("aria-selected", "true");
  await expect(page.getByRole("heading", { name: "No tours yet" })).toBeVisible();
  await tap(page, "Create a tour");
  await expect(page.getByRole("heading", { name: "New tour" })).toBeVisible();
});

test("a new code can be asked for after half a minute, also after a reload", async ({ people, server }) => {
  const { email } = await people.create("Mina");
  const page = await people.visit({ now: Date.now(), path: "/code" });
  await page.getByTestId("sign-in-email").fill(email);
  await page.getByTestId("sign-in-send").click();
  await server.inbox.takeCode(email);
  await expect(page).toHaveURL(/code\?email=/);
  await page.reload();
  await expect(page.getByText(/Send again in 0:\d\d/)).toBeVisible();
  await page.clock.fastForward(30_000);
  await expectToast(page, "A new code is on its way", () => tap(page, "Send again"));
  await page.getByTestId("sign-in-code").fill(await server.inbox.takeCode(email));
  await expect(page.getByTestId("tab-today")).toBeVisible();
});

test("acceptance 10: after choosing Korean and restarting, every screen is in Korean", async ({ people }) => {
  const korean = translator("ko");
  const mina = await people.create("박민아");
  await mina.api.post("/tours", { name: "봄 투어", defaultTimezone: "Asia/Seoul" });
  const page = await people.signIn(mina);
  await page.getByTestId("tab-settings").click();
  await page.getByRole("radio", { name: "한국어" }).click();
  await expect.poll(() => mina.api.get("/me")).toMatchObject({ user: { locale: "ko" } });

  await page.goto("/");
  await expect(page.locator("html")).toHaveAttribute("lang", "ko");
  for (const tab of ["Today", "Tours", "Documents", "Crew", "Settings"]) {
    const name = korean(`common.tabs.${tab}`);
    await page.getByRole("tab", { name }).click();
    await expect(page.getByRole("tab", { name, selected: true })).toBeVisible();
    expect(await findEnglish(page, ["English", "kB"])).toEqual([]);
  }
  await tap(page, korean("settings.plan"));
  await expect(page.getByRole("heading", { name: "로비콜 프리미엄" })).toBeVisible();
  expect(await findEnglish(page, [])).toEqual([]);
});
