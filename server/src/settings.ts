import { isIPv4 } from "node:net";
import { z } from "zod";

export class SettingsError extends Error {
  override readonly name = "SettingsError";
}

export function isLoopbackHost(host: string): boolean {
  return (
    ["localhost", "::1", "[::1]"].includes(host) ||
    (isIPv4(host) && host.startsWith("127."))
  );
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string("is required")
    .regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
  SECRET_KEY: z
    .string("is required")
    .regex(/^[0-9a-f]{64}$/i, "must be 64 hex digits (openssl rand -hex 32)"),
  DATA_DIR: z.string("is required"),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "must be an smtp:// or smtps:// URL"
  }),
  MAIL_FROM: z.string("is required").includes("@", "must be an e-mail address"),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  HOST: z.string().default("127.0.0.1"),
  LOG_LEVEL: z
    .enum(["silent", "fatal", "error", "warn", "info", "debug", "trace"])
    .default("info"),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(3000),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform(value => value.split(",").map(address => address.trim()))
    .pipe(
      z.array(
        z.union(
          [z.literal("loopback"), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          "must list the proxy's IP addresses or CIDR ranges"
        )
      )
    )
    .optional(),
  REDIS_URL: z
    .url({
      protocol: /^rediss?$/,
      error: "must be a redis:// or rediss:// URL"
    })
    .optional(),
  S3_URL: z
    .url({
      protocol: /^https?$/,
      error: "must be https://ACCESS_KEY:SECRET_KEY@host/bucket"
    })
    .optional(),
  LIBREOFFICE_PATH: z.string().optional(),
  METRICS_TOKEN: z
    .string()
    .min(32, "must have at least 32 characters")
    .optional()
});

export type Settings = z.infer<typeof environmentSchema>;
type Environment = Record<string, string | undefined>;

/** Validates environment variables. An empty variable counts as unset. */
export function parseSettings(environment: Environment): Settings {
  const result = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== "")
    )
  );
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `  ${String(issue.path[0])}: ${issue.message}`
    );
    throw new SettingsError(`Invalid settings:\n${problems.join("\n")}`);
  }

  const settings = result.data;
  if (Boolean(settings.TLS_CERT_FILE) !== Boolean(settings.TLS_KEY_FILE)) {
    throw new SettingsError(
      "TLS_CERT_FILE and TLS_KEY_FILE must be set together."
    );
  }
  if (
    !isLoopbackHost(settings.HOST) &&
    !settings.TLS_CERT_FILE &&
    !settings.TRUST_PROXY
  ) {
    throw new SettingsError(
      `HOST=${settings.HOST} is not a loopback address. Set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUST_PROXY to the address of a proxy that terminates TLS.`
    );
  }
  return settings;
}
