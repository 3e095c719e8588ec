import { enterTour } from "../dev/enterTour";
import { tap } from "./support/account";
import { expect, test } from "./support/test";
import { expectToast } from "./support/timers";

test("acceptance 2: a fourth tour opens the Paywall, and after archiving one, the editor", async ({
  people,
}) => {
  const mina = await people.create("Mina");
  for (const name of ["Spring", "Summer", "Autumn"]) await enterTour(mina, { name });
  const page = await people.signIn(mina);
  await page.getByTestId("tab-tours").click();
  await tap(page, "New tour");
  await expect(page.getByRole("heading", { name: "Lobbycall Premium" })).toBeVisible();
  await expect(page.getByText("You are on Free, with 3 of 3 active tours.")).toBeVisible();
  await tap(page, "Close");

  await tap(page, "Summer");
  await tap(page, "More actions");
  await tap(page, "Archive tour");
  await expect(page.getByRole("button", { name: "Unarchive tour" })).toBeVisible();
  await tap(page, "Back");
  await expect(page.getByText("2 of 3 free tours used")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Archived" })).toBeVisible();
  await tap(page, "New tour");
  await expect(page.getByRole("heading", { name: "New tour" })).toBeVisible();
});

test("a purchase gives Premium, a restore brings it back, and neither lowers a legacy plan", async ({
  people,
  server,
}) => {
  const mina = await people.create("Mina");
  const page = await people.signIn(mina);
  const grant = async (plan: string) => {
    await server.admin.put("/admin/entitlements", { email: mina.email, plan });
    await page.reload();
  };
  await page.getByTestId("tab-tours").click();
  await tap(page, "Import itinerary");
  await expect(page.getByText("reading with AI need Premium")).toBeVisible();

  await page.context().setOffline(true);
  await tap(page, "Subscribe for $39.99 a year");
  await expect(page.getByRole("alert")).toContainText("No connection");
  await page.context().setOffline(false);
  await tap(page, "Restore purchases");
  await expect(page.getByText("There is no subscription to restore.")).toBeVisible();

  await page.getByRole("radio", { name: "Monthly" }).click();
  await expectToast(page, "Welcome to Premium.", () => tap(page, "Subscribe for $4.99 a month"));
  await expect(page.getByText("Skip the typing")).toBeVisible();
  expect(await mina.api.get("/me")).toMatchObject({ entitlement: { plan: "premium", period: "monthly" } });

  await page.goto("/premium");
  await grant("free");
  await expect(page.getByText("this account doesn’t show yet")).toBeVisible();
  await tap(page, "Restore purchases");
  await expect(page.getByText("You are on Premium until")).toBeVisible();

  await grant("legacy_paid");
  await tap(page, "Restore purchases");
  await expect(page.getByText("Your subscription is restored.")).toBeVisible();
  await expect(page.getByText("Your earlier paid plan is kept")).toBeVisible();
});
