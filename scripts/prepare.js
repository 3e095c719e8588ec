// npm runs this after every install, and also to pack a git URL, for which it skips `prepack`.
import { isInstalled } from "./lib/install.js";
import { runNode, runNpm } from "./lib/run.js";

// These two variables are npm's internals; dev/release/gitInstall.test.ts notices if they change.
const isPackingFromGit = process.env.npm_package_resolved && !process.env._PACOTE_NO_PREPARE_;

if (isPackingFromGit) {
  // A global install hands its own settings down, and leaves this checkout without its packages.
  const env = {
    npm_config_global: "false",
    npm_config_location: undefined,
    npm_config_prefix: undefined,
    npm_config_install_links: undefined,
  };
  if (!isInstalled()) await runNpm(["ci", "--include=dev", "--ignore-scripts", "--no-audit"], { env });
  await runNode("scripts/launch.js", ["scripts/build.js"], { env });
} else {
  // An install without the development packages has no husky, and needs no hook.
  const husky = await import("husky").catch(() => null);
  husky?.default();
}
