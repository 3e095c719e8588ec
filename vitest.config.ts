import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{domain,server,dev,mobile,bench,scripts}/**/*.test.ts"],
    // A new embedded database takes seconds to make on a busy machine.
    testTimeout: 60_000,
    hookTimeout: 120_000,
    env: { AWS_EC2_METADATA_DISABLED: "true" },
  },
});
