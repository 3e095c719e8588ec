import { expect } from "@playwright/test";
import { existsSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";

import { reservePort } from "../../dev/ports";
import { requireProgram, scratchFolder, startProgram } from "../../dev/processes";
import { inRoot } from "../../scripts/lib/paths.js";

/** WebDriver's name for the id of an element. */
const ELEMENT = "element-6066-11e4-a52e-4f735466cecf";
const PICTURES = inRoot("screens/webkit");

/** The screens behind the open one stay in the page, hidden. */
const FIND_SHOWN = `
  const found = document.evaluate(arguments[0], document, null, XPathResult.ORDERED_NODE_SNAPSHOT_TYPE);
  const all = Array.from({ length: found.snapshotLength }, (_, index) => found.snapshotItem(index));
  return all.findLast((each) => each.checkVisibility()) ?? null;`;

/** A tap on a sheet that is still sliding in would land beside its button. */
const IS_STILL = `
  const [element, answer] = arguments;
  element.scrollIntoView({ block: "center" });
  const place = () => JSON.stringify(element.getBoundingClientRect());
  const before = place();
  requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(() => answer(place() === before), 100)));`;

/** WebDriver does not wait for an app to settle, so each step is tried until it works. */
export const eventually = (step: () => Promise<unknown>) =>
  expect(step).toPass({ timeout: 90_000, intervals: [200, 500] });

async function startScreen() {
  // Only its number is used: a reserved port makes a display that no other run has.
  const number = await reservePort();
  const screen = await startProgram(
    // Without -noreset it starts over whenever its last client leaves, and drops one that connects meanwhile.
    [requireProgram("Xvfb"), `:${number}`, "-screen", "0", "800x1000x24", "-nolisten", "tcp", "-noreset"],
    async () => existsSync(`/tmp/.X11-unix/X${number}`),
    { killSignal: "SIGTERM" },
  );
  return { ...screen, display: `:${number}` };
}

/** WebKitGTK's small browser on a screen in memory, driven over WebDriver. Elements are given as XPath. */
export async function startWebKit() {
  const screen = await startScreen();
  const port = await reservePort();

  async function ask(method: string, path: string, body?: object) {
    const request = { method, body: JSON.stringify(body), signal: AbortSignal.timeout(90_000) };
    const response = await fetch(`http://127.0.0.1:${port}${path}`, request);
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${value.error}: ${path} ${request.body} ${value.message}`);
    return value;
  }

  const env = {
    PATH: process.env.PATH,
    HOME: scratchFolder(),
    LANG: "en_US.UTF-8",
    DISPLAY: screen.display,
    // There is no desktop to ask for settings or the network's state.
    DBUS_SESSION_BUS_ADDRESS: "disabled:",
    DBUS_SYSTEM_BUS_ADDRESS: "disabled:",
    GSETTINGS_BACKEND: "memory",
    GIO_USE_NETWORK_MONITOR: "base",
    NO_AT_BRIDGE: "1",
  };
  const command = [requireProgram("WebKitWebDriver"), "--host=127.0.0.1", `--port=${port}`];
  const driver = await startProgram(command, () => ask("GET", "/status").then(() => true), { env });
  const { sessionId } = await ask("POST", "/session", { capabilities: {} });
  const session = `/session/${sessionId}`;
  const post = (path: string, body = {}) => ask("POST", session + path, body);
  const run = (script: string, ...args: unknown[]) => post("/execute/sync", { script, args });
  // Its toolbar keeps the window some 50 px wider than that.
  await post("/window/rect", { width: 390, height: 880 });

  async function findShown(xpath: string) {
    const shown = await run(FIND_SHOWN, xpath);
    if (!shown) throw new Error(`Nothing is shown at ${xpath}`);
    return shown;
  }
  const pathOf = async (xpath: string) => `/element/${(await findShown(xpath))[ELEMENT]}`;

  return {
    run,
    open: (url: string) => post("/url", { url }),
    see: (xpath: string) => eventually(() => findShown(xpath)),
    tap: (xpath: string) =>
      eventually(async () => {
        const isStill = await post("/execute/async", { script: IS_STILL, args: [await findShown(xpath)] });
        expect(isStill, `${xpath} has come to rest`).toBe(true);
        await post(`${await pathOf(xpath)}/click`);
      }),
    type: (xpath: string, text: string) =>
      eventually(async () => {
        await run("arguments[0].focus(); arguments[0].select()", await findShown(xpath));
        await post(`${await pathOf(xpath)}/value`, { text });
      }),
    seeInFrame: (xpath: string) =>
      eventually(async () => {
        await post("/frame", { id: await findShown("//iframe") });
        await findShown(xpath).finally(() => post("/frame", { id: null }));
      }),
    async shot(name: string): Promise<void> {
      await mkdir(PICTURES, { recursive: true });
      await writeFile(`${PICTURES}/${name}.png`, await ask("GET", `${session}/screenshot`), "base64");
    },
    close: () => ask("DELETE", session).finally(() => driver.stop().then(() => screen.stop())),
  };
}
