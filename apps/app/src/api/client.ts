import { type Session, session as sessionReply } from "@game-meat/contract/auth";
import type { InputOf, Route } from "@game-meat/contract/core/route";
import { type Answer, ApiError, send } from "./http";
import { serverAnswers } from "./online";
import { refetchSoon } from "./refetch";
import { session, startSession, tokenInsteadOf } from "./session";

async function sendSignedIn<R extends Route>(route: R, input: InputOf<R>, idempotencyKey?: string) {
  const sendWith = (token: string) =>
    send(route, input, {
      authorization: `Bearer ${token}`,
      ...(idempotencyKey && { "idempotency-key": idempotencyKey }),
    });
  const askerId = session.get().user?.id;
  const token = await tokenInsteadOf();
  return sendWith(token).catch(async (error) => {
    if (!(error instanceof ApiError) || error.status !== 401 || session.get().user?.id !== askerId) throw error;
    return sendWith(await tokenInsteadOf(token));
  });
}

/** As `call`, but it always settles: for reads that are filed by user, and that the next refetch waits for. */
export async function request<R extends Route>(
  route: R,
  input: InputOf<R>,
  idempotencyKey?: string,
): Promise<Answer<R>> {
  if (route.roles === "public") return send(route, input);
  const writes = route.method !== "GET" && !route.asksOnly;
  try {
    const answer = await sendSignedIn(route, input, idempotencyKey);
    serverAnswers.set(true);
    if (writes) refetchSoon();
    return answer;
  } catch (error) {
    if (!writes && !route.download && error instanceof ApiError && error.passing) serverAnswers.set(false);
    throw error;
  }
}

/**
 * Calls a route of the contract as the signed-in person, or signs in if it answers with a session. Repeating a write
 * with its key can never save twice.
 */
export async function call<R extends Route>(route: R, input: InputOf<R>, idempotencyKey?: string): Promise<Answer<R>> {
  if (route.reply === sessionReply) return startSession(() => send(route, input) as Promise<Answer<R> & Session>);
  const askerId = session.get().user?.id;
  try {
    return await request(route, input, idempotencyKey);
  } finally {
    // On a shared tablet, a call that outlives its person never settles: its next step or retry would be the next one's.
    if (route.roles !== "public" && session.get().user?.id !== askerId) await new Promise(() => {});
  }
}
