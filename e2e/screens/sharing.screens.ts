import { enterTour } from "../../dev/enterTour";
import { tap } from "../support/account";
import { serverNow } from "../support/clock";
import { catchLinks } from "../support/guards";
import { loseSignal } from "../support/offline";
import { expect, test } from "../support/screens";
import { expectToast } from "../support/timers";

const LOBBY = { lat: 37.5551, lng: 126.9368, accuracyM: 8, expiresAt: null };
const inTheLobby = {
  permissions: ["geolocation"],
  geolocation: { latitude: LOBBY.lat, longitude: LOBBY.lng },
};

test("the switch, the map and the compass say what is really shared", async ({ people, shot, t }) => {
  const mina = await people.create("Mina Park");
  const others = [await people.create("Sora Kim"), await people.create("Theo Lang")];
  const [spring, autumn] = [await enterTour(mina), await enterTour(mina, { name: "Autumn 2027" })];
  for (const tour of [spring, autumn]) for (const person of others) await tour.addMember(person, "member");
  const page = await people.signIn(mina, { ...inTheLobby, now: serverNow() });
  const asked = page.waitForRequest(/locations$/);
  await page.getByTestId("tab-crew").click();
  const [shown, other] = (await asked).url().includes(spring.path) ? [spring, autumn] : [autumn, spring];
  const see = (text) => expect(page.getByText(text).last()).toBeVisible();
  const toggle = page.getByRole("switch", { name: t("location.share") });
  const askAgain = () => page.clock.fastForward(10_000);
  const held = async () => (await mina.api.get("/me/location")).location;
  await see(t("location.off.answered"));

  await mina.api.put(`${other.path}/location`, LOBBY);
  await others[0].api.put(`${shown.path}/location`, { ...LOBBY, lat: LOBBY.lat + 0.00405 });
  await askAgain();
  const marker = (name) => page.frameLocator("iframe").getByTitle(name);
  await expect(marker("Sora Kim")).toBeInViewport();
  await see(t("location.sharingWith", { tour: (await mina.api.get(other.path)).tour.name }));
  await expect(toggle).not.toBeChecked();
  await shot(page, "sharing-other-tour");

  const earlier = await marker("Sora Kim").elementHandle();
  await others[0].api.put(`${shown.path}/location`, LOBBY);
  const moved = page.waitForResponse(/locations$/);
  await tap(page, t("location.stop"));
  await moved;
  await see(t("location.off.answered"));
  await earlier.waitForElementState("hidden");
  await expect(marker("Sora Kim")).toBeInViewport();
  expect(await held()).toBeNull();

  await others[1].api.put(`${shown.path}/location`, LOBBY);
  await toggle.click();
  for (const name of ["Mina Park", "Sora Kim", "Theo Lang"]) await marker(name).click({ trial: true });
  await shot(page, "sharing-lobby");

  await loseSignal(page);
  await page.getByRole("radio", { name: "8" }).click();
  await see(t("errors.offline"));
  await expect(toggle).toBeChecked();
  await expect(page.getByRole("radio", { name: "1" })).toBeChecked();
  await tap(page, t("location.findPerson", { name: "Sora Kim" }));
  await see(t("location.notFetched", { name: "Sora Kim" }));
  await shot(page, "sharing-compass-offline");
  await tap(page, t("common.back"));
  await toggle.click();
  await see(t("location.off.unsent"));
  await shot(page, "sharing-off-unsent");
  expect(await held()).not.toBeNull();

  await page.context().setOffline(false);
  await see(t("location.off.answered"));
  expect(await held()).toBeNull();
});

test("the privacy policy, a lost phone and a code that has had its tries", async ({
  people,
  shot,
  t,
  allowProblem,
}) => {
  allowProblem(/401/);
  const privacyUrl = "https://tour.example.com/privacy";
  const mina = await people.create("Mina Park");
  const page = await people.signIn(mina);
  const see = (text) => expect(page.getByText(text)).toBeVisible();
  const links = await catchLinks(page);
  await page.route(
    "**/api/v1/server",
    async (route) => route.fulfill({ json: { ...(await mina.api.get("/server")), privacyUrl } }),
    { times: 1 },
  );
  await page.getByTestId("tab-settings").click();
  await tap(page, t("settings.privacy"));
  await expect.poll(() => links).toEqual([privacyUrl]);
  await shot(page, "settings-account");

  await tap(page, t("settings.otherDevices.action"));
  await shot(page, "settings-other-devices");
  await expectToast(page, t("settings.otherDevices.done"), () =>
    tap(page, t("settings.otherDevices.confirm")),
  );
  await expect(mina.api.get("/me")).rejects.toThrow();

  await tap(page, t("settings.signOut"));
  await see(t("settings.signOutText"));
  await tap(page, t("settings.signOut"));
  await page.getByTestId("sign-in-email").fill(mina.email);
  await page.getByTestId("sign-in-send").click();
  for (const tries of [1, 2, 3, 4, 5]) {
    await page.getByTestId("sign-in-code").fill("");
    await page.getByTestId("sign-in-code").fill(String(tries).repeat(6));
    await see(t(tries < 5 ? "errors.wrong_code" : "account.code.usedUp"));
  }
  await shot(page, "code-used-up", { typed: [mina.email] });
});
