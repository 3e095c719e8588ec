import { button, chooseFiles, passesFor, passFor } from "../support/documents";
import { enterPacificTour } from "../support/pacificTour";
import { doubleText, expect, test } from "../support/screens";

test("a party's tickets", async ({ people, shot, t, language }) => {
  const [mina, minjun, jiwoo] = await Promise.all(
    ["Mina Park", "김민준", "Jiwoo Han"].map((name) => people.create(name)),
  );
  const tour = await enterPacificTour(mina, language);
  for (const person of [minjun, jiwoo]) await tour.addMember(person, "member");
  const page = await people.signIn(mina, {
    now: "2027-03-05T06:48+09:00",
    path: `/tour/${tour.id}/event/${tour.flight.id}`,
  });
  const tap = (key: string, words = {}) => button(page, t(key, words)).click();
  const typed = ["KE017_KIM_MINJUN.pdf", "KE017.pdf", "KIM MINJUN", "jiwoo"];

  await tap("documents.add");
  await chooseFiles(page, t("documents.upload.chooseFiles"), {
    "KE017.pdf": await passesFor(["Jiwoo Han", "Mina Park", "Sora Lee"]),
    "KE017_KIM_MINJUN.pdf": await passFor("Minjun Kim"),
  });
  await expect(button(page, t("documents.upload.send", { count: 2 }))).toBeEnabled();
  await expect(page.getByText(t("documents.upload.notFound", { names: minjun.name }))).toBeVisible();
  await page.getByText(t("documents.holder.open")).scrollIntoViewIfNeeded();
  await shot(page, "upload-party", { typed });
  await page.getByText(t("documents.holder.choose")).click();
  await page.getByRole("radio", { name: minjun.name }).click();
  const keepName = button(page, t("documents.holder.keepName", { ticketName: "KIM MINJUN" }));
  await keepName.scrollIntoViewIfNeeded();
  await shot(page, "upload-ticket-name", { typed });
  await keepName.click();
  await expect(keepName).toBeHidden();
  await tap("documents.upload.send", { count: 2 });

  await tap("documents.openTicket");
  await expect(button(page, t("documents.viewer.search"))).toBeEnabled();
  await expect(page.getByText(t("documents.upload.done", { count: 2 }))).toBeHidden();
  await shot(page, "viewer-my-page");
  await tap("documents.viewer.search");
  await page.getByRole("textbox").fill("jiwoo");
  await expect(page.getByText(t("documents.viewer.hits", { count: 1 }))).toBeVisible();
  await expect(page.frameLocator("iframe").locator("canvas", { hasText: "HAN/JIWOO" })).toBeInViewport();
  await shot(page, "viewer-search", { typed });
  await tap("common.close");

  await tour.editEvent(tour.flight.id, { flightNumber: "KE011" });
  await expect(button(page, t("documents.rebooked.keep"))).toBeInViewport();
  await shot(page, "event-rebooked");
  await page.goto("/today");
  await button(page, t("documents.rebooked.keep")).scrollIntoViewIfNeeded();
  await shot(page, "today-rebooked", { typed });
  await tap("documents.rebooked.keep");
  await expect(button(page, t("documents.rebooked.keep"))).toBeHidden();

  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto("/practice");
  await tap("practice.steps.pickup.next");
  await tap("practice.steps.change.next");
  await expect(button(page, t("documents.viewer.zoomIn"))).toBeEnabled();
  await shot(page, "practice-ticket-small");
  const ticketWidth = async () => (await page.frameLocator("iframe").locator("img").boundingBox())?.width;
  const usualWidth = await ticketWidth();
  expect(usualWidth).toBeGreaterThan(180);
  await page.evaluateHandle(doubleText);
  await expect.poll(ticketWidth).toBeLessThan(usualWidth);
  expect(await ticketWidth()).toBeGreaterThan(160);
});
