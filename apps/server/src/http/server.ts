import cookie from "@fastify/cookie";
import Fastify, { type FastifyServerOptions, LogController } from "fastify";
import { endpoints } from "../features/endpoints";
import { serveLiveEvents } from "../live/socket";
import type { Services } from "../services";
import { answerError } from "./errors";
import { mount } from "./mount";
import { serveWebApp } from "./web-app";

export async function buildServer(services: Services, logger: FastifyServerOptions["logger"] = false) {
  const server = Fastify({
    logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: 2 ** 20,
    frameworkErrors: answerError,
  });
  server.decorateRequest("actor");
  server.setErrorHandler(answerError);
  // Without text/plain, no other site can post here from a form or without a preflight, which nothing answers.
  server.removeContentTypeParser("text/plain");
  server.addContentTypeParser(
    "application/octet-stream",
    { parseAs: "buffer" },
    async (_: unknown, bytes: Buffer) => bytes,
  );

  await server.register(cookie, { hook: false });
  await serveLiveEvents(server, services);
  for (const endpoint of endpoints) mount(server, services, endpoint);
  await server.register((pages) => serveWebApp(pages, services.settings));
  return server;
}
