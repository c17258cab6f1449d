import { randomInt } from "node:crypto";
import { createSocket } from "node:dgram";
import { once } from "node:events";
import { createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

/**
 * A port that stays free until a slow starter binds it. It is below those that the system hands out, and its UDP twin
 * is held to keep other tests off it.
 */
export const freePort = () =>
  waitFor(async () => {
    const port = randomInt(11_000, 32_000);
    await once(createSocket("udp4").bind(port, "127.0.0.1").unref(), "listening");
    const probe = createServer().listen(port, "127.0.0.1");
    await once(probe, "listening");
    await new Promise((closed) => probe.close(closed));
    return port;
  });

/** Repeats an attempt until it stops throwing. */
export async function waitFor(attempt, timeoutMs = 120_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
