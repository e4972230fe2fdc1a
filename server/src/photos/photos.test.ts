import { randomBytes } from "node:crypto";
import type { User } from "@paddlerack/core/accounts/user";
import sharp from "sharp";
import { expect, test } from "vitest";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();
const ada = await server.player("Ada");

const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } });
const upload = (bytes: Buffer) =>
  ada.call<User>("PUT", "/me/photo", { base64: bytes.toString("base64") });
const download = (user: User) => fetch(server.url + user.photoUrl);

test("a photo is turned upright, scaled down and loses its EXIF data", async () => {
  const original = await picture(2000, 1000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: "Home address" } })
    .jpeg()
    .toBuffer();
  expect(original.includes("Home address")).toBe(true);

  const response = await download((await upload(original)).body);
  expect(response.headers.get("content-type")).toBe("image/jpeg");
  const stored = Buffer.from(await response.arrayBuffer());
  const { width, height, exif } = await sharp(stored).metadata();
  expect({ width, height, exif }).toEqual({ width: 540, height: 1080, exif: undefined });
  expect(stored.includes("Home address")).toBe(false);
});

test("a replaced or removed photo is gone", async () => {
  const first = (await upload(await picture(10, 10).png().toBuffer())).body;
  const second = (await upload(await picture(10, 10).webp().toBuffer())).body;
  expect([(await download(first)).status, (await download(second)).status]).toEqual([404, 200]);
  expect(await ada.delete("/me/photo")).toMatchObject({ photoUrl: null });
  expect((await download(second)).status).toBe(404);
});

test("a grainy photo near the limit is taken, and stays under it", async () => {
  const raw = { width: 1080, height: 1080, channels: 3 } as const;
  const grainy = await sharp(randomBytes(1080 * 1080 * 3), { raw })
    .jpeg({ quality: 50 })
    .toBuffer();
  const stored = await (await download((await upload(grainy)).body)).arrayBuffer();
  expect(grainy.length).toBeGreaterThan(400_000);
  expect(stored.byteLength).toBeLessThanOrEqual(500_000);
});

test.each<[string, () => Promise<Buffer>]>([
  ["text", async () => Buffer.from("not a picture")],
  [
    "an SVG",
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ["half a JPEG", async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000)],
  ["a pixel bomb", () => picture(5100, 5100).png({ compressionLevel: 9 }).toBuffer()],
])("%s is refused, and the old photo stays", async (_kind, make) => {
  const before = (await upload(await picture(10, 10).png().toBuffer())).body;
  expect(await upload(await make())).toMatchObject({
    status: 400,
    body: { code: "invalid_photo" },
  });
  expect(await ada.get("/me")).toEqual(before);
});

test("over 500 KB is refused by name", async () => {
  expect((await upload(randomBytes(510_000))).body).toMatchObject({
    message: expect.stringContaining("500 KB"),
  });
});
