import { enterTour } from "../dev/enterTour";
import { serverNow } from "./support/clock";
import { catchLinks } from "./support/guards";
import { loseSignal } from "./support/offline";
import { expect, test } from "./support/test";
import { stopLongTimers } from "./support/timers";

const NAME = "<b>Sora</b> Kim";
const onCrew = () => ({ path: "/crew", now: serverNow() });
const inSeoul = () => ({
  ...onCrew(),
  permissions: ["geolocation"],
  geolocation: { latitude: 37.5551, longitude: 126.9368, accuracy: 12 },
});
const toggle = (page) => page.getByRole("switch", { name: "Share my location" });

async function crew(people) {
  const [mina, sora] = [
    await people.create("Mina"),
    await people.create(NAME, { email: `sora-${test.info().testId}@example.com` }),
  ];
  const tour = await enterTour(mina);
  await tour.addMember(sora, "member");
  return {
    mina,
    sora,
    tour,
    positions: async () => (await mina.api.get(`${tour.path}/locations`)).locations,
  };
}

test("acceptance 9: a member is on others' maps only while they share their location", async ({ people }) => {
  const { mina, sora, positions } = await crew(people);
  const sharer = await people.signIn(sora, inSeoul());
  const watcher = await people.signIn(mina, onCrew());
  await expect(toggle(sharer)).not.toBeChecked();
  await expect(watcher.getByText(NAME)).toBeVisible();
  await expect(watcher.locator("iframe")).toHaveCount(0);
  expect(await positions()).toEqual([]);

  await toggle(sharer).click();
  await expect(toggle(sharer)).toBeChecked();
  const map = watcher.frameLocator("iframe");
  await expect(map.getByTitle(NAME)).toBeVisible({ timeout: 30_000 });
  await expect(map.locator("b")).toHaveCount(0);
  const [share] = await positions();
  expect(share).toMatchObject({ lat: 37.5551, lng: 126.9368 });
  expect((Date.parse(share.expiresAt) - serverNow()) / 3_600_000).toBeCloseTo(1, 1);

  await toggle(sharer).click();
  await expect.poll(positions).toEqual([]);
});

test("the compass gives distance, bearing and directions, and says when there is no heading", async ({
  people,
}) => {
  const { mina, sora, tour } = await crew(people);
  await mina.api.put(`${tour.path}/location`, { lat: 37.5573, lng: 126.9368, accuracyM: 8, expiresAt: null });
  const page = await people.signIn(sora, inSeoul());
  const links = await catchLinks(page);

  await page.getByRole("button", { name: "Find Mina" }).click();
  await expect(page.getByRole("main")).toHaveText(/your own location is off.*Heading unavailable/);
  await page.goBack();
  await toggle(page).click();
  await expect(toggle(page)).toBeChecked();
  await page.getByRole("button", { name: "Find Mina" }).click();
  await expect(page.getByRole("main")).toHaveText(/245\sm.*0° N/);
  await page.evaluate(() =>
    dispatchEvent(new DeviceOrientationEvent("deviceorientationabsolute", { alpha: 90 })),
  );
  await expect(page.getByRole("main")).toHaveText(/To your right.*270° W/);

  await page.getByRole("button", { name: "Directions" }).click();
  await page.getByRole("button", { name: "Google Maps" }).click();
  await expect
    .poll(() => links)
    .toEqual(["https://www.google.com/maps/dir/?api=1&destination=37.5573%2C126.9368"]);
});

test("with no signal, Crew says that another device's share goes on, and keeps the others' last positions", async ({
  people,
}) => {
  const { mina, sora, tour, positions } = await crew(people);
  for (const { api } of [mina, sora])
    await api.put(`${tour.path}/location`, { lat: 37.5, lng: 127, accuracyM: 8, expiresAt: null });
  const page = await people.signIn(sora, inSeoul());
  const findMina = page.getByRole("button", { name: "Find Mina" });
  await expect(toggle(page)).toBeChecked();
  await expect(page.frameLocator("iframe").getByTitle("Mina")).toBeVisible();

  // So that the count of those sharing has to follow at once, and not at the next poll.
  await stopLongTimers(page);
  await loseSignal(page);
  await toggle(page).click();
  await expect.soft(toggle(page)).toContainText("Your other device goes on sharing");
  await toggle(page).click();
  await expect(page.getByText("No connection")).toBeVisible();
  await expect.soft(findMina).toBeVisible();

  await page.context().setOffline(false);
  await expect(toggle(page)).toContainText("Nobody can see where you are");
  await expect(page.getByText("1 sharing")).toBeVisible();
  expect(await positions()).toMatchObject([{ userId: mina.id }]);
  await expect(page.getByText("No connection")).toBeHidden();
});

test("a denied permission is explained, and after the session has ended Crew does not blame the signal", async ({
  people,
  allowProblem,
}) => {
  allowProblem(/401/);
  const { mina } = await crew(people);
  const page = await people.signIn(mina, { path: "/crew", permissions: [] });
  await toggle(page).click();
  await expect(page.getByText("This page needs your location")).toBeVisible();
  await expect(toggle(page)).not.toBeChecked();

  await mina.api.delete("/auth/sessions");
  await page.reload();
  await page.getByRole("button", { name: "Open the saved itinerary" }).click();
  await page.getByTestId("tab-crew").click();
  await expect(page.getByText("Open invites")).toBeVisible();
  await expect(page.getByText("No connection")).toBeHidden();
});
