import type { FastifyBaseLogger } from "fastify";
import { Client, type ClientConfig, Pool } from "pg";

import { OperatorError } from "../operatorError";
import type { Engine, Listener } from "./engine";

const CONNECT_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 60_000;
const RELISTEN_AFTER_MS = 500;

export async function openPostgres(url: string, log: FastifyBaseLogger): Promise<Engine> {
  const config: ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    application_name: "lobbycall",
  };
  // A connection that breaks emits an error, and one that nobody hears would end the process.
  const noteLoss = ({ message }: Error) => log.warn({ reason: message }, "lost a database connection");
  const pool = new Pool({
    ...config,
    query_timeout: QUERY_TIMEOUT_MS,
    // A server that is cut off in the middle of a save must not keep that tour locked for the others.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on("connect", (client) => client.on("error", noteLoss));
  pool.on("error", () => log.debug("dropped an idle database connection"));

  const listening = new Set<Client>();
  let isClosed = false;

  async function listen(channel: string, listener: Listener): Promise<void> {
    if (isClosed) return;
    const client = new Client(config).on("error", noteLoss);
    listening.add(client);
    client.on("notification", ({ payload = "" }) => listener.onMessage(payload));
    client.once("end", () => {
      listening.delete(client);
      setTimeout(() => listen(channel, listener).then(listener.onGap, noteLoss), RELISTEN_AFTER_MS).unref();
    });
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  async function alone<T>(work: () => Promise<T>): Promise<T> {
    const client = new Client(config).on("error", noteLoss);
    try {
      await client.connect();
      await client.query("select pg_advisory_lock(hashtextextended('lobbycall:alone', 0))");
      return await work();
    } finally {
      await client.end();
    }
  }

  async function close(): Promise<void> {
    isClosed = true;
    await Promise.all([pool, ...listening].map((connection) => connection.end()));
  }

  await pool.query("select").catch(async (error: NodeJS.ErrnoException) => {
    await close();
    throw new OperatorError(`The database of DATABASE_URL cannot be used: ${error.message || error.code}`);
  });
  return { pool, alone, listen, close };
}
