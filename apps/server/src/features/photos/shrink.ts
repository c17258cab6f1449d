import { PHOTO_SIDE, photoRefusals } from "@game-meat/contract/photos";

const MAX_MEGAPIXELS = 64;

/** Re-encodes a picture upright and small. sharp writes no metadata unless asked, so a trap's position goes no further. */
export async function shrinkPhoto(bytes: Uint8Array) {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  // The header alone gives the size, before anything is unpacked.
  const header = await sharp(bytes.length > 0 ? bytes : Buffer.of(0), { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (!header || !["jpeg", "png", "webp"].includes(header.format)) throw photoRefusals.unreadable_photo();
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6)
    throw photoRefusals.photo_too_large({ megapixels: MAX_MEGAPIXELS });

  return sharp(bytes, { autoOrient: true, failOn: "error" })
    .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(() => Promise.reject(photoRefusals.unreadable_photo()));
}
