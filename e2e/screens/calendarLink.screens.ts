import { loseSignal } from "../support/offline";
import { enterPacificTour } from "../support/pacificTour";
import { expect, test } from "../support/screens";
import { expectToast } from "../support/timers";

test("a calendar link is made, shown once, and turned off", async ({ people, shot, t, language }) => {
  const mina = await people.create("Mina");
  await enterPacificTour(mina, language);
  const page = await people.signIn(mina, { path: "/settings" });
  const press = (name: string) => page.getByRole("button", { name, exact: true }).click();
  const open = () => page.getByRole("button", { name: t("settings.calendarLink.title") }).click();

  await loseSignal(page);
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
  await expectToast(page, t("settings.calendarLink.end.done"), () =>
    press(t("settings.calendarLink.end.confirm")),
  );
  expect((await fetch(url)).status).toBe(404);
});
