import websocket from "@fastify/websocket";
import { LIVE_PATH, LIVE_UNAUTHORIZED, type LiveHello } from "@game-meat/contract/live";
import type { FastifyInstance } from "fastify";
import type { WebSocket } from "ws";
import { bearerOf, verifyAccessToken } from "../features/auth/access-tokens";
import type { Services } from "../services";
import { LiveHub } from "./hub";

const HELLO_TIMEOUT_MS = 10_000;
const HEARTBEAT_MS = 30_000;

/** Keeps proxies from closing a quiet socket, and drops one whose phone has gone out of range. */
function keepAlive(socket: WebSocket) {
  let answered = true;
  socket.on("pong", () => {
    answered = true;
  });
  const heartbeat = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, HEARTBEAT_MS);
  socket.once("close", () => clearInterval(heartbeat));
}

/** The socket takes a token and never the cookie, so another site's page cannot open it as the user. */
export async function serveLiveEvents(server: FastifyInstance, { pool, listen, derive }: Services) {
  const hub = new LiveHub(pool);
  await listen("live", hub);
  await server.register(websocket, { options: { maxPayload: 4096 } });

  server.get(LIVE_PATH, { websocket: true }, (socket, request) => {
    const turnAway = () => socket.close(LIVE_UNAUTHORIZED, "not_signed_in");
    const deadline = setTimeout(turnAway, HELLO_TIMEOUT_MS);
    socket.once("close", () => clearTimeout(deadline));

    const subscribe = async (readToken: () => string | undefined) => {
      clearTimeout(deadline);
      const actor = await verifyAccessToken(derive, readToken());
      if (socket.readyState !== socket.OPEN) return;
      keepAlive(socket);
      await hub.add({ actor, socket });
    };
    if (bearerOf(request)) subscribe(() => bearerOf(request)).catch(turnAway);
    else
      socket.once("message", (hello) =>
        subscribe(() => (JSON.parse(String(hello)) as LiveHello).token).catch(turnAway),
      );
  });
}
