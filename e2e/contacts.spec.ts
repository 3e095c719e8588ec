import { catchCalls } from "./support/calls";
import { loseSignal } from "./support/offline";
import { button, expectSaved, textbox } from "./support/planning";
import { countTaps } from "./support/taps";
import { expect, test } from "./support/test";
import { enterWorldTour, SHOW_DAY } from "./support/worldTour";

const now = `${SHOW_DAY}T13:20+09:00`;

test("a promoter enters the driver as numbers are written at home, and the crew rings in one tap with no data", async ({
  people,
}) => {
  const [tour, dana] = [await enterWorldTour(people), await people.create("Dana")];
  await tour.addMember(dana, "promoter");
  const van = (await tour.eventsOn(SHOW_DAY)).find(({ title }) => title === "Van to the arena");
  await tour.editEvent(van.id, {
    connectedUserIds: [...van.connectedUserIds, dana.id],
    notes: "Black Staria\nTolls are paid",
  });

  const hers = await people.signIn(dana, { now, path: `/tour/${tour.id}/edit-event/${van.id}` });
  await button(hers, /^Add a contact/).click();
  await textbox(hers, "Contact’s name").fill("Mr Park");
  await textbox(hers, "Contact’s phone").fill("010-2345-6789");
  await button(hers, /^Save/).click();
  await expect(hers.getByRole("alert")).toContainText("Add its country");
  await button(hers, /^South Korea/).click();
  await button(hers, /^Save/).click();
  await expectSaved(tour, { contactName: "Mr Park", contactPhone: "+82 10 2345 6789" });

  const page = await people.signIn(tour.band[0], { now });
  const card = page.getByTestId("next-journey");
  await expect(card).toContainText("Black Staria");
  await expect(card).not.toContainText("Tolls");
  await loseSignal(page);
  const calls = await catchCalls(page);
  const call = card.getByRole("button", { name: "Call Mr Park" });
  await expect(call).toBeInViewport({ ratio: 1 });
  expect(await countTaps(page, () => call.tap())).toBe(1);
  await expect.poll(calls).toHaveLength(1);

  // The driver is wanted most when the van should have left.
  await page.clock.fastForward("01:05:00");
  await call.tap();
  await expect.poll(calls).toEqual(["tel:+821023456789", "tel:+821023456789"]);
});
