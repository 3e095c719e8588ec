import type { Page } from "@playwright/test";
import { cp, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { scratchFolder } from "../dev/processes";
import { waitUntilInstalled } from "./support/app";
import { dayRow, morningOnTour } from "./support/offline";
import { serve } from "./support/server";
import { expect, test } from "./support/test";

test("the app draws Korean in Pretendard, and wraps it between words", async ({ people }) => {
  const page = await people.visit({ language: "ko" });
  await expect(page.getByTestId("sign-in-send")).toHaveCSS("word-break", "keep-all");
  const loaded = () =>
    page.evaluate(
      () =>
        [...document.fonts].filter((font) => font.family === "Pretendard" && font.status === "loaded").length,
    );
  await expect.poll(loaded).toBeGreaterThan(0);
  expect(await loaded(), "only the slices that the page uses").toBeLessThan(20);
});

test("a first visit fetches the Latin letters without waiting for the app's script", async ({
  page,
  server,
}) => {
  await page.route("**/_expo/**", (route) => route.abort());
  await page.goto(server.url);
  const statusOfLatin = () =>
    page.evaluate(() => [...document.fonts].find((font) => font.family === "PretendardLatin")?.status);
  await expect.poll(statusOfLatin).toBe("loaded");
});

/** Stands for a later release: the same build, with a mark on its page. */
async function publishNextRelease(folder: string) {
  for (const name of ["sw.js", "script-hashes.json"]) await rm(path.join(folder, name));
  const index = path.join(folder, "index.html");
  await writeFile(index, (await readFile(index, "utf8")).replace("<body>", '<body class="next">'));
  const { finishWebBuild } = await import("../scripts/lib/webFinish.js");
  await finishWebBuild(folder, { compressed: false });
}

const isReleaseWaiting = (page: Page) =>
  page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));

test("the app starts with no network, and a new release waits until nothing typed can be lost", async ({
  people,
}) => {
  test.slow();
  const webFolder = scratchFolder();
  await cp(process.env.E2E_WEB_FOLDER!, webFolder, { recursive: true });
  const server = await serve(webFolder);
  const page = await people.visit({ baseURL: server.url, serviceWorkers: "allow" });
  await waitUntilInstalled(page);

  await server.stop();
  await page.reload();
  await page.getByTestId("sign-in-email").fill("mina@exam");

  await publishNextRelease(webFolder);
  await server.start();
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(() => isReleaseWaiting(page), { timeout: 60_000 }).toBe(true);
  const secondTab = await page.context().newPage();
  await secondTab.goto("/");
  await expect(secondTab.getByTestId("sign-in-email")).toBeVisible();
  await secondTab.close();
  expect(await isReleaseWaiting(page)).toBe(true);
  await expect(page.getByTestId("sign-in-email")).toHaveValue("mina@exam");

  // A launch that still meets the closed tab's lock leaves it to the next, and a busy worker hands over within 30 s.
  await expect(async () => {
    await page.reload();
    await expect(page.locator("body.next").getByTestId("sign-in-email")).toBeVisible({ timeout: 40_000 });
  }).toPass();
  await server.close();
});

test("a maintenance page that answers during an install is not kept in the app's place", async ({
  people,
  allowProblem,
}) => {
  allowProblem(/integrity|Failed to fetch/i);
  const webFolder = scratchFolder();
  await cp(process.env.E2E_WEB_FOLDER!, webFolder, { recursive: true });
  const server = await serve(webFolder);
  const page = await people.visit({ baseURL: server.url, serviceWorkers: "allow" });
  await waitUntilInstalled(page);
  const outcomeOfInstalling = () =>
    page.evaluate(async () => {
      const registration = await navigator.serviceWorker.ready;
      const found = new Promise(
        (resolve) => (registration.onupdatefound = () => resolve(registration.installing)),
      );
      void registration.update();
      const worker = await found;
      return new Promise((resolve) => (worker.onstatechange = () => resolve(worker.state)));
    });
  await page.getByTestId("sign-in-email").fill("mina@exam");

  await publishNextRelease(webFolder);
  const index = path.join(webFolder, "index.html");
  const released = await readFile(index);
  await writeFile(index, "<h1>Back in ten minutes</h1>");
  expect(await outcomeOfInstalling()).toBe("redundant");
  await writeFile(index, released);
  expect(await outcomeOfInstalling()).toBe("installed");
  await server.close();
});

test("a page with no service worker opens a screen whose script went with the last release", async ({
  people,
  t,
  allowProblem,
}) => {
  allowProblem(/laterScreens-last|404|script did not load/);
  const { page, pickup } = await morningOnTour(people);
  const ofLastRelease = async (route) => {
    const response = await route.fetch({ url: route.request().url().replace("last-", "") });
    await route.fulfill({
      response,
      body: (await response.text()).replace(/web\/(index|laterScreens)-/g, "$&last-"),
    });
  };
  await page.route(page.url(), ofLastRelease, { times: 1 });
  await page.route("**/index-last-*.js", ofLastRelease);
  const refusal = page.waitForResponse("**/laterScreens-last-*.js");
  await page.reload();
  expect((await refusal).status()).toBe(404);
  await expect(dayRow(page, pickup.title)).toBeVisible();

  await page.getByTestId("tab-crew").click();
  await expect(page.getByTestId("member-row").first()).toBeVisible();

  // Behind a proxy that keeps the earlier page, it does not reload without end.
  await page.route(page.url(), ofLastRelease);
  await page.reload();
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
});

test("Today shows without the other screens' script, and a screen that lacks it can be tried again", async ({
  people,
  t,
  allowProblem,
}) => {
  allowProblem(/script did not load/);
  const { page, pickup } = await morningOnTour(people);
  await page.route("**/laterScreens-*.js", (route) => route.abort("internetdisconnected"));
  await page.reload();
  await expect(dayRow(page, pickup.title)).toBeVisible();
  await page.getByTestId("tab-crew").click();
  await expect(page.getByText(t("common.crashed.title"))).toBeVisible();

  await page.unrouteAll();
  await page.getByRole("button", { name: t("common.retry") }).click();
  await expect(page.getByText("Mina Park").filter({ visible: true }).first()).toBeVisible();
});
