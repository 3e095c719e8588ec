import type { Page } from "@playwright/test";

import { expect, type People } from "./test";
import { type EnteredTour, enterTour } from "../../dev/enterTour";

export const PLANNING_DAY = "2027-03-04T10:00+09:00";
export const LAPTOP = { width: 1280, height: 800 };

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
export const textbox = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });
/** A field that opens a sheet is named by its label, then its value. */
export const picker = (page: Page, label: string) =>
  page.getByRole("button", { name: new RegExp(`^${label}`) });
export const planRow = (page: Page, title: string) =>
  page.getByTestId("plan-row").filter({ has: page.getByText(title, { exact: true }), visible: true });

/** Two legs, with a hotel stay and a show in the first. */
export async function plannedTour(people: People) {
  const owner = await people.create("Marcus Bell");
  const tour = await enterTour(owner, { name: "Spring 2027" });
  const seoul = await tour.addLeg({
    city: "Seoul",
    countryCode: "KR",
    startDate: "2027-03-03",
    endDate: "2027-03-05",
  });
  const losAngeles = await tour.addLeg({
    city: "Los Angeles",
    countryCode: "US",
    timezone: "America/Los_Angeles",
    startDate: "2027-03-06",
    endDate: "2027-03-08",
  });
  const hotel = await tour.addEvent({
    legId: seoul.id,
    type: "hotel_checkin",
    title: "Hotel check-in",
    startLocal: "2027-03-03T15:00",
    locationName: "Hotel Namsan",
    address: "31 Sowol-ro, Seoul",
    lat: 37.5563,
    lng: 126.9775,
  });
  const show = await tour.addEvent({
    legId: seoul.id,
    type: "show",
    title: "Opening night",
    startLocal: "2027-03-04T20:00",
    endLocal: "2027-03-04T22:00",
    locationName: "Starlight Hall",
    address: "424 Olympic-ro, Seoul",
  });
  const path = `/tour/${tour.id}`;
  return {
    owner,
    tour,
    seoul,
    losAngeles,
    hotel,
    show,
    path,
    open: (rest = "", as = owner) => people.signIn(as, { now: PLANNING_DAY, path: path + rest }),
  };
}

export function expectSaved(tour: EnteredTour, fields: object): Promise<void> {
  return expect.poll(async () => (await tour.read()).events).toContainEqual(expect.objectContaining(fields));
}
