import { dayRow } from "./support/offline";
import { button, textbox } from "./support/planning";
import { untilOutboxIsEmpty } from "./support/stored";
import { countTaps } from "./support/taps";
import { expect, test } from "./support/test";
import { enterWorldTour, SHOW_DAY } from "./support/worldTour";

const BUSAN_SHOW_DAY = "2027-03-08";

test("a hotel's address is corrected everywhere in five taps, and a show day goes to the next city in six", async ({
  people,
}) => {
  const tour = await enterWorldTour(people);
  const planned = await tour.eventsOn(BUSAN_SHOW_DAY);
  const edits = planned
    .filter(({ type }) => type !== "show")
    .map(({ id }) => ({ kind: "event", id, delete: true }));
  await tour.manager.api.post(`${tour.path}/edits`, { editId: crypto.randomUUID(), edits });
  const [{ legId }] = await tour.eventsOn(SHOW_DAY);
  for (const time of ["09:00", "11:00", "18:00"])
    await tour.addEvent({
      legId,
      type: "call_time",
      title: "Press",
      startLocal: `2027-03-06T${time}`,
      locationName: "Hotel Maru Seoul",
    });
  const page = await people.signIn(tour.manager, { now: `${SHOW_DAY}T07:00+09:00` });
  const withAddress = async (text: string) =>
    (await tour.read()).events.filter((event) => [event.address, event.destinationAddress].includes(text));

  const tapsToCorrect = await countTaps(page, async () => {
    await page.getByTestId("day-hotel").getByText("Hotel Maru Seoul").tap();
    await button(page, "Edit").tap();
    await textbox(page, "Address").tap();
    await textbox(page, "Address").fill("121 Harbour Road, Seoul");
    await button(page, "Save changes").tap();
    await expect(page.getByRole("dialog")).toContainText("Update the 9 other events here?");
    await button(page, "Save 10 events").tap();
  });
  expect(tapsToCorrect).toBeLessThanOrEqual(5);
  await expect.poll(() => withAddress("121 Harbour Road, Seoul")).toHaveLength(10);
  expect(await withAddress("112 Harbour Road, Seoul")).toMatchObject([{ title: "Bus to the hotel" }]);

  await untilOutboxIsEmpty(page);
  await page.goto("/");
  await expect(dayRow(page, "Soundcheck")).toBeVisible();
  const tapsToCopy = await countTaps(page, async () => {
    await button(page, "Copy to another day").tap();
    await page.getByRole("dialog").getByRole("button", { name: "Monday 8 March" }).tap();
    await expect(page.getByRole("checkbox", { name: /Seoul show.*Already on that day/ })).not.toBeChecked();
    await button(page, "Copy 12 events").tap();
  });
  expect(tapsToCopy).toBeLessThanOrEqual(6);
  const told = (events) =>
    events.map((event) => [
      event.startLocal,
      event.title,
      event.locationName,
      event.address,
      event.destinationName,
      event.destinationAddress,
    ]);
  await expect.poll(async () => told(await tour.eventsOn(BUSAN_SHOW_DAY))).toEqual(told(planned));
});
