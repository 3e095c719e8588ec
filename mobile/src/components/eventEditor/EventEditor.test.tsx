import { aCopy, aLeg, anEvent, TOUR_ID, uuid } from "@lobbycall/domain/testing/records";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderScreens } from "../../../testing/renderScreens";
import { EventEditorScreen } from "../../screens/EventEditorScreen";

jest.useFakeTimers();
jest.mock("../../hooks/ui/useGoBack", () => ({ useGoBack: () => () => {} }));

const PACIFIC = "America/Los_Angeles";
const losAngeles = aLeg({
  id: uuid(20),
  city: "Los Angeles",
  countryCode: "US",
  timezone: PACIFIC,
  startDate: "2027-03-06",
  endDate: "2027-03-08",
});
const ke17 = {
  type: "journey_flight",
  title: "KE17 to LAX",
  flightNumber: "KE17",
  destinationName: "Los Angeles International Airport (LAX)",
};
const hall = { locationName: "Starlight Hall", address: "424 Olympic-ro", lat: 37.5209, lng: 127.1215 };

const Stack = createNativeStackNavigator();

function openEditor(params, { events = [], locale = "en" } = {}) {
  const store = renderScreens(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="EventEditor" component={EventEditorScreen} />
    </Stack.Navigator>,
    {
      route: { name: "EventEditor", params: { tourId: TOUR_ID, ...params } },
      copies: [aCopy({ legs: [aLeg(), losAngeles], events })],
      preferences: { locale },
      now: () => Date.parse("2027-03-01T00:00Z"),
    },
  );
  return async (label = params.eventId ? "Save changes" : "Save event") => {
    if (label) await press(label);
    const saved = store.getState().copies[TOUR_ID].events;
    const isAdded = (event) => !events.some(({ id }) => id === event.id);
    return saved.find(isAdded) ?? saved.find(({ id }) => id === params.eventId);
  };
}

function edit(fields, locale = "en") {
  const event = anEvent(fields);
  return openEditor({ eventId: event.id }, { events: [event], locale });
}

const press = (text) => act(async () => fireEvent.press(screen.getAllByText(text)[0]));

async function type(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  await act(async () => fireEvent(screen.getByLabelText(label), "blur"));
}

async function pickDate(field, day) {
  await press(field);
  const cell = await screen.findByLabelText(new RegExp(`^${day}`));
  await act(async () => fireEvent.press(cell));
}

test("Saturday 05:40 retyped as 6 pm is still on Saturday", async () => {
  const save = edit({ startLocal: "2027-03-06T05:40" });
  await type("Start time", "6 pm");
  expect(await save()).toMatchObject({ date: "2027-03-06", startLocal: "2027-03-06T18:00" });
});

test("a flight that leaves from another airport keeps its arrival's zone", async () => {
  const save = edit({
    type: "journey_flight",
    locationName: "Logan International Airport (BOS)",
    destinationName: "John F. Kennedy International Airport (JFK)",
    timezone: "America/New_York",
    startLocal: "2027-03-04T09:00",
    endLocal: "2027-03-04T12:15",
  });
  await type("From", "ORD");
  expect(await save()).toMatchObject({ timezone: "America/Chicago", endTimezone: "America/New_York" });
});

test("another name clears the address and the pin with an offer to keep them, and a spelling does not", async () => {
  const save = edit({ ...hall, locationName: "Starlihgt Hall" });
  await type("From", "Starlight Hall");
  expect(screen.getByLabelText("From address")).toHaveDisplayValue(hall.address);
  await type("From", "Olympic Hall");
  expect(screen.getByLabelText("From address")).toHaveDisplayValue("");
  expect(screen.getByLabelText("From pin")).toHaveDisplayValue("");
  await press("Same place: keep them");
  expect(await save()).toMatchObject({ ...hall, locationName: "Olympic Hall" });
});

test("a title that was suggested in English follows an edit made in Korean", async () => {
  const save = edit(ke17, "ko");
  await type("편명", "KE23");
  await type("도착지", "SFO");
  expect(await save("변경 사항 저장")).toMatchObject({ title: "KE23 to SFO" });
});

describe("a flight typed without tapping a match", () => {
  async function typeFlight(to) {
    const save = openEditor({ type: "journey_flight", date: "2027-03-05" });
    await type("From", "Seoul");
    await type("To", to);
    await type("Departure time", "1430");
    await type("Arrival time", "0830");
    return save;
  }
  const landing = { timezone: "Asia/Seoul", endLocal: "2027-03-05T08:30", endTimezone: PACIFIC };

  test("has the zones of its cities", async () => {
    const save = await typeFlight("Los Angeles");
    expect(await save()).toMatchObject(landing);
  });

  test("to an unknown place is not saved until its arrival's zone is chosen", async () => {
    const save = await typeFlight("The desert airstrip");
    expect(await save()).toBeUndefined();
    await press("08:30 Los Angeles, PST");
    expect(await save()).toMatchObject(landing);
  });
});

test("a show moved to another city asks for its zone", async () => {
  const save = edit({ type: "show", startLocal: "2027-03-04T20:00" });
  await pickDate("Date", "Sunday 7 March");
  await press("Move it to Los Angeles");
  expect(await save()).toMatchObject({ startLocal: "2027-03-04T20:00" });
  await press("20:00 Los Angeles, PST");
  expect(await save()).toMatchObject({
    legId: losAngeles.id,
    startLocal: "2027-03-07T20:00",
    timezone: PACIFIC,
  });
});

test("Save takes the last keys, and reads an airport's code in them, before the form has been drawn with them", async () => {
  const save = edit({ ...ke17, startLocal: "2027-03-05T14:30" });
  await type("Title", "Outbound");
  const [time, airport] = [
    screen.getByLabelText("Departure time"),
    screen.getAllByPlaceholderText("Airport or code")[0],
  ];
  const button = screen.getByText("Save changes");
  // Nothing is drawn until the end of one `act`.
  await act(async () => {
    fireEvent.changeText(time, "1545");
    fireEvent.changeText(airport, "icn");
    fireEvent.press(button);
  });
  expect(await save(null)).toMatchObject({
    startLocal: "2027-03-05T15:45",
    locationName: expect.stringContaining("(ICN)"),
  });
});
