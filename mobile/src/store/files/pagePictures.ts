import { type Itinerary, itineraryOf } from "@lobbycall/domain/day/itinerary";
import { findMyPage, type Seeker } from "@lobbycall/domain/documents/myPage";
import { type Filed, shelfOf } from "@lobbycall/domain/documents/shelf";
import { flightOf } from "@lobbycall/domain/flights/hop";
import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex } from "@noble/hashes/utils";

import type { OfflineFile } from "./offlineFile";
import type { SavedFiles } from "./savedFiles";
import { logged } from "../../device/errorLog";
import type { PdfReader } from "../../types/pdfReader";
import type { AppStore } from "../appStore";
import type { Preferences } from "../preferences";
import type { AppState } from "../state";

/** Starting pdf.js is heavy, so it waits for the screen that a launch or a tap is drawing. */
const DELAY_MS = 400;
const NO_PICTURE = { page: 0, pageCount: 0, certainty: "none", bytes: new Uint8Array() } as const;

/** A choice of page holds for one version of a file: the next may be in another order. */
export const versionKey = (documentId: string, hash: string) => `${documentId}/${hash.slice(0, 12)}`;

export function seekerOf(
  { userId, members }: Itinerary,
  { document, event }: Filed,
  hash: string,
  myPages: Preferences["myPages"],
): Seeker {
  const flightNumber = event ? flightOf(event)?.flightNumber : undefined;
  return { userId, people: members, flightNumber, chosenPage: myPages[versionKey(document.id, hash)] };
}

/** Stands for what a page was picked by. Once that differs, the picture may be of the wrong page. */
export function basisOf({ userId, people, flightNumber, chosenPage }: Seeker): string {
  const me = people.find((person) => person.userId === userId);
  return bytesToHex(
    sha256(JSON.stringify([me?.ticketName, me?.displayName, flightNumber, chosenPage])),
  ).slice(0, 8);
}

/** Null unless the file is a PDF ticket or voucher of mine. */
function seekerFor({ copies, me, preferences }: AppState, file: OfflineFile): Seeker | null {
  const copy = copies[file.tourId];
  if (!copy || me?.user.id !== file.userId || file.mimeType !== "application/pdf") return null;
  const itinerary = itineraryOf(copy, file.userId);
  const filed = shelfOf(itinerary, copy.documents).byId.get(file.documentId);
  if (!filed?.isMine || filed.document.kind === "other") return null;
  return seekerOf(itinerary, filed, file.sha256, preferences.myPages);
}

/** Keeps a picture of my page beside each saved ticket, until the result is called. */
export function keepPagePictures(
  app: Pick<AppStore, "getState" | "subscribe">,
  savedFiles: SavedFiles,
  readPdf: PdfReader,
): () => void {
  /** Under way, or failed and left for the next launch. */
  const begun = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function load(file: OfflineFile): Promise<Uint8Array> {
    const content = await savedFiles.readSaved(file.documentId);
    return content?.sha256 === file.sha256 ? content.bytes : new Uint8Array();
  }

  async function draw(file: OfflineFile, seeker: Seeker): Promise<void> {
    const basis = basisOf(seeker);
    const job = file.localUri + basis;
    if (file.picture?.basis === basis || begun.has(job)) return;
    begun.add(job);
    const drawn = await readPdf(
      () => load(file),
      async ({ pageCount, texts, takePicture }) => {
        const mine = findMyPage(texts, seeker);
        return { ...mine, pageCount, bytes: await takePicture(mine.page) };
      },
    );
    const { bytes, ...facts } = drawn ?? NO_PICTURE;
    await savedFiles.keepPicture(file, { ...facts, basis }, bytes);
    begun.delete(job);
  }

  function drawDue(): void {
    timer = undefined;
    for (const file of Object.values(savedFiles.getState().files)) {
      const seeker = seekerFor(app.getState(), file);
      if (seeker) draw(file, seeker).catch(logged("drawing my page"));
    }
  }

  const schedule = () => void (timer ??= setTimeout(drawDue, DELAY_MS));
  const stops = [app.subscribe(schedule), savedFiles.subscribe(schedule), () => clearTimeout(timer)];
  schedule();
  return () => stops.forEach((stop) => stop());
}
