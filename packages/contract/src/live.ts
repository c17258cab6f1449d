export const LIVE_PATH = "/api/live";

/** The first message on the socket, unless the handshake carried an Authorization header. */
export interface LiveHello {
  token: string;
}

/** `ready` also follows any gap in which events may have been missed, so it means "fetch everything again". */
export type LiveEvent = { type: "ready" } | { type: "changed"; table: string; id: string; captureId: string | null };

/** Closes a socket whose token has expired or whose account has lost access. The reason is an error code. */
export const LIVE_UNAUTHORIZED = 4401;
