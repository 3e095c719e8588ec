import { serverNow } from "../support/clock";
import { enterPacificTour } from "../support/pacificTour";
import { expect, test } from "../support/screens";

test("events, addresses and changes", async ({ people, shot, t, language }) => {
  const [jiwoo, marcus, dana] = await Promise.all(
    ["Jiwoo Han", "Marcus Bell", "Dana Okafor"].map((name) => people.create(name)),
  );
  const tour = await enterPacificTour(jiwoo, language);
  const { say, pickup, flight } = tour;
  await tour.addMember(marcus, "editor");
  await tour.addMember(dana, "promoter");
  const hotel = await tour.inLosAngeles(
    "hotel_checkin",
    say("Hotel check-in", "호텔 체크인"),
    "2027-03-05T15:00",
    {
      endLocal: "2027-03-07T11:00",
      locationName: "The Larkin Hotel",
      address: "3420 Wilshire Blvd, Los Angeles, CA 90010",
      notes: say(
        "8 rooms under Night Ferry. Desk: +1 213 555 0142",
        "나이트 페리 이름으로 객실 8개. 프런트 +1 213 555 0142",
      ),
    },
  );
  const signing = await tour.inLosAngeles(
    "show",
    say("Record shop signing", "레코드숍 사인회"),
    "2027-03-05T17:00",
  );
  const page = await people.signIn(jiwoo, { now: "2027-03-05T06:48+09:00" });
  const button = (key) => page.getByRole("button", { name: t(key) });
  const visit = async (path, text) => {
    await page.goto(`/tour/${tour.id}/${path}`);
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  };

  await tour.editEvent(
    hotel.id,
    { startLocal: "2027-03-05T11:00", unconfirmedFields: ["endLocal"], connectedUserIds: [dana.id] },
    marcus,
  );
  await tour.removeEvent(signing.id, marcus);
  await tour.editEvent(
    pickup.id,
    { startLocal: "2027-03-05T07:00", locationName: say("Car park B1", "지하 1층 주차장") },
    marcus,
  );

  await visit(`event/${hotel.id}`, "15:00");
  await shot(page, "event-hotel");
  await button("handoff.maps.long").click();
  await shot(page, "event-chooser");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("handoff.driver") })
    .click();
  await shot(page, "event-driver", { typed: ["Please take me to"] });

  await visit(`event/${flight.id}`, t("event.flight.title"));
  await shot(page, "event-flight");
  await button("event.flight.report").click();
  await page.getByRole("textbox").fill("1610");
  await shot(page, "event-flight-report");
  await button("event.flight.send").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await shot(page, "event-flight-delayed");

  await visit(`event/${signing.id}`, t("event.wasRemoved"));
  await shot(page, "event-removed");
  await visit(`event/${tour.id}`, t("common.missing.gone"));
  await shot(page, "event-missing");
  await visit("changes", "07:00");
  await shot(page, "changes");
});

test("location and practice", async ({ people, shot, t, language }) => {
  const [jiwoo, marcus] = await Promise.all(["Jiwoo Han", "Marcus Bell"].map((name) => people.create(name)));
  const tour = await enterPacificTour(jiwoo, language);
  await tour.addMember(marcus, "editor");
  await marcus.api.put(`${tour.path}/location`, {
    lat: 37.5564,
    lng: 126.939,
    accuracyM: 12,
    expiresAt: null,
  });
  const page = await people.signIn(jiwoo, {
    now: serverNow(),
    path: "/crew",
    permissions: [],
    geolocation: { latitude: 37.5551, longitude: 126.9368 },
  });
  const button = (key, values = undefined) => page.getByRole("button", { name: t(key, values) });

  await page.getByRole("switch").click();
  await expect(page.getByText(t("location.deniedInBrowser"))).toBeVisible();
  await shot(page, "location-denied");
  await page.context().grantPermissions(["geolocation"]);
  await page.getByRole("switch").click();
  await expect(page.frameLocator("iframe").getByTitle("Jiwoo Han")).toBeVisible();
  await shot(page, "location-sharing");
  await button("location.findPerson", { name: "Marcus Bell" }).click();
  await shot(page, "compass-no-heading");
  await page.evaluate(() =>
    dispatchEvent(new DeviceOrientationEvent("deviceorientationabsolute", { alpha: 348 })),
  );
  await shot(page, "compass");

  await page.goto("/practice?from=onboarding");
  await expect(button("practice.offer.start")).toBeVisible();
  await shot(page, "practice-offer");
  await button("practice.offer.start").click();
  await shot(page, "practice-1");
  await button("practice.steps.pickup.next").click();
  await shot(page, "practice-2");
  await button("practice.steps.change.next").click();
  await expect(page.frameLocator("iframe").locator("img, canvas").first()).toBeVisible();
  await shot(page, "practice-3");
});
