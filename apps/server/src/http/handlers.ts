import type { Readable } from "node:stream";
import type { BodyOf, ParamsOf, QueryOf, ReplyOf, Route } from "@game-meat/contract/core/route";
import type { Language } from "@game-meat/domain/wording";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { Actor, ActorDatabase } from "../db/database";
import type { JsonText } from "../db/json";
import type { Services } from "../services";

export interface Download {
  content: Uint8Array | Readable;
  /** Overrides the route's. */
  mediaType?: string;
  fileName?: string;
  /** Lets a browser show the file instead of saving it. */
  inline?: boolean;
}

export type Call<R extends Route> = {
  params: ParamsOf<R>;
  query: QueryOf<R>;
  body: BodyOf<R>;
  language: Language;
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
} & (R["roles"] extends "public" ? unknown : { actor: Actor; db: ActorDatabase });

type Answer<R extends Route> = R extends { download: string }
  ? Download
  : R extends { reply: unknown }
    ? ReplyOf<R> | JsonText<ReplyOf<R>>
    : unknown;

export interface Endpoint {
  route: Route;
  handle(call: never): unknown;
}

/** Pairs each route of a feature with its handler. Roles and shapes have been checked by the time a handler runs. */
export const implement = <Routes extends Record<string, Route>>(
  routes: Routes,
  handlers: {
    [Name in keyof Routes]: (call: Call<Routes[Name]>) => Answer<Routes[Name]> | Promise<Answer<Routes[Name]>>;
  },
): Endpoint[] => Object.entries(routes).map(([name, route]) => ({ route, handle: handlers[name as keyof Routes] }));
