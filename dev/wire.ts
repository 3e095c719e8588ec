import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { Agent, type IncomingMessage, request } from "node:http";

export type Wire = ReturnType<typeof createWire>;
type Phone = { token: string };

type Options = { method?: string; body?: object; compressed?: boolean };

/** Node's own client, since `fetch` takes as long over a request as the server does. */
export function createWire(serverUrl: string) {
  const agent = new Agent({ keepAlive: true, maxFreeSockets: Infinity });

  /** Answers with the body as it travelled, and throws unless the request succeeded. */
  async function send(
    { token }: Phone,
    path: string,
    { method, body, compressed }: Options = {},
  ): Promise<Buffer> {
    const headers = {
      authorization: `Bearer ${token}`,
      ...(body && { "content-type": "application/json" }),
      ...(compressed && { "accept-encoding": "gzip" }),
    };
    const sent = request(`${serverUrl}/api/v1${path}`, { agent, method, headers }).end(JSON.stringify(body));
    const [response] = (await once(sent, "response")) as [IncomingMessage];
    const chunks: Buffer[] = [];
    await once(
      response.on("data", (chunk) => chunks.push(chunk)),
      "end",
    );
    if (Number(response.statusCode) >= 300)
      throw new Error(`${path}: ${response.statusCode} ${chunks.join("")}`);
    return Buffer.concat(chunks);
  }

  const saveNotes = (phone: Phone, eventPath: string, notes: string) =>
    send(phone, eventPath, { method: "PUT", body: { editId: randomUUID(), set: { notes } } });

  return { send, saveNotes, close: () => agent.destroy() };
}

export async function timed(work: () => Promise<unknown>): Promise<number> {
  const start = performance.now();
  await work();
  return performance.now() - start;
}
