import { enterPacificTour } from "../support/pacificTour";
import { expect, test } from "../support/screens";

test("a calendar link is made, shown once, and turned off", async ({ people, shot, t, language }) => {
  const mina = await people.create("Mina");
  await enterPacificTour(mina, language);
  const page = await people.signIn(mina, { path: "/settings" });
  const press = (name: string) => page.getByRole("button", { name, exact: true }).click();
  const open = () => page.getByRole("button", { name: t("settings.calendarLink.title") }).click();

  await page.context().setOffline(true);
  await open();
  await expect(page.getByRole("alert")).toBeVisible();
  await shot(page, "calendar-link-offline");
  await page.context().setOffline(false);
  await press(t("common.retry"));
  await press(t("settings.calendarLink.make.first"));
  const url = await page.getByTestId("calendar-link").innerText();
  expect(await (await fetch(url)).text()).toContain("DTSTART:20270304T223000Z");
  await shot(page, "calendar-link-made");

  await press(t("common.back"));
  await open();
  await expect(page.getByRole("button", { name: t("settings.calendarLink.make.again") })).toBeVisible();
  await shot(page, "calendar-link-on");
  await press(t("settings.calendarLink.end.action"));
  await press(t("settings.calendarLink.end.confirm"));
  await expect(page.getByText(t("settings.calendarLink.end.done"))).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
