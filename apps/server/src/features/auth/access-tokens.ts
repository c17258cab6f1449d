import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import type { FastifyRequest } from "fastify";
import { jwtVerify, SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import type { Actor } from "../../db/database";
import type { Derive } from "../../keys";

const LIFETIME = "15m";

export const bearerOf = ({ headers }: FastifyRequest) => /^Bearer (\S+)$/i.exec(headers.authorization ?? "")?.[1];

export const signAccessToken = (derive: Derive, actor: Actor) =>
  new SignJWT({ actor }).setProtectedHeader({ alg: "HS256" }).setExpirationTime(LIFETIME).sign(derive("access token"));

// Spares only the signature's arithmetic. Expiry is checked here and the account by the database, on every request.
const genuine = new LRUCache<string, { actor: Actor; exp: number; derive: Derive }>({ max: 10_000 });

export async function verifyAccessToken(derive: Derive, token = ""): Promise<Actor> {
  const known = genuine.get(token);
  if (known?.derive === derive && known.exp * 1000 > Date.now()) return known.actor;
  try {
    const { payload } = await jwtVerify<{ actor: Actor; exp: number }>(token, derive("access token"), {
      algorithms: ["HS256"],
    });
    genuine.set(token, { ...payload, derive });
    return payload.actor;
  } catch {
    throw commonRefusals.not_signed_in();
  }
}
