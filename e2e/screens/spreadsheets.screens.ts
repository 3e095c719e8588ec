import { enterTour } from "../../dev/enterTour";
import { serverNow } from "../support/clock";
import { pickFile, READ } from "../support/imports";
import { expect, test } from "../support/screens";

const WORDS = {
  en: [
    "Seoul",
    "Busan",
    "Soundcheck",
    "Show",
    "Interview",
    "Lobby call",
    "Olympic Hall",
    "Dream Theatre",
    "Crew",
  ],
  ko: ["서울", "부산", "사운드 체크", "공연", "인터뷰", "로비 집합", "올림픽홀", "드림 극장", "스태프"],
};

test("a spreadsheet's next version", async ({ people, shot, t, language }) => {
  test.slow();
  const [seoul, busan, soundcheck, show, interview, call, hall, theatre, crew] = WORDS[language];
  const mina = await people.create("Mina");
  const tour = await enterTour(mina);
  const leg = await tour.addLeg({
    city: seoul,
    countryCode: "KR",
    startDate: "2027-03-05",
    endDate: "2027-03-05",
  });
  for (const [title, time] of [
    [interview, "14:00"],
    [soundcheck, "16:00"],
    [show, "20:00"],
  ])
    await tour.addEvent({
      legId: leg.id,
      title,
      type: title === show ? "show" : "call_time",
      startLocal: `2027-03-05T${time}`,
      locationName: hall,
    });
  const rows = `Date,Time,Event,City,Spot,Address,Party,Fee
03/05/2027,4 PM,${soundcheck},${seoul},${hall},,,
03/05/2027,8:30 PM,${show},${seoul},${hall},,,900
03/06/2027,7:30,${call},${busan},,,${crew},
03/06/2027,7 PM,${show},${busan},${theatre},133 Jeonpo-daero,,700`;

  const page = await people.signIn(mina, { now: serverNow() });
  const button = (key: string, values?: Record<string, unknown>) =>
    page.getByRole("button", { name: t(key, values) });
  const pick = (name: string, bytes: Buffer) => pickFile(page, t("imports.sheet.choose"), name, bytes);
  await page.goto(`/tour/${tour.id}`);
  await expect(button("imports.sheet.export")).toBeVisible();
  await shot(page, "sheet-in-plan");
  await button("imports.sheet.title").click();
  await pick("v1.xls", Buffer.from("d0cf11e0a1b11ae1", "hex"));
  await expect(page.getByText(t("errors.old_spreadsheet"))).toBeVisible();
  await shot(page, "sheet-choose");

  await pick("v2.csv", Buffer.from(rows));
  await expect(page.getByText(t("imports.sheet.whichDateText"))).toBeVisible(READ);
  await shot(page, "sheet-columns");
  await page.getByRole("button", { name: /^(5 Mar 2027|2027년 3월 5일)$/ }).click();
  await expect(page.getByText(t("imports.sheet.whichDateText"))).toBeHidden(READ);
  await button("imports.sheet.toReview", { count: 4 }).click();
  await expect(page.getByTestId("draft-event").first()).toBeVisible();
  await shot(page, "sheet-review");

  await button("imports.review.stepThrough").click();
  await shot(page, "review-check");
  await button("imports.review.check.right").click();
  await shot(page, "review-check-name");
  await button("imports.review.check.newParty").click();
  await button("imports.review.changeDate").first().click();
  await expect(page.getByText("15", { exact: true })).toBeVisible();
  await shot(page, "review-day");
  await button("common.close").click();
  await page.getByRole("checkbox", { name: interview }).click();
  await shot(page, "sheet-lacking");
  await button("imports.review.saveToTour").click();
  await expect
    .poll(async () => (await tour.read()).events.map(({ startLocal }) => startLocal?.slice(8)).sort())
    .toEqual(["05T16:00", "05T20:30", "06T07:30", "06T19:00"]);
});
