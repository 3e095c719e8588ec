import assert from "node:assert/strict";
import { hash } from "node:crypto";

import { type Account, ApiError } from "../api";
import { paper } from "../demo/papers";
import { enterTour } from "../enterTour";
import type { ServerProcess } from "../serverProcess";

export type Fault = {
  name: string;
  /** Programs that must be installed. */
  needs: string[];
  /** Throws if the server did not survive, and otherwise says what was seen. */
  run(options: { quick: boolean }): Promise<string>;
};

const DATE = "2027-03-05";

/** A tour with one leg, and the two writes that every fault is tried against. */
export async function smallTour(owner: Account) {
  const tour = await enterTour(owner);
  const leg = await tour.addLeg({ city: "Seoul", countryCode: "KR", startDate: DATE, endDate: DATE });
  let count = 0;
  return {
    ...tour,
    owner,
    leg,
    saveOne: (by = owner) =>
      tour.addEvent(
        { legId: leg.id, type: "pickup", title: `Van ${++count}`, startLocal: `${DATE}T07:30` },
        by,
      ),
    uploadOne: async (bytes?: Uint8Array) =>
      tour.upload({
        date: DATE,
        kind: "ticket",
        fileName: "탑승권.pdf",
        bytes: bytes ?? (await paper(`Ticket ${++count}`, [])),
      }),
  };
}
export type SmallTour = Awaited<ReturnType<typeof smallTour>>;

/** Downloads each document of the tour, and compares it with its record. */
export async function checkFiles(
  { url }: ServerProcess,
  tour: Pick<SmallTour, "read"> & { owner: { token: string } },
): Promise<void> {
  for (const { id, sha256 } of (await tour.read()).documents) {
    const file = await fetch(`${url}/api/v1/documents/${id}/file`, {
      headers: { authorization: `Bearer ${tour.owner.token}` },
    });
    assert.equal(
      hash("sha256", Buffer.from(await file.arrayBuffer())),
      sha256,
      `Document ${id} lacks its file.`,
    );
  }
}

/** For a request that may meet an outage: null for a 503 or a lost connection. Any other failure is one of ours. */
export function unlessDown<T>(request: Promise<T>): Promise<T | null> {
  return request.catch((error: unknown) => {
    if (error instanceof ApiError ? error.status === 503 : error instanceof TypeError) return null;
    throw error;
  });
}

export function assertNoneLost(acknowledged: { id: string }[], found: { id: string }[]): void {
  const ids = new Set(found.map(({ id }) => id));
  assert.deepEqual(
    acknowledged.filter(({ id }) => !ids.has(id)),
    [],
    "An acknowledged write was lost.",
  );
}
