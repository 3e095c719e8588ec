import { enterTour } from "../dev/enterTour";
import manifest from "../package.json" with { type: "json" };
import { answer, tap } from "./support/account";
import { expect, test } from "./support/test";
import { expectToast } from "./support/timers";

test("a new name reaches the crew, and signing out asks first", async ({ people }) => {
  const mina = await people.create("Mina");
  const tour = await enterTour(mina);
  const page = await people.signIn(mina);
  await page.getByTestId("tab-settings").click();
  await expect(page.getByText(`Lobbycall ${manifest.version}`)).toBeVisible();
  await tap(page, mina.email);
  await page.getByRole("textbox", { name: "Your name" }).fill("  Mina   Park ");
  await tap(page, "Save");
  await expect(page.getByRole("button", { name: "Mina Park" })).toBeVisible();
  expect((await tour.read()).members).toMatchObject([{ displayName: "Mina Park" }]);

  await tap(page, "Sign out");
  await answer(page, "Sign out?", "Sign out");
  await expect(page.getByTestId("sign-in-email")).toHaveValue("");
});

test("deleting an account lists the tours that would go, and spares one that is handed over", async ({
  people,
}) => {
  const [mina, theo] = [await people.create("Mina"), await people.create("Theo")];
  const kept = await enterTour(mina, { name: "Kept" });
  const lost = await enterTour(mina, { name: "Lost" });
  for (const tour of [kept, lost]) await tour.addMember(theo, "editor");
  await mina.api.patch(lost.path, { status: "archived" });
  const page = await people.signIn(mina);
  await page.getByTestId("tab-settings").click();
  await tap(page, "Delete account");
  await expect(page.getByRole("button", { name: /^Hand over/ })).toHaveCount(2);

  await tap(page, "Hand over Kept");
  await tap(page, "Theo");
  await answer(page, "Make Theo the owner?", "Hand over");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await tap(page, "Delete account");
  await expect(page.getByText("1 tour goes with it, for everyone.")).toBeVisible();
  await expectToast(page, "Your account is deleted.", () => tap(page, "Delete for good"));

  await expect(page.getByTestId("sign-in-email")).toHaveValue("");
  await expect(mina.api.get("/me")).rejects.toMatchObject({ status: 401 });
  expect(await theo.api.get("/tours")).toMatchObject({
    tours: [{ name: "Kept", role: "owner", memberCount: 1 }],
  });
});
