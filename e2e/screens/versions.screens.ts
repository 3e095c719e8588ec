import { AFTER_A_REST, dayRow, editFromToday, morningOnTour, syncBanner } from "../support/offline";
import { button } from "../support/planning";
import { expect, test } from "../support/screens";
import { expectToast } from "../support/timers";

test("other versions and bad edits", async ({ people, shot, t }) => {
  const { tour, pickup, show, page } = await morningOnTour(people);
  const notes = t("fields.notes");
  let replaced: Record<string, unknown> = { type: "ferry", field: "pier" };
  await page.route("**/api/v1/tours/**", async (route) => {
    const request = route.request();
    if (request.postData()?.includes("#4711")) return route.fulfill({ status: 403, body: "Blocked" });
    if (request.method() !== "GET") return route.continue();
    const response = await route.fetch({ url: request.url().replace(/wait=\d+/, "") });
    const body = JSON.stringify(await response.json(), (field, value) => replaced[field] ?? value);
    await route.fulfill({ contentType: "application/json", body });
  });
  await page.reload();
  await tour.editEvent(pickup.id, { startLocal: "2027-03-04T07:30" });
  await expect(dayRow(page, pickup.title)).toContainText("07:30");

  replaced = { timezone: 9 };
  await editFromToday(page, t, show.title, { [notes]: "#4711" });
  await editFromToday(page, t, pickup.title, { [notes]: "Side door" });
  await expect(syncBanner(page)).toContainText(t("sync.needsUpdate"), AFTER_A_REST);
  await shot(page, "needs-update-today");
  await syncBanner(page).click();
  await expect(button(page, t("sync.outbox.retry"))).toBeVisible();
  await shot(page, "outbox-failed");

  await page.goto("/settings");
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await expectToast(page, t("settings.errors.copied"), () =>
    page.getByText(t("settings.errors.hint")).click(),
  );
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toContain("invalid_type in events.0.timezone");
  expect(copied).not.toMatch(/Mina|Namsan|Side door|#4711/);
  await shot(page, "settings-errors");
  await page.unrouteAll({ behavior: "ignoreErrors" });
});
