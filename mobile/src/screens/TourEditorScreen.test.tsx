import { aCopy, anEvent, TOUR_ID } from "@lobbycall/domain/testing/records";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { TourEditorScreen } from "./TourEditorScreen";
import { renderScreens } from "../../testing/renderScreens";

jest.useFakeTimers();

const Stack = createNativeStackNavigator();

test("the plan can be searched, and lists under To do only what is unconfirmed", async () => {
  const place = { locationName: "Hotel Maru", address: "112 Yanghwa-ro, Seoul" };
  const events = [
    anEvent({ ...place, title: "Soundcheck", startLocal: "2027-03-03T16:00", unconfirmedFields: [] }),
    anEvent({
      ...place,
      title: "Interview",
      startLocal: "2027-03-04T11:00",
      unconfirmedFields: ["startLocal"],
    }),
  ];
  renderScreens(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="TourEditor" component={TourEditorScreen} />
    </Stack.Navigator>,
    {
      route: { name: "TourEditor", params: { tourId: TOUR_ID } },
      copies: [aCopy({ events })],
      now: () => Date.parse("2027-03-01T00:00Z"),
    },
  );
  const listed = () => events.map(({ title }) => title).filter((title) => screen.queryByText(title));

  const search = await screen.findByLabelText("Search the plan");
  expect(listed()).toEqual(["Soundcheck", "Interview"]);
  fireEvent.changeText(search, "sound");
  expect(listed()).toEqual(["Soundcheck"]);
  await userEvent.press(screen.getByRole("button", { name: "Clear the search" }));
  await userEvent.press(screen.getByText(/^To do/));
  expect(listed()).toEqual(["Interview"]);
});
