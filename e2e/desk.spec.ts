import type { Locator, Page } from "@playwright/test";

import { button, expectSaved, LAPTOP, planRow, plannedTour, PLANNING_DAY, textbox } from "./support/planning";
import { expect, test } from "./support/test";

const PHONE = { width: 390, height: 844 };
const AT_A_DESK = { now: PLANNING_DAY, viewport: LAPTOP, hasTouch: false };

async function tabTo(page: Page, target: Locator, mostTabs: number) {
  const hasFocus = () => target.evaluate((element) => element === document.activeElement);
  for (let tabs = 0; tabs < mostTabs && !(await hasFocus()); tabs++) await page.keyboard.press("Tab");
  await expect(target).toBeFocused();
}

test("a day is entered beside the plan by keyboard alone", async ({ people }) => {
  const { owner, tour, path, seoul } = await plannedTour(people);
  const page = await people.signIn(owner, { ...AT_A_DESK, path });
  const { keyboard } = page;
  const type = (name: string) => page.getByRole("radio", { name, exact: true });
  async function enter(field: string, text: string) {
    await tabTo(page, textbox(page, field), 6);
    await keyboard.type(text);
  }
  const addToFriday = button(page, "Add to Fri 5 Mar");
  await tabTo(page, addToFriday, 24);
  await keyboard.press("Enter");

  await expect(type("Pickup")).toBeFocused();
  await enter("Start time", "1400");
  await tabTo(page, button(page, "Hotel Namsan").first(), 8);
  await keyboard.press("Enter");
  await keyboard.press("Control+Shift+Enter");
  await expect(page.getByText("Saved: Pickup, Fri 5 Mar 14:00")).toBeVisible();
  // Once too often adds no empty event.
  await keyboard.press("Control+Shift+Enter");

  await expect(type("Pickup")).toBeFocused();
  await keyboard.press("ArrowLeft");
  await enter("Title", "Soundcheck");
  await enter("Start time", "25:00");
  await keyboard.press("Control+Shift+Enter");
  await expect(textbox(page, "Start time")).toHaveAccessibleDescription(/Hours only go up to 23/);
  await keyboard.press("Control+a");
  await keyboard.type("4 pm");
  await keyboard.press("Control+Shift+Enter");
  await expect(planRow(page, "Soundcheck")).toContainText("16:00");

  await expect(type("Call time")).toBeFocused();
  await keyboard.press("ArrowLeft");
  await enter("Start time", "2000");
  const doubt = page.getByRole("checkbox", { name: "Unconfirmed: Start time" });
  await tabTo(page, doubt, 1);
  await keyboard.press("Space");
  await expect(doubt).toBeChecked();
  await keyboard.press("Enter");
  await expect(doubt).not.toBeChecked();
  await enter("Place", "Blue Room");
  await keyboard.press("Control+Enter");
  await expect(addToFriday).toBeFocused();

  const onFriday = (time: string) => ({
    legId: seoul.id,
    startLocal: `2027-03-05T${time}`,
    timezone: "Asia/Seoul",
  });
  await expectSaved(tour, { ...onFriday("14:00"), type: "pickup", address: "31 Sowol-ro, Seoul" });
  await expectSaved(tour, { ...onFriday("16:00"), type: "call_time", title: "Soundcheck", address: null });
  await expectSaved(tour, { ...onFriday("20:00"), type: "show", locationName: "Blue Room" });
  expect((await tour.read()).events).toHaveLength(5);
});

test("typed text outlasts another row, a search and a resized window", async ({ people }) => {
  const { owner, tour, path, show } = await plannedTour(people);
  const page = await people.signIn(owner, { ...AT_A_DESK, path });
  const notes = textbox(page, "Notes");
  await planRow(page, "Opening night").click();
  await notes.fill("Gate 3");
  await planRow(page, "Hotel check-in").click();
  await button(page, "Keep editing").click();
  await page.getByRole("searchbox").fill("namsan");
  await expect(page.getByTestId("plan-row")).toHaveText([/^Hotel check-in/]);

  await page.setViewportSize(PHONE);
  await expect(planRow(page, "Hotel check-in")).toBeHidden();
  await expect(page.getByRole("main")).toHaveCount(1);
  await expect(notes).toHaveValue("Gate 3");
  await button(page, "Save changes").click();
  await expectSaved(tour, { id: show.id, notes: "Gate 3" });

  // Opened as a screen of its own, the editor gets the plan beside it once there is room.
  await planRow(page, "Hotel check-in").click();
  await notes.fill("Late check-out");
  await page.setViewportSize(LAPTOP);
  await expect(planRow(page, "Opening night")).toBeVisible();
  await expect(notes).toBeFocused();
  await expect(page.getByRole("main")).toHaveCount(1);
  await planRow(page, "Opening night").click();
  await button(page, "Keep editing").click();
  await expect(notes).toHaveValue("Late check-out");
  await planRow(page, "Opening night").click();
  await button(page, "Discard").click();
  await expect(notes).toHaveValue("Gate 3");
  await button(page, "Delete event").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete event" }).click();
  await expect(page.getByRole("heading", { name: "Choose an event" })).toBeVisible();
  await expect(planRow(page, "Opening night")).toBeHidden();
});
