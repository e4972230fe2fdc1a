import {
  PHOTO_MAX_BASE64_LENGTH,
  PHOTO_MAX_BYTES,
  PHOTO_MAX_SIDE,
  PHOTO_QUALITIES,
} from "@paddlerack/core/photos/photo";
import { Refusal } from "../platform/refusal";

/** The `bodyLimit` of a route that takes a photo beside its other fields. */
export const PHOTO_BODY_LIMIT = PHOTO_MAX_BASE64_LENGTH + 64 * 1024;

const FORMATS = ["jpeg", "png", "webp"];
// A few kilobytes of PNG can unpack to gigabytes.
const MAX_PIXELS = 25_000_000;

function unreadable(): never {
  throw new Refusal("invalid_photo");
}

/**
 * Redraws an upload as an upright JPEG within the size limits, which drops its EXIF data and
 * anything else hidden in the file. It is slow, so call it before the transaction.
 */
export async function preparePhoto(base64: string): Promise<Buffer> {
  // Loaded late, to keep start-up quick.
  const { default: sharp } = await import("sharp");
  const upload = Buffer.from(base64, "base64");
  if (upload.length === 0) unreadable();
  const header = sharp(upload, { limitInputPixels: false }).metadata();
  const { format, width, height } = await header.catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (width * height > MAX_PIXELS) {
    throw new Refusal("invalid_photo", "A photo can have at most 25 million pixels.");
  }

  const picture = sharp(upload, { autoOrient: true })
    .resize(PHOTO_MAX_SIDE, PHOTO_MAX_SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" });
  for (const quality of PHOTO_QUALITIES) {
    const jpeg = picture.clone().jpeg({ quality: Math.round(quality * 100) });
    const bytes = await jpeg.toBuffer().catch(unreadable);
    if (bytes.length <= PHOTO_MAX_BYTES) return bytes;
  }
  throw new Refusal("too_large");
}
