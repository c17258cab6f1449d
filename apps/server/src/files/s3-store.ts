import { Readable } from "node:stream";
import type { ReadableStream } from "node:stream/web";
import { AwsClient } from "aws4fetch";
import type { Settings } from "../settings";
import { type FileStore, storeFailure } from "./store";

const INSUFFICIENT_STORAGE = 507;

export function s3Store({ endpoint, bucket, ...credentials }: NonNullable<Settings["s3"]>): FileStore {
  const client = new AwsClient({ ...credentials, service: "s3", retries: 1 });
  const outage = (cause: string, code?: "ENOSPC") =>
    storeFailure(`The bucket ${bucket} at ${new URL(endpoint).host} cannot be used: ${cause}`, code);

  async function request(method: string, key: string, body?: Uint8Array) {
    const url = `${endpoint.replace(/\/$/, "")}/${bucket}${key && `/${key}`}`;
    const response = await client
      .fetch(url, { method, body, signal: AbortSignal.timeout(60_000) })
      .catch((error) => Promise.reject(outage(error.cause?.code ?? error.name)));
    if (response.ok || (method === "GET" && response.status === 404)) return response;
    throw outage(`HTTP ${response.status}`, response.status === INSUFFICIENT_STORAGE ? "ENOSPC" : undefined);
  }

  return {
    put: async (key, bytes) => void (await (await request("PUT", key, bytes)).arrayBuffer()),
    check: async () => void (await request("HEAD", "")),
    async get(key) {
      const { ok, body } = await request("GET", key);
      return ok ? Readable.fromWeb(body as ReadableStream) : null;
    },
  };
}
