import { compareText } from "@lobbycall/domain/day/order";
import { fitted, vocabularyOf } from "@lobbycall/domain/schemas/otherVersions";
import { type Tour, tourSchema } from "@lobbycall/domain/schemas/tour";
import { type TourCopy, tourReadSchema } from "@lobbycall/domain/schemas/tourRead";
import { slicesOf } from "@lobbycall/domain/slicesOf";
import { ALL_KINDS } from "@lobbycall/domain/tours/kinds";
import * as z from "zod";

import { haveSameElements } from "./records";
import { folderOf, storedFormat } from "./stored";
import type { DeviceStorage } from "../device/deviceTypes";
import { logged } from "../device/errorLog";

/** Few enough that a piece of the longest possible events stays under Android's 2 MB a row. */
const RECORDS_PER_PIECE = 32;
const PIECES_PER_READ = 24;

const LISTS = [...ALL_KINDS, "changes", "earlierChanges"] as const;
type List = (typeof LISTS)[number];

const pieceSchema = z.object({ list: z.string(), key: z.string(), length: z.number() });
type NamedPiece = z.infer<typeof pieceSchema>;
type Piece = NamedPiece & { records: unknown[] };

const VOCABULARY = vocabularyOf(tourReadSchema);

const headToVersion2 = (head: unknown) => Object.assign({ vocabulary: "" }, head);

const listFormat = storedFormat("list of tours", z.array(tourSchema));
const headFormat = storedFormat(
  "tour",
  z.object({
    cursor: z.string(),
    tour: tourSchema,
    unseenChanges: z.number(),
    updatedAt: z.number(),
    /** The fields and choices known to the app that wrote the pieces. */
    vocabulary: z.string(),
    pieces: z.array(pieceSchema),
  }),
  [headToVersion2],
);

export type CachedTour = {
  copy: TourCopy;
  updatedAt: number;
  /** Another version of the app stored it, and left out whatever it did not know. No delta would bring that back. */
  needsFullRead?: true;
};

function inThisVersion(copy: TourCopy): TourCopy {
  const lists = LISTS.map((list) => [list, fitted(tourReadSchema.shape[list], copy[list])]);
  return { ...copy, ...Object.fromEntries(lists) };
}

function sliced(copy: TourCopy): { list: List; records: unknown[] }[] {
  return LISTS.flatMap((list) =>
    slicesOf<unknown>(copy[list], RECORDS_PER_PIECE).map((records) => ({ list, records })),
  );
}

/** Each group is parsed while the storage fetches the next. Neighbouring keys are the quickest to read together. */
async function readPieces(folder: DeviceStorage, named: NamedPiece[]): Promise<Piece[]> {
  const pieces = named.map((piece): Piece => ({ ...piece, records: [] }));
  async function fill(group: Piece[]): Promise<void> {
    const texts = await folder.read(group.map(({ key }) => key));
    for (const [index, piece] of group.entries()) {
      const text = texts[index];
      if (text?.length !== piece.length) throw new Error("A piece is missing or cut short.");
      piece.records = JSON.parse(text);
    }
  }
  const byKey = [...pieces].sort((a, b) => compareText(a.key, b.key));
  await Promise.all(slicesOf(byKey, PIECES_PER_READ).map(fill));
  return pieces;
}

const escapeOf = (letter: string) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, "0")}`;

/**
 * One Korean letter makes an engine hold a whole text at two bytes a character, which doubles what a launch reads.
 * JSON's own escapes avoid that, unless there would be so many that they take the room back.
 */
function textOf(records: unknown[]): string {
  const plain = JSON.stringify(records);
  const escaped = plain.replace(/[\u0080-\uffff]/g, escapeOf);
  return escaped.length < 1.5 * plain.length ? escaped : plain;
}

/**
 * Stores each tour as a head that names its pieces. A piece is never overwritten, and the head is written last,
 * so a write that is cut short leaves the tour as it was. A change writes only the pieces that it touches.
 */
export function createTourCache(storage: DeviceStorage, newKey: () => string) {
  const written = new Map<string, { copy: TourCopy; pieces: Piece[] }>();

  const readHead = async (folder: DeviceStorage) => headFormat.decode((await folder.read(["head"]))[0]);

  async function load(tourId: string): Promise<CachedTour | null> {
    const folder = folderOf(storage, tourId);
    const head = await readHead(folder);
    if (!head) return null;
    const { pieces: named, updatedAt, vocabulary, ...fields } = head;
    const pieces = await readPieces(folder, named);
    const lists = LISTS.map((list) => [
      list,
      pieces.flatMap((piece) => (piece.list === list ? piece.records : [])),
    ]);
    const copy: TourCopy = { ...fields, ...Object.fromEntries(lists) };
    if (vocabulary !== VOCABULARY) return { copy: inThisVersion(copy), updatedAt, needsFullRead: true };
    written.set(tourId, { copy, pieces });
    return { copy, updatedAt };
  }

  async function save({ copy, updatedAt }: CachedTour): Promise<void> {
    const { cursor, tour, unseenChanges } = copy;
    const folder = folderOf(storage, tour.id);
    const head = await readHead(folder);
    const before = written.get(tour.id);
    if (head && before?.copy === copy && head.cursor === cursor) {
      return folder.write([["head", headFormat.encode({ ...head, updatedAt })]]);
    }

    // Another tab may have replaced the pieces that this one wrote.
    const storedKeys = new Set(head?.pieces.map(({ key }) => key));
    const intact = before?.pieces.filter(({ key }) => storedKeys.has(key)) ?? [];
    const byFirstRecord = new Map(intact.map((piece) => [piece.records[0], piece]));
    const texts = new Map<string, string>();
    const pieces = sliced(copy).map(({ list, records }): Piece => {
      const known = byFirstRecord.get(records[0]);
      if (known && haveSameElements(known.records, records)) return known;
      const [key, text] = [newKey(), textOf(records)];
      texts.set(key, text);
      return { list, key, length: text.length, records };
    });

    const named = pieces.map(({ list, key, length }) => ({ list, key, length }));
    try {
      await folder.write([...texts]);
      await folder.write([
        [
          "head",
          headFormat.encode({
            cursor,
            tour,
            unseenChanges,
            updatedAt,
            vocabulary: VOCABULARY,
            pieces: named,
          }),
        ],
      ]);
    } catch (error) {
      await folder.remove([...texts.keys()]);
      throw error;
    }
    written.set(tour.id, { copy, pieces });

    const kept = new Set(["head", ...named.map(({ key }) => key)]);
    const earlier = intact.length > 0 ? [...storedKeys] : await folder.keys();
    await folder.remove(earlier.filter((key) => !kept.has(key)));
  }

  return {
    loadList: async () => listFormat.decode((await storage.read(["list"]))[0]) ?? null,

    /** Also removes every tour that is not on the list. */
    async saveList(tours: Tour[]): Promise<void> {
      const isListed = (key: string) => key === "list" || tours.some(({ id }) => key.startsWith(id));
      for (const tourId of written.keys()) if (!isListed(tourId)) written.delete(tourId);
      await storage.remove((await storage.keys()).filter((key) => !isListed(key)));
      await storage.write([["list", listFormat.encode(tours)]]);
    },

    /** Null for a tour that is missing or damaged, which is then fetched again. */
    load: (tourId: string) => load(tourId).catch(logged("reading a stored tour", null)),
    save,
  };
}
