import { aCopy, aLeg, anEvent, TOUR_ID, uuid } from "@lobbycall/domain/testing/records";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { EventEditorScreen } from "./EventEditorScreen";
import { LegEditorScreen } from "./LegEditorScreen";
import { SelectionScreen } from "./SelectionScreen";
import { TourEditorScreen } from "./TourEditorScreen";
import { renderScreens } from "../../testing/renderScreens";

// A phone so slow that a form follows its keys only when a test says so.
const mockPutOff = [];
jest.mock("react", () => {
  const React = jest.requireActual("react");
  const startTransition = (update) => void mockPutOff.push(update);
  function useDeferredValue(value) {
    const [shown, show] = React.useState(value);
    React.useEffect(() => startTransition(() => show(value)), [value]);
    return shown;
  }
  return { ...React, startTransition, useDeferredValue };
});
jest.mock("../hooks/ui/useGoBack", () => ({ useGoBack: () => () => {} }));
const mockLoadTables = jest.fn();
jest.mock("@lobbycall/domain/places/largeTables", () => ({
  ...jest.requireActual("@lobbycall/domain/places/largeTables"),
  loadTables: () => mockLoadTables(),
}));
afterEach(() => void mockLoadTables.mockReset());
jest.useFakeTimers();
afterEach(() => void mockPutOff.splice(0));

const catchUp = () => act(async () => mockPutOff.splice(0).forEach((update) => update()));
const field = (label) => screen.getAllByLabelText(label).at(-1);
const type = (label, text) => act(async () => fireEvent.changeText(field(label), text));
const press = (text) => act(async () => fireEvent.press(screen.getAllByText(text).at(-1)));

const Stack = createNativeStackNavigator();

async function open(name, component, params, events = []) {
  const store = renderScreens(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={name} component={component} />
    </Stack.Navigator>,
    {
      route: { name, params: { tourId: TOUR_ID, ...params } },
      copies: [aCopy({ legs: [aLeg()], events })],
      now: () => Date.parse("2027-03-01T00:00Z"),
    },
  );
  await act(async () => {});
  return { store, tour: () => store.getState().copies[TOUR_ID] };
}

async function edit(fields) {
  const event = anEvent(fields);
  const { tour } = await open("EventEditor", EventEditorScreen, { eventId: event.id }, [event]);
  return async () => {
    await press("Save changes");
    return tour().events[0];
  };
}

// Android selects the text at each layout while this is asked of it, and the second key would replace the first.
test("a time stops selecting itself with its first key", async () => {
  await edit({ startLocal: "2027-03-04T20:00" });
  expect(field("Start time")).toHaveProp("selectTextOnFocus", true);
  await type("Start time", "1");
  expect(field("Start time")).toHaveProp("selectTextOnFocus", false);
});

test("a time that is left in the instant of its last key never shows the old time", async () => {
  await edit({ startLocal: "2027-03-04T20:00" });
  await act(async () => {
    fireEvent.changeText(field("Start time"), "1930");
    fireEvent(field("Start time"), "blur");
  });
  expect(field("Start time")).toHaveDisplayValue("19:30");
});

test("Save reads an airport's code before the form has got its airports", async () => {
  const save = await edit({ type: "journey_flight", startLocal: "2027-03-04T09:00" });
  await type("From", "NRT");
  expect(await save()).toMatchObject({
    locationName: expect.stringContaining("(NRT)"),
    timezone: "Asia/Tokyo",
  });
});

test("Save gives a leg its new city's zone before the form has got its cities", async () => {
  const { tour } = await open("LegEditor", LegEditorScreen, { legId: aLeg().id });
  await type("City", "Lisbon");
  await press("Save changes");
  expect(tour().legs[0]).toMatchObject({ city: "Lisbon", countryCode: "PT", timezone: "Europe/Lisbon" });
});

describe("a Save that waits for the places", () => {
  async function saveLisbon() {
    let arrive;
    mockLoadTables.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
    const opened = await open("LegEditor", LegEditorScreen, { legId: aLeg().id });
    await type("City", "Lisbon");
    await press("Save changes");
    expect(opened.store.getState().outbox).toEqual([]);
    return { ...opened, letPlacesArrive: () => act(async () => arrive()) };
  }

  test("saves once, however often it is tapped", async () => {
    const { store, letPlacesArrive } = await saveLisbon();
    await press("Save changes");
    await letPlacesArrive();
    expect(store.getState().outbox).toHaveLength(1);
  });

  test("asks to check a flight's zone if they cannot be loaded", async () => {
    mockLoadTables.mockReturnValue(new Promise(() => {}));
    const event = anEvent({ type: "journey_flight", startLocal: "2027-03-04T09:00" });
    const { store } = await open("EventEditor", EventEditorScreen, { eventId: event.id }, [event]);
    await type("From", "NRT");
    await press("Save changes");
    await act(() => jest.advanceTimersByTimeAsync(8000));
    expect(store.getState().outbox).toEqual([]);
    expect(screen.getByText(/Check the time zone/)).toBeOnTheScreen();
  });

  test("says that it is busy, and waits only once for a flight that also has a new pin", async () => {
    mockLoadTables.mockReturnValue(new Promise(() => {}));
    const event = anEvent({ type: "journey_flight", startLocal: "2027-03-04T09:00", lat: 37.4, lng: 126.4 });
    const { tour } = await open("EventEditor", EventEditorScreen, { eventId: event.id }, [event]);
    await type("To", "NRT");
    await act(async () => fireEvent.changeText(screen.getByDisplayValue(/^37\.4/), "37.5, 127"));
    await press("Save changes");
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.getByText(/Looking up the place/)).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(7000));
    await press("Save changes");
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(tour().events[0]).toMatchObject({ destinationName: "NRT", lat: 37.5 });
  });

  test("asks to check the zone if they never come, and then saves what the form shows", async () => {
    const { store, tour } = await saveLisbon();
    await act(() => jest.advanceTimersByTimeAsync(8000));
    expect(store.getState().outbox).toEqual([]);
    expect(screen.getByText(/Check the time zone/)).toBeOnTheScreen();
    await press("Save changes");
    await act(() => jest.advanceTimersByTimeAsync(8000));
    expect(tour().legs[0]).toMatchObject({ city: "Lisbon", timezone: aLeg().timezone });
  });

  test("saves nothing once the form has been discarded", async () => {
    const { store, letPlacesArrive } = await saveLisbon();
    screen.unmount();
    await letPlacesArrive();
    expect(store.getState().outbox).toEqual([]);
  });
});

test("a country that is tapped just after the last digit keeps that digit", async () => {
  const save = await edit({ contactName: "Mina" });
  await type(/^Contact.*phone/i, "010-1234-567");
  await catchUp();
  await catchUp();
  await type(/^Contact.*phone/i, "010-1234-5678");
  await press("South Korea");
  expect(await save()).toMatchObject({ contactPhone: "+82 10 1234 5678" });
});

test("a match that is replaced under a finger does not hand its press to the next", async () => {
  await edit({ type: "journey_flight" });
  await type("From", "lis");
  await catchUp();
  const touched = screen.getAllByRole("button", { name: /\(LIS\)/ })[0];
  await type("From", "lhr");
  await catchUp();
  expect(screen.getAllByRole("button", { name: /\(LHR\)/ }).includes(touched)).toBe(false);
});

test("an edit of the tour from elsewhere does not take the first keys of its name", async () => {
  const { store, tour } = await open("TourEditor", TourEditorScreen, {});
  const { name, defaultTimezone } = tour().tour;
  await act(async () => fireEvent.changeText(screen.getByDisplayValue(name), "Encore"));
  const [before, after] = [defaultTimezone, "Europe/Lisbon"].map((zone) => ({ name, defaultTimezone: zone }));
  await act(() => store.actions.save(TOUR_ID, [{ kind: "tour", before, after }]));
  expect(screen.getByDisplayValue("Encore")).toBeTruthy();
});

describe("a tap on Move in the instant of a key", () => {
  const van = { id: uuid(31), title: "Van", startLocal: "2027-03-04T07:00", endLocal: "2027-03-04T08:00" };
  const flight = { id: uuid(32), type: "journey_flight", title: "KE17", startLocal: "2027-03-04T10:00" };

  async function moveVan(minutes) {
    const events = [anEvent({ ...van, type: "journey_ground" }), anEvent(flight)];
    const { tour } = await open("Selection", SelectionScreen, { date: "2027-03-04" }, events);
    await press("Van");
    await press("Move");
    await type("Minutes", minutes.slice(0, -1));
    await catchUp();
    await type("Minutes", minutes);
    await press("Move this event");
    await catchUp();
    return () => tour().events.find(({ id }) => id === van.id).startLocal;
  }

  test("counts even after the first key", async () => {
    expect((await moveVan("5"))()).toBe("2027-03-04T07:05");
  });

  test("waits for another tap if that key brings a warning", async () => {
    const start = await moveVan("180");
    expect(start()).toBe(van.startLocal);
    await press("Move this event");
    expect(start()).toBe("2027-03-04T10:00");
  });
});
