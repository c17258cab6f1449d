// The archive is what users have on their disks. After the first release it must never be made again to pass this.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { api } from "@game-meat/contract/api";
import { expect, onTestFinished, test } from "vitest";
import { clientOf } from "../testing/client";
import { textOf } from "../testing/pdf";
import { PASSWORD } from "../testing/processor";
import { runCommand, startProduct } from "../testing/product";

test("a stored season opens whole", async () => {
  const variables = { DATA_DIR: mkdtempSync(join(tmpdir(), "game-meat-stored-")) };
  await runCommand(variables, "restore", "operations/stored-season.tar.gz");
  const product = await startProduct({ variables });
  onTestFinished(async () => {
    await product.stop();
    rmSync(variables.DATA_DIR, { recursive: true });
  });

  const body = { login: "hunter-f991a6c7", password: PASSWORD };
  const hunter = clientOf(product.url, (await clientOf(product.url)(api.auth.signIn, { body })).accessToken);
  const { items: captures } = await hunter(api.captures.list);
  expect(captures.map(({ status }) => status).sort()).toEqual(["graded", "processed", "received", "registered"]);
  const { items: documents } = await hunter(api.documents.list);
  expect(documents.map(({ type }) => type).sort()).toEqual(["invoice", "receipt"]);
  for (const params of documents) expect(textOf(await hunter(api.documents.pdf, { params }))).toContain("14,580");
  expect(await product.cli("check")).toContain("All records and files hold");
});
