import { catchLinks } from "./support/guards";
import { enterPacificTour } from "./support/pacificTour";
import { expect, test } from "./support/test";
import { expectToast } from "./support/timers";

const phone = { now: "2027-03-05T06:48+09:00", permissions: ["clipboard-read", "clipboard-write"] };
const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());
const button = (page, name) => page.getByRole("button", { name });

test("acceptance 12: an address is copied whole, and opens in maps at that destination", async ({
  people,
}) => {
  const mina = await people.create("Mina");
  const tour = await enterPacificTour(mina);
  const show = await tour.inLosAngeles("show", "Show", "2027-03-06T20:00", {
    locationName: "Moth & Lantern (Stage B)",
    address: "12 O'Hare St #4, Dock A+B\nAustin, TX",
  });
  const page = await people.signIn(mina, { ...phone, path: `/tour/${tour.id}/event/${show.id}` });
  const links = await catchLinks(page);

  await expectToast(page, "Address copied.", () => button(page, "Copy address").click());
  expect(await clipboard(page)).toBe("12 O'Hare St #4, Dock A+B, Austin, TX");

  await button(page, "Open in maps").click();
  await button(page, "Google Maps").click();
  await expect
    .poll(() => links)
    .toEqual([
      "https://www.google.com/maps/search/?api=1&query=12%20O%27Hare%20St%20%234%2C%20Dock%20A%2BB%2C%20Austin%2C%20TX",
    ]);
});

test("a link in the notes opens with Enter, and a double click selects no words of a choice", async ({
  people,
}) => {
  const mina = await people.create("Mina");
  const tour = await enterPacificTour(mina);
  await tour.editEvent(tour.pickup.id, { notes: "Bags: https://example.com/bags" });
  const page = await people.signIn(mina, { ...phone, path: `/tour/${tour.id}/event/${tour.pickup.id}` });
  const links = await catchLinks(page);

  await page.getByRole("link", { name: "example.com" }).press("Enter");
  await expect.poll(() => links).toEqual(["https://example.com/bags"]);

  await page.getByRole("button", { name: "Edit", exact: true }).click();
  await page.getByRole("radio", { name: "Pickup" }).getByText("Pickup").dblclick();
  expect(await page.evaluate(() => String(getSelection()))).toBe("");
});

test("the card hands over in one tap once an app was chosen for that country", async ({ people }) => {
  const mina = await people.create("Mina");
  await enterPacificTour(mina);
  const page = await people.signIn(mina, phone);
  const links = await catchLinks(page);
  const card = page.getByTestId("next-journey");

  await card.getByTestId("open-maps").click();
  await button(page, "Naver Map").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await card.getByTestId("open-maps").click();
  const naver = "https://map.naver.com/p/search/112%20Yanghwa-ro%2C%20Mapo-gu%2C%20Seoul";
  await expect.poll(() => links).toEqual([naver, naver]);

  await expectToast(page, "Paste it if the app opens without the destination.", () =>
    card.getByTestId("open-taxi").click(),
  );
  await expect.poll(() => links.at(-1)).toContain("https://m.uber.com/");
  expect(await clipboard(page)).toBe("112 Yanghwa-ro, Mapo-gu, Seoul");

  await page.getByTestId("day-row").filter({ hasText: "Van to the hotel" }).click();
  await button(page, "Open in maps").click();
  await expect(button(page, "Google Maps")).toBeVisible();
  await expect(button(page, "Naver Map")).toBeHidden();
});

test("an unconfirmed address keeps its tag for the driver, offline, and a link that fails says so", async ({
  people,
}) => {
  const mina = await people.create("Mina");
  const tour = await enterPacificTour(mina);
  await tour.editEvent(tour.pickup.id, { unconfirmedFields: ["address"] });
  const page = await people.signIn(mina, phone);
  await page.getByTestId("next-journey").getByTestId("open-maps").click();
  await page.context().setOffline(true);

  await page.evaluate(() => (window.open = () => null));
  await button(page, "KakaoMap").click();
  await expect(page.getByRole("dialog")).toHaveText(/Unconfirmed.*KakaoMap didn’t open.*Naver Map/);

  await button(page.getByRole("dialog"), "Show the driver").click();
  await expect(page.getByRole("main")).toHaveText(
    /이곳으로 가 주세요.*Please take me to.*Unconfirmed.*Hotel Maru.*112 Yanghwa-ro/,
  );
});
