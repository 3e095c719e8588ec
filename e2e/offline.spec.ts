import { enterMailedCode, waitUntilInstalled } from "./support/app";
import { dayRow, editFromToday, endSession, loseSignal, morningOnTour, syncBanner } from "./support/offline";
import { button, expectSaved } from "./support/planning";
import { untilOutboxIsEmpty } from "./support/stored";
import { expect, test } from "./support/test";

test("with no network the day reloads with its age, and edits made in two tabs wait and then arrive", async ({
  people,
  t,
}) => {
  const { tour, pickup, show, page } = await morningOnTour(people, "allow");
  await waitUntilInstalled(page);
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByTestId("next-journey")).toContainText("08:00");
  await expect(syncBanner(page)).toContainText(/Last updated 06:1\d/);

  const other = await page.context().newPage();
  await other.goto("/today");
  await editFromToday(page, t, pickup.title, { "Start time": "7:30" });
  await editFromToday(other, t, show.title, { "Start time": "20:30" });
  await expect(dayRow(page, show.title)).toContainText("20:30");
  await expect(dayRow(other, pickup.title)).toContainText("07:30");
  await page.reload();
  await expect(syncBanner(page)).toContainText("2 edits waiting");

  await page.context().setOffline(false);
  await untilOutboxIsEmpty(page);
  for (const tab of [page, other]) await expect(syncBanner(tab)).toHaveCount(0);
  const moved = (await tour.read()).changes.filter(({ field }) => field === "startLocal");
  expect(moved.map(({ newValue }) => newValue)).toEqual(["2027-03-04T20:30", "2027-03-04T07:30"]);
});

test("back online, a lost edit can be taken after all, and a refused one keeps its text", async ({
  people,
  t,
}) => {
  const { tour, pickup, show, page } = await morningOnTour(people, "allow");
  await waitUntilInstalled(page);
  await loseSignal(page);
  await editFromToday(page, t, show.title, { Notes: "Bring passports" });
  await editFromToday(page, t, pickup.title, { "Start time": "7:30" });
  await page.clock.fastForward("05:00");
  await tour.editEvent(pickup.id, { startLocal: "2027-03-04T08:15" });
  await tour.removeEvent(show.id);
  await page.context().setOffline(false);

  await expect(page.getByRole("heading", { name: "Marcus Bell changed this too" })).toBeVisible();
  await expect(page.getByTestId("conflict-theirs")).toContainText(/Kept.*08:15/);
  await button(page, "Change it to 07:30").click();
  await expectSaved(tour, { id: pickup.id, startLocal: "2027-03-04T07:30" });
  await expect(dayRow(page, show.title)).toHaveCount(0);

  await syncBanner(page).getByText("1 edit not saved").click();
  await expect(page.getByTestId("refused-edit")).toContainText(/Bring passports.*The event has been deleted/);
  await button(page, "Discard").click();
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
  await expect(page.getByRole("heading", { name: "No edits waiting" })).toBeVisible();
});

test("a 401 returns to sign-in, which offers the saved itinerary and then sends what was edited", async ({
  people,
  server,
  t,
}) => {
  const { tour, pickup, mina, page } = await morningOnTour(people);
  await endSession(page);
  await page.reload();
  await button(page, "Open the saved itinerary").click();
  await editFromToday(page, t, pickup.title, { "Start time": "7:30" });
  await syncBanner(page).getByText("1 edit waiting · Sign in again").click();
  await button(page, "Sign in again").click();
  await enterMailedCode(page, server.inbox, mina.email);
  await expectSaved(tour, { id: pickup.id, startLocal: "2027-03-04T07:30" });
});
