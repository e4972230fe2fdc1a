import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { buildIconFont } from "./iconFont.js";
import { EXPO_ENVIRONMENT, run } from "./run.js";
import { buildServiceWorker } from "./serviceWorker.js";

const OUTPUT = "dist/web";
// The top level is twenty times slower for a tenth off the size, which only the first load repays.
const brotliFor = (name) => ({
  params: { [constants.BROTLI_PARAM_QUALITY]: name.includes("entry-") ? 11 : 9 },
});

await rm(OUTPUT, { recursive: true, force: true });
run(`npx expo export --platform web --output-dir ../${OUTPUT}`, {
  cwd: "mobile",
  env: { ...EXPO_ENVIRONMENT, ICON_FONT: await buildIconFont() },
});
await buildServiceWorker(OUTPUT);

// The server sends these copies to browsers that accept them.
const names = await readdir(OUTPUT, { recursive: true });
const compressible = names.filter((name) => /\.(js|css|json|geojson|ttf|svg)$/.test(name));
await Promise.all(
  compressible.map(async (name) => {
    const file = join(OUTPUT, name);
    const bytes = await readFile(file);
    await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, brotliFor(name)));
    await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
  }),
);
