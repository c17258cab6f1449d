import { EVERYONE } from "@game-meat/domain/roles";
import { route } from "./core/route";
import { integer, listOf, object, oneOf, yielding } from "./core/shapes";

export const ERROR_KINDS = [
  "Error",
  "TypeError",
  "RangeError",
  "ReferenceError",
  "SyntaxError",
  "AsyncRequireError",
] as const;

/** Nothing here can carry a person's words: an error's message is never sent, only its kind and where in the code it arose. */
const errorReport = object({
  kind: oneOf(ERROR_KINDS),
  frames: listOf(
    { file: yielding<string>(/^[\w.-]{1,100}\.(js|bundle|jsbundle)$/), line: integer(0, 1e8), column: integer(0, 1e9) },
    { max: 30 },
  ),
  fatal: "boolean",
  platform: oneOf(["ios", "android", "web"]),
  version: yielding<string>(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/),
  "role?": oneOf(EVERYONE),
});

export const monitoringApi = {
  report: route({
    method: "POST",
    path: "/error-reports",
    roles: "public",
    summary: "Report a crash of the app",
    body: errorReport,
  }),
};
