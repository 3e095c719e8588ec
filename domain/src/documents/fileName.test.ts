import { expect, test } from "vitest";

import { cleanFileName, exportedFileName } from "./fileName";

test.each([
  ["탑승권 인천→도쿄 #2 (100%).pdf".normalize("NFD"), "탑승권 인천→도쿄 #2 (100%).pdf"],
  ['🎫 "Mina\'s" pass.pdf', '🎫 "Mina\'s" pass.pdf'],
  ["../../etc/passwd", "passwd"],
  ["C:\\Users\\mina\\pass.pdf", "pass.pdf"],
  [" two\r\nlines\0.pdf ", "two lines.pdf"],
  ["pass\u202Efdp.exe", "passfdp.exe"],
  ["..", "file"],
  ["", "file"],
])("a file sent as %j is listed as %j", (sent, listed) => {
  expect(cleanFileName(sent)).toBe(listed);
});

test("an overlong name is cut between characters, and keeps its extension", () => {
  expect(cleanFileName(`${"🎫".repeat(300)}.pdf`)).toBe(`${"🎫".repeat(196)}.pdf`);
  expect(
    new TextEncoder().encode(exportedFileName("🎫".repeat(196), "image/jpeg")).length,
  ).toBeLessThanOrEqual(255);
});

test.each([
  ["IMG_0412.HEIC", "image/jpeg", "IMG_0412.jpg"],
  ["Scan.JPEG", "image/jpeg", "Scan.JPEG"],
  ["Train 05.03.2027", "application/pdf", "Train 05.03.2027.pdf"],
  ['[대한항공] "탑승권".html', "application/pdf", "_대한항공_ _탑승권_.pdf"],
])("%s, a %s, is shared as %s", (name, type, shared) => {
  expect(exportedFileName(name, type)).toBe(shared);
});
