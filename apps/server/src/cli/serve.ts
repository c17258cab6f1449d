import { Command } from "commander";
import { setupLink } from "../features/auth/first-run";
import { reportServerError } from "../features/monitoring/raygun";
import { requireFolder } from "../files/folder";
import { keepHouse } from "../housekeeping";
import { buildServer } from "../http/server";
import { openServices, type Services } from "../services";
import { readSettings } from "../settings";
import { acceptCommands } from "./control";
import { operations } from "./operations";

/** Returns how to stop again. */
async function start(services: Services) {
  const { host, port, dataDir, databaseUrl, publicUrl, backupDir } = services.settings;
  await services.files.check();
  if (backupDir) await requireFolder("BACKUP_DIR", backupDir);
  // Unheard, a log that cannot be written, as on a full disk, would end the server.
  const stream = process.stdout.on("error", () => {});
  const server = await buildServer(services, { level: services.settings.logLevel, stream });
  const stopCommands = databaseUrl
    ? undefined
    : await acceptCommands(dataDir, async (name, input, output) => {
        const work = operations.get(name);
        if (!work) throw new Error("The running server is another version. Restart it first.");
        await work(services, input as never, output);
      });
  const stopChores = keepHouse(services, server.log);

  async function stop() {
    stopChores();
    // A request in flight would otherwise leave its connection open until keep-alive runs out.
    setInterval(() => server.server.closeIdleConnections(), 100).unref();
    await Promise.all([server.close(), stopCommands?.()]);
  }

  const link = await setupLink(services);
  await server
    .listen({ host, port, listenTextResolver: (address) => `listening at ${address}` })
    .catch(async (error) => {
      await stop();
      if (error.code === "EADDRINUSE") throw new Error(`Port ${port} is in use. Stop what is on it, or set PORT.`);
      throw new Error(`Cannot listen at HOST ${host} and PORT ${port}: ${error.message}`);
    });
  console.log(`Game Meat Trading is at ${publicUrl}\nData: ${dataDir}`);
  if (link) console.log(`Set up your processor with this one-time link: ${link}`);
  return stop;
}

export async function serve(services: Services) {
  const stop = await start(services).catch(async (error) => {
    await services.close();
    throw error;
  });

  process.once("uncaughtException", (error) => {
    console.error(error.stack);
    void reportServerError(services.settings, error).finally(() => process.exit(1));
  });

  let stopping: Promise<void> | undefined;
  // npm passes on a signal that the terminal has already sent, so a second one must not cut the first short.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => (stopping ??= stop().then(services.close)));
}

export const serveCommand = new Command("serve")
  .description("serve the API and the web app on one port")
  .action(async () => serve(await openServices(readSettings(process.env))));
