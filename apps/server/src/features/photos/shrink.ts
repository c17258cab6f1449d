import { PHOTO_SIDE, photoRefusals } from "@game-meat/contract/photos";

/** Only a plain JPEG shrinks as it is read. Any other picture may be unpacked whole, at up to 8 bytes a pixel. */
const MAX_SIDE = { plainJpeg: 10_000, other: 4096 };

let queue: Promise<unknown> = Promise.resolve();

/** Re-encodes a picture upright and small. sharp writes no metadata unless asked, so a trap's position goes no further. */
export async function shrinkPhoto(bytes: Uint8Array) {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  // The header alone gives the size, before anything is unpacked.
  const header = await sharp(bytes.length > 0 ? bytes : Buffer.of(0), { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (!header || !["jpeg", "png", "webp"].includes(header.format)) throw photoRefusals.unreadable_photo();
  const side = MAX_SIDE[header.format === "jpeg" && !header.isProgressive ? "plainJpeg" : "other"];
  // Not the area: a strip a million pixels wide takes a gigabyte.
  if (Math.max(header.width, header.height) > side) throw photoRefusals.photo_too_large({ side });

  const small = sharp(bytes, { autoOrient: true, failOn: "error" })
    .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 80 });
  // One at a time, so that their memory does not add up.
  const shrunk = queue.then(() => small.toBuffer());
  queue = shrunk.catch(() => {});
  return shrunk.catch(() => Promise.reject(photoRefusals.unreadable_photo()));
}
