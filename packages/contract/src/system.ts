import { refusals } from "./core/refusal";
import { route } from "./core/route";
import { signedLink, text } from "./core/shapes";

export const systemApi = {
  health: route({
    method: "GET",
    path: "/health",
    roles: "public",
    summary: "Answers while the server is up",
    reply: { status: "'ok'", version: "string" },
  }),
  ready: route({
    method: "GET",
    path: "/ready",
    roles: "public",
    summary: "204 while the database answers, and 503 otherwise",
  }),
  openApi: route({
    method: "GET",
    path: "/openapi.json",
    roles: "public",
    summary: "This API as OpenAPI 3.1",
    reply: "object",
  }),
  file: route({
    method: "GET",
    path: "/files/:folder/:name",
    roles: "public",
    summary: "A photo or PDF, by a time-limited link from another route",
    query: { ...signedLink, "saveAs?": text(200) },
    download: "application/octet-stream",
  }),
};

export const systemRefusals = refusals({
  link_expired: {
    status: 403,
    en: "This link has expired. Open the record again",
    ja: "リンクの有効期限が切れました。記録を開き直してください",
  },
});
