import { Readable } from "node:stream";
import type { ReadableStream } from "node:stream/web";
import { AwsClient } from "aws4fetch";
import type { Settings } from "../settings";
import type { FileStore } from "./store";

export function s3Store({ endpoint, bucket, ...credentials }: NonNullable<Settings["s3"]>): FileStore {
  const client = new AwsClient({ ...credentials, service: "s3", retries: 1 });
  const outage = (cause: string) =>
    Object.assign(new Error(`The bucket ${bucket} at ${new URL(endpoint).host} cannot be used: ${cause}`), {
      code: "FILE_STORE",
    });

  async function request(method: string, key: string, body?: Uint8Array) {
    const url = `${endpoint.replace(/\/$/, "")}/${bucket}${key && `/${key}`}`;
    const response = await client
      .fetch(url, { method, body, signal: AbortSignal.timeout(60_000) })
      .catch((error) => Promise.reject(outage(error.cause?.code ?? error.name)));
    if (response.ok || (method === "GET" && response.status === 404)) return response;
    throw outage(`HTTP ${response.status}`);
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
