import { describe, expect, test } from "vitest";

import { readSettings } from "./settings";

const SMTP_URL = "smtp://127.0.0.1:2525";

describe("settings", () => {
  test("only SMTP_URL has no default, and the defaults name no other host", () => {
    expect(() => readSettings({})).toThrow(/^SMTP_URL must be an address[^\n]*$/);
    expect(readSettings({ SMTP_URL })).toMatchObject({
      host: "127.0.0.1",
      publicUrl: "http://127.0.0.1:4540",
      trustedProxies: [],
      ...{ databaseUrl: null, adminToken: null, s3: null, apple: null, tileUrl: null, model: null },
    });
  });

  test("a blank setting counts as unset, and outer spaces are ignored", () => {
    const settings = readSettings({ SMTP_URL, ADMIN_TOKEN: " ", PUBLIC_URL: " https://tour.example.com/ " });
    expect(settings).toMatchObject({
      adminToken: null,
      publicUrl: "https://tour.example.com",
      mailFrom: "Lobbycall <lobbycall@tour.example.com>",
    });
  });

  test.each([
    ["::1", "http://[::1]:80"],
    ["0.0.0.0", "http://localhost:80"],
  ])("the public address of HOST=%s is one that a browser opens", (HOST, address) => {
    expect(readSettings({ SMTP_URL, HOST, PORT: "80" }).publicUrl).toBe(new URL(address).origin);
  });

  test.each([
    ["PORT", "80a"],
    ["PORT", "70000"],
    ["EDITS_PER_MINUTE", "999"],
    ["HOST", "http://localhost"],
    ["PUBLIC_URL", "tour.example.com"],
    ["PUBLIC_URL", "https://example.com/tour"],
    ["DATABASE_URL", "mysql://db/lobbycall"],
    ["SMTP_URL", "mail.example.com:587"],
    ["MAIL_FROM", "Lobbycall"],
    ["ADMIN_TOKEN", "two words"],
    ["TRUSTED_PROXIES", "true"],
    ["LOG_LEVEL", "loud"],
    ["TILE_URL", "https://tiles.example.com/"],
  ])("%s=%s is refused by name, with what it must be", (name, value) => {
    expect(() => readSettings({ SMTP_URL, [name]: value })).toThrow(new RegExp(`^${name} must [^\\n]+$`));
  });

  test("every wrong setting is named at once, and no value is repeated", () => {
    const read = () => readSettings({ SMTP_URL: "hunter2", PORT: "x", MODEL_NAME: "small" });
    expect(read).toThrow(/PORT must.*\nSMTP_URL must.*\nMODEL_URL must be set with MODEL_NAME/);
    expect(read).not.toThrow(/hunter2/);
  });
});
