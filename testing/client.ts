import assert from "node:assert/strict";
import { urlOf } from "@game-meat/contract/core/route";
import { validate } from "@game-meat/contract/core/validate";

/** Calls a route of the contract. A refusal is thrown with its `status`, `code`, `fields` and `details`. */
export async function send(url, token, route, { headers, ...input } = {}) {
  const response = await fetch(url + urlOf(route, input), {
    method: route.method,
    body: route.upload ? input.body : JSON.stringify(input.body),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(input.body && { "content-type": route.upload ? "application/octet-stream" : "application/json" }),
      ...headers,
    },
  });
  if (response.ok) return response;
  const { error } = await response.json();
  throw Object.assign(new Error(), error, { status: response.status });
}

/** Replies are built in SQL, out of the type checker's sight, so each one is held to its declared shape here. */
export const clientOf = (url, token) => async (route, input) => {
  const response = await send(url, token, route, input);
  if (route.download) return Buffer.from(await response.arrayBuffer());
  if (!route.reply) return undefined;

  const text = await response.text();
  const [reply, checked] = [JSON.parse(text), validate(route.reply, JSON.parse(text))];
  assert.deepEqual(
    checked.problems,
    undefined,
    `${route.path} broke its contract: ${JSON.stringify(checked.problems)}`,
  );
  assert.deepEqual(reply, checked.value, `${route.path} sent a field that its contract lacks`);
  return reply;
};
