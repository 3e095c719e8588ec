import { authApi, meApi, serverApi } from "./accounts";
import { invitesApi, locationsApi, membersApi } from "./crew";
import { documentsApi } from "./documents";
import { flightsApi } from "./flights";
import { createHttp, type HttpOptions } from "./http";
import { importsApi } from "./imports";
import { batchesApi, changesApi, eventsApi, legsApi, partiesApi, toursApi } from "./tours";

export function createHttpBackend(options: HttpOptions) {
  const http = createHttp(options);
  return {
    server: serverApi(http),
    auth: authApi(http),
    me: meApi(http),
    tours: toursApi(http),
    legs: legsApi(http),
    parties: partiesApi(http),
    events: eventsApi(http),
    batches: batchesApi(http),
    changes: changesApi(http),
    invites: invitesApi(http),
    members: membersApi(http),
    locations: locationsApi(http),
    documents: documentsApi(http),
    flights: flightsApi(http),
    imports: importsApi(http),
  };
}

/**
 * Every call rejects with a `Refusal` when our server says no, with `Unreachable` when it says nothing,
 * and with `Unreadable` when it says something that this version cannot read.
 */
export type Backend = ReturnType<typeof createHttpBackend>;

export type CreateBackend = (options: HttpOptions) => Backend;
