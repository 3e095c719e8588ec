export type Point = { lat: number; lng: number };
export type Vector = { x: number; y: number; z: number };

const EARTH_RADIUS_M = 6_371_000;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const onCompass = (angle: number) => ((angle * 180) / Math.PI + 360) % 360;

export function distanceM(from: Point, to: Point): number {
  const half = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const chord =
    half(to.lat - from.lat) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * half(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, chord)));
}

/** The direction to set off in, in degrees clockwise from north. */
export function bearing(from: Point, to: Point): number {
  const [start, end, across] = [radians(from.lat), radians(to.lat), radians(to.lng - from.lng)];
  const north = Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(across);
  return onCompass(Math.atan2(Math.sin(across) * Math.cos(end), north));
}

const OCTANTS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;

/** The nearest of eight directions. For a turn, north is ahead and east is to the right. */
export function octant(degrees: number): (typeof OCTANTS)[number] {
  return OCTANTS.at(Math.round(degrees / 45) % OCTANTS.length) ?? "n";
}

const cross = (a: Vector, b: Vector) => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

/**
 * Where someone holding a phone faces, from the magnetic field and the way up, both in the phone's axes.
 * It goes by the phone's right edge, which stays level whether the phone is held flat or upright.
 */
export function magneticHeading(field: Vector, up: Vector): number {
  const east = cross(field, up);
  const north = cross(up, east);
  return onCompass(Math.atan2(-north.x, east.x * Math.hypot(up.x, up.y, up.z)));
}
