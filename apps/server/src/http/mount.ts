import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import { allows, type Route } from "@game-meat/contract/core/route";
import { id } from "@game-meat/contract/core/shapes";
import { validate } from "@game-meat/contract/core/validate";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { type Actor, ActorDatabase, type Attempt } from "../db/database";
import { JsonText } from "../db/json";
import { bearerOf, verifyAccessToken } from "../features/auth/access-tokens";
import { sha256 } from "../keys";
import type { Services } from "../services";
import { checked, languageOf } from "./errors";
import type { Download, Endpoint } from "./handlers";

declare module "fastify" {
  interface FastifyRequest {
    actor: Actor | undefined;
  }
}

const MAX_KEY_LENGTH = 200;
const MAX_NESTING = 16;

function paramsOf(request: FastifyRequest) {
  const params = request.params as Record<string, string>;
  for (const name of Object.keys(params).filter((param) => /^id$|Id$/.test(param))) {
    const outcome = validate(id, params[name]);
    if (outcome.problems) throw commonRefusals.not_found();
    params[name] = outcome.value;
  }
  return params;
}

const nestsBeyond = (levels: number, value: unknown): boolean =>
  typeof value === "object" &&
  value !== null &&
  (levels === 0 || Object.values(value).some((inner) => nestsBeyond(levels - 1, inner)));

function bodyOf(route: Route, { body }: FastifyRequest) {
  if (route.body) {
    if (Array.isArray(body) || Buffer.isBuffer(body))
      throw commonRefusals.unreadable_request({ cause: "send a JSON object" });
    if (nestsBeyond(MAX_NESTING, body))
      throw commonRefusals.unreadable_request({ cause: `the body nests over ${MAX_NESTING} levels deep` });
    return checked(route.body, body ?? {});
  }
  if (!route.upload) return undefined;
  if (!Buffer.isBuffer(body))
    throw commonRefusals.unreadable_request({ cause: "send the file's bytes as application/octet-stream" });
  return body;
}

function attemptOf(route: Route, request: FastifyRequest, body: unknown, pepper: string): Attempt | undefined {
  const key = request.headers["idempotency-key"];
  if (typeof key !== "string" || key === "" || route.method === "GET") return undefined;
  if (key.length > MAX_KEY_LENGTH)
    throw commonRefusals.unreadable_request({ cause: `Idempotency-Key is over ${MAX_KEY_LENGTH} characters` });
  const content = Buffer.isBuffer(body) ? body.toString("base64") : JSON.stringify(body);
  return { route: `${route.method} ${route.path}`, key, fingerprint: sha256(`${pepper}${request.url}\n${content}`) };
}

function send(route: Route, answer: unknown, reply: FastifyReply) {
  if (route.download) {
    const { content, mediaType = route.download, fileName, inline } = answer as Download;
    const encoded =
      fileName && encodeURIComponent(fileName).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
    if (encoded)
      reply.header("content-disposition", `${inline ? "inline" : "attachment"}; filename*=UTF-8''${encoded}`);
    return reply.type(mediaType).send(content);
  }
  if (!route.reply) return reply.code(204).send();
  return reply
    .type("application/json; charset=utf-8")
    .send(answer instanceof JsonText ? answer.bytes : JSON.stringify(answer));
}

/** Serves one route of the contract: token, role and shape are checked, in that order, before its handler runs. */
export function mount(server: FastifyInstance, services: Services, { route, handle }: Endpoint) {
  // Keeps a password in a body from being guessed from its stored fingerprint.
  const pepper = services.derive("attempt").toString("hex");
  server.route({
    method: route.method,
    url: `/api${route.path}`,
    bodyLimit: route.upload?.maxBytes,

    // Before the body is read, so that a stranger cannot make the server take in an upload.
    async onRequest(request, reply) {
      reply.header("cache-control", "no-store");
      if (route.roles === "public") return;
      request.actor = await verifyAccessToken(services.derive, bearerOf(request));
      if (!allows(route, request.actor.role)) throw commonRefusals.not_permitted();
    },

    async handler(request, reply) {
      const { actor } = request;
      const params = paramsOf(request);
      const query = route.query && checked(route.query, request.query);
      const body = bodyOf(route, request);
      const db = actor && new ActorDatabase(services.pool, actor, attemptOf(route, request, body, pepper));
      const call = { params, query, body, actor, db, language: languageOf(request), services, request, reply };
      return send(route, await handle(call as never), reply);
    },
  });
}
