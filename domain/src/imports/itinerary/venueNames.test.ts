import { expect, test } from "vitest";

import { eventsIn } from "../testing/typed";

test.each([
  ["Bristol @ Sam + Ella's", "Sam + Ella's"],
  ["Bristol @ Salt + Smoke", "Salt + Smoke locationName:several_names"],
  ["Bristol @ Tin Roof + Glass Orchard", "Tin Roof"],
  ["Bristol @ Tin Roof w. Glass Orchard", "Tin Roof"],
  ["Bristol – Tin Roof (Blue Room)", "Tin Roof"],
  ["Bristol – Expoland, Hall 10", "Expoland"],
  ["Bristol – Shoes.com Arena", "Shoes.com Arena"],
  ["Bristol @ T.R.C.", "T.R.C"],
  ["GBR - Bristol @ AK 12", "AK 12"],
  ["Bristol – l'atelier", "l'atelier locationName:from_a_name"],
  ["Bristol – 77:1", "77:1 locationName:from_a_name"],
  ["Bristol – Openers", "Openers locationName:from_a_name"],
  ["Bristol Festival, UK", "Bristol Festival"],
  ["Bristol – TBA – ask us", "-"],
  ["with Glass Orchard Corn Hall, Bristol", "- locationName:several_names"],
])("in a list of dates, the venue of %s is %s", (line, venue) => {
  expect(
    eventsIn(`Tour 2027\n1 March Leeds – Blue Door\n2 March York – Old Mill\n3 March ${line}`).slice(2),
  ).toEqual([`03-03 show Bristol / ${venue}`]);
});
