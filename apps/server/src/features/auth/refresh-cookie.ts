import type { Session } from "@game-meat/contract/auth";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { Services } from "../../services";
import { SESSION_IDLE_DAYS } from "./sessions";

const NAME = "refresh_token";
const scope = { path: "/api/auth", httpOnly: true, sameSite: "strict" } as const;

interface Exchange {
  body: { cookie?: boolean; refreshToken?: string };
  request: FastifyRequest;
  reply: FastifyReply;
  services: Services;
}

/** The cookie counts only when a JSON body asks for it, which a page of another site cannot send. */
export const presentedToken = ({ body, request }: Exchange) =>
  (body.cookie ? request.server.parseCookie(request.headers.cookie ?? "")[NAME] : body.refreshToken) ?? "";

export function deliverSession({ body, reply, services }: Exchange, session: Session): Session {
  if (!body.cookie) return session;
  const { refreshToken = "", ...rest } = session;
  const secure = services.settings.publicUrl.startsWith("https:");
  reply.header(
    "set-cookie",
    reply.server.serializeCookie(NAME, refreshToken, { ...scope, secure, maxAge: SESSION_IDLE_DAYS * 86_400 }),
  );
  return rest;
}

export function clearCookie({ body, reply }: Exchange) {
  if (body.cookie) reply.header("set-cookie", reply.server.serializeCookie(NAME, "", { ...scope, maxAge: 0 }));
}
