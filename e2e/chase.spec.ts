import { catchCalls } from "./support/calls";
import { AT_DAWN, callOfFive } from "./support/movedCall";
import { dayRow, loseSignal } from "./support/offline";
import { enterPacificTour } from "./support/pacificTour";
import { countTaps } from "./support/taps";
import { expect, test } from "./support/test";

test("three taps let a manager ring someone who has missed a moved call, and the list empties as the crew read it", async ({
  people,
}) => {
  const { manager, five, call, path, moveCall } = await callOfFive(people);
  const page = await people.signIn(manager, {
    now: AT_DAWN,
    permissions: ["clipboard-read", "clipboard-write"],
  });
  const line = page.getByTestId("chase-line");
  await expect(page.getByTestId("next-journey")).toBeVisible();
  await expect(line).toBeHidden();
  const { event } = await moveCall();
  await expect(line).toHaveText(/5 people haven’t seen a change.*Crew call/);

  const ana = await people.signIn(five[0], { now: AT_DAWN });
  await ana.getByRole("button", { name: "Got it" }).click();
  await expect(ana.getByTestId("changes-badge")).toBeHidden();
  await expect(ana.getByTestId("chase-line")).toBeHidden();

  const ben = await people.signIn(five[1], { now: AT_DAWN });
  await loseSignal(ben);
  await dayRow(ben, "Crew call").click();
  await expect(ben.getByText("New · Marcus Bell")).toBeVisible();
  await ben.getByRole("button", { name: "Back" }).click();
  await expect(dayRow(ben, "Crew call")).toBeVisible();
  await expect(ben.getByTestId("changes-badge")).toBeHidden();
  await ben.context().setOffline(false);
  await expect(line).toContainText("3 people");

  const calls = await catchCalls(page);
  const taps = await countTaps(page, async () => {
    await line.click();
    await page.getByTestId("not-seen-row").first().getByRole("button", { name: "Call Cleo" }).click();
  });
  expect(await calls()).toEqual(["tel:+821055550102"]);
  expect(taps).toBe(2);
  await expect(page.getByTestId("not-seen-row")).toHaveText([/Cleo/, /Dae/, /Emre.*No phone number/]);

  await page.getByRole("button", { name: "Share this change" }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(
      "Asia 2027 · Changes\n\nCrew call · Ana, Ben, Cleo +2\nStart 08:15 → 07:45 (30 min earlier)\n" +
        "Now: Fri 5 Mar 07:45 KST · Hotel Maru Seoul\n\nReason: The truck is early",
    );
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Changes", exact: true }).click();
  await page.getByRole("button", { name: "2 of 5 have seen this" }).click();
  for (const { api } of five.slice(2))
    await api.put(`${path}/changes/seen`, { changedAt: event.updatedAt, eventId: call.id });
  await expect(page.getByRole("dialog")).toHaveText(
    /5 of 5 have seen this.*Everyone it concerns has seen it/,
  );
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(page.getByTestId("next-journey")).toBeVisible();
  await expect(line).toBeHidden();
});

test("my changes come first, also from another tour, and Mine marks only what it shows", async ({
  people,
}) => {
  const [mina, joon] = [await people.create("Mina"), await people.create("Joon")];
  const [tour, other] = [await enterPacificTour(mina), await enterPacificTour(mina)];
  await mina.api.put(other.path, { editId: "rename", set: { name: "Side project" } });
  await tour.editEvent(tour.flight.id, { connectedUserIds: [mina.id] });
  await tour.addMember(joon, "member");
  const page = await people.signIn(joon, { now: AT_DAWN });
  const bell = (name: string) => page.getByRole("button", { name, exact: true });
  const cards = page.getByTestId("change-card");
  async function changeBoth(round: number) {
    await tour.editEvent(tour.pickup.id, { notes: `Mine ${round}` });
    await tour.editEvent(tour.flight.id, { notes: `Hers ${round}` });
  }

  await changeBoth(1);
  await bell("Changes, 2 new, including yours").click();
  await expect(cards.nth(0)).toContainText("Mine 1");
  await expect(cards.nth(1)).toContainText("Hers 1");
  await page.getByRole("radio", { name: "Mine" }).click();
  await tour.editEvent(tour.flight.id, { carrier: "Hers" });
  await changeBoth(2);
  await expect(cards.first()).toContainText("Mine 2");
  await expect(cards.filter({ hasText: "Hers" })).toHaveCount(0);
  await bell("Back").click();
  await expect(bell("Changes, 3 new")).toBeVisible();

  await other.addMember(joon, "member");
  await other.editEvent(other.pickup.id, { notes: "Elsewhere" });
  await expect(page).not.toHaveURL(/changes/);
  await page.reload();
  await page.getByRole("button", { name: "Switch tour" }).click();
  await expect(page.getByRole("radio", { name: /Side project.*1 new/ })).toBeVisible();
  await page.getByRole("radio", { name: /3 new/ }).click();
  await expect(page.getByRole("button", { name: "New changes for you on another tour" })).toBeVisible();
  await bell("Changes, 3 new").click();
  await expect(cards.first()).toContainText("Hers 2");
  await bell("Back").click();
  await expect(bell("Changes")).toBeVisible();
  await page.getByTestId("tab-tours").click();
  await expect(page.getByRole("button", { name: /Side project.*1 new/ })).toBeVisible();
});
