import { resolve } from "node:path";
import { queryInteger } from "@game-meat/contract/core/shapes";
import { validate } from "@game-meat/contract/core/validate";
import envPaths from "env-paths";

const environment = {
  "PORT?": queryInteger(0, 65_535),
  "HOST?": "string",
  "DATA_DIR?": "string",
  "DATABASE_URL?": "string.url",
  "PUBLIC_URL?": "string.url.http",
  "TILE_URL?": "string.url.http",
  "TILE_CREDIT?": "string",
  "RAYGUN_API_KEY?": "string",
  "RAYGUN_URL?": "string.url.http",
} as const;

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
  const port = env.PORT ?? 3000;
  return {
    port,
    host: env.HOST ?? "127.0.0.1",
    dataDir: resolve(env.DATA_DIR ?? envPaths("game-meat", { suffix: "" }).data),
    databaseUrl: env.DATABASE_URL,
    tileUrl: env.TILE_URL ?? "https://cyberjapandata.gsi.go.jp/xyz/std/{z}/{x}/{y}.png",
    tileCredit: env.TILE_CREDIT ?? "地理院タイル（国土地理院）",
    raygun: env.RAYGUN_API_KEY
      ? { apiKey: env.RAYGUN_API_KEY, url: new URL(env.RAYGUN_URL ?? "https://api.raygun.com") }
      : undefined,
    publicUrl: new URL(env.PUBLIC_URL ?? `http://localhost:${port}`).origin,
  };
}

export type Settings = ReturnType<typeof readSettings>;
