import { dayRow } from "./support/offline";
import { button, picker } from "./support/planning";
import { countTaps } from "./support/taps";
import { expect, test } from "./support/test";
import { enterWorldTour, SHOW_DAY } from "./support/worldTour";

const now = `${SHOW_DAY}T07:00+09:00`;

test("a replacement gets all the events of someone who left within six taps, and one of the crew is replaced with no signal", async ({
  people,
}) => {
  const tour = await enterWorldTour(people);
  const [[ana, ben], zoe, yuri] = [tour.crew, await people.create("Zoe"), await people.create("Yuri")];
  for (const newcomer of [zoe, yuri]) await tour.addMember(newcomer, "member");
  const eventsOf = async ({ id }) =>
    (await tour.read()).events.filter(
      ({ date, connectedUserIds }) => date >= SHOW_DAY && connectedUserIds.includes(id),
    ).length;
  await ana.api.delete(`${tour.path}/members/${ana.id}`);

  const page = await people.signIn(tour.manager, { now });
  const choose = (name: string) => page.getByRole("radio", { name }).tap();
  await expect(page.getByText("Ana is off the tour, and had 60 coming events.")).toBeVisible();
  const tapsAfterLeaving = await countTaps(page, async () => {
    await button(page, "Replace with…").tap();
    await choose("Zoe");
    await button(page, "Replace").tap();
  });
  await expect.poll(() => Promise.all([ana, zoe].map(eventsOf))).toEqual([0, 60]);
  await expect(page.getByText("is off the tour")).toBeHidden();

  await page.context().setOffline(true);
  const tapsFromCrew = await countTaps(page, async () => {
    await page.getByTestId("tab-crew").tap();
    await page.getByTestId("member-row").getByText("Ben", { exact: true }).tap();
    await picker(page, "Replace with…").tap();
    await choose("Yuri");
    await button(page, "Replace").tap();
  });
  await expect(page.getByTestId("party-row").filter({ visible: true })).toHaveCount(2);
  await page.context().setOffline(false);
  await expect.poll(() => Promise.all([ben, yuri].map(eventsOf))).toEqual([0, 60]);
  expect([tapsAfterLeaving, tapsFromCrew]).toEqual([3, 5]);

  const hers = await people.signIn(zoe, { now });
  await expect(hers.getByTestId("next-journey")).toContainText("Crew bus");
  await expect(dayRow(hers, "Crew call").getByText("B party", { exact: true })).toBeVisible();
});
