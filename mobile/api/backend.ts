import { authApi, meApi, serverApi } from "./accounts";
import { invitesApi, locationsApi, membersApi } from "./crew";
import { documentsApi } from "./documents";
import { flightsApi } from "./flights";
import { createHttp, type Http, type HttpOptions } from "./http";
import { importsApi } from "./imports";
import { batchesApi, changesApi, eventsApi, legsApi, partiesApi, toursApi } from "./tours";

/** A launch asks the server nothing until its first screen shows, so it need not load the client or any answer's schema. */
function madeOnFirstUse<Parts>(makers: { [Name in keyof Parts]: () => Parts[Name] }): Parts {
  const parts = {} as Parts;
  for (const name in makers) {
    let part: unknown;
    Object.defineProperty(parts, name, { enumerable: true, get: () => (part ??= makers[name]()) });
  }
  return parts;
}

export function createHttpBackend(options: HttpOptions) {
  let made: Http | undefined;
  const http = () => (made ??= createHttp(options));
  return madeOnFirstUse({
    server: () => serverApi(http()),
    auth: () => authApi(http()),
    me: () => meApi(http()),
    tours: () => toursApi(http()),
    legs: () => legsApi(http()),
    parties: () => partiesApi(http()),
    events: () => eventsApi(http()),
    batches: () => batchesApi(http()),
    changes: () => changesApi(http()),
    invites: () => invitesApi(http()),
    members: () => membersApi(http()),
    locations: () => locationsApi(http()),
    documents: () => documentsApi(http()),
    flights: () => flightsApi(http()),
    imports: () => importsApi(http()),
  });
}

/**
 * Every call rejects with a `Refusal` when our server says no, with `Unreachable` when it says nothing,
 * and with `Unreadable` when it says something that this version cannot read.
 */
export type Backend = ReturnType<typeof createHttpBackend>;

export type CreateBackend = (options: HttpOptions) => Backend;
