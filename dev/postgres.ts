import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chownSync } from "node:fs";
import { Client } from "pg";

import { reservePort } from "./ports";
import { requireProgram, scratchFolder, startProgram } from "./processes";

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: id("-u"), gid: id("-g") };
}

/** A throwaway PostgreSQL server on loopback. */
export async function startPostgres() {
  const folder = scratchFolder();
  const port = await reservePort();
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, killSignal: "SIGQUIT" } as const;
  execFileSync(
    requireProgram("initdb"),
    ["-D", folder, "-U", "lobbycall", "--auth=trust", "-E", "UTF8", "--no-locale", "--no-sync"],
    options,
  );

  const urlOf = (database: string) => `postgres://lobbycall@127.0.0.1:${port}/${database}`;
  async function execute(statement: string): Promise<true> {
    const client = new Client(urlOf("postgres"));
    await client.connect();
    await client.query(statement).finally(() => client.end());
    return true;
  }
  const command = [requireProgram("postgres"), "-D", folder, "-h", "127.0.0.1", "-p", String(port), "-k", ""];
  const program = await startProgram(command, () => execute("select"), options);

  return {
    url: urlOf("postgres"),
    /** Answers with the address of a new, empty database. */
    async createDatabase(): Promise<string> {
      const name = `db_${randomUUID().slice(0, 8)}`;
      await execute(`create database ${name}`);
      return urlOf(name);
    },
    /** Drops every connection, where SIGTERM would wait for them. */
    stop: () => program.stop("SIGINT"),
    start: program.start,
    pid: program.pid,
  };
}
