import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { applicationsApi } from "@game-meat/contract/applications";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { clientOf } from "../testing/client";
import { runCommand, startProduct } from "../testing/product";
import { freePort } from "../testing/wait";

const product = await startProduct({ variables: { PUBLIC_URL: "https://gibier.example" } });
afterAll(() => product.stop());

test("a wrong setting, a busy port or an unreachable database stops start-up with one line", async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "game-meat-start-"));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const DATABASE_URL = `postgres://nobody@127.0.0.1:${await freePort()}/none`;
  const onBusyPort = { DATA_DIR, PORT: new URL(product.url).port };
  for (const [variables, cause] of [
    [{ PORT: "many" }, /PORT/],
    [{ S3_BUCKET: "files" }, /S3_ENDPOINT/],
    [{ TRUST_PROXY: "true" }, /TRUST_PROXY/],
    [{ PUBLIC_URL: "https://gibier.example/app" }, /PUBLIC_URL/],
    [{ DATABASE_OWNER_URL: DATABASE_URL }, /DATABASE_URL/],
    [{ DATA_DIR: "package.json" }, /DATA_DIR/],
    [{ BACKUP_DIR: "package.json/backups" }, /BACKUP_DIR/],
    [{}, /Port \d+ is in use/],
    [{ DATABASE_URL }, /database/i],
  ]) {
    const { code, stderr } = await runCommand({ ...onBusyPort, ...variables }, "serve").catch((failure) => failure);
    expect([code, stderr.trim().split("\n")]).toEqual([1, [expect.stringMatching(cause)]]);
    expect(existsSync(join(DATA_DIR, "postgres/postmaster.pid")), "the database was left open").toBe(false);
  }
});

test("an empty store, which a forgotten setting opens, is not backed up or called sound", async () => {
  await expect(product.cli("backup", "nothing.tar.gz")).rejects.toThrow("There are no records in");
  expect(await product.cli("check")).toContain("There are no records in");
});

test("an application makes no account until the operator approves it, and a flood is refused", async () => {
  const body = { name: "架空ジビエ", contactName: "架空 花子", email: "hanako@example.com" };
  const apply = (client = "192.0.2.1") =>
    clientOf(product.url)(applicationsApi.apply, { body, headers: { "x-forwarded-for": client } });
  await apply();
  expect(await product.cli("org", "list")).not.toContain(body.name);
  const [id] = (await product.cli("applications", "list", "--json")).match(/[0-9a-f-]{36}/);
  expect(await product.cli("applications", "approve", id)).toContain("https://gibier.example/invite/");
  expect(await product.cli("org", "list")).toContain(body.name);

  const flood = await Promise.allSettled(Array.from({ length: 30 }, () => apply()));
  expect(flood.map(({ reason }) => reason?.status)).toContain(429);
  // Behind a proxy, another client is not taken for the one that flooded.
  await apply("192.0.2.2");
});

test("every page forbids inline and foreign script, and no reply invites another site in", async () => {
  for (const path of ["/", "/captures/new", "/map/index.html", "/p/unknown", "/api/health"]) {
    const { headers } = await fetch(product.url + path, { headers: { origin: "https://elsewhere.example" } });
    expect(headers.get("access-control-allow-origin")).toBeNull();
    if (path.startsWith("/api")) continue;
    expect(headers.get("content-security-policy").split(";"), path).toEqual(
      expect.arrayContaining(["default-src 'self'", "script-src 'self' 'wasm-unsafe-eval'", "frame-ancestors 'self'"]),
    );
  }
});
