import { bytesOf, HEIC, pdfOfSize, pdfSaying } from "@lobbycall/domain/documents/testing/files";
import { LIMITS } from "@lobbycall/domain/limits";
import sharp from "sharp";

import { waitUntilInstalled } from "./support/app";
import { button, chooseFiles, documentRow, passFor, tapDocument, whenDrawn } from "./support/documents";
import { koreanPdf, lockedPdf } from "./support/oddPdfs";
import { enterPacificTour } from "./support/pacificTour";
import { scan } from "./support/scanner";
import { expect, test } from "./support/test";
import { expectToast } from "./support/timers";
import { joinPdfs } from "../dev/demo/papers";

const now = "2027-03-05T06:48+09:00";
const TICKET = { date: "2027-03-05", kind: "ticket" } as const;

test("acceptance 7: in airplane mode after a restart, a saved ticket is one tap away and scans, and an unsaved one says Connect to open", async ({
  people,
}) => {
  const [mina, jiwoo] = [await people.create("Mina Park"), await people.create("Jiwoo Han")];
  const tour = await enterPacificTour(mina);
  await tour.addMember(jiwoo, "member");
  for (const { id, name } of [mina, jiwoo]) {
    await tour.upload({
      ...TICKET,
      eventId: tour.flight.id,
      forUserId: id,
      fileName: `${name}.pdf`,
      bytes: await passFor(name),
    });
  }
  const page = await people.signIn(jiwoo, { now, serviceWorkers: "allow", path: "/today" });
  await page.getByTestId("unsaved-warning").getByRole("button", { name: "Save offline" }).click();
  await button(page, "No, thanks").click();
  await expect(page.getByTestId("ticket-chip")).toHaveAccessibleName("Ticket, Saved");
  await waitUntilInstalled(page);

  await page.context().setOffline(true);
  await page.goto("/");
  await page.getByTestId("ticket-chip").click();
  await whenDrawn(page);
  await expect.poll(() => scan(page)).toMatch(/^M1HAN\/JIWOO .*ICNLAXKE 0017.*034A/);

  await button(page, "Close").click();
  await page.getByTestId("tab-documents").click();
  await expect(documentRow(page, "Mina Park.pdf")).toContainText("Connect to open");
  await tapDocument(page, "Mina Park.pdf");
  await expect(page.getByRole("heading", { name: "Connect to open" })).toBeVisible();

  await page.context().setOffline(false);
  await whenDrawn(page);
  await expect.poll(() => scan(page)).toContain("PARK/MINA");
  await button(page, "Close").click();
  await expect(documentRow(page, "Mina Park.pdf")).toContainText("Save offline");
});

test("the viewer draws pages as they come into view, zooms, reopens where I was, and opens odd files", async ({
  people,
}) => {
  const mina = await people.create("박민아");
  const tour = await enterPacificTour(mina);
  const [mine, other] = [await passFor("Mina Park"), await passFor("Someone Else")];
  const sideways = sharp({
    create: { width: 120, height: 60, channels: 3, background: "teal" },
  }).withMetadata({ orientation: 6 });
  const files = {
    "crew.pdf": await joinPdfs(Array.from({ length: 25 }, (_, index) => (index === 2 ? mine : other))),
    "korean.pdf": await koreanPdf("탑승권 인천"),
    "locked.pdf": await lockedPdf("19940312"),
    "IMG_0412.jpg": HEIC,
    "sideways.jpg": await sideways.jpeg().toBuffer(),
    "hollow.pdf": pdfSaying("no pages"),
  };
  for (const [fileName, bytes] of Object.entries(files)) await tour.upload({ ...TICKET, fileName, bytes });
  const page = await people.signIn(mina, { now, path: "/documents" });
  const frame = page.frameLocator("iframe");
  const openNext = (name: string) =>
    button(page, "Close")
      .click()
      .then(() => tapDocument(page, name));

  await tapDocument(page, "crew.pdf");
  for (const number of [2, 3]) {
    await button(page, "Next page").click();
    await expect(page.getByText(`Page ${number} of 25`)).toBeVisible();
  }
  await openNext("crew.pdf");
  await expect(page.getByText("Page 3 of 25")).toBeVisible();
  await expect.poll(() => scan(page)).toContain("PARK/MINA");
  expect(await frame.locator("canvas").count()).toBeLessThan(6);
  await page.mouse.dblclick(195, 400);
  const myPage = frame.locator("canvas", { hasText: "PARK/MINA" });
  await expect.poll(async () => Number(await myPage.getAttribute("width"))).toBeGreaterThan(1800);
  const fingers = await page.context().newCDPSession(page);
  for (const [type, reach] of [
    ["touchStart", 150],
    ["touchMove", 100],
    ["touchMove", 30],
    ["touchEnd", 0],
  ] as const) {
    const touchPoints = reach ? [-reach, reach].map((side) => ({ x: 195 + side, y: 400 })) : [];
    await fingers.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
  await expect.poll(async () => Number(await myPage.getAttribute("width"))).toBeLessThan(800);

  await openNext("korean.pdf");
  await expect(frame.locator("canvas")).toHaveText("탑승권 인천");

  await openNext("locked.pdf");
  await page.getByLabel("Password").fill("wrong");
  await button(page, "Open").click();
  await expect(page.getByText("That password is wrong.")).toBeVisible();
  await page.getByLabel("Password").fill("19940312");
  await button(page, "Open").click();
  await whenDrawn(page);

  for (const name of ["IMG_0412.jpg", "sideways.jpg"]) {
    await openNext(name);
    // The server converts a HEIC first, which can take longer than an assertion waits.
    await frame.getByAltText(name).waitFor();
    const box = () => frame.getByAltText(name).boundingBox();
    await expect.poll(() => box().then((size) => (size ? size.height / size.width : 0))).toBeCloseTo(2, 1);
  }
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Share").click()]);
  expect(download.suggestedFilename()).toBe("sideways.jpg");

  await openNext("hollow.pdf");
  await expect(page.getByText("The file is damaged.")).toBeVisible();
});

test("several files upload at once, bad ones are named, and a retry after a lost answer makes no duplicate", async ({
  people,
}) => {
  const [mina, jiwoo] = [await people.create("Mina Park"), await people.create("한지우")];
  const tour = await enterPacificTour(mina);
  await tour.addMember(jiwoo, "member");
  const page = await people.signIn(mina, { now, path: `/tour/${tour.id}/event/${tour.flight.id}` });
  await button(page, "Add a document").click();
  const pass = await passFor("Jiwoo Han");
  await chooseFiles(page, "Choose files", {
    '🎫 "한지우" 100%.pdf': pass,
    PARK_MINA: await passFor("Mina Park"),
    "page.pdf": bytesOf("<html></html>"),
    "empty.pdf": new Uint8Array(),
    "cut.pdf": pass.slice(0, 900),
    "large.pdf": pdfOfSize(LIMITS.fileBytes + 1),
  });
  await expect(page.getByTestId("upload-card")).toHaveText([
    /File type not supported/,
    /is empty/,
    /cut off/,
    /over 20 MB/,
    /it\?한지우/,
    /it\?Mina Park/,
  ]);

  // The server takes both files, and neither answer reaches the phone.
  const network = await page.context().newCDPSession(page);
  network.on("Fetch.requestPaused", ({ requestId }) =>
    network.send("Fetch.failRequest", { requestId, errorReason: "ConnectionReset" }),
  );
  await network.send("Fetch.enable", {
    patterns: [{ urlPattern: "*/api/v1/*/documents", requestStage: "Response" }],
  });
  await button(page, "Upload 2 files").click();
  await expect(page.getByTestId("upload-card").getByText("No connection")).toHaveCount(2);
  await network.detach();
  expect((await tour.read()).documents).toHaveLength(2);
  await button(page, "Try again").click();

  await expect(documentRow(page, "PARK_MINA")).toContainText("Yours");
  const { documents } = await tour.read();
  const attached = { ...TICKET, eventId: tour.flight.id, mimeType: "application/pdf" };
  expect(documents.sort((a, b) => a.fileName.length - b.fileName.length)).toMatchObject([
    { ...attached, fileName: "PARK_MINA", forUserId: mina.id },
    { ...attached, fileName: '🎫 "한지우" 100%.pdf', forUserId: jiwoo.id },
  ]);
});

test("a document saved on a plain-http page is edited, replaced and deleted, and its copy on the device follows", async ({
  people,
}) => {
  const mina = await people.create("Mina Park");
  const tour = await enterPacificTour(mina);
  await tour.upload({ ...TICKET, fileName: "old.pdf", bytes: await passFor("Mina Park") });
  const page = await people.signIn(mina, { now, path: "/documents" });
  await page.addInitScript(() => {
    // What a plain-http page lacks.
    Object.defineProperty(window, "isSecureContext", { value: false });
    Object.defineProperty(crypto, "subtle", { value: undefined });
    for (const name of ["storage", "wakeLock"]) Object.defineProperty(navigator, name, { value: undefined });
  });
  await page.reload();
  await page.getByRole("button", { name: "Save my next 3 days" }).click();
  await button(page, "No, thanks").click();
  await expect(page.getByText("1 of 1 saved")).toBeVisible();
  await tapDocument(page, "old.pdf");
  await button(page, "Details").click();

  await page.getByRole("radio", { name: "Voucher" }).click();
  await button(page, "Save changes").click();
  await expect(button(page, "Save changes")).toBeHidden();
  await button(page, "Replace the file").click();
  const files = { "new.pdf": await passFor("Mina Park", "12C") };
  await expectToast(page, "File replaced", () => chooseFiles(page, "Choose files", files));
  await button(page, "Back").click();
  await expect(page.getByText("Saved on this device")).toBeVisible();
  await expect.poll(() => scan(page)).toContain("012C");
  expect((await tour.read()).documents).toMatchObject([{ kind: "voucher", fileName: "new.pdf" }]);

  await button(page, "Details").click();
  await button(page, "Delete document").click();
  await button(page, "Delete").click();
  await expect(page.getByText("No documents yet")).toBeVisible();
  await page.getByTestId("tab-settings").click();
  await expect(page.getByRole("button", { name: "Offline storage" })).toHaveText(/storage0\skB/);
});
