import { aCopy, aLeg, anEvent, TOUR_ID, uuid } from "@lobbycall/domain/testing/records";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { EventEditorScreen } from "./EventEditorScreen";
import { LegEditorScreen } from "./LegEditorScreen";
import { TourEditorScreen } from "./TourEditorScreen";
import { renderScreens } from "../../testing/renderScreens";

jest.useFakeTimers();

const show = anEvent({
  type: "show",
  title: "Opening night",
  startLocal: "2027-03-04T20:00",
  endLocal: "2027-03-04T22:00",
});

const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));
/** As on a phone, where tapping a button leaves the focus in the input. */
const type = (label, text) => userEvent.type(screen.getByLabelText(label), text, { skipBlur: true });

const Stack = createNativeStackNavigator();
const editors = (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="TourEditor" component={TourEditorScreen} />
    <Stack.Screen name="LegEditor" component={LegEditorScreen} />
    <Stack.Screen name="EventEditor" component={EventEditorScreen} />
  </Stack.Navigator>
);

function openTour(legs = [aLeg()]) {
  const store = renderScreens(editors, {
    route: { name: "TourEditor", params: { tourId: TOUR_ID } },
    copies: [aCopy({ legs, events: [show] })],
    now: () => Date.parse("2027-03-01T00:00Z"),
  });
  return () => store.getState().copies[TOUR_ID];
}

test("a flight is saved with the airport whose code is still being typed", async () => {
  const copy = openTour();
  await press("Add journey");
  await type("Departure time", "1430");
  await type("To", "lax");
  await press("Save event");
  expect(copy().events.find(({ id }) => id !== show.id)).toMatchObject({
    title: "Flight to LAX",
    startLocal: "2027-03-01T14:30",
    endTimezone: "America/Los_Angeles",
  });
});

test("a date picked while a time is being typed stands", async () => {
  const copy = openTour();
  await press(/^Opening night/);
  await act(async () => fireEvent.changeText(screen.getByLabelText("Start time"), "19"));
  await press(/^Date/);
  await press("Friday 5 March");
  await type("Start time", "30");
  await press("Save changes");
  expect(copy().events).toMatchObject([{ startLocal: "2027-03-05T19:30", endLocal: "2027-03-05T22:00" }]);
});

test("a new leg follows on from the last, with its city's country and zone", async () => {
  const copy = openTour();
  await press("Add a city");
  await type("City", "도쿄");
  await press("Save");
  expect(copy().legs.find(({ city }) => city === "도쿄")).toMatchObject({
    countryCode: "JP",
    timezone: "Asia/Tokyo",
    startDate: "2027-03-06",
  });
});

test("on the day of a move, a new hotel stay belongs to the city that the party reaches", async () => {
  const tokyo = aLeg({ id: uuid(20), timezone: "Asia/Tokyo" });
  const copy = openTour([aLeg({ endDate: "2027-03-01" }), tokyo]);
  await press("Add pickup");
  await userEvent.press(screen.getByRole("radio", { name: "Hotel" }));
  await press("Save event");
  expect(copy().events).toContainEqual(expect.objectContaining({ legId: tokyo.id, timezone: "Asia/Tokyo" }));
});

test("the back button asks before typed text is lost", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  openTour();
  await press("Add pickup");
  await type("Notes", "Gate 3");
  await act(async () => listen.mock.lastCall[1]());
  await press("Keep editing");
  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Gate 3");
});
