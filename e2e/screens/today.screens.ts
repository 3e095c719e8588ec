import type { Page } from "@playwright/test";
import sharp from "sharp";

import { enterTour } from "../../dev/enterTour";
import { enterPacificTour } from "../support/pacificTour";
import { expect, test } from "../support/screens";

const IN_THE_LOBBY = { now: "2027-03-05T06:48+09:00", path: "/" };

const scrollTo = (page: Page, row: number) =>
  page
    .getByTestId("day-row")
    .nth(row)
    .evaluate((element) => element.scrollIntoView());

async function fillTheWeek(
  { say, inSeoul, inLosAngeles, ...tour }: Awaited<ReturnType<typeof enterPacificTour>>,
  managerId: string,
) {
  const maru = { locationName: say("Hotel Maru", "마루 호텔"), address: tour.pickup.address };
  const larkin = { locationName: "The Larkin Hotel", address: "939 S Figueroa St, Los Angeles, CA" };
  const marlowe = { locationName: "Marlowe Theatre", address: "842 S Broadway, Los Angeles, CA" };
  const friday = { date: "2027-03-05" };
  await inSeoul("call_time", say("Bags down", "로비에 짐 맡기기"), "2027-03-05T06:30", maru);
  await inSeoul("call_time", say("Gear check at customs", "장비 세관 신고"), "2027-03-05T10:00", {
    locationName: say("Terminal 2", "제2터미널"),
    connectedUserIds: [managerId],
  });
  const stay = await inLosAngeles("hotel_checkin", "The Larkin", "2027-03-05T11:00", {
    ...larkin,
    endLocal: "2027-03-08T11:00",
  });
  await inLosAngeles("show", say("Night Ferry live", "나이트 페리 공연"), "2027-03-05T21:00", {
    ...marlowe,
    endLocal: "2027-03-05T22:45",
    unconfirmedFields: ["startLocal"],
  });
  await inLosAngeles("journey_ground", say("Bus to the hotel", "호텔 복귀 버스"), "2027-03-06T01:30", {
    ...marlowe,
    ...friday,
  });
  await inLosAngeles("call_time", say("Radio interview", "라디오 인터뷰"), null, friday);
  await inLosAngeles("pickup", say("Van to LAX", "공항행 차량"), null, { ...larkin, date: "2027-03-08" });
  await inLosAngeles("journey_flight", say("Flight home", "귀국 항공편"), "2027-03-08T23:30", {
    flightNumber: "KE012",
    locationName: tour.flight.destinationName,
    address: "380 World Way, Los Angeles, CA",
    destinationName: tour.flight.locationName,
    endLocal: "2027-03-10T05:55",
    endTimezone: "Asia/Seoul",
  });
  await inSeoul("pickup", say("Cars home", "귀가 차량"), null, { date: "2027-03-10" });
  const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: "white" } })
    .png()
    .toBuffer();
  await tour.upload({
    ...friday,
    bytes,
    kind: "ticket",
    eventId: tour.flight.id,
    fileName: say("KE017 ticket.png", "KE017 항공권.png"),
  });
  await tour.upload({
    ...friday,
    bytes,
    kind: "voucher",
    eventId: stay.id,
    fileName: say("Larkin voucher.png", "호텔 바우처.png"),
  });
}

test("today on tour", async ({ people, shot, t, language }) => {
  const [mina, theo] = [await people.create("Mina"), await people.create("Theo")];
  const tour = await enterPacificTour(mina, language);
  await fillTheWeek(tour, mina.id);
  await tour.addMember(theo, "editor");
  await tour.editEvent(tour.pickup.id, { startLocal: "2027-03-05T07:15" });
  const page = await people.signIn(theo, IN_THE_LOBBY);
  const card = page.getByTestId("next-journey");

  async function scene(name: string, now: string, cardText: string) {
    await page.clock.setSystemTime(`2027-03-${now}`);
    await page.goto("/");
    await expect(card).toContainText(cardText);
    await shot(page, `today-${name}`);
  }

  await scene("travel-day", "05T06:48+09:00", "07:15");
  await page
    .getByRole("button", { name: t("documents.saveOffline"), exact: true })
    .first()
    .click();
  await page.getByRole("button", { name: t("documents.ready.decline") }).click();
  await expect(page.getByText(t("documents.ticketSaved"))).toBeVisible();
  await shot(page, "today-ticket-saved");
  await scrollTo(page, 2);
  await expect(page.getByRole("radiogroup")).toHaveCount(2);
  await shot(page, "today-scrolled");
  await scrollTo(page, 8);
  await shot(page, "today-hotel");
  await page.getByRole("button", { name: t("today.openCalendar", { day: "" }) }).click();
  await expect(page.getByRole("dialog").getByText("22", { exact: true })).toBeVisible();
  await shot(page, "today-calendar");
  await page.getByRole("dialog").getByText("10", { exact: true }).click();
  await shot(page, "today-arrival-day");

  await scene("day-off", "03T09:20+09:00", t("today.card.first"));
  const delay = {
    flightNumber: "KE017",
    date: "2027-03-05",
    status: "delayed",
    estDeparture: "2027-03-05T08:30:00Z",
  };
  await mina.api.put(`${tour.path}/flights`, delay);
  await scene("delayed", "05T09:00+09:00", "17:30");
  await scene("in-the-air", "06T01:00+09:00", t("today.card.held", { time: "11:30" }));
  await scene("check-out", "08T09:00-08:00", t("today.card.also"));
  await scene("no-time", "09T08:00-08:00", t("today.card.noTimeYet"));
  await scene("tour-over", "12T09:00+09:00", t("today.card.over"));

  await scene("evening", "05T21:30-08:00", "01:30");
  await page.context().setOffline(true);
  await expect(page.getByTestId("sync-banner")).toBeVisible();
  await shot(page, "today-offline");
});

test("today before and after a tour", async ({ people, shot, t }) => {
  const mina = await people.create("Mina");
  const page = await people.signIn(mina, IN_THE_LOBBY);
  await page.getByTestId("tab-today").click();
  await expect(page.getByText(t("today.noTour.title"))).toBeVisible();
  await shot(page, "today-no-tour");

  const old = await enterTour(mina, {
    name: "Night Ferry and the Harbour Lights Orchestra: The Twentieth Anniversary Tour",
  });
  await mina.api.patch(old.path, { status: "archived" });
  await enterTour(mina);
  await page.reload();
  await expect(page.getByText(t("today.empty.plan"))).toBeVisible();
  await shot(page, "today-unplanned");

  await page.getByRole("button", { name: t("today.switchTour") }).click();
  await shot(page, "today-switcher");
  await page.getByRole("radio", { name: "Night Ferry" }).click();
  await expect(page.getByText(t("today.archivedNote"))).toBeVisible();
  await shot(page, "today-archived");
});
