import { toLocal } from "@lobbycall/domain/time/zones";
import { test as base, expect } from "@playwright/test";

import { passFor } from "./support/documents";
import { serve } from "./support/server";
import { eventually, startWebKit } from "./support/webKit";
import { enterTour } from "../dev/enterTour";
import type { ServerProcess } from "../dev/serverProcess";
import { findProgram } from "../scripts/lib/programs.js";

/* eslint-disable no-empty-pattern -- Playwright reads what a fixture needs from this pattern. */
const test = base.extend<{ server: ServerProcess; webKit: Awaited<ReturnType<typeof startWebKit>> }>({
  async server({}, provide) {
    const server = await serve();
    await provide(server);
    await server.close();
  },
  async webKit({}, provide, info) {
    const webKit = await startWebKit();
    await provide(webKit);
    await (info.status === "passed" ? webKit.close() : webKit.shot("failure").finally(webKit.close));
  },
});

test.skip(!findProgram("WebKitWebDriver") || !findProgram("Xvfb"), "WebKit is not installed.");

const byId = (id: string, text = "") => `//*[@data-testid="${id}"][contains(., "${text}")]`;
const text = (words: string) => `//*[contains(text(), "${words}")]`;
const button = (name: string) => `//*[@role="button"][@aria-label="${name}" or .//text()="${name}"]`;

/** WebDriver cannot set the clock, so the tour is wherever it is late morning. None of these has summer time. */
function findMorning() {
  const places = [
    { city: "Brisbane", countryCode: "AU", timezone: "Australia/Brisbane" },
    { city: "Bangkok", countryCode: "TH", timezone: "Asia/Bangkok" },
    { city: "Dubai", countryCode: "AE", timezone: "Asia/Dubai" },
    { city: "Abidjan", countryCode: "CI", timezone: "Africa/Abidjan" },
    { city: "São Paulo", countryCode: "BR", timezone: "America/Sao_Paulo" },
    { city: "Mexico City", countryCode: "MX", timezone: "America/Mexico_City" },
    { city: "Honolulu", countryCode: "US", timezone: "Pacific/Honolulu" },
  ].map((place) => [place, ...toLocal(Date.now(), place.timezone).split("T")] as const);
  return places.find(([, , time]) => time >= "09:00" && time <= "13:00")!;
}

test("in WebKit, someone signs in, edits their day, opens its papers, and comes back with no server", async ({
  server,
  webKit: { open, run, see, seeInFrame, shot, tap, type },
}) => {
  const [place, date] = findMorning();
  const mina = await server.signUp("Mina Park", { premium: true });
  const tour = await enterTour(mina, { defaultTimezone: place.timezone });
  const leg = await tour.addLeg({ ...place, startDate: date, endDate: date });
  const van = await tour.addEvent({
    legId: leg.id,
    type: "pickup",
    title: "Van to the airport",
    startLocal: `${date}T19:00`,
    locationName: "호텔 남산",
    address: "31 Sowol-ro",
    connectedUserIds: [mina.id],
  });
  const pass = { fileName: "KE017 탑승권.pdf", bytes: await passFor(mina.name) };
  const ticket = await tour.upload({ ...pass, kind: "ticket", date, eventId: van.id, forUserId: mina.id });

  async function seeTicket(picture: string) {
    await see(byId("viewer-drawn"));
    await seeInFrame("//canvas");
    await shot(picture);
  }

  await test.step("sign in", async () => {
    await open(server.url);
    await see(byId("sign-in-email"));
    await shot("1-welcome");
    await type(byId("sign-in-email"), mina.email);
    await tap(byId("sign-in-send"));
    await type(byId("sign-in-code"), await server.inbox.takeCode(mina.email));
    await see(byId("day-row", "19:00"));
    await shot("2-today");
  });

  await test.step("an edit", async () => {
    await tap(byId("day-row", van.title));
    await tap(button("Edit"));
    await type(`//input[@aria-label="Start time"]`, "18:30");
    await see(text("30 min earlier"));
    await shot("3-editor");
    await tap(button("Save changes"));
    await eventually(async () => expect((await tour.read()).events[0].startLocal).toBe(`${date}T18:30`));
    await tap(button("Back"));
    await see(byId("day-row", "18:30"));
  });

  await test.step("the day sheet", async () => {
    await tap(button("Day sheet"));
    await seeInFrame(text("18:30"));
    await shot("4-day-sheet");
    await tap(button("Back"));
  });

  await test.step("a ticket", async () => {
    await open(`${server.url}/documents`);
    await tap(button(`Save offline: ${pass.fileName}`));
    await tap(button("No, thanks"));
    await see(byId("document-row", "Saved"));
    await tap(byId("document-row") + text("KE017"));
    await seeTicket("5-ticket");
  });

  await test.step("a launch with the server stopped", async () => {
    await eventually(async () =>
      expect(await run("return navigator.serviceWorker.controller?.state")).toBe("activated"),
    );
    await server.stop();
    await open(`${server.url}/today`);
    await see(byId("day-row", "18:30"));
    await see(byId("sync-banner"));
    await shot("6-today-offline");
    await open(`${server.url}/tour/${tour.id}/document/${ticket.id}`);
    await seeTicket("7-ticket-offline");
  });
});
