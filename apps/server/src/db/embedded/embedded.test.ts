import fs from "node:fs";
import { syncBuiltinESMExports } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { describe, expect, onTestFinished, vi } from "vitest";
import { onRealPostgres, test } from "../../../../../testing/server";
import { listen } from "../../../../../testing/socket";
import { waitFor } from "../../../../../testing/wait";
import { connectEmbedded } from "./connect";
import { openDurably } from "./durable-fs";

describe.skipIf(onRealPostgres)("the embedded database", () => {
  test("syncs its log to the disk at each commit", async () => {
    const folder = fs.mkdtempSync(join(tmpdir(), "game-meat-"));
    const database = await openDurably(folder);
    await database.exec("create table notes (body text)");
    const fsync = vi.spyOn(fs, "fsyncSync");
    syncBuiltinESMExports();
    onTestFinished(async () => {
      fsync.mockRestore();
      syncBuiltinESMExports();
      await database.close();
      fs.rmSync(folder, { recursive: true });
    });

    await database.exec("begin; insert into notes values ('kept')");
    expect(fsync).not.toHaveBeenCalled();
    await database.exec("commit");
    const logFiles = fs
      .readdirSync(join(folder, "pg_wal"))
      .map((name) => fs.statSync(join(folder, "pg_wal", name)).ino);
    expect(logFiles).toContain(fs.fstatSync(fsync.mock.calls[0][0]).ino);
  });

  test("refuses to be opened twice", async ({ server }) => {
    await expect(connectEmbedded(server.services.settings.dataDir)).rejects.toThrow(
      "Another game-meat process is using",
    );
  });

  test("starts again by itself after it gives up, under the idle role and still announcing", async ({ p, server }) => {
    const log = join(server.services.settings.dataDir, "postgres", "pg_wal");
    const capture = await p.received();
    const socket = await listen(server.url, p.hunter);
    // Like a full disk, this leaves it unable to begin the next file of its log.
    fs.renameSync(log, `${log}.away`);
    await server.services.asOwner((tx) => tx`select pg_switch_wal()`).catch(() => {});
    await expect(p.grade(capture)).rejects.toMatchObject({ status: 503 });
    await expect(p.grade(capture)).rejects.toMatchObject({ status: 503 });
    fs.renameSync(`${log}.away`, log);

    expect((await waitFor(() => p.grade(capture), 30_000)).purchase.totalYen).toBe(14_580);
    await socket.hears({ table: "purchases" });
    socket.close();
    await expect(server.services.pool`select from captures`).rejects.toMatchObject({ code: "42501" });
  });

  test("is back under the idle role after its upkeep", async ({ server: { services } }) => {
    await services.tidy();
    await expect(services.pool`select from captures`).rejects.toMatchObject({ code: "42501" });
  });
});
