import { planRow, plannedTour } from "./support/planning";
import { expect, test } from "./support/test";

test("the plan of a tour that is well under way opens at today's leg", async ({ people }) => {
  const { tour, show, open } = await plannedTour(people);
  for (let day = 1; day <= 25; day++) {
    const date = `2027-01-${String(day).padStart(2, "0")}`;
    await tour.addLeg({ city: "Busan", countryCode: "KR", startDate: date, endDate: date });
  }
  await expect(planRow(await open(), show.title)).toBeInViewport();
});
