import * as z from "zod";

export const PHOTO_MAX_SIDE = 1080;
export const PHOTO_MAX_BYTES = 500_000;
export const PHOTO_MAX_BASE64_LENGTH = Math.ceil(PHOTO_MAX_BYTES / 3) * 4;

/** JPEG qualities, tried in turn until a photo fits. */
export const PHOTO_QUALITIES = [0.8, 0.6, 0.4, 0.2];

/** A JPEG, PNG or WebP picture. */
export const photoUploadSchema = z.object({
  base64: z
    .string()
    .min(1, "Choose a photo")
    .max(PHOTO_MAX_BASE64_LENGTH, "A photo can be at most 500 KB"),
});
export type PhotoUpload = z.infer<typeof photoUploadSchema>;
