import { aCopy, anEntry, anEvent, TOUR_ID, uuid } from "@lobbycall/domain/testing/records";
import { screen, userEvent } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { canOpenURL, openURL } from "expo-linking";
import { Platform } from "react-native";

import { renderScreens } from "../../testing/renderScreens";
import { ScreenStack, tourScreens } from "../navigation/Stack";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-linking", () => ({ canOpenURL: jest.fn(), openURL: jest.fn(async () => true) }));
jest.mock("expo-constants", () => ({
  expoConfig: { ios: { bundleIdentifier: "app.ios" }, android: { package: "app.android" } },
}));
jest.useFakeTimers();

const pickup = anEvent({
  startLocal: "2027-03-05T07:30",
  locationName: "Hotel Maru",
  address: "112 Yanghwa-ro\nSeoul",
  contactName: "Mr Park",
  contactPhone: "+82 010-2345-6789",
});
const moved = { field: "startLocal", oldValue: "2027-03-05T08:00", newValue: pickup.startLocal };
const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));

async function openPickup(installed) {
  jest.clearAllMocks();
  // The system may answer no, or reject.
  canOpenURL.mockImplementation(
    async (url) => installed.includes(url) || (url === "uber://" && Promise.reject(new Error())),
  );
  const changes = [anEntry(pickup, { ...moved, changedBy: uuid(9), changedAt: "2027-03-04T14:10:00.000Z" })];
  const copies = [aCopy({ events: [pickup], changes })];
  const route = { name: "Event", params: { tourId: TOUR_ID, eventId: pickup.id } };
  renderScreens(<ScreenStack>{tourScreens}</ScreenStack>, {
    copies,
    route,
    now: () => Date.parse("2027-03-04T21:48Z"),
  });
  expect(await screen.findByText("was 08:00")).toBeVisible();
}

it("offers the installed maps apps, no taxi without one, and remembers the choice", async () => {
  await openPickup(["nmap://"]);
  await press("Open in maps");
  expect(screen.queryByText("KakaoMap")).toBeNull();
  expect(screen.queryByText("Open taxi app")).toBeNull();
  expect(screen.queryAllByText("Apple Maps")).toHaveLength(Platform.OS === "ios" ? 1 : 0);
  await press(/Naver Map/);
  await press("Open in maps");
  const link = `nmap://search?query=112%20Yanghwa-ro%2C%20Seoul&appname=app.${Platform.OS}`;
  expect(openURL.mock.calls).toEqual([[link], [link]]);
});

it("copies the address before a taxi app opens, and offers the others when it does not", async () => {
  await openPickup(["kakaot://", "bolt://"]);
  openURL.mockRejectedValueOnce(new Error("No activity found"));
  await press("Open taxi app");
  await press(/Kakao T/);
  expect(setStringAsync).toHaveBeenCalledWith("112 Yanghwa-ro, Seoul");
  expect(setStringAsync.mock.invocationCallOrder[0]).toBeLessThan(openURL.mock.invocationCallOrder[0]);
  expect(await screen.findByText(/Kakao T didn’t open/)).toBeVisible();
  await press(/Bolt/);
  expect(openURL).toHaveBeenLastCalledWith("bolt://");
});

it("rings and messages the contact, and gives the number on a device that cannot", async () => {
  await openPickup([]);
  await press("Message Mr Park");
  openURL.mockRejectedValueOnce(new Error("No activity found"));
  await press("Call Mr Park");
  expect(openURL.mock.calls).toEqual([["sms:+821023456789"], ["tel:+821023456789"]]);
  expect(await screen.findByText(/no app for that. The number is \+82 010-2345-6789/)).toBeVisible();
});
