import { aCopy, anEvent } from "@lobbycall/domain/testing/records";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { AppState, ScrollView, Share } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import { TodayScreen } from "./TodayScreen";
import { renderScreens } from "../../testing/renderScreens";

jest.useFakeTimers();

const { Navigator, Screen } = createNativeStackNavigator();
const events = [
  anEvent({ startLocal: "2027-03-05T07:30", address: "112 Yanghwa-ro" }),
  anEvent({ type: "show", title: "Night Ferry live", startLocal: "2027-03-06T20:00" }),
];

async function openToday(params?, locale = "en", tour = events) {
  jest.clearAllMocks();
  jest.setSystemTime(Date.parse("2027-03-05T06:48+09:00"));
  const navigator = (
    <Navigator>
      <Screen name="Today" component={TodayScreen} initialParams={params} />
    </Navigator>
  );
  renderScreens(navigator, {
    copies: [aCopy({ events: tour })],
    now: () => Date.now(),
    preferences: { locale },
  });
  return screen.findByTestId("next-journey");
}

const chosenDay = () => screen.getByRole("button", { name: /open calendar/ });

function swipeSchedule(translationX) {
  const { gesture } = screen.UNSAFE_getAllByType(GestureDetector).at(-1).props;
  return act(async () => fireGestureHandler(gesture, [{ translationX: 0 }, { translationX }]));
}

it("counts down by itself", async () => {
  const card = await openToday();
  expect(card).toHaveTextContent(/in 42 min.*07:30.*KST/);
  await act(async () => jest.advanceTimersByTime(2 * 60_000));
  expect(card).toHaveTextContent(/in 40 min/);
});

it("speaks Korean", async () => {
  expect(await openToday(undefined, "ko")).toHaveTextContent(/다음 이동 · 픽업.*42분 후/);
  expect(screen.getByText("오늘 3월 5일 (금)")).toBeVisible();
});

it("turns the day on a swipe, and not on a slip of the thumb", async () => {
  await openToday();
  await swipeSchedule(-25);
  expect(chosenDay()).toHaveTextContent(/Today, Fri 5 Mar/);
  await swipeSchedule(-150);
  expect(screen.getByTestId("day-row")).toHaveTextContent(/20:00.*Night Ferry live.*Unconfirmed/);
});

it("goes on to draw the rows of a long day that lie below the screen", async () => {
  const calls = Array.from({ length: 8 }, (_, hour) => anEvent({ startLocal: `2027-03-06T1${hour}:00` }));
  const card = await openToday(undefined, "en", [...events, ...calls]);
  const ofHeight = (height) => ({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
  fireEvent(card, "layout", ofHeight(500));
  fireEvent(screen.UNSAFE_getByType(ScrollView), "layout", ofHeight(700));
  await swipeSchedule(-150);
  expect(screen.getAllByTestId("day-row")).toHaveLength(9);
  expect(screen.getByRole("button", { name: "Day sheet" })).toBeOnTheScreen();
});

it("is on today again after days in the background, though it was left on another day", async () => {
  await openToday({ date: "2027-03-06" });
  const become = (state) =>
    act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  await become("background");
  jest.setSystemTime(Date.parse("2027-03-07T09:00+09:00"));
  await become("active");
  expect(chosenDay()).toHaveTextContent(/Today, Sun 7 Mar/);
  expect(screen.getByText("Nothing scheduled today")).toBeVisible();
});

it("shows today when a link names no real date", async () => {
  await openToday({ date: "2027-02-30" });
  expect(chosenDay()).toHaveTextContent(/Today, Fri 5 Mar/);
});

it("hands the day to the system's share sheet", async () => {
  await openToday();
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.dismissedAction });
  await userEvent.press(screen.getByRole("button", { name: "Share this day" }));
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining("07:30 KST · Van to the airport\n112 Yanghwa-ro"),
  });
  expect(screen.queryByText(/Copied|Couldn’t/)).toBeNull();
});

it("names where a pickup goes, and puts that first once it has left", async () => {
  const ends = { locationName: "Lobby", destinationName: "Taipei Arena", destinationAddress: "2 Nanjing Rd" };
  const card = await openToday(undefined, "en", [{ ...events[0], ...ends, startLocal: "2027-03-05T06:49" }]);
  expect(card).toHaveTextContent(/Lobby.*112 Yanghwa-ro.*Maps.*→ Taipei Arena/);
  await userEvent.press(screen.getByTestId("other-end"));
  expect(card).toHaveTextContent(/→ Taipei Arena.*2 Nanjing Rd.*Maps/);
  await act(async () => jest.advanceTimersByTime(3 * 60_000));
  expect(card).toHaveTextContent(/→ Taipei Arena.*2 Nanjing Rd.*Maps.*From Lobby/);
});

it("shows both clocks on the Now line of a flight to another zone", async () => {
  const times = { startLocal: "2027-03-05T06:00", endLocal: "2027-03-05T07:40", endTimezone: "Asia/Taipei" };
  await openToday(undefined, "en", [anEvent({ type: "journey_flight", ...times })]);
  expect(screen.getByText("Now 06:48 KST · 05:48 CST")).toBeVisible();
});
