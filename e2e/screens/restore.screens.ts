import { rename, rm } from "node:fs/promises";
import path from "node:path";

import { paper } from "../../dev/demo/papers";
import { enterTour } from "../../dev/enterTour";
import { scratchFolder } from "../../dev/processes";
import { runCommand } from "../../dev/releasedServer";
import { createTestDatabase } from "../../server/testing/databases";
import { enterMailedCode } from "../support/app";
import { SERVER_CLOCK } from "../support/clock";
import { dayRow } from "../support/offline";
import { button, plannedTour } from "../support/planning";
import { expect, test } from "../support/screens";
import { untilStored } from "../support/stored";

test("a restored backup: what went back, and sending it again", async ({
  people,
  server,
  shot,
  t,
  allowProblem,
}) => {
  // A server that is stopping answers 503.
  allowProblem(/ERR_|40[14]|status of 503/);
  const { tour, owner: mina, show } = await plannedTour(people);
  const pickup = await tour.addEvent({
    legId: show.legId,
    type: "pickup",
    title: "Van to the hall",
    startLocal: "2027-03-04T08:00",
    locationName: "Hotel Namsan",
    address: "31 Sowol-ro, Seoul",
  });
  const [theo, joon] = [await people.create("Theo Kim"), await people.create("Joon Lee")];
  await tour.addMember(theo, "editor");
  await tour.addMember(joon, "member");
  const morning = { now: "2027-03-04T06:12+09:00", timezoneId: "Asia/Seoul", path: "/today" };
  const [page, crew] = [await people.signIn(mina, morning), await people.signIn(joon, morning)];
  const backup = path.join(scratchFolder(), "tours.tar.gz");
  await runCommand(["backup", backup], { ...SERVER_CLOCK, DATA_DIR: server.dataDir });

  await tour.editEvent(pickup.id, { startLocal: "2027-03-04T06:30" });
  await mina.api.delete(`${tour.path}/members/${theo.id}`);
  await tour.addEvent({
    legId: show.legId,
    type: "call_time",
    title: "Radio interview",
    startLocal: "2027-03-04T11:00",
    locationName: "Studio 2",
  });
  const sora = await people.create("Sora Han");
  const clubs = await enterTour(sora, { name: "Club Dates" });
  await clubs.addLeg({ city: "Daegu", countryCode: "KR", startDate: "2027-03-04", endDate: "2027-03-05" });
  await clubs.upload({
    date: "2027-03-04",
    kind: "ticket",
    fileName: "KTX 103.pdf",
    bytes: await paper("KTX 103", []),
  });
  const newcomer = await people.signIn(sora, { ...morning, path: "/documents" });
  await newcomer.getByRole("button", { name: t("documents.ready.save") }).click();
  await expect(newcomer.getByText(t("documents.status.saved"), { exact: true }).first()).toBeVisible();
  const autumn = await enterTour(mina, { name: "Autumn Tour" });
  await autumn.addLeg({ city: "Busan", countryCode: "KR", startDate: "2027-10-01", endDate: "2027-10-02" });
  await page.reload();
  await untilStored(page, `${autumn.id}/head`);
  for (const phone of [page, crew]) await expect(dayRow(phone, "Radio interview")).toBeVisible();

  const { dataDir } = await createTestDatabase(null);
  await runCommand(["restore", backup], { ...SERVER_CLOCK, DATA_DIR: dataDir });
  await server.stop();
  await rm(server.dataDir, { recursive: true });
  await rename(dataDir, server.dataDir);
  await server.start();

  const banner = (phone) => phone.getByTestId("rollback-banner").filter({ visible: true });
  await expect(banner(crew)).toContainText(t("rollback.differences", { count: 3 }), { timeout: 60_000 });
  await shot(crew, "restore-today");
  await banner(crew).click();
  await expect(crew.getByTestId("loss").first()).toContainText(/06:30.*08:00/);
  await shot(crew, "restore-crew");

  await expect(banner(page)).toContainText(t("rollback.differences", { count: 3 }), { timeout: 60_000 });
  await page.reload();
  await banner(page).click();
  await expect(page.getByRole("dialog")).toContainText("Theo Kim");
  await shot(page, "restore-owner");
  await button(page, t("crew.remove.action")).click();
  await expect(page.getByText(t("crew.remove.question", { name: "Theo Kim" }))).toBeVisible();
  await button(page, t("crew.remove.action")).last().click();
  await expect(page.getByText("Theo Kim")).toHaveCount(0);
  await button(page, t("rollback.send", { count: 2 })).click();
  await expect(dayRow(crew, "Radio interview")).toBeVisible();
  await expect(banner(crew)).toHaveCount(0);

  await expect(banner(page)).toContainText("Autumn Tour");
  await expect(banner(page)).toContainText(t("rollback.differences", { count: 1 }));
  await banner(page).click();
  await expect(button(page, t("rollback.createAgain"))).toBeVisible();
  await shot(page, "restore-tour-gone");
  await button(page, t("rollback.createAgain")).click();
  await expect(banner(page)).toHaveCount(0);
  await expect.poll(async () => (await autumn.read()).legs).toMatchObject([{ city: "Busan" }]);

  await newcomer.goto("/today");
  await expect(newcomer.getByText(t("rollback.accountGone"))).toBeVisible();
  await shot(newcomer, "restore-account-gone");
  await enterMailedCode(newcomer, server.inbox, sora.email);
  await newcomer.getByRole("textbox", { name: t("account.profile.name") }).fill("Sora Han");
  await newcomer.keyboard.press("Enter");
  await button(newcomer, t("practice.skip")).click();
  await banner(newcomer).click();
  await expect(button(newcomer, t("rollback.document.share"))).toBeVisible();
  await shot(newcomer, "restore-new-account");
  const download = newcomer.waitForEvent("download");
  await button(newcomer, t("rollback.document.share")).click();
  expect((await download).suggestedFilename()).toBe("KTX 103.pdf");
  await button(newcomer, t("rollback.createAgain")).click();
  await expect(banner(newcomer)).toContainText(t("rollback.differences", { count: 1 }));
});
