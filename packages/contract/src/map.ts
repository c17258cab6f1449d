import { EVERYONE } from "@game-meat/domain/roles";
import { route } from "./core/route";
import { signedLink } from "./core/shapes";

export const MAX_ZOOM = 18;

export const mapApi = {
  source: route({
    method: "GET",
    path: "/map",
    roles: EVERYONE,
    summary: "A time-limited template for map tiles, and whom to credit for them",
    reply: { tileUrl: "string", credit: "string" },
  }),
  tile: route({
    method: "GET",
    path: "/map/tiles/:z/:x/:y",
    roles: "public",
    summary: "A map tile, through this server so that its provider cannot tell who looked where",
    query: signedLink,
    download: "image/png",
  }),
};
