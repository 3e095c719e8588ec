import { catchLinks } from "../support/guards";
import { button, expectSaved, plannedTour, textbox } from "../support/planning";
import { expect, test } from "../support/screens";

const SIGNS = {
  japanese: [
    "Asia/Tokyo",
    "2-1-39 Shikitsuhigashi, Naniwa-ku, Osaka",
    "ホテル月影なんば\n〒556-0012 大阪府大阪市浪速区敷津東2丁目1-39（関係者入口）",
  ],
  chinese: [
    "Asia/Shanghai",
    "1200 Shibo Avenue, Pudong, Shanghai",
    "上海月影大酒店\n上海市浦东新区世博大道1200号，北门",
  ],
  thai: [
    "Asia/Bangkok",
    "99 Popular Road, Pak Kret, Nonthaburi",
    "โรงแรมแสงจันทร์ริมน้ำ\n99 ถนนป๊อปปูล่า ตำบลบ้านใหม่อำเภอปากเกร็ดจังหวัดนนทบุรี 11120",
  ],
  arabic: [
    "Asia/Dubai",
    "12 Sheikh Zayed Road, Dubai",
    "فندق ضوء القمر\n12 شارع الشيخ زايد، المركز التجاري الأول، دبي",
  ],
  korean: ["Asia/Seoul", "45 Yanghwa-ro, Mapo-gu, Seoul", "달빛 호텔 마포\n서울특별시 마포구 양화로 45"],
  latin: ["Europe/Brussels", "Anspachlaan 110, 1000 Brussel", null],
};

test("what the editor and a copy ask about places", async ({ people, shot, t }) => {
  const { tour, seoul, hotel, open } = await plannedTour(people);
  const inSeoul = { legId: seoul.id, startLocal: "2027-03-04T16:00" };
  await tour.addEvent({
    ...inSeoul,
    type: "pickup",
    title: "Van",
    locationName: "Hotel Namsan",
    destinationName: "Starlight Hall",
  });
  await tour.addEvent({
    ...inSeoul,
    type: "call_time",
    title: "Lobby call",
    startLocal: "2027-03-04T15:45",
    locationName: "Hotel Namsan",
  });
  const page = await open(`/event/${hotel.id}`);
  const links = await catchLinks(page);
  const centre = (locator) => locator.evaluate((element) => element.scrollIntoView({ block: "center" }));

  await button(page, t("common.edit")).click();
  await textbox(page, t("editor.where.only.local")).fill(
    "[네이버 지도]\n남산 호텔\n서울 중구 소월로 31\nhttps://naver.me/xAbC123",
  );
  await textbox(page, t("editor.where.only.pin")).fill("35.1, 129.04");
  await button(page, t("editor.saveChanges")).click();
  await centre(button(page, t("editor.pin.confirm")));
  await shot(page, "place-far-pin");
  await button(page, t("editor.pin.confirm")).click();
  await button(page, t("editor.pin.remove")).click();
  await button(page, t("editor.saveChanges")).click();
  await expect(button(page, t("offers.saveEvents", { count: 3 }))).toBeEnabled();
  await shot(page, "place-update-others");
  await button(page, t("offers.saveEvents", { count: 3 })).click();
  await expectSaved(tour, {
    title: "Van",
    address: hotel.address,
    localAddress: "남산 호텔\n서울 중구 소월로 31",
  });
  await shot(page, "place-local-address");
  await page.getByTestId("open-maps").last().click();
  await button(page, /^(KakaoMap|카카오맵)/).click();
  await expect.poll(() => links.map(decodeURIComponent)).toEqual([expect.stringContaining("소월로 31")]);

  await page.goto("/");
  await button(page, t("today.copyDay")).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: / 7( March|일)/ })
    .click();
  await textbox(page, t("editor.copy.venue.name", { city: "Los Angeles" })).fill("윌턴 극장");
  await shot(page, "place-copy-asks");
  await button(page, t("editor.copy.confirm", { count: 3 })).click();
  await expectSaved(tour, {
    title: "Van",
    date: "2027-03-07",
    locationName: null,
    destinationName: "윌턴 극장",
  });
});

test("the sign for the driver in each script", async ({ people, shot }) => {
  const { tour, seoul, path, open } = await plannedTour(people);
  const signs = await Promise.all(
    Object.entries(SIGNS).map(([title, [timezone, address, localAddress]]) => {
      const place = { locationName: "Moonlight Hotel", address, localAddress };
      return tour.addEvent({
        legId: seoul.id,
        type: "call_time",
        title,
        date: "2027-03-04",
        timezone,
        ...place,
      });
    }),
  );
  const page = await open();
  for (const { id, title, address } of signs) {
    await page.goto(`${path}/event/${id}/driver/start`);
    await expect(page.getByText(address).last()).toBeVisible();
    await shot(page, `driver-${title}`, { typed: await page.locator("main [lang]").allTextContents() });
  }
});
