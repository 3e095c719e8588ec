import type { Position } from "@lobbycall/domain/schemas/location";

/** What Android shows for as long as a share runs. */
export type TrackingNotice = { title: string; body: string };

export type Tracker = {
  /** Asks for permission if need be. Null if it is denied; rejects if the device cannot tell where it is. */
  locate(): Promise<Position | null>;
  start(onPosition: (position: Position) => Promise<void>, notice: TrackingNotice): Promise<void>;
  stop(): Promise<void>;
};
