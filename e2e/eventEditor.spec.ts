import { catchLinks } from "./support/guards";
import { button, expectSaved, picker, plannedTour, textbox } from "./support/planning";
import { expect, test } from "./support/test";

test("acceptance 4: an event saved without an address shows the address as Unconfirmed", async ({
  people,
}) => {
  const page = await (await plannedTour(people)).open();
  await button(page, "Add call time").click();
  await textbox(page, "Title").fill("Soundcheck");
  await textbox(page, "Start time").fill("16h30");
  await button(page, "Save event").click();

  await button(page, "See the days").click();
  await button(page, /^Previous day/).click();
  await page.getByTestId("day-row").filter({ hasText: "Soundcheck" }).click();
  await expect(page.getByRole("heading", { name: "Soundcheck" })).toBeVisible();
  const tag = page.getByText("Unconfirmed", { exact: true }).filter({ visible: true });
  await expect(tag.locator("../..")).toContainText(/address/i);
  await expect(page.getByTestId("copy-address").filter({ visible: true })).toHaveCount(0);
});

test("the editor says what a new time means, and takes the nearest date across midnight", async ({
  people,
}) => {
  const { tour, show, open } = await plannedTour(people);
  const page = await open(`/edit-event/${show.id}`);
  const start = textbox(page, "Start time");
  await start.fill("오후 7시 30분");
  await expect(page.getByText("Thu 4 Mar, 19:30 KST · 30 min earlier")).toBeVisible();
  await expect(page.getByText("The crew will see 1 change")).toBeVisible();

  await start.fill("25:00");
  await button(page, "Save changes").click();
  await expect(start).toHaveAccessibleDescription(/Hours only go up to 23/);
  await expect(start).toHaveValue("25:00");

  await start.clear();
  await start.pressSequentially("0030");
  await expect(picker(page, "Date")).toContainText("Fri 5 Mar");
  await expect(page.getByRole("switch", { name: /Listed under Thu 4 Mar/ })).toBeChecked();
  await expect(textbox(page, "End time")).toHaveValue("02:30");
  await expect(page.getByText("The crew will see 2 changes")).toBeVisible();
  await button(page, "Save changes").click();
  await expectSaved(tour, {
    date: "2027-03-04",
    startLocal: "2027-03-05T00:30",
    endLocal: "2027-03-05T02:30",
  });
});

test("on the night the clocks go forward a late show saves, and a skipped time is refused with an offer", async ({
  people,
}) => {
  const { tour, path, open } = await plannedTour(people);
  await tour.addLeg({
    city: "New York",
    countryCode: "US",
    timezone: "America/New_York",
    startDate: "2027-03-13",
    endDate: "2027-11-07",
  });
  const page = await open("/edit-event?date=2027-03-13&type=show");
  await textbox(page, "Start time").fill("22:00");
  await textbox(page, "End time").fill("04:00");
  await expect(textbox(page, "End time")).toHaveAccessibleDescription("The end is before the start.");
  await button(page, "Use Sun 14 Mar").click();
  await expect(page.getByText("Sun 14 Mar, 04:00 EDT · lasts 5 h")).toBeVisible();
  await button(page, "Save event").click();
  await expectSaved(tour, { startLocal: "2027-03-13T22:00", endLocal: "2027-03-14T04:00" });

  await page.goto(`${path}/edit-event?date=2027-03-14`);
  await textbox(page, "Start time").fill("02:30");
  await button(page, "Save event").click();
  await expect(textbox(page, "Start time")).toHaveAccessibleDescription(/02:30 doesn’t exist on Sun 14 Mar/);
  await button(page, "Use 03:30 EDT").click();
  await button(page, "Save event").click();
  await expectSaved(tour, { startLocal: "2027-03-14T03:30" });

  await page.goto(`${path}/edit-event?date=2027-11-07`);
  await textbox(page, "Start time").fill("01:30");
  await expect(page.getByText(/comes twice. It means the first, 01:30 EDT/)).toBeVisible();
});

test("a Pacific flight may land at an earlier local time but not an earlier instant, and warns outside its leg", async ({
  people,
}) => {
  const { tour, open } = await plannedTour(people);
  const page = await open("/edit-event?date=2027-04-10&type=journey_flight");
  await textbox(page, "From").fill("인천");
  await button(page, /^Incheon International/)
    .first()
    .click();
  await textbox(page, "To").fill("los");
  await button(page, /^Los Angeles International/).click();
  await textbox(page, "Departure time").fill("17:00");
  await textbox(page, "Arrival time").fill("00:30");
  await button(page, "Save event").click();
  await expect(textbox(page, "Arrival time")).toHaveAccessibleDescription(/arrival is before the departure/);
  await textbox(page, "Arrival time").fill("11:30");
  await expect(page.getByText("Sat 10 Apr, 11:30 PDT · lasts 10 h 30 min")).toBeVisible();
  await expect(page.getByText(/Sat 10 Apr is outside the Los Angeles leg/)).toBeVisible();
  await button(page, "Save event").click();
  await expectSaved(tour, {
    startLocal: "2027-04-10T17:00",
    timezone: "Asia/Seoul",
    endLocal: "2027-04-10T11:30",
  });
});

test("an unknown airport code is named and kept as text, and a known one fills its place on saving", async ({
  people,
}) => {
  const { tour, open } = await plannedTour(people);
  const page = await open("/edit-event?date=2027-03-05&type=journey_flight");
  await textbox(page, "From").fill("QQQ");
  await expect(page.getByText(/No airport has the code QQQ/)).toBeVisible();
  await textbox(page, "To").fill("nrt");
  await button(page, "Save event").click();
  await expectSaved(tour, {
    locationName: "QQQ",
    destinationName: "Narita International Airport (NRT)",
    endTimezone: "Asia/Tokyo",
  });
});

test("a pasted link pins the marker, and text without a position leaves the pin as it was", async ({
  people,
}) => {
  const { tour, show, open } = await plannedTour(people);
  const page = await open(`/edit-event/${show.id}`);
  const links = await catchLinks(page);
  const pin = textbox(page, "Map pin");
  await pin.fill(
    "https://www.google.co.kr/maps/place/Example+Hall/@37.5301,127.1002,14z/data=!4m6!3m5!1s0x0:0x0!8m2!3d37.5209!4d127.1215",
  );
  await expect(page.getByText("Maps and taxi apps will go to 37.5209, 127.1215.")).toBeVisible();
  await pin.fill("https://maps.app.goo.gl/Example123");
  await expect(pin).toHaveAccessibleDescription(/paste the full link, or paste the coordinates/);
  await pin.fill("91, 127");
  await expect(pin).toHaveAccessibleDescription(/goes up to 90/);
  await button(page, "Keep 37.5209, 127.1215").click();

  await button(page, "Check in maps").click();
  await page.getByRole("dialog").getByText("Google Maps").click();
  await expect.poll(() => links).toEqual([expect.stringContaining("37.5209%2C127.1215")]);

  await pin.fill("https://www.google.com/maps/@51.4779,0,17z");
  await button(page, "Use the middle of the map").click();
  await button(page, "Save changes").click();
  await expect(pin).toHaveAccessibleDescription(/about 8,\d\d0 km from Seoul/);
  await button(page, "Yes, keep this pin").click();
  await button(page, "Save changes").click();
  await expectSaved(tour, { id: show.id, lat: 51.4779, lng: 0 });
});

test("a new address clears the old pin, and says so", async ({ people }) => {
  const { tour, hotel, open } = await plannedTour(people);
  const page = await open(`/edit-event/${hotel.id}`);
  await textbox(page, "Address").fill("12 O'Hare St #4\nDock A+B & 별관");
  await expect(page.getByText("The pin was removed, because the address changed.")).toBeVisible();
  await page.getByRole("checkbox", { name: "Unconfirmed: Address" }).check();
  await button(page, "Save changes").click();
  await expectSaved(tour, {
    address: "12 O'Hare St #4\nDock A+B & 별관",
    lat: null,
    unconfirmedFields: ["address"],
  });
});

test("a change that arrives while the form is open is neither lost nor overwritten", async ({ people }) => {
  const { tour, show, open } = await plannedTour(people);
  const theo = await people.create("Theo");
  await tour.addMember(theo, "editor");
  const page = await open(`/edit-event/${show.id}`);
  await textbox(page, "Notes").fill("Bring passports");
  await picker(page, "Travellers").click();
  await page.getByRole("checkbox", { name: "Theo" }).check();
  await button(page, "Done").click();
  await tour.editEvent(show.id, { startLocal: "2027-03-04T20:30" }, theo);
  await expect(page.getByText(/Someone has just changed this event \(Start\)/)).toBeVisible();
  await button(page, "Save changes").click();
  await expectSaved(tour, {
    startLocal: "2027-03-04T20:30",
    notes: "Bring passports",
    connectedUserIds: [theo.id],
  });
});

test("a promoter edits the details of their event, but not its title, type or people", async ({ people }) => {
  const { tour, show, open } = await plannedTour(people);
  const dana = await people.create("Dana");
  await tour.addMember(dana, "promoter");
  await tour.editEvent(show.id, { connectedUserIds: [dana.id] });
  const page = await open(`/edit-event/${show.id}`, dana);
  await textbox(page, "Start time").fill("2015");
  const forbidden = button(page, /^(Delete|Copy to|Travellers|Connected|Leg)/)
    .or(page.getByRole("radio"))
    .or(textbox(page, "Title"));
  await expect(forbidden).toHaveCount(0);
  await button(page, "Save changes").click();
  await expectSaved(tour, { startLocal: "2027-03-04T20:15", updatedBy: dana.id });
});

test("leaving with unsaved text asks first, also by the browser's Back", async ({ people }) => {
  const page = await (await plannedTour(people)).open();
  await button(page, "Add pickup").click();
  await button(page, "Cancel").click();
  await button(page, "Add pickup").click();
  await textbox(page, "Notes").fill("Driver holds a sign");
  await page.goBack();
  await button(page, "Keep editing").click();
  await expect(textbox(page, "Notes")).toHaveValue("Driver holds a sign");
  await button(page, "Cancel").click();
  await button(page, "Discard").click();
  await expect(page.getByRole("heading", { name: "Edit tour" })).toBeVisible();
});

test("an event is copied to another day, and deleted after a question", async ({ people }) => {
  const { tour, show, open } = await plannedTour(people);
  const page = await open();
  await button(page, /^Opening night/).click();
  await button(page, "Copy to another day").click();
  await button(page, "Friday 5 March").click();
  await button(page, "Copy 1 event").click();
  await expectSaved(tour, {
    startLocal: "2027-03-05T20:00",
    endLocal: "2027-03-05T22:00",
    locationName: "Starlight Hall",
  });
  await button(page, "Delete event").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete event" }).click();
  await expect(button(page, /^Opening night/)).toHaveCount(1);
  await expect.poll(async () => (await tour.read()).events.map(({ id }) => id)).not.toContain(show.id);
});

test("Cancel asks about a text that was pasted an instant before", async ({ people }) => {
  const { show, open } = await plannedTour(people);
  const page = await open(`/edit-event/${show.id}`);
  await textbox(page, "Notes").focus();
  await button(page, "Cancel").evaluate(async (cancel: HTMLElement) => {
    await document.execCommand("insertText", false, "Load in at dock 4");
    cancel.click();
  });
  await expect(page.getByRole("dialog").getByRole("button", { name: /^Discard/ })).toBeVisible();
});
