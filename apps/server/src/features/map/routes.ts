import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import { MAX_ZOOM, mapApi } from "@game-meat/contract/map";
import { systemRefusals } from "@game-meat/contract/system";
import { LRUCache } from "lru-cache";
import { isLiveLink, signLink } from "../../files/links";
import { implement } from "../../http/handlers";

/** A day, so that the browser's own cache of tiles serves a whole outing. */
const LINK_SECONDS = 86_400;

// In memory only: which tiles were wanted is itself a hint of where the traps are.
const tiles = new LRUCache<string, Buffer>({
  maxSize: 32 * 2 ** 20,
  sizeCalculation: (tile) => tile.length + 1,
  async fetchMethod(url) {
    const response = await fetch(url, {
      signal: AbortSignal.timeout(10_000),
      headers: { "user-agent": "game-meat-trading" },
    });
    return response.ok ? Buffer.from(await response.arrayBuffer()) : undefined;
  },
});

export const mapRoutes = implement(mapApi, {
  async source({ db, services: { derive, settings } }) {
    await db.verify();
    const { expires, signature } = signLink(derive, "tiles", { windowSeconds: LINK_SECONDS });
    return {
      tileUrl: `/api/map/tiles/{z}/{x}/{y}?expires=${expires}&signature=${signature}`,
      credit: settings.tileCredit,
    };
  },

  async tile({ params, query, services: { derive, settings }, reply }) {
    if (!isLiveLink(derive, "tiles", query)) throw systemRefusals.link_expired();
    const { z, x, y } = params;
    const onMap =
      [z, x, y].every((part) => /^\d{1,6}$/.test(part)) &&
      Number(z) <= MAX_ZOOM &&
      Math.max(Number(x), Number(y)) < 2 ** Number(z);
    const url = settings.tileUrl.replace("{z}", z).replace("{x}", x).replace("{y}", y);
    // A failure stays out of the log, since the address names a place. The form works without tiles.
    const content = onMap && (await tiles.fetch(url).catch(() => undefined));
    if (!content) throw commonRefusals.not_found();
    reply.header("cache-control", `private, max-age=${LINK_SECONDS}`).header("x-content-type-options", "nosniff");
    return { content };
  },
});
