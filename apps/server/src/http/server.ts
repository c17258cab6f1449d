import cookie from "@fastify/cookie";
import Fastify, { type FastifyServerOptions, LogController } from "fastify";
import { endpoints } from "../features/endpoints";
import { serveShopperPage } from "../features/lots/shopper-page";
import { reportServerError } from "../features/monitoring/raygun";
import { serveLiveEvents } from "../live/socket";
import type { Services } from "../services";
import { answerError, refusalOf } from "./errors";
import { mount } from "./mount";
import { serveWebApp } from "./web-app";

export async function buildServer(services: Services, logger: FastifyServerOptions["logger"] = false) {
  const server = Fastify({
    logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: services.settings.trustProxy,
    requestTimeout: 5 * 60_000,
    bodyLimit: 2 ** 20,
    frameworkErrors: answerError,
  });
  server.decorateRequest("actor");
  server.setErrorHandler(answerError);
  server.addHook("onError", async ({ actor, routeOptions }, _, error) => {
    if (!refusalOf(error))
      void reportServerError(services.settings, error, { role: actor?.role, route: routeOptions.url });
  });
  // The route's pattern and never the URL, which can hold an invite code, a search or a map tile. Successful reads are too many to be worth a line.
  server.addHook("onResponse", ({ method, routeOptions, actor, log }, { statusCode: status, elapsedTime }, done) => {
    log[method === "GET" && status < 400 ? "debug" : "info"]({
      method,
      route: routeOptions.url,
      status,
      ms: Math.round(elapsedTime),
      userId: actor?.userId,
    });
    done();
  });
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
  await server.register(async (pages) => {
    await serveWebApp(pages, services.settings);
    serveShopperPage(pages, services);
  });
  return server;
}
