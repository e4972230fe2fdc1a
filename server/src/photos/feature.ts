import { idParamsSchema } from "@paddlerack/core/fields";
import type { Feature } from "../platform/feature";
import { readPhoto } from "./storage";

export const photos: Feature = {
  routes(api, { db }) {
    // Public, because an image tag sends no token. The id can't be guessed, and only those who
    // may see a photo are told it.
    api.get(
      "/photos/:id",
      { config: { public: true }, schema: { summary: "A photo, as JPEG", params: idParamsSchema } },
      async ({ params }, reply) => {
        const bytes = await readPhoto(db, params.id);
        return reply
          .type("image/jpeg")
          .header("cache-control", "private, max-age=31536000, immutable")
          .header("cross-origin-resource-policy", "cross-origin")
          .send(bytes);
      },
    );
  },
};
