import { enterTour } from "../dev/enterTour";
import { button, expectSaved, picker, plannedTour, PLANNING_DAY, textbox } from "./support/planning";
import { expect, test } from "./support/test";

test("a manager plans a tour from nothing: two cities, a show, a flight and a hotel", async ({ people }) => {
  const owner = await people.create("Marcus");
  const page = await people.signIn(owner, { now: PLANNING_DAY, timezoneId: "Asia/Seoul" });
  await page.getByRole("tab", { name: "Tours" }).click();
  await button(page, "Create a tour").click();
  await textbox(page, "Tour name").fill("Spring 2027");
  await button(page, "Create tour").click();

  await button(page, "Add a city").click();
  await textbox(page, "City").fill("서우");
  await button(page, "서울 South Korea").click();
  await button(page, /^Thursday 4 March/).click();
  await button(page, "Friday 5 March").click();
  await button(page, "Save, add another").click();
  await expect(page.getByText("Saved: 서울, 4 – 5 Mar")).toBeVisible();
  await textbox(page, "City").fill("Portland, ME");
  await expect(picker(page, "Time zone")).toContainText("New York, EST");
  await textbox(page, "City").fill("Los Angeles");
  await expect(picker(page, "Time zone")).toContainText("Los Angeles, PST");
  await button(page, "Save").click();

  await button(page, "Add show").click();
  await textbox(page, "Start time").pressSequentially("7:30");
  await button(page, "Use 19:30").click();
  await button(page, "Save event").click();

  await button(page, /^Los Angeles 6 Mar/).click();
  await button(page, "Add journey").click();
  await textbox(page, "Flight number").fill("KE17");
  await button(page, "Incheon International Airport (ICN)").click();
  await textbox(page, "To").fill("LAX");
  await textbox(page, "Departure time").fill("1430");
  await textbox(page, "Arrival time").fill("8.30");
  await expect(page.getByText("Sat 6 Mar, 08:30 PST · lasts 11 h")).toBeVisible();
  await button(page, "Save event").click();

  await button(page, "Add hotel stay").click();
  await textbox(page, "Check-out time").fill("11");
  await button(page, "Save event").click();

  const { tours } = await owner.api.get("/tours");
  const read = () => owner.api.get(`/tours/${tours[0].id}`);
  await expect
    .poll(async () => (await read()).events.sort((a, b) => a.type.localeCompare(b.type)))
    .toMatchObject([
      { title: "Hotel check-in", date: "2027-03-06", startLocal: null, endLocal: "2027-03-07T11:00" },
      {
        title: "KE17 to LAX",
        startLocal: "2027-03-06T14:30",
        timezone: "Asia/Seoul",
        endTimezone: "America/Los_Angeles",
        address: "Incheon International Airport, South Korea",
        lat: null,
      },
      { title: "Show", startLocal: "2027-03-04T19:30", timezone: "Asia/Seoul" },
    ]);
});

test("a crew pickup from a place used before takes four taps from launch, plus the time", async ({
  people,
}) => {
  const { owner, tour } = await plannedTour(people);
  const page = await people.signIn(owner, { now: PLANNING_DAY, path: "/" });
  await button(page, "Add event").click();
  await textbox(page, "Start time").click();
  await page.keyboard.type("1545");
  await button(page, "Hotel Namsan").first().click();
  await button(page, "Save event").click();

  await expect(page.getByTestId("next-journey")).toContainText("15:45");
  await expectSaved(tour, {
    title: "Pickup",
    startLocal: "2027-03-04T15:45",
    address: "31 Sowol-ro, Seoul",
    lat: 37.5563,
    unconfirmedFields: [],
  });
});

test("a bad name, zone or country gets its message, and the form keeps what was typed", async ({
  people,
}) => {
  const page = await people.signIn(await people.create("Marcus"), { path: "/tour" });
  await button(page, "Create tour").click();
  await expect(textbox(page, "Tour name")).toHaveAccessibleDescription("Fill this in.");
  await textbox(page, "Tour name").fill("x".repeat(81));
  await button(page, "Create tour").click();
  await expect(textbox(page, "Tour name")).toHaveAccessibleDescription("Use at most 80 characters.");
  await expect(textbox(page, "Tour name")).toHaveValue("x".repeat(81));

  await picker(page, "Default time zone").click();
  const search = textbox(page, "Search by city or country");
  await search.fill("Mars/Olympus");
  await expect(search).toHaveAccessibleDescription(/No time zone matches/);
  await search.fill("부산");
  await page.getByRole("radio", { name: /^Seoul, KST/ }).click();
  await textbox(page, "Tour name").fill("x".repeat(80));
  await button(page, "Create tour").click();

  await button(page, "Add a city").click();
  await textbox(page, "City").fill("Worthy Farm");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText(/Choose a country/);
  await picker(page, "Country").click();
  await textbox(page, "Search by name or code").fill("England");
  await page.keyboard.press("Enter");
  await expect(picker(page, "Time zone")).toContainText("London");
  await button(page, "Save").click();
  await expect(button(page, /^Worthy Farm/)).toBeVisible();
});

test("adding an event to a tour without legs leads to adding one, and then goes on", async ({ people }) => {
  const owner = await people.create("Marcus");
  const tour = await enterTour(owner);
  const page = await people.signIn(owner, { path: `/tour/${tour.id}/edit-event?date=2027-05-20` });
  await button(page, "Add a city").click();
  await textbox(page, "City").fill("Köln");
  await button(page, "Köln Germany").click();
  await button(page, "Save").click();
  await button(page, "Save event").click();
  await expectSaved(tour, { date: "2027-05-20", timezone: "Europe/Berlin" });
});

test("a day copied to another city keeps its times and leaves its places behind", async ({ people }) => {
  const { owner, tour, losAngeles } = await plannedTour(people);
  const page = await people.signIn(owner, { now: PLANNING_DAY, path: "/" });
  await button(page, "Copy to another day").click();
  await page.getByRole("dialog").getByRole("button", { name: "Sunday 7 March" }).click();
  await button(page, "Copy 1 event").click();
  await expectSaved(tour, {
    legId: losAngeles.id,
    title: "Opening night",
    startLocal: "2027-03-07T20:00",
    timezone: "America/Los_Angeles",
    address: null,
  });
});

test("a tour is renamed, and deleting a leg with events or the tour asks first", async ({ people }) => {
  const { owner, tour, open } = await plannedTour(people);
  const page = await open();
  await textbox(page, "Tour name").fill("Spring and summer");
  await button(page, "Save").click();
  await expect.poll(async () => (await tour.read()).tour.name).toBe("Spring and summer");

  const question = page.getByRole("dialog");
  await button(page, "Edit leg").click();
  await button(page, "Delete leg").click();
  await expect(question).toContainText("Seoul and its 2 events will be deleted");
  await question.getByRole("button", { name: "Delete leg" }).click();
  await expect.poll(async () => (await tour.read()).events).toEqual([]);

  await button(page, "More actions").click();
  await button(page, "Delete tour").click();
  await expect(question).toContainText("will be deleted for everyone");
  await button(page, "Delete tour").click();
  await expect(button(page, "Create a tour")).toBeVisible();
  expect((await owner.api.get("/tours")).tours).toEqual([]);
});

test("an archived tour is read-only, and unarchiving it at the limit opens the paywall", async ({
  people,
}) => {
  const { owner, open } = await plannedTour(people);
  const page = await open();
  await button(page, "More actions").click();
  await button(page, /^Archive tour/).click();
  await expect(button(page, "Unarchive tour")).toBeVisible();
  await expect(button(page, /^Add /).or(page.getByRole("textbox"))).toHaveCount(0);

  for (const name of ["One", "Two", "Three"]) await enterTour(owner, { name });
  await button(page, "Unarchive tour").click();
  await expect(page).toHaveURL(/premium|paywall/i);
});

test("a member reads the plan, and a link to an editor tells them that they cannot edit", async ({
  people,
}) => {
  const { tour, show, path, open } = await plannedTour(people);
  const joon = await people.create("Joon");
  await tour.addMember(joon, "member");
  const page = await open("", joon);
  await expect(button(page, /^Opening night/)).toBeVisible();
  await expect(button(page, /^(Add|Edit|More|Invite) /).or(page.getByRole("textbox"))).toHaveCount(0);
  await page.goto(`${path}/edit-event/${show.id}`);
  await expect(page.getByText("Your role on this tour doesn’t allow that.")).toBeVisible();
});
