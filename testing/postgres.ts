import { execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { chownSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import postgres from "postgres";
import { freePort, waitFor } from "./wait";

const output = (command, ...args) => execFileSync(command, args, { encoding: "utf8" }).trim();

/** A throw-away cluster from the Postgres on this machine. */
export async function startPostgres(overrides = []) {
  const bin = output("pg_config", "--bindir");
  const folder = mkdtempSync(join(tmpdir(), "game-meat-pg-"));
  // Postgres refuses to run as root.
  const user =
    process.getuid?.() === 0
      ? { uid: Number(output("id", "-u", "nobody")), gid: Number(output("id", "-g", "nobody")) }
      : {};
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, stdio: "ignore" };
  execFileSync(
    join(bin, "initdb"),
    ["-D", folder, "-U", "postgres", "-A", "trust", "-E", "UTF8", "--locale=C", "--no-sync"],
    options,
  );

  const port = await freePort();
  const settings = [
    "listen_addresses=127.0.0.1",
    "unix_socket_directories=",
    "fsync=off",
    "timezone=America/Los_Angeles",
    ...overrides,
  ];
  const launch = () =>
    spawn(
      join(bin, "postgres"),
      ["-D", folder, "-p", `${port}`, ...settings.flatMap((setting) => ["-c", setting])],
      options,
    );
  let server = launch();
  const halt = () => server.kill("SIGINT") && once(server, "exit");
  const superuserUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
  await waitFor(() => asSuperuser(superuserUrl, (sql) => sql`create role owner login createrole`));

  return {
    superuserUrl,
    async whileDown(work) {
      await halt();
      await work().finally(() => {
        server = launch();
      });
    },
    async stop() {
      await halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

function asSuperuser(url, work) {
  const sql = postgres(url, { max: 1 });
  return work(sql).finally(() => sql.end());
}

/** An empty database whose owner is no superuser, as on a managed host. */
export async function createDatabase(superuserUrl) {
  const name = `test_${randomUUID().slice(0, 8)}`;
  await asSuperuser(superuserUrl, (sql) => sql`create database ${sql(name)} owner owner`);
  return `postgres://owner@${new URL(superuserUrl).host}/${name}`;
}
