import type { Role } from "@game-meat/domain/roles";
import type { Infer } from "./shapes";

export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Under /api. A parameter named `id` or `somethingId` is a UUID. */
  path: string;
  /** The one statement of who may call it: the server enforces it and the app hides controls by it. */
  roles: readonly Role[] | "public";
  summary: string;
  /** A POST that changes nothing, and is one only for the sake of its body. */
  asksOnly?: true;
  query?: unknown;
  body?: unknown;
  /** The body is a file's bytes instead of JSON. */
  upload?: { maxBytes: number };
  /** Without `reply` or `download`, the route answers 204. */
  reply?: unknown;
  /** The reply is a file of this media type. */
  download?: string;
}

export const route = <const R extends Route>(definition: R) => definition;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type PathParams<Path> = Record<ParamNames<Path>, string>;
export type ParamsOf<R extends Route> = PathParams<R["path"]>;
export type QueryOf<R extends Route> = R extends { query: infer Query } ? Infer<Query> : undefined;
export type BodyOf<R extends Route> = R extends { body: infer Body }
  ? Infer<Body>
  : R extends { upload: object }
    ? Uint8Array
    : undefined;
export type ReplyOf<R extends Route> = R extends { reply: infer Reply } ? Infer<Reply> : undefined;

type Part<Name extends string, Value> = [Value] extends [undefined]
  ? { [N in Name]?: undefined }
  : object extends Value
    ? { [N in Name]?: Value }
    : { [N in Name]: Value };

/** What a caller gives a route. */
export type InputOf<R extends Route> = Part<"params", ParamsOf<R>> &
  Part<"query", QueryOf<R>> &
  Part<"body", BodyOf<R>>;

export const allows = ({ roles }: Pick<Route, "roles">, role: Role | undefined) =>
  roles === "public" || (role !== undefined && roles.includes(role));

export function urlOf({ path }: Pick<Route, "path">, { params, query }: { params?: object; query?: unknown } = {}) {
  const filled = path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent((params as Record<string, string>)[name] ?? ""),
  );
  const pairs = Object.entries(query ?? {}).filter(([, value]) => value !== undefined);
  const search = pairs.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`).join("&");
  return `/api${filled}${search && `?${search}`}`;
}
