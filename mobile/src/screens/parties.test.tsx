import { aCopy, aMember, anEvent, TOUR_ID, uuid } from "@lobbycall/domain/testing/records";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen, userEvent } from "@testing-library/react-native";

import { CrewScreen } from "./CrewScreen";
import { PartyEditorScreen } from "./PartyEditorScreen";
import { TakeoverScreen } from "./TakeoverScreen";
import { renderScreens } from "../../testing/renderScreens";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const press = async (name, role: "button" | "radio" | "checkbox" = "button") =>
  userEvent.press((await screen.findAllByRole(role, { name })).at(-1));

const Stack = createNativeStackNavigator();

test("on Crew, a party's coming event follows someone who joins it, and then a replacement", async () => {
  const crew = ["Ana", "Ben", "Zoe"].map((displayName, index) =>
    aMember({ userId: uuid(20 + index), displayName, role: "member" }),
  );
  const [ana, ben, zoe] = crew.map(({ userId }) => userId);
  const party = { id: uuid(30), tourId: TOUR_ID, name: "B party", userIds: [ana] };
  const van = anEvent({ startLocal: "2027-03-04T08:00", partyIds: [party.id], connectedUserIds: [ana] });
  const store = renderScreens(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Crew" component={CrewScreen} />
      <Stack.Screen name="PartyEditor" component={PartyEditorScreen} />
      <Stack.Screen name="Replace" component={TakeoverScreen} />
    </Stack.Navigator>,
    {
      copies: [aCopy({ members: [aMember(), ...crew], parties: [party], events: [van] })],
      now: () => Date.parse("2027-03-01T00:00Z"),
    },
  );
  const travellers = () => store.getState().copies[TOUR_ID].events[0].connectedUserIds;

  await userEvent.press(await screen.findByText("B party"));
  await press(/Ben/, "checkbox");
  await press("Save");
  expect(travellers()).toEqual([ana, ben]);

  for (const name of [/Ana/, "Replace with…"]) await press(name);
  await press(/Zoe/, "radio");
  await press("Replace");
  expect(travellers()).toEqual([ben, zoe]);
});
