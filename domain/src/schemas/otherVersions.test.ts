import { expect, test } from "vitest";
import * as z from "zod";

import { eventSchema } from "./event";
import { parseAnyVersion, vocabularyOf } from "./otherVersions";
import { tourReadSchema } from "./tourRead";
import { aCopy, anEvent } from "../testing/records";

const event = anEvent();
const read = { ...aCopy({ events: [event] }), full: true, removed: [] };

const laterEventSchema = eventSchema.extend({
  gate: z.string().nullable(),
  isCharter: z.boolean(),
  bagTags: z.array(z.string()),
  seats: z.record(z.string(), z.string()),
  meals: z.record(z.string(), z.string()).nullable(),
  stops: z.number().default(0),
});
const laterReadSchema = tourReadSchema.extend({
  events: z.array(laterEventSchema),
  trucks: z.array(z.string()),
});

test("a field or a kind that an older version lacks is empty", () => {
  expect(parseAnyVersion(laterReadSchema, read).data).toEqual({
    ...read,
    events: [{ ...event, gate: null, isCharter: false, bagTags: [], seats: {}, meals: null, stops: 0 }],
    trucks: [],
  });
});

test("a later field or choice changes the vocabulary", () => {
  const withLaterType = tourReadSchema.extend({
    events: z.array(eventSchema.extend({ type: z.enum(["ferry"]) })),
  });
  expect(new Set([tourReadSchema, laterReadSchema, withLaterType].map(vocabularyOf)).size).toBe(3);
});

test.each([
  ["without its events", { ...read, events: undefined }],
  ["whose event has no zone", { ...read, events: [{ ...event, timezone: undefined }] }],
  ["whose start is no text", { ...read, events: [{ ...event, startLocal: { hour: 7 } }] }],
])("an answer %s is refused, and not guessed at", (_, answer) => {
  expect(parseAnyVersion(tourReadSchema, answer).success).toBe(false);
});
