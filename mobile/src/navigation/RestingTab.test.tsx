import { aCopy } from "@lobbycall/domain/testing/records";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { act, screen, userEvent } from "@testing-library/react-native";
import { Text } from "react-native";

import { RestingTab } from "./RestingTab";
import { renderScreens } from "../../testing/renderScreens";
import { useAppState } from "../hooks/app/useAppState";

jest.useFakeTimers();

const { Navigator, Screen } = createBottomTabNavigator();

function TourName({ route }) {
  return <Text>{`${route.name}: ${useAppState((state) => state.tours[0].name)}`}</Text>;
}

it("renders only the selected tab for a change, and another tab once it is selected again", async () => {
  const copy = aCopy();
  const { tour } = copy;
  const store = renderScreens(
    <Navigator screenLayout={({ children }) => <RestingTab>{children}</RestingTab>}>
      <Screen name="First" component={TourName} />
      <Screen name="Second" component={TourName} />
    </Navigator>,
    { copies: [copy], now: () => Date.now() },
  );
  await userEvent.press(await screen.findByText("Second"));

  const after = { ...tour, name: "Autumn" };
  await act(() => store.actions.save(tour.id, [{ kind: "tour", before: tour, after }]));
  expect(screen.getByText("Second: Autumn")).toBeVisible();
  expect(screen.getByText(`First: ${tour.name}`, { includeHiddenElements: true })).not.toBeVisible();

  await userEvent.press(screen.getByText("First"));
  expect(screen.getByText("First: Autumn")).toBeVisible();
});
