import { pdfOfSize } from "@lobbycall/domain/documents/testing/files";
import { aCopy, aDocument, aMember, anEvent, OWNER_ID } from "@lobbycall/domain/testing/records";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, configure, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Asset } from "expo-asset";
import { restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness";
import { File, Paths } from "expo-file-system";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState, Platform } from "react-native";

import { ViewerScreen } from "./ViewerScreen";
import { renderScreens } from "../../testing/renderScreens";
import { EventDocuments } from "../components/documents/EventDocuments";
import { sha256 } from "../device/sha256";

const mockPosted = [];
jest.mock("react-native-webview", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: (text) => mockPosted.push(JSON.parse(text)) }));
    return <View testID="web-view" {...props} />;
  }
  return { WebView };
});
jest.mock("expo-brightness", () => ({
  getBrightnessAsync: async () => 0.3,
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock("expo-crypto", () => jest.requireActual("../device/testing/expoCrypto"));

configure({ asyncUtilTimeout: 30_000 });

const Stack = createNativeStackNavigator();
const BYTES = new Uint8Array(pdfOfSize(600_000));
const flight = anEvent();

const webView = () => screen.getByTestId("web-view").props;
const unseenWebView = () =>
  within(screen.getByTestId("unseen-viewer", { hidden: true })).getByTestId("web-view", { hidden: true })
    .props;
const pageSays = (message, page = webView) =>
  act(async () => page().onMessage({ nativeEvent: { data: JSON.stringify(message) } }));

async function pageStarts(page = webView) {
  mockPosted.length = 0;
  await waitFor(page);
  await pageSays("ready", page);
  await waitFor(() => expect(mockPosted.at(-1).type).toBe("open"));
}

const picture = () => within(screen.getByTestId("viewer-still")).findByLabelText("ticket.pdf");

async function pictureShowsAndPageStarts() {
  fireEvent(await picture(), "load", { nativeEvent: { source: { width: 1280, height: 2000 } } });
  await pageStarts();
}

beforeEach(async () => {
  AppState.currentState = "active";
  const page = new File(Paths.cache, "viewer.html");
  page.write("<p>viewer</p>");
  const asset = { downloaded: true, localUri: page.uri };
  jest.spyOn(Asset, "fromModule").mockReturnValue({ ...asset, downloadAsync: async () => asset });
  const ticket = aDocument({ eventId: flight.id, sizeBytes: BYTES.length, sha256: await sha256(BYTES) });
  const download = jest.fn().mockResolvedValueOnce(BYTES);
  renderScreens(
    <Stack.Navigator>
      <Stack.Screen name="Event">{() => <EventDocuments event={flight} />}</Stack.Screen>
      <Stack.Screen name="Viewer" component={ViewerScreen} />
    </Stack.Navigator>,
    {
      copies: [
        aCopy({
          events: [flight],
          documents: [ticket],
          members: [aMember({ userId: OWNER_ID, ticketName: "KIM MINJUN" })],
        }),
      ],
      now: () => Date.parse("2027-01-09T12:00Z"),
      backend: { documents: { download } },
    },
  );
  fireEvent.press(await screen.findByText("Save offline"));
  fireEvent.press(await screen.findByText("No, thanks"));

  await pageStarts(unseenWebView);
  const texts = Array.from({ length: 25 }, (_, index) => (index === 8 ? "KIM/MINJUN MR" : "KIM/MINJUNG"));
  await pageSays({ type: "opened", pageCount: 25 }, unseenWebView);
  await pageSays({ type: "text", texts }, unseenWebView);
  await pageSays({ type: "picture", base64: btoa(`page ${mockPosted.at(-1).page}`) }, unseenWebView);
  fireEvent.press(await screen.findByText("Saved"));
  await picture();
});

test("my page shows as a picture before any WebView has started, and until one has drawn it", async () => {
  expect((await picture()).props.source.uri).toContain(btoa("page 9"));
  expect(screen.getByText("Your page, 9 of 25")).toBeVisible();
  expect(screen.queryAllByTestId("web-view", { hidden: true })).toHaveLength(0);
  await pictureShowsAndPageStarts();
  expect(mockPosted.at(-1)).toMatchObject({ page: 9 });
  await pageSays({ type: "drawn" });
  expect(screen.queryAllByTestId("viewer-still")).toHaveLength(0);
});

test("a saved ticket goes in pieces to the app's own page, which can go nowhere else", async () => {
  await pictureShowsAndPageStarts();
  const chunks = mockPosted.slice(0, -1).map(({ base64 }) => Buffer.from(base64, "base64"));
  expect([chunks.length, Buffer.concat(chunks).equals(BYTES)]).toEqual([2, true]);
  expect(webView().source).toEqual({ html: "<p>viewer</p>" });
  const loads = (url) => webView().onShouldStartLoadWithRequest({ url });
  expect(["about:blank", "https://example.com/", "file:///saved"].map(loads)).toEqual([true, false, false]);
});

test("a page that the system has ended starts again where I was", async () => {
  await pictureShowsAndPageStarts();
  await pageSays({ type: "page", page: 17, pageCount: 25 });
  await pageSays({ type: "drawn" });
  expect(screen.getByText("Page 17 of 25")).toBeVisible();
  const ended = screen.getByTestId("web-view");
  fireEvent(ended, Platform.OS === "ios" ? "contentProcessDidTerminate" : "renderProcessGone");
  await pageStarts();
  expect(screen.getByTestId("web-view") === ended).toBe(false);
  expect(mockPosted.at(-1)).toMatchObject({ page: 17, mimeType: "application/pdf" });
});

test("the screen is bright and awake until the viewer closes", async () => {
  expect(setBrightnessAsync).toHaveBeenLastCalledWith(1);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  jest.clearAllMocks();
  fireEvent.press(screen.getByLabelText("Close"));
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalled());
  expect([setBrightnessAsync.mock.calls, restoreSystemBrightnessAsync.mock.calls]).toEqual(
    Platform.OS === "ios" ? [[[0.3]], []] : [[], [[]]],
  );
});
