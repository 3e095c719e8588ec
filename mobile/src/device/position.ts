import type { Position } from "@lobbycall/domain/schemas/location";

export const POSITION_EVERY_MS = 15_000;

export function positionOf(coords: {
  latitude: number;
  longitude: number;
  accuracy: number | null;
}): Position {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: Math.max(0, coords.accuracy ?? 0) };
}
