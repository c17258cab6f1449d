// How commands reach a running server: a port on loopback, whose key lies in the data folder for its owner alone.
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFile, rm, writeFile } from "node:fs/promises";
import { createServer, type IncomingMessage, request } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { json } from "node:stream/consumers";
import { describeFailure } from "../http/errors";
import { sameSecret } from "../keys";

export interface Output {
  /** The command's result, for standard output. */
  print(line: string): void;
  progress(line: string): void;
}

type Message = { kind: keyof Output | "failed" | "done"; line: string };

const addressFile = (dataDir: string) => join(dataDir, "control.json");

export async function acceptCommands(
  dataDir: string,
  run: (name: string, input: unknown, output: Output) => Promise<unknown>,
) {
  const key = randomUUID();
  const server = createServer(async (incoming, reply) => {
    if (!sameSecret(incoming.headers.authorization ?? "", key)) return reply.writeHead(401).end();
    const send = (kind: Message["kind"]) => (line: string) => void reply.write(`${JSON.stringify({ kind, line })}\n`);
    try {
      const { name, input } = (await json(incoming)) as { name: string; input: unknown };
      await run(name, input, { print: send("print"), progress: send("progress") });
      send("done")("");
    } catch (error) {
      send("failed")(describeFailure(error));
    }
    reply.end();
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  await writeFile(addressFile(dataDir), JSON.stringify({ port: (server.address() as AddressInfo).port, key }), {
    mode: 0o600,
  });

  return async () => {
    await rm(addressFile(dataDir), { force: true });
    await new Promise((closed) => server.close(closed));
  };
}

async function post(dataDir: string, body: object): Promise<IncomingMessage> {
  const { port, key } = JSON.parse(await readFile(addressFile(dataDir), "utf8"));
  const outgoing = request({ host: "127.0.0.1", port, method: "POST", agent: false, headers: { authorization: key } });
  return (await once(outgoing.end(JSON.stringify(body)), "response"))[0];
}

/** False if no server is there to take it. */
export async function askServer(dataDir: string, name: string, input: unknown, output: Output) {
  const reply = await post(dataDir, { name, input }).catch((error) => {
    if (error.code !== "ENOENT" && error.code !== "ECONNREFUSED") throw error;
  });
  if (reply?.statusCode !== 200) return false;
  for await (const text of createInterface(reply)) {
    const { kind, line }: Message = JSON.parse(text);
    if (kind === "done") return true;
    if (kind === "failed") throw new Error(line);
    output[kind](line);
  }
  throw new Error("The server stopped before the command finished.");
}
