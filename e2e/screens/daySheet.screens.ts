import { PDFDocument } from "pdf-lib";

import { inRoot } from "../../scripts/lib/paths.js";
import { button } from "../support/documents";
import { loseSignal } from "../support/offline";
import { expect, test } from "../support/screens";
import { countTaps } from "../support/taps";
import { enterWorldTour, SHOW_DAY } from "../support/worldTour";

test("tomorrow's sheet of 20 events prints offline in three taps, on one page of A4 or Letter", async ({
  people,
  shot,
  t,
  language,
}) => {
  const { say, manager, band, crew, ...tour } = await enterWorldTour(people, language);
  const day = await tour.eventsOn(SHOW_DAY);
  const { id, legId, locationName, address } = day.find(({ type }) => type === "show");
  const stay = (await tour.eventsOn("2027-03-04")).at(-1);
  const stage = { contactName: say("Stage door", "무대 출입구"), contactPhone: "+82 2-0000-0199" };
  await tour.editEvent(id, {
    ...stage,
    localAddress: "서울 송파구 올림픽로 424",
    notes: say("Curfew at 21:30 sharp.", "21:30에는 반드시 끝내야 해요."),
  });
  await tour.editEvent(stay.id, {
    localAddress: "서울 마포구 양화로 112",
    contactPhone: "+82 2-0000-0112",
    endLocal: "2027-03-07T08:00",
  });
  await tour.editEvent(day[1].id, {
    contactName: say("Mr Oh", "오 기사님"),
    contactPhone: "+82 10-0000-0150",
    notes: say("Dock 2, at the back.\nBring your pass.", "뒤쪽 2번 하역장\n출입증을 챙기세요."),
  });
  await tour.editEvent(day[6].id, { cancelled: true });
  await tour.editEvent(day[8].id, { unconfirmedFields: ["startLocal"] });
  const radio = {
    locationName: say("Radio Han, studio 4", "라디오 한 4스튜디오"),
    address: "13 Yeouigongwon-ro, Yeongdeungpo-gu, Seoul",
  };
  for (const [time, title, place] of [
    ["10:30", say("Radio interview", "라디오 인터뷰"), radio],
    ["11:00", say("Rigging check with the fire marshal", "소방 담당자와 리깅 점검")],
    ["12:30", say("Lunch", "점심 식사")],
    ["13:15", say("Line check", "라인 체크")],
    ["16:05", say("Support act’s soundcheck", "오프닝 팀 사운드체크")],
    ["17:30", say("Security briefing", "보안 회의")],
    ["18:20", say("Support act", "오프닝 공연")],
  ] as const)
    await tour.addEvent({
      legId,
      type: "call_time",
      title,
      startLocal: `${SHOW_DAY}T${time}`,
      locationName,
      address,
      ...place,
    });
  for (const [index, person] of [manager, ...band, ...crew].entries()) {
    const job =
      index === 0 ? say("Tour manager", "투어 매니저") : index % 3 === 0 ? say("Lights", "조명") : null;
    await manager.api.patch(`${tour.path}/members/${person.id}`, {
      job,
      phone: `+82 10-0000-00${10 + index}`,
    });
  }

  const page = await people.signIn(manager, { now: "2027-03-04T21:00+09:00", path: "/today" });
  await expect(page.getByTestId("day-row").first()).toBeVisible();
  await loseSignal(page);
  const printer = await page.evaluateHandle(() => {
    const jobs: string[] = [];
    window.print = () => void jobs.push(document.getElementById("paper").textContent);
    return jobs;
  });
  async function countPages(name: string, format: string) {
    const path = inRoot("screens", "paper", `${name}-${format}.${language}.pdf`);
    return (await PDFDocument.load(await page.pdf({ path, format }))).getPageCount();
  }

  const taps = await countTaps(page, async () => {
    await page.getByRole("button", { name: t("today.nextDay", { day: "" }) }).click();
    // The browser's own Print command gives the same sheet.
    expect(await countPages("from-today", "A4")).toBe(1);
    await expect(page.locator("#paper tbody")).toHaveCount(20);
    await button(page, t("daySheet.title")).click();
    await button(page, t("daySheet.printOrSave")).click();
  });
  expect(taps).toBe(3);
  expect((await printer.jsonValue()).map((text) => text.split(address).length - 1)).toEqual([1]);
  expect([await countPages("day-sheet", "A4"), await countPages("day-sheet", "Letter")]).toEqual([1, 1]);
  await shot(page, "day-sheet");

  await page.getByRole("switch", { name: t("daySheet.forVenue") }).click();
  expect(await countPages("for-the-venue", "Letter")).toBe(1);
  await expect(page.locator("#paper")).not.toContainText(stay.locationName);
});
