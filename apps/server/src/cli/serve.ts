import { Command } from "commander";
import { setupLink } from "../features/auth/first-run";
import { buildServer } from "../http/server";
import { openServices } from "../services";
import { readSettings } from "../settings";

export const serveCommand = new Command("serve")
  .description("serve the API and the web app on one port")
  .action(async () => {
    const settings = readSettings(process.env);
    const services = await openServices(settings);
    const server = await buildServer(services, { level: "warn" });
    await server.listen({ host: settings.host, port: settings.port });

    console.log(`Game Meat Trading is at ${settings.publicUrl}\nData: ${settings.dataDir}`);
    const link = await setupLink(services);
    if (link) console.log(`Set up your processor with this one-time link: ${link}`);

    for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => server.close().then(services.close));
  });
