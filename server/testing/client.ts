import type { FastifyInstance, InjectOptions } from "fastify";

import { API_PREFIX } from "../app/buildApp";

export type Client = ReturnType<typeof clientOf>;

/** Calls the API as the holder of a token. A `FormData` body goes as multipart, any other as JSON. */
export function clientOf(app: FastifyInstance, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const answer = await app.inject({
      method: method as InjectOptions["method"],
      url: API_PREFIX + path,
      payload: body as InjectOptions["payload"],
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const isJson = String(answer.headers["content-type"]).startsWith("application/json");
    return {
      status: answer.statusCode,
      body: isJson && answer.body && !answer.headers["content-encoding"] ? answer.json() : undefined,
      headers: answer.headers,
      bytes: answer.rawPayload,
    };
  }
  const by = (method: string) => (path: string, body?: unknown) => send(method, path, body);
  return { send, get: by("GET"), post: by("POST"), put: by("PUT"), patch: by("PATCH"), delete: by("DELETE") };
}

/** The body of an answer that a test's set-up needs to have succeeded. */
export async function ok(request: ReturnType<Client["send"]>) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** An answer in brief, such as `403 forbidden`, or `200`. */
export async function outcome(request: ReturnType<Client["send"]>) {
  const { status, body } = await request;
  return body?.error ? `${status} ${body.error.code}` : String(status);
}
