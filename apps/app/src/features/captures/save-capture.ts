import type { Capture } from "@game-meat/contract/capture-record";
import { capturesApi } from "@game-meat/contract/captures";
import type { BodyOf } from "@game-meat/contract/core/route";
import { photosApi } from "@game-meat/contract/photos";
import { call } from "../../api/client";
import { photoShelf } from "../../platform/photo-shelf";

type Body = BodyOf<typeof capturesApi.create>;

export const forgetPhotos = (ids: string[]) => Promise.all(ids.map(photoShelf.forget));

/** Uploads the photos that are still on the device, then saves. Every step is safe to repeat. */
async function withPhotos({ photoIds = [] }: Pick<Body, "photoIds">, save: () => Promise<Capture>) {
  for (const id of photoIds) {
    const bytes = await photoShelf.bytesOf(id);
    if (bytes) await call(photosApi.upload, { params: { id }, body: bytes });
  }
  const capture = await save();
  await forgetPhotos(photoIds);
  return capture;
}

export const createCapture = (body: Body, key: string) =>
  withPhotos(body, () => call(capturesApi.create, { body }, key));

export const correctCapture = (id: string, body: BodyOf<typeof capturesApi.update>, key: string) =>
  withPhotos(body, () => call(capturesApi.update, { params: { id }, body }, key));
