import sharp from "sharp";

import { passFor } from "./support/documents";
import { enterPacificTour } from "./support/pacificTour";
import { scan } from "./support/scanner";
import { expect, test } from "./support/test";

const GROUNDS = { light: "#F7F9FB", dark: "#0C111B" };

async function colorAt(page, x, y) {
  const pixel = await sharp(await page.screenshot({ clip: { x, y, width: 1, height: 1 } }))
    .raw()
    .toBuffer();
  return `#${pixel.toString("hex", 0, 3).toUpperCase()}`;
}

const expectGround = (page, scheme) => expect.poll(() => colorAt(page, 2, 2)).toBe(GROUNDS[scheme]);

test("the app turns dark with the device and keeps what is typed, and a ticket stays white and scans", async ({
  people,
}) => {
  const mina = await people.create("Mina");
  const tour = await enterPacificTour(mina);
  const ticket = await tour.upload({
    date: "2027-03-05",
    kind: "ticket",
    fileName: "KE017.pdf",
    bytes: await passFor("Mina Kim"),
  });
  const page = await people.signIn(mina, { path: `/tour/${tour.id}/edit-event/${tour.flight.id}` });
  await page.getByRole("textbox", { name: "Notes" }).fill("Gate 3");
  await expectGround(page, "light");
  await page.emulateMedia({ colorScheme: "dark" });
  await expectGround(page, "dark");
  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue("Gate 3");
  await page.getByRole("button", { name: "Save changes" }).click();
  await expect(page.getByRole("textbox", { name: "Notes" })).toBeHidden();

  await page.goto(`/tour/${tour.id}/document/${ticket.id}`);
  await expect(page.getByTestId("viewer-drawn")).toBeVisible();
  await expect.poll(() => scan(page)).toContain("MINA");
  const frame = await page.locator("iframe").last().boundingBox();
  expect([await colorAt(page, 2, frame.y + 200), await colorAt(page, 10, frame.y + 200)]).toEqual([
    GROUNDS.dark,
    "#FFFFFF",
  ]);
});

test("Dark in Settings overrules the device, from before the app's script runs, and outlasts signing out", async ({
  people,
}) => {
  const page = await people.signIn(await people.create("Mina"), { path: "/settings" });
  await page.getByRole("radio", { name: "Dark" }).click();
  await expectGround(page, "dark");
  await page.getByRole("radio", { name: "Auto" }).click();
  await expectGround(page, "light");
  await page.getByRole("radio", { name: "Dark" }).click();
  const signOut = { name: "Sign out", exact: true };
  await page.getByRole("button", signOut).click();
  await page.getByRole("dialog").getByRole("button", signOut).click();
  await expect(page.getByTestId("sign-in-email")).toBeVisible();
  // The session goes last, once the device is wiped.
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Mina");

  await page.addInitScript(() => {
    const grounds = new Set();
    Object.assign(window, { grounds });
    new MutationObserver(
      () => document.body && grounds.add(getComputedStyle(document.documentElement).backgroundColor),
    ).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await page.reload();
  await expect(page.getByTestId("sign-in-email")).toBeVisible();
  expect(await page.evaluate("[...grounds]")).toEqual(["rgb(12, 17, 27)"]);
});
