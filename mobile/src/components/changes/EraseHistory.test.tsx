import { aCopy, anEntry, anEvent, TOUR_ID } from "@lobbycall/domain/testing/records";
import { screen, userEvent } from "@testing-library/react-native";

import { Unreachable } from "../../../api/unreachable";
import { renderScreens } from "../../../testing/renderScreens";
import { ScreenStack, tourScreens } from "../../navigation/Stack";

jest.useFakeTimers();

const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));

it("says that values are erased only once the server has erased them", async () => {
  const pickup = anEvent({ notes: null });
  const changes = [anEntry(pickup, { field: "notes", oldValue: "Passport M1234", newValue: null })];
  const erase = jest.fn().mockRejectedValueOnce(new Unreachable());
  renderScreens(<ScreenStack>{tourScreens}</ScreenStack>, {
    copies: [aCopy({ events: [pickup], changes })],
    route: { name: "Event", params: { tourId: TOUR_ID, eventId: pickup.id } },
    now: () => Date.parse("2027-03-04T21:48Z"),
    backend: { changes: { erase } },
  });
  await press("Erase earlier values");
  await press("Notes");
  await press("Erase");
  expect(erase).toHaveBeenCalledWith(TOUR_ID, pickup.id, { field: "notes" });
  expect(screen.queryByText("Earlier values erased")).toBeNull();

  await press("Notes");
  await press("Erase");
  expect(await screen.findByText("Earlier values erased")).toBeVisible();
});
