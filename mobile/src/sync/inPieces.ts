import type { DeviceStorage } from "../device/deviceTypes";

/** At three bytes a character, this stays well under Android's 2 MB a row. */
const CHARACTERS_PER_PIECE = 400_000;

/** Begins what is stored in place of a long text, and is followed by the keys of its pieces. */
const HEAD = "pieces:";

const piecesNamedBy = (stored: string | null) =>
  stored?.startsWith(HEAD) ? stored.slice(HEAD.length).split(",") : [];

function sliced(text: string): string[] {
  if (text.length <= CHARACTERS_PER_PIECE) return [text];
  // Half an emoji would not survive a storage that holds UTF-8.
  const end = CHARACTERS_PER_PIECE - Number((text.codePointAt(CHARACTERS_PER_PIECE - 1) ?? 0) > 0xffff);
  return [text.slice(0, end), ...sliced(text.slice(end))];
}

/**
 * A storage for texts of any length. A piece is never overwritten, and the head is written last,
 * so a write that is cut short leaves the text as it was. One with a missing piece reads as null.
 */
export function inPieces(heads: DeviceStorage, pieces: DeviceStorage, newKey: () => string) {
  const piecesOf = async (keys: readonly string[]) => (await heads.read([...keys])).flatMap(piecesNamedBy);

  async function joined(stored: string | null): Promise<string | null> {
    if (!stored?.startsWith(HEAD)) return stored;
    const texts = await pieces.read(piecesNamedBy(stored));
    return texts.includes(null) ? null : texts.join("");
  }

  /** For keys that hold nothing yet, and so have no pieces to look for. */
  async function writeNew(entries: [string, string][]): Promise<void> {
    const short: [string, string][] = [];
    for (const [key, text] of entries) {
      const isLong = text.length > CHARACTERS_PER_PIECE;
      const cut = isLong ? sliced(text).map((piece): [string, string] => [newKey(), piece]) : [];
      if (isLong) await pieces.write(cut);
      short.push([key, isLong ? HEAD + cut.map(([pieceKey]) => pieceKey).join() : text]);
    }
    await heads.write(short);
  }

  return {
    keys: heads.keys,
    writeNew,
    read: async (keys: string[]) => Promise.all((await heads.read(keys)).map(joined)),

    async write(entries: [string, string][]): Promise<void> {
      const replaced = await piecesOf(entries.map(([key]) => key));
      await writeNew(entries);
      if (replaced.length > 0) await pieces.remove(replaced);
    },

    async remove(keys: readonly string[]): Promise<void> {
      if (keys.length === 0) return;
      const named = await piecesOf(keys);
      await heads.remove(keys);
      if (named.length > 0) await pieces.remove(named);
    },

    /** Removes the pieces of writes that were cut short. */
    async sweep(): Promise<void> {
      const stored = await pieces.keys();
      if (stored.length === 0) return;
      const named = await piecesOf(await heads.keys());
      await pieces.remove(stored.filter((key) => !named.includes(key)));
    },
  };
}
