import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { LIMITS } from "../limits";
import { bytesSource, checkFile } from "./fileType";
import { bytesOf, HEIC, JPEG, pdfOfSize, pdfSaying, PNG } from "./testing/files";

function join(first: Uint8Array, second: Uint8Array) {
  const both = new Uint8Array(first.length + second.length);
  both.set(first);
  both.set(second, first.length);
  return both;
}

const verdict = (...parts: Uint8Array[]) =>
  checkFile(bytesSource(parts.reduce(join, new Uint8Array()))).catch(
    (error) => error.code ?? Promise.reject(error),
  );

describe.each([
  ["application/pdf", pdfSaying("ticket").subarray(0, -1)],
  ["image/jpeg", JPEG],
  ["image/png", PNG],
  ["image/heic", HEIC],
])("%s", (type, bytes) => {
  test("is told from its bytes, whatever follows its end", async () => {
    expect(await verdict(bytes)).toBe(type);
    for (const padding of [1, 16 * 1024 - 1, 100_000])
      expect(await verdict(bytes, new Uint8Array(padding))).toBe(type);
  });

  test("is refused when cut off", async () => {
    for (const length of [20, Math.floor(bytes.length / 2), bytes.length - 1]) {
      expect(await verdict(bytes.subarray(0, length))).toBe("damaged_file");
    }
  });
});

test("a PDF may begin anywhere in the first 1,024 bytes", async () => {
  expect(await verdict(new Uint8Array(1023), pdfSaying("late"))).toBe("application/pdf");
  expect(await verdict(new Uint8Array(1024), pdfSaying("too late"))).toBe("unsupported_file");
});

test("an early end marker does not hide that the rest was cut off", async () => {
  expect(await verdict(pdfSaying("linearised"), bytesOf("2 0 obj\n(seat"))).toBe("damaged_file");
  const withThumbnail = [bytesOf("\xFF\xD8\xFF\xE1\x00\x06\xFF\xD8\xFF\xD9"), JPEG.subarray(2, -2)];
  expect(await verdict(...withThumbnail)).toBe("damaged_file");
  expect(await verdict(...withThumbnail, JPEG.subarray(-2))).toBe("image/jpeg");
});

test.each([
  ["a web page", "<!doctype html><script>alert(1)</script>"],
  ["a drawing that can hold a script", "<svg xmlns='http://www.w3.org/2000/svg'/>"],
  ["a program", "MZ\x90\x00\x03"],
  ["a video in HEIC's container", "\0\0\0\x10ftypmp42\0\0\0\0"],
  ["an AVIF picture", "\0\0\0\x14ftypmif1\0\0\0\0avif"],
])("%s is not supported", async (_, text) => {
  expect(await verdict(bytesOf(text))).toBe("unsupported_file");
});

test("a file holds from one byte to 20 MB", async () => {
  expect(await verdict()).toBe("empty_file");
  expect(await verdict(pdfOfSize(LIMITS.fileBytes))).toBe("application/pdf");
  expect(await verdict(pdfOfSize(LIMITS.fileBytes + 1))).toBe("file_too_large");
});

test("whatever follows a known beginning gets a verdict", async () => {
  const starts = fc.constantFrom("%PDF-", "\xFF\xD8\xFF", "\x89PNG\r\n\x1A\n", "\0\0\0\x01ftypheic");
  const property = fc.asyncProperty(starts, fc.uint8Array({ maxLength: 200 }), async (start, rest) => {
    expect(await verdict(bytesOf(start), rest)).toMatch(/^(damaged_file|image\/\w+|application\/pdf)$/);
  });
  await fc.assert(property, { seed: 5 });
});
