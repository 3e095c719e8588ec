import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import { readdirSync } from "node:fs";

import { noSwallowedError } from "./scripts/lib/noSwallowedError.js";

const APP = "mobile/src";

/** From the top down. */
const SERVER_LAYERS = ["cli.ts", "app", "features", "tour", "identity", "platform"].map(
  (name) => `server/${name}`,
);
const TOOL_LAYERS = ["bench", "e2e", "dev"];

const FEATURES = readdirSync(new URL("server/features", import.meta.url)).map(
  (name) => `server/features/${name}`,
);

const onlyDownwards = (layers) => layers.slice(1).map((layer, index) => [layer, layers.slice(0, index + 1)]);

/** Each folder, and the folders that it may not import from. */
const DIRECTIONS = [
  ...onlyDownwards(TOOL_LAYERS),
  ...onlyDownwards(SERVER_LAYERS),
  ...FEATURES.map((feature) => [feature, FEATURES.filter((other) => other !== feature)]),
  [["domain"], ["server", "mobile", "dev", "e2e", "bench"]],
  [["server"], ["mobile", "dev", "e2e", "bench"]],
  [["mobile"], ["server", "dev", "e2e", "bench"]],
  [
    [`${APP}/components`, `${APP}/hooks`],
    [`${APP}/screens`, `${APP}/navigation`],
  ],
  [
    [`${APP}/store`, `${APP}/sync`],
    ["screens", "navigation", "components", "hooks"].map((folder) => `${APP}/${folder}`),
  ],
  [
    ["mobile/api", `${APP}/device`],
    ["screens", "navigation", "components", "hooks", "store", "sync"].map((folder) => `${APP}/${folder}`),
  ],
];

const restrictPaths = (directions) => [
  "error",
  { basePath: import.meta.dirname, zones: directions.map(([target, from]) => ({ target, from })) },
];

const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**"];

const MISSING_ON_HERMES = [
  {
    selector: "MemberExpression[property.name='toSorted']",
    message: "Hermes has no toSorted: write [...list].sort().",
  },
  {
    selector: "MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']",
    message: "Hermes has no groupBy: fill a Map in a loop.",
  },
];

/** What passes every test in Node and Chromium, but fails on Hermes, the phones' engine. */
const NOT_ON_HERMES = [
  ...MISSING_ON_HERMES,
  {
    selector: "MemberExpression[property.name='matchAll']",
    message: "On Hermes, matchAll loses named groups: use matchesIn, from domain/.",
  },
  {
    selector: "MemberExpression[object.name=/.Array$/][property.name='from']",
    message:
      "On Hermes, a typed array's from() is empty for a Set or an iterator: write new Uint8Array([...values]).",
  },
  {
    selector: String.raw`Literal[regex.pattern=/^(\\.|[^\\])*\[(\\.|[^\]\\])*\\P\{/]`,
    message: String.raw`Hermes misreads \P{…} in a character class: for [^\P{L}x], write (?!x)\p{L}.`,
  },
  {
    selector: String.raw`Literal[raw=/^["'].*\\P\{/], TemplateElement[value.raw=/\\P\{/]`,
    message: String.raw`This text may end up in a character class, where Hermes misreads \P{…}: write [^\p{…}].`,
  },
];

export default defineConfig(
  globalIgnores(["dist", ".build", "data", "screens", "**/generated", "mobile/{ios,android,.expo}"]),
  expo,
  {
    settings: { react: { version: "19.2" } },
    rules: {
      eqeqeq: ["error", "smart"],
      "prefer-const": "error",
      "import/order": [
        "error",
        {
          groups: [
            ["builtin", "external", "internal"],
            ["parent", "sibling", "index"],
          ],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // These directions hold for tests too.
      "import/no-restricted-paths": restrictPaths(onlyDownwards(TOOL_LAYERS)),
      // The type checker covers these, and they are the slowest rules by far.
      "import/namespace": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TESTS, "e2e/**"],
    rules: {
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-restricted-paths": restrictPaths(DIRECTIONS),
    },
  },
  {
    files: ["{mobile,dev/app,dev/memoryBackend}/**/*.{ts,tsx}"],
    ignores: TESTS,
    plugins: { lobbycall: { rules: { "no-swallowed-error": noSwallowedError } } },
    rules: { "no-restricted-syntax": ["error", ...NOT_ON_HERMES], "lobbycall/no-swallowed-error": "error" },
  },
  // The rules' tests run in Hermes too.
  { files: ["domain/**/*.ts"], rules: { "no-restricted-syntax": ["error", ...MISSING_ON_HERMES] } },
  {
    files: ["domain/**/*.ts"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["node:*", "react", "react-*", "expo", "expo-*"] }],
      "no-restricted-syntax": [
        "error",
        ...NOT_ON_HERMES,
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: "The rules have no clock: take `now` as an argument.",
        },
      ],
    },
  },
);
