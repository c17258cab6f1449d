import { isIP } from "node:net";
import { join, resolve } from "node:path";
import { type Infer, queryInteger } from "@game-meat/contract/core/shapes";
import { validate } from "@game-meat/contract/core/validate";
import envPaths from "env-paths";

const environment = {
  "PORT?": queryInteger(1, 65_535),
  "HOST?": "string",
  "DATA_DIR?": "string",
  "DATABASE_URL?": "string.url",
  "PUBLIC_URL?": "string.url.http",
  "DATABASE_OWNER_URL?": "string.url",
  "TRUST_PROXY?": "string",
  "LOG_LEVEL?": "'debug' | 'info' | 'warn' | 'error'",
  "BACKUP_DIR?": "string",
  "BACKUP_KEEP?": queryInteger(1, 10_000),
  "S3_ENDPOINT?": "string.url.http",
  "S3_BUCKET?": "string",
  "S3_REGION?": "string",
  "S3_ACCESS_KEY_ID?": "string",
  "S3_SECRET_ACCESS_KEY?": "string",
  "TILE_URL?": "string.url.http",
  "TILE_CREDIT?": "string",
  "RAYGUN_API_KEY?": "string",
  "RAYGUN_URL?": "string.url.http",
} as const;

type Environment = Infer<typeof environment>;

function s3Of(env: Environment) {
  const {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = env;
  if (endpoint && bucket && accessKeyId && secretAccessKey)
    return { endpoint, bucket, accessKeyId, secretAccessKey, region: env.S3_REGION ?? "us-east-1" };
  if (endpoint || bucket || accessKeyId || secretAccessKey)
    throw new Error("S3 needs all of S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.");
}

/** A proxy on this machine is believed about who the client is, and no other unless it is named. */
function proxiesOf({ TRUST_PROXY: list = "loopback" }: Environment) {
  const proxies = list.split(",").map((proxy) => proxy.trim());
  if (proxies.every((proxy) => /^(loopback|linklocal|uniquelocal)$/.test(proxy) || isIP(proxy.replace(/\/\d+$/, ""))))
    return proxies;
  throw new Error("TRUST_PROXY: Must list addresses, ranges like 10.0.0.0/8, loopback, linklocal or uniquelocal");
}

function originOf(publicUrl: string) {
  const { origin, pathname } = new URL(publicUrl);
  if (pathname !== "/") throw new Error(`PUBLIC_URL: Must have no path, like ${origin}`);
  return origin;
}

export function readSettings(variables: NodeJS.ProcessEnv) {
  const given = validate(
    environment,
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== "")),
  );
  if (given.problems)
    throw new Error(
      Object.entries(given.problems)
        .map(([name, problem]) => `${name}: ${problem.en}`)
        .join("; "),
    );
  const env = given.value;
  if (env.DATABASE_OWNER_URL && !env.DATABASE_URL) throw new Error("DATABASE_OWNER_URL: Needs DATABASE_URL too");
  const port = env.PORT ?? 3000;
  const dataDir = resolve(env.DATA_DIR ?? envPaths("game-meat", { suffix: "" }).data);
  return {
    port,
    host: env.HOST ?? "127.0.0.1",
    dataDir,
    databaseOwnerUrl: env.DATABASE_OWNER_URL,
    trustProxy: proxiesOf(env),
    logLevel: env.LOG_LEVEL ?? "info",
    // A database server may have backups of its own. The embedded one has nobody else.
    backupDir: env.BACKUP_DIR ?? (env.DATABASE_URL ? undefined : join(dataDir, "backups")),
    backupsKept: env.BACKUP_KEEP ?? 14,
    s3: s3Of(env),
    databaseUrl: env.DATABASE_URL,
    tileUrl: env.TILE_URL ?? "https://cyberjapandata.gsi.go.jp/xyz/std/{z}/{x}/{y}.png",
    tileCredit: env.TILE_CREDIT ?? "地理院タイル（国土地理院）",
    raygun: env.RAYGUN_API_KEY
      ? { apiKey: env.RAYGUN_API_KEY, url: new URL(env.RAYGUN_URL ?? "https://api.raygun.com") }
      : undefined,
    publicUrl: originOf(env.PUBLIC_URL ?? `http://localhost:${port}`),
  };
}

export type Settings = ReturnType<typeof readSettings>;
