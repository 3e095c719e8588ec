import { inviteAppLink } from "@lobbycall/domain/crew/inviteLink";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { isAvailableAsync, signInAsync } from "expo-apple-authentication";
import { Platform } from "react-native";

import { aPhone, OURS, press, THEIRS } from "./testing/phone";
import { SIGN_IN_CODE } from "../../../dev/memoryBackend/accounts";
import { Unreachable } from "../../api/unreachable";
import { tracker } from "../device/tracker";

let mockBilling = null;

jest.mock("../services/billing", () => ({
  get createBilling() {
    return mockBilling && (() => mockBilling);
  },
}));
jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  isAvailableAsync: jest.fn(),
  signInAsync: jest.fn(),
  formatFullName: ({ givenName, familyName }) => `${givenName} ${familyName}`,
}));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: () => "a random nonce",
  digestStringAsync: async (algorithm, text) => `${algorithm} of ${text}`,
}));
jest.useFakeTimers();

const isIos = Platform.OS === "ios";
const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

beforeEach(() => isAvailableAsync.mockResolvedValue(isIos));
afterEach(() => jest.clearAllTimers());

describe("naming a server", () => {
  test("a phone without a server asks for one, and takes only an address where Lobbycall answers", async () => {
    (await aPhone({ defaultServerUrl: "" })).open();
    await press("Enter your team’s server");
    for (const [typed, answer] of [
      ["mina@example.com", /Enter an address/],
      ["typo.example.com", /No Lobbycall server answered/],
      [" Tour.Example.com/ ", "Server: tour.example.com"],
    ]) {
      await fill("Server address", typed);
      await press("Use this server");
      await see(answer);
    }
  });

  test("an invite for another server shows its name and asks, then signs in there and joins", async () => {
    const { store, createBackend, signIn, open } = await aPhone();
    const theo = { email: "theo@example.com", code: SIGN_IN_CODE };
    const { token } = await createBackend({ serverUrl: THEIRS }).auth.signInWithCode(theo);
    const { tours, invites } = createBackend({ serverUrl: THEIRS, token });
    const tour = await tours.create({ name: "Autumn clubs", defaultTimezone: "UTC" });
    await signIn();
    open(inviteAppLink(THEIRS, await invites.create(tour.id, { role: "member" })));

    await see("other.example.com");
    await press("Use this server");
    await see("Sign out?");
    expect(store.getState()).toMatchObject({ session: "signedIn", connection: { serverUrl: OURS } });
    await press("Sign out");
    await see(/You’re invited/);
    await fill("Email address", "mina@example.com");
    await press("Email me a code");
    await fill("6-digit code", SIGN_IN_CODE);
    await fill("Your name", "Mina");
    await press("Continue");
    await press("Skip");
    expect(await screen.findByRole("tab", { name: "Today", selected: true })).toBeOnTheScreen();
    expect(store.getState().tours).toMatchObject([{ id: tour.id }]);
  });
});

describe("Sign in with Apple", () => {
  async function openWelcome(appleSignIn) {
    const signInWithApple = jest.fn();
    const amend = ({ auth }) => {
      signInWithApple.mockImplementation(() =>
        auth.signInWithCode({ email: "a@example.com", code: SIGN_IN_CODE }),
      );
      return {
        server: { info: async () => ({ appleSignIn, restores: [] }) },
        auth: { ...auth, signInWithApple },
      };
    };
    (await aPhone({ amend })).open();
    await see("Email me a code");
    await act(() => jest.advanceTimersByTimeAsync(100));
    return { signInWithApple, button: screen.queryByTestId("sign-in-apple") };
  }

  test.each([false, true])(
    "its button shows on an iPhone whose server has it on (here: %s)",
    async (isOn) => {
      expect((await openWelcome(isOn)).button !== null).toBe(isOn && isIos);
    },
  );

  if (!isIos) return;
  test("cancelling does nothing; otherwise Apple gets the nonce's hash, and the server the nonce", async () => {
    const { button, signInWithApple } = await openWelcome(true);
    signInAsync.mockRejectedValueOnce({ code: "ERR_REQUEST_CANCELED" });
    await act(async () => fireEvent(button, "buttonPress"));
    expect(screen.queryByText(/went wrong/)).toBeNull();

    signInAsync.mockResolvedValueOnce({
      identityToken: "jwt",
      authorizationCode: "code",
      fullName: { givenName: "Jiwoo", familyName: "Han" },
    });
    await act(async () => fireEvent(button, "buttonPress"));
    expect(signInAsync).toHaveBeenLastCalledWith({
      requestedScopes: [0, 1],
      nonce: "SHA-256 of a random nonce",
    });
    expect(signInWithApple.mock.calls).toEqual([
      [
        {
          identityToken: "jwt",
          authorizationCode: "code",
          nonce: "a random nonce",
          displayName: "Jiwoo Han",
          locale: "en",
        },
      ],
    ]);
  });
});

describe("the Paywall", () => {
  async function openPaywall(billing) {
    mockBilling = billing;
    const phone = await aPhone();
    await phone.signIn();
    phone.open("lobbycall://premium");
    await see(/You are on Free, with 0 of 3/);
  }

  test("without billing it shows the plans and the current one, and says that this build sells none", async () => {
    await openPaywall(null);
    for (const text of ["Monthly", "Yearly", /This build sells no plans/]) await see(text);
    expect(screen.queryByRole("button", { name: /Subscribe|Restore/ })).toBeNull();
  });

  test("a cancelled or refused purchase changes nothing, and only a refusal is reported", async () => {
    const purchase = jest.fn().mockResolvedValueOnce("cancelled").mockResolvedValueOnce("refused");
    const getPlans = async () => [{ period: "yearly", price: 49_000, currency: "KRW" }];
    await openPaywall({ purchase, getPlans, getEntitlement: async () => ({ plan: "free" }) });
    await press("Subscribe for ₩49,000 a year");
    expect(screen.queryByText(/refused|Welcome to Premium/)).toBeNull();
    await press("Subscribe for ₩49,000 a year");
    await see(/The payment was refused/);
    await see(/You are on Free/);
  });
});

test("signing out warns of an unsent edit, and cancelling keeps it", async () => {
  const amend = ({ tours }) => ({ tours: { ...tours, edit: () => Promise.reject(new Unreachable()) } });
  const { store, signIn, open } = await aPhone({ amend });
  await signIn();
  const before = { name: "Spring", defaultTimezone: "UTC" };
  const tourId = await store.actions.createTour(before);
  await store.actions.save(tourId, [{ kind: "tour", before, after: { ...before, name: "Summer" } }]);
  open("lobbycall://settings");
  await press("Sign out");
  await see(/^1 edit has not been sent/);
  await press("Cancel");
  expect(store.getState().queue).toHaveLength(1);
  await press("Sign out");
  await press("Sign out anyway");
  await see("Email me a code");
});

test("signing out warns when this device may hold the only copy of a tour that a restore took", async () => {
  const restore = { backupAt: "2000-01-01T00:00:00.000Z", restoredAt: "2100-01-01T00:00:00.000Z" };
  const { store, signIn, open } = await aPhone({
    amend: () => ({ server: { info: async () => ({ restores: [restore] }) } }),
  });
  await signIn();
  const tourId = await store.actions.createTour({ name: "Spring", defaultTimezone: "UTC" });
  await jest.advanceTimersByTimeAsync(0);
  await store.getState().backend.tours.delete(tourId);
  await store.actions.refresh();
  open("lobbycall://settings");
  await press("Sign out");
  await see(/This device may hold the only copy/);
  await see("Sign out anyway");
});

test("once a device learns that its account was deleted, the welcome screen does not offer that address", async () => {
  let onUnauthorized;
  const { store, signIn, open } = await aPhone({
    amend: (_, options) => void (onUnauthorized = options.token ? options.onUnauthorized : onUnauthorized),
  });
  await signIn();
  onUnauthorized("unauthorized");
  open();
  expect(await screen.findByLabelText("Email address")).toHaveDisplayValue("mina@example.com");
  await act(async () => onUnauthorized("account_deleted"));
  expect(store.getState().session).toBe("signedOut");
  expect(screen.getByLabelText("Email address")).toHaveDisplayValue("");
});

test("an archived tour's switch says why it shares nothing, without asking for the position", async () => {
  const locate = jest.spyOn(tracker, "locate").mockResolvedValue({ lat: 37.5, lng: 127, accuracyM: 10 });
  const { store, signIn, open } = await aPhone();
  await signIn();
  const tourId = await store.actions.createTour({ name: "Spring", defaultTimezone: "UTC" });
  await store.actions.setTourStatus(tourId, "archived");
  open("lobbycall://crew");
  await userEvent.press(await screen.findByRole("switch", { name: /Share my location/ }));
  expect(locate).not.toHaveBeenCalled();
  await see(/This tour is archived, so no location/);
});
