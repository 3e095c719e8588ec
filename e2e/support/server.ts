/** The server that this run has built, serving that web build. */
export async function serve(webFolder = process.env.E2E_WEB_FOLDER!) {
  // Playwright loads each test file once more just to list its tests, which needs none of this.
  const { startServerProcess } = await import("../../dev/serverProcess");
  // Optimising the embedded database's WebAssembly takes longer than a test's few queries could win back.
  const node = [process.execPath, "--liftoff-only"];
  return startServerProcess({ command: [...node, process.env.E2E_SERVER_SCRIPT!, webFolder] });
}
