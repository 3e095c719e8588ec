import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

/** Debian keeps PostgreSQL's server programs off the PATH, in a folder for each version. */
const DEBIAN_POSTGRES = "/usr/lib/postgresql";

/**
 * The full path of an installed program, if there is one.
 * @param {string} name
 */
export function findProgram(name) {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  return [
    ...(process.env.PATH ?? "").split(path.delimiter),
    ...versions.map((version) => path.join(DEBIAN_POSTGRES, version, "bin")),
  ]
    .map((folder) => path.join(folder, name))
    .find((file) => existsSync(file));
}
