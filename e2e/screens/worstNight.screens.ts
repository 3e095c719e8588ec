import { enterPacificTour } from "../support/pacificTour";
import { expect, test } from "../support/screens";

test("a bus call, a missed van, a long delay and a cancellation", async ({ people, shot, t, language }) => {
  const mina = await people.create("Mina");
  const { say, inSeoul, inLosAngeles, ...tour } = await enterPacificTour(mina, language);
  const maru = { locationName: say("Hotel Maru", "마루 호텔"), address: tour.pickup.address };
  await inSeoul("hotel_checkin", maru.locationName, "2027-03-02T15:00", maru);
  await inLosAngeles("hotel_checkin", "The Larkin", "2027-03-05T15:00", { address: "939 S Figueroa St" });
  await inSeoul("call_time", say("Bus call", "버스 탑승"), "2027-03-05T01:15", maru);
  await inSeoul("call_time", say("Lobby call", "로비 집합"), "2027-03-05T07:10", maru);
  await tour.editEvent(tour.pickup.id, {
    title: say("Van to the studio", "방송국행 차량"),
    destinationName: say("Hangang Radio", "한강 라디오"),
    destinationAddress: say("13 Yeouigongwon-ro, Seoul", "서울 영등포구 여의공원로 13"),
  });
  await tour.editEvent(tour.flight.id, { flightNumber: "KE017/DL9041" });
  const page = await people.signIn(mina, { now: "2027-03-05T01:00+09:00", path: "/" });
  const card = page.getByTestId("next-journey");
  const choose = (name: string | RegExp) => page.getByRole("radio", { name }).click();
  const press = (name: string) => page.getByRole("button", { name }).click();

  async function scene(name: string, time: string, cardText: string | RegExp) {
    await page.clock.setSystemTime(`2027-03-05T${time}+09:00`);
    await page.goto("/");
    await expect(card).toContainText(cardText);
    await shot(page, `night-${name}`);
  }
  async function openReport() {
    await page.goto(`/tour/${tour.id}/event/${tour.flight.id}`);
    await press(t("event.flight.report"));
  }

  await expect(page.getByTestId("day-hotel")).toContainText(maru.locationName);
  await scene("bus-call", "01:00", t("today.card.callTitle"));
  await scene("missed-van", "07:40", t("today.card.from", { place: tour.pickup.locationName }));
  await card.getByTestId("other-end").click();
  await expect(card.getByTestId("open-maps")).toHaveCount(2);
  await scene("following", "08:05", t("today.card.underWay"));

  await openReport();
  await page.getByRole("textbox", { name: t("event.flight.estimate") }).fill("13:00");
  await expect(page.getByRole("radio", { name: /6 Mar|3월 6일/ })).toBeChecked();
  await choose(/5 Mar|3월 5일/);
  await press(t("event.flight.send"));
  await expect(page.getByText(t("errors.estimate_before_start"))).toBeVisible();
  await shot(page, "night-report");
  await choose(/6 Mar|3월 6일/);
  await press(t("event.flight.send"));
  await expect(page.getByRole("dialog")).toBeHidden();
  await scene("delayed", "14:00", /(6 Mar|3월 6일 \(토\)) 13:00.*(Before you land|착륙 전)/);

  await openReport();
  await choose(t("event.flight.states.cancelled"));
  await press(t("event.flight.send"));
  await expect(page.getByRole("dialog")).toBeHidden();
  await scene("cancelled", "15:15", t("today.card.cutOff"));
  await scene("cancelled-early", "06:48", t("today.card.cancelled", { name: "KE017/DL9041" }));
  const [actions, tabs] = [card.getByTestId("open-maps"), page.getByTestId("tab-today")];
  const [above, below] = [await actions.boundingBox(), await tabs.boundingBox()];
  expect(above!.y + above!.height).toBeLessThan(below!.y);
});
