import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import { syncBuiltinESMExports } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { api } from "@game-meat/contract/api";
import { describe, expect, onTestFinished, vi } from "vitest";
import { smallPhoto } from "../../../../testing/examples";
import { onRealPostgres, test } from "../../../../testing/server";
import { asSystem } from "../db/database";
import { shippedMigrations } from "../db/migrate";
import { createOrganization } from "../features/organization/create";
import { openServices } from "../services";
import { readSettings } from "../settings";
import { backUp } from "./backup";
import { appliedMigrations } from "./catalogue";
import { backUpDaily } from "./daily";
import { restore } from "./restore";

const quiet = () => {};

async function newFolder() {
  const folder = await fs.mkdtemp(join(tmpdir(), "game-meat-archive-"));
  onTestFinished(() => fs.rm(folder, { recursive: true }));
  return folder;
}

describe.skipIf(onRealPostgres)("on the embedded database", () => {
  test("a backup is made once a day, after three in Japan, and only the latest are kept", async ({ server }) => {
    const backupDir = await newFolder();
    const services = { ...server.services, settings: { ...server.services.settings, backupDir, backupsKept: 2 } };
    await fs.writeFile(join(backupDir, "my-own.tar.gz"), "");
    for (const at of ["01T03:00", "02T03:00", "02T15:00", "03T03:00", "04T02:59"])
      await backUpDaily(services, Date.parse(`2027-02-${at}+09:00`));
    expect(await fs.readdir(backupDir)).toEqual([
      "daily-2027-02-02.tar.gz",
      "daily-2027-02-03.tar.gz",
      "my-own.tar.gz",
    ]);
  });

  test("a backup of an earlier version is restored and then migrated", async () => {
    const [folder, shipped] = [await newFolder(), await shippedMigrations()];
    const [earlier, later] = ["earlier", "later"].map((name) => readSettings({ DATA_DIR: join(folder, name) }));
    const old = await openServices(earlier, shipped.slice(0, -1));
    await asSystem(old.pool, (tx) =>
      createOrganization(tx, { name: "見本", displayName: "見本", loginId: "owner", language: "ja" }),
    );
    await backUp(old, join(folder, "old.tar.gz"), quiet).finally(old.close);

    await restore(later, join(folder, "old.tar.gz"), quiet);
    const { asOwner, close } = await openServices(later, []);
    onTestFinished(close);
    expect(await asOwner(appliedMigrations)).toEqual(shipped);
    expect(await asOwner((tx) => tx`select name from organizations`)).toEqual([{ name: "見本" }]);
  });
});

test("on a nearly full disk, files and backups are refused and records are still saved", async ({ p, server }) => {
  const folder = await newFolder();
  const photo = { params: { id: randomUUID() }, body: await smallPhoto() };
  const disk = vi.spyOn(fs, "statfs").mockResolvedValue({ bavail: 100, bsize: 2 ** 20 });
  const makeRoom = () => {
    disk.mockRestore();
    syncBuiltinESMExports();
  };
  syncBuiltinESMExports();
  onTestFinished(makeRoom);

  await expect(p.hunter.call(api.photos.upload, photo)).rejects.toMatchObject({ status: 507, code: "storage_full" });
  await expect(backUp(server.services, join(folder, "full.tar.gz"), quiet)).rejects.toThrow("under 200 MB free");
  expect(await fs.readdir(folder)).toEqual([]);
  const slip = await p.staff.call(api.documents.issue, { body: { type: "slip", captureIds: [(await p.graded()).id] } });

  makeRoom();
  await p.hunter.call(api.photos.upload, photo);
  expect(String(await p.hunter.call(api.documents.pdf, { params: slip }))).toMatch(/^%PDF/);
});
