import { enterTour } from "../../dev/enterTour";
import { serverNow } from "../support/clock";
import { pickFile, READ } from "../support/imports";
import { expect, test } from "../support/screens";

const WORDS = {
  en: ["Seoul", "Hotel Maru", "Olympic Hall", "Dream Theatre", "Load-in", "Show", "Bangkok"],
  ko: ["서울", "마루 호텔", "올림픽홀", "드림 극장", "장비 반입", "공연", "방콕"],
};

test("a routing that is behind the tour, and a leg in the wrong zone", async ({
  people,
  shot,
  t,
  language,
}) => {
  test.slow();
  const [seoul, maru, hall, theatre, loadIn, show, bangkok] = WORDS[language];
  const mina = await people.create("Mina");
  const tour = await enterTour(mina);
  const date = "2027-03-05";
  const leg = await tour.addLeg({ city: seoul, countryCode: "KR", startDate: date, endDate: date });
  const add = (type, title, fields) => tour.addEvent({ legId: leg.id, date, type, title, ...fields });
  const stay = await add("hotel_checkin", maru, { locationName: maru, address: "12 Yanghwa-ro" });
  const venue = { locationName: hall, address: "424 Olympic-ro" };
  const gig = await add("show", show, { ...venue, startLocal: `${date}T20:00` });
  const call = await add("call_time", loadIn, { startLocal: `${date}T14:00` });
  const rightDoor = { address: "112 Yanghwa-ro", localAddress: "양화로 112" };
  await tour.editEvent(stay.id, rightDoor);
  await tour.editEvent(gig.id, { startLocal: `${date}T21:00` });
  await mina.api.delete(`${tour.path}/events/${call.id}`);
  const rows = `Date,Time,Event,City,Place,Address,Hotel,Hotel address
${date},14:00,${loadIn},${seoul},,,,
${date},20:00,${show},${seoul},${theatre},,${maru},12 Yanghwa-ro`;

  const page = await people.signIn(mina, { now: serverNow(), path: `/tour/${tour.id}` });
  const button = (key: string, values?: Record<string, unknown>) =>
    page.getByRole("button", { name: t(key, values), exact: true });
  await button("imports.sheet.title").click();
  await pickFile(page, t("imports.sheet.choose"), "v2.csv", Buffer.from(rows));
  await button("imports.review.saveToTour").click(READ);
  await shot(page, "review-check-deleted");
  await button("imports.review.check.leaveOut").click();
  await shot(page, "review-check-revert");
  await button("imports.review.check.keepAllTours", { count: 2 }).click();
  await shot(page, "review-check-old-address");
  await button("imports.review.check.clearAddress").click();
  await button("imports.review.saveToTour").click();
  const saved = async () => (await tour.read()).events.sort((a, b) => a.type.localeCompare(b.type));
  await expect
    .poll(saved)
    .toMatchObject([rightDoor, { startLocal: `${date}T21:00`, locationName: theatre, address: null }]);

  await page.goto(`/tour/${tour.id}/edit-leg/${leg.id}`);
  await page.getByRole("textbox", { name: t("fields.city") }).fill(bangkok);
  await expect(page.getByText(t("editor.leg.eventsMayFollow"))).toBeVisible();
  await button("editor.saveChanges").click();
  await expect(button("offers.saveLeg", { count: 2 })).toBeEnabled();
  await shot(page, "offer-leg-zone");
  await button("offers.saveLeg", { count: 2 }).click();
  await expect.poll(saved).toMatchObject([{ timezone: "Asia/Bangkok" }, { timezone: "Asia/Bangkok" }]);

  await page.goto(`/tour/${tour.id}/day-sheet/${date}`);
  await page.getByRole("switch", { name: t("daySheet.forVenue") }).click();
  await add("pickup", language === "en" ? "Van to the Palace" : "궁전행 밴", { startLocal: `${date}T23:00` });
  await expect(page.frameLocator("iframe").getByText("23:00")).toBeVisible();
  await shot(page, "day-sheet-for-venue");
});
