import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply } from "fastify";
import { Readable } from "node:stream";
import { promisify } from "node:util";
import { constants, crc32, deflateRawSync, gzip } from "node:zlib";

/** A save and its delta are smaller than this, and would take longer to compress than to send. */
export const COMPRESS_FROM_BYTES = 2000;

/** The start of a body, up to the comma before each receiver's own fields. */
type Opening = { text: Buffer; gzipped?: Promise<Buffer>; checksum?: number };

/** An opening is kept only as long as some request still holds the object that it was made from. */
const openings = new WeakMap<object, Opening>();

function openingOf(shared: object): Opening {
  const opening = openings.get(shared) ?? { text: Buffer.from(`${JSON.stringify(shared).slice(0, -1)},`) };
  openings.set(shared, opening);
  return opening;
}

/**
 * One gzip stream, since some clients stop after the first of several. The opening is flushed but not finished,
 * so any ending can follow it, and then the checksum and length of the whole (RFC 1952).
 */
async function gzipTogether(opening: Opening, ending: Buffer): Promise<Buffer[]> {
  opening.gzipped ??= promisify(gzip)(opening.text, { finishFlush: constants.Z_SYNC_FLUSH });
  opening.checksum ??= crc32(opening.text);
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(crc32(ending, opening.checksum), 0);
  trailer.writeUInt32LE(opening.text.length + ending.length, 4);
  return [await opening.gzipped, deflateRawSync(ending), trailer];
}

const sizeOf = (pieces: Buffer[]) => pieces.reduce((size, piece) => size + piece.length, 0);

/**
 * Sends `{ ...shared, ...own }`, where each has at least one field. However many replies are given the same
 * `shared` object, it is turned into text once, compressed once, and held in memory once.
 */
export async function sendSharedJson(
  reply: FastifyReply,
  shared: object,
  own: object,
): Promise<FastifyReply> {
  const opening = openingOf(shared);
  const ending = Buffer.from(JSON.stringify(own).slice(1));
  let pieces = [opening.text, ending];
  reply.type("application/json; charset=utf-8");
  if (sizeOf(pieces) < COMPRESS_FROM_BYTES) return reply.send(Buffer.concat(pieces));

  if (negotiate(reply.request.headers["accept-encoding"] ?? "", ["gzip"])) {
    pieces = await gzipTogether(opening, ending);
    reply.header("content-encoding", "gzip");
  }
  return reply
    .headers({ vary: "accept-encoding", "content-length": sizeOf(pieces) })
    .send(Readable.from(pieces));
}
