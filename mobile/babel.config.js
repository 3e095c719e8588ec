const path = require("node:path");

/** @param {string} [file] */
const isOurs = (file) => !!file && file.endsWith(".tsx") && !file.split(path.sep).includes("node_modules");

/** @param {{ caller(read: (caller?: { platform?: string }) => boolean): boolean }} api */
module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  // A browser fills in the theme's variables by itself. On phones, src/theme/jsx does.
  overrides: api.caller((caller) => caller?.platform === "web")
    ? []
    : [
        {
          test: isOurs,
          presets: [["babel-preset-expo", { jsxImportSource: "@lobbycall/mobile/src/theme/jsx" }]],
        },
      ],
  // Jest cannot run `import()` by itself.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
});
