import { LEG_ID, TOUR_ID } from "@lobbycall/domain/testing/records";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { BackHandler, Keyboard, Linking, Modal, Platform, StatusBar } from "react-native";

import { App } from "./App";
import { crewMate, flight, pickup, ticket } from "./testing/travelDay";

let mockSession = null;
jest.mock("./src/device/secret", () => ({
  secret: { read: async () => mockSession, write: async (value) => void (mockSession = value) },
}));
jest.mock("./src/device/defaultServer", () => ({ defaultServerUrl: "https://tour.example.com" }));
jest.mock("./src/device/readPage", () => ({ readPage: async () => "<p>page</p>" }));
jest.mock("./src/device/sha256", () => ({ sha256: async () => "0".repeat(64) }));
jest.mock("./src/device/tracker", () => ({ tracker: { stop: async () => {} } }));
jest.mock("./src/services/backend", () => jest.requireActual("./testing/travelDay"));
jest.mock("react-native-safe-area-context", () => ({
  ...jest.requireActual("react-native-safe-area-context/jest/mock").default,
  initialWindowMetrics: {
    frame: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
  },
}));
jest.useFakeTimers({ now: Date.parse("2027-03-05T06:48+09:00") });

const TOUR = `tour/${TOUR_ID}`;
const complaints = jest.spyOn(console, "error");
const backListeners = new Set();
jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

const see = async (text) => expect(await screen.findAllByText(text)).not.toEqual([]);
const settle = () => act(() => jest.advanceTimersByTimeAsync(100));
const pressBack = () => act(async () => [...backListeners].reverse().some((listener) => listener()));

async function press(name) {
  fireEvent.press((await screen.findAllByRole("button", { name })).at(-1));
  await settle();
}

async function follow(path) {
  await act(async () => Linking.addEventListener.mock.lastCall[1]({ url: `lobbycall://${path}` }));
  await settle();
}

/** As on a slow phone, where the system takes its time to say which link opened the app. */
function launch(path) {
  Linking.getInitialURL.mockImplementation(
    () => new Promise((name) => setTimeout(name, 300, `lobbycall://${path}`)),
  );
  render(<App />);
}

beforeAll(async () => {
  launch("");
  fireEvent.changeText(await screen.findByTestId("sign-in-email"), "marcus@example.com");
  fireEvent.press(screen.getByTestId("sign-in-send"));
  fireEvent.changeText(await screen.findByTestId("sign-in-code"), "123456");
  await screen.findByTestId("next-journey");
  screen.unmount();
});

afterEach(() => expect(complaints).not.toHaveBeenCalled());

/** A browser shows such text, and a phone does not. */
function textOutsideText(node) {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : (node.children ?? []).flatMap(textOutsideText);
}

test("every tab and screen opens with the phone's own modules", async () => {
  launch("today");
  await see("in 42 min");
  for (const [path, text] of [
    ["tours", "Seoul"],
    ["documents", "ticket.pdf"],
    ["crew", "Mina"],
    ["settings", "marcus@example.com"],
    [TOUR, "Add show"],
    [`${TOUR}/edit-leg/${LEG_ID}`, "31"],
    [`${TOUR}/edit-event/${flight.id}`, "Save changes"],
    [`${TOUR}/event/${flight.id}`, "LAX"],
    [`${TOUR}/event/${pickup.id}/driver/start`, pickup.address],
    [`${TOUR}/changes`, "30 min earlier"],
    [`${TOUR}/document/${ticket.id}`, "Save offline"],
    [`${TOUR}/document/${ticket.id}/details`, /^PDF/],
    [`${TOUR}/document/${ticket.id}/reading`, "Keep with document"],
    [`${TOUR}/day-sheet`, "For the venue"],
    [`${TOUR}/upload`, "Voucher"],
    [`${TOUR}/invite`, "Promoter"],
    [`${TOUR}/edit-member/${crewMate.userId}`, "The crew can see it. Promoters can’t."],
    [`${TOUR}/find/${crewMate.userId}`, "Heading unavailable"],
    [`${TOUR}/edit-party`, "New party"],
    [`${TOUR}/replace/${crewMate.userId}`, "No replacement"],
    [`${TOUR}/select`, "To Los Angeles"],
    [`${TOUR}/spreadsheet`, "Add from a spreadsheet"],
    ["waiting", "Your edits"],
    ["calendar-link", "Make my link"],
    ["import/autumn", "“07:30 Van”"],
    ["premium", "Done"],
    ["storage", "0 kB"],
    ["credits", "Pretendard"],
    ["delete-account", "Spring 2027"],
  ]) {
    await follow(path);
    await see(text);
    expect([screen.toJSON()].flat().flatMap(textOutsideText)).toEqual([]);
    await pressBack();
  }
  await see("in 42 min");
});

test("the status bar is white over a ticket, and dark again over the light screen that follows", async () => {
  const barStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
  launch(`${TOUR}/document/${ticket.id}`);
  await see("Save offline");
  expect(barStyle()).toBe("light-content");
  await follow(`${TOUR}/document/${ticket.id}/details`);
  expect(barStyle()).toBe("dark-content");
});

test("a question is a window of its own on Android, and on iOS takes down the keyboard that would cover it", async () => {
  launch(`${TOUR}/edit-event/${pickup.id}`);
  fireEvent.changeText(await screen.findByLabelText("Notes"), "Gate 3");
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await press("Cancel");
  await see("Keep editing");
  expect([screen.UNSAFE_queryAllByType(Modal).length, dismiss.mock.calls.length]).toEqual(
    Platform.OS === "ios" ? [0, 1] : [1, 0],
  );
});

test("the back button goes back within the practice before it leaves it", async () => {
  launch("practice");
  fireEvent.press(await screen.findByTestId("changes-badge"));
  await see(/2 of 3/);
  await pressBack();
  await see(/1 of 3/);
  await pressBack();
  await see("Spring 2027");
});

test("the back button closes an imported event's editor, and not the whole review", async () => {
  launch("import/autumn");
  await press(/^Van to the airport/);
  await see("Edit event");
  await pressBack();
  await see("“07:30 Van”");
});
