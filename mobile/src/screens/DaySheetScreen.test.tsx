import { aCopy, TOUR_ID } from "@lobbycall/domain/testing/records";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { DaySheetScreen } from "./DaySheetScreen";
import { renderScreens } from "../../testing/renderScreens";
import { pickup } from "../../testing/travelDay";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers({ now: Date.parse("2027-03-01T00:00Z") });

const { Navigator, Screen } = createNativeStackNavigator();
const tap = async (name) => userEvent.press(await screen.findByRole("button", { name }));

test("with no server, a phone prints the day sheet and shares it as a PDF, and tells a failure from a closed dialog", async () => {
  renderScreens(
    <Navigator>
      <Screen
        name="DaySheet"
        component={DaySheetScreen}
        initialParams={{ tourId: TOUR_ID, date: pickup.date }}
      />
    </Navigator>,
    { copies: [aCopy({ events: [pickup] })], now: Date.now },
  );
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" })
    .mockRejectedValueOnce(new Error());
  await tap("Print");
  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, html: expect.stringContaining(pickup.address) }),
  );
  expect(screen.queryAllByText(/couldn’t be made/)).toHaveLength(0);
  await tap("Print");
  await screen.findByText(/couldn’t be made/);

  const made = new File(Paths.cache, "made.pdf");
  made.write("%PDF");
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: made.uri, numberOfPages: 1 });
  await tap("Share as PDF");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { dialogTitle }] = jest.mocked(shareAsync).mock.calls[0];
  expect([dialogTitle, await new File(uri).text(), made.exists]).toEqual([
    "Day sheet 2027-03-05 Spring 2027.pdf",
    "%PDF",
    false,
  ]);
});
