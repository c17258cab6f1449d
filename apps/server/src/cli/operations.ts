import { setTimeout as sleep } from "node:timers/promises";
import { FolderInUse } from "../db/embedded/folder-lock";
import { openServices, type Services } from "../services";
import { readSettings } from "../settings";
import { askServer, type Output } from "./control";

type Work<Input> = (services: Services, input: Input, output: Output) => Promise<unknown>;

const PATIENCE_MS = 30_000;
const terminal: Output = { print: console.log, progress: console.error };

export const operations = new Map<string, Work<never>>();

/**
 * Declares what a command does. Only one process may open the embedded database, so while a server holds it, the work
 * is sent there to run. The input must therefore be JSON, with any path in it absolute.
 */
export function operation<Input>(name: string, work: Work<Input>) {
  operations.set(name, work);
  return async (input: Input) => {
    const settings = readSettings(process.env);
    for (const deadline = Date.now() + PATIENCE_MS; ; await sleep(200)) {
      const services = await openServices(settings).catch((error) => {
        if (!(error instanceof FolderInUse) || Date.now() > deadline) throw error;
      });
      if (services) return void (await work(services, input, terminal).finally(services.close));
      // The holder may also be a server that is still starting, or another command.
      if (await askServer(settings.dataDir, name, input, terminal)) return;
    }
  };
}
