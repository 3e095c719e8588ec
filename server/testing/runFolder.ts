import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import type { TestProject } from "vitest/node";

declare module "vitest" {
  interface ProvidedContext {
    runFolder: string;
  }
}

/** A worker is ended without notice, so what it keeps between files lies in a folder that goes with the run. */
export default function makeRunFolder(project: TestProject): () => void {
  const folder = mkdtempSync(path.join(tmpdir(), "lobbycall-tests-"));
  project.provide("runFolder", folder);
  return () => rmSync(folder, { recursive: true, force: true });
}
