import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { AwsClient } from "aws4fetch";
import { freePort, waitFor } from "./wait";

const [accessKey, secretKey] = ["test", "test-secret"];

/** A throw-away S3 store with one bucket, and the settings that name it. */
export async function startSeaweed() {
  const folder = mkdtempSync(join(tmpdir(), "game-meat-s3-"));
  const identities = [{ name: "test", credentials: [{ accessKey, secretKey }], actions: ["Admin", "Read", "Write"] }];
  writeFileSync(join(folder, "s3.json"), JSON.stringify({ identities }));
  const port = await freePort();
  const flags = ["-dir=.", "-ip=127.0.0.1", "-s3", "-s3.config=s3.json", "-volume.max=20", `-s3.port=${port}`];
  flags.push("-master.volumeSizeLimitMB=64", "-volume.minFreeSpace=0", `-s3.port.grpc=${await freePort()}`);
  flags.push("-ip.bind=127.0.0.1", "-master.telemetry=false");
  // Its table catalogue has a fixed port, which two stores cannot share.
  flags.push("-s3.port.iceberg=0");
  for (const part of ["master", "volume", "filer"])
    flags.push(`-${part}.port=${await freePort()}`, `-${part}.port.grpc=${await freePort()}`);
  const weed = spawn("weed", ["server", ...flags], { cwd: folder, stdio: "ignore" });

  const endpoint = `http://127.0.0.1:${port}`;
  const s3 = new AwsClient({ accessKeyId: accessKey, secretAccessKey: secretKey, service: "s3", region: "us-east-1" });
  await waitFor(async () => {
    const reply = await s3.fetch(`${endpoint}/files`, { method: "PUT" });
    if (!reply.ok) throw new Error(await reply.text());
  }, 60_000);

  return {
    variables: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: "files",
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
    async stop() {
      weed.kill("SIGKILL");
      await once(weed, "exit");
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
