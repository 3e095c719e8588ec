import * as z from "zod";

import { id, instant } from "./fields";
import { instantInput, latitudeInput, longitudeInput, omissible, optional } from "../inputs/fields";

export const locationShareSchema = z.object({
  userId: id,
  tourId: id,
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  updatedAt: instant,
  /** Null: until turned off. */
  expiresAt: instant.nullable(),
});
export type LocationShare = z.infer<typeof locationShareSchema>;

export const positionInput = z.object({
  lat: latitudeInput,
  lng: longitudeInput,
  accuracyM: z.number().min(0).max(20_000_000),
});
export type Position = z.infer<typeof positionInput>;

export const shareInput = positionInput.extend({ expiresAt: optional(instantInput) });
export type ShareInput = z.infer<typeof shareInput>;

/** With `onlyThisDevice`, a request that ends a share spares one that another session began. */
export const shareScopeInput = z.object({ onlyThisDevice: omissible(z.stringbool()) });
export type ShareScope = z.infer<typeof shareScopeInput>;

export const myShareSchema = z.object({ location: locationShareSchema.nullable() });
