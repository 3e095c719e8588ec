import { expect, it } from "vitest";

import { bearing, distanceM, magneticHeading, octant } from "./bearing";
import { isStale } from "./share";

it("gives the distance and bearing from London to Paris", () => {
  const [london, paris] = [
    { lat: 51.5074, lng: -0.1278 },
    { lat: 48.8566, lng: 2.3522 },
  ];
  expect(distanceM(london, paris) / 1000).toBeCloseTo(343.6, 0);
  expect(bearing(london, paris)).toBeCloseTo(148.1, 0);
});

it("takes the short way across the date line", () => {
  const [west, east] = [
    { lat: 0, lng: 179.999 },
    { lat: 0, lng: -179.999 },
  ];
  expect(distanceM(west, east)).toBeCloseTo(222.4, 0);
  expect(bearing(west, east)).toBeCloseTo(90);
});

it("names the nearest of eight directions, also for a turn to the left", () => {
  expect([0, 22, 23, 350, -90].map(octant)).toEqual(["n", "n", "ne", "n", "w"]);
});

it.each([0, 45, 90])("finds the same heading with the phone tilted up by %i degrees", (tilt) => {
  const [facing, pitch] = [(250 * Math.PI) / 180, (tilt * Math.PI) / 180];
  const tilted = ({ x, y, z }) => ({
    x,
    y: y * Math.cos(pitch) + z * Math.sin(pitch),
    z: z * Math.cos(pitch) - y * Math.sin(pitch),
  });
  const field = { x: -30 * Math.sin(facing), y: 30 * Math.cos(facing), z: -40 };
  expect(magneticHeading(tilted(field), tilted({ x: 0, y: 0, z: 9.8 }))).toBeCloseTo(250);
});

it("calls a position stale after 15 minutes", () => {
  const share = { updatedAt: "2027-03-05T07:00:00.000Z" };
  expect(["07:15", "07:16"].map((time) => isStale(share, Date.parse(`2027-03-05T${time}Z`)))).toEqual([
    false,
    true,
  ]);
});
