import { compare } from "@lobbycall/domain/review/compare";
import { beginReview } from "@lobbycall/domain/review/corrections";
import { exportRows } from "@lobbycall/domain/sheets/exportRows";
import { pasted, scheduleOf } from "@lobbycall/domain/sheets/testing/sampleSheets";
import { BAND, EMPTY_TOUR, saved } from "@lobbycall/domain/sheets/testing/sheetReview";
import { aLeg, anEvent, TOUR_ID } from "@lobbycall/domain/testing/records";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import { randomBytes } from "node:crypto";
import { expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";

import { readSheetFile } from "./readFile";
import { readTextTable } from "./textTable";
import { openWorkbook } from "./workbook";
import { writeWorkbook } from "./writeWorkbook";

const read = (bytes, format, choices = {}) =>
  readSheetFile(Buffer.from(bytes), {
    format,
    choices,
    tour: EMPTY_TOUR,
    fileName: "tour",
    today: "2027-01-09",
  });
const codeOf = (reading) =>
  reading.then(
    () => "read",
    ({ code }) => code,
  );

const ROWS = [
  ["날짜", "시간", "일정", "장소"],
  ["2027-03-05", "19:00", "공연", "올림픽홀, 서울"],
  ["2027-03-06", "15:00", "리허설", "벡스코, 부산"],
];
const written = (delimiter, end = "\n") =>
  ROWS.map((row) => row.map((cell) => (cell.includes(delimiter) ? `"${cell}"` : cell)).join(delimiter)).join(
    end,
  );

test.each([
  ["commas", Buffer.from(written(","))],
  ["semicolons under a title", Buffer.from(`Spring, 2027\n${written(";", "\r\n")}`)],
  ["a byte-order mark", Buffer.from(`\ufeff${written(",")}`)],
  ["Korean Excel's encoding", iconv.encode(written(",", "\r\n"), "cp949")],
  ["Excel's Unicode text", iconv.encode(`\ufeff${written("\t")}`, "utf16le")],
])("a text with %s has the same cells", (_, bytes) => {
  expect(readTextTable(bytes).slice(-3)).toEqual(ROWS);
});

test.each([
  ["서울,Olympic Hall", "cp949"],
  ["Busan,KBS홀", "cp949"],
  ["Köln,Große Freiheit", "win1252"],
  ["PORTO,ESTAÇÃO VELHA", "win1252"],
  ["Montréal,Café Campus", "utf8"],
])("a few words such as %s keep their letters in %s", (cells, encoding) => {
  const bytes = iconv.encode(`Date,City,Venue\n2027-03-15,${cells}`, encoding);
  expect(readTextTable(bytes)[1].slice(1).join()).toBe(cells);
});

test("letters that came out garbled are flagged, and an open quote swallows no row", async () => {
  const { events } = await read(Buffer.from("Date,City,Venue\n2027-03-15,Seoul,¿Ã¸²ÇÈÈ¦"), "text");
  expect(events[0].doubts).toEqual([{ field: "title", reason: "garbled" }]);
  expect(readTextTable(Buffer.from('a\t"Heroes\nb\tc'))).toEqual([
    ["a", '"Heroes'],
    ["b", "c"],
  ]);
  expect(await codeOf(read(Buffer.from('x,y\na,"Heroes\nb,c'), "text"))).toBe("damaged_file");
});

test("a workbook's date, time and merged cells are read, from the sheet that has a schedule", async () => {
  const time = (hours) => ({ value: hours / 24, type: Number, format: "[h]:mm" });
  const merged = (value, more = {}) => ({ value, rowSpan: 3, ...more });
  const schedule = [
    ["Date", "City", "Party", "Time", "Event"],
    [
      merged(new Date("2027-03-05"), { type: Date, format: "dd/mm/yyyy" }),
      merged("Seoul"),
      merged("Band"),
      time(9 + 10 / 60),
      "Lobby call",
    ],
    [null, null, null, time(19 + 50 / 60), "Show"],
    [null, null, null, time(25.5), "Bus call"],
  ];
  const bytes = await writeExcelFile([
    { sheet: "R&D", data: [["Rider", "Water"]] },
    { sheet: "일정", data: schedule },
  ]).toBuffer();
  const { layout, events } = await read(bytes, "xlsx");
  expect(layout).toMatchObject({ sheetNames: ["R&D", "일정"], sheet: 1, openDate: null });
  expect(events).toMatchObject(
    ["05T09:10", "05T19:50", "06T01:30"].map((start) => ({
      date: "2027-03-05",
      startLocal: `2027-03-${start}`,
      timezone: "Asia/Seoul",
      partyIds: [BAND],
      doubts: [],
    })),
  );
  expect((await read(bytes, "xlsx", { sheet: 0 })).events).toEqual([]);
});

test("a file that is too long, too large unpacked, cut off or no spreadsheet is refused by its cause", async () => {
  const long = await writeExcelFile(scheduleOf(2600).map((row) => row.slice(0, 2))).toBuffer();
  // The archive's index states the size, which spares the test from making that much.
  const huge = Buffer.from(zipSync({ "xl/workbook.xml": randomBytes(200_000) }));
  huge.writeUInt32LE(101 * 2 ** 20, huge.lastIndexOf("PK\x01\x02") + 24);
  const readings = [
    read(long, "xlsx"),
    read(pasted(scheduleOf(2600)), "text"),
    read(huge, "xlsx"),
    read(long.subarray(0, 900), "xlsx"),
    read(zipSync({ "content.xml": strToU8("") }), "xlsx"),
  ];
  expect(await Promise.all(readings.map(codeOf))).toEqual([
    "too_many_rows",
    "too_many_rows",
    "sheet_too_large",
    "damaged_file",
    "unsupported_file",
  ]);
});

test("an export holds no formula, and its texts come back to the letter", async () => {
  const event = anEvent({
    title: '=HYPERLINK("x")',
    contactPhone: "+82 10-1234-5678",
    notes: "@all <b>&amp;\n-1 _x0041_ 007 🎸",
  });
  const rows = exportRows({ ...EMPTY_TOUR, legs: [aLeg()], events: [event] }, "ko");
  const bytes = await writeWorkbook(rows);
  expect(strFromU8(unzipSync(bytes)["xl/worksheets/sheet1.xml"])).not.toContain("<f");
  expect(await openWorkbook(bytes)[0].read()).toEqual(rows);
});

test("a row with struck-out text is flagged, unless it says that it is cancelled", async () => {
  const plain = (row) => row.map((value) => ({ value }));
  const struck = (row) => row.map((value) => ({ value, textDecoration: { strikethrough: true } }));
  const files = unzipSync(
    await writeExcelFile([
      plain(["Spring"]),
      [null],
      plain(["Date", "Time", "Event", "City", "Status"]),
      plain(["2027-03-05", "19:00", "Show", "Seoul"]),
      [null],
      struck(["2027-03-06", "19:00", "Show", "Seoul"]),
      struck(["2027-03-07", "19:00", "Show", "Seoul", "Cancelled"]),
      [...plain(["2027-03-08", "19:00", "Show", "Seoul"]), ...struck([undefined])],
      plain(["2027-03-09", "19:00", "Rehearsal", "Seoul"]),
    ]).toBuffer(),
  );
  const strings = strFromU8(files["xl/sharedStrings.xml"]);
  files["xl/sharedStrings.xml"] = strToU8(
    strings.replace(/<t[^>]*>Rehearsal<\/t>/, "<r><rPr><strike/></rPr>$&</r>"),
  );
  const draft = await read(zipSync(files), "xlsx");
  const { events } = draft;
  const flagged = events.filter(({ doubts }) => doubts.some(({ reason }) => reason === "struck_out"));
  expect(flagged.map(({ date }) => date)).toEqual(["2027-03-06", "2027-03-09"]);
  expect(events.map(({ cancelled }) => cancelled)).toEqual([false, false, true, false, false]);

  const tour = saved("Date|Time|Event|City\n2027-03-06|19:00|Show|Seoul");
  const { verdicts } = compare(beginReview(draft, "tour", TOUR_ID), tour);
  expect(verdicts[1]).toMatchObject({ state: "same", doubts: [{ reason: "struck_out" }] });
});
