import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import { systemApi, systemRefusals } from "@game-meat/contract/system";
import { isLiveLink } from "../../files/links";
import { type FileKind, MEDIA_TYPES } from "../../files/store";
import { implement } from "../../http/handlers";
import { openApiDocument } from "../../http/openapi";
import { VERSION } from "../../version";

let described: object | undefined;

export const systemRoutes = implement(systemApi, {
  health: () => ({ status: "ok" as const, version: VERSION }),

  async ready({ services: { pool } }) {
    // Not the file store: records are saved without it, and a load balancer would drop every server at once.
    await pool`select`;
  },

  openApi: () => (described ??= openApiDocument()),

  async file({ params: { folder, name }, query, services, reply }) {
    const key = `${folder}/${name}`;
    if (!isLiveLink(services.derive, key, query)) throw systemRefusals.link_expired();
    const content = await services.files.get(key);
    if (!content) throw commonRefusals.not_found();
    reply.header("x-content-type-options", "nosniff");
    return { content, mediaType: MEDIA_TYPES[name.slice(-3) as FileKind], fileName: query.saveAs, inline: true };
  },
});
