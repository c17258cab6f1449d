import { allRefusals, api } from "@game-meat/contract/api";
import type { Route } from "@game-meat/contract/core/route";
import { compile } from "@game-meat/contract/core/validate";
import { VERSION } from "../version";

interface JsonSchema {
  properties?: Record<string, object>;
  required?: string[];
}

function schemaOf(shape: unknown): JsonSchema {
  const { $schema: _dialect, ...schema } = compile(shape).in.toJsonSchema({
    fallback: (unsupported) => unsupported.base,
  });
  return schema as JsonSchema;
}

const json = (schema: object) => ({ "application/json": { schema } });

function parametersOf({ path, query, method, roles }: Route) {
  const { properties = {}, required = [] } = query ? schemaOf(query) : {};
  const text = { type: "string" };
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({ name, in: "path", required: true, schema: text })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: "query",
      required: required.includes(name),
      schema,
    })),
    ...(method === "GET" || roles === "public" ? [] : [{ name: "Idempotency-Key", in: "header", schema: text }]),
  ];
}

function operationOf(feature: string, name: string, route: Route) {
  const requestContent = route.upload ? { "application/octet-stream": {} } : route.body && json(schemaOf(route.body));
  const replyContent = route.download ? { [route.download]: {} } : route.reply && json(schemaOf(route.reply));
  return {
    operationId: `${feature}.${name}`,
    tags: [feature],
    summary: route.summary,
    description: route.roles === "public" ? "No sign-in." : `Roles: ${route.roles.join(", ")}.`,
    security: route.roles === "public" ? [] : [{ bearer: [] }],
    parameters: parametersOf(route),
    requestBody: requestContent ? { required: true, content: requestContent } : undefined,
    responses: {
      ...(replyContent ? { 200: { description: "Done", content: replyContent } } : { 204: { description: "Done" } }),
      default: { description: "Refused", content: json({ $ref: "#/components/schemas/Refusal" }) },
    },
  };
}

export function openApiDocument() {
  const paths: Record<string, Record<string, object>> = {};
  for (const [feature, routes] of Object.entries(api))
    for (const [name, route] of Object.entries<Route>(routes)) {
      const path = route.path.replace(/:(\w+)/g, "{$1}");
      paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(feature, name, route) };
    }
  const error = {
    code: ["===", ...allRefusals.map(({ code }) => code)],
    message: "string",
    "fields?": "Record<string, string>",
    "details?": "object",
  };
  return {
    openapi: "3.1.0",
    info: { title: "Game Meat Trading", version: VERSION },
    servers: [{ url: "/api" }],
    paths,
    components: {
      securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
      schemas: { Refusal: schemaOf({ error }) },
    },
  };
}
