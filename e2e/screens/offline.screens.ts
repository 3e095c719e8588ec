import { AFTER_A_REST, editFromToday, endSession, morningOnTour, syncBanner } from "../support/offline";
import { button } from "../support/planning";
import { expect, test } from "../support/screens";

test("offline", async ({ people, shot, t, language }) => {
  const { tour, pickup, show, page } = await morningOnTour(people);
  const [start, notes] = [t("editor.when.plain.start"), t("fields.notes")];
  const text = {
    en: "Bring passports. The van waits by the side door.",
    ko: "여권 꼭 챙기세요. 차량은 옆문 앞에서 대기해요.",
  }[language];
  await page.route("**/api/**", (route) => route.abort("internetdisconnected"));
  await editFromToday(page, t, pickup.title, { [start]: "7:30", [notes]: text });
  await editFromToday(page, t, show.title, { [notes]: text });
  await editFromToday(page, t, show.title, { [notes]: "#4711" });
  await expect(syncBanner(page)).toContainText(t("sync.waiting", { count: 3 }));
  await shot(page, "offline-today");
  await syncBanner(page).click();
  const mistake = page.getByTestId("waiting-edit").filter({ hasText: "#4711" });
  await button(mistake, t("sync.outbox.discard")).click();
  await expect(page.getByRole("dialog")).toContainText(t("sync.outbox.discardWaiting"));
  await shot(page, "outbox-discard-waiting");
  await button(page.getByRole("dialog"), t("sync.outbox.discard")).click();
  await expect(mistake).toHaveCount(0);
  await expect(page.getByTestId("waiting-edit")).toHaveCount(2);
  await shot(page, "outbox-waiting");
  await button(page, t("common.back")).click();

  await page.clock.fastForward("05:00");
  await tour.editEvent(pickup.id, {
    startLocal: "2027-03-04T08:15",
    notes: "Driver: Mr Kim, +82 10 5550 0123",
  });
  await tour.removeEvent(show.id);
  await page.unrouteAll();
  const keepTime = button(page, t("sync.conflict.keepTime", { time: "08:15" }));
  await expect(keepTime).toBeEnabled(AFTER_A_REST);
  await shot(page, "conflict-time");
  await keepTime.click();
  await expect(page.getByTestId("conflict-yours")).toContainText(text);
  // Until its buttons answer, the sheet does not close either.
  await expect(button(page, t("sync.conflict.keep.theirs"))).toBeEnabled();
  await shot(page, "conflict-text");
  await button(page, t("common.close")).click();
  await button(page, t("sync.outbox.discard")).click();

  await syncBanner(page).click();
  await expect(page.getByTestId("refused-edit")).toBeVisible();
  await shot(page, "outbox-refused");
  await button(page, t("sync.outbox.discard")).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("sync.outbox.discard") })
    .click();
  await expect(page.getByText(t("sync.outbox.emptyTitle"))).toBeVisible();

  await endSession(page);
  await page.goto("/");
  await button(page, t("account.welcome.openSaved")).click();
  await expect(syncBanner(page)).toBeVisible();
  await shot(page, "expired-today");
  await syncBanner(page).click();
  await expect(page.getByText(t("sync.outbox.expired"))).toBeVisible();
  await shot(page, "outbox-expired");
});
