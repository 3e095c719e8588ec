import type { Page } from "@playwright/test";

import { enterTour } from "../dev/enterTour";
import { enterPacificTour } from "./support/pacificTour";
import { untilStored } from "./support/stored";
import { expect, test } from "./support/test";
import { expectToast } from "./support/timers";

const IN_THE_LOBBY = { now: "2027-03-05T06:48+09:00", path: "/" };
const SEOUL = { city: "Seoul", countryCode: "KR", startDate: "2027-03-02", endDate: "2027-03-05" };

const rowsOf = (page: Page) => page.getByTestId("day-row");
const chosenDay = (page: Page) => page.getByRole("button", { name: /open calendar/ });

test("acceptance 3: a pickup at 07:30 is listed before a flight at 09:00", async ({ people }) => {
  const mina = await people.create("Mina");
  const tour = await enterTour(mina);
  const legId = (await tour.addLeg(SEOUL)).id;
  await tour.addEvent({
    legId,
    type: "journey_flight",
    title: "Flight to Jeju",
    startLocal: "2027-03-05T09:00",
  });
  await tour.addEvent({ legId, type: "pickup", title: "Hotel pickup", startLocal: "2027-03-05T07:30" });

  const page = await people.signIn(mina, IN_THE_LOBBY);
  await expect(rowsOf(page)).toHaveText([/07:30.*Hotel pickup/, /09:00.*Flight to Jeju/]);
});

test("acceptance 6: a promoter connected to one of three events sees only that one", async ({ people }) => {
  const [mina, paul] = [await people.create("Mina"), await people.create("Paul")];
  const tour = await enterPacificTour(mina);
  await tour.addMember(paul, "promoter");
  await tour.editEvent(tour.flight.id, { connectedUserIds: [paul.id] });

  const page = await people.signIn(paul, IN_THE_LOBBY);
  await expect(rowsOf(page)).toHaveText([/KE017 to Los Angeles/]);
  await expect(page.getByText("Van to")).toHaveCount(0);
  await expect(page.getByRole("button", { name: "Add event" })).toHaveCount(0);
});

test("an open Today keeps up with someone who flies over the date line to Los Angeles", async ({
  people,
}) => {
  const [mina, joon] = [await people.create("Mina"), await people.create("Joon")];
  const tour = await enterPacificTour(mina);
  await tour.inSeoul("call_time", "Lobby call", "2027-03-05T07:10");
  await tour.addMember(joon, "member");
  const page = await people.signIn(joon, { now: "2027-03-02T11:00+09:00", path: "/" });
  await expect(page.getByTestId("next-journey")).toBeVisible();

  const moments: [now: string, card: RegExp, day: string, rows: number][] = [
    ["02T12:00+09:00", /in 3 days.*Friday 5 March.*07:30/, "Tue 2 Mar", 0],
    ["05T06:48+09:00", /First: Lobby call.*07:10.*in 42 min.*07:30.*KST.*then KE017.*14:30/, "Fri 5 Mar", 4],
    ["05T07:45+09:00", /^\W*Next journey.*15 min ago.*07:30.*then KE017/, "Fri 5 Mar", 4],
    [
      "05T08:00+09:00",
      /Under way: Van to Incheon.*in 6 h 30 min.*14:30.*then Van to the hotel.*10:00 PST/,
      "Fri 5 Mar",
      4,
    ],
    ["05T16:00+09:00", /Under way: KE017.*arrives 08:30 PST.*in 11 h.*10:00.*PST/, "Fri 5 Mar", 4],
    ["06T01:00+09:00", /Under way: KE017.*in 2 h.*10:00/, "Fri 5 Mar", 4],
    ["05T23:59-08:00", /No journey ahead/, "Fri 5 Mar", 4],
    ["06T00:00-08:00", /No journey ahead/, "Sat 6 Mar", 0],
    ["09T09:00-08:00", /This tour has ended/, "Tue 9 Mar", 0],
  ];
  for (const [now, card, day, rows] of moments) {
    await test.step(now, async () => {
      await page.clock.pauseAt(`2027-03-${now}`);
      await expect(page.getByTestId("next-journey")).toHaveText(card);
      await expect(chosenDay(page)).toContainText(`Today, ${day}`);
      await expect(rowsOf(page)).toHaveCount(rows);
    });
  }
});

test("phones in other zones show the same day and the same times", async ({ people }) => {
  const mina = await people.create("Mina");
  await enterPacificTour(mina);
  for (const timezoneId of ["America/Los_Angeles", "Pacific/Kiritimati"]) {
    const page = await people.signIn(mina, { ...IN_THE_LOBBY, timezoneId });
    await expect(chosenDay(page)).toContainText("Today, Fri 5 Mar");
    await expect(rowsOf(page)).toHaveText([/^07:30KST/, /^14:30KST.*11 h.*08:30.*LAX · PST/, /^10:00PST/]);
  }
});

async function swipe(page: Page, across: number): Promise<void> {
  const touch = await page.context().newCDPSession(page);
  const finger = (part: number) => [{ x: 195 + across * (part - 0.5), y: 620 }];
  await touch.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: finger(0) });
  for (const part of [0.25, 0.5, 0.75, 1]) {
    await touch.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: finger(part) });
  }
  await touch.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("days turn by pill, swipe and calendar, and Back and reload keep the chosen one", async ({ people }) => {
  const mina = await people.create("Mina");
  const tour = await enterPacificTour(mina);
  await tour.inLosAngeles("show", "Night Ferry live", "2027-03-06T21:00");
  const page = await people.signIn(mina, IN_THE_LOBBY);

  await page.getByRole("button", { name: "Next day" }).tap();
  await expect(page).toHaveURL(/2027-03-06/);
  await rowsOf(page).filter({ hasText: "Night Ferry live" }).tap();
  await expect(chosenDay(page)).toBeHidden();
  await expect(page).toHaveURL(/event/);
  await page.goBack();
  await expect(chosenDay(page)).toContainText("Sat 6 Mar");
  await page.reload();
  await expect(rowsOf(page)).toHaveText([/Night Ferry live/]);

  await swipe(page, -200);
  await expect(page.getByText("Nothing scheduled on Sun 7 Mar")).toBeVisible();
  await swipe(page, 200);
  await expect(chosenDay(page)).toContainText("Sat 6 Mar");

  await chosenDay(page).click();
  await page.getByRole("dialog").getByText("22", { exact: true }).click();
  await page.getByRole("button", { name: "Previous day" }).click();
  await expect(chosenDay(page)).toContainText("Sun 21 Mar");
  await page.getByRole("button", { name: "Back to today" }).click();
  await expect(chosenDay(page)).toContainText("Today, Fri 5 Mar");
});

test("rows below the screen follow an edit, and a day that is being copied stays the same past midnight", async ({
  people,
}) => {
  const mina = await people.create("Mina");
  const tour = await enterTour(mina);
  const legId = (await tour.addLeg(SEOUL)).id;
  const call = (hour: number) =>
    tour.addEvent({ legId, type: "call_time", title: "Interview", startLocal: `2027-03-04T${hour}:00` });
  for (let hour = 10; hour < 22; hour++) await call(hour);
  const last = await call(22);
  await tour.addEvent({ legId, type: "pickup", title: "Hotel pickup", startLocal: "2027-03-05T07:30" });
  const page = await people.signIn(mina, { now: "2027-03-04T23:50+09:00", path: "/" });
  await expect(rowsOf(page)).toHaveCount(13);

  await tour.editEvent(last.id, { startLocal: "2027-03-04T22:15" });
  await expect(rowsOf(page).last()).toContainText("22:15");

  await page.getByRole("button", { name: "Copy to another day" }).click();
  await page.clock.fastForward("15:00");
  await expect(rowsOf(page)).toHaveText([/Hotel pickup/]);
  await expect(page.getByRole("dialog")).toContainText("Copy Thu 4 Mar");
});

test("Mine hides a colleague's journey, also from the shared day, and outlasts a restart", async ({
  people,
}) => {
  const [mina, joon] = [await people.create("Mina"), await people.create("Joon")];
  const tour = await enterPacificTour(mina);
  await tour.inSeoul("pickup", "Gear truck", "2027-03-05T07:00", { connectedUserIds: [mina.id] });
  await tour.addMember(joon, "member");
  const page = await people.signIn(joon, {
    ...IN_THE_LOBBY,
    permissions: ["clipboard-read", "clipboard-write"],
  });

  await expect(rowsOf(page).first()).toHaveText(/Gear truck.*Mina/);
  await expect(page.getByTestId("next-journey")).not.toContainText("Gear truck");
  await page.getByRole("radio", { name: "Mine" }).click();
  await expect(rowsOf(page)).toHaveCount(3);

  await expectToast(page, "Copied. Paste it into any chat.", () =>
    page.getByRole("button", { name: "Share this day" }).click(),
  );
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toContain("14:30 KST – 08:30 PST · KE017 to Los Angeles");
  expect(text).not.toContain("Gear truck");

  await untilStored(page, "preferences/scope");
  await page.reload();
  await expect(page.getByRole("radio", { name: "Mine" })).toBeChecked();
});

test("Today opens on the tour with my nearest event, and names it while another is shown", async ({
  people,
}) => {
  const mina = await people.create("Mina");
  await enterPacificTour(mina);
  const summer = await enterTour(mina, { name: "Summer festivals" });
  const legId = (await summer.addLeg(SEOUL)).id;
  await summer.addEvent({ legId, type: "pickup", title: "Festival shuttle", startLocal: "2027-07-01T12:00" });
  const page = await people.signIn(mina, IN_THE_LOBBY);

  await page.getByRole("button", { name: /^Spring 2027.*Switch tour/ }).click();
  await page.getByRole("radio", { name: "Summer festivals" }).click();
  await expect(page.getByTestId("next-journey")).toContainText("Festival shuttle");
  await page.getByRole("button", { name: "Earlier in Spring 2027" }).click();
  await expect(rowsOf(page)).toHaveCount(3);
});
