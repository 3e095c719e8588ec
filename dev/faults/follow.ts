import { LIMITS } from "@lobbycall/domain/limits";
import type { TourRead } from "@lobbycall/domain/schemas/tourRead";

import type { Api } from "../api";

/** One held request, as a visible app makes it. */
export const heldPath = (tourPath: string, cursor: string) =>
  `${tourPath}?since=${cursor}&wait=${LIMITS.waitSeconds}`;

export const waitForNews = (api: Api, tourPath: string, cursor: string) =>
  api.get<TourRead>(heldPath(tourPath, cursor));
