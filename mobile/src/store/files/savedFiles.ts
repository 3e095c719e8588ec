import type { TourDocument } from "@lobbycall/domain/schemas/document";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import type { TransferOptions } from "../../../api/transfer";
import { Unreachable } from "../../../api/unreachable";
import type { Bytes, FileStore } from "../../types/fileStore";
import type { AppStore } from "../appStore";
import { type Content, createFileCopies, type Digest } from "./copies";
import { type Attempt, type FilesState, needsSaving, without } from "./filesState";
import { createNameTags } from "./nameTags";
import {
  nameFor,
  namesOf,
  type OfflineFile,
  type PictureFacts,
  pictureName,
  withPicture,
} from "./offlineFile";
import { canDownload, dueDocuments, isOnlyCopy, strayCopies } from "./upkeep";
import { logError, logged } from "../../device/errorLog";

const DOWNLOADS_AT_ONCE = 2;
/** Upkeep waits this long after a change, so that it never holds up the screen that shows it. */
const UPKEEP_DELAY_MS = 250;

type Options = {
  app: Pick<AppStore, "getState" | "subscribe" | "now" | "onWipe">;
  fileStore: FileStore;
  sha256: Digest;
};

export type SavedFiles = ReturnType<typeof createSavedFiles>;

/** The documents that are saved on this device, for the user whose itinerary `app` holds. */
export function createSavedFiles({ app, fileStore, sha256 }: Options) {
  const { setState, ...store } = createStore<FilesState>(() => ({ loaded: false, files: {}, attempts: {} }));
  const copies = createFileCopies(fileStore, sha256, () => app.getState().backend);
  const tags = createNameTags(fileStore);
  const inTurn = pLimit(DOWNLOADS_AT_ONCE);
  const running = new Map<string, AbortController>();
  let loading: Promise<void> | undefined;
  let wasOffline = false;

  async function readFolder(): Promise<void> {
    // A store that cannot be listed holds nothing that could be opened, and saving to it will say so.
    const stored = await fileStore.list().catch(logged("listing the saved files", []));
    const files = await copies.load(stored);
    const attempts: FilesState["attempts"] = {};
    for (const { documentId, ...tag } of tags.load(stored))
      if (files[documentId]?.sha256 !== tag.sha256) attempts[documentId] = { ...tag, state: "interrupted" };
    setState({ files, attempts, loaded: true });
  }
  const load = () => (loading ??= readFolder());
  const dropTags = (id: string) => tags.drop(id, store.getState().files[id]);

  function note(id: string, attempt: Attempt): void {
    setState(({ attempts }) => ({ attempts: { ...attempts, [id]: attempt } }));
  }

  async function saveOne(document: TourDocument, userId: string): Promise<void> {
    const { id, tourId, sha256 } = document;
    const before = store.getState().attempts[id];
    const tries = before?.state === "failed" ? before.tries + 1 : 1;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number) =>
      signal.aborted || note(id, { tourId, sha256, state: "saving", fraction });
    running.set(id, controller);
    onProgress(0);
    try {
      await tags.write(userId, document);
      const [file] = await inTurn(() =>
        copies.save(document, nameFor(userId, document, app.now()), { signal, onProgress }),
      );
      const replaced = signal.aborted ? file : store.getState().files[id];
      if (file && !signal.aborted) {
        setState(({ files, attempts }) => ({
          files: { ...files, [id]: file },
          attempts: without(attempts, [id]),
        }));
      }
      if (replaced && replaced.localUri !== store.getState().files[id]?.localUri)
        await copies.remove(namesOf(replaced));
    } catch (failure) {
      logError("saving a file", failure);
      if (!signal.aborted) note(id, { tourId, sha256, state: "failed", failure, tries });
    } finally {
      if (running.get(id) === controller) running.delete(id);
      // A failed save keeps its tag, and so goes on after a restart.
      if (!running.has(id) && store.getState().attempts[id]?.state !== "failed") await dropTags(id);
    }
  }

  /** Never rejects: what became of each document is in the state. */
  async function save(documents: TourDocument[]): Promise<void> {
    await load();
    const userId = app.getState().me?.user.id;
    if (userId)
      await Promise.all(
        documents.map((document) => needsSaving(store.getState(), document) && saveOne(document, userId)),
      );
  }

  async function forget(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const { files, attempts } = store.getState();
    for (const id of ids) running.get(id)?.abort();
    setState({ files: without(files, ids), attempts: without(attempts, ids) });
    await Promise.all(ids.map(dropTags));
    await copies.remove(ids.flatMap((id) => files[id] ?? []).flatMap(namesOf));
  }

  /** Takes one tour's files, or with null all of them. */
  async function wipe(tourId: string | null): Promise<void> {
    await load();
    const { files, attempts } = store.getState();
    const known = Object.entries({ ...files, ...attempts });
    const going = known.filter(
      ([id, entry]) => !tourId || (entry.tourId === tourId && !isOnlyCopy(app.getState(), files[id])),
    );
    await forget(going.map(([id]) => id));
    await (tourId ? fileStore.removeShared?.() : fileStore.clear());
  }

  function cancel({ id, tourId, sha256 }: TourDocument): void {
    running.get(id)?.abort();
    note(id, { tourId, sha256, state: "declined" });
    void dropTags(id);
  }

  async function keepUp(): Promise<void> {
    await load();
    const state = app.getState();
    if (!state.hydrated || !state.me) return;
    const forgetting = forget(strayCopies(state, store.getState()));
    const due = dueDocuments(state, store.getState(), app.now(), wasOffline);
    wasOffline = !state.online;
    await Promise.all([forgetting, save(due)]);
  }

  // Not only while started: the first screen can learn that the account is gone before the upkeep begins.
  app.onWipe(wipe);

  return {
    ...store,
    load,
    save,
    cancel,
    wipe,
    keepUp,
    uriOf: (name: string) => fileStore.uriOf(name),

    async remove(document: TourDocument): Promise<void> {
      const removing = forget([document.id]);
      cancel(document);
      await removing;
    },

    /** The saved copy, even an outdated one. A copy that turns out lost or damaged no longer counts as saved. */
    async readSaved(id: string): Promise<(Content & { fileName: string | null }) | null> {
      await load();
      const file = store.getState().files[id];
      const content = file ? await copies.read(file) : null;
      if (file && !content && store.getState().files[id]?.localUri === file.localUri) await forget([id]);
      return file && content ? { ...content, fileName: await tags.read(file) } : null;
    },

    /** Stores the picture of my page in place of any earlier one, unless its copy has gone meanwhile. */
    async keepPicture(of: OfflineFile, facts: PictureFacts, bytes: Bytes): Promise<void> {
      const name = pictureName(of, facts);
      await fileStore.write(name, bytes);
      const { files } = store.getState();
      const file = files[of.documentId];
      if (file?.localUri !== of.localUri) return copies.remove([name]);
      setState({
        files: { ...files, [of.documentId]: withPicture(file, { name, sizeBytes: bytes.length }) },
      });
      if (file.picture && file.picture.name !== name) await copies.remove([file.picture.name]);
    },

    /** Fetches a document to look at, without saving it. */
    async fetch(document: TourDocument, transfer: TransferOptions = {}): Promise<Content> {
      if (!canDownload(app.getState())) throw new Unreachable();
      return copies.fetch(document, transfer);
    },

    /** Follows the itinerary until the result is called. Every answer of the server is a change to it. */
    start(): () => void {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const schedule = () => {
        wasOffline ||= !app.getState().online;
        timer ??= setTimeout(() => {
          timer = undefined;
          void keepUp();
        }, UPKEEP_DELAY_MS);
      };
      const stops = [app.subscribe(schedule), () => clearTimeout(timer)];
      void load();
      schedule();
      return () => stops.forEach((stop) => stop());
    },
  };
}
