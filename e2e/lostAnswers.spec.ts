import { button, textbox } from "./support/planning";
import { expect, test } from "./support/test";

test("creating a tour again after a lost answer makes one tour, with the name as last typed", async ({
  people,
}) => {
  const marcus = await people.create("Marcus");
  const page = await people.signIn(marcus, { path: "/tour" });
  await page.route("**/api/v1/tours", async (route) => {
    if (route.request().method() !== "POST") return route.continue();
    await route.fetch();
    await route.abort("internetdisconnected");
  });
  await textbox(page, "Tour name").fill("Sprnig");
  await button(page, "Create tour").click();
  await expect(page.getByRole("alert")).toContainText("No connection");

  await page.unrouteAll();
  await textbox(page, "Tour name").fill("Spring");
  await button(page, "Create tour").click();
  await expect(button(page, "Add a city")).toBeVisible();
  await expect.poll(() => marcus.api.get("/tours")).toMatchObject({ tours: [{ name: "Spring" }] });
});
