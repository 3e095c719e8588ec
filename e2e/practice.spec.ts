import { enterMailedCode } from "./support/app";
import { expect, test } from "./support/test";

test("acceptance 11: a skipped practice replays from Settings, and leaves no sample tour behind", async ({
  people,
  server,
}) => {
  const page = await people.visit();
  const button = (name) => page.getByRole("button", { name });
  await enterMailedCode(page, server.inbox, `new-${Date.now()}@example.com`);
  await page.getByRole("textbox", { name: "name" }).fill("Jiwoo Han");
  await button("Continue").click();
  await button("Skip").click();
  await expect(page.getByText("No tours yet")).toBeVisible();

  const aboutATour = [];
  page.on(
    "request",
    (request) => /v1\/(tours|documents)\//.test(request.url()) && aboutATour.push(request.url()),
  );
  await page.getByTestId("tab-settings").click();
  await button("Replay practice").click();
  await expect(page.getByTestId("next-journey")).toHaveText(/in 42 min.*07:30.*was 08:00/);

  await page.getByTestId("changes-badge").click();
  await expect(page.getByText("Step 2 of 3")).toBeVisible();
  await expect(page.getByTestId("change-card")).toContainText("08:00 → 07:30");

  await button("Next: open your ticket").click();
  await expect(page.frameLocator("iframe").locator("img, canvas").first()).toBeVisible();
  await button("Details").click();
  await expect(page.getByRole("heading", { name: "Document details" })).toBeVisible();
  await expect(button("Read with AI")).toHaveCount(0);
  await page.getByRole("button", { name: "Replay", exact: true }).click();
  await expect(page.getByTestId("changes-badge")).toHaveText("1");

  await button("Skip").click();
  await page.getByTestId("tab-tours").click();
  await expect(page).toHaveURL(/tours/);
  await page.reload();
  await expect(page.getByText("No tours yet")).toBeVisible();
  expect(aboutATour).toEqual([]);
});
