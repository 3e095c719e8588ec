import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply } from "fastify";
import { Readable } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";
import { promisify } from "node:util";
import { constants, crc32, deflateRaw, deflateRawSync } from "node:zlib";
import pLimit from "p-limit";

import { mapGivingWay } from "../longLists";

/** Less than this fits in one packet either way. */
const GZIP_FROM_BYTES = 1000;
const CHARACTERS_PER_PIECE = 250_000;
/** Handing less than this to another thread, or to a stream, takes longer than the work itself. */
const SHORT_BYTES = 16_000;

/** Some fields of a JSON object as text. It is in pieces, so no list is too long for a string. */
export type JsonPart = { pieces: Buffer[]; bytes: number; deflated?: Promise<Buffer[]>; checksum?: number };

/** However many bodies have the same `opening`, it is compressed once and held in memory once. */
export type JsonBody = { opening: JsonPart; ending: JsonPart };

const sizeOf = (pieces: Buffer[]) => pieces.reduce((size, piece) => size + piece.length, 0);

function slicesIn(value: unknown): unknown[][] | AsyncIterable<unknown[]> | null {
  if (Array.isArray(value)) return value.length > 1 ? [value] : null;
  return Symbol.asyncIterator in Object(value) ? (value as AsyncIterable<unknown[]>) : null;
}

async function writePart(start: string, fields: object, end: string): Promise<JsonPart> {
  const pieces: Buffer[] = [];
  let text = start;
  for (const [index, [name, value]] of Object.entries(fields).entries()) {
    const slices = slicesIn(value);
    text += `${index > 0 ? "," : ""}"${name}":${slices ? "[" : JSON.stringify(value)}`;
    if (!slices) continue;
    let comma = "";
    for await (const slice of slices) {
      for (const record of slice) {
        text += comma + JSON.stringify(record);
        comma = ",";
        if (text.length < CHARACTERS_PER_PIECE) continue;
        pieces.push(Buffer.from(text));
        text = "";
        await nextTurn();
      }
    }
    text += "]";
  }
  pieces.push(Buffer.from(text + end));
  return { pieces, bytes: sizeOf(pieces) };
}

// Each needs at least one field, and none that is undefined. A list may come in slices.
export const writeOpening = (fields: object) => writePart("{", fields, ",");
export const writeEnding = (fields: object) => writePart("", fields, "}");

const FLUSHED = { finishFlush: constants.Z_SYNC_FLUSH };
const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);
const LAST_BLOCK = deflateRawSync("");

/** Leaves two of Node's four threads to files. */
const onAnotherThread = pLimit(2);

/** A block that is not compressed: its type, its length, and that length's complement (RFC 1951). */
function stored(piece: Buffer): Buffer {
  return Buffer.concat([Buffer.from([0, piece.length, 0, ~piece.length, 0xff]), piece]);
}

function deflate(piece: Buffer): Buffer | Promise<Buffer> {
  // Such as a reader's own badge: it would hardly shrink, and starting zlib takes 256 kB.
  if (piece.length <= 0xff) return stored(piece);
  if (piece.length < SHORT_BYTES) return deflateRawSync(piece, FLUSHED);
  return onAnotherThread(() => promisify(deflateRaw)(piece, FLUSHED));
}

const checksumOf = (pieces: Buffer[], before = 0) => pieces.reduce((sum, piece) => crc32(piece, sum), before);

/**
 * One gzip stream, since some clients stop after the first of several. Each piece is flushed but not finished,
 * so any other can follow it, and then the checksum and length of the whole (RFC 1952).
 */
async function gzipTogether({ opening, ending }: JsonBody): Promise<Buffer[]> {
  opening.deflated ??= mapGivingWay(opening.pieces, deflate);
  opening.checksum ??= checksumOf(opening.pieces);
  const blocks = [...(await opening.deflated), ...(await mapGivingWay(ending.pieces, deflate))];
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(checksumOf(ending.pieces, opening.checksum), 0);
  trailer.writeUInt32LE(opening.bytes + ending.bytes, 4);
  return [GZIP_HEADER, ...blocks, LAST_BLOCK, trailer];
}

/** For a route with `compress: false`. The body goes past the response schema. */
export async function sendJson(reply: FastifyReply, body: JsonBody): Promise<FastifyReply> {
  if (reply.raw.destroyed) return reply.send();
  let pieces = [...body.opening.pieces, ...body.ending.pieces];
  reply.type("application/json; charset=utf-8").header("vary", "accept-encoding");
  const accepted = reply.request.headers["accept-encoding"] ?? "";
  if (sizeOf(pieces) >= GZIP_FROM_BYTES && negotiate(accepted, ["gzip"])) {
    pieces = await gzipTogether(body);
    reply.header("content-encoding", "gzip");
  }
  const length = sizeOf(pieces);
  reply.header("content-length", length);
  return reply.send(length < SHORT_BYTES ? Buffer.concat(pieces) : Readable.from(pieces));
}
