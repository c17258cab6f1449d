import { execFileSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join, resolve } from "node:path";
import { documentsApi } from "@game-meat/contract/documents";
import { expect, onTestFinished, test } from "vitest";
import { bin, dependencies, name, version } from "../package.json";
import { textOf } from "../testing/pdf";
import { createProcessor } from "../testing/processor";
import { startProduct } from "../testing/product";

const outputOf = (command, ...args) => execFileSync(command, args, { encoding: "utf8" }).trim();

test("the package serves the web app and a PDF outside the checkout, on its declared dependencies", async () => {
  const folder = mkdtempSync(join(tmpdir(), "game-meat-package-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  outputOf("npm", "pack", "--silent", "--ignore-scripts", "--pack-destination", folder);
  outputOf("tar", "-xzf", join(folder, `${name}-${version}.tgz`), "-C", folder);
  // Linked, not installed, so that the test needs no network.
  for (const path of Object.keys(dependencies).map((dependency) => join("node_modules", dependency))) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    symlinkSync(resolve(path), join(folder, path));
  }

  const program = join(folder, "package", bin["game-meat"]);
  expect(outputOf(program, "--version")).toBe(version);
  expect(outputOf(program, "--help")).toContain("Usage: game-meat");
  const product = await startProduct({ program });
  onTestFinished(() => product.stop());

  const [, script] = /<script src="([^"]+)"/.exec(await (await fetch(product.url)).text());
  expect((await fetch(product.url + script)).headers.get("content-type")).toContain("javascript");
  const p = await createProcessor(product);
  const params = await p.staff.call(documentsApi.issue, {
    body: { type: "slip", captureIds: [(await p.graded()).id] },
  });
  expect(textOf(await p.hunter.call(documentsApi.pdf, { params }))).toContain("14,580");
});
