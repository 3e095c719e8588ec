import { checkFile } from "@lobbycall/domain/documents/fileType";
import { HEIC, pdfSaying } from "@lobbycall/domain/documents/testing/files";
import { aCopy, aDocument, OWNER_ID } from "@lobbycall/domain/testing/records";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import PhoneFormData from "react-native/Libraries/Network/FormData";

import { deviceFileStore as fileStore } from "./fileStore";
import { pickFiles, pickPhotos, textAsFile } from "./pickers";
import { sha256 } from "./sha256";
import { shareFile } from "./shareFile";
import { documentsApi } from "../../api/documents";
import { statusOf } from "../store/files/filesState";
import { totalBytes } from "../store/files/offlineFile";
import { createSavedFiles } from "../store/files/savedFiles";
import { createSeededStore } from "../store/seededStore";

// The file system is expo-file-system's own, in memory.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-crypto", () => jest.requireActual("./testing/expoCrypto"));

afterEach(async () => {
  await fileStore.clear();
  jest.restoreAllMocks();
});

function cached(folder, name, bytes) {
  const file = new File(Paths.cache, folder, name);
  file.parentDirectory.create({ idempotent: true });
  file.write(bytes);
  return file;
}

test("after an update has moved the app's folder, a saved file opens and a lost one is no longer counted", async () => {
  const [before, after] = ["AAAA", "BBBB"].map((name) => `file:///app/${name}/Documents/`);
  const folder = jest.spyOn(Paths, "document", "get").mockImplementation(() => new Directory(before));
  const bytes = pdfSaying("booking");
  const facts = { date: "2027-06-18", sizeBytes: bytes.length, sha256: await sha256(bytes) };
  const [hotel, train] = ["hotel.pdf", "train.pdf"].map((fileName) => aDocument({ ...facts, fileName }));
  const seed = {
    me: { user: { id: OWNER_ID } },
    copies: [aCopy({ documents: [hotel, train] })],
    now: Date.now,
  };
  const launch = (backend) =>
    createSavedFiles({ app: createSeededStore({ ...seed, backend }), fileStore, sha256 });
  await launch({ documents: { download: async () => bytes } }).save([hotel, train]);

  new Directory(after, "saved").create({ intermediates: true });
  for (const file of new Directory(before, "saved").list()) {
    if (file.name.includes(train.id)) file.delete();
    else file.moveSync(new File(after, "saved", file.name));
  }
  folder.mockImplementation(() => new Directory(after));

  const offline = launch({});
  expect((await offline.readSaved(hotel.id)).bytes).toEqual(bytes);
  expect([hotel, train].map((document) => statusOf(offline.getState(), document))).toEqual([
    "saved",
    "unsaved",
  ]);
  expect(totalBytes(Object.values(offline.getState().files))).toBe(bytes.length);
});

test("a write that fills the disk leaves no half file", async () => {
  jest.spyOn(File.prototype, "write").mockImplementation(() => {
    throw new Error("No space left on device");
  });
  await expect(fileStore.write("ticket", pdfSaying("34A"))).rejects.toThrow("No space");
  expect([await fileStore.list(), await fileStore.read("ticket")]).toEqual([[], null]);
});

test("a file is shared under its own name, and clearing takes that copy and the pickers' too", async () => {
  const picked = cached("DocumentPicker", "copy.pdf", pdfSaying("34A"));
  await shareFile("탑승권 #2 (100%).pdf", "application/pdf", pdfSaying("34A"));
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const shared = new File(uri);
  expect([shared.name, mimeType, await shared.bytes()]).toEqual([
    "탑승권 #2 (100%).pdf",
    "application/pdf",
    pdfSaying("34A"),
  ]);

  await fileStore.clear();
  expect([shared.exists, picked.exists]).toEqual([false, false]);
});

test("the copy that was last shared goes when a tour does, since it may be that tour's", async () => {
  const app = createSeededStore({ me: { user: { id: OWNER_ID } }, copies: [], now: Date.now });
  await shareFile("Day sheet.pdf", "application/pdf", pdfSaying("Hotel Maru"));
  await createSavedFiles({ app, fileStore, sha256 }).wipe(aCopy().tour.id);
  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});

test("a photo that the picker calls a JPEG is checked by its bytes", async () => {
  const { uri } = cached("ImagePicker", "copy.jpg", HEIC);
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri, fileName: "IMG_0412.jpg", mimeType: "image/jpeg" }],
  });
  const [photo] = await pickPhotos({ multiple: true });
  expect([photo.name, await checkFile(photo)]).toEqual(["IMG_0412.jpg", "image/heic"]);
});

test("a picked file is sent from where it lies, with its name unescaped, and cancelling picks nothing", async () => {
  const { uri } = cached("DocumentPicker", "copy.pdf", pdfSaying("34A"));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri, name: "탑승권 100%.pdf" }] });
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  globalThis.FormData = PhoneFormData;

  const [file] = await pickFiles({ multiple: false });
  const parts = await documentsApi({ json: async (_, { data }) => data.getParts() }).replace("id", file);
  expect(parts).toMatchObject([
    { fieldName: "fileName", string: "탑승권 100%.pdf" },
    { fieldName: "file", uri },
  ]);
  expect(await pickFiles({ multiple: false })).toEqual([]);
});

test("pasted rows are sent from a file, which holds only the last of them", async () => {
  textAsFile("Date\tCity\tVenue", "rows.tsv");
  const file = textAsFile("날짜\t도시", "rows.tsv");
  expect(Buffer.from(await file.read(0, file.sizeBytes)).toString()).toBe("날짜\t도시");
  expect(file.part).toMatchObject({ uri: expect.stringMatching(/^file:.*rows\.tsv$/) });
});
