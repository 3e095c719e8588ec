import fc from "fast-check";
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import sharp from "sharp";

import { ApiError } from "../api";
import { paper } from "../demo/papers";
import { importFile } from "../enterTour";
import { startReleasedServer } from "../releasedServer";
import { type ServerProcess, startServerProcess } from "../serverProcess";
import { type Fault, smallTour } from "./fault";
import { damagedCopies, type Examples, type OpenApi, requestsFor } from "./requests";

const SEED = Number(process.env.SEED ?? 1);
const ADMIN_TOKEN = randomUUID();
/** A request may archive the tour or delete from it, so each batch gets a new one, and a new owner. */
const BATCH = 100;
/** These take no body. The deletions would leave their batch nothing to reach, and `damagedFiles` tries the slow reading. */
const SKIPPED = /^DELETE .*(\/me|\/session|\/(tours|accounts)\/\{\w+\})$|\/reading$/;

async function stage(server: ServerProcess) {
  const tour = await smallTour(await server.signUp("Mina", { premium: true }));
  const member = await server.signUp("Tom");
  await tour.addMember(member, "promoter");
  const event = await tour.editEvent((await tour.saveOne()).id, {
    type: "journey_flight",
    flightNumber: "KE17",
  });
  const document = await tour.uploadOne();
  const examples: Examples = [
    [/^tourId$/, [tour.id]],
    [/^legId$/, [tour.leg.id, tour.leg.id, randomUUID()]],
    [/^eventId$/, [event.id, event.id, randomUUID()]],
    [/^id$/, [event.id, tour.leg.id, document.id, randomUUID()]],
    [/userIds?$/i, [member.id, tour.owner.id]],
    [/^(?!edit).*Id$/, [randomUUID()]],
    [/zone$/i, ["Asia/Seoul", "Europe/Berlin"]],
    [/date$/i, ["2027-03-04", "2027-03-05"]],
    [/Local$/, ["2027-03-05T01:30", "2027-03-06T20:00"]],
    [/At$|^(since|before|estDeparture)$/, [event.updatedAt, "2099-03-05T07:30:00Z"]],
    [/^email$/, [member.email, `${randomUUID()}@example.com`]],
    [/^countryCode$/, ["KR"]],
    [/number$/i, ["KE17"]],
    [/^wait$/, [0]],
  ];
  return { token: tour.owner.token, examples };
}

const asText = (value: unknown) => (typeof value === "string" ? value : JSON.stringify(value));
const inUrl = (value: unknown) => encodeURIComponent(Buffer.from(asText(value)).toString());

export const malformedRequests: Fault = {
  name: "malformed-requests",
  needs: [],
  async run({ quick }) {
    const total = quick ? 1_000 : 10_000;
    // Each export starts a process, which from source takes longer than a batch's other requests together.
    const server = await startReleasedServer({ ADMIN_TOKEN });
    const openApi = await server.admin.get<OpenApi>("/openapi.json");
    const answers: Record<number, number> = {};

    for (let batch = 0; batch < total / BATCH; batch++) {
      const { token, examples } = await stage(server);
      for (const request of fc.sample(requestsFor(openApi, examples, SKIPPED), {
        seed: SEED * 1000 + batch,
        numRuns: BATCH,
      })) {
        const [method = "", template = ""] = request.route.split(" ");
        const path = template
          .replace(/^(\/api\/v1)?/, "/api/v1")
          .replace(/\{(\w+)\}/g, (_, name) => inUrl(request.params[name]));
        const query = Object.entries(request.query)
          .map(([name, value]) => `${name}=${inUrl(value)}`)
          .join("&");
        const response = await fetch(`${server.url}${path}?${query}`, {
          method,
          headers: {
            authorization: `Bearer ${path.includes("/admin/") ? ADMIN_TOKEN : token}`,
            "content-type": request.contentType,
          },
          body: method === "GET" ? undefined : request.body,
          signal: AbortSignal.timeout(40_000),
        });
        const answer = await response.text();
        assert.ok(
          response.status < 500,
          `${JSON.stringify(request).slice(0, 2000)}\n→ ${response.status} ${answer}\n${server.output()}`,
        );
        answers[response.status] = (answers[response.status] ?? 0) + 1;
      }
    }
    await server.close();
    const counts = Object.entries(answers).map(([status, count]) => `${status}: ${count}`);
    return `${total} requests from seed ${SEED}, no 5xx (${counts.join(", ")})`;
  },
};

async function wholeFiles(): Promise<Uint8Array[]> {
  const picture = () => sharp({ create: { width: 300, height: 200, channels: 3, background: "#2158E8" } });
  return Promise.all([
    paper("Itinerary", [{ "5 March 2027": "Seoul, Olympic Hall, 20:00" }], "KE17"),
    picture().png().toBuffer(),
    picture().jpeg().toBuffer(),
  ]);
}

/** Null if the server refused it, as it may. */
const unlessRefused = <T>(request: Promise<T>) =>
  request.catch((error: unknown) =>
    error instanceof ApiError && error.status < 500 ? null : Promise.reject(error),
  );

export const damagedFiles: Fault = {
  name: "damaged-files",
  needs: [],
  async run({ quick }) {
    const [uploads, readings] = quick ? [60, 1] : [600, 30];
    const server = await startServerProcess();
    const tour = await smallTour(await server.signUp("Mina", { premium: true }));
    const copies = fc.sample(fc.oneof(...(await wholeFiles()).map(damagedCopies)), {
      seed: SEED,
      numRuns: uploads,
    });

    let taken = 0;
    for (const bytes of copies) {
      const document = await unlessRefused(tour.uploadOne(bytes));
      if (!document || ++taken > readings) continue;
      await unlessRefused(tour.owner.api.post(`/documents/${document.id}/reading`));
      await unlessRefused(importFile(tour.owner, { fileName: "damaged", bytes }));
    }
    await tour.saveOne();
    await server.close();
    return `${uploads} damaged files from seed ${SEED}: ${uploads - taken} refused, ${readings} of the rest also read and imported, no 5xx`;
  },
};
