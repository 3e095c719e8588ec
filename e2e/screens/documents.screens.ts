import { bytesOf, HEIC } from "@lobbycall/domain/documents/testing/files";

import { joinPdfs, paper } from "../../dev/demo/papers";
import { button, chooseFiles, documentRow, passFor, tapDocument, whenDrawn } from "../support/documents";
import { lockedPdf } from "../support/oddPdfs";
import { enterPacificTour } from "../support/pacificTour";
import { expect, test } from "../support/screens";
import { stopLongTimers } from "../support/timers";

test("documents", async ({ people, shot, t, language }) => {
  const mina = await people.create(language === "ko" ? "박민아" : "Mina Park");
  const { say, ...tour } = await enterPacificTour(mina, language);
  const [jiwoo, dana] = [await people.create(say("Jiwoo Han", "한지우")), await people.create("Dana Okafor")];
  await tour.addMember(jiwoo, "member");
  await tour.addMember(dana, "promoter");
  const hotel = await tour.inLosAngeles(
    "hotel_checkin",
    say("Hotel check-in", "호텔 체크인"),
    "2027-03-05T11:00",
    { connectedUserIds: [dana.id] },
  );
  const page = await people.signIn(mina, { now: "2027-03-05T06:48+09:00", path: "/documents" });
  const tap = (key: string) => button(page, t(key)).click();
  const sees = (key: string) =>
    expect(page.getByText(t(key)).filter({ visible: true }).first()).toBeVisible();
  await sees("documents.empty.title");
  await shot(page, "documents-empty");

  // Closed meanwhile: an answer that a reload cuts off is lost to the check for English, with its file names.
  await page.goto("about:blank");
  const pass = await passFor("Mina Park");
  const sheet = await paper("The Larkin Hotel", [{ Guest: "Mina Park", Nights: "3" }]);
  const add = (fileName: string, day: number, more = {}) =>
    tour.upload({ fileName, date: `2027-03-0${day}`, kind: "other", bytes: sheet, ...more });
  const onFlight = { kind: "ticket", eventId: tour.flight.id, bytes: await joinPdfs([pass, sheet]) };
  await add(say("Seoul day sheet.pdf", "서울 큐시트.pdf"), 3);
  const ticket = await add(say("KE017 ticket.pdf", "KE017 항공권.pdf"), 5, {
    ...onFlight,
    forUserId: mina.id,
  });
  await add("KE017_ICN-LAX_20270305_HAN_JIWOO_electronic_ticket_receipt.pdf", 5, {
    ...onFlight,
    forUserId: jiwoo.id,
  });
  const voucher = await add(say("Larkin voucher.pdf", "호텔 바우처.pdf"), 5, {
    kind: "voucher",
    eventId: hotel.id,
  });
  const carnet = await add(say("Gear carnet.pdf", "장비 카르네.pdf"), 5);
  const plot = await add(say("Stage plot.heic", "무대 배치도.heic"), 6, { bytes: HEIC });
  const visa = await add(say("Work permit.pdf", "취업 허가서.pdf"), 7, { bytes: await lockedPdf("secret") });
  await add(say("Insurance.pdf", "여행자 보험.pdf"), 8);
  await mina.api.patch(`/documents/${ticket.id}`, { extracted: { seat: "34A", bookingReference: "PL7Q2K" } });
  await page.goto("/documents");
  await expect(documentRow(page, ticket.fileName)).toBeInViewport();
  await shot(page, "documents");

  await stopLongTimers(page);
  await page.route(`**/documents/${carnet.id}/file`, () => {});
  await page.route(`**/documents/${plot.id}/file`, (route) => route.abort());
  await page.getByRole("button", { name: t("documents.ready.save") }).click();
  await sees("documents.brokeOff");
  await shot(page, "documents-saving");
  await page.getByRole("button", { name: `${t("documents.stopSaving")}: ${carnet.fileName}` }).click();

  await tapDocument(page, ticket.fileName);
  await whenDrawn(page);
  await shot(page, "viewer");
  await tap("documents.viewer.details");
  await shot(page, "document-details");
  await tap("documents.details.replace");
  await shot(page, "document-replace");

  await page.goto(`/tour/${tour.id}/document/${visa.id}`);
  await sees("documents.viewer.locked");
  await shot(page, "viewer-locked");
  await page.goto(`/tour/${tour.id}/document/${tour.id}`);
  await sees("documents.gone.title");
  await shot(page, "document-gone");
  await page.goto("/storage");
  await sees("documents.storage.clear");
  await shot(page, "storage");

  await page.goto(`/tour/${tour.id}/upload?eventId=${hotel.id}`);
  await chooseFiles(page, t("documents.upload.chooseFiles"), {
    [`${jiwoo.name}.pdf`]: sheet,
    [say("Booking.pdf", "예약 확인.pdf")]: bytesOf("<html>"),
  });
  await sees("errors.unsupported_file");
  await shot(page, "upload");
  await tap("common.cancel");
  await tap("common.unsaved.confirm");

  await page.getByTestId("tab-today").click();
  await shot(page, "today-documents");
  await page.getByTestId("tab-documents").click();
  await page.context().setOffline(true);
  await sees("documents.status.connect");
  await shot(page, "documents-offline");
  await tap("documents.search");
  await page.getByRole("textbox").fill(carnet.fileName.slice(0, 4));
  await expect(documentRow(page, voucher.fileName)).toBeHidden();
  await shot(page, "documents-search");
  await tapDocument(page, carnet.fileName);
  await sees("documents.viewer.connect");
  await shot(page, "viewer-offline");
});
