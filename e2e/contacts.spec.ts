import { catchCalls } from "./support/calls";
import { enterPacificTour } from "./support/pacificTour";
import { button, expectSaved, textbox } from "./support/planning";
import { countTaps } from "./support/taps";
import { expect, test } from "./support/test";

const now = "2027-03-05T06:48+09:00";

test("a promoter enters the driver as numbers are written at home, and the crew rings in one tap with no data", async ({
  people,
}) => {
  const [mina, dana] = [await people.create("Mina"), await people.create("Dana")];
  const tour = await enterPacificTour(mina);
  await tour.addMember(dana, "promoter");
  const van = {
    connectedUserIds: [dana.id],
    notes: "Black Staria\nTolls are paid",
    endLocal: "2027-03-05T08:30",
  };
  await tour.editEvent(tour.pickup.id, van);

  const hers = await people.signIn(dana, { now, path: `/tour/${tour.id}/edit-event/${tour.pickup.id}` });
  await button(hers, /^Add a contact/).click();
  await textbox(hers, "Contact’s name").fill("Mr Park");
  await textbox(hers, "Contact’s phone").fill("010-2345-6789");
  await button(hers, /^Save/).click();
  await expect(hers.getByRole("alert")).toContainText("Add its country");
  await button(hers, /^South Korea/).click();
  await button(hers, /^Save/).click();
  await expectSaved(tour, { contactName: "Mr Park", contactPhone: "+82 10 2345 6789" });

  const page = await people.signIn(mina, { now });
  const card = page.getByTestId("next-journey");
  await expect(card).toContainText("Black Staria");
  await expect(card).not.toContainText("Tolls");
  await page.context().setOffline(true);
  const calls = await catchCalls(page);
  const call = card.getByRole("button", { name: "Call Mr Park" });
  await expect(call).toBeInViewport({ ratio: 1 });
  expect(await countTaps(page, () => call.tap())).toBe(1);

  // The van is overdue, and the flight has taken the lead.
  await page.clock.fastForward("01:20:00");
  await expect(card).not.toContainText("Black Staria");
  await call.tap();
  expect(await calls()).toEqual(["tel:+821023456789", "tel:+821023456789"]);
});
