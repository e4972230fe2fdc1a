import { generateSW } from "workbox-build";

/** Writes the worker that lets the web app start with no server. It never touches the API. */
export async function buildServiceWorker(folder) {
  await generateSW({
    swDest: `${folder}/sw.js`,
    globDirectory: folder,
    globPatterns: ["index.html", "**/entry-*.js", "**/*.woff2"],
    globIgnores: [],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 10_000_000,
    // Pages come from the server while it answers, so a new version shows at the next load.
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: ({ request, url }) =>
          request.mode === "navigate" && !url.pathname.startsWith("/api/"),
        handler: "NetworkOnly",
        options: {
          precacheFallback: { fallbackURL: "index.html" },
          plugins: [
            {
              // A proxy answers for a server that is down.
              fetchDidSucceed: async ({ response }) => {
                if (response.status >= 502) throw new Error("The server is down");
                return response;
              },
            },
          ],
        },
      },
      {
        // The map's code and outline, and pictures: kept once they have been used.
        urlPattern: ({ url, sameOrigin }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
        handler: "CacheFirst",
        options: { cacheName: "files", expiration: { maxEntries: 40 } },
      },
    ],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}
