import { bytesOf, HEIC, pdfOfSize, pdfSaying } from "@lobbycall/domain/documents/testing/files";
import { LIMITS } from "@lobbycall/domain/limits";
import { createHash } from "node:crypto";
import { open } from "node:fs/promises";
import { request } from "node:http";
import sharp from "sharp";
import { afterEach, beforeAll, expect, test, vi } from "vitest";

import { aForm, filesOf, upload, uploaded } from "./testing/uploads";
import { outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { multiplyRows, planTour } from "../../testing/tours";

const server = setUpServer();
let url = "";
beforeAll(async () => void (url = `${await server.listen()}/api/v1`));
afterEach(() => vi.restoreAllMocks());

const handle = await open(import.meta.filename);
const fileHandles = Object.getPrototypeOf(handle);
await handle.close();

test("an upload is listed with its size and hash, tells the feed, and downloads as it was sent", async () => {
  const tour = await planTour(server);
  const theo = await tour.join("member");
  const flight = await tour.addEvent();
  const { cursor } = await tour.read(theo);
  const bytes = pdfSaying("34A");
  const { status, body } = await upload(tour, { bytes, eventId: flight.id, forUserId: theo.id });

  expect(status).toBe(201);
  const sha256 = createHash("sha256").update(bytes).digest("hex");
  expect(body.document).toMatchObject({
    sha256,
    sizeBytes: bytes.length,
    forUserId: theo.id,
    uploadedBy: tour.owner.id,
  });
  const news = await tour.read(theo, cursor);
  expect(news.documents).toEqual([body.document]);
  expect(news.changes).toMatchObject([
    { field: "document", eventId: flight.id, oldValue: null, newValue: "ticket.pdf" },
  ]);
  expect((await theo.get(`/documents/${body.document.id}/file`)).bytes).toEqual(Buffer.from(bytes));
});

test("two files with one Korean name, the second decomposed, are listed alike and keep their own bytes", async () => {
  const tour = await planTour(server);
  const name = "탑승권 인천→도쿄 #2 (100%).pdf";
  for (const form of ["NFC", "NFD"]) {
    const document = await uploaded(tour, { fileName: name.normalize(form), bytes: pdfSaying(form) });
    const { headers, bytes } = await tour.owner.get(`/documents/${document.id}/file`);
    expect([document.fileName, bytes]).toEqual([name, Buffer.from(pdfSaying(form))]);
    expect(headers["content-disposition"]).toMatch(/^[ -~]+$/);
    expect(headers["content-disposition"]).toContain(
      "filename*=UTF-8''%ED%83%91%EC%8A%B9%EA%B6%8C%20%EC%9D%B8%EC%B2%9C%E2%86%92%EB%8F%84%EC%BF%84%20%232%20%28100%25%29.pdf",
    );
  }
  expect(filesOf(server, tour)).toHaveLength(2);
});

test("a name keeps its emoji and quotes, and is never used as a path", async () => {
  const tour = await planTour(server);
  const { fileName, storagePath } = await uploaded(tour, { fileName: '../../🎫 "Mina\'s".pdf' });
  expect(fileName).toBe('🎫 "Mina\'s".pdf');
  expect(storagePath).toMatch(/^tours\/[\da-f-]+\/[\da-f-]+$/);
});

test("a PDF named and begun as a web page works as a PDF, and cannot run on our origin", async () => {
  const tour = await planTour(server);
  const bytes = Buffer.concat([bytesOf("<script>alert(1)</script>"), pdfSaying("both")]);
  const { id } = await uploaded(tour, { fileName: "ticket.html", bytes });
  for (const what of ["file", "preview"]) {
    expect((await tour.owner.get(`/documents/${id}/${what}`)).headers).toMatchObject({
      "content-type": "application/pdf",
      "content-disposition": expect.stringMatching(/^attachment;/),
      "x-content-type-options": "nosniff",
      "content-security-policy": "default-src 'none'; sandbox",
    });
  }
});

test("a HEIC that its picker called a JPEG is kept as it is, and shown upright through one JPEG", async () => {
  const tour = await planTour(server);
  const { id, mimeType } = await uploaded(tour, { fileName: "IMG_0412.jpg", bytes: HEIC });
  const preview = () => tour.owner.get(`/documents/${id}/preview`);
  const [first] = await Promise.all([preview(), preview()]);

  expect([mimeType, first.headers["content-type"]]).toEqual(["image/heic", "image/jpeg"]);
  const { data, info } = await sharp(first.bytes).raw().toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 64, height: 128 });
  expect([data[0] > 200, data.at(-1) > 200]).toEqual([true, true]);
  expect((await preview()).bytes).toEqual(first.bytes);
  expect((await tour.owner.get(`/documents/${id}/file`)).bytes).toEqual(Buffer.from(HEIC));
  expect(filesOf(server, tour)).toHaveLength(2);
});

test("the preview of a HEIC that holds no picture says that it is damaged", async () => {
  const tour = await planTour(server);
  const { id } = await uploaded(tour, { bytes: HEIC.slice().fill(0, HEIC[3]) });
  expect(await outcome(tour.owner.get(`/documents/${id}/preview`))).toBe("400 damaged_file");
});

test.each([
  ["400 empty_file", { bytes: new Uint8Array() }],
  ["400 damaged_file", { bytes: pdfSaying("cut off").slice(0, 20) }],
  ["415 unsupported_file", { bytes: bytesOf("<html>Sign in to the Wi-Fi</html>") }],
  ["400 invalid_date", { date: "2027-02-30" }],
  ["400 invalid", { kind: "visa" }],
  ["400 unknown_event", { eventId: crypto.randomUUID() }],
  ["400 unknown_member", { forUserId: crypto.randomUUID() }],
])("an upload answered with %s leaves no record and no file", async (answer, fields) => {
  const tour = await planTour(server);
  expect(await outcome(upload(tour, fields))).toBe(answer);
  expect([(await tour.read()).documents, filesOf(server, tour)]).toEqual([[], []]);
});

test("a request that is not a whole form with one file is refused", async () => {
  const tour = await planTour(server);
  const send = (body, headers?) => outcome(tour.owner.send("POST", `${tour.path}/documents`, body, headers));
  const [none, two] = [aForm(), aForm()];
  none.delete("file");
  two.append("file", new Blob([pdfSaying("second")]), "second.pdf");
  const cutOff = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-%%EOF';

  expect(await send(none)).toBe("400 required");
  expect(await send(two)).toBe("400 invalid");
  expect(await send({ date: "2027-03-05" })).toBe("400 invalid");
  expect(await send(undefined)).toBe("400 invalid");
  expect(await send(cutOff, { "content-type": "multipart/form-data; boundary=x" })).toBe("400 invalid");
  expect(await send(cutOff, { "content-type": "multipart/form-data" })).toBe("400 invalid");
  expect(filesOf(server, tour)).toEqual([]);
});

test("20 MB is taken, and a sender of more hears why not", async () => {
  const tour = await planTour(server);
  async function send(size) {
    const headers = { authorization: `Bearer ${tour.owner.token}` };
    const answer = await fetch(`${url}${tour.path}/documents`, {
      method: "POST",
      headers,
      body: aForm({ bytes: pdfOfSize(size) }),
    });
    return [answer.status, (await answer.json()).error?.code];
  }
  expect(await send(LIMITS.fileBytes + 1)).toEqual([413, "file_too_large"]);
  expect(await send(2 * LIMITS.fileBytes)).toEqual([413, "file_too_large"]);
  expect(await send(LIMITS.fileBytes)).toEqual([201, undefined]);
  expect(filesOf(server, tour)).toHaveLength(1);
});

test("an upload that is dropped halfway leaves nothing behind", async () => {
  const tour = await planTour(server);
  const headers = {
    authorization: `Bearer ${tour.owner.token}`,
    "content-type": "multipart/form-data; boundary=x",
  };
  const sending = request(`${url}${tour.path}/documents`, { method: "POST", headers }).on("error", () => {});
  sending.write(
    `--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n${"%PDF-".repeat(9999)}`,
  );
  await expect.poll(() => filesOf(server, tour)).toHaveLength(1);
  sending.destroy();
  await expect.poll(() => filesOf(server, tour)).toEqual([]);
  expect((await tour.read()).documents).toEqual([]);
});

test("an upload that is sent again, even at the same moment, makes one document and one entry", async () => {
  const tour = await planTour(server);
  const send = () => uploaded(tour, { uploadId: "V1StGXR8" });
  const answers = [...(await Promise.all([send(), send()])), await send()];
  const { documents, changes } = await tour.read();
  expect(answers).toEqual([documents[0], documents[0], documents[0]]);
  expect([documents.length, changes.length, filesOf(server, tour).length]).toEqual([1, 1, 1]);
});

test.each(["appendFile", "sync"])(
  "a disk that is full at %s fails that upload clearly, and no other",
  async (call) => {
    const tour = await planTour(server);
    vi.spyOn(fileHandles, call).mockRejectedValueOnce(Object.assign(new Error("full"), { code: "ENOSPC" }));
    expect(await outcome(upload(tour))).toBe("503 storage_unavailable");
    expect([(await tour.read()).documents, filesOf(server, tour)]).toEqual([[], []]);
    expect(await outcome(upload(tour))).toBe("201");
  },
);

test("a tour holds 5,000 documents", async () => {
  const tour = await planTour(server);
  await upload(tour);
  await multiplyRows(server, "documents", tour.id, LIMITS.documentsPerTour - 2);
  expect([await outcome(upload(tour)), await outcome(upload(tour))]).toEqual([
    "201",
    "400 too_many_documents",
  ]);
});
