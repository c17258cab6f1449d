import { urlOf } from "@game-meat/contract/core/route";
import fc from "fast-check";
import { expect } from "vitest";
import { examples } from "../../../../testing/examples";
import { test } from "../../../../testing/server";
import { openApiDocument } from "./openapi";

const REQUESTS = Number(process.env.BAD_REQUESTS ?? 1500);
const ODD = [
  null,
  "",
  " ",
  "\0",
  "\ud800",
  "𠮷",
  "'; --",
  "9".repeat(400),
  -1,
  0.5,
  2 ** 31,
  1e308,
  true,
  [],
  {},
  [null],
];
const TEXTS = [
  "見本",
  "2026-11",
  "2026-11-10",
  "2026-02-30",
  "0000-01-01",
  "9999-12-31",
  "2026-11-10T09:00:00Z",
  "1",
  "2026",
];

/** Mostly what the schema allows, so that a request gets past the validator and reaches the rules behind it. */
function valuesOf(schema, ids) {
  const inner = (part) => valuesOf(part, ids);
  const { anyOf, properties, required = [], items, minimum = 0, maximum = 1e6 } = schema;
  const fitting = () => {
    if (anyOf) return fc.oneof(...anyOf.map(inner));
    if ("const" in schema || schema.enum) return fc.constantFrom(...(schema.enum ?? [schema.const]));
    if (properties) {
      const fields = Object.fromEntries(Object.entries(properties).map(([name, part]) => [name, inner(part)]));
      return fc.record(fields, { requiredKeys: required });
    }
    if (items) return fc.array(inner(items), { maxLength: 3 });
    if (schema.type === "boolean") return fc.boolean();
    if (["integer", "number"].includes(schema.type)) return fc.constantFrom(minimum, maximum, 1, 2500);
    return fc.constantFrom(...(/uuid|a-f/.test(JSON.stringify(schema)) ? ids : TEXTS));
  };
  return fc.oneof({ arbitrary: fitting(), weight: 12 }, { arbitrary: fc.constantFrom(...ODD), weight: 1 });
}

test("no request generated from the contract gets a server error", { timeout: 600_000 }, async ({ p, server }) => {
  const [registered, received, butchered] = [await p.registered(), await p.received(), await p.butchered()];
  const lot = await p.lot([[butchered, 1000]]);
  const ids = [registered, received, butchered, lot, p.hunter, p.rank, p.loin].map(({ id }) => id);

  const requests = Object.entries(openApiDocument().paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters, requestBody }]) => {
      const inQuery = parameters.filter((parameter) => parameter.in === "query");
      const properties = Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema]));
      const required = inQuery.filter((parameter) => parameter.required).map(({ name }) => name);
      const body = requestBody?.content["application/json"]?.schema;
      return fc.record({
        method: fc.constant(method.toUpperCase()),
        path: fc.constantFrom(...ids).map((id) => path.replaceAll(/{\w+}/g, id)),
        query: valuesOf({ properties, required }, ids),
        body: body ? valuesOf(body, ids) : fc.constant(undefined),
      });
    }),
  );

  const statuses = [];
  for (const { method, path, query, body } of fc.sample(fc.oneof(...requests), { seed: 7, numRuns: REQUESTS })) {
    const url = `${server.url}/api${path}?${new URLSearchParams(Object.entries(query ?? {}))}`;
    const reply = await fetch(url, {
      method,
      body: JSON.stringify(body),
      headers: {
        authorization: `Bearer ${p.admin.session.accessToken}`,
        // Wrong guesses are throttled by address, and the other tests come from this machine's.
        "x-forwarded-for": `192.0.2.${statuses.length % 250}`,
        ...(body !== undefined && { "content-type": "application/json" }),
      },
    });
    await reply.arrayBuffer();
    statuses.push(reply.status);
    expect.soft(reply.status, `${method} ${url.slice(0, 200)} ${JSON.stringify(body)}`).toBeLessThan(500);
  }
  expect(statuses).toEqual(expect.arrayContaining([200, 404, 409]));
  const tally = [...new Set(statuses)]
    .sort()
    .map((status) => `${statuses.filter((each) => each === status).length} × ${status}`);
  console.info(`${REQUESTS} requests: ${tally.join(", ")}`);
});

test("no write answers a malformed body with a server error", async ({ p, server }) => {
  const { id } = await p.graded();
  const bodies = ["", "{", "null", "[]", '"text"', '{"revision":1e999}', "[".repeat(50_000) + "]".repeat(50_000)];
  const headers = { authorization: `Bearer ${p.admin.session.accessToken}`, "content-type": "application/json" };
  for (const { name, route } of examples.filter(({ route }) => route.body))
    for (const body of bodies) {
      const reply = await fetch(server.url + urlOf(route, { params: { id } }), { method: route.method, headers, body });
      expect.soft(reply.status, `${name} ${body.slice(0, 20)}`).toBeLessThan(500);
    }
});
