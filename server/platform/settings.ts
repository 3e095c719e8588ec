import { createPrivateKey } from "node:crypto";
import { isIPv6 } from "node:net";
import path from "node:path";
import * as z from "zod";

import { OperatorError } from "./operatorError";

const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, hostname: /./, error: `must be an address such as ${example}` });
const httpUrl = (example: string) => url(/^https?$/, example);

const PORT_ERROR = "must be a whole number from 1 to 65535";
const LOG_LEVELS = ["silent", "fatal", "error", "warn", "info", "debug", "trace"] as const;
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isAppleKey(pem: string): boolean {
  try {
    return (
      /^-+BEGIN PRIVATE/.test(pem) && createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === "prime256v1"
    );
  } catch {
    return false;
  }
}

const variables = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_ERROR)
    .transform(Number)
    .pipe(z.number().min(1, PORT_ERROR).max(65_535, PORT_ERROR))
    .default(4540),
  HOST: z
    .union([z.ipv6(), z.hostname()], "must be a host name or an IP address, such as 0.0.0.0")
    .default("127.0.0.1"),
  PUBLIC_URL: httpUrl("https://tour.example.com")
    .transform((text) => new URL(text))
    .refine(({ href, origin }) => href === `${origin}/`, "must have no path: the app is served from the root")
    .optional(),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be an address such as postgres://user@db.example.com/lobbycall")
    .optional(),
  SMTP_URL: url(/^smtps?$/, "smtps://USER:PASSWORD@mail.example.com, since people sign in by mail"),
  MAIL_FROM: z
    .string()
    .regex(
      /^([^\s<>@]+@[^\s<>@]+|[^\r\n<>]*<[^\s<>@]+@[^\s<>@]+>)$/,
      "must be a sender such as Lobbycall <tour@example.com>",
    )
    .optional(),
  ADMIN_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, "must be plain ASCII without spaces")
    .optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((text) => text.split(/[\s,]+/))
    .refine(
      (list) => list.every((entry) => proxy.safeParse(entry).success),
      "must be IP addresses or ranges with commas between, such as 127.0.0.1,10.0.0.0/8",
    )
    .default([]),
  EDITS_PER_MINUTE: z
    .string()
    .regex(/^[1-9]\d{3,8}$/, "must be a whole number from 1000, which a phone's queue may need")
    .transform(Number)
    .default(30_000),
  SIGN_UP: z
    .string()
    .toLowerCase()
    .pipe(z.enum(["open", "invited"], "must be open or invited"))
    .default("open"),
  STORAGE_PER_ACCOUNT_MB: z
    .string()
    .regex(/^[1-9]\d{0,8}$/, "must be a whole number of megabytes from 1, such as 2048")
    .transform(Number)
    .default(2048),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).default("info"),
  S3_ENDPOINT: httpUrl("https://s3.example.com").optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default("us-east-1"),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_KEYS_URL: httpUrl("https://appleid.apple.com/auth/keys").default(
    "https://appleid.apple.com/auth/keys",
  ),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z
    .string()
    .overwrite((text) => text.replaceAll("\\n", "\n"))
    .refine(isAppleKey, "must be the text of the .p8 file from Apple")
    .optional(),
  PRIVACY_URL: httpUrl("https://example.com/privacy").optional(),
  TILE_URL: z
    .string()
    .refine(
      (text) =>
        /^https?:\/\/[\w.:-]+\//.test(text) && ["{z}", "{x}", "{y}"].every((part) => text.includes(part)),
      "must be an address such as https://tiles.example.com/{z}/{x}/{y}.png",
    )
    .optional(),
  MODEL_URL: httpUrl("http://127.0.0.1:8080/v1").optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
});
type Variables = z.infer<typeof variables>;

/** Settings that mean nothing without each other. */
const GROUPS: (keyof Variables)[][] = [
  ["S3_ENDPOINT", "S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"],
  ["APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY"],
  ["MODEL_URL", "MODEL_NAME"],
];

export const SETTING_NAMES = variables.keyof().options;

export type Settings = ReturnType<typeof readSettings>;
export type DataSettings = Pick<Settings, "dataDir" | "databaseUrl" | "s3" | "logLevel">;
export type Environment = Record<string, string | undefined>;

export function readSettings(env: Environment) {
  const parsed = parse(variables, env);
  return { ...toSettings(parsed), smtpUrl: parsed.SMTP_URL };
}

/** For the commands that send no mail. */
export function readDataSettings(env: Environment): DataSettings {
  return toSettings(parse(variables.omit({ SMTP_URL: true }), env));
}

/** The error names each wrong setting, and never repeats a value: it may be a secret. */
function parse<Parsed>(schema: z.ZodType<Parsed>, env: Environment): Parsed {
  const given = Object.fromEntries(SETTING_NAMES.map((name) => [name, env[name]?.trim() || undefined]));
  const parsed = schema.safeParse(given);
  const problems = [
    ...(parsed.error?.issues ?? []).map((issue) => `${String(issue.path[0])} ${issue.message}.`),
    ...GROUPS.flatMap((group) => {
      const present = group.find((name) => given[name]);
      return group
        .filter((name) => present && !given[name])
        .map((name) => `${name} must be set with ${present}.`);
    }),
  ];
  if (!parsed.success || problems.length > 0) throw new OperatorError([...new Set(problems)].join("\n"));
  return parsed.data;
}

function toSettings(env: Omit<Variables, "SMTP_URL">) {
  const publicUrl = env.PUBLIC_URL ?? new URL(`http://${hostInUrl(env.HOST)}:${env.PORT}`);
  const appleKey =
    env.APPLE_TEAM_ID && env.APPLE_KEY_ID && env.APPLE_PRIVATE_KEY
      ? { teamId: env.APPLE_TEAM_ID, id: env.APPLE_KEY_ID, pem: env.APPLE_PRIVATE_KEY }
      : null;
  return {
    port: env.PORT,
    host: env.HOST,
    /** With no slash at its end. */
    publicUrl: publicUrl.origin,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL ?? null,
    mailFrom: env.MAIL_FROM ?? `Lobbycall <lobbycall@${env.PUBLIC_URL?.hostname ?? "localhost"}>`,
    adminToken: env.ADMIN_TOKEN ?? null,
    trustedProxies: env.TRUSTED_PROXIES,
    editsPerMinute: env.EDITS_PER_MINUTE,
    signUp: env.SIGN_UP,
    storageBytesPerAccount: env.STORAGE_PER_ACCOUNT_MB * 2 ** 20,
    logLevel: env.LOG_LEVEL,
    s3:
      env.S3_ENDPOINT && env.S3_BUCKET && env.S3_ACCESS_KEY_ID && env.S3_SECRET_ACCESS_KEY
        ? {
            endpoint: env.S3_ENDPOINT,
            bucket: env.S3_BUCKET,
            region: env.S3_REGION,
            accessKeyId: env.S3_ACCESS_KEY_ID,
            secretAccessKey: env.S3_SECRET_ACCESS_KEY,
          }
        : null,
    apple: env.APPLE_CLIENT_ID
      ? { clientId: env.APPLE_CLIENT_ID, keysUrl: env.APPLE_KEYS_URL, key: appleKey }
      : null,
    privacyUrl: env.PRIVACY_URL ?? null,
    tileUrl: env.TILE_URL ?? null,
    model:
      env.MODEL_URL && env.MODEL_NAME
        ? { url: env.MODEL_URL.replace(/\/$/, ""), name: env.MODEL_NAME, apiKey: env.MODEL_API_KEY ?? null }
        : null,
  };
}

function hostInUrl(host: string): string {
  if (host === "0.0.0.0" || host === "::") return "localhost";
  return isIPv6(host) ? `[${host}]` : host;
}
