import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { freePort, waitFor } from "./wait";

// npm names the workspace's root in whichever of its folders a suite runs.
export const CLI = join(process.env.npm_config_local_prefix ?? ".", "apps/server/dist/cli.js");
const ONE_PIXEL = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGO4/+IGAAVJAqC6w3qyAAAAAElFTkSuQmCC",
  "base64",
);

/** Stands in for the provider of map tiles. */
async function serveTiles() {
  const server = createServer((_, response) => response.setHeader("content-type", "image/png").end(ONE_PIXEL)).listen(
    0,
    "127.0.0.1",
  );
  await once(server, "listening");
  return server;
}

/** The most memory that a process has held so far. Linux only, and NaN once it has ended. */
export function peakMbOf(pid) {
  const status = existsSync(`/proc/${pid}`) ? readFileSync(`/proc/${pid}/status`, "utf8") : "";
  return Math.round(/VmHWM:\s*(\d+)/.exec(status)?.[1] / 1024);
}

export const runCommand = async (env, ...args) =>
  (await promisify(execFile)(process.execPath, [CLI, ...args], { env })).stdout;

/** The built product in a process of its own: on an empty embedded database, unless the variables name a store. */
export async function startProduct({ program = CLI, command = "serve", variables = {} } = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), "game-meat-"));
  const [port, tiles] = await Promise.all([freePort(), serveTiles()]);
  const url = `http://localhost:${variables.PORT ?? port}`;
  const TILE_URL = `http://127.0.0.1:${tiles.address().port}/{z}/{x}/{y}.png`;
  const env = {
    PATH: process.env.PATH,
    TZ: "America/Los_Angeles",
    DATA_DIR: dataDir,
    PORT: `${port}`,
    TILE_URL,
    ...variables,
  };

  const server = spawn(process.execPath, [program, command], { env, stdio: ["ignore", "pipe", "inherit"] });
  let output = "";
  server.stdout.on("data", (text) => {
    // A benchmark's millions of lines are of no use.
    if (output.length < 2 ** 20) output += text;
  });
  await waitFor(() => server.exitCode === null && fetch(`${url}/api/health`));
  if (server.exitCode !== null) throw new Error(`The server did not start. ${output}`);

  // The demo picks a folder of its own.
  const cli = (...args) => runCommand({ ...env, DATA_DIR: /^Data: (.*)$/m.exec(output)?.[1] ?? env.DATA_DIR }, ...args);
  return {
    url,
    peakMb: () => peakMbOf(server.pid),
    cli,
    output: () => output,
    createOrganization: async ({ name, loginId, language }) =>
      JSON.parse(await cli("org", "create", "--name", name, "--admin", loginId, "--language", language, "--json"))
        .invite,
    async stop(signal = command === "demo" ? "SIGTERM" : "SIGKILL") {
      server.kill(signal);
      await once(server, "exit");
      tiles.close();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
