import { aCopy, anEvent, TOUR_ID } from "@lobbycall/domain/testing/records";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen, userEvent } from "@testing-library/react-native";

import { SelectionScreen } from "./SelectionScreen";
import { TourEditorScreen } from "./TourEditorScreen";
import { renderScreens } from "../../testing/renderScreens";

jest.useFakeTimers();

const press = async (name, role: "button" | "radio" = "button") =>
  userEvent.press((await screen.findAllByRole(role, { name })).at(-1));

const Stack = createNativeStackNavigator();

test("from the tour's plan, events move to another day, and a deletion is undone from its toast", async () => {
  const events = ["2027-03-03T20:00", "2027-03-04T08:00"].map((startLocal) => anEvent({ startLocal }));
  const store = renderScreens(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="TourEditor" component={TourEditorScreen} />
      <Stack.Screen name="Selection" component={SelectionScreen} />
    </Stack.Navigator>,
    {
      route: { name: "TourEditor", params: { tourId: TOUR_ID } },
      copies: [aCopy({ events })],
      now: () => Date.parse("2027-03-01T00:00Z"),
    },
  );
  const starts = () =>
    store
      .getState()
      .copies[TOUR_ID].events.map(({ startLocal }) => startLocal)
      .sort();
  const moved = ["2027-03-04T20:00", "2027-03-05T08:00"];

  for (const name of ["Select events", "Select all", "Move"]) await press(name);
  await press("Another day", "radio");
  await press(/^Thursday 4 March/);
  await press("Move 2 events");
  expect(starts()).toEqual(moved);

  for (const name of ["Select events", "Select all", "Delete", "Delete"]) await press(name);
  expect(starts()).toEqual([]);
  await press("Undo");
  expect(starts()).toEqual(moved);
});
