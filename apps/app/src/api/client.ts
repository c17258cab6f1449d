import type { InputOf, Route } from "@game-meat/contract/core/route";
import { type Answer, ApiError, send } from "./http";
import { refetchSoon } from "./refetch";
import { tokenInsteadOf } from "./session";

/** Calls a route of the contract as the signed-in person. Repeating a write with its key can never save twice. */
export async function call<R extends Route>(route: R, input: InputOf<R>, idempotencyKey?: string): Promise<Answer<R>> {
  if (route.roles === "public") return send(route, input);
  const sendWith = (token: string) =>
    send(route, input, {
      authorization: `Bearer ${token}`,
      ...(idempotencyKey && { "idempotency-key": idempotencyKey }),
    });

  const token = await tokenInsteadOf();
  const answer = await sendWith(token).catch(async (error) => {
    if (error instanceof ApiError && error.status === 401) return sendWith(await tokenInsteadOf(token));
    throw error;
  });
  if (route.method !== "GET" && !route.asksOnly) refetchSoon();
  return answer;
}
