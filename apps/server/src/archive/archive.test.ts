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
import { storeFile } from "../files/store";
import { openServices } from "../services";
import { readSettings } from "../settings";
import { backUp } from "./backup";
import { appliedMigrations } from "./catalogue";
import { backUpDaily, storeMark } from "./daily";
import { restore } from "./restore";

const quiet = () => {};
const inFebruary = (day, time = "03:00") => Date.parse(`2027-02-0${day}T${time}+09:00`);
const addProcessor = ({ pool }) =>
  asSystem(pool, (tx) =>
    createOrganization(tx, { name: "見本", displayName: "見本", loginId: "owner", language: "ja" }),
  );

async function newFolder() {
  const folder = await fs.mkdtemp(join(tmpdir(), "game-meat-archive-"));
  onTestFinished(() => fs.rm(folder, { recursive: true }));
  return folder;
}

/** A store of its own, with one processor and one photo. */
async function smallStore(migrations) {
  const settings = readSettings({ DATA_DIR: await newFolder(), BACKUP_KEEP: "3" });
  const services = await openServices(settings, migrations);
  onTestFinished(services.close);
  const { orgId } = await addProcessor(services);
  const key = await storeFile(services.files, orgId, "jpg", await smallPhoto());
  await services.asOwner(
    (tx) =>
      tx`insert into photos (id, org_id, uploaded_by, file_key) select gen_random_uuid(), org_id, id, ${key} from users`,
  );
  const mark = storeMark(services);
  return {
    services,
    mark,
    photo: join(settings.dataDir, "files", key),
    inBackups: (name) => join(settings.backupDir, name),
    backUpAt: (day, time) => backUpDaily(services, inFebruary(day, time)),
    backups: async () =>
      (await fs.readdir(settings.backupDir)).map((name) =>
        name.replace(RegExp(`daily-2027-02-|-${mark}|.tar.gz`, "g"), ""),
      ),
  };
}

/** Returns the way to undo it. */
function pretendFreeMb(freeMb) {
  const disk = vi.spyOn(fs, "statfs").mockImplementation(async () => ({ bavail: await freeMb(), bsize: 2 ** 20 }));
  const undo = () => {
    disk.mockRestore();
    syncBuiltinESMExports();
  };
  syncBuiltinESMExports();
  onTestFinished(undo);
  return undo;
}

describe.skipIf(onRealPostgres)("on the embedded database", { timeout: 180_000 }, () => {
  test("a backup is made once a day, after three in Japan, and the oldest give way to count and to room", async () => {
    const { backUpAt, backups, inBackups, mark } = await smallStore();
    await backUpAt(1);
    for (const name of ["my-own.tar.gz", `daily-2027-01-31-${mark}.tar.gz.part`])
      await fs.writeFile(inBackups(name), "");
    for (const at of [[2], [3], [3, "15:00"], [4], [5, "02:59"]]) await backUpAt(...at);
    expect(await backups()).toEqual(["02", "03", "04", "my-own"]);

    const undo = pretendFreeMb(async () => ((await backups()).includes("02") ? 100 : 1000));
    await backUpAt(5);
    expect(await backups()).toEqual(["03", "04", "05", "my-own"]);
    undo();
    pretendFreeMb(() => 100);
    await expect(backUpAt(6)).rejects.toThrow("under 200 MB free");
    expect(await backups()).toEqual(["04", "05", "my-own"]);
  });

  test("once a file is damaged, the last backup that has it whole is kept, and a restore tells of the loss", async () => {
    const { backUpAt, backups, inBackups, mark, photo } = await smallStore();
    await backUpAt(1);
    await fs.truncate(photo, 10);
    for (const day of [2, 3, 4, 5]) await expect(backUpAt(day)).rejects.toThrow("Run game-meat check");
    expect(await backups()).toEqual(["01", "03-incomplete", "04-incomplete", "05-incomplete"]);
    const latest = inBackups(`daily-2027-02-05-${mark}-incomplete.tar.gz`);
    expect(await restore(readSettings({ DATA_DIR: await newFolder() }), latest, quiet)).toEqual({ lostFiles: 1 });
  });

  test("a store begun afresh after a loss leaves the lost one's backups alone", async () => {
    const lost = await smallStore();
    await lost.backUpAt(1);
    const variables = { DATA_DIR: await newFolder(), BACKUP_DIR: lost.inBackups(""), BACKUP_KEEP: "1" };
    const afresh = await openServices(readSettings(variables));
    onTestFinished(afresh.close);

    await backUpDaily(afresh, inFebruary(2));
    expect(await lost.backups()).toEqual(["01"]);
    await addProcessor(afresh);
    for (const day of [3, 4]) await backUpDaily(afresh, inFebruary(day));
    expect(await lost.backups()).toEqual(["01", `04-${storeMark(afresh)}`]);
  });

  test("a backup of an earlier version is restored and then migrated, and one of a later version refused", async () => {
    const [folder, shipped] = [await newFolder(), await shippedMigrations()];
    const later = readSettings({ DATA_DIR: join(folder, "later") });
    await backUp((await smallStore(shipped.slice(0, -1))).services, join(folder, "old.tar.gz"), quiet);

    const progress = vi.fn();
    await restore(later, join(folder, "old.tar.gz"), progress);
    expect(progress).toHaveBeenLastCalledWith(expect.stringMatching(/^Loaded (\d+) of \1 parts$/));
    const services = await openServices(later, []);
    const { asOwner, close } = services;
    onTestFinished(close);
    expect(await asOwner(appliedMigrations)).toEqual(shipped);
    expect(await asOwner((tx) => tx`select name from organizations`)).toEqual([{ name: "見本" }]);

    await asOwner((tx) => tx`insert into migrations (name) values ('999_future.sql')`);
    await backUp(services, join(folder, "new.tar.gz"), quiet);
    await expect(restore(later, join(folder, "new.tar.gz"), quiet)).rejects.toThrow("backup is from a newer version");
  });
});

test("a backup is refused a folder for its name", async ({ server }) => {
  await expect(backUp(server.services, await newFolder(), quiet)).rejects.toThrow("is not a file");
});

test("on a nearly full disk, files and backups are refused and records are still saved", async ({ p, server }) => {
  const folder = await newFolder();
  const photo = { params: { id: randomUUID() }, body: await smallPhoto() };
  const makeRoom = pretendFreeMb(() => 100);

  await expect(p.hunter.call(api.photos.upload, photo)).rejects.toMatchObject({ status: 507, code: "storage_full" });
  await expect(backUp(server.services, join(folder, "full.tar.gz"), quiet)).rejects.toThrow("under 200 MB free");
  expect(await fs.readdir(folder)).toEqual([]);
  const slip = await p.staff.call(api.documents.issue, { body: { type: "slip", captureIds: [(await p.graded()).id] } });

  makeRoom();
  await p.hunter.call(api.photos.upload, photo);
  expect(String(await p.hunter.call(api.documents.pdf, { params: slip }))).toMatch(/^%PDF/);
});
