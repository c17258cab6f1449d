import { EVERYONE } from "@game-meat/domain/roles";
import { refusals } from "./core/refusal";
import { route } from "./core/route";
import { id, pageOf } from "./core/shapes";

/** The longer side of a stored photo, in pixels. */
export const PHOTO_SIDE = 1600;

export const photosApi = {
  upload: route({
    method: "PUT",
    path: "/photos/:id",
    roles: EVERYONE,
    summary:
      "Store a JPEG, PNG or WebP under an id of the caller's making, shrunk and without its metadata. A capture then names it",
    upload: { maxBytes: 20 * 2 ** 20 },
  }),
  ofCapture: route({
    method: "GET",
    path: "/captures/:id/photos",
    roles: EVERYONE,
    summary: "Time-limited links to a capture's photos",
    reply: pageOf({ id, url: "string" }),
  }),
};

export const photoRefusals = refusals({
  unreadable_photo: {
    status: 422,
    field: "photoIds",
    en: "This is not a JPEG, PNG or WebP picture",
    ja: "JPEG・PNG・WebP の画像として読み取れません",
  },
  photo_too_large: {
    status: 413,
    field: "photoIds",
    en: "The picture is over {side} pixels wide or high",
    ja: "画像の縦または横が {side} ピクセルを超えています",
  },
});
