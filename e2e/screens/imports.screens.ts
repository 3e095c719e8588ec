import type { Page } from "@playwright/test";

import { EUROPE, lockedPdf, pdfOf } from "../../server/features/imports/testing/pdfs";
import { enterTicket, pickFile, READ } from "../support/imports";
import { expect, test } from "../support/screens";
import { stopLongTimers } from "../support/timers";

/** Holds back the next matching POST, so that the screen which waits for it can be seen. */
async function hold(page: Page, url: string): Promise<() => void> {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, async (route) => {
    if (route.request().method() === "POST") await released;
    await route.fallback();
  });
  return release;
}

test("import", async ({ people, shot, t }) => {
  test.slow();
  const page = await people.signIn(await people.create("Mina", { premium: true }));
  const button = (key: string) => page.getByRole("button", { name: t(key), exact: true });
  const scene = async (key: string, name: string) => {
    await expect(page.getByText(t(key), { exact: true })).toBeVisible(READ);
    await shot(page, name, { typed: ["locked.pdf"] });
  };
  const pick = (name: string, bytes: Uint8Array) =>
    pickFile(page, t("documents.upload.chooseFiles"), name, bytes);

  await page.getByRole("tab", { name: t("common.tabs.Tours") }).click();
  await button("tours.import").click();
  await scene("imports.choose.title", "import-choose");
  await stopLongTimers(page);
  const release = await hold(page, "**/imports");
  await pick("locked.pdf", await lockedPdf());
  await scene("imports.uploading", "import-uploading");

  // A one-page file is read too fast to be seen, so the screen is told of a longer one.
  await page.route("**/imports/*", async (route) => {
    const { job } = await (await route.fetch()).json();
    await route.fulfill({ json: { job: { ...job, status: "analyzing", pagesRead: 1, pageCount: 5 } } });
  });
  release();
  await scene("imports.reading.title", "import-reading");
  await page.unrouteAll({ behavior: "wait" });
  await scene("imports.failed.title", "import-failed");

  await button("imports.failed.another").click();
  await pick("europe.pdf", await pdfOf(EUROPE));
  await scene("imports.review.title", "import-review");
  await button("common.back").click();
  await button("tours.import").click();
  await expect(page.getByText(t("imports.choose.unfinished"))).toBeVisible();
  await pick("rider.pdf", Buffer.from("Still water, please."));
  await scene("errors.unsupported_file", "import-unfinished");

  await page.getByRole("button", { name: "europe.pdf" }).click();
  await page.getByText("Soundcheck", { exact: true }).click();
  await scene("imports.review.source", "import-event");
  await button("common.cancel").click();
  await page.getByTestId("draft-event").first().getByRole("button").last().click();
  await page.getByText("Per diems").scrollIntoViewIfNeeded();
  await scene("imports.review.undo", "import-removed");
  await button("imports.discard.confirm").click();
  await scene("imports.discard.title", "import-discard");
});

test("reading a document", async ({ people, shot, t }) => {
  test.slow();
  const mina = await people.create("Mina", { premium: true });
  const ticket = await enterTicket(
    mina,
    await pdfOf("Passenger: Mina Park\nFlight: KE17 ICN-LAX 5 Mar 14:30\nSeat: 32A\nBooking ref: X7K9QP"),
  );
  const blank = await enterTicket(mina, await pdfOf(""));
  const page = await people.signIn(mina);

  const release = await hold(page, "**/api/**/reading");
  await page.goto(`${ticket}/reading`);
  await expect(page.getByText(t("imports.document.reading"))).toBeVisible();
  await shot(page, "reading-waiting");
  release();
  await expect(page.getByText(t("imports.document.check"))).toBeVisible(READ);
  await shot(page, "reading-form");

  await page.goto(`${blank}/reading`);
  await expect(page.getByText(t("imports.document.failed"))).toBeVisible(READ);
  await shot(page, "reading-failed");
});
